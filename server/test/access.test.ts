import { randomUUID } from 'node:crypto';
import { ROUTES } from '@ms-monitoring/core/api/routes';
import { expect, test } from 'vitest';
import { buildApp } from '../src/app';
import { passkeys } from '../src/db/schema';
import { ALL_ON, newEmail } from './support/people';
import { NOW, sessionOf, standInForFile, upload } from './support/suite';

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

const CALLERS = [
  'nobody',
  'owner',
  'otherPatient',
  'clinician',
  'otherClinician',
  'admin',
  'removedClinician',
  'otherAdmin',
  'newUser',
];

const everyone = (status) => Object.fromEntries(CALLERS.map((caller) => [caller, status]));
const signedIn = (status, others = {}) => ({ ...everyone(status), nobody: 401, ...others });
const only = (allowed) => signedIn(403, allowed);

const PATIENTS = { owner: 200, otherPatient: 200 };
const ADMINS = { admin: 200, otherAdmin: 200 };
const OWN_CLINICIAN = { clinician: 200, otherClinician: 404 };
const OWN_ADMIN = { admin: 200, otherAdmin: 404 };
const OWNER_AND_CLINICIAN = { owner: 200, otherPatient: 404, ...OWN_CLINICIAN };

const ofOwner = ({ owner }) => ({ params: { id: owner.id } });
const namingOwner = ({ owner }) => ({ query: { patientId: owner.id } });
const withBody = (body) => () => ({ body });
const withCode = ({ facility }) => ({ body: { code: facility.patientCode } });
const ENROLLING = signedIn(409, { ...PATIENTS, newUser: 200 });

/** For each route: the status that each caller gets, and the request, aimed at the owner wherever it can be. */
const MATRIX = {
  health: [everyone(200)],
  requestCode: [everyone(200), () => ({ body: { email: newEmail() } })],
  verifyCode: [everyone(400), ({ owner }) => ({ body: { email: owner.email, code: '000000' } })],
  signOut: [signedIn(200)],
  passkeySignInOptions: [everyone(200)],
  passkeySignIn: [everyone(400), withBody({ response: {} })],
  listPasskeys: [signedIn(200)],
  newPasskeyOptions: [signedIn(200)],
  addPasskey: [signedIn(400), withBody({ response: {} })],
  removePasskey: [signedIn(404, { owner: 200 }), ({ passkey }) => ({ params: { id: passkey.id } })],

  getAccount: [signedIn(200)],
  rename: [signedIn(200, { removedClinician: 403, newUser: 403 }), withBody({ displayName: 'New Name' })],
  previewEnrolment: [ENROLLING, withCode],
  enrol: [ENROLLING, withCode],
  putConsent: [only(PATIENTS), withBody(ALL_ON)],

  getSchedule: [only(OWNER_AND_CLINICIAN), namingOwner],
  putSchedule: [
    only(OWN_CLINICIAN),
    ({ owner }) => ({
      body: { patientId: owner.id, revision: 0, entries: [{ taskType: 'walk', everyDays: 1, paused: true }] },
    }),
  ],
  uploadSession: [only({ owner: 201 }), ({ owner }) => ({ body: sessionOf(owner, 'walk') })],
  listSessions: [only(OWNER_AND_CLINICIAN), namingOwner],
  listInstruments: [only(PATIENTS)],

  listPatients: [only({ clinician: 200, otherClinician: 200 })],
  getPatient: [only(OWN_CLINICIAN), ofOwner],
  setRecordNumber: [only(OWN_CLINICIAN), (world) => ({ ...ofOwner(world), body: { recordNumber: '1' } })],
  markReviewed: [only(OWN_CLINICIAN), (world) => ({ ...ofOwner(world), body: { cursor: '1' } })],
  downloadResults: [only(OWN_CLINICIAN), (world) => ({ ...ofOwner(world), query: { format: 'fhir' } })],

  getFacility: [only(ADMINS)],
  setFacilityNumbers: [only(ADMINS), withBody({ phone: '0199', emergencyPhone: '15' })],
  createCode: [only(ADMINS)],
  revokeCode: [only(OWN_ADMIN), ({ facility }) => ({ params: { code: facility.patientCode } })],
  inviteStaff: [only(ADMINS), () => ({ body: { email: newEmail(), role: 'clinician' } })],
  removeStaff: [only(OWN_ADMIN), ({ clinician }) => ({ params: { id: clinician.id } })],
  listMembers: [only(ADMINS)],
  unlinkPatient: [only(OWN_ADMIN), ofOwner],

  registerDevice: [only(PATIENTS), withBody({ installationId: randomUUID(), platform: 'ios' })],
  accessLog: [only(PATIENTS)],
  exportData: [only(PATIENTS)],
  requestDeletion: [only({ owner: 202, otherPatient: 202 })],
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
  expect(served.filter((route) => !isPublicFile(route)).sort()).toEqual(inTable.sort());
});
