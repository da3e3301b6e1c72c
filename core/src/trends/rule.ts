import type { Measure } from '../measures';
import { clamp, mean, sum } from '../statistics';

/** The numbers behind "usual" and "changed". docs/reading-change.md gives their effect in simulation. */
export const RULE = {
  /** Results that set the usual level, and the person's own noise. */
  levelWindow: 16,
  noiseWindow: 32,
  /** The usual range spans this many noise SDs each way. */
  rangeSds: 2,
  /** A change must be this many standard errors large. */
  standardErrors: 3.1,
  /** A run of n results must also move by this times the published size, over the root of n. */
  sizeFactor: 1.55,
  /** Until a person's own noise is known, it is taken as this share of the published size, worth so many results. */
  assumedNoiseShare: 0.4,
  assumedNoiseWeight: 12,
  /** A stray result enters the reference no further out than this many noise SDs. */
  straySds: 3,
};

export interface Reference {
  level: number;
  /** The SD of one result around the level. */
  noise: number;
  count: number;
}

export interface UsualRange {
  low: number;
  centre: number;
  high: number;
}

export function publishedSize({ realChange }: Measure, level: number): number | undefined {
  if (!realChange) return undefined;
  return 'points' in realChange ? realChange.points : realChange.fraction * level;
}

/** Null while there are too few results. Noise comes from successive differences, which a slow trend hardly widens. */
export function referenceOf(measure: Measure, values: readonly number[]): Reference | null {
  if (values.length < (measure.realChange ? 3 : 4)) return null;
  const recent = values.slice(-RULE.levelWindow);
  const level = mean(recent);
  const noisy = values.slice(-RULE.noiseWindow);
  const variances = noisy.slice(1).map((value, index) => (value - (noisy[index] ?? value)) ** 2 / 2);
  const assumedNoise = RULE.assumedNoiseShare * (publishedSize(measure, level) ?? 0);
  const weight = measure.realChange ? RULE.assumedNoiseWeight : 0;
  const noise = Math.sqrt((sum(variances) + weight * assumedNoise ** 2) / (variances.length + weight));
  return { level, noise: Math.max(noise, 0.5 / 10 ** measure.decimals), count: recent.length };
}

/** Rounded to the measure's precision, so that the numbers shown are the numbers compared. */
export function usualRange({ decimals, highest = Infinity }: Measure, { level, noise, count }: Reference): UsualRange {
  const reach = RULE.rangeSds * noise * Math.sqrt(1 + 1 / count);
  const scale = 10 ** decimals;
  return {
    low: Math.max(0, Math.round((level - reach) * scale) / scale),
    centre: level,
    high: Math.min(highest, Math.round((level + reach) * scale) / scale),
  };
}

export const reinedIn = (value: number, { level, noise }: Reference): number =>
  clamp(value, level - RULE.straySds * noise, level + RULE.straySds * noise);

/** How far the mean of `count` results must lie from the reference. Infinite for a measure with no published size. */
export function changeThreshold(measure: Measure, reference: Reference, count: number): number {
  const size = publishedSize(measure, reference.level) ?? Infinity;
  const standardError = reference.noise * Math.sqrt(1 / count + 1 / reference.count);
  const sizeShare = count === 1 ? 1 : RULE.sizeFactor / Math.sqrt(Math.min(count, 4));
  return Math.max(size * sizeShare, RULE.standardErrors * standardError);
}

/** True when a run has moved beyond the threshold and does not owe that to its one furthest result. */
export function hasMoved(measure: Measure, reference: Reference, run: readonly number[]): boolean {
  const threshold = changeThreshold(measure, reference, run.length);
  const shift = mean(run) - reference.level;
  if (Math.abs(shift) < threshold) return false;
  const distances = run.map((value) => (value - reference.level) * Math.sign(shift)).sort((a, b) => a - b);
  return mean(distances.slice(0, -1)) >= threshold * 0.7;
}

export type Direction = 'worse' | 'better';

export const directionOf = ({ better }: Measure, shift: number): Direction =>
  shift > 0 === (better === 'higher') ? 'better' : 'worse';
