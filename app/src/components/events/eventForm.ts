import type { Day } from '@ms-monitoring/core/calendar';
import { eventEntrySchema, type EventEntry, type EventKind, type Judgement } from '@ms-monitoring/core/reports/event';
import { readDay, type DayBounds } from '@ms-monitoring/core/typedDay';
import type { Resolver } from 'react-hook-form';

/** The fields of every kind, so that nothing typed is lost by trying another. */
export interface EventValues {
  kind: EventKind | null;
  day: string;
  lastDay: string;
  name: string;
  score: number | null;
  judgement: Judgement | null;
}

function dayIfReadable(typed: string, bounds: DayBounds): Day | undefined {
  const reading = readDay(typed, bounds);
  return 'day' in reading ? reading.day : undefined;
}

/** An event has happened, but a course of steroids may still be going on. */
export function boundsOf(typedDay: string, today: Day): Record<'day' | 'lastDay', DayBounds> {
  const day = { today, latest: today };
  const first = dayIfReadable(typedDay, day);
  return { day, lastDay: { today, earliest: first } };
}

/** Checks the form by the rules of the API. */
export const eventResolver =
  (
    known: { id: string; patientId: string; corrects: string | null },
    today: Day,
  ): Resolver<EventValues, unknown, EventEntry> =>
  (values) => {
    const bounds = boundsOf(values.day, today);
    const day = dayIfReadable(values.day, bounds.day);
    const lastDay = values.lastDay.trim() ? (dayIfReadable(values.lastDay, bounds.lastDay) ?? '') : null;
    const { data, error } = eventEntrySchema.safeParse({ ...values, ...known, day, lastDay });
    if (data) return { values: data, errors: {} };
    const errors = error.issues.map(({ path, code, message }) => [path[0], { type: code, message }]);
    return { values: {}, errors: Object.fromEntries(errors) };
  };
