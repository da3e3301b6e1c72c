import { expect, onTestFinished, test } from 'vitest';
import { startStandIn } from '../../../server/test/support/standIn';
import { NETWORK_FAULTS } from './network';
import { livePatientStory } from './patientStory';
import { SIZE } from './size';

const TESTS_EACH = 100;
const MUST_HAPPEN = [
  ...NETWORK_FAULTS,
  ...['offline', 'restart', 'killedInTest', 'crashInWrite', 'expiredToken', 'serverRefusal'],
  ...['withdrawal', 'keptAsNotShared', 'repeatRecognised', 'reports'],
];

test('under faults, no session is lost, stored twice or sent without consent', SIZE.options, async () => {
  const server = await startStandIn({ now: '2030-01-01T00:00:00Z', env: { LOG_LEVEL: 'silent' } });
  onTestFinished(server.close);
  const facility = await server.addFacility();
  const counts: Record<string, number> = { lost: 0, storedTwice: 0, sentWithoutConsent: 0 };
  const tally = (event: string, count = 1) => void (counts[event] = (counts[event] ?? 0) + count);

  for (let patient = 0; patient < SIZE.sessions / TESTS_EACH; patient++) {
    const { email } = await server.addPatient(facility);
    await livePatientStory(server, email, SIZE.seed + patient, TESTS_EACH, tally);
  }

  if (SIZE.isFull) console.table(counts);
  expect(counts).toMatchObject({ sessions: SIZE.sessions, lost: 0, storedTwice: 0, sentWithoutConsent: 0 });
  expect(MUST_HAPPEN.filter((event) => !counts[event])).toEqual([]);
});
