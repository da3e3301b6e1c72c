import { isUrgent, NO_ATTENTION_RANK, rankOf } from '@ms-monitoring/core/api/marks';
import { addDays } from '@ms-monitoring/core/calendar';
import { DEFAULT_SCHEDULE, firstDueDay, OVERDUE_AFTER_DAYS } from '@ms-monitoring/core/schedule';
import { openMarks } from '@ms-monitoring/core/trends/marks/keep';
import { NEVER } from '../db/schema';
import type { StalePatient, StoredWatch } from './stalePatients';

const newest = (instants: number[]) => (instants.length > 0 ? new Date(Math.max(...instants)) : null);

function overdueFrom({ schedule: edited, consentedAt, timeZone }: StalePatient, watches: StoredWatch[], now: Date) {
  const schedule = DEFAULT_SCHEDULE.map((entry) => edited.find(({ taskType }) => taskType === entry.taskType) ?? entry);
  const lastCompleted = Object.fromEntries(watches.map(({ taskType, digest }) => [taskType, digest.lastCompletedAt]));
  const dueDay = firstDueDay({ schedule, lastCompleted, consentedAt, timeZone }, now);
  return dueDay === undefined ? NEVER : addDays(dueDay, OVERDUE_AFTER_DAYS);
}

/** What the patient list shows and sorts by. Nothing in it changes with time alone, so it can be stored. */
export function listEntryOf(patient: StalePatient, changed: StoredWatch[], now: Date) {
  const unchanged = patient.watches.filter((watch) => !changed.some(({ taskType }) => taskType === watch.taskType));
  const watches = [...changed, ...unchanged];
  const digests = watches.map(({ digest }) => digest);
  const attention = openMarks(
    digests.flatMap(({ raised }) => raised),
    patient.reviewedCount,
  );
  return {
    lastSessionAt: newest(digests.flatMap(({ last }) => last?.at ?? [])),
    lastResultPosition: Math.max(0, ...digests.map(({ lastResultPosition }) => lastResultPosition)),
    overdueFrom: overdueFrom(patient, watches, now),
    attention,
    attentionRank: Math.min(NO_ATTENTION_RANK, ...attention.map(rankOf)),
    markedAt: newest(attention.filter(isUrgent).map(({ raisedAt }) => Date.parse(raisedAt))),
  };
}

export type ListEntry = ReturnType<typeof listEntryOf>;
