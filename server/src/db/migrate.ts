import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { MIGRATIONS_DIR } from '../paths';
import type { Database } from './database';

/** Brings the schema up to date. Processes that start together take turns. */
export function migrateDatabase(db: Database, migrationsFolder = MIGRATIONS_DIR): Promise<void> {
  return db.direct(async (_tx, client) => {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    try {
      await migrate(drizzle({ client }), { migrationsFolder });
    } finally {
      await client.query(`select pg_advisory_unlock(hashtext('migrations'))`);
    }
  });
}
