import type { Measure, SeriesId } from '../measures';
import type { Session } from '../session/schema';
import { roundTo } from '../statistics';
import type { TaskType } from '../tasks';
import { followedMeasures, setupChange, type BreakKind } from './comparable';
import { findingOf, mostPressingFirst, type Finding, type Latest } from './findings';
import { inTimeOrder, sameDayTest, type Timed } from './timeline';
import type { Episode, Verdict } from './verdict';
import { emptyWatch, isJudged, observe, type Observation, type Run, type SeriesWatch } from './watch';

export interface Point extends Timed, Verdict {
  value: number;
  /** Set when the point before was taken under another setup. */
  breakBefore?: BreakKind;
}

export interface SeriesCourse {
  id: SeriesId;
  /** A day's first completed result, oldest first. */
  points: Point[];
  /** A day's later results that were drops. They are told, but not charted. */
  repeatDrops: Point[];
  episodes: Episode[];
  /** The first baseline, once it is fixed. */
  baseline: { level: number; since: number } | null;
  /** Null without any result, and for a hand or eye that has long been given up. */
  finding: Finding | null;
}

export interface MeasureCourse {
  measure: Measure;
  series: SeriesCourse[];
}

export interface TaskCourse {
  taskType: TaskType;
  /** The lead measure first. */
  measures: MeasureCourse[];
  /** Of every series in which change is judged, most pressing first. The first is the task's headline. */
  findings: Finding[];
}

type Gathered = Pick<SeriesCourse, 'points' | 'repeatDrops' | 'episodes'> & { watch?: SeriesWatch; latest?: Latest };

function gather(series: Gathered, seen: Observation, { session, at }: Timed): void {
  series.watch = seen.watch;
  if (seen.kind === 'skipped') return;
  const { value, verdict, watch } = seen;
  const isRepeat = seen.kind === 'repeat';
  if (!verdict) {
    if (watch.high && series.latest && value > series.latest.value)
      series.latest = { ...series.latest, value, at, isRepeat };
    return;
  }
  series.latest = { ...verdict, value, at, isRepeat };
  const before = series.points.at(-1);
  const breakBefore = before && setupChange(before.session, session);
  (isRepeat ? series.repeatDrops : series.points).push({ ...verdict, session, at, value, breakBefore });
  const episode = watch.state.change?.episode;
  if (episode && episode !== series.episodes.at(-1)) series.episodes.push(episode);
}

function seriesCourse(measure: Measure, id: SeriesId, gathered: Gathered, unable: Run | null): SeriesCourse {
  const { watch, latest, ...lists } = gathered;
  const fixed = watch && !watch.state.early ? watch.state.baseline : null;
  return {
    id,
    ...lists,
    baseline: fixed && { level: roundTo(fixed.value, measure.decimals), since: fixed.since },
    finding: watch && latest ? findingOf({ measure, seriesId: id, watch }, latest, unable) : null,
  };
}

/** Reads a task's sessions, given in any order, against the person's own earlier results. */
export function courseOf(
  taskType: TaskType,
  sessions: readonly Session[],
  timeZone: string,
  followed = followedMeasures(taskType),
): TaskCourse {
  const watch = emptyWatch();
  const isSameDay = sameDayTest(timeZone);
  const all: Record<string, Gathered> = {};
  const gatheredFor = (measure: Measure, id: SeriesId) =>
    (all[`${measure.id} ${id}`] ??= { points: [], repeatDrops: [], episodes: [] });

  for (const timed of inTimeOrder(sessions.filter((session) => session.taskType === taskType))) {
    for (const seen of observe(watch, timed, isSameDay, followed)) {
      gather(gatheredFor(seen.measure, seen.seriesId), seen, timed);
    }
  }
  const measures = followed.map((measure) => ({
    measure,
    series: measure.series.map(({ id }) => seriesCourse(measure, id, gatheredFor(measure, id), watch.unable)),
  }));
  const findings = measures
    .filter(({ measure }) => isJudged(measure))
    .flatMap(({ series }) => series.flatMap(({ finding }) => finding ?? []));
  return { taskType, measures, findings: findings.sort(mostPressingFirst) };
}
