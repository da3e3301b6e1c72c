import { ROUTES } from '@ms-monitoring/core/api/routes';
import { secretInPasskeyLink } from '@ms-monitoring/core/api/web';
import { DAY_MS } from '@ms-monitoring/core/calendar';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { issuePasskeyLink, liftPasskeyRule } from '../../src/commands/passkeyOperations';
import { auditLog } from '../../src/db/schema';
import { clientOf } from '../support/client';
import { refusalOf, standInForFile, upload } from '../support/suite';
import { softwarePasskey } from './authenticator';
import { addPasskey, tryCode, tryPasskey, withNewPasskey } from './steps';

const server = await standInForFile();
const [NEEDED, REQUIRED, SPENT] = ['403 passkeyNeeded', '401 passkeyRequired', '410 passkeyLinkSpent'];

async function strictFacility() {
  const facility = await server.addFacility();
  const admin = await withNewPasskey(server, await server.addAdmin(facility));
  const [never, byCode] = [await server.addClinician(facility), await server.addClinician(facility)];
  const holder = await withNewPasskey(server, byCode);
  await admin.ok('requirePasskeys');
  return { facility, admin, never, byCode, holder };
}

const clientFrom = ({ body }) => clientOf(server.url, body.token);
const linkFor = async ({ email }) => ({
  passkeyLink: secretInPasskeyLink((await issuePasskeyLink.run(server.services, { email })).link),
});
const audited = async ({ id }) =>
  (await server.services.db.direct((tx) => tx.select().from(auditLog).where(eq(auditLog.facilityId, id))))
    .map(({ action }) => action)
    .filter((action) => action.startsWith('passkey'))
    .sort();

async function routesPast(refusal, person) {
  const open = [];
  for (const [name, { access }] of Object.entries(ROUTES)) {
    if (access === 'public' || name === 'signOut') continue;
    const params = new Proxy({}, { get: () => 'x' });
    if (refusalOf(await person.call(name, { params })) !== refusal) open.push(name);
  }
  return open.sort();
}

test('only an administrator who signed in by passkey sets the rule, and only the operator lifts it', async () => {
  const facility = await server.addFacility();
  const byCode = await server.addAdmin(facility);
  const admin = await withNewPasskey(server, byCode);
  expect(await byCode.ok('getPasskeyRule')).toEqual({ required: false, canRequire: false });
  expect(refusalOf(await byCode.call('requirePasskeys'))).toBe(NEEDED);
  await admin.ok('requirePasskeys');
  await admin.ok('requirePasskeys');
  expect(await admin.ok('getPasskeyRule')).toMatchObject({ required: true });
  expect(refusalOf(await tryCode(server, admin.email))).toBe(REQUIRED);

  await liftPasskeyRule.run(server.services, { facility: facility.id });
  await clientFrom(await tryCode(server, admin.email)).ok('getFacility');
  expect(await audited(facility)).toEqual(['passkeyRuleLifted', 'passkeysRequired']);
  await expect(linkFor(admin)).rejects.toThrow('does not require passkeys');
});

test('tokens from codes stop at once on every route, but not those of patients or of other facilities', async () => {
  const { facility, never, byCode, holder } = await strictFacility();
  expect(await routesPast(NEEDED, never)).toEqual(['addPasskey', 'getAccount', 'newPasskeyOptions']);
  expect(await routesPast(REQUIRED, byCode)).toEqual([]);
  expect((await never.ok('getAccount')).passkeyNeeded).toBe(true);
  await byCode.ok('signOut');
  await holder.ok('listPatients');
  const patient = await server.addPatient(facility);
  await upload(patient, 'walk');
  await clientFrom(await tryCode(server, patient.email)).ok('exportData');
  await (await server.addClinician(await server.addFacility())).ok('listPatients');
  await expect(linkFor(patient)).rejects.toThrow('No member of staff');
});

test('a code lets a newcomer add one passkey, and then nothing', async () => {
  const { admin } = await strictFacility();
  const newcomer = await server.addUser();
  const { code } = await admin.ok('inviteStaff', { body: { email: newcomer.email, role: 'clinician' } });
  expect((await newcomer.ok('enrol', { body: { code, displayName: 'Synthetic' } })).passkeyNeeded).toBe(true);
  const again = await tryCode(server, newcomer.email);
  expect(again.body.account.passkeyNeeded).toBe(true);

  const adds = [];
  for (const person of [newcomer, clientFrom(again)]) {
    const response = softwarePasskey(server.services.publicUrl).create((await person.ok('newPasskeyOptions')).options);
    adds.push(() => person.call('addPasskey', { body: { response } }));
  }
  expect((await Promise.all(adds.map((add) => add()))).map(({ status }) => status).sort()).toEqual([200, 401]);
  expect(refusalOf(await newcomer.call('listPatients'))).toBe(REQUIRED);
});

test('the last passkey cannot be removed, and one removed before the rule still counts as had', async () => {
  const { facility, admin, holder } = await strictFacility();
  const removeOne = async () => holder.call('removePasskey', { params: (await holder.ok('listPasskeys')).passkeys[0] });
  await addPasskey(server, holder);
  expect((await removeOne()).status).toBe(200);
  expect(refusalOf(await removeOne())).toBe('409 lastPasskey');
  await liftPasskeyRule.run(server.services, { facility: facility.id });
  expect((await removeOne()).status).toBe(200);
  await admin.ok('requirePasskeys');
  expect(refusalOf(await tryCode(server, holder.email))).toBe(REQUIRED);
});

test("the operator's link ends the lost passkey, and adds one new one for that person within a day", async () => {
  const { facility, admin, holder } = await strictFacility();
  const late = await linkFor(holder);
  expect(refusalOf(await holder.call('listPatients'))).toBe('401 unauthenticated');
  expect(refusalOf(await tryPasskey(server, holder.passkey))).toBe('400 passkeyRefused');
  expect(refusalOf(await tryCode(server, holder.email))).toBe(REQUIRED);
  expect(refusalOf(await tryCode(server, admin.email, late))).toBe(SPENT);
  server.advanceClock(DAY_MS);
  expect(refusalOf(await tryCode(server, holder.email, late))).toBe(SPENT);

  const link = await linkFor(holder);
  const abandoned = clientFrom(await tryCode(server, holder.email, link));
  const returning = clientFrom(await tryCode(server, holder.email, link));
  expect(refusalOf(await abandoned.call('newPasskeyOptions'))).toBe(REQUIRED);
  expect(refusalOf(await returning.call('listPatients'))).toBe(NEEDED);
  await (await withNewPasskey(server, returning)).ok('listPatients');
  expect(refusalOf(await tryCode(server, holder.email, link))).toBe(SPENT);
  expect(await audited(facility)).toEqual(['passkeyLinkIssued', 'passkeyLinkIssued', 'passkeysRequired']);
});
