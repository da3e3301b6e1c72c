import { measuresOf, type Measure, type Series, type SeriesId } from '../measures';
import type { Session } from '../session/schema';
import { mean } from '../statistics';
import type { TaskType } from '../tasks';
import { breakBetween, setupOf, type BreakKind, type Setup } from './setup';
import { inTimeOrder, sameDayTest, type Timed } from './timeline';
import { BASELINE_RESULTS, Tracker, type Change, type Verdict } from './tracker';

export interface TrendPoint extends Timed, Verdict {
  value: number;
  /** Equal for points that may be compared. */
  setupKey: string;
  /** Set when the point before was taken under another setup. */
  breakBefore?: BreakKind;
}

export interface SeriesTrend {
  id: SeriesId;
  /** A day's first completed result, oldest first. */
  points: TrendPoint[];
  changes: Change[];
}

export interface MeasureTrend {
  measure: Measure;
  series: SeriesTrend[];
}

type Completed = Timed & { setup: Setup; setupKey: string };

function seriesTrend(
  measure: Measure,
  { id, read }: Series,
  results: readonly Completed[],
  isSameDay: (a: number, b: number) => boolean,
): SeriesTrend {
  // Each setup keeps its own reference, so someone who uses a stick on some days has a range for both.
  const trackers = new Map<string, Tracker>();
  const points: TrendPoint[] = [];
  let previous: Completed | undefined;

  for (const result of results) {
    const { session, at, setup, setupKey } = result;
    const value = read(session);
    if (value === undefined || (previous && isSameDay(previous.at, at))) continue;
    const tracker = trackers.get(setupKey) ?? new Tracker(measure);
    trackers.set(setupKey, tracker);
    const verdict = tracker.add({ value, at }, points.length < measure.learningResults);
    points.push({
      session,
      at,
      value,
      setupKey,
      breakBefore: previous && breakBetween(previous.setup, setup),
      ...verdict,
    });
    previous = result;
  }
  return { id, points, changes: [...new Set(points.flatMap(({ change }) => change ?? []))] };
}

/** Reads a task's sessions, given in any order, against the person's own earlier results. */
export function taskTrends(
  taskType: TaskType,
  sessions: readonly Session[],
  timeZone: string,
  measures: readonly Measure[] = measuresOf(taskType),
): MeasureTrend[] {
  const completed = sessions.filter((session) => session.taskType === taskType && session.status === 'completed');
  const results = inTimeOrder(completed).map((timed) => {
    const setup = setupOf(timed.session);
    return { ...timed, setup, setupKey: JSON.stringify(setup) };
  });
  const isSameDay = sameDayTest(timeZone);
  return measures.map((measure) => ({
    measure,
    series: measure.series.map((series) => seriesTrend(measure, series, results, isSameDay)),
  }));
}

export interface BaselineShift {
  baseline: number;
  recent: number;
  /** When the baseline's first result was taken. */
  since: number;
}

const FEWEST_TO_AVERAGE = 3;
const RECENT_RESULTS = 4;

/** The last few results against the first ones after learning, under the newest setup. Null while there are too few. */
export function baselineShift(points: readonly TrendPoint[]): BaselineShift | null {
  const setupKey = points.at(-1)?.setupKey;
  const alike = points.filter((point) => point.setupKey === setupKey && point.standing !== 'learning');
  const half = Math.floor(alike.length / 2);
  if (!alike[0] || half < FEWEST_TO_AVERAGE) return null;
  const level = (some: TrendPoint[]) => mean(some.map(({ value }) => value));
  return {
    baseline: level(alike.slice(0, Math.min(half, BASELINE_RESULTS))),
    recent: level(alike.slice(-Math.min(half, RECENT_RESULTS))),
    since: alike[0].at,
  };
}
