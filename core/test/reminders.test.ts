import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, DAY_MS, dayIn } from '../src/calendar';
import {
  DEFAULT_REMINDERS,
  MAX_PENDING_NOTICES,
  planReminders,
  reminderSettingSchema,
  reminderSettingsSchema,
} from '../src/reminders';
import { DEFAULT_SCHEDULE, tasksDue, type LastCompleted } from '../src/schedule';
import { TASK_TYPES } from '../src/tasks';

const LONDON = 'Europe/London';

function visionNotices(lastCompleted: LastCompleted, now: string, phoneZone = LONDON, timeZone = LONDON) {
  const facts = { schedule: DEFAULT_SCHEDULE, lastCompleted, consentedAt: '2027-01-01T10:00:00Z', timeZone };
  const plan = planReminders(facts, DEFAULT_REMINDERS, phoneZone, new Date(now));
  const notices = plan.find(({ task }) => task.taskType === 'vision')?.task.notices;
  return notices[0].repeats === 'daily' ? 'daily' : notices.map(({ at }) => at.toISOString());
}

test('a task that is due has one repeating notice', () => {
  expect(visionNotices({}, '2027-03-01T12:00:00Z')).toBe('daily');
});

test('dated notices start on the due day and keep the chosen time over a clock change', () => {
  expect(visionNotices({ vision: '2027-02-27T12:00:00Z' }, '2027-03-01T12:00:00Z')?.slice(0, 2)).toEqual([
    '2027-03-27T09:00:00.000Z',
    '2027-03-28T08:00:00.000Z',
  ]);
});

test("the day before, the notice repeats only once that day's time has passed", () => {
  const done = { vision: '2027-02-01T12:00:00Z' };
  expect(visionNotices(done, '2027-02-28T08:59:00Z')?.[0]).toBe('2027-03-01T09:00:00.000Z');
  expect(visionNotices(done, '2027-02-28T09:01:00Z')).toBe('daily');
});

test('a traveller is not reminded before the task is due at the facility', () => {
  const [first] = visionNotices({ vision: '2027-02-01T12:00:00Z' }, '2027-02-10T12:00:00Z', 'Pacific/Auckland') ?? [];
  expect(first).toBe('2027-03-01T20:00:00.000Z');
});

test('the due day starts at its first moment where the clocks change at midnight', () => {
  const zone = 'America/Santiago';
  const facts = {
    schedule: DEFAULT_SCHEDULE,
    lastCompleted: { walk: '2027-08-29T15:00:00Z' },
    consentedAt: '2027-01-01T10:00:00Z',
    timeZone: zone,
  };
  const settings = [{ taskType: 'walk' as const, timeLocal: '23:30', enabled: true }];
  const notices = planReminders(facts, settings, zone, new Date('2027-09-01T12:00:00Z'))[0]?.task.notices;
  expect(notices?.[0].at).toEqual(new Date('2027-09-05T23:30:00-03:00'));
});

test.each(['9:00', '24:00', '09:00:00', ''])('"%s" is not a stored reminder time', (timeLocal) => {
  expect(reminderSettingSchema.safeParse({ taskType: 'walk', timeLocal, enabled: true }).success).toBe(false);
});

