import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineOperation } from '../commands/operation';
import type { Tx } from '../db/queries';
import { syncPath } from '../db/syncPath';
import { codeOf } from '../logging';
import { OperatorError } from '../operatorError';
import { databaseMark } from '../privacy/erasure';
import { FORMAT, writeBackup, type Batch } from './format';
import { backedUpTables, migrationsApplied } from './tables';

export type RowCounts = Record<string, number>;

async function* batchesOf(tx: Tx, counts: RowCounts): AsyncGenerator<Batch> {
  for (const table of await backedUpTables(tx)) {
    await tx.execute(sql`declare backup no scroll cursor for select to_json(t) as row from ${sql.identifier(table)} t`);
    for (;;) {
      const { rows } = await tx.execute<{ row: unknown }>(sql`fetch 1000 from backup`);
      if (rows.length === 0) break;
      counts[table] = (counts[table] ?? 0) + rows.length;
      yield { table, rows: rows.map(({ row }) => row) };
    }
    await tx.execute(sql`close backup`);
  }
}

/** Writes the database as it is at one instant. The file gets its name only once it is whole and on disk. */
export const backUp = defineOperation('backUp', z.object({ path: z.string() }), async (services, { path }) => {
  if (existsSync(path)) throw new OperatorError(`${path} already exists. Give the name of a new file.`);
  const draft = `${path}.${randomUUID()}.draft`;
  const counts: RowCounts = {};
  try {
    await services.db.asSystem(async (tx) => {
      // With row_security off, a database user who cannot see every row gets an error, and not a backup with gaps.
      await tx.execute(sql`set transaction isolation level repeatable read, read only; set local row_security = off`);
      const createdAt = services.now().toISOString();
      const header = { createdAt, migrations: await migrationsApplied(tx), databaseMark: databaseMark(services) };
      await writeBackup(draft, { format: FORMAT, ...header }, batchesOf(tx, counts));
    });
    await rename(draft, path);
    syncPath(dirname(path));
    return counts;
  } catch (error) {
    await rm(draft, { force: true }).catch(() => {});
    throw new OperatorError(`No backup was written to ${path}: ${codeOf(error) ?? 'the database was lost'}.`);
  }
});
