import type { ReceivedEvent } from '@ms-monitoring/core/reports/event';
import type { ReceivedReport } from '@ms-monitoring/core/reports/report';
import { api } from '.';

export interface PatientStory {
  /** Both are in order of receipt, so an item's position is its index + 1. */
  reports: ReceivedReport[];
  events: ReceivedEvent[];
  reportsCursor: string;
  eventsCursor: string;
  /** Whether the patient's consent lets events be added. */
  consented: boolean;
}

interface Place {
  cursor: string;
  countToCursor: number;
  more: boolean;
}

/** Adds to `known` what arrived after its cursor. The array stays the same while nothing has. */
export async function catchUp<Item, Page extends Place>(
  fetchPage: (after?: string) => Promise<Page>,
  itemsOf: (page: Page) => Item[],
  known: Item[] = [],
  after?: string,
): Promise<{ items: Item[]; page: Page }> {
  const page = await fetchPage(after);
  const arrived = itemsOf(page);
  // The server starts afresh after a restore.
  const kept = page.countToCursor < known.length + arrived.length ? [] : known;
  const items = arrived.length > 0 ? [...kept, ...arrived] : kept;
  return page.more ? catchUp(fetchPage, itemsOf, items, page.cursor) : { items, page };
}

/** A patient's reports and events, for their clinician. Only what is not in `known` is downloaded. */
export async function fetchStory(patientId: string, known?: PatientStory): Promise<PatientStory> {
  const [reports, events] = await Promise.all([
    catchUp(
      (after) => api('listReports', { query: { patientId, after } }),
      (page) => page.reports,
      known?.reports,
      known?.reportsCursor,
    ),
    catchUp(
      (after) => api('listEvents', { query: { patientId, after } }),
      (page) => page.events,
      known?.events,
      known?.eventsCursor,
    ),
  ]);
  const { consented } = events.page;
  if (known?.reports === reports.items && known.events === events.items && known.consented === consented) return known;
  return {
    reports: reports.items,
    events: events.items,
    reportsCursor: reports.page.cursor,
    eventsCursor: events.page.cursor,
    consented,
  };
}
