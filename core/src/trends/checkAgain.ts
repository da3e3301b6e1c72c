import { addDays, dayIn, type Day } from '../calendar';
import type { TaskCourse } from './course';
import type { Finding, FindingKind } from './findings';

const CHECK_AGAIN_DAYS = 7;
const UNSETTLED: FindingKind[] = ['drop', 'suspect', 'afterBreak'];

/** An invitation to repeat a task early. It moves no due date. */
interface CheckAgain {
  finding: Finding;
  /** Only a day's first result counts, so a retest settles nothing before this day. */
  firstDay: Day;
  lastDay: Day;
}

/** A hand or eye that was left out for the first time is asked for again too. */
function doubtedAt({ kind, latest, run }: Finding): number | undefined {
  if (kind === 'skipped') return run?.count === 1 ? run.since : undefined;
  return UNSETTLED.includes(kind) ? latest.at : undefined;
}

/** From the day of a suspect result until a later day's result settles it, or a week has passed. */
export function checkAgainOf({ findings }: TaskCourse, today: Day, timeZone: string): CheckAgain | null {
  for (const finding of findings) {
    const at = doubtedAt(finding);
    if (at === undefined) continue;
    const day = dayIn(timeZone, at);
    const lastDay = addDays(day, CHECK_AGAIN_DAYS);
    if (today <= lastDay) return { finding, firstDay: addDays(day, 1), lastDay };
  }
  return null;
}
