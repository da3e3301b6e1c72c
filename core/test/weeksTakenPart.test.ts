import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayIn, daysBetween } from '../src/calendar';
import { weeksTakenPart } from '../src/weeksTakenPart';

const JOINED = { consentedAt: '2027-01-06T15:00:00Z', timeZone: 'Europe/Paris' };
const on = (day, status = 'completed', reason = null) => ({ endedAt: `${day}T12:00:00Z`, status, reason });

test('a week counts once, for a result or for being unable, and a gap takes nothing away', () => {
  const sessions = [on('2027-01-06'), on('2027-01-12'), on('2027-01-13', 'aborted', 'unwell'), on('2027-06-01')];
  expect(weeksTakenPart([...sessions, on('2027-03-01', 'aborted', 'leftScreen')], JOINED)).toBe(3);
  expect(weeksTakenPart([], JOINED)).toBe(0);
});

test("weeks are the facility's calendar days, across clock changes", () => {
  const nearWeekEdge = fc
    .tuple(fc.nat(52), fc.integer({ min: -200, max: 200 }))
    .map(([week, minutes]) => new Date(Date.parse('2027-01-05T23:00:00Z') + (week * 10_080 + minutes) * 60_000));
  fc.assert(
    fc.property(fc.array(nearWeekEdge, { minLength: 20 }), (moments) => {
      const weeks = moments.map((at) => Math.floor(daysBetween('2027-01-06', dayIn(JOINED.timeZone, at)) / 7));
      const sessions = moments.map((at) => ({ endedAt: at.toISOString(), status: 'completed', reason: null }));
      expect(weeksTakenPart(sessions, JOINED)).toBe(new Set(weeks).size);
    }),
    { numRuns: 30 },
  );
});
