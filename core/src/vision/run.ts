import type { Flag } from '../session/flags';
import type { Outcome } from '../session/lifecycle';
import { chartStep, startLine, type LineScores } from './chart';
import type { Letter } from './letters';
import { countCorrect, drawLetters, emptyEntry, pressKey, type KeyPress, type LineEntry } from './line';
import {
  ANSWER_MODES,
  CHARTS,
  isSameChart,
  LINE_COUNT,
  type AnswerMode,
  type ChartId,
  type Eye,
  type FinishedChart,
} from './schema';
import { slipRate, type EasyTally } from './slips';

export interface VisionPlan {
  seed: number;
  pointsPerMm: number;
  linesShown: number;
  /** The charts of earlier tests, newest first. */
  earlier: readonly (ChartId & EasyTally & { correctLetters: number })[];
  /** Eyes that the patient has said can never be tested. */
  untestable: readonly Eye[];
  /** Charts finished in an attempt that was broken off. */
  carried: readonly FinishedChart[];
}

export interface Reading {
  chart: ChartId;
  line: number;
  letters: Letter[];
  entry: LineEntry;
  scores: LineScores;
  modes: readonly AnswerMode[];
  brightnessForced: boolean;
}

export interface VisionRun {
  plan: VisionPlan;
  finished: readonly FinishedChart[];
  skipped: readonly Eye[];
  /** Those of the skipped eyes that can never be tested. */
  untestable: readonly Eye[];
  /** Null during the rest before a chart, and at the end. */
  reading: Reading | null;
}

type VisionEvent =
  | { type: 'showChart'; atMs: number }
  | { type: 'skipEye'; always?: boolean }
  | ({ type: 'key'; brightnessForced: boolean } & KeyPress);

export const beginRun = (plan: VisionPlan): VisionRun => ({
  plan,
  finished: plan.carried,
  skipped: plan.untestable,
  untestable: plan.untestable,
  reading: null,
});

const chartsLeft = ({ finished, skipped }: VisionRun) =>
  CHARTS.filter((chart) => !skipped.includes(chart.eye) && !finished.some((done) => isSameChart(done, chart)));

/** The chart being read or about to be. Undefined when the test is over. */
export const currentChart = (run: VisionRun): ChartId | undefined => chartsLeft(run)[0];

function commonest(modes: readonly AnswerMode[]): AnswerMode {
  const uses = (mode: AnswerMode) => modes.filter((used) => used === mode).length;
  return ANSWER_MODES.reduce((best, mode) => (uses(mode) > uses(best) ? mode : best));
}

function moveOn(run: VisionRun, reading: Omit<Reading, 'line' | 'letters'>): VisionRun {
  const { seed, pointsPerMm, linesShown, earlier } = run.plan;
  const { chart, brightnessForced } = reading;
  const lastScore = earlier.find((last) => isSameChart(last, chart))?.correctLetters;
  const step = chartStep(reading.scores, startLine(lastScore, linesShown), linesShown);
  if ('line' in step) {
    const letters = drawLetters(seed + CHARTS.indexOf(chart) * LINE_COUNT + step.line);
    return { ...run, reading: { ...reading, line: step.line, letters } };
  }
  const done = { ...chart, ...step, answeredBy: commonest(reading.modes), pointsPerMm, linesShown, brightnessForced };
  return { ...run, finished: [...run.finished, done], reading: null };
}

function afterKey(run: VisionRun, reading: Reading, press: KeyPress, forcedNow: boolean): VisionRun {
  const entry = pressKey(reading.entry, press);
  const brightnessForced = reading.brightnessForced && forcedNow;
  if (!entry.handedIn) return { ...run, reading: { ...reading, entry, brightnessForced } };
  return moveOn(run, {
    chart: reading.chart,
    entry: emptyEntry(press.atMs),
    scores: { ...reading.scores, [reading.line]: countCorrect(entry, reading.letters) },
    modes: [...reading.modes, ...entry.answers.map(({ by }) => by)],
    brightnessForced,
  });
}

export function stepRun(run: VisionRun, event: VisionEvent): VisionRun {
  if (run.reading) return event.type === 'key' ? afterKey(run, run.reading, event, event.brightnessForced) : run;
  const chart = currentChart(run);
  if (!chart) return run;
  if (event.type === 'showChart') {
    return moveOn(run, { chart, entry: emptyEntry(event.atMs), scores: {}, modes: [], brightnessForced: true });
  }
  if (event.type !== 'skipEye') return run;
  const untestable = event.always ? [...run.untestable, chart.eye] : run.untestable;
  return { ...run, skipped: [...run.skipped, chart.eye], untestable };
}

/** Null until the test is over. It has no results if both eyes were skipped. */
export function visionOutcome(run: VisionRun): Outcome<'vision'> | null {
  if (currentChart(run)) return null;
  const { pointsPerMm, linesShown, carried, earlier } = run.plan;
  const charts = CHARTS.flatMap((chart) => run.finished.filter((done) => isSameChart(done, chart)));
  const raised: [Flag, boolean][] = [
    ['eyeSkipped', run.skipped.length > run.untestable.length],
    ['brightnessNotForced', charts.some((chart) => !chart.brightnessForced)],
    ['screenLimitReached', linesShown < LINE_COUNT && charts.some((chart) => chart.ranOutOfLines)],
    ['chartsCarriedOver', carried.length > 0],
  ];
  const slips = slipRate(charts, earlier);
  const leftOut = run.untestable.length > 0 && { untestable: [...run.untestable] };
  return {
    conditions: { answeredBy: commonest(charts.map((chart) => chart.answeredBy)), pointsPerMm, linesShown, ...leftOut },
    results: charts.map(({ eye, contrast, correctLetters, creditedLetters = 0, easyLetters, easySlips }) => ({
      eye,
      contrast,
      correctLetters: correctLetters - Math.round(creditedLetters * slips),
      easyLetters,
      easySlips,
    })),
    flags: raised.filter(([, isRaised]) => isRaised).map(([flag]) => flag),
  };
}
