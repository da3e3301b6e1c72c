import { DAY_MS } from '../../calendar';
import { meaningfulSize, type ChangeRule } from '../../task/changeRule';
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
  /** When its first result was taken, and the level before that. */
  since: number;
  from: number;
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

const LONGEST_STEP_RESULTS = 8;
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
  /** The SD of the next score around `estimate.level`. */
  sd: number;
}

const noiseVarianceAt = (rule: ChangeRule, { variance }: Noise, level: number, least: number) =>
  Math.max(variance, least ** 2) * meaningfulSize(rule, level) ** 2;

export function forecastOf(rule: ChangeRule, model: LevelModel, at: number): Forecast {
  const { practice = 0 } = rule;
  const days = (at - model.at) / DAY_MS;
  const faded = (fadedShare(days) * model.practised * Math.abs(model.estimate.level) * practice) / (1 + practice);
  const estimate = predicted(rule, model.estimate, days, faded);
  const noiseVariance = noiseVarianceAt(rule, model.noise, estimate.level, LEAST_NOISE_SHARE * rule.noise);
  return { at, days, faded, estimate, sd: Math.sqrt(estimate.levelVariance + noiseVariance) };
}

function newRival(rule: ChangeRule, from: number, { at, estimate }: Forecast, score: number): Step {
  const size = meaningfulSize(rule, estimate.level);
  const sign = score < estimate.level ? -1 : 1;
  const beyond = Math.max(0, Math.abs(score - estimate.level) - size);
  const levelVariance = estimate.levelVariance + Math.max(MODEL.stepSpread * size, beyond) ** 2;
  const stepped = { ...estimate, level: estimate.level + sign * size, levelVariance };
  return { sign, since: at, from, results: 0, logRatio: 0, estimate: stepped };
}

/** The model after one more score, and the step that this score proves, if any. */
export function withScore(rule: ChangeRule, model: LevelModel, forecast: Forecast, score: number) {
  const { at, days, faded } = forecast;
  const size = meaningfulSize(rule, forecast.estimate.level);
  const take = (estimate: Estimate) =>
    updated(estimate, score, noiseVarianceAt(rule, model.noise, estimate.level, MODEL.leastStepNoise), size);

  const steady = take(forecast.estimate);
  const rivals = [
    ...model.rivals.map((rival) => ({ ...rival, estimate: predicted(rule, rival.estimate, days, faded) })),
    newRival(rule, model.estimate.level, forecast, score),
  ]
    .map((rival): Step => {
      const { estimate, logLikelihood } = take(rival.estimate);
      const logRatio = rival.logRatio + logLikelihood - steady.logLikelihood;
      return { ...rival, estimate, logRatio, results: rival.results + 1 };
    })
    .filter(({ logRatio, results }) => logRatio > 0 && results <= LONGEST_STEP_RESULTS)
    .sort((a, b) => b.logRatio - a.logRatio);

  const step = rivals.find(({ logRatio, results }) => logRatio >= MODEL.acceptAt && results > 1);
  const kept = model.practised * (1 - fadedShare(days));
  const next: LevelModel = {
    at,
    estimate: (step ?? steady).estimate,
    noise: step ? model.noise : withResidual(model.noise, (score - forecast.estimate.level) / forecast.sd),
    practised: kept + MODEL.practiceRate * (1 - kept),
    rivals: step ? [] : rivals,
  };
  return { model: next, step };
}

/** The fall that the newest results point to, while they do not yet prove it. */
export const suspectedFall = ({ rivals }: LevelModel): Step | undefined =>
  rivals.find(({ sign, logRatio }) => sign < 0 && logRatio >= MODEL.suspectAt);