describe('any plan', () => {
  const zone = fc.constantFrom(LONDON, 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland', 'America/Santiago');
  const task = fc.record({
    everyDays: fc.oneof(fc.constantFrom(7, 28), fc.integer({ min: 1, max: 90 })),
    paused: fc.nat(5).map((draw) => draw === 0),
    enabled: fc.nat(5).map((draw) => draw > 0),
    doneAgoMs: fc.option(fc.nat(40 * 24).map((hours) => hours * 3_600_000)),
    // Times in the small hours are skipped or repeated when the clocks change.
    timeLocal: fc
      .oneof(fc.constant(9 * 60), fc.integer({ min: 4 * 60, max: 1439 }))
      .map((minute) => new Date(minute * 60_000).toISOString().slice(11, 16)),
  });
  const situations = fc
    .tuple(fc.array(task, { minLength: 6, maxLength: 6 }), zone, zone, fc.nat(365 * 1440))
    .map(([drawn, timeZone, phoneZone, minute]) => {
      const now = new Date(Date.parse('2027-01-01T00:00:30Z') + minute * 60_000);
      const tasks = TASK_TYPES.map((taskType, index) => ({ taskType, ...drawn[index]! }));
      const lastCompleted = Object.fromEntries(
        tasks.flatMap(({ taskType, doneAgoMs }) =>
          doneAgoMs === null ? [] : [[taskType, new Date(now.getTime() - doneAgoMs).toISOString()]],
        ),
      );
      const facts = { schedule: tasks, lastCompleted, consentedAt: '2026-06-01T10:00:00Z', timeZone };
      return { tasks, facts, phoneZone, now, plan: planReminders(facts, tasks, phoneZone, now) };
    });

  test('covers exactly the tasks that are enabled and not paused, within the limit of pending notices', () => {
    fc.assert(
      fc.property(situations, ({ tasks, plan }) => {
        expect(plan.map(({ task }) => task.taskType)).toEqual(
          tasks.filter(({ enabled, paused }) => enabled && !paused).map(({ taskType }) => taskType),
        );
        expect(plan.flatMap(({ task }) => task.notices).length).toBeLessThanOrEqual(MAX_PENDING_NOTICES);
      }),
    );
  });

  const PARTS = {
    daily: [],
    weekly: ['Day'],
    monthly: ['Date'],
    yearly: ['Date', 'Month'],
    never: ['Date', 'Month', 'FullYear'],
  };

  /** What a phone that is left alone shows in the next 500 days. Like a real one, it knows no first day of a repeat. */
  function shown({ plan, phoneZone, now }) {
    const today = dayIn(phoneZone, now);
    return plan.map(({ task, timeLocal }) => {
      const from = Date.parse(today) + (timeLocal > formatInTimeZone(now, phoneZone, 'HH:mm') ? 0 : DAY_MS);
      const comings = Array.from({ length: 500 }, (_, index) => new Date(from + index * DAY_MS)).flatMap(
        (date, index) =>
          task.notices
            .filter(({ day, repeats }) =>
              PARTS[repeats].every((part) => new Date(day)[`getUTC${part}`]() === date[`getUTC${part}`]()),
            )
            .map(({ sounds }) => ({ index, day: date.toISOString().slice(0, 10), timeLocal, sounds })),
      );
      return { ...task, timeLocal, comings };
    });
  }
  const forAll = (check) => fc.assert(fc.property(situations, check), { numRuns: 40 });

  test('reminds at the chosen phone time, from the first day on which the task is due and never before', () => {
    forAll((situation) => {
      const { facts, phoneZone } = situation;
      for (const { taskType, notices, timeLocal, comings } of shown(situation)) {
        const timeOn = (day) => fromZonedTime(`${day}T${timeLocal}`, phoneZone);
        const isDueOn = (day) =>
          tasksDue(facts, timeOn(day)).some((task) => task.taskType === taskType && task.status.endsWith('due'));
        const [first] = comings;
        expect(isDueOn(first.day)).toBe(true);
        if (first.index > 0) expect(isDueOn(addDays(first.day, -1))).toBe(false);
        expect(comings.slice(0, 6).map(({ index }) => index - first.index)).toEqual([0, 1, 2, 3, 4, 5]);
        expect(new Set(comings.map(({ day }) => day)).size).toBe(comings.length);
        expect(notices.map(({ at }) => at)).toEqual(notices.map(({ day }) => timeOn(day)));
      }
    });
  });

  test('never runs out for someone who has stopped opening the app', () => {
    forAll((situation) => {
      for (const { comings } of shown(situation)) {
        const gaps = comings.map(({ index }, place) => (comings[place + 1]?.index ?? 500) - index);
        const daysOff = comings[0].index;
        expect(Math.max(...gaps)).toBeLessThanOrEqual(daysOff < 7 ? 7 : daysOff < 27 ? 31 : 97);
      }
    });
  });

  test('of several notices at one time only one sounds, and a due day is never silent', () => {
    forAll((situation) => {
      const tasks = shown(situation);
      const momentOf = ({ day, timeLocal }) => `${day}T${timeLocal}`;
      const sounds = tasks.flatMap(({ comings }) => comings.filter((coming) => coming.sounds).map(momentOf));
      expect(new Set(sounds).size).toBe(sounds.length);
      for (const { comings } of tasks) expect(sounds).toContain(momentOf(comings[0]));
    });
  });
});

test('a task that is newer than the saved reminders gets the default one', () => {
  const [newer, ...older] = DEFAULT_REMINDERS;
  const saved = older.map((reminder) => ({ ...reminder, timeLocal: '18:30' }));
  expect(reminderSettingsSchema.parse(saved)).toEqual([newer, ...saved]);
});
