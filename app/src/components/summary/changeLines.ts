import type { Measure } from '@ms-monitoring/core/measures';
import { setupOf } from '@ms-monitoring/core/trends/comparable';
import type { SeriesCourse, TaskCourse } from '@ms-monitoring/core/trends/course';
import { LARGE_SIZES, sizesOf } from '@ms-monitoring/core/trends/verdict';
import { t } from '../../locales/i18n';
import { dateText, dropWords, episodeWords, scoreTitle, sentence, type Words } from '../findings/phrases';
import { tellTask, type Telling } from '../findings/wording';

/** Something that the results showed, from `at` until `until`. What goes on has no end. */
export interface ChangeLine extends Words {
  at: number;
  until: number;
  /** Where that was later than `at`. */
  knownAt?: number;
}

/** Weightiest first. */
const SOURCES = ['ongoing', 'high', 'episode', 'drop'] as const;
type Sized = ChangeLine & { seriesId: string; source: (typeof SOURCES)[number]; sizes?: number; isEpisode?: boolean };

const weightiestFirst = (a: Sized, b: Sized) =>
  SOURCES.indexOf(a.source) - SOURCES.indexOf(b.source) || (b.sizes ?? 0) - (a.sizes ?? 0);

function ongoingLine({ kind, title, facts, caveat, finding }: Telling): Sized {
  const { run, shift, episode, latest, seriesId } = finding;
  const at = (run ?? shift)?.since ?? latest.at;
  const isEpisode = kind === 'changedWorse' || kind === 'returning';
  const knownAt = isEpisode ? episode?.confirmedAt : Math.max(at, latest.at);
  const all = caveat ? [...facts, t('findings.notValidated')] : facts;
  return { title, facts: all, at, until: Infinity, knownAt, seriesId, source: 'ongoing', isEpisode };
}

function pastLines(
  measure: Measure,
  { id: seriesId, episodes, points, repeatDrops }: SeriesCourse,
  timeZone: string,
): Sized[] {
  const subject = { measure, seriesId };
  const changes = episodes.map((episode) => ({
    ...episodeWords(subject, episode, timeZone),
    at: episode.since,
    until: episode.recoveredAt ?? Infinity,
    knownAt: episode.confirmedAt,
    source: 'episode' as const,
    isEpisode: true,
    sizes: sizesOf(measure, { from: episode.from, now: episode.furthest }),
  }));
  const drops = [...points, ...repeatDrops].flatMap(({ fall, at }) => {
    const sizes = fall ? sizesOf(measure, fall) : 0;
    if (!fall || sizes < LARGE_SIZES) return [];
    return {
      ...dropWords(subject, { ...fall, since: at }, timeZone, 'on'),
      at,
      until: at,
      source: 'drop' as const,
      sizes,
    };
  });
  const isHigh = (index: number) => (points[index]?.value ?? 0) >= (measure.rule.helpFrom ?? Infinity);
  const highs = points.flatMap(({ at }, first) => {
    if (!isHigh(first) || isHigh(first - 1)) return [];
    const end = points.findIndex((_, index) => index > first && !isHigh(index));
    const run = points.slice(first, end < 0 ? undefined : end);
    const title = scoreTitle(subject, Math.max(...run.map(({ value }) => value)), 'reached');
    const facts = [t('summary.highFrom', { count: run.length, date: dateText(at, timeZone) })];
    return { title, facts, at, until: run.at(-1)?.at ?? at, source: 'high' as const };
  });
  return [...changes, ...drops, ...highs].map((line) => ({ ...line, seriesId }));
}

function newAids({ measures: [lead] }: TaskCourse, timeZone: string): ChangeLine[] {
  const known = new Set<unknown>([undefined, 'none']);
  return (lead?.series[0]?.points ?? []).flatMap(({ session, at }, index) => {
    const { aid } = setupOf(session);
    const isNew = index > 0 && !known.has(aid);
    known.add(aid);
    return isNew ? { title: t('findings.newAid', { date: dateText(at, timeZone) }), facts: [], at, until: at } : [];
  });
}

/** A task's changes of all time. Of those that overlap in one hand, eye or subscale, only the weightiest is told. */
export function changeLines(course: TaskCourse, timeZone: string): ChangeLine[] {
  const ongoing = tellTask(course, timeZone).filter(({ isConcern }) => isConcern);
  const past = course.measures.flatMap(({ measure, series }) =>
    series.flatMap((one) => pastLines(measure, one, timeZone)),
  );
  const told = ongoing.map(ongoingLine);
  for (const line of past.sort(weightiestFirst)) {
    // A confirmed change that goes on gives way only to another.
    const isInForce = line.isEpisode && line.until === Infinity;
    const overlaps = ({ seriesId, at, until, isEpisode }: Sized) =>
      seriesId === line.seriesId &&
      (isInForce ? isEpisode && until === Infinity : at <= line.until && line.at <= until);
    if (!told.some(overlaps)) told.push(line);
  }
  const isNew = (fact: string) => !told.some(({ title }) => fact === sentence(title));
  return [...told.map((line) => ({ ...line, facts: line.facts.filter(isNew) })), ...newAids(course, timeZone)];
}
