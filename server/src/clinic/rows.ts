import type { PatientRow } from '@ms-monitoring/core/api/clinic';
import { NO_ATTENTION_RANK } from '@ms-monitoring/core/api/marks';
import { patients } from '../db/schema';
import { isoOrNull } from '../time';
import type { FacilityDay } from './filters';

export const rowColumns = {
  userId: patients.userId,
  initials: patients.initials,
  reference: patients.reference,
  firstConsentAt: patients.firstConsentAt,
  lastSessionAt: patients.lastSessionAt,
  overdueFrom: patients.overdueFrom,
  attention: patients.attention,
  attentionRank: patients.attentionRank,
  reportMarks: patients.reportMarks,
  lastResultPosition: patients.lastResultPosition,
  reviewedCount: patients.reviewedCount,
  lookAgainOn: patients.lookAgainOn,
  assigneeId: patients.assigneeId,
  marksStale: patients.marksStale,
};

type StoredRow = Pick<typeof patients.$inferSelect, keyof typeof rowColumns>;

export function toPatientRow(row: StoredRow, { today, silentBefore }: FacilityDay): PatientRow {
  return {
    id: row.userId,
    initials: row.initials,
    reference: row.reference,
    lastSessionAt: isoOrNull(row.lastSessionAt),
    overdue: row.overdueFrom <= today,
    silent: (row.lastSessionAt ?? row.firstConsentAt) < silentBefore,
    hasNewResults: row.lastResultPosition > row.reviewedCount,
    needsAttention: row.reportMarks.length > 0 || row.attentionRank < NO_ATTENTION_RANK,
    reports: row.reportMarks,
    attention: row.attention,
    lookAgainOn: row.lookAgainOn,
    followUpDue: row.lookAgainOn !== null && row.lookAgainOn <= today,
    assigneeId: row.assigneeId,
    updating: row.marksStale,
  };
}
