import { expect, test } from 'vitest';
import { daysBetween } from '../src/calendar';
import { planMails } from '../src/reminderMail';
import { DEFAULT_SCHEDULE } from '../src/schedule';
import { TASK_TYPES } from '../src/tasks';

const DONE_AT = '2027-03-01T12:00:00Z';
const AT_NINE = { timeLocal: '09:00', timeZone: 'Europe/London' };

function mailDays(schedule, doneLater = {}) {
  const lastCompleted = { ...Object.fromEntries(TASK_TYPES.map((taskType) => [taskType, DONE_AT])), ...doneLater };
  const facts = { schedule, lastCompleted, consentedAt: DONE_AT, timeZone: AT_NINE.timeZone };
  return planMails(facts, AT_NINE, new Date('2027-03-05T12:00:00Z')).map(({ day }) => daysBetween('2027-03-01', day));
}

test('tasks that are due on different days share one weekly mail', () => {
  expect(mailDays(DEFAULT_SCHEDULE, { walk: '2027-03-04T12:00:00Z' })).toEqual([
    7, 9, 10, 12, 19, 26, 28, 30, 37, 44, 51, 58, 65, 72, 79, 86,
  ]);
});

test('paused tasks bring no mail', () => {
  expect(mailDays(DEFAULT_SCHEDULE.map((entry) => ({ ...entry, paused: true })))).toEqual([]);
});
