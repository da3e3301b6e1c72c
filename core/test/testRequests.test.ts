import { expect, test } from 'vitest';
import { DEFAULT_SCHEDULE } from '../src/schedule';
import { openRequests } from '../src/testRequests';

const request = { taskType: 'walk', requestedAt: '2026-03-02T10:00:00Z', requestedBy: 'Dr Synthetic' };
const result = { taskType: 'walk', status: 'completed', reason: null, endedAt: '2026-03-02T12:05:00+02:00' };

test.each([
  ['a later result', {}, false],
  ["'I can't do this today'", { status: 'aborted', reason: 'tooTired' }, false],
  ['a walk of too few steps', { status: 'invalid', reason: 'tooFewSteps' }, false],
  ['an abandoned attempt', { status: 'aborted', reason: 'inBackground' }, true],
  ['another task', { taskType: 'vision' }, true],
  [
    'an earlier result that arrives late',
    { endedAt: '2026-03-01T10:00:00Z', receivedAt: '2026-03-03T10:00:00Z' },
    true,
  ],
  ['an earlier result dated ahead', { endedAt: '2027-01-01T10:00:00Z', receivedAt: '2026-03-01T10:00:00Z' }, true],
])('a request for a test, after %s', (_name, differences, stands) => {
  expect(openRequests([request], [{ ...result, ...differences }], DEFAULT_SCHEDULE)).toEqual(stands ? [request] : []);
});

test('pausing a task ends the request for it', () => {
  expect(openRequests([request], [], [{ taskType: 'walk', everyDays: 7, paused: true }])).toEqual([]);
});
