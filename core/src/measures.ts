import { HANDS } from './dexterity/schema';
import { isSessionOf, type Session, type SessionOf } from './session/schema';
import type { TaskType } from './tasks';
import { EYES, LETTERS_PER_LINE, LINE_COUNT, type Contrast } from './vision/schema';

export type MeasureId =
  | 'steps'
  | 'cadence'
  | 'speed'
  | 'pinches'
  | 'pinchTime'
  | 'correct'
  | 'errors'
  | 'lettersFull'
  | 'lettersLow'
  | 'lettersFaint'
  | 'fatigue'
  | 'mood';
export type SeriesId = 'all' | 'dominant' | 'nonDominant' | 'right' | 'left' | 'subA' | 'subB';
export type Unit = 'steps' | 'stepsPerMin' | 'metresPerS' | 'pinches' | 'ms' | 'answers' | 'letters' | 'points';

export interface Series {
  id: SeriesId;
  /** Undefined where the session did not measure it, such as a skipped hand or eye. */
  read: (session: Session) => number | undefined;
}

export interface Measure {
  id: MeasureId;
  taskType: TaskType;
  unit: Unit;
  decimals: number;
  better: 'higher' | 'lower';
  /** The published size of a real change. Measures without one show a usual range only. */
  realChange?: { points: number } | { fraction: number };
  /** The top of the scale, where it has one. */
  highest?: number;
  /** A chart's y axis covers at least this much, so that a trivial change looks trivial. */
  minChartSpan: number;
  /** So many first results are marked as learning. */
  learningResults: number;
  /** Practice lifts these scores for dozens of repeats, so a gain is never confirmed as a change. */
  risesWithPractice: boolean;
  series: Series[];
}

const PRACTICE: Record<TaskType, Pick<Measure, 'learningResults' | 'risesWithPractice'>> = {
  walk: { learningResults: 1, risesWithPractice: false },
  dexterity: { learningResults: 4, risesWithPractice: true },
  cognition: { learningResults: 4, risesWithPractice: true },
  vision: { learningResults: 1, risesWithPractice: false },
  fatigueQ: { learningResults: 0, risesWithPractice: false },
  moodQ: { learningResults: 0, risesWithPractice: false },
};

function seriesOf<Task extends TaskType, Id extends SeriesId>(
  taskType: Task,
  ids: readonly Id[],
  read: (session: SessionOf<Task>, id: Id) => number | null | undefined,
): Pick<Measure, 'taskType' | 'series' | 'learningResults' | 'risesWithPractice'> {
  const series = ids.map((id) => ({
    id,
    read: (session: Session) => (isSessionOf(taskType, session) ? (read(session, id) ?? undefined) : undefined),
  }));
  return { taskType, series, ...PRACTICE[taskType] };
}

const ONE = ['all'] as const;

const letters = (id: MeasureId, contrast: Contrast): Measure => ({
  id,
  unit: 'letters',
  decimals: 0,
  better: 'higher',
  realChange: { points: 7 },
  highest: LINE_COUNT * LETTERS_PER_LINE,
  minChartSpan: 30,
  ...seriesOf(
    'vision',
    EYES,
    ({ results }, eye) => results.find((row) => row.eye === eye && row.contrast === contrast)?.correctLetters,
  ),
});

/** Every number that is shown, charted or exported. A task's first measure leads. */
export const MEASURES: readonly Measure[] = [
  {
    id: 'steps',
    minChartSpan: 100,
    unit: 'steps',
    decimals: 0,
    better: 'higher',
    realChange: { fraction: 0.2 },
    ...seriesOf('walk', ONE, ({ results: [row] }) => row?.steps),
  },
  {
    id: 'cadence',
    minChartSpan: 50,
    unit: 'stepsPerMin',
    decimals: 1,
    better: 'higher',
    ...seriesOf('walk', ONE, ({ results: [row] }) => row?.cadence),
  },
  {
    id: 'speed',
    minChartSpan: 0.6,
    unit: 'metresPerS',
    decimals: 2,
    better: 'higher',
    ...seriesOf('walk', ONE, ({ results: [row] }) => row?.speedMs),
  },
  {
    id: 'pinches',
    minChartSpan: 16,
    unit: 'pinches',
    decimals: 0,
    better: 'higher',
    ...seriesOf('dexterity', HANDS, ({ results }, hand) => results.find((row) => row.hand === hand)?.pinches),
  },
  {
    id: 'pinchTime',
    minChartSpan: 800,
    unit: 'ms',
    decimals: 0,
    better: 'lower',
    ...seriesOf('dexterity', HANDS, ({ results }, hand) => results.find((row) => row.hand === hand)?.meanMs),
  },
  {
    id: 'correct',
    minChartSpan: 30,
    unit: 'answers',
    decimals: 0,
    better: 'higher',
    realChange: { points: 8 },
    ...seriesOf('cognition', ONE, ({ results: [row] }) => row?.correct),
  },
  {
    id: 'errors',
    minChartSpan: 10,
    unit: 'answers',
    decimals: 0,
    better: 'lower',
    ...seriesOf('cognition', ONE, ({ results: [row] }) => row?.errors),
  },
  letters('lettersFull', 1),
  letters('lettersLow', 0.025),
  letters('lettersFaint', 0.0125),
  {
    id: 'fatigue',
    highest: 84,
    minChartSpan: 40,
    unit: 'points',
    decimals: 0,
    better: 'lower',
    ...seriesOf('fatigueQ', ONE, ({ results: [row] }) => row?.total),
  },
  {
    id: 'mood',
    highest: 21,
    minChartSpan: 21,
    unit: 'points',
    decimals: 0,
    better: 'lower',
    ...seriesOf('moodQ', ['subA', 'subB'], ({ results: [row] }, subscale) => row?.[subscale]),
  },
];

export const measuresOf = (taskType: TaskType): Measure[] =>
  MEASURES.filter((measure) => measure.taskType === taskType);
