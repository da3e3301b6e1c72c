import type { PlannedReminder } from '@ms-monitoring/core/reminders';
import { Observable } from '../../data/observable';
import type { NotificationPermission, ReminderScheduler } from './types';

interface ReminderStatus {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  /** The system refused the latest plan, so some reminders may not come. */
  failed: boolean;
}

/** Hands plans to the scheduler one at a time, so that an older plan never outlives a newer one or a sign-out. */
export class PlanKeeper extends Observable {
  status: ReminderStatus = { permission: null, failed: false };
  private latest: PlannedReminder[] = [];
  private queue = Promise.resolve();

  constructor(private readonly scheduler: ReminderScheduler) {
    super();
  }

  /** Never rejects: a failure shows in `status`. */
  replace(plan: PlannedReminder[]): Promise<void> {
    this.latest = plan;
    this.queue = this.queue.then(() => (plan === this.latest ? this.apply(plan) : undefined));
    return this.queue;
  }

  /** For when the permission may have changed, or the system refused. */
  readonly retry = (): Promise<void> => this.replace([...this.latest]);

  private async apply(plan: PlannedReminder[]): Promise<void> {
    let { permission } = this.status;
    try {
      await this.scheduler.cancelAll();
      permission = await this.scheduler.permissionState();
      if (permission === 'granted') {
        for (const { task, timeLocal } of plan) await this.scheduler.schedule(task, timeLocal);
      }
      this.status = { permission, failed: false };
    } catch {
      this.status = { permission, failed: true };
    }
    this.notify();
  }
}
