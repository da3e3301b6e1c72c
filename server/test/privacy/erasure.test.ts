import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@ms-monitoring/core/calendar';
import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { hashToken } from '../../src/auth/tokens';
import { deletionRequests, users } from '../../src/db/schema';
import { expiryJob } from '../../src/db/upkeep';
import { erasureJob, receiptsJob } from '../../src/privacy/erasure';
import { receiptsFolder } from '../../src/privacy/receipts';
import { retentionJob } from '../../src/privacy/retention';
import { newEmail } from '../support/people';
import { startStandIn } from '../support/standIn';
import { NOW, refusalOf, sessionOf, standInForFile } from '../support/suite';
import { addBusyPatient, everyRow } from './everyRow';

const server = await standInForFile();
const { services } = server;
const { db } = services;
const facility = await server.addFacility();
const clinician = await server.addClinician(facility);
const folder = receiptsFolder(services.settings);

const stateOf = async ({ id }) =>
  (await db.direct((tx) => tx.select().from(deletionRequests).where(eq(deletionRequests.userId, id))))[0]?.state;
const exists = async ({ id }) => (await db.direct((tx) => tx.$count(users, eq(users.id, id)))) === 1;

describe('a deletion request', () => {
  test('check 11: it is marked received, and access ends at once for every device and for staff', async () => {
    const patient = await server.addPatient(facility, { name: 'Leaving Synthetic' });
    const otherPhone = await server.addUser(patient.email);
    const { status, body } = await patient.call('requestDeletion');
    expect([status, body]).toMatchObject([202, { state: 'received', requestedAt: NOW }]);
    expect(await stateOf(patient)).toBe('received');

    expect(refusalOf(await otherPhone.call('getAccount'))).toBe('401 accountDeleted');
    const late = { body: sessionOf(patient, 'walk') };
    expect(refusalOf(await otherPhone.call('uploadSession', late))).toBe('401 accountDeleted');
    expect(refusalOf(await clinician.call('getPatient', { params: { id: patient.id } }))).toBe('404 notFound');
    const admin = await server.addAdmin(facility);
    expect((await admin.ok('listMembers', { query: { query: 'Leaving' } })).patients).toEqual([]);
  });

  test('the address is free at once, and its new account outlives the erasure', async () => {
    const patient = await server.addPatient(facility);
    await patient.ok('requestDeletion');
    const again = await server.addUser(patient.email);
    await erasureJob.run(services);
    expect((await again.ok('getAccount')).user).toMatchObject({ role: null, displayName: '' });
    expect(again.id).not.toBe(patient.id);
  });

  test('it is not acknowledged, and changes nothing, if its receipt cannot be kept', async () => {
    const patient = await server.addPatient(facility);
    services.settings.RECEIPTS_DIR = join(services.settings.DATA_DIR, 'a-file');
    onTestFinished(() => void delete services.settings.RECEIPTS_DIR);
    await writeFile(services.settings.RECEIPTS_DIR, '');
    expect((await patient.call('requestDeletion')).status).toBe(500);
    expect((await patient.ok('getAccount')).consent.sharing).toBe(true);
  });
});

