import { apiBaseUrl } from '../../services/api/baseUrl';
import { network } from '../support/fakeDevice';
import { accountOf, PATIENT_ID, rawReply, server } from '../support/fakeServer';
import { signInOnPhone } from '../support/phone';

test('an unchanged poll is a 304, and gives the same object', async () => {
  const { api } = await signInOnPhone();
  server.on.getAccount = ({ headers }) =>
    headers['If-None-Match'] === '"a"'
      ? rawReply(304, '')
      : rawReply(200, JSON.stringify(accountOf()), { etag: '"a"' });
  const first = await api('getAccount');
  expect(await api('getAccount')).toBe(first);
  expect(await api('getAccount')).toBe(first);
});

test.each([
  ['a page', rawReply(200, '<html>Welcome</html>', { 'content-type': 'text/html' })],
  ['a 304 that was not asked for', rawReply(304, '')],
  ["a gateway's error", rawReply(502, 'Bad gateway')],
  ['an error code under the wrong status', rawReply(200, '{"code":"accountDeleted","message":""}')],
])('%s in place of a reply or a file is unreachable', async (_, reply) => {
  const { api } = await signInOnPhone();
  server.on.getAccount = server.on.downloadResults = () => reply;
  const file = { params: { id: PATIENT_ID }, query: { format: 'csv' } };
  await expect(api('getAccount')).rejects.toMatchObject({ code: 'unreachable' });
  await expect(api('downloadResults', file)).rejects.toMatchObject({ code: 'unreachable' });
});

test.each([
  [422, 'sessionInvalid'],
  [403, 'forbidden'],
  [507, 'serverError'],
])("a %i with a newer server's code counts as %s, and from anyone else as unreachable", async (status, code) => {
  const { api } = await signInOnPhone();
  const body = '{"code":"fromTheFuture","message":""}';
  server.on.getAccount = () => rawReply(status, body, { 'server-version': '9.0.0' });
  await expect(api('getAccount')).rejects.toMatchObject({ code });
  server.on.getAccount = () => rawReply(status, body);
  await expect(api('getAccount')).rejects.toMatchObject({ code: 'unreachable' });
});

test('no network is unreachable', async () => {
  const { api } = await signInOnPhone();
  network.online = false;
  await expect(api('getAccount')).rejects.toMatchObject({ code: 'unreachable' });
});

test('a file comes back as text, even when it is JSON', async () => {
  const { api } = await signInOnPhone();
  server.on.downloadResults = () => rawReply(200, '{"a":1}', { 'content-type': 'application/fhir+json' });
  expect(await api('downloadResults', { params: { id: PATIENT_ID }, query: { format: 'fhir' } })).toBe('{"a":1}');
});

test('a CSV file keeps its byte order mark', async () => {
  const { api } = await signInOnPhone();
  server.on.downloadResults = () => rawReply(200, 'Zoë', { 'content-type': 'text/csv; charset=utf-8' });
  expect(await api('downloadResults', { params: { id: PATIENT_ID }, query: { format: 'csv' } })).toBe('\ufeffZoë');
});

describe('the address of the API', () => {
  const usual = process.env.EXPO_PUBLIC_API_URL;
  afterEach(() => {
    process.env.EXPO_PUBLIC_API_URL = usual;
    globalThis.__DEV__ = true;
  });

  test('a release build refuses plain HTTP', () => {
    process.env.EXPO_PUBLIC_API_URL = 'http://192.168.1.5:3000';
    expect(apiBaseUrl()).toBe('http://192.168.1.5:3000');
    globalThis.__DEV__ = false;
    expect(apiBaseUrl).toThrow('https://');
  });

  test('a build without one says which setting is missing', () => {
    process.env.EXPO_PUBLIC_API_URL = '';
    expect(apiBaseUrl).toThrow('EXPO_PUBLIC_API_URL');
  });
});
