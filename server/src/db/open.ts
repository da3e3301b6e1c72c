import { codeOf, rootCause } from '../logging';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';
import type { Database } from './database';
import { migrateDatabase } from './migrate';
import { connectPostgres } from './postgres';
import { assertNoUnfinishedRestore } from './restoreMark';

function unusable({ DATABASE_URL, DATA_DIR }: Settings, error: unknown): OperatorError {
  if (error instanceof OperatorError) return error;
  const cause = rootCause(error);
  const reason = (cause instanceof Error && cause.message) || (codeOf(error) ?? 'it did not start');
  const place = DATABASE_URL ? 'at DATABASE_URL' : `in DATA_DIR (${DATA_DIR})`;
  return new OperatorError(`The database ${place} cannot be used: ${reason.replace(/\.$/, '')}.`);
}

/** The database, once `prepare` has run on it. Without DATABASE_URL, the caller must hold the lock on DATA_DIR. */
export async function openAndPrepare(settings: Settings, prepare: (db: Database) => Promise<void>): Promise<Database> {
  let db: Database | undefined;
  try {
    db = settings.DATABASE_URL
      ? connectPostgres(settings)
      : await (await import('./embedded')).openEmbedded(settings.DATA_DIR);
    await prepare(db);
    return db;
  } catch (error) {
    await db?.close();
    throw unusable(settings, error);
  }
}

export const openDatabase = (settings: Settings): Promise<Database> =>
  openAndPrepare(settings, async (db) => {
    await db.direct((tx) => assertNoUnfinishedRestore(tx, settings));
    await migrateDatabase(db);
  });
