import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';
import type { Tx } from './queries';
import { syncPath } from './syncPath';

// A restore is one transaction, so one that is cut short leaves an empty database, which a mark tells from a new one.
// PostgreSQL's mark is an empty schema. The embedded database's is a file, which is there before the database is.

const SCHEMA = 'unfinished_restore';
const markFile = ({ DATA_DIR }: Settings) => join(DATA_DIR, 'unfinished-restore');

const isTrue = async (tx: Tx, condition: string) =>
  (await tx.execute(sql.raw(`select 1 where ${condition}`))).rows.length > 0;

export const holdsAccounts = async (tx: Tx): Promise<boolean> =>
  (await isTrue(tx, "to_regclass('facilities') is not null")) &&
  isTrue(tx, 'exists (select from facilities) or exists (select from users)');

export async function markDataDir(settings: Settings): Promise<void> {
  await writeFile(markFile(settings), '');
  syncPath(settings.DATA_DIR);
}

export const markPostgres = (tx: Tx) => tx.execute(sql.raw(`create schema if not exists ${SCHEMA}`));

export async function removeMark(tx: Tx, settings: Settings): Promise<void> {
  if (settings.DATABASE_URL) await tx.execute(sql.raw(`drop schema if exists ${SCHEMA}`));
  else await rm(markFile(settings), { force: true });
}

export async function assertNoUnfinishedRestore(tx: Tx, settings: Settings): Promise<void> {
  const { DATABASE_URL } = settings;
  const isMarked = DATABASE_URL
    ? await isTrue(tx, `to_regnamespace('${SCHEMA}') is not null`)
    : existsSync(markFile(settings));
  if (!isMarked) return;
  if (await holdsAccounts(tx)) return removeMark(tx, settings);
  const afresh = DATABASE_URL ? 'set DATABASE_URL to a new database' : `delete ${markFile(settings)}`;
  throw new OperatorError(`A restore into this database did not finish. Run it again or, to start empty, ${afresh}.`);
}
