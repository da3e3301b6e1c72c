import type { PatientDetail } from '@ms-monitoring/core/api/clinic';
import type { ReceivedSession } from '@ms-monitoring/core/session/schema';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { api, isApiError } from '../services/api';
import { PATIENT_LIST_KEY } from './usePatientList';
import { usePolling } from './usePolling';

export interface PatientRecord {
  detail: PatientDetail;
  /** Oldest first. */
  sessions: ReceivedSession[];
  cursor: string;
}

/** Downloads only the sessions that arrived since `known`. Null once the patient may not be seen. */
async function fetchRecord(id: string, known?: PatientRecord | null): Promise<PatientRecord | null> {
  try {
    let sessions = known?.sessions ?? [];
    let cursor = known?.cursor;
    let page;
    do {
      page = await api('listSessions', { query: { patientId: id, after: cursor } });
      cursor = page.cursor;
      // The server starts afresh after a restore.
      if (page.countToCursor < sessions.length + page.sessions.length) sessions = [];
      if (page.sessions.length > 0) {
        sessions = [...sessions, ...page.sessions].sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt));
      }
    } while (page.more);
    // Read last, so that "Mark as reviewed" never covers a session whose mark was not shown.
    return { detail: await api('getPatient', { params: { id } }), sessions, cursor };
  } catch (error) {
    if (isApiError(error, 'notFound', 'forbidden', 'badRequest')) return null;
    throw error;
  }
}

export function usePatientRecord(id: string) {
  const client = useQueryClient();
  const queryKey = ['patient', id];
  const record = useQuery({
    queryKey,
    queryFn: () => fetchRecord(id, client.getQueryData<PatientRecord | null>(queryKey)),
    structuralSharing: false,
    ...usePolling(),
  });

  /** After an edit, so that the record and its row in the list both show it. */
  const reload = () => Promise.all([record.refetch(), client.invalidateQueries({ queryKey: [PATIENT_LIST_KEY] })]);

  return { record, reload };
}
