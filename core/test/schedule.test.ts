import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, dayIn } from '../src/calendar';
import { countsAsDoneAt, DEFAULT_SCHEDULE, everyDaysField, firstDueDay, tasksDue } from '../src/schedule';

const walkDue = (now, { last, everyDays = 7, paused = false, timeZone = 'Europe/Paris' } = {}) =>
  tasksDue(
    {
      schedule: [{ taskType: 'walk', everyDays, paused }],
      lastCompleted: { walk: last },
      consentedAt: '2026-01-10T23:30:00Z',
      timeZone,
    },
    new Date(now),
  )[0];

test('the default schedule is weekly for three tests, and every 28 days for the rest', () => {
  expect(Object.fromEntries(DEFAULT_SCHEDULE.map((entry) => [entry.taskType, entry.everyDays]))).toEqual({
    walk: 7,
    dexterity: 7,
    cognition: 7,
    vision: 28,
    fatigueQ: 28,
    moodQ: 28,
  });
});

test.each([
  ['2026-03-23T22:59:00Z', 'done'],
  ['2026-03-23T23:00:00Z', 'upcoming'],
  ['2026-03-29T21:59:00Z', 'upcoming'],
  ['2026-03-29T22:00:00Z', 'due'],
  ['2026-03-31T21:59:00Z', 'due'],
  ['2026-03-31T22:00:00Z', 'overdue'],
])("due and overdue follow the facility's midnight, across a clock change: %s is %s", (now, status) => {
  expect(walkDue(now, { last: '2026-03-23T20:00:00Z' })).toMatchObject({ status, dueDay: '2026-03-30' });
});

test('a task never done is due from the day of consent', () => {
  expect(walkDue('2026-01-11T08:00:00Z')).toMatchObject({ status: 'due', dueDay: '2026-01-11' });
});

test('a paused task is never due', () => {
  expect(walkDue('2030-01-01T08:00:00Z', { paused: true })).toMatchObject({ status: 'paused', dueDay: null });
});

test('a session dated in the future counts from its receipt', () => {
  const last = countsAsDoneAt({ endedAt: '2031-01-01T00:00:00Z', receivedAt: '2026-03-01T10:00:00Z' });
  expect(walkDue('2026-03-08T10:00:00Z', { last }).status).toBe('due');
});

test('in any zone, the status follows from whole calendar days', () => {
  const zones = fc.constantFrom(
    'Pacific/Kiritimati',
    'America/Santiago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'UTC',
  );
  const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2028, 0) });
  fc.assert(
    fc.property(
      zones,
      instants,
      fc.nat(100 * 24 * 60),
      fc.integer({ min: 1, max: 90 }),
      (timeZone, lastMs, minutes, everyDays) => {
        const nowMs = lastMs + minutes * 60_000;
        const [lastDay, today] = [lastMs, nowMs].map((ms) => new Date(ms).toLocaleDateString('sv', { timeZone }));
        const { status } = walkDue(nowMs, { last: new Date(lastMs).toISOString(), everyDays, timeZone });
        expect(dayIn(timeZone, nowMs)).toBe(today);
        expect(status === 'overdue').toBe(addDays(lastDay, everyDays + 2) <= today);
        expect(status === 'due' || status === 'overdue').toBe(addDays(lastDay, everyDays) <= today);
      },
    ),
  );
});

test('a typed frequency is a whole number of days from 1 to 90', () => {
  expect(['1', ' 90 ', '07', '14 Days'].map((typed) => everyDaysField.parse(typed))).toEqual([1, 90, 7, 14]);
  for (const typed of ['', '0', '91', '1.5', '-3', '1e1', 'weekly']) {
    expect(everyDaysField.safeParse(typed).error.issues[0].message).toBe('everyDaysRange');
  }
});

test('the first due day is the earliest of all tasks, across clock changes too', () => {
  const task = fc.record({
    hour: fc.option(fc.nat(120)),
    everyDays: fc.integer({ min: 1, max: 3 }),
    paused: fc.boolean(),
  });
  const starts = fc.constantFrom('2026-03-27', '2026-10-23');
  fc.assert(
    fc.property(starts, fc.tuple(...DEFAULT_SCHEDULE.map(() => task)), (start, tasks) => {
      const at = (hour) => new Date(Date.parse(start) + hour * 3_600_000);
      const schedule = tasks.map((chosen, index) => ({ ...DEFAULT_SCHEDULE[index], ...chosen }));
      const done = schedule.filter(({ hour }) => hour !== null);
      const lastCompleted = Object.fromEntries(done.map(({ taskType, hour }) => [taskType, at(hour).toISOString()]));
      const facts = { schedule, lastCompleted, consentedAt: at(70).toISOString(), timeZone: 'Europe/Paris' };
      const days = tasksDue(facts, at(100)).flatMap(({ dueDay }) => dueDay ?? []);
      expect(firstDueDay(facts, at(100))).toBe(days.sort()[0]);
    }),
    { numRuns: 1000 },
  );
});
