import { meaningfulSize, type ChangeRule } from '../../task/changeRule';
import { MODEL } from './settings';

// A Kalman filter on two states: a level that wanders with time, and the gain that practice has yet to bring.
// Noise is a contaminated normal whose scale is learnt. Scores are turned so that higher is always better.

export interface Estimate {
  level: number;
  gain: number;
  levelVariance: number;
  gainVariance: number;
  covariance: number;
}

/** The person's own noise, as variances in meaningful sizes, and the number of results that it rests on. */
export interface Noise {
  /** Of results that are not strays. Steps are judged by it. */
  ordinary: number;
  /** Of all results below the level, and of all above it. They set the edges of the usual range. */
  below: number;
  above: number;
  /** The share of results that are one-off lows. */
  lows: number;
  results: number;
}

export const populationNoise = ({ noise }: ChangeRule): Noise => ({
  ordinary: noise ** 2,
  below: noise ** 2,
  above: noise ** 2,
  lows: MODEL.strayLow,
  results: MODEL.noisePriorResults,
});

export function firstEstimate(rule: ChangeRule, score: number): Estimate {
  const size = meaningfulSize(rule, score);
  const gain = (rule.practice ?? 0) * Math.abs(score);
  return { level: score, gain, levelVariance: (rule.noise * size) ** 2, gainVariance: gain ** 2, covariance: 0 };
}

/** The share of what was practised that a break of so many days takes away. */
export const fadedShare = (days: number): number => 1 - Math.exp(-Math.max(0, days - MODEL.breakDays) / MODEL.fadeDays);

/** Moves on by one result's practice and by `days` of drift. What has `faded` can be won back. */
export function predicted(rule: ChangeRule, estimate: Estimate, days: number, faded: number): Estimate {
  const { level, gain, levelVariance, gainVariance, covariance } = estimate;
  const [won, left] = [MODEL.practiceRate, 1 - MODEL.practiceRate];
  const driftVariance = ((MODEL.drift * meaningfulSize(rule, level)) ** 2 * days) / 7;
  return {
    level: level + won * gain - faded,
    gain: left * gain + faded,
    levelVariance: levelVariance + 2 * won * covariance + won ** 2 * gainVariance + driftVariance + faded ** 2,
    gainVariance: left ** 2 * gainVariance + faded ** 2,
    covariance: left * (covariance + won * gainVariance) - faded ** 2,
  };
}

const normalDensity = (distance: number, variance: number) =>
  Math.exp(-(distance ** 2) / (2 * variance)) / Math.sqrt(2 * Math.PI * variance);

/** Half a Cauchy distribution on each side, so that no result is so far out that it proves anything alone. */
function strayDensity(surprise: number, size: number, lows: number): number {
  const spread = MODEL.straySpread * size;
  const share = surprise < 0 ? lows : MODEL.strayHigh;
  return (2 * share) / (Math.PI * spread * (1 + (surprise / spread) ** 2));
}

/** Takes in a score as far as it is likely not to be a stray, and says how well the estimate foresaw it. */
export function updated(estimate: Estimate, score: number, noiseVariance: number, size: number, lows: number) {
  const { level, gain, levelVariance, gainVariance, covariance } = estimate;
  const surprise = score - level;
  const variance = levelVariance + noiseVariance;
  const ordinary = (1 - lows - MODEL.strayHigh) * normalDensity(surprise, variance);
  const density = ordinary + strayDensity(surprise, size, lows);
  const weight = ordinary / density / variance;
  return {
    trust: ordinary / density,
    logLikelihood: Math.log(density),
    estimate: {
      level: level + weight * levelVariance * surprise,
      gain: Math.max(0, gain + weight * covariance * surprise),
      levelVariance: levelVariance - weight * levelVariance ** 2,
      gainVariance: gainVariance - weight * covariance ** 2,
      covariance: covariance - weight * levelVariance * covariance,
    } satisfies Estimate,
  };
}

/** As in Huber's estimate of scale, a stray counts as no further out than this. */
const NOISE_CLIP_SIZES = 2.5;
/** Lows are rare, so the population's share of them counts for so many results more than its noise does. */
const LOWS_PRIOR_RESULTS = 10;

/** `residual` is in meaningful sizes, and `trust` the chance that the result is no stray. */
export function withResidual({ ordinary, below, above, lows, results }: Noise, residual: number, trust: number): Noise {
  const seen = Math.min(Math.abs(residual), NOISE_CLIP_SIZES) ** 2;
  const onItsSide = (variance: number) => variance + (seen - variance) / ((results + MODEL.noisePriorResults) / 2);
  return {
    ordinary: ordinary + (trust * (seen - ordinary)) / (results + 1),
    below: residual <= 0 ? onItsSide(below) : below,
    above: residual >= 0 ? onItsSide(above) : above,
    lows: lows + ((residual < 0 ? 1 - trust : 0) - lows) / (results + LOWS_PRIOR_RESULTS),
    results: Math.min(results + 1, MODEL.noiseMemoryResults),
  };
}
