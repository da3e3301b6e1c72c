import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { createPostgresDatabase, POSTGRES_URL } from '../support/testDatabase';

/** Settings for a database that does not exist yet: PostgreSQL under `npm run test:postgres`, unless `embedded`. */
export async function newTarget({ embedded = !POSTGRES_URL, ...env } = {}) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'ms-restore-'));
  const database = embedded ? undefined : await createPostgresDatabase(POSTGRES_URL);
  onTestFinished(async () => {
    await database?.drop();
    await rm(DATA_DIR, { recursive: true });
  });
  return readSettings({ PORT: '0', DATA_DIR, DATABASE_URL: database?.url, ...env });
}

export async function serve(settings) {
  const { services, close } = await startServer(settings);
  onTestFinished(close);
  return { services, close, url: services.publicUrl.replace('localhost', '127.0.0.1') };
}
