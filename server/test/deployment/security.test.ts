import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { get } from 'node:https';
import { join } from 'node:path';
import { ROUTES } from '@ms-monitoring/core/api/routes';
import { describe, expect, onTestFinished, test } from 'vitest';
import { tlsOptions } from '../../src/http/tls';
import { erasureJob } from '../../src/privacy/erasure';
import { assertSafeToServe, readSettings } from '../../src/settings';
import { addBusyPatient } from '../privacy/everyRow';
import { startStandIn } from '../support/standIn';
import { standInForFile } from '../support/suite';
import { loopbackCertificate } from './certificate';

const server = await standInForFile();
const PUBLIC_URL = 'https://monitoring.example.org';

async function standInWith(env) {
  const started = await startStandIn({ env });
  onTestFinished(started.close);
  return started;
}

describe('off loopback', () => {
  const complete = {
    HOST: '0.0.0.0',
    PUBLIC_URL,
    SMTP_URL: 'smtps://mail.example.org',
    TRUST_PROXY: '10.0.0.0/24, ::1',
  };
  const check = (changes) => () => assertSafeToServe(readSettings({ ...complete, ...changes }));

  test.each([
    [{ TRUST_PROXY: '' }, 'TLS_CERT_FILE and TLS_KEY_FILE must be set'],
    [{ TRUST_PROXY: '', HOST: '127.0.0.1' }, 'TLS_CERT_FILE and TLS_KEY_FILE must be set'],
    [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list'],
    [{ TRUST_PROXY: '0.0.0.0/0' }, 'TRUST_PROXY must not cover every address'],
    [{ SMTP_URL: '' }, 'SMTP_URL must be set'],
    [{ SMTP_URL: '', HOST: '127.0.0.1', PUBLIC_URL: '' }, 'SMTP_URL must be set'],
    [{ PUBLIC_URL: 'http://monitoring.example.org' }, 'PUBLIC_URL must be an https:// URL'],
    [{ DATABASE_URL: 'postgres://db.example.org/ms' }, 'DATABASE_URL must have an sslmode'],
    [{ DATABASE_URL: 'postgres://user@/ms?host=db.example.org' }, 'DATABASE_URL must have an sslmode'],
  ])('the server refuses to start without TLS and SMTP: %o', (changes, message) => {
    expect(check(changes)).toThrow(message);
  });

  test.each([
    { TRUST_PROXY: '', TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' },
    { DATABASE_URL: 'postgres://db.example.org/ms?sslmode=verify-full' },
    { DATABASE_URL: 'postgres://localhost/ms' },
    { DATABASE_URL: 'postgres://user@/ms?host=/run/postgresql' },
  ])('it may start with %o', (changes) => {
    expect(check(changes)).not.toThrow();
  });
});

test('with its own certificate it speaks HTTPS, and a wrong or missing key is named', async () => {
  const [own, other] = [await loopbackCertificate(), await loopbackCertificate()];
  const save = async (name, text) => {
    const path = join(server.services.settings.DATA_DIR, name);
    await writeFile(path, text);
    return path;
  };
  const files = { TLS_CERT_FILE: await save('cert.pem', own.cert), TLS_KEY_FILE: await save('key.pem', own.key) };
  const { url } = await standInWith({ ...files, PUBLIC_URL });
  const [response] = await once(get(`${url.replace('http:', 'https:')}/health`, { ca: own.cert }), 'response');
  expect(response.resume()).toMatchObject({
    statusCode: 200,
    headers: { 'strict-transport-security': 'max-age=31536000' },
  });
  await expect(fetch(`${url}/health`)).rejects.toThrow();

  const withKey = (TLS_KEY_FILE) => () => tlsOptions(readSettings({ ...files, TLS_KEY_FILE }));
  expect(withKey(await save('other.pem', other.key))).toThrow('must be a PEM certificate and its key');
  expect(withKey(`${files.TLS_KEY_FILE}.missing`)).toThrow(/^TLS_KEY_FILE .* cannot be read/);
  expect(withKey('')).toThrow(/^TLS_KEY_FILE is missing/);
});

test.each([
  ['127.0.0.1', 'https', 200],
  ['127.0.0.1', 'http', 400],
  ['192.0.2.1', 'https', 400],
])('with the proxy at %s, a local request forwarded as %s gets %i', async (TRUST_PROXY, protocol, status) => {
  const { nobody } = await standInWith({ PUBLIC_URL, TRUST_PROXY });
  const headers = { 'x-forwarded-proto': protocol };
  expect((await nobody.call('requestCode', { body: { email: 'a@example.org' }, headers })).status).toBe(status);
  expect((await nobody.call('health')).status).toBe(200);
});

test('every reply of the API has the security headers and may not be cached', async () => {
  const patient = await server.addPatient(await server.addFacility());
  const params = { id: patient.id, code: 'ABCD2345' };
  const routes = Object.keys(ROUTES).filter((name) => !['signOut', 'requestDeletion'].includes(name));
  for (const name of routes) {
    expect(Object.fromEntries((await patient.call(name, { params })).headers), name).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringMatching(/^default-src 'self';.*frame-ancestors 'none'/),
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
    });
  }
});

test('invitations, passkeys, downloads and deletion leave nothing personal in the log', async () => {
  const facility = await server.addFacility();
  const [admin, clinician] = [await server.addAdmin(facility), await server.addClinician(facility)];
  const patient = await addBusyPatient(server, facility, clinician, 'Ottoline Vane');
  const { code } = await admin.ok('inviteStaff', { body: { email: 'invited@example.org', role: 'admin' } });
  await admin.ok('revokeCode', { params: { code } });
  await admin.ok('listMembers', { query: { query: 'Ottoline' } });
  await clinician.ok('downloadResults', { params: { id: patient.id }, query: { format: 'csv' } });
  await server.nobody.call('passkeySignIn', { body: { response: { id: 'Ottoline' } } });
  await patient.ok('exportData');
  await patient.ok('requestDeletion');
  await erasureJob.run(server.services);

  const entries = server.logLines
    .map((line) => JSON.parse(line))
    .filter(({ msg }) => !msg?.startsWith('Server listening'));
  expect(new Set(entries.flatMap(Object.keys))).toEqual(
    new Set(['level', 'time', 'reqId', 'method', 'route', 'status', 'ms']),
  );
  expect(Object.values(ROUTES).map(({ path }) => path)).toEqual(
    expect.arrayContaining(entries.map(({ route }) => route)),
  );
});
