import { DAY_MS, dayIn, type Day } from '@ms-monitoring/core/calendar';
import { toldAt } from '@ms-monitoring/core/reports/report';
import { lastVisitDay, openQuestions, type Story, type TimelineEntry } from '@ms-monitoring/core/reports/timeline';
import type { TaskCourse } from '@ms-monitoring/core/trends/course';
import type { Period } from '@ms-monitoring/core/trends/period';
import { t } from '../../locales/i18n';
import { formatDay } from '../../utils/format';
import type { Words } from '../findings/phrases';
import { entryText } from '../timeline/wording';
import { changeLines, type ChangeLine } from './changeLines';

/** The monthly tasks meet a bad spell up to four weeks after the weekly ones. */
const ONE_SPELL_MS = 29 * DAY_MS;

export interface SummaryEntry {
  at: number;
  lines: (Words & { isOngoing: boolean })[];
  /** What it stands for under the charts. */
  event?: TimelineEntry;
}

export interface SummarySection {
  title: string;
  /** In date order. */
  entries: SummaryEntry[];
  whenEmpty?: string;
}

const byDate = (a: { at: number }, b: { at: number }) => a.at - b.at;

/** Changes that began together are one entry, since they are most likely one spell of being unwell. */
function spellsOf(lines: ChangeLine[]): SummaryEntry[] {
  const spells: SummaryEntry[] = [];
  for (const { at, until, title, facts } of lines.sort(byDate)) {
    if (at - (spells.at(-1)?.at ?? -Infinity) > ONE_SPELL_MS) spells.push({ at, lines: [] });
    spells.at(-1)?.lines.push({ title, facts, isOngoing: until === Infinity });
  }
  return spells;
}

function eventEntry(event: TimelineEntry): SummaryEntry {
  const facts = event.lastDay === null ? [t('summary.stillTaken')] : [];
  return { at: event.at, event, lines: [{ title: entryText(event), facts, isOngoing: false }] };
}

/** What happened, before and since the last recorded visit. What began before the period and goes on is told too. */
export function storySections(
  courses: readonly TaskCourse[],
  timeline: readonly TimelineEntry[],
  story: Story,
  { firstDay, lastDay: today, timeZone }: Period,
): SummarySection[] {
  const visit = lastVisitDay(story, today);
  const changes = courses.flatMap((course) => changeLines(course, timeZone));
  const events = timeline.filter((entry) => 'event' in entry || 'report' in entry);
  /** Each is placed by the last day that it lasted, so that all that goes on stands together. */
  const lasting = (wanted: (lastDay: Day) => boolean): SummaryEntry[] =>
    [
      ...events
        .filter(({ kind, day, lastDay }) => wanted(lastDay ?? today) && !(kind === 'visit' && day === visit))
        .map(eventEntry),
      ...spellsOf(changes.filter(({ until }) => wanted(until === Infinity ? today : dayIn(timeZone, until)))),
    ].sort(byDate);

  const whenEmpty = t('summary.nothing');
  if (!visit) {
    return [
      { title: t('summary.sinceVisit'), entries: [], whenEmpty: t('summary.noVisit') },
      { title: t('summary.findings'), entries: lasting((day) => day >= firstDay), whenEmpty },
    ];
  }
  return [
    {
      title: t('summary.sinceVisitOn', { date: formatDay(visit) }),
      entries: lasting((day) => day >= visit),
      whenEmpty,
    },
    { title: t('summary.beforeVisit'), entries: lasting((day) => day >= firstDay && day < visit) },
  ];
}

export const questionSection = (story: Story, { lastDay: today, timeZone }: Period): SummarySection => ({
  title: t('summary.questions'),
  entries: openQuestions(story, today, timeZone).map((question) => ({
    at: toldAt(question),
    lines: [{ title: question.text, facts: [], isOngoing: false }],
  })),
});
