import { DAY_MS } from '@ms-monitoring/core/calendar';
import { describe, expect, test } from 'vitest';
import { deletionRequests, signInCodes, tokens, users } from '../src/db/schema';
import { expiryJob } from '../src/db/upkeep';
import { enforceLimit } from '../src/http/rateLimit';
import { createServices } from '../src/services';
import { HOUR_MS, MINUTE_MS } from '../src/time';
import { eq } from 'drizzle-orm';
import { clientOf } from './support/client';
import { newEmail } from './support/people';
import { NOW, refusalOf, sessionOf, standInForFile, upload } from './support/suite';

const server = await standInForFile();
const facility = await server.addFacility();
const { nobody, services } = server;

async function codeFor(email) {
  await nobody.ok('requestCode', { body: { email } });
  return server.lastCodeFor(email);
}
const verify = (email, code) => nobody.call('verifyCode', { body: { email, code } });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

describe('one-time codes', () => {
  test('sign in as typed or pasted, once, even when two requests race', async () => {
    await nobody.ok('requestCode', { body: { email: ' Ada@Example.ORG ' } });
    const code = server.lastCodeFor('ada@example.org');
    const typed = ` ${code.slice(0, 3)}-${code.slice(3)} `;
    const answers = await Promise.all([verify('ADA@example.org', typed), verify('ada@example.org', code)]);
    const [accepted, refused] = answers.sort((a, b) => a.status - b.status);
    expect(refusalOf(refused)).toBe('400 wrongCode');
    const { user } = await clientOf(server.url, accepted.body.token).ok('getAccount');
    expect(user).toMatchObject({ authSubject: 'ada@example.org', role: null });
  });

  test('known and unknown addresses get the same replies', async () => {
    const { email } = await server.addPatient(facility);
    const replies = async (address) => [
      (await nobody.call('requestCode', { body: { email: address } })).body,
      (await verify(address, otherThan(server.lastCodeFor(address)))).body,
    ];
    expect(await replies(email)).toEqual(await replies(newEmail()));
  });

  test.each([
    [9, 200],
    [10, 429],
  ])('after %i wrong tries at once the right code is answered %i', async (tries, status) => {
    const email = newEmail();
    const code = await codeFor(email);
    await Promise.all(Array.from({ length: tries }, () => verify(email, otherThan(code))));
    expect((await verify(email, code)).status).toBe(status);
  });

  test.each([
    [15 * MINUTE_MS - 1, 200],
    [15 * MINUTE_MS, 400],
  ])('after %i ms a code is answered %i', async (ms, status) => {
    const email = newEmail();
    const code = await codeFor(email);
    server.advanceClock(ms);
    expect((await verify(email, code)).status).toBe(status);
  });

  test('neither code, address nor token is stored as it is', async () => {
    const email = newEmail();
    const code = await codeFor(email);
    const codes = JSON.stringify(await services.db.direct((tx) => tx.select().from(signInCodes)));
    const { token } = (await verify(email, code)).body;
    const stored = codes + JSON.stringify(await services.db.direct((tx) => tx.select().from(tokens)));
    for (const secret of [email, `"${code}"`, token]) expect(stored).not.toContain(secret);
  });

  test.each([
    [0, 400],
    [1, 200],
    [3, 200],
  ])('of four codes, number %i is answered %i, and using one ends the others', async (index, status) => {
    const email = newEmail();
    const codes = [await codeFor(email), await codeFor(email), await codeFor(email), await codeFor(email)];
    expect((await verify(email, codes[index])).status).toBe(status);
    expect((await verify(email, codes[2])).status).toBe(status === 200 ? 400 : 200);
  });
});

describe('rate limits', () => {
  test('stop one address for a while, and not the rest of a clinic behind the same network address', async () => {
    const email = newEmail();
    for (let sent = 0; sent < 6; sent++) await codeFor(email);
    const refused = await nobody.call('requestCode', { body: { email } });
    expect([refusalOf(refused), refused.headers.get('retry-after')]).toEqual(['429 tooManyRequests', '900']);
    expect((await verify(email, server.lastCodeFor(email))).status).toBe(200);
    for (let colleague = 0; colleague < 100; colleague++) await codeFor(newEmail());
    server.advanceClock(15 * MINUTE_MS);
    expect(await codeFor(email)).toMatch(/^\d{6}$/);
  });

  test('are shared by every process on the database', async () => {
    const second = { ...(await createServices(services.settings, services.db)), now: services.now };
    const limit = { name: 'shared', max: 3, windowMs: HOUR_MS };
    const tries = [services, second, services, second, services, second].map((process) =>
      enforceLimit(process, limit, 'x'),
    );
    expect((await Promise.allSettled(tries)).filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
  });
});

describe('tokens', () => {
  const statusOf = async (person) => (await person.call('getAccount')).status;

  test("a patient's lasts 90 days from its last use, by any route", async () => {
    const patient = await server.addPatient(facility);
    server.advanceClock(89 * DAY_MS);
    await upload(patient, 'walk');
    server.advanceClock(89 * DAY_MS);
    expect(await statusOf(patient)).toBe(200);
    server.advanceClock(90 * DAY_MS);
    expect(await statusOf(patient)).toBe(401);
    const answer = await patient.call('uploadSession', { body: sessionOf(patient, 'walk') });
    expect(refusalOf(answer)).toBe('401 unauthenticated');
  });

  test("a staff member's ends after 12 hours, also the one from before they joined", async () => {
    const joined = await server.addClinician(facility);
    const both = [joined, await server.addUser(joined.email)];
    server.advanceClock(12 * HOUR_MS - 1);
    expect(await Promise.all(both.map(statusOf))).toEqual([200, 200]);
    server.advanceClock(1);
    expect(await Promise.all(both.map(statusOf))).toEqual([401, 401]);
  });

  test('signing out revokes that token and no other', async () => {
    const phone = await server.addPatient(facility);
    const tablet = await server.addUser(phone.email);
    await phone.ok('signOut');
    expect([await statusOf(phone), await statusOf(tablet)]).toEqual([401, 200]);
  });

  test("a deleted account's token says so, years after the account is gone", async () => {
    const patient = await server.addPatient(facility);
    await services.db.asSystem(async (tx) => {
      const receipt = { userId: patient.id, requestedAt: new Date(NOW), state: 'done' };
      const [{ id }] = await tx.insert(deletionRequests).values(receipt).returning();
      await tx.update(tokens).set({ deletionId: id }).where(eq(tokens.userId, patient.id));
      await tx.delete(users).where(eq(users.id, patient.id));
    });
    server.advanceClock(1000 * DAY_MS);
    await expiryJob.run(services);
    expect(await services.db.direct((tx) => tx.select().from(signInCodes))).toEqual([]);
    expect(refusalOf(await patient.call('getAccount'))).toBe('401 accountDeleted');
    const answer = await patient.call('uploadSession', { body: sessionOf(patient, 'walk') });
    expect(refusalOf(answer)).toBe('401 accountDeleted');
  });
});
