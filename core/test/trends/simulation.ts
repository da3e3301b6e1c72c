import { MEASURES, type MeasureId } from '../../src/measures';
import { normal, seededRandom, type Random } from '../../src/random';
import { verdictsOf } from '../../src/trends/replay';
import type { Verdict } from '../../src/trends/verdict';

/** A typical person's level, the SD of their results at a level, and the days between tests. */
export const ORDINARY = {
  correct: { level: 50, sdAt: () => 3, everyDays: 7 },
  steps: { level: 200, sdAt: (level: number) => 0.07 * level, everyDays: 7 },
  pinches: { level: 24, sdAt: (level: number) => 0.12 * level, everyDays: 7 },
  lettersLow: { level: 35, sdAt: () => 2.5, everyDays: 28 },
  fatigue: { level: 30, sdAt: () => 5, everyDays: 28 },
  mood: { level: 5, sdAt: () => 1.5, everyDays: 28 },
} satisfies Partial<Record<MeasureId, unknown>>;

/** The true score at a test, counted from 0, given the usual level. */
export type Course = (level: number, test: number) => number;

export const steady: Course = (level) => level;
/** Rises by 41% of the first score, most of it within two dozen repeats. */
export const practising: Course = (level, test) => level * (1 + 0.41 * (1 - Math.exp(-test / 12)));
/** Loses 10 points in 52 tests. */
export const declining: Course = (level, test) => level - (10 * test) / 51;

export interface Cohort {
  measureId: keyof typeof ORDINARY;
  seed: number;
  course?: Course;
  noiseSd?: number;
  /** How far one test's noise goes with that of the test before. */
  correlation?: number;
  patients?: number;
  /** A year's worth, unless given. */
  tests?: number;
}

function noiseOf(random: Random, tests: number, correlation: number): number[] {
  let noise = normal(random, 0, 1);
  return Array.from(
    { length: tests },
    () => (noise = normal(random, correlation * noise, Math.sqrt(1 - correlation ** 2))),
  );
}

/** The percentage of simulated patients whose verdicts pass a test. */
export function percentOf(cohort: Cohort, passes: (verdicts: Verdict[]) => boolean): number {
  const { level, sdAt, everyDays } = ORDINARY[cohort.measureId];
  const { course = steady, correlation = 0, patients = 2000, tests = Math.floor(365 / everyDays) } = cohort;
  const measure = MEASURES.find(({ id }) => id === cohort.measureId)!;
  const random = seededRandom(cohort.seed);
  const days = Array.from({ length: tests }, (_, test) => test * everyDays);
  const passing = Array.from({ length: patients }).filter(() => {
    const values = noiseOf(random, tests, correlation).map((noise, test) => {
      const truth = course(level, test);
      return Math.max(0, Math.round(truth + noise * (cohort.noiseSd ?? sdAt(truth))));
    });
    return passes(verdictsOf({ measure, days, values }));
  });
  return (100 * passing.length) / patients;
}

export const confirmedInYearPct = (cohort: Cohort): number =>
  percentOf(cohort, (verdicts) => verdicts.some(({ confirmed }) => confirmed));

export const markedInYearPct = (cohort: Cohort): number =>
  percentOf(cohort, (verdicts) => verdicts.some(({ marked }) => marked));

/** The cohort with its scores moved `by` so much from one test on, and followed for so many `results`. */
export function withStep({ course = steady, ...cohort }: Cohort, by: number, onset: number, results: number): Cohort {
  return { ...cohort, tests: onset + results, course: (level, test) => course(level, test) + (test >= onset ? by : 0) };
}

/** A step in mid-year that is confirmed as a worsening by one of its first four results. */
export function stepFoundPct(cohort: Cohort, by: number): number {
  const onset = Math.floor(182 / ORDINARY[cohort.measureId].everyDays);
  return percentOf(withStep(cohort, by, onset, 4), (verdicts) =>
    verdicts.slice(onset).some(({ confirmed }) => confirmed === 'worse'),
  );
}
