import type { Measure } from '../measures';
import { clamp, mean, sum } from '../statistics';

/** The numbers behind "usual" and "changed". docs/reading-change.md gives their effect in simulation. */
export const RULE = {
  /** Results that set the usual level: fewer while practice still lifts it, or it would lag behind. */
  levelWindow: 24,
  climbingWindow: 8,
  climbingStandardErrors: 3,
  noiseWindow: 32,
  /** The usual range spans this many noise SDs each way. */
  rangeSds: 2,
  /** A change must be this many standard errors large, by the person's own noise. */
  standardErrors: 2.7,
  /** However steady the person, results are not confirmed as a change on a noise below this share of the published size. */
  leastNoiseShare: 0.61,
  /** Until a person's own noise is known, it is taken as this share of the published size, worth so many results. */
  assumedNoiseShare: 0.4,
  assumedNoiseWeight: 3,
  /** A result so many noise SDs out is stray: it can be a large drop, and enters the reference no further out. */
  straySds: 3,
  /** Without its furthest result, a run must still reach this share of the threshold. */
  agreementShare: 0.7,
};

export interface Reference {
  level: number;
  /** The SD of one result around the level. */
  noise: number;
  count: number;
}

/** A result as it was, and as it enters the reference. */
export interface Reined {
  value: number;
  reined: number;
}

export interface UsualRange {
  low: number;
  high: number;
}

export function publishedSize({ realChange }: Measure, level: number): number | undefined {
  if (!realChange) return undefined;
  return 'points' in realChange ? realChange.points : realChange.fraction * level;
}

export const reinedOf = (results: readonly Reined[]): number[] => results.map(({ reined }) => reined);

/** Two strays on one side are reined in to the same place, which would pass for no noise at all. */
function stepBetween(a: Reined, b: Reined): number {
  const strayTogether = (a.value - a.reined) * (b.value - b.reined) > 0;
  return strayTogether ? b.value - a.value : b.reined - a.reined;
}

/** From successive differences, which a slow trend hardly widens. */
function noiseOf(measure: Measure, results: readonly Reined[]): number {
  const variances = results.slice(1).map((result, index) => stepBetween(results[index] ?? result, result) ** 2 / 2);
  const assumedNoise = RULE.assumedNoiseShare * (publishedSize(measure, mean(reinedOf(results))) ?? 0);
  const weight = measure.realChange ? RULE.assumedNoiseWeight : 0;
  const noise = Math.sqrt((sum(variances) + weight * assumedNoise ** 2) / (variances.length + weight));
  return Math.max(noise, 0.5 / 10 ** measure.decimals);
}

function isClimbing(measure: Measure, values: readonly number[], noise: number): boolean {
  if (!measure.risesWithPractice || values.length <= RULE.climbingWindow) return false;
  const half = Math.floor(values.length / 2);
  const shift = mean(values.slice(-half)) - mean(values.slice(0, half));
  const standardError = noise * Math.sqrt(2 / half);
  return directionOf(measure, shift) === 'better' && Math.abs(shift) > RULE.climbingStandardErrors * standardError;
}

/** Null while there are too few results. */
export function referenceOf(measure: Measure, results: readonly Reined[]): Reference | null {
  if (results.length < (measure.realChange ? 3 : 4)) return null;
  const noise = noiseOf(measure, results.slice(-RULE.noiseWindow));
  const recent = reinedOf(results.slice(-RULE.levelWindow));
  const level = mean(isClimbing(measure, recent, noise) ? recent.slice(-RULE.climbingWindow) : recent);
  return { level, noise, count: recent.length };
}

export function usualRange({ highest = Infinity }: Measure, { level, noise, count }: Reference): UsualRange {
  const reach = RULE.rangeSds * noise * Math.sqrt(1 + 1 / count);
  return { low: Math.max(0, level - reach), high: Math.min(highest, level + reach) };
}

/** The lowest and highest scores inside a range, so that the numbers shown agree with the verdict. */
export function scoresWithin({ decimals }: Measure, { low, high }: UsualRange): UsualRange {
  const scale = 10 ** decimals;
  return { low: Math.ceil(low * scale) / scale, high: Math.floor(high * scale) / scale };
}

export const reinedIn = (value: number, { level, noise }: Reference): number =>
  clamp(value, level - RULE.straySds * noise, level + RULE.straySds * noise);

/** How far the mean of `count` results must lie from the reference. Infinite for a measure with no published size. */
export function changeThreshold(measure: Measure, reference: Reference, count: number): number {
  const size = publishedSize(measure, reference.level) ?? Infinity;
  const errorPerSd = Math.sqrt(1 / count + 1 / reference.count);
  return count === 1
    ? Math.max(size, RULE.straySds * errorPerSd * reference.noise)
    : RULE.standardErrors * errorPerSd * Math.max(reference.noise, RULE.leastNoiseShare * size);
}

/** True when a run has moved beyond the threshold and does not owe that to its one furthest result. */
export function hasMoved(measure: Measure, reference: Reference, run: readonly number[]): boolean {
  const threshold = changeThreshold(measure, reference, run.length);
  const shift = mean(run) - reference.level;
  if (Math.abs(shift) < threshold) return false;
  const distances = run.map((value) => (value - reference.level) * Math.sign(shift)).sort((a, b) => a - b);
  return mean(distances.slice(0, -1)) >= threshold * RULE.agreementShare;
}

export type Direction = 'worse' | 'better';

export const directionOf = ({ better }: Measure, shift: number): Direction =>
  shift > 0 === (better === 'higher') ? 'better' : 'worse';
