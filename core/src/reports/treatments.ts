import type { Day } from '../calendar';
import type { CareEvent } from './event';

/** Names are typed, so case, accents, spaces and punctuation do not tell treatments apart. */
const keyOf = (name: string) =>
  name
    .normalize('NFD')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toLowerCase();

/**
 * From the id of each start to the day of its stop, or null while it goes on. `events` are in date order.
 * A start of what is already being taken opens no second span.
 */
export function treatmentSpans(events: readonly CareEvent[]): Map<string, Day | null> {
  const spans = new Map<string, Day | null>();
  const openStarts = new Map<string, string>();
  for (const event of events) {
    if (!('name' in event)) continue;
    const key = keyOf(event.name);
    const start = openStarts.get(key);
    if (event.kind === 'treatmentStarted' && !start) {
      openStarts.set(key, event.id);
      spans.set(event.id, null);
    } else if (event.kind === 'treatmentStopped' && start) {
      openStarts.delete(key);
      spans.set(start, event.day);
    }
  }
  return spans;
}

export function ongoingTreatments(events: readonly CareEvent[]): string[] {
  const spans = treatmentSpans(events);
  return events.flatMap((event) => ('name' in event && spans.get(event.id) === null ? [event.name] : []));
}
