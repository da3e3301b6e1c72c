import type { Measure, SeriesId } from '../measures';
import { wasUnable } from '../session/flags';
import type { Session } from '../session/schema';
import { followedMeasures, scaleOf, setupKeyOf } from './comparable';
import { firstVerdict, judge, judgeRepeat } from './model/judge';
import { startSeries, type Reading, type SeriesState } from './model/state';
import type { Timed } from './timeline';
import type { Verdict } from './verdict';

/** Something that has happened so many times in a row. */
export interface Run {
  since: number;
  count: number;
}

const extended = (run: Run | null, at: number): Run => ({
  since: run?.since ?? at,
  count: (run?.count ?? 0) + 1,
});

export interface SeriesWatch {
  scale: string;
  state: SeriesState;
  /** Completed sessions, on days since the newest result, that left this hand or eye out. */
  skipped: (Run & { at: number; isForGood: boolean }) | null;
  /** Scores at which help is offered. */
  high: Run | null;
}

/** What is kept of one task's sessions, so that the next is read without them. It is plain JSON. */
export interface TaskWatch {
  series: Record<string, SeriesWatch>;
  /** Attempts since the newest result at which the test could not be done. */
  unable: Run | null;
}

export const emptyWatch = (): TaskWatch => ({ series: {}, unable: null });

/** What one session did to one series. A repeat has a verdict only if it is a drop. */
export type Observation = { measure: Measure; seriesId: SeriesId; watch: SeriesWatch } & (
  | { kind: 'charted'; value: number; verdict: Verdict }
  | { kind: 'repeat'; value: number; verdict: Verdict | null }
  | { kind: 'skipped' }
);

export type SameDay = (a: number, b: number) => boolean;

const isUntestable = ({ conditions }: Session, id: SeriesId) =>
  Boolean(conditions && 'untestable' in conditions && conditions.untestable?.some((side) => side === id));

/** A lower score later the same day does not take back a high one. */
function highRun({ rule }: Measure, before: Run | null, { value, at }: Reading, isRepeat: boolean): Run | null {
  if (isRepeat && before) return before;
  return value >= (rule.helpFrom ?? Infinity) ? extended(before, at) : null;
}

export const isJudged = ({ rule }: Measure): boolean => rule.source !== 'none';

/** Takes a task's next session, in order of time, into its watch. */
export function observe(
  task: TaskWatch,
  { session, at }: Timed,
  isSameDay: SameDay,
  measures = followedMeasures(session.taskType),
): Observation[] {
  if (wasUnable(session)) task.unable = extended(task.unable, at);
  if (session.status !== 'completed') return [];
  task.unable = null;
  const [scale, setupKey] = [scaleOf(session), setupKeyOf(session)];

  return measures.flatMap((measure) =>
    measure.series.flatMap(({ id: seriesId, read }): Observation | [] => {
      const key = `${measure.id} ${seriesId}`;
      const known = task.series[key]?.scale === scale ? task.series[key] : undefined;
      const value = read(session);
      if (value === undefined) {
        if (!known || isSameDay(known.skipped?.at ?? known.state.model.at, at)) return [];
        known.skipped = { ...extended(known.skipped, at), at, isForGood: isUntestable(session, seriesId) };
        return { kind: 'skipped', measure, seriesId, watch: known };
      }

      const reading = { value, at, setupKey };
      const isRepeat = known !== undefined && isSameDay(known.state.model.at, at);
      const high = highRun(measure, known?.high ?? null, reading, isRepeat);
      const watch = { scale, state: known?.state ?? startSeries(measure, reading), skipped: null, high };
      task.series[key] = watch;
      const seen = { measure, seriesId, watch, value };
      if (!known) return { ...seen, kind: 'charted', verdict: firstVerdict(measure) };
      return isRepeat
        ? { ...seen, kind: 'repeat', verdict: judgeRepeat(measure, watch.state, reading) }
        : { ...seen, kind: 'charted', verdict: judge(measure, watch.state, reading) };
    }),
  );
}
