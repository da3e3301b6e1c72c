import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { buildApp } from '../../src/app';
import { listen, portOf } from '../../src/server';
import { sessionOf, standInForFile } from '../support/suite';

const server = await standInForFile();

test('closing finishes an upload under way, and waits for no connection that is merely open', async () => {
  const patient = await server.addPatient(await server.addFacility());
  const session = sessionOf(patient, 'walk');
  const app = await buildApp(server.services, { write() {} });
  await listen(app, { ...server.services });
  const address = { host: '127.0.0.1', port: portOf(app) };

  const spare = connect(address).resume();
  await once(spare, 'connect');
  const headers = { authorization: `Bearer ${patient.token}`, 'content-type': 'application/json' };
  const upload = request({
    ...address,
    method: 'POST',
    path: '/sessions',
    headers,
    agent: new Agent({ keepAlive: true }),
  });
  upload.write(JSON.stringify(session).slice(0, 50));
  await once(app.server, 'request');

  // With the clock stopped, only the end of the request can bring the close about.
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const closed = app.close();
  while (app.server.listening) await new Promise(setImmediate);
  vi.advanceTimersByTime(10_000);
  const [response] = await once(upload.end(JSON.stringify(session).slice(50)), 'response');
  expect([response.statusCode, await json(response)]).toMatchObject([201, { id: session.id }]);
  await closed;
});
