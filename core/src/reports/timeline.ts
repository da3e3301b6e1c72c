import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { DAY_MS, dayIn, type Day } from '../calendar';
import { countsAsDoneAt } from '../schedule';
import type { ContextTag } from '../session/flags';
import type { Session } from '../session/schema';
import type { Period } from '../trends/period';
import { currentEvents, type CareEvent, type EventKind, type Judgement, type ReceivedEvent } from './event';
import { standing, toldAt, type Report, type ReportOf } from './report';
import { treatmentSpans } from './treatments';

/** What is known of a patient besides their results. */
export interface Story {
  reports: readonly Report[];
  events: readonly ReceivedEvent[];
}

export const NO_STORY: Story = { reports: [], events: [] };

export type TimelineEntry = {
  id: string;
  day: Day;
  /** Noon of `day`, in epoch milliseconds. */
  at: number;
  /** The last day that it is known to have lasted. Null for a treatment that goes on. */
  lastDay: Day | null;
  /** Only a treatment or a course with a last day is a span: noon of that day, or the present. */
  until?: number;
} & (
  | { kind: 'report'; report: ReportOf<'change'> }
  | { kind: Exclude<EventKind, 'episode'> | Judgement; event: CareEvent }
  | { kind: ContextTag }
);
export type TimelineKind = TimelineEntry['kind'];

export const kindOfEvent = (event: CareEvent) => (event.kind === 'episode' ? event.judgement : event.kind);

/** Events, reports and the sessions' context tags, in date order. A report stands on the day that it began. */
export function timelineEntries(story: Story, sessions: readonly Session[], today: Day, timeZone: string) {
  const noonOf = (day: Day) => fromZonedTime(`${day}T12:00:00`, timeZone).getTime();
  const on = (day: Day) => ({ day, at: noonOf(day), lastDay: day });
  const through = (lastDay: Day | null) => ({ lastDay, until: noonOf(lastDay ?? today) });

  const current = currentEvents(story.events);
  const stops = treatmentSpans(current);
  const events = current.map((event): TimelineEntry => {
    const entry = { id: event.id, kind: kindOfEvent(event), event, ...on(event.day) };
    if (event.kind === 'steroidCourse' && event.lastDay) return { ...entry, ...through(event.lastDay) };
    const stop = stops.get(event.id);
    return stop === undefined ? entry : { ...entry, ...through(stop) };
  });

  const reports = standing('change', story.reports).map((report): TimelineEntry => {
    const lastDay = dayIn(timeZone, toldAt(report));
    return { id: report.id, kind: 'report', report, ...on(report.since < lastDay ? report.since : lastDay), lastDay };
  });

  const tags = new Map<string, TimelineEntry>();
  let date = on(today);
  for (const session of sessions.filter(({ context }) => context.length > 0)) {
    const doneAt = Date.parse(countsAsDoneAt(session));
    // Looking up a day in a zone is slow, and a day's tests often come together.
    if (Math.abs(doneAt - date.at) > DAY_MS / 3) date = on(dayIn(timeZone, doneAt));
    for (const kind of session.context) tags.set(`${date.day} ${kind}`, { id: `${date.day} ${kind}`, kind, ...date });
  }
  return [...tags.values(), ...reports, ...events].sort((a, b) => a.at - b.at);
}

/** Those that touch the period, though they may have begun before it. */
export const entriesWithin = (period: Period, entries: readonly TimelineEntry[]): TimelineEntry[] =>
  entries.filter(({ day, lastDay }) => day <= period.lastDay && (lastDay === null || lastDay >= period.firstDay));

/** Today's visit does not count, since a summary made during it is about the time since the one before. */
export const lastVisitDay = ({ events }: Story, today: Day): Day | undefined =>
  currentEvents(events).findLast(({ kind, day }) => kind === 'visit' && day < today)?.day;

/** The questions that no recorded visit has followed, oldest first. */
export function openQuestions<One extends Report>(
  story: Story & { reports: readonly One[] },
  today: Day,
  timeZone: string,
) {
  const lastVisit = lastVisitDay(story, today) ?? '';
  return standing<'question', One>('question', story.reports)
    .filter((question) => dayIn(timeZone, toldAt(question)) >= lastVisit)
    .sort((a, b) => toldAt(a) - toldAt(b));
}
