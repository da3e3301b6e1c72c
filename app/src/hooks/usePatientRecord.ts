import type { PatientDetail } from '@ms-monitoring/core/api/clinic';
import { isPartial } from '@ms-monitoring/core/api/knownPart';
import type { ReceivedSession } from '@ms-monitoring/core/session/schema';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api, isApiError } from '../services/api';
import { catchUp, fetchStory, type PatientStory } from '../services/api/story';
import { deskQuery } from './useDeskPoll';

export interface PatientRecord {
  detail: PatientDetail;
  /** In order of receipt. */
  sessions: ReceivedSession[];
  cursor: string;
  story: PatientStory;
  /** False where a newer server holds something that this build cannot show, and so must not clear. */
  isWhole: boolean;
}

/** Downloads only what has arrived since `known`. Null once the patient may not be seen. */
async function fetchRecord(id: string, known?: PatientRecord | null): Promise<PatientRecord | null> {
  try {
    const sessionPage = (after?: string) => api('listSessions', { query: { patientId: id, after } });
    const [{ items: sessions, page }, story] = await Promise.all([
      catchUp(sessionPage, (each) => each.sessions, known?.sessions, known?.cursor),
      fetchStory(id, known?.story),
    ]);
    // Read last, so that a review never covers something whose mark was not shown.
    const detail = await api('getPatient', { params: { id } });
    const hasAll = sessions.length === page.countToCursor && story.reports.length === parseInt(story.reportsCursor);
    return { detail, sessions, cursor: page.cursor, story, isWhole: hasAll && !isPartial(detail) };
  } catch (error) {
    if (isApiError(error, 'notFound', 'forbidden', 'badRequest')) return null;
    throw error;
  }
}

export function usePatientRecord(id: string) {
  const client = useQueryClient();
  const options = deskQuery('record', id);
  // Opening a record reads the list too, which would otherwise be the older of the two until the next poll.
  useEffect(() => {
    void client.refetchQueries({ queryKey: deskQuery('list').queryKey }, { cancelRefetch: false });
  }, [client, id]);
  return useQuery({
    ...options,
    queryFn: () => fetchRecord(id, client.getQueryData<PatientRecord | null>(options.queryKey)),
    structuralSharing: false,
  });
}
