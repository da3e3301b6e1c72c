import { DAY_MS, dayIn } from '@ms-monitoring/core/calendar';
import { toldAt } from '@ms-monitoring/core/reports/report';
import { lastVisitDay, openQuestions, type Story, type TimelineEntry } from '@ms-monitoring/core/reports/timeline';
import type { TaskCourse } from '@ms-monitoring/core/trends/course';
import type { Period } from '@ms-monitoring/core/trends/period';
import { t } from '../../locales/i18n';
import { formatDay } from '../../utils/format';
import type { Words } from '../findings/phrases';
import { circumstancesText } from '../reports/wording';
import { entryText } from '../timeline/wording';
import { changeLines, type ChangeLine } from './changeLines';

/** The monthly tasks meet a bad spell up to four weeks after the weekly ones. */
const ONE_SPELL_MS = 29 * DAY_MS;

export interface SummaryEntry {
  at: number;
  /** When the last of it became known, where that was later. */
  knownAt?: number;
  lines: (Words & { isOngoing: boolean; at?: number })[];
  /** What it stands for under the charts. */
  event?: TimelineEntry;
}

export interface SummarySection {
  title: string;
  /** In date order. */
  entries: SummaryEntry[];
  whenEmpty?: string;
}

export const goesOn = ({ lines }: SummaryEntry): boolean => lines.some(({ isOngoing }) => isOngoing);

const byDate = (a: { at: number }, b: { at: number }) => a.at - b.at;

/** Changes that began together are one entry, since they are most likely one spell of being unwell. */
function spellsOf(lines: ChangeLine[]): SummaryEntry[] {
  const spells: SummaryEntry[] = [];
  for (const { at, until, knownAt = at, title, facts } of lines.sort(byDate)) {
    const open = spells.at(-1);
    const spell: SummaryEntry = open && at - open.at <= ONE_SPELL_MS ? open : { at, lines: [] };
    if (spell !== open) spells.push(spell);
    spell.knownAt = Math.max(spell.knownAt ?? at, knownAt);
    spell.lines.push({ at, title, facts, isOngoing: until === Infinity });
  }
  return spells;
}

function eventEntry(event: TimelineEntry): SummaryEntry {
  const facts = [
    ...('report' in event ? [circumstancesText(event.report)] : []),
    ...(event.lastDay === null ? [t('summary.stillTaken')] : []),
  ];
  const knownAt = 'report' in event ? toldAt(event.report) : undefined;
  return { at: event.at, knownAt, event, lines: [{ title: entryText(event), facts, isOngoing: false }] };
}

/** What happened, before and since the last recorded visit. What began before the period and goes on is told too. */
export function storySections(
  courses: readonly TaskCourse[],
  timeline: readonly TimelineEntry[],
  story: Story,
  { firstDay, lastDay: today, timeZone }: Period,
): SummarySection[] {
  const visit = lastVisitDay(story, today);
  const isInView = (lastDay: string | null) => !lastDay || lastDay >= firstDay || lastDay >= (visit ?? firstDay);
  const changes = courses
    .flatMap((course) => changeLines(course, timeZone))
    .filter(({ until }) => until === Infinity || isInView(dayIn(timeZone, until)));
  const events = timeline
    .filter((entry) => 'event' in entry || 'report' in entry)
    .filter(({ kind, day, lastDay }) => isInView(lastDay) && !(kind === 'visit' && day === visit));
  const all = [...events.map(eventEntry), ...spellsOf(changes)].sort(byDate);

  const whenEmpty = t('summary.nothing');
  if (!visit) {
    return [
      { title: t('summary.sinceVisit'), entries: [], whenEmpty: t('summary.noVisit') },
      { title: t('summary.findings'), entries: all, whenEmpty },
    ];
  }
  const news = all.filter(({ at, knownAt = at }) => dayIn(timeZone, knownAt) >= visit);
  const earlier = all.filter((entry) => !news.includes(entry));
  return [
    {
      title: t('summary.sinceVisitOn', { date: formatDay(visit) }),
      entries: news,
      whenEmpty: earlier.some(goesOn) ? t('summary.nothingNew') : whenEmpty,
    },
    { title: t('summary.beforeVisit'), entries: earlier },
  ];
}

export const questionSection = (story: Story, { lastDay: today, timeZone }: Period): SummarySection => ({
  title: t('summary.questions'),
  entries: openQuestions(story, today, timeZone).map((question) => ({
    at: toldAt(question),
    lines: [{ title: question.text, facts: [], isOngoing: false }],
  })),
});
