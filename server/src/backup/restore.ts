import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { lockDataDir } from '../db/dataDir/lock';
import type { Database } from '../db/database';
import { migrateUpTo, migrationsApplied, migrationsKnown } from '../db/migrate';
import { openAndPrepare } from '../db/open';
import type { Tx } from '../db/queries';
import { holdsAccounts, markDataDir, markPostgres, removeMark } from '../db/restoreMark';
import { facilities, sessions, tokens, users } from '../db/schema';
import { OperatorError } from '../operatorError';
import { erasureJob, receiptsJob } from '../privacy/erasure';
import { markerName, receiptsFolder } from '../privacy/receipts';
import { createServices } from '../services';
import type { Settings } from '../settings';
import type { RowCounts } from './backUp';
import { readBatches, readHeader, type Header } from './format';
import { backedUpTables } from './tables';

function notNew({ DATABASE_URL, DATA_DIR }: Settings): OperatorError {
  const remedy = DATABASE_URL ? 'Set DATABASE_URL to a new one' : `Move ${join(DATA_DIR, 'database')} aside first`;
  return new OperatorError(`A restore needs a new database, and never overwrites one. ${remedy}.`);
}

async function loadRows(tx: Tx, path: string): Promise<void> {
  const tables = await backedUpTables(tx);
  for await (const { table, rows } of readBatches(path)) {
    if (!tables.includes(table)) throw new OperatorError(`${path} holds a table that its release never had.`);
    const target = sql.identifier(table);
    await tx.execute(
      sql`insert into ${target} select * from json_populate_recordset(null::${target}, ${JSON.stringify(rows)})`,
    );
  }
}

/** Rows go into the schema that they came from, and later migrations then run over them as in an upgrade. */
async function load(db: Database, settings: Settings, path: string, { migrations }: Header): Promise<void> {
  if (await db.direct(holdsAccounts)) {
    await db.direct((tx) => removeMark(tx, settings));
    throw notNew(settings);
  }
  if (settings.DATABASE_URL) await db.direct(markPostgres);
  await db.atLength(async (tx) => {
    await migrateUpTo(tx, migrations);
    if ((await migrationsApplied(tx)) > migrations) throw notNew(settings);
    await loadRows(tx, path);
    await migrateUpTo(tx, migrationsKnown());
    // Staff may have left a shared computer without its sign-out reaching the server.
    await tx.delete(tokens).where(and(eq(tokens.slides, false), isNull(tokens.deletionId)));
  });
  await db.direct((tx) => removeMark(tx, settings));
}

/** Should this be cut short, the server does it again before it takes a request. */
async function applyReceipts(db: Database, settings: Settings): Promise<RowCounts> {
  const services = await createServices(settings, db);
  await receiptsJob.run(services);
  await erasureJob.run(services);
  return db.direct(async (tx) => {
    await tx.execute(sql`analyze`);
    return {
      facilities: await tx.$count(facilities),
      users: await tx.$count(users),
      sessions: await tx.$count(sessions),
    };
  });
}

function assertReceiptsAreHere(settings: Settings, header: Header): void {
  const folder = receiptsFolder(settings);
  if (existsSync(join(folder, markerName(header.databaseMark)))) return;
  throw new OperatorError(
    `${folder} does not hold this database's erasure receipts, so people erased and access ended since the backup would come back. ` +
      "Copy the server's current receipts there, or set RECEIPTS_DIR. If they are lost, add --without-receipts.",
  );
}

export async function restore(settings: Settings, path: string, { withoutReceipts = false } = {}) {
  const header = await readHeader(path);
  if (header.migrations > migrationsKnown()) {
    throw new OperatorError('This backup is from a later release. Restore it with that release or a newer one.');
  }
  if (!withoutReceipts) assertReceiptsAreHere(settings, header);
  const claim = settings.DATABASE_URL ? undefined : await lockDataDir(settings.DATA_DIR);
  if (claim && !('lock' in claim)) throw new OperatorError('A server is running on DATA_DIR. Stop it first.');
  try {
    if (claim) await markDataDir(settings);
    const db = await openAndPrepare(settings, (empty) => load(empty, settings, path, header));
    const counts = await applyReceipts(db.withPatience(null), settings).finally(() => db.close());
    return { createdAt: header.createdAt, counts };
  } finally {
    await claim?.lock.release();
  }
}
