import { dayIn } from '@ms-monitoring/core/calendar';
import type { Session } from '@ms-monitoring/core/session/schema';
import { periodFor, type Period, type PeriodLength } from '@ms-monitoring/core/trends/period';
import { useMemo, useState } from 'react';
import { useNow } from '../../hooks/useNow';

/** Something on the timeline. */
export interface Centre {
  id: string;
  at: number;
  label: string;
}

export interface PeriodChoice {
  /** The same object all day, so that charts are not redrawn as the minutes pass. */
  period: Period;
  length: PeriodLength;
  setLength: (length: PeriodLength) => void;
  centre?: Centre;
  /** Without an event, the period ends today again. */
  centreOn: (centre?: Centre) => void;
}

/** The time that all of one patient's charts show. */
export function usePeriodChoice(sessions: readonly Session[], timeZone: string, atFirst: PeriodLength): PeriodChoice {
  const [length, setLength] = useState(atFirst);
  const [centre, centreOn] = useState<Centre>();
  const today = dayIn(timeZone, useNow());
  const earliest = useMemo(() => {
    const first = sessions.reduce((least, { endedAt }) => Math.min(least, Date.parse(endedAt)), Date.parse(today));
    return dayIn(timeZone, first);
  }, [sessions, today, timeZone]);
  return useMemo(() => {
    const period = periodFor({ length, today, earliest, centre: centre && dayIn(timeZone, centre.at) }, timeZone);
    return { period, length, setLength, centre, centreOn };
  }, [length, today, earliest, centre, timeZone]);
}
