import { z } from 'zod';
import { dayIn, type Day } from './calendar';
import { mayCoincide, noticesFrom, REPEATS, type Notice } from './notices';
import { tasksDue, type ScheduleFacts } from './schedule';
import { TASK_TYPES, type TaskType } from './tasks';
import { firstTimeAfter, firstTimeOnOrAfter, timeLocalSchema, timeOn } from './timeOfDay';

/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MAX_PENDING_NOTICES = 60;

export const reminderSettingSchema = z.object({
  taskType: z.enum(TASK_TYPES),
  timeLocal: timeLocalSchema,
  enabled: z.boolean(),
});
export type ReminderSetting = z.infer<typeof reminderSettingSchema>;

export const DEFAULT_REMINDER_TIME = '09:00';

export const DEFAULT_REMINDERS: ReminderSetting[] = TASK_TYPES.map((taskType) => ({
  taskType,
  timeLocal: DEFAULT_REMINDER_TIME,
  enabled: true,
}));

/** One setting for each task. A task that is newer than the saved settings takes the default. */
export const reminderSettingsSchema = z
  .array(reminderSettingSchema)
  .transform((saved) =>
    DEFAULT_REMINDERS.map((usual) => saved.find(({ taskType }) => taskType === usual.taskType) ?? usual),
  );

export interface PlannedNotice extends Notice {
  /** When it first comes. */
  at: Date;
  sounds: boolean;
}

export interface ReminderTask {
  taskType: TaskType;
  dueDay: Day;
  notices: PlannedNotice[];
}

export interface PlannedReminder {
  task: ReminderTask;
  timeLocal: string;
}

/** Of the notices for one time of day, those that sound. The most frequent come first, since they cover most days. */
function soundingOf(notices: Notice[]): Notice[] {
  const sounding: Notice[] = [];
  for (const notice of REPEATS.flatMap((wanted) => notices.filter(({ repeats }) => repeats === wanted))) {
    if (!sounding.some((earlier) => mayCoincide(earlier, notice))) sounding.push(notice);
  }
  return sounding;
}

/** Reminds at the chosen phone time, from the start of each task's due day in the facility's zone. */
export function planReminders(
  facts: ScheduleFacts,
  settings: readonly ReminderSetting[],
  phoneZone: string,
  now: Date,
): PlannedReminder[] {
  const wanted = tasksDue(facts, now).flatMap(({ taskType, dueDay }) => {
    const setting = settings.find((candidate) => candidate.taskType === taskType);
    if (dueDay === null || !setting?.enabled) return [];
    return [{ taskType, dueDay, time: { timeLocal: setting.timeLocal, timeZone: phoneZone } }];
  });
  const share = Math.floor(MAX_PENDING_NOTICES / wanted.length);
  const tasks = wanted.map((task) => {
    const firstDay = dayIn(phoneZone, firstTimeOnOrAfter(task.time, task.dueDay, facts.timeZone));
    return { ...task, notices: noticesFrom(firstDay, dayIn(phoneZone, firstTimeAfter(task.time, now)), share) };
  });

  return tasks.map(({ time, notices, ...task }) => {
    const { timeLocal } = time;
    const sounding = soundingOf(tasks.flatMap((other) => (other.time.timeLocal === timeLocal ? other.notices : [])));
    const planned = notices.map((notice) => ({
      ...notice,
      at: timeOn(time, notice.day),
      sounds: sounding.includes(notice),
    }));
    return { task: { ...task, notices: planned }, timeLocal };
  });
}
