import { z } from 'zod';
import { addDays, type Day } from './calendar';
import { firstTimeOnOrAfter, timeLocalSchema, type TimeOfDay } from './timeOfDay';
import { OVERDUE_AFTER_DAYS, tasksDue, type ScheduleFacts } from './schedule';

const WEEKLY_MAILS = 8;

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const mailChoiceSchema = z.object({
  enabled: z.boolean(),
  timeLocal: timeLocalSchema,
  timeZone: z.string().max(64),
});
export type MailChoice = z.infer<typeof mailChoiceSchema>;

export const newMailChoiceSchema = mailChoiceSchema.refine(({ timeZone }) => isTimeZone(timeZone), {
  path: ['timeZone'],
  error: 'must be an IANA time zone such as Europe/Paris',
});

export interface PlannedMail {
  /** The facility's day that it is for. It is the same whatever time and zone the patient chooses. */
  day: Day;
  at: Date;
}

/**
 * Every mail, past and to come, if no task is done meanwhile. One goes on each day that a task falls due or overdue.
 * The weekly ones count from the latest such day, so six forgotten tasks bring one mail a week and not six.
 */
export function planMails(facts: ScheduleFacts, time: TimeOfDay, now: Date): PlannedMail[] {
  const dueDays = tasksDue(facts, now).flatMap(({ dueDay }) => dueDay ?? []);
  const turns = [...new Set(dueDays.flatMap((day) => [day, addDays(day, OVERDUE_AFTER_DAYS)]))].sort();
  return turns
    .flatMap((turn, index) => {
      const nextTurn = turns[index + 1];
      const weekly = Array.from({ length: 1 + WEEKLY_MAILS }, (_, week) => addDays(turn, 7 * week));
      return weekly.filter((day) => nextTurn === undefined || day < nextTurn);
    })
    .map((day) => ({ day, at: firstTimeOnOrAfter(time, day, facts.timeZone) }));
}
