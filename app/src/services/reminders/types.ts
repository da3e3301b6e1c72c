import type { ReminderTask } from '@ms-monitoring/core/reminders';
import type { TaskType } from '@ms-monitoring/core/tasks';

/** `askable`: the system will still show its question. `denied`: only its settings can allow notifications. */
export type NotificationPermission = 'granted' | 'askable' | 'denied' | 'unsupported';

export interface ReminderScheduler {
  schedule(task: ReminderTask, timeLocal: string): Promise<void>;
  cancelAll(): Promise<void>;
  permissionState(): Promise<NotificationPermission>;
}

/** All that the app needs of the system's notifications. */
export interface Notifier {
  scheduler: ReminderScheduler;
  askPermission(): Promise<void>;
  /** Reports each tap on a reminder once, starting with the one that launched the app. Returns a way to stop. */
  watchTaps(onTap: (taskType: TaskType) => void): () => void;
}