describe('the erasure job', () => {
  test('a scan of every table finds nothing of the person but the receipt', async () => {
    const own = await startStandIn({ now: NOW });
    onTestFinished(own.close);
    const place = await own.addFacility();
    const staff = await own.addClinician(place);
    await addBusyPatient(own, place, staff, 'Staying Synthetic');
    const before = await everyRow(own.services.db);

    const patient = await addBusyPatient(own, place, staff);
    await own.addCode(place, { role: 'clinician', email: patient.email });
    const { id } = await patient.ok('requestDeletion');
    await erasureJob.run(own.services);
    const after = await everyRow(own.services.db);

    expect(after).toEqual(expect.arrayContaining(before.filter((row) => !row.startsWith('rate_limits'))));
    // The facility's own patient code, its audit log and the keyed counters of the rate limits name nobody.
    const added = after.filter(
      (row) => !before.includes(row) && !/^rate_limits|^audit_log|^enrolment_codes.*"patient"/.test(row),
    );
    expect(added.map((row) => [row.split(' ')[0], JSON.parse(row.slice(row.indexOf(' ')))])).toEqual([
      ['deletion_requests', { id, user_id: patient.id, requested_at: NOW, state: 'done' }],
      [
        'tokens',
        {
          hash: hashToken(patient.token),
          user_id: null,
          deletion_id: id,
          slides: true,
          by_passkey: false,
          device_name: '',
          signed_in_at: null,
          expires_at: expect.any(String),
        },
      ],
    ]);
    expect(after.join()).not.toMatch(new RegExp(`${patient.email}|Zoë|zoe`));
    expect(after.filter((row) => row.includes(patient.id))).toEqual([added[0]]);

    own.advanceClock(800 * DAY_MS);
    await expiryJob.run(own.services);
    expect((await everyRow(own.services.db)).join()).not.toContain('rate_limits');
    expect(refusalOf(await patient.call('getAccount'))).toBe('401 accountDeleted');
  });

  test('several runs at once finish every request, also one that a dead process left processing', async () => {
    const leavers = await Promise.all([1, 2, 3, 4, 5].map(() => server.addPatient(facility)));
    for (const leaver of leavers) await leaver.ok('requestDeletion');
    const abandoned = eq(deletionRequests.userId, leavers[0].id);
    await db.direct((tx) => tx.update(deletionRequests).set({ state: 'processing' }).where(abandoned));
    await Promise.all([1, 2, 3].map(() => erasureJob.run(services)));
    for (const leaver of leavers) expect([await stateOf(leaver), await exists(leaver)]).toEqual(['done', false]);
  });
});

describe('receipts outside the database', () => {
  test('one holds only opaque ids and token hashes, and is copied to a machine that lacks it', async () => {
    const patient = await server.addPatient(facility);
    const { id } = await patient.ok('requestDeletion');
    const path = join(folder, `${patient.id}.json`);
    const receipt = { id, userId: patient.id, requestedAt: NOW, tokenHashes: [hashToken(patient.token)] };
    expect(JSON.parse(await readFile(path, 'utf8'))).toEqual(receipt);
    await rm(path);
    await receiptsJob.run(services);
    expect(JSON.parse(await readFile(path, 'utf8'))).toEqual(receipt);
  });

  test('a damaged one is named, never passed over', async () => {
    const path = join(folder, `${clinician.id}.json`);
    await writeFile(path, '{');
    onTestFinished(() => rm(path));
    await expect(receiptsJob.run(services)).rejects.toThrow(path);
  });
});

describe('retention', () => {
  test('accounts that never consent are erased after 30 days, and nobody else is', async () => {
    const never = [await server.addUser(), await server.addPatient(facility, { consent: null })];
    const withdrawn = await server.addPatient(facility);
    await withdrawn.ok('putConsent', { body: { monitoring: false, sharing: false, reminders: false, version: '1' } });
    server.advanceClock(30 * DAY_MS);
    await retentionJob.run(services);
    expect(await Promise.all(never.map(exists))).toEqual([true, true]);

    server.advanceClock(1);
    await retentionJob.run(services);
    expect(await Promise.all([...never, withdrawn, clinician].map(exists))).toEqual([false, false, true, true]);
    expect((await everyRow(db)).join()).not.toContain(hashToken(never[0].token));
  });

  test('an invitation is forgotten, with its address, 30 days after it expires', async () => {
    const email = newEmail();
    const { expiresAt } = await server.addCode(facility, { role: 'clinician', email });
    for (const [days, kept] of [
      [29, true],
      [31, false],
    ]) {
      server.setNow(new Date(Date.parse(expiresAt) + days * DAY_MS));
      await retentionJob.run(services);
      expect((await everyRow(db)).join().includes(email)).toBe(kept);
    }
  });
});
