import { dayIn } from '@ms-monitoring/core/calendar';
import { NO_STORY, timelineEntries, type Story, type TimelineEntry } from '@ms-monitoring/core/reports/timeline';
import type { Session } from '@ms-monitoring/core/session/schema';
import { periodFor, type Period, type PeriodLength } from '@ms-monitoring/core/trends/period';
import { useMemo, useState } from 'react';
import { useNow } from '../../hooks/useNow';

export interface PeriodChoice {
  /** The same object all day, so that charts are not redrawn as the minutes pass. */
  period: Period;
  length: PeriodLength;
  setLength: (length: PeriodLength) => void;
  /** Reports, events and context tags of all time. */
  entries: TimelineEntry[];
  centre?: TimelineEntry;
  /** With none, or the same one again, the period ends today. */
  centreOn: (entry?: Pick<TimelineEntry, 'id'>) => void;
}

/** The time that all of one patient's charts show. */
export function usePeriodChoice(
  sessions: readonly Session[],
  timeZone: string,
  atFirst: PeriodLength,
  story: Story = NO_STORY,
): PeriodChoice {
  const [length, setLength] = useState(atFirst);
  const [centreId, setCentreId] = useState<string>();
  const today = dayIn(timeZone, useNow());
  const earliest = useMemo(() => {
    const first = sessions.reduce((least, { endedAt }) => Math.min(least, Date.parse(endedAt)), Date.parse(today));
    return dayIn(timeZone, first);
  }, [sessions, today, timeZone]);
  const entries = useMemo(() => timelineEntries(story, sessions, today, timeZone), [story, sessions, today, timeZone]);
  return useMemo((): PeriodChoice => {
    const centre = entries.find(({ id }) => id === centreId);
    const period = periodFor({ length, today, earliest, centre: centre?.day }, timeZone);
    const centreOn: PeriodChoice['centreOn'] = (entry) => setCentreId(entry?.id === centreId ? undefined : entry?.id);
    return { period, length, setLength, entries, centre, centreOn };
  }, [length, today, earliest, entries, centreId, timeZone]);
}
