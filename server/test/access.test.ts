import { randomUUID } from 'node:crypto';
import { ROUTES } from '@ms-monitoring/core/api/routes';
import { expect, test } from 'vitest';
import { buildApp } from '../src/app';
import { passkeys } from '../src/db/schema';
import { ACCOUNT_ACCESS } from './access/account';
import { CLINIC_ACCESS } from './access/clinic';
import { FACILITY_ACCESS } from './access/facility';
import { OVERSIGHT_ACCESS } from './access/oversight';
import { OWN_ACCESS } from './access/ownAccess';
import { PRIVACY_ACCESS } from './access/privacy';
import { REMINDERS_ACCESS } from './access/reminders';
import { REPORTS_ACCESS } from './access/reports';
import { CALLERS, everyone } from './access/rows';
import { SESSIONS_ACCESS } from './access/sessions';
import { SIGN_IN_ACCESS } from './access/signIn';
import { SYNC_ACCESS } from './access/sync';
import { NOW, standInForFile, upload } from './support/suite';

const server = await standInForFile();
const OWNER_NAME = 'Wilhelmina Quist';

/** A patient with a record, and everyone who might ask about it. */
async function newWorld() {
  const [facility, elsewhere] = [await server.addFacility(), await server.addFacility()];
  const owner = await server.addPatient(facility, { name: OWNER_NAME });
  const callers = {
    nobody: server.nobody,
    owner,
    otherPatient: await server.addPatient(facility),
    clinician: await server.addClinician(facility),
    otherClinician: await server.addClinician(elsewhere),
    admin: await server.addAdmin(facility),
    removedClinician: await server.addClinician(facility),
    otherAdmin: await server.addAdmin(elsewhere),
    newUser: await server.addUser(),
  };
  await callers.admin.ok('removeStaff', { params: { id: callers.removedClinician.id } });
  const session = await upload(owner, 'walk');
  const key = { credentialId: randomUUID(), publicKey: '', counter: 0, transports: [], createdAt: new Date(NOW) };
  const [passkey] = await server.services.db.direct((tx) =>
    tx
      .insert(passkeys)
      .values({ userId: owner.id, ...key })
      .returning(),
  );
  return { ...callers, callers, facility, session, passkey };
}

/** For each route: the status that each caller gets, and the request, aimed at the owner wherever it can be. */
const MATRIX = {
  health: [everyone(200)],
  ...SIGN_IN_ACCESS,
  ...ACCOUNT_ACCESS,
  ...OWN_ACCESS,
  ...SESSIONS_ACCESS,
  ...SYNC_ACCESS,
  ...REPORTS_ACCESS,
  ...REMINDERS_ACCESS,
  ...CLINIC_ACCESS,
  ...FACILITY_ACCESS,
  ...PRIVACY_ACCESS,
  ...OVERSIGHT_ACCESS,
};

/** What must be in no reply to this caller. */
function secretsFrom(caller, { owner, session, passkey }) {
  if (caller === 'owner') return [];
  const personal = [owner.email, passkey.id];
  if (caller === 'clinician') return personal;
  return [...personal, session.id, ...(caller === 'admin' ? [] : [owner.id, OWNER_NAME])];
}

test.each(Object.keys(ROUTES))(
  '%s admits exactly whom it should, and tells no stranger of the patient',
  async (name) => {
    expect(MATRIX, 'Every route needs a row in the access matrix').toHaveProperty(name);
    const [expected, requestIn = () => ({})] = MATRIX[name];
    const world = await newWorld();
    const statuses = {};
    // Those who are refused go first, so that a 404 cannot come from what an allowed caller has just removed.
    for (const caller of CALLERS.toSorted((a, b) => expected[b] - expected[a])) {
      const { status, body } = await world.callers[caller].call(name, requestIn(world));
      statuses[caller] = status;
      for (const secret of secretsFrom(caller, world)) expect(JSON.stringify(body), caller).not.toContain(secret);
    }
    expect(statuses).toEqual(expected);
  },
);

test('the server has no route outside the table, but for public files', async () => {
  const app = await buildApp(server.services);
  await app.ready();
  const lines = app.printRoutes({ commonPrefix: false }).split('\n');
  await app.close();
  const parents = [];
  const served = lines.flatMap((line) => {
    const [, indent, part, methods] = /^(.*)── (\S+) \((.*)\)$/.exec(line) ?? [];
    if (!part) return [];
    parents.splice(Math.floor(indent.length / 4), Infinity, part);
    return methods.split(', ').map((method) => `${method} ${parents.join('')}`);
  });
  const isPublicFile = (route) => /^HEAD |^GET (\/openapi\.json|\/\.well-known\/.*|\/app|.*\*)$/.test(route);
  const inTable = Object.values(ROUTES).map(({ method, path }) => `${method} ${path}`);
  const stopPage = ['GET /stop/:secret', 'POST /stop/:secret'];
  expect(served.filter((route) => !isPublicFile(route)).sort()).toEqual([...inTable, ...stopPage].sort());
});
