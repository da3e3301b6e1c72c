import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, DAY_MS } from '../../src/calendar';
import { tasksDue } from '../../src/schedule';
import { syntheticSession } from '../../src/synthetic/session';
import { adherenceOf } from '../../src/trends/adherence';
import { periodUpTo } from '../../src/trends/period';

const ZONE = 'Europe/Paris';
const instantOn = (day) => new Date(Date.parse('2026-01-05T10:00:00Z') + day * DAY_MS).toISOString();
const walks = (days, details = {}) =>
  days.map((day) => syntheticSession('walk', { endedAt: instantOn(day), ...details }));
const spell = (day, everyDays, paused = false) => ({ from: day === null ? null : instantOn(day), everyDays, paused });
const counted = (history, sessions, today) =>
  adherenceOf(
    { taskType: 'walk', history },
    sessions,
    instantOn(0),
    periodUpTo(addDays('2026-01-05', today), 12, ZONE),
  );

test('a test is missed when the next one falls due without it, and never while paused', () => {
  const sessions = walks([0, 7, 35, 42]);
  expect(counted([spell(null, 7)], sessions, 46)).toEqual({ done: 4, couldNot: 0, missed: 3 });
  expect(counted([spell(null, 7), spell(10, 7, true), spell(33, 7)], sessions, 46).missed).toBe(0);
  expect(counted([spell(null, 7, true)], sessions, 46).missed).toBeNull();
});

test('a change from 28 days to 7 makes nothing missed, and nor does an unknown schedule', () => {
  const sessions = walks([0, 28, 56, 84, 112, 140, 168, 175]);
  expect(counted([spell(null, 28), spell(170, 7)], sessions, 180).missed).toBe(0);
  expect(counted([spell(170, 7)], sessions, 180).missed).toBe(0);
  expect(counted([spell(170, 7)], sessions, 196).missed).toBe(2);
  expect(counted(undefined, sessions, 196).missed).toBeNull();
});

test('"could not" is not "missed", but a test that was only left is', () => {
  const sessions = [
    ...walks([0, 28]),
    ...walks([7], { status: 'aborted', reason: 'tooTired' }),
    ...walks([14], { score: 25 }),
    ...walks([21], { status: 'aborted', reason: 'leftScreen' }),
  ];
  expect(counted([spell(null, 7)], sessions, 30)).toEqual({ done: 2, couldNot: 2, missed: 1 });
});

test('someone who always does what Home asks has missed nothing, however the schedule changes', () => {
  const edit = fc.tuple(fc.integer({ min: 1, max: 90 }), fc.integer({ min: 1, max: 30 }), fc.boolean());
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 5 }), (edits) => {
      const history = [spell(null, 7), ...edits.sort((a, b) => a[0] - b[0]).map((one) => spell(...one))];
      const days = [0];
      for (let day = 1; day <= 100; day++) {
        const schedule = [{ taskType: 'walk', ...history.findLast(({ from }) => !from || from <= instantOn(day)) }];
        const facts = { schedule, lastCompleted: { walk: instantOn(days.at(-1)) }, timeZone: ZONE };
        if (/due/.test(tasksDue(facts, new Date(instantOn(day)))[0].status)) days.push(day);
      }
      expect(counted(history, walks(days), 100).missed).toBe(0);
    }),
    { numRuns: 30, seed: 1 },
  );
});
