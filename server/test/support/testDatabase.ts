import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { databaseOn } from '../../src/db/embedded';
import { migrateDatabase } from '../../src/db/migrate';
import { openDatabase } from '../../src/db/open';
import { MIGRATIONS_DIR } from '../../src/paths';
import { readSettings } from '../../src/settings';

/** Set by `npm run test:postgres`. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** A new, empty database in a PostgreSQL cluster. */
export async function createPostgresDatabase(clusterUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const run = async (statement: string) => {
    const client = new pg.Client(clusterUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  await run(`create database ${name}`);
  const url = new URL(clusterUrl);
  url.pathname = name;
  return { url: url.href, drop: () => run(`drop database ${name} with (force)`) };
}

/** Creating a database takes seconds and loading one does not, so a migrated one is kept until the migrations change. */
async function migratedImage() {
  const key = createHash('sha256')
    .update(JSON.stringify(readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR })))
    .update(await readFile(new URL('../../package.json', import.meta.url)))
    .digest('hex');
  const path = fileURLToPath(new URL(`../../../node_modules/.cache/test-database/${key}.tar`, import.meta.url));
  if (!existsSync(path)) {
    const pglite = await PGlite.create();
    const db = databaseOn(pglite);
    await migrateDatabase(db);
    await pglite.exec('checkpoint');
    const image = await pglite.dumpDataDir('none');
    await db.close();
    const draft = `${path}.${randomUUID()}`;
    await mkdir(dirname(path), { recursive: true });
    await writeFile(draft, Buffer.from(await image.arrayBuffer()));
    await rename(draft, path);
  }
  return new Blob([await readFile(path)]);
}

/** A migrated database of the test's own: in memory, or on PostgreSQL under `npm run test:postgres`. */
export async function openTestDatabase() {
  if (!POSTGRES_URL) {
    const db = databaseOn(await PGlite.create({ loadDataDir: await migratedImage() }));
    return { db, url: undefined, discard: () => db.close() };
  }
  const { url, drop } = await createPostgresDatabase(POSTGRES_URL);
  const db = await openDatabase(readSettings({ DATABASE_URL: url }));
  return { db, url, discard: () => db.close().then(drop) };
}
