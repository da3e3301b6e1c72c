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

export interface VisionPlan {
  seed: number;
  pointsPerMm: number;
  linesShown: number;
  lastScores: readonly (ChartId & { correctLetters: number })[];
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
  /** Null during the rest before a chart, and at the end. */
  reading: Reading | null;
}

export type VisionEvent =
  { type: 'showChart'; atMs: number } | { type: 'skipEye' } | ({ type: 'key'; brightnessForced: boolean } & KeyPress);

export const beginRun = (plan: VisionPlan): VisionRun => ({ plan, finished: plan.carried, skipped: [], reading: null });

const chartsLeft = ({ finished, skipped }: VisionRun) =>
  CHARTS.filter((chart) => !skipped.includes(chart.eye) && !finished.some((done) => isSameChart(done, chart)));

/** The chart being read or about to be. Undefined when the test is over. */
export const currentChart = (run: VisionRun): ChartId | undefined => chartsLeft(run)[0];

/** A test with no chart at all would have no result. */
export const canSkipEye = (run: VisionRun): boolean =>
  run.finished.length > 0 || chartsLeft(run).some((chart) => chart.eye !== currentChart(run)?.eye);

function commonest(modes: readonly AnswerMode[]): AnswerMode {
  const uses = (mode: AnswerMode) => modes.filter((used) => used === mode).length;
  return ANSWER_MODES.reduce((best, mode) => (uses(mode) > uses(best) ? mode : best));
}

function moveOn(run: VisionRun, reading: Omit<Reading, 'line' | 'letters'>): VisionRun {
  const { seed, pointsPerMm, linesShown, lastScores } = run.plan;
  const { chart, brightnessForced } = reading;
  const lastScore = lastScores.find((last) => isSameChart(last, chart))?.correctLetters;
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
  return event.type === 'skipEye' && canSkipEye(run) ? { ...run, skipped: [...run.skipped, chart.eye] } : run;
}

/** Null until the test is over. */
export function visionOutcome(run: VisionRun): Outcome<'vision'> | null {
  if (currentChart(run)) return null;
  const { pointsPerMm, linesShown, carried } = run.plan;
  const charts = CHARTS.flatMap((chart) => run.finished.filter((done) => isSameChart(done, chart)));
  const raised: [Flag, boolean][] = [
    ['eyeSkipped', run.skipped.length > 0],
    ['brightnessNotForced', charts.some((chart) => !chart.brightnessForced)],
    ['screenLimitReached', linesShown < LINE_COUNT && charts.some((chart) => chart.ranOutOfLines)],
    ['chartsCarriedOver', carried.length > 0],
  ];
  return {
    conditions: { answeredBy: commonest(charts.map((chart) => chart.answeredBy)), pointsPerMm, linesShown },
    results: charts.map(({ eye, contrast, correctLetters }) => ({ eye, contrast, correctLetters })),
    flags: raised.filter(([, isRaised]) => isRaised).map(([flag]) => flag),
  };
}
