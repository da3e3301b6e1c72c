import { DAY_MS } from '../../calendar';
import type { Measure } from '../../measures';
import { median } from '../../statistics';
import { oriented, type Episode } from '../verdict';
import { startLevel, type LevelModel } from './level';
import { firstOffsets, type Offset } from './offsets';

export interface Reading {
  value: number;
  at: number;
  /** Equal for results under the same setup. */
  setupKey: string;
}

/** A level to measure from: as the model's score, and as it was shown under the setup of the time. */
export interface Landmark {
  score: number;
  value: number;
  setupKey: string;
  /** The first of the results that have stayed away from it. */
  leftAt: number | null;
}

/** All that is kept of one series. It is plain JSON, and does not grow with the number of results. */
export interface SeriesState {
  results: number;
  /** Results since the start, a step or a break, on which the present level rests. */
  resultsAtLevel: number;
  model: LevelModel;
  offsets: Offset[];
  recent: Reading[];
  /** The results of the first baseline, while it still takes more. */
  early: Reading[] | null;
  /** `results` counts those up to its last one. */
  baseline: Landmark & { since: number; results: number };
  /** The best level since the last confirmed loss. Slow decline is judged against it. */
  best: Landmark;
  /** The newest episode, and the level that it left. */
  change: { episode: Episode; origin: Landmark } | null;
  /** The deepest of the recent single drops, in meaningful sizes. */
  dip: { at: number; sizes: number } | null;
}

export function startSeries(measure: Measure, reading: Reading): SeriesState {
  const { value, at, setupKey } = reading;
  const first = { score: oriented(measure, value), value, setupKey, leftAt: null };
  return {
    results: 1,
    resultsAtLevel: 1,
    model: startLevel(measure.rule, first.score, at),
    offsets: firstOffsets(setupKey),
    recent: [reading],
    early: [reading],
    baseline: { ...first, since: at, results: 1 },
    best: first,
    change: null,
    dip: null,
  };
}

export const RECENT_RESULTS = 3;

/** Where a series stands now: the middle one of its last three results, leaving out any from before `since`. */
export const presentValue = ({ recent }: SeriesState, since: number): number =>
  median(recent.filter(({ at }) => at >= since).map(({ value }) => value));

export const openEpisode = ({ change }: SeriesState): Episode | null =>
  change?.episode.recoveredAt === null ? change.episode : null;

/** The baseline is the median of up to so many results after learning, or of those in its first months. */
const BASELINE = { results: 8, days: 70 };

/** A confirmed change closes the baseline, and takes its own results out of it. */
export function followBaseline(measure: Measure, state: SeriesState, reading: Reading): void {
  if (!state.early) return;
  const changedSince = state.change?.episode.since ?? Infinity;
  const sameSetup = reading.setupKey === state.baseline.setupKey;
  const early = [...state.early, ...(sameSetup ? [reading] : [])].filter(({ at }) => at < changedSince);
  const learnt = early.slice(measure.learningResults);
  const used = learnt.length >= RECENT_RESULTS ? learnt : early.slice(-RECENT_RESULTS);
  const value = median(used.map((result) => result.value));
  const since = used[0]?.at ?? state.baseline.since;
  state.baseline = { ...state.baseline, score: oriented(measure, value), value, since, results: early.length };

  const taken = state.results - measure.learningResults;
  const isOld = taken >= RECENT_RESULTS && reading.at - since >= BASELINE.days * DAY_MS;
  state.early = state.change || isOld || taken >= BASELINE.results ? null : early;
}
