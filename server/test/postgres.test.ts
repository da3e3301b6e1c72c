import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../src/db/open';
import { patients } from '../src/db/schema';
import { createServices } from '../src/services';
import { readSettings } from '../src/settings';
import { peopleOf } from './support/people';
import { createPostgresDatabase, POSTGRES_URL } from './support/testDatabase';

async function start(DATABASE_URL) {
  const settings = readSettings({ DATABASE_URL });
  const db = await openDatabase(settings);
  onTestFinished(() => db.close());
  return createServices(settings, db);
}

describe.runIf(POSTGRES_URL)('on PostgreSQL', () => {
  test('processes that start together on an empty database all start, and share one secret', async () => {
    const { url, drop } = await createPostgresDatabase(POSTGRES_URL);
    onTestFinished(drop);
    const started = await Promise.all([url, url, url, url].map(start));
    expect(new Set(started.map(({ keyedHash }) => keyedHash('x'))).size).toBe(1);
  });

  test('the server needs no superuser: the owner of the database is enough', async () => {
    const { url, drop } = await createPostgresDatabase(POSTGRES_URL);
    const asOwner = Object.assign(new URL(url), {
      username: `owner_${randomUUID().slice(0, 8)}`,
      password: randomUUID(),
    });
    const { username, password, pathname } = asOwner;
    const admin = new pg.Pool({ connectionString: POSTGRES_URL });
    onTestFinished(() =>
      drop()
        .then(() => admin.query(`drop role ${username}`))
        .finally(() => admin.end()),
    );
    await admin.query(`
      do $$ begin create role ms_monitoring_caller; exception when duplicate_object or unique_violation then null; end $$;
      create role ${username} login password '${password}' in role ms_monitoring_caller;
      alter database ${pathname.slice(1)} owner to ${username}`);

    const services = await start(asOwner.href);
    const people = peopleOf(services, '');
    const facility = await people.addFacility();
    const [patient] = [await people.addPatient(facility), await people.addPatient(facility)];
    const actor = { userId: patient.id, role: 'patient', facilityId: facility.id };
    expect(await services.db.as(actor, (tx) => tx.select().from(patients))).toHaveLength(1);
  });

  test('commits are synced even where the database is set not to wait for the disk', async () => {
    const { url, drop } = await createPostgresDatabase(POSTGRES_URL);
    onTestFinished(drop);
    const name = sql.identifier(new URL(url).pathname.slice(1));
    await (await start(url)).db.direct((tx) => tx.execute(sql`alter database ${name} set synchronous_commit = off`));
    const { rows } = await (await start(url)).db.direct((tx) => tx.execute(sql`show synchronous_commit`));
    expect(rows).toEqual([{ synchronous_commit: 'on' }]);
  });
});
