import { existsSync } from 'node:fs';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { sql, sum } from 'drizzle-orm';
import { z } from 'zod';
import { defineOperation } from '../commands/operation';
import type { Asker } from '../db/dataDir/transport';
import { DatabasePaused } from '../db/engine';
import { migrationsApplied } from '../db/migrate';
import { one, type Tx } from '../db/queries';
import { patients } from '../db/schema';
import { codeOf } from '../logging';
import { OperatorError } from '../operatorError';
import { databaseMark } from '../privacy/erasure';
import { FORMAT, writeBackup, type BatchAsText } from './format';
import { writeNameless } from './namelessFile';
import { backedUpTables } from './tables';

export type RowCounts = Record<string, number>;

const PROGRESS_EVERY_MS = 1000;

async function* batchesOf(tx: Tx): AsyncGenerator<BatchAsText> {
  for (const table of await backedUpTables(tx)) {
    const source = sql.identifier(table);
    await tx.execute(sql`declare backup no scroll cursor for select to_json(t)::text as row from ${source} t`);
    for (;;) {
      const { rows } = await tx.execute<{ row: string }>(sql`fetch 500 from backup`);
      if (rows.length === 0) break;
      yield { table, rows: rows.map(({ row }) => row) };
      // The embedded database answers without yielding.
      await letOthersRun();
    }
    await tx.execute(sql`close backup`);
  }
}

/** Counts the rows as they pass, shows how far it is, and stops when it is no longer wanted. */
async function* watchedBatchesOf(tx: Tx, counts: RowCounts, asker?: Asker): AsyncGenerator<BatchAsText> {
  const { total } = one(await tx.select({ total: sum(patients.receivedCount) }).from(patients));
  let shownAt = -Infinity;
  for await (const batch of batchesOf(tx)) {
    counts[batch.table] = (counts[batch.table] ?? 0) + batch.rows.length;
    if (performance.now() - shownAt >= PROGRESS_EVERY_MS) {
      asker?.showProgress(`Backing up: ${counts.sessions ?? 0} of ${total ?? 0} sessions.`);
      shownAt = performance.now();
    }
    asker?.signal.throwIfAborted();
    yield batch;
  }
}

function reasonFor(error: unknown, asker?: Asker): string {
  if (asker?.signal.aborted) return 'It was cancelled.';
  return error instanceof DatabasePaused ? error.message : `${codeOf(error) ?? 'The database was lost'}.`;
}

/** Writes the database as it is at one instant. The file gets its name only once it is whole and on disk. */
export const backUp = defineOperation('backUp', z.object({ path: z.string() }), async (services, { path }, asker) => {
  if (existsSync(path)) throw new OperatorError(`${path} already exists. Give the name of a new file.`);
  const counts: RowCounts = {};
  try {
    await writeNameless(path, (file) =>
      services.db.atLength(async (tx) => {
        // With row_security off, a database user who cannot see every row gets an error, and not a backup with gaps.
        await tx.execute(sql`set transaction isolation level repeatable read, read only; set local row_security = off`);
        const createdAt = services.now().toISOString();
        const header = { createdAt, migrations: await migrationsApplied(tx), databaseMark: databaseMark(services) };
        await writeBackup(file, { format: FORMAT, ...header }, watchedBatchesOf(tx, counts, asker));
      }),
    );
    return counts;
  } catch (error) {
    throw new OperatorError(`No backup was written to ${path}. ${reasonFor(error, asker)}`);
  }
});
