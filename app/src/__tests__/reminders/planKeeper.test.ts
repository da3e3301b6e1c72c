import { PlanKeeper } from '../../services/reminders/planKeeper';
import type { ReminderScheduler } from '../../services/reminders/types';

class MemoryScheduler implements ReminderScheduler {
  scheduled = [];
  refuses = false;

  async schedule({ taskType }, timeLocal) {
    await new Promise((resolve) => setImmediate(resolve));
    if (this.refuses) throw new Error('Failed to schedule.');
    this.scheduled.push(`${taskType} ${timeLocal}`);
  }
  async cancelAll() {
    this.scheduled = [];
  }
  permissionState = async () => 'granted';
}

const planOf = (...taskTypes) =>
  taskTypes.map((taskType) => ({ task: { taskType, dueDay: '2026-03-02', notices: [] }, timeLocal: '09:00' }));

test('a plan that is still being scheduled does not outlive the next', async () => {
  const scheduler = new MemoryScheduler();
  const keeper = new PlanKeeper(scheduler);
  void keeper.replace(planOf('walk', 'cognition', 'vision'));
  await new Promise((resolve) => setImmediate(resolve));
  await keeper.replace(planOf('vision'));
  expect(scheduler.scheduled).toEqual(['vision 09:00']);
});

test('a refusal is reported, and the plan can be tried again', async () => {
  const scheduler = Object.assign(new MemoryScheduler(), { refuses: true });
  const keeper = new PlanKeeper(scheduler);
  await keeper.replace(planOf('walk'));
  expect(keeper.status.failed).toBe(true);
  scheduler.refuses = false;
  await keeper.retry();
  expect([keeper.status.failed, scheduler.scheduled]).toEqual([false, ['walk 09:00']]);
});
