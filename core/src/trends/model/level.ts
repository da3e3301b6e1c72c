import { DAY_MS } from '../../calendar';
import { meaningfulSize, type ChangeRule } from '../../task/changeRule';
import { LARGE_SIZES } from '../verdict';
import {
  fadedShare,
  firstEstimate,
  populationNoise,
  predicted,
  updated,
  withResidual,
  type Estimate,
  type Noise,
} from './filter';
import { MODEL } from './settings';

// Beside the filter run its rivals, each of which supposes that the level stepped at one recent result. A rival lives
// while it explains the results better, as in Page's cumulative sum, and takes over once its likelihood ratio is high.

export interface Step {
  /** -1 for a fall. */
  sign: number;
  /** When its first result was taken, and the level and noise before that. */
  since: number;
  from: number;
  noise: Noise;
  results: number;
  logRatio: number;
  estimate: Estimate;
}

export interface LevelModel {
  at: number;
  estimate: Estimate;
  noise: Noise;
  /** The share of the practice gain that has been won. */
  practised: number;
  rivals: Step[];
}

/** A step is proved by up to so many results, and must have moved the level by this many meaningful sizes. */
const STEP = { results: 4, leastSizes: 0.5 };
/** Where practice counts, part of a person's scatter is uneven learning, and only this share is noise in a step. */
const NOISE_SHARE_WITH_PRACTICE = 0.75;
/** Nobody is steadier than this share of the population's noise, whatever a run of equal scores suggests. */
const LEAST_NOISE_SHARE = 0.4;

export const startLevel = (rule: ChangeRule, score: number, at: number): LevelModel => ({
  at,
  estimate: firstEstimate(rule, score),
  noise: populationNoise(rule),
  practised: 0,
  rivals: [],
});

export interface Forecast {
  at: number;
  days: number;
  /** How much of the level a break is expected to have taken. */
  faded: number;
  estimate: Estimate;
  /** The SD of the next score below `estimate.level`, and above it. */
  sd: number;
  sdAbove: number;
}

const noiseVarianceAt = (rule: ChangeRule, variance: number, level: number, least: number) =>
  Math.max(variance, least ** 2) * meaningfulSize(rule, level) ** 2;

export function forecastOf(rule: ChangeRule, model: LevelModel, at: number): Forecast {
  const { practice = 0 } = rule;
  const days = (at - model.at) / DAY_MS;
  const faded = (fadedShare(days) * model.practised * Math.abs(model.estimate.level) * practice) / (1 + practice);
  const estimate = predicted(rule, model.estimate, days, faded);
  // Results that may be the start of a fall must not widen the range that the next one is held against.
  const { below, above } = (suspectedFall(model) ?? model).noise;
  const sdWith = (variance: number) =>
    Math.sqrt(estimate.levelVariance + noiseVarianceAt(rule, variance, estimate.level, LEAST_NOISE_SHARE * rule.noise));
  return { at, days, faded, estimate, sd: sdWith(below), sdAbove: sdWith(above) };
}

function newRival(rule: ChangeRule, model: LevelModel, { at, estimate }: Forecast, score: number): Step {
  const size = meaningfulSize(rule, estimate.level);
  const sign = score < estimate.level ? -1 : 1;
  const beyond = Math.max(0, Math.abs(score - estimate.level) - size);
  const levelVariance = estimate.levelVariance + Math.max(MODEL.stepSpread * size, beyond) ** 2;
  const stepped = { ...estimate, level: estimate.level + sign * size, levelVariance };
  return {
    sign,
    since: at,
    from: model.estimate.level,
    noise: model.noise,
    results: 0,
    logRatio: 0,
    estimate: stepped,
  };
}

/** Fewer results need a higher ratio, as in O'Brien and Fleming's boundary, since bad days come in pairs. */
function isProved(rule: ChangeRule, { sign, from, estimate, results, logRatio }: Step): boolean {
  const sizes = (sign * (estimate.level - from)) / meaningfulSize(rule, from);
  const boundary = sign < 0 && sizes >= LARGE_SIZES ? 1 : STEP.results / results;
  return results > 1 && sizes >= STEP.leastSizes && logRatio >= boundary * (sign < 0 ? MODEL.fallAt : MODEL.riseAt);
}

/** The model after one more score, and the step that this score proves, if any. */
export function withScore(rule: ChangeRule, model: LevelModel, forecast: Forecast, score: number) {
  const { at, days, faded, sd } = forecast;
  const { level, levelVariance } = forecast.estimate;
  const size = meaningfulSize(rule, level);
  const own = model.noise.ordinary * (rule.practice ? NOISE_SHARE_WITH_PRACTICE ** 2 : 1);
  const take = (estimate: Estimate) =>
    updated(estimate, score, noiseVarianceAt(rule, own, estimate.level, rule.noise), size, model.noise.lows);

  const steady = take(forecast.estimate);
  const rivals = [
    ...model.rivals.map((rival) => ({ ...rival, estimate: predicted(rule, rival.estimate, days, faded) })),
    newRival(rule, model, forecast, score),
  ]
    .map((rival): Step => {
      const { estimate, logLikelihood } = take(rival.estimate);
      const logRatio = rival.logRatio + logLikelihood - steady.logLikelihood;
      return { ...rival, estimate, logRatio, results: rival.results + 1 };
    })
    .filter(({ logRatio, results }) => logRatio > 0 && results <= STEP.results)
    .sort((a, b) => b.logRatio - a.logRatio);

  const proved = rivals.find((rival) => isProved(rule, rival));
  // The longest rival crosses its boundary first, but the likeliest one dates the step.
  const step = proved && rivals.find(({ sign, results }) => sign === proved.sign && results > 1);
  // The part of a surprise that comes from not knowing the level is not the person's noise.
  const residual = ((score - level) / size) * Math.sqrt(1 - levelVariance / sd ** 2);
  const kept = model.practised * (1 - fadedShare(days));
  const next: LevelModel = {
    at,
    estimate: (step ?? steady).estimate,
    noise: step?.noise ?? withResidual(model.noise, residual, steady.trust),
    practised: kept + MODEL.practiceRate * (1 - kept),
    rivals: step ? [] : rivals,
  };
  return { model: next, step };
}

/** The fall that the newest results point to, while they do not yet prove it. */
export const suspectedFall = ({ rivals }: LevelModel): Step | undefined =>
  rivals.find(({ sign, logRatio }) => sign < 0 && logRatio >= MODEL.suspectAt);
