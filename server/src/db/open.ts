import pg from 'pg';
import { codeOf, rootCause } from '../logging';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';
import { CONNECTION_WAIT_MS, Database } from './database';
import { migrateDatabase } from './migrate';

async function openPostgres(
  { DATABASE_URL, DATABASE_POOL_SIZE }: Settings,
  migrationsFolder?: string,
): Promise<Database> {
  const db = new Database(
    new pg.Pool({
      connectionString: DATABASE_URL,
      max: DATABASE_POOL_SIZE,
      connectionTimeoutMillis: CONNECTION_WAIT_MS,
      // Connections keep their prepared statements, so they are worth keeping.
      idleTimeoutMillis: 600_000,
      keepAlive: true,
      // A process that vanishes in mid-transaction must not keep a patient's row locked.
      idle_in_transaction_session_timeout: 60_000,
      // A phone is told that its result is stored only once it is on disk. Stricter settings are left alone.
      onConnect: (client) =>
        client.query(
          "select set_config('synchronous_commit', 'on', false) where current_setting('synchronous_commit') = 'off'",
        ),
    }),
  );
  try {
    await migrateDatabase(db, migrationsFolder);
    return db;
  } catch (error) {
    await db.close();
    const cause = rootCause(error);
    const reason = (cause instanceof Error && cause.message) || codeOf(error);
    throw new OperatorError(`The database at DATABASE_URL cannot be used: ${reason}.`);
  }
}

/** The migrated database. Without DATABASE_URL, the caller must hold the lock on DATA_DIR. */
export async function openDatabase(settings: Settings, migrationsFolder?: string): Promise<Database> {
  if (settings.DATABASE_URL) return openPostgres(settings, migrationsFolder);
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(settings.DATA_DIR, migrationsFolder);
}
