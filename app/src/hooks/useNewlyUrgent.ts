import { NEWEST_URGENT_COUNT, type PatientList } from '@ms-monitoring/core/api/clinic';
import { useState } from 'react';

type Urgent = PatientList['newestUrgent'];

const keyOf = ({ id, at }: Urgent[number]) => `${id} ${at}`;

/** Who has become urgent since the dashboard opened, newest first, until the clinician has taken note. */
export function useNewlyUrgent(newest: Urgent | undefined) {
  const [known, setKnown] = useState<{ keys: string[]; upTo: string }>();
  // As patients are reviewed, older ones move up into the server's few. They are no news.
  if (newest && !known) setKnown({ keys: newest.map(keyOf), upTo: newest[NEWEST_URGENT_COUNT - 1]?.at ?? '' });
  const patients = newest?.filter((one) => known && one.at > known.upTo && !known.keys.includes(keyOf(one))) ?? [];

  /** Of one patient, or of all. */
  function takeNote(patientId?: string) {
    const noted = patients.filter(({ id }) => id === (patientId ?? id)).map(keyOf);
    if (noted.length > 0) setKnown((before) => before && { ...before, keys: [...before.keys, ...noted] });
  }
  return { patients, takeNote };
}
