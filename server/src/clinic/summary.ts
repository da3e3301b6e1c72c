import { ATTENTION_KINDS } from '@ms-monitoring/core/api/clinic';
import { addDays } from '@ms-monitoring/core/calendar';
import { lastCompletedOf } from '@ms-monitoring/core/lastCompleted';
import { countsAsDoneAt, OVERDUE_AFTER_DAYS, tasksDue, type ScheduleFacts } from '@ms-monitoring/core/schedule';
import type { ReceivedSession } from '@ms-monitoring/core/session/schema';
import { attentionMarks } from '@ms-monitoring/core/trends/attention';
import { NEVER } from '../db/schema';

/** Ranks below this are the attention kinds, most pressing first. Then come new results, then the rest. */
export const NEW_RESULTS_RANK = ATTENTION_KINDS.length;

type Facts = Omit<ScheduleFacts, 'lastCompleted'> & { sessions: ReceivedSession[]; reviewedCount: number };

/** What the patient list shows and sorts by. Nothing in it changes with time alone, so it can be stored. */
export function summarise({ sessions, reviewedCount, ...facts }: Facts, now: Date) {
  const inTimeOrder = sessions
    .map((session) => ({ session, at: new Date(countsAsDoneAt(session)) }))
    .sort((a, b) => a.at.getTime() - b.at.getTime());
  const lastCompleted = lastCompletedOf(sessions, now.getTime());
  const [firstDueDay] = tasksDue({ ...facts, lastCompleted }, now)
    .flatMap(({ dueDay }) => dueDay ?? [])
    .sort();

  const attention = attentionMarks(sessions, reviewedCount, facts.timeZone);
  const otherwise = sessions.length > reviewedCount ? NEW_RESULTS_RANK : NEW_RESULTS_RANK + 1;
  return {
    lastSessionAt: inTimeOrder.at(-1)?.at ?? null,
    overdueFrom: firstDueDay === undefined ? NEVER : addDays(firstDueDay, OVERDUE_AFTER_DAYS),
    lastResultPosition: sessions.findLastIndex(({ status }) => status === 'completed') + 1,
    attention,
    attentionRank: Math.min(otherwise, ...attention.map(({ kind }) => ATTENTION_KINDS.indexOf(kind))),
  };
}
