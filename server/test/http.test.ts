import { ROUTES } from '@ms-monitoring/core/api/routes';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { BODY_LIMIT_BYTES } from '../src/http/errors';
import { refusalOf, sessionOf, standInForFile, upload } from './support/suite';

const server = await standInForFile();
const facility = await server.addFacility();
const patient = await server.addPatient(facility);

async function post(path, body, type = 'application/json') {
  const headers = { authorization: `Bearer ${patient.token}`, 'content-type': type };
  const response = await fetch(server.url + path, { method: 'POST', body, headers });
  return { status: response.status, body: await response.json() };
}

test.each([
  ['malformed JSON', ['/sessions', '{"id": secret'], '400 badRequest', 'not valid JSON'],
  ['a key that would poison prototypes', ['/sessions', '{"__proto__":{}}'], '400 badRequest', 'not valid JSON'],
  ['an empty body', ['/enrol', ''], '400 badRequest', 'empty'],
  ['a form', ['/enrol', 'secret', 'text/plain'], '400 badRequest', 'application/json'],
  ['an oversized body', ['/sessions', `"${'x'.repeat(BODY_LIMIT_BYTES)}"`], '413 tooLarge', '64 KiB'],
  ['deep nesting', ['/sessions', '['.repeat(30_000) + ']'.repeat(30_000)], '422 sessionInvalid', 'body'],
  ['a session that is null', ['/sessions', 'null'], '422 sessionInvalid', 'body'],
  ['a bad address', ['/auth/otp', '{"email":"secret"}'], '400 badRequest', 'email: must be an e-mail address'],
  ['a badly encoded URL', ['/patients/%E0secret/review', '{}'], '400 badRequest', 'URL'],
  ['an unknown route', ['/secret', '{}'], '404 notFound', 'no such route'],
])('%s gets a clear refusal that does not repeat it', async (_, request, refusal, cause) => {
  const answer = await post(...request);
  expect([refusalOf(answer), answer.body.message]).toEqual([refusal, expect.stringContaining(cause)]);
  expect(answer.body.message).not.toContain('secret');
});

test('a stranger hears 401 or 403 before anything about their input', async () => {
  const clinician = await server.addClinician(facility);
  const headers = { authorization: 'Bearer unknown' };
  expect((await server.nobody.call('uploadSession', { body: {}, headers })).status).toBe(401);
  expect((await clinician.call('uploadSession', { body: {} })).status).toBe(403);
  expect((await patient.call('getPatient', { params: { id: 'x' } })).status).toBe(403);
});

test('GET /openapi.json describes every route', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const described = Object.values(paths).flatMap((methods) => Object.values(methods).map((op) => op.operationId));
  expect(described.sort()).toEqual(Object.keys(ROUTES).sort());
  expect(JSON.stringify(paths['/sessions'].post.requestBody)).toContain('correctLetters');
});

test('logs hold no name, address, code, token, search, id or result, even of a failed query', async () => {
  const person = await server.addPatient(facility, { name: 'Wilhelmina Quist' });
  const clinician = await server.addClinician(facility);
  const { email } = person;
  await server.nobody.ok('requestCode', { body: { email } });
  await server.nobody.ok('verifyCode', { body: { email, code: server.lastCodeFor(email) } });
  const { id } = await upload(person, 'walk');
  await clinician.ok('listPatients', { query: { query: 'Quist' } });
  await clinician.ok('getPatient', { params: { id: person.id } });
  await fetch(`${server.url}/app/join/${facility.patientCode}`).then((response) => response.text());

  const change = (statement) => server.services.db.direct((tx) => tx.execute(sql.raw(statement)));
  await change(`alter table users add constraint spoiled check (display_name not like '%Quist%') not valid`);
  const failed = await person.call('rename', { body: { displayName: 'Quist at Quist' } });
  await change('alter table users drop constraint spoiled');
  expect([refusalOf(failed), failed.body.message]).toEqual(['500 serverError', expect.not.stringContaining('Quist')]);

  const log = server.logLines.join('');
  expect(log).toContain('"route":"/patients/:id"');
  expect(log).toContain('"code":"23514"');
  const code = new RegExp(`\\b${server.lastCodeFor(email)}\\b`);
  for (const secret of [/quist/i, email, code, person.token, person.id, id, facility.patientCode, 'steps', 'secret']) {
    expect(log).not.toMatch(secret);
  }
});

test('the stand-in returns delays, 401, 403 and 409 on demand, and stores nothing meanwhile', async () => {
  const body = sessionOf(patient, 'walk');
  for (const status of [401, 403, 409, 503]) {
    server.injectFault({ route: 'uploadSession', status, times: 1 });
    expect((await patient.call('getAccount')).status).toBe(200);
    const answer = await patient.call('uploadSession', { body });
    expect([answer.status, answer.body.id]).toEqual([status, status === 409 ? body.id : undefined]);
  }
  server.injectFault({ delayMs: 60 });
  const start = performance.now();
  expect((await patient.call('uploadSession', { body })).status).toBe(201);
  expect(performance.now() - start).toBeGreaterThan(50);
  server.clearFaults();
});
