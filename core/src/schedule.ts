import { z } from 'zod';
import { addDays, DAY_MS, dayIn, type Day } from './calendar';
import { TASK_TYPES, TASKS, type TaskType } from './tasks';

export const OVERDUE_AFTER_DAYS = 2;
const EVERY_DAYS = { min: 1, max: 90 };

export const scheduleEntrySchema = z.object({
  taskType: z.enum(TASK_TYPES),
  everyDays: z.int().min(EVERY_DAYS.min).max(EVERY_DAYS.max),
  paused: z.boolean(),
});
export type ScheduleEntry = z.infer<typeof scheduleEntrySchema> & {
  /** Oldest first, and ending with the present setting. What held before the first is unknown. */
  history?: ScheduleSpell[];
};

/** One setting of a task, which held until the next. `from` is null for the one that held from the start. */
export const scheduleSpellSchema = scheduleEntrySchema
  .omit({ taskType: true })
  .extend({ from: z.iso.datetime({ offset: true }).nullable() });
export type ScheduleSpell = z.infer<typeof scheduleSpellSchema>;

/** A number of days as it is typed. */
export const everyDaysField = z
  .string()
  .overwrite((typed) =>
    typed
      .normalize('NFKC')
      .trim()
      .replace(/\s*d(ays?)?$/i, ''),
  )
  .regex(/^\d+$/, 'everyDaysRange')
  .transform(Number)
  .refine((days) => scheduleEntrySchema.shape.everyDays.safeParse(days).success, 'everyDaysRange');

export const DEFAULT_SCHEDULE: ScheduleEntry[] = TASK_TYPES.map((taskType) => ({
  taskType,
  everyDays: TASKS[taskType].defaultEveryDays,
  paused: false,
}));

/** For each task, when its latest completed session counts as done. */
export type LastCompleted = Partial<Record<TaskType, string>>;

export interface ScheduleFacts {
  schedule: readonly ScheduleEntry[];
  lastCompleted: LastCompleted;
  /** When the patient first consented: a task never done is due from that day. */
  consentedAt: string;
  timeZone: string;
}

export type TaskStatus = 'due' | 'overdue' | 'done' | 'upcoming' | 'paused';

export interface TaskDue {
  taskType: TaskType;
  /** `done` means completed today. */
  status: TaskStatus;
  /** Null while paused. */
  dueDay: Day | null;
}

export function tasksDue({ schedule, lastCompleted, consentedAt, timeZone }: ScheduleFacts, now: Date): TaskDue[] {
  const today = dayIn(timeZone, now);
  // A clock that ran ahead must not postpone a task.
  const pastDay = (instant: string) => (Date.parse(instant) > now.getTime() ? today : dayIn(timeZone, instant));

  return schedule.map(({ taskType, everyDays, paused }) => {
    if (paused) return { taskType, status: 'paused', dueDay: null };
    const last = lastCompleted[taskType];
    const lastDay = last === undefined ? undefined : pastDay(last);
    const dueDay = lastDay === undefined ? pastDay(consentedAt) : addDays(lastDay, everyDays);
    if (dueDay > today) return { taskType, dueDay, status: lastDay === today ? 'done' : 'upcoming' };
    return { taskType, dueDay, status: addDays(dueDay, OVERDUE_AFTER_DAYS) <= today ? 'overdue' : 'due' };
  });
}

/** Clock changes can put two due days out of the order of their instants by this much. */
const CLOCK_CHANGES_MS = DAY_MS / 6;

/** The earliest due day, unless all is paused. Days in a zone are slow to find, so only the likeliest tasks get one. */
export function firstDueDay(facts: ScheduleFacts, now: Date): Day | undefined {
  const dueAt = ({ taskType, everyDays }: ScheduleEntry) => {
    const last = facts.lastCompleted[taskType];
    return Math.min(Date.parse(last ?? facts.consentedAt), now.getTime()) + (last ? everyDays * DAY_MS : 0);
  };
  const active = facts.schedule.filter(({ paused }) => !paused);
  const soonest = Math.min(...active.map(dueAt));
  const schedule = active.filter((entry) => dueAt(entry) <= soonest + CLOCK_CHANGES_MS);
  return tasksDue({ ...facts, schedule }, now)
    .flatMap(({ dueDay }) => dueDay ?? [])
    .sort()[0];
}

/** A session dated in the future counts as done no later than the server received it. */
export function countsAsDoneAt({ endedAt, receivedAt }: { endedAt: string; receivedAt?: string | null }): string {
  return receivedAt && Date.parse(receivedAt) < Date.parse(endedAt) ? receivedAt : endedAt;
}
