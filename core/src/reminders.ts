import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { z } from 'zod';
import { addDays, dayIn, type Day } from './calendar';
import { tasksDue, type ScheduleFacts } from './schedule';
import { TASK_TYPES, type TaskType } from './tasks';

/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MAX_PENDING_NOTICES = 60;

export const reminderSettingSchema = z.object({
  taskType: z.enum(TASK_TYPES),
  /** `HH:mm` on the phone's clock. */
  timeLocal: z.iso.time({ precision: -1 }),
  enabled: z.boolean(),
});
export type ReminderSetting = z.infer<typeof reminderSettingSchema>;

export const DEFAULT_REMINDERS: ReminderSetting[] = TASK_TYPES.map((taskType) => ({
  taskType,
  timeLocal: '09:00',
  enabled: true,
}));

/** One setting for each task. A task that is newer than the saved settings takes the default. */
export const reminderSettingsSchema = z
  .array(reminderSettingSchema)
  .transform((saved) =>
    DEFAULT_REMINDERS.map((usual) => saved.find(({ taskType }) => taskType === usual.taskType) ?? usual),
  );

export interface ReminderTask {
  taskType: TaskType;
  dueDay: Day;
  /** Phones cannot start a repeating notice on a later day, so a task that is not due yet gets one for each date. */
  notices: 'daily' | Date[];
}

export interface PlannedReminder {
  task: ReminderTask;
  timeLocal: string;
}

/** No two zones' calendars are further apart. */
const ZONE_SPREAD_DAYS = 2;

/** The moments at which the phone's clock shows `timeLocal`, on `dayCount` days running. */
const occurrences = (timeLocal: string, phoneZone: string, firstDay: Day, dayCount: number): Date[] =>
  Array.from({ length: dayCount }, (_, index) => fromZonedTime(`${addDays(firstDay, index)}T${timeLocal}`, phoneZone));

/** Reminds daily at the chosen phone time, from the start of each task's due day in the facility's zone. */
export function planReminders(
  facts: ScheduleFacts,
  settings: readonly ReminderSetting[],
  phoneZone: string,
  now: Date,
): PlannedReminder[] {
  const isDueAt = (moment: Date, dueDay: Day) => dayIn(facts.timeZone, moment) >= dueDay;

  const wanted = tasksDue(facts, now).flatMap(({ taskType, dueDay }) => {
    const setting = settings.find((candidate) => candidate.taskType === taskType);
    if (dueDay === null || !setting?.enabled) return [];
    const { timeLocal } = setting;
    const upcoming = occurrences(timeLocal, phoneZone, dayIn(phoneZone, now), 2).filter((moment) => moment > now);
    return [{ taskType, dueDay, timeLocal, repeats: upcoming.every((moment) => isDueAt(moment, dueDay)) }];
  });

  const repeating = wanted.filter(({ repeats }) => repeats).length;
  const datesFrom = (dueDay: Day, timeLocal: string) => {
    const share = Math.floor((MAX_PENDING_NOTICES - repeating) / (wanted.length - repeating));
    return occurrences(timeLocal, phoneZone, addDays(dueDay, -ZONE_SPREAD_DAYS), share + 2 * ZONE_SPREAD_DAYS)
      .filter((moment) => isDueAt(moment, dueDay))
      .slice(0, share);
  };
  return wanted.map(({ taskType, dueDay, timeLocal, repeats }) => ({
    task: { taskType, dueDay, notices: repeats ? 'daily' : datesFrom(dueDay, timeLocal) },
    timeLocal,
  }));
}
