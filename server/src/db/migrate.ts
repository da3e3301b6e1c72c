import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { MIGRATIONS_DIR } from '../paths';
import type { Database } from './database';
import { one, type Tx } from './queries';

const MIGRATIONS = { migrationsFolder: MIGRATIONS_DIR };
/** Drizzle's record of what it has applied. */
const APPLIED = sql.raw('drizzle.__drizzle_migrations');

/** Brings the schema up to date. Processes that start together take turns. */
export function migrateDatabase(db: Database): Promise<void> {
  return db.withPatience(null).direct(async (_tx, client) => {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    try {
      await migrate(drizzle({ client }), MIGRATIONS);
    } finally {
      await client.query(`select pg_advisory_unlock(hashtext('migrations'))`);
    }
  });
}

export const migrationsKnown = (): number => readMigrationFiles(MIGRATIONS).length;

export async function migrationsApplied(tx: Tx): Promise<number> {
  const { rows } = await tx.execute<{ count: number }>(sql`select count(*)::int from ${APPLIED}`);
  return one(rows).count;
}

/** Migrates as far as `count`, inside a transaction that goes on. Drizzle's migrator can do neither. */
export async function migrateUpTo(tx: Tx, count: number): Promise<void> {
  await tx.execute(sql`create schema if not exists drizzle;
    create table if not exists ${APPLIED} (id serial primary key, hash text not null, created_at bigint)`);
  for (const migration of readMigrationFiles(MIGRATIONS).slice(await migrationsApplied(tx), count)) {
    for (const statement of migration.sql) await tx.execute(sql.raw(statement));
    await tx.execute(
      sql`insert into ${APPLIED} (hash, created_at) values (${migration.hash}, ${migration.folderMillis})`,
    );
  }
}
