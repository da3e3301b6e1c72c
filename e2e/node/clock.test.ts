import { DAY_MS } from '@ms-monitoring/core/calendar';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { users } from '../../server/src/db/schema';
import { NOW, sessionOf, standInForFile } from '../../server/test/support/suite';
import { phoneOnLine } from './faults/phoneOnLine';

const server = await standInForFile();
const facility = await server.addFacility();
const YEAR_MS = 365 * DAY_MS;
const daysOn = (days) => new Date(Date.parse(NOW) + days * DAY_MS).toISOString();

async function newPhone() {
  const patient = await server.addPatient(facility);
  const { phone, line } = await phoneOnLine(server, patient);
  const steps = {
    slow: () => phone.clock.advance(-YEAR_MS),
    fast: () => phone.clock.advance(YEAR_MS),
    offline: () => (line.isUp = false),
    online: () => ((line.isUp = true), phone.data.refresh()),
    day: () => (server.advanceClock(DAY_MS), phone.clock.advance(DAY_MS)),
    restart: () => phone.launch(),
    test: () => phone.takeTest('walk', 200),
  };
  async function live(story) {
    for (const step of story.split(' ')) {
      await steps[step]();
      await phone.idle();
    }
  }
  return { patient, phone, live };
}

test.each([
  ['a late offline upload keeps its date', 'offline day test day day', [], 0],
  ['a clock known to be a year slow', 'slow online offline day restart test day', ['dateCorrected'], YEAR_MS],
  ['a clock that went a year slow while offline', 'offline slow day test day restart', ['dateCorrected'], YEAR_MS],
  ['a clock that went a year fast while offline', 'offline fast day test day', ['dateCorrected'], -YEAR_MS],
  ['a clock that went wrong only after the test', 'offline day test slow day', [], YEAR_MS],
  ['a slow clock put right before the test', 'slow online offline fast day test day', [], 0],
  ['a fast clock put right before the test', 'fast online offline slow day test day', [], 0],
  ['a slow clock put right after the test', 'slow online offline day test fast day', ['dateCorrected'], 0],
  ['a clock that was wrong only for the test', 'offline slow test fast day', ['dateCorrected'], 0],
])('%s', async (_, story, flags, clockOffsetMs) => {
  const { patient, phone, live } = await newPhone();
  await live(`${story} online`);
  const dated = [{ startedAt: daysOn(1), endedAt: daysOn(1), flags }];
  expect((await patient.ok('listSessions')).sessions).toMatchObject(dated);
  expect(await phone.sessions()).toMatchObject(dated);
  expect(phone.data.view).toMatchObject({ clockOffsetMs, scheduleFacts: { lastCompleted: { walk: daysOn(1) } } });
});

test('a test that was left open across a sync, and is found at a later launch, keeps its date', async () => {
  const { patient, phone, live } = await newPhone();
  await phone.data.startSession('walk', []);
  await live('day online day restart online');
  expect((await patient.ok('listSessions')).sessions).toMatchObject([{ startedAt: NOW, flags: [] }]);
});

test('the server flags a result dated before the account existed, places it at its receipt, and knows a repeat', async () => {
  const patient = await server.addPatient(facility);
  const createdAt = new Date(daysOn(-10));
  await server.services.db.direct((tx) => tx.update(users).set({ createdAt }).where(eq(users.id, patient.id)));
  const [early, late] = [-365, -9].map((days) => sessionOf(patient, 'walk', { endedAt: daysOn(days) }));
  for (const body of [early, late]) await patient.ok('uploadSession', { body });
  server.advanceClock(DAY_MS);
  expect((await patient.call('uploadSession', { body: early })).status).toBe(409);
  expect((await patient.ok('listSessions')).sessions).toMatchObject([{ endedAt: NOW, flags: ['dateCorrected'] }, late]);
});
