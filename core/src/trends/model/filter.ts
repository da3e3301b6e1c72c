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

/** The person's own noise: a variance in meaningful sizes, and the number of results that it rests on. */
export interface Noise {
  variance: number;
  results: number;
}

export const populationNoise = (rule: ChangeRule): Noise => ({
  variance: rule.noise ** 2,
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
function strayDensity(surprise: number, size: number): number {
  const spread = MODEL.straySpread * size;
  const share = surprise < 0 ? MODEL.strayLow : MODEL.strayHigh;
  return (2 * share) / (Math.PI * spread * (1 + (surprise / spread) ** 2));
}

/** Takes in a score as far as it is likely not to be a stray, and says how well the estimate foresaw it. */
export function updated(estimate: Estimate, score: number, noiseVariance: number, size: number) {
  const { level, gain, levelVariance, gainVariance, covariance } = estimate;
  const surprise = score - level;
  const variance = levelVariance + noiseVariance;
  const ordinary = (1 - MODEL.strayLow - MODEL.strayHigh) * normalDensity(surprise, variance);
  const density = ordinary + strayDensity(surprise, size);
  const weight = ordinary / density / variance;
  return {
    logLikelihood: Math.log(density),
    estimate: {
      level: level + weight * levelVariance * surprise,
      gain: gain + weight * covariance * surprise,
      levelVariance: levelVariance - weight * levelVariance ** 2,
      gainVariance: gainVariance - weight * covariance ** 2,
      covariance: covariance - weight * levelVariance * covariance,
    } satisfies Estimate,
  };
}

/** A stray counts as no more than so many SDs, as in Huber's estimate of scale. */
const NOISE_CLIP_SDS = 2.5;

/** `sds` is how far a result lay from its prediction, in predictive SDs. */
export function withResidual({ variance, results }: Noise, sds: number): Noise {
  const seen = variance * Math.min(Math.abs(sds), NOISE_CLIP_SDS) ** 2;
  return {
    variance: (results * variance + seen) / (results + 1),
    results: Math.min(results + 1, MODEL.noiseMemoryResults),
  };
}
