import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { lockDataDir } from '../db/dataDir/lock';
import type { Database } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { openDatabase } from '../db/open';
import type { Tx } from '../db/queries';
import { facilities, sessions, tokens, users } from '../db/schema';
import { OperatorError } from '../operatorError';
import { MIGRATIONS_DIR } from '../paths';
import { erasureJob, reconcileReceipts } from '../privacy/erasure';
import { markerName, receiptsFolder } from '../privacy/receipts';
import { createServices } from '../services';
import type { Settings } from '../settings';
import type { RowCounts } from './backUp';
import { readBatches, readHeader, type Header } from './format';
import { backedUpTables, migrationsApplied } from './tables';

const JOURNAL = join('meta', '_journal.json');

/** Rows go into the schema that they came from, and later migrations then run over them as in an upgrade. */
async function openAsOfBackup(settings: Settings, { migrations }: Header): Promise<Database> {
  const journal: { entries: unknown[] } = JSON.parse(await readFile(join(MIGRATIONS_DIR, JOURNAL), 'utf8'));
  if (migrations > journal.entries.length) {
    throw new OperatorError('This backup is from a later release. Restore it with that release or a newer one.');
  }
  const folder = await mkdtemp(join(tmpdir(), 'ms-migrations-'));
  try {
    await cp(MIGRATIONS_DIR, folder, { recursive: true });
    await writeFile(
      join(folder, JOURNAL),
      JSON.stringify({ ...journal, entries: journal.entries.slice(0, migrations) }),
    );
    return await openDatabase(settings, folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}

async function assertNew(tx: Tx, header: Header, { DATABASE_URL, DATA_DIR }: Settings): Promise<void> {
  const isEmpty = (await tx.$count(facilities)) + (await tx.$count(users)) === 0;
  if (isEmpty && (await migrationsApplied(tx)) === header.migrations) return;
  const remedy = DATABASE_URL ? 'Set DATABASE_URL to a new one' : `Move ${join(DATA_DIR, 'database')} aside first`;
  throw new OperatorError(`A restore needs a new database, and never overwrites one. ${remedy}.`);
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

async function restoreInto(db: Database, settings: Settings, path: string, header: Header): Promise<RowCounts> {
  await db.asSystem(async (tx) => {
    await assertNew(tx, header, settings);
    await loadRows(tx, path);
  });
  await migrateDatabase(db);
  // Should this be cut short, the server does it again before it takes a request.
  const services = await createServices(settings, db);
  await db.asSystem((tx) => reconcileReceipts(services, tx));
  await erasureJob.run(services);
  return db.direct(async (tx) => {
    // Staff may have signed out of a shared computer since the backup.
    await tx.delete(tokens).where(and(eq(tokens.slides, false), isNull(tokens.deletionId)));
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
    `${folder} does not hold this database's erasure receipts, so people erased since the backup would come back. ` +
      "Copy the server's current receipts there, or set RECEIPTS_DIR. If they are lost, add --without-receipts.",
  );
}

export async function restore(settings: Settings, path: string, { withoutReceipts = false } = {}) {
  const header = await readHeader(path);
  if (!withoutReceipts) assertReceiptsAreHere(settings, header);
  const claim = settings.DATABASE_URL ? undefined : await lockDataDir(settings.DATA_DIR);
  if (claim && !('lock' in claim)) throw new OperatorError('A server is running on DATA_DIR. Stop it first.');
  try {
    const db = await openAsOfBackup(settings, header);
    const counts = await restoreInto(db, settings, path, header).finally(() => db.close());
    return { createdAt: header.createdAt, counts };
  } finally {
    await claim?.lock.release();
  }
}
