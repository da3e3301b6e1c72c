import type { PatientFilter, PatientRow } from '@ms-monitoring/core/api/clinic';

/**
 * Whom "Review and next" opens. A review does not take anyone off the overdue or the silent list, so there it is
 * the next row. Elsewhere it is the next who awaits one, and after the last, any that were passed over.
 */
export function nextToReview(rows: readonly PatientRow[], currentId: string, only?: PatientFilter) {
  const index = rows.findIndex(({ id }) => id === currentId);
  const later = rows.slice(index + 1);
  if (only === 'overdue' || only === 'silent') return later[0];
  return [...later, ...rows].find(
    ({ id, needsAttention, followUpDue }) => id !== currentId && (needsAttention || followUpDue),
  );
}
