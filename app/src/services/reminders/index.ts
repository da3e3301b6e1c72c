import { notifier } from './notifier';
import { PlanKeeper } from './planKeeper';

export const planKeeper = new PlanKeeper(notifier.scheduler);
export { notifier };
