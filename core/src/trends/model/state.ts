import { DAY_MS } from '../../calendar';
import type { Measure } from '../../measures';
import { median, sum } from '../../statistics';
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
  /** The best score so far. Expected practice can lift the level past it, but no loss is measured from there. */
  highest: number;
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
  /** For the first results after a long break: the level before it, and how much of that may have faded. */
  pause: { from: number; since: number; faded: number } | null;
  /** When the newest single drop and the newest large one were, and whether the newest went unmarked. */
  dip: { at: number; largeAt: number | null; awaitsRetest: boolean } | null;
}

export function startSeries(measure: Measure, reading: Reading): SeriesState {
  const { value, at, setupKey } = reading;
  const first = { score: oriented(measure, value), value, setupKey, leftAt: null };
  return {
    results: 1,
    resultsAtLevel: 1,
    model: startLevel(measure.rule, first.score, at),
    highest: first.score,
    offsets: firstOffsets(setupKey),
    recent: [reading],
    early: [reading],
    baseline: { ...first, since: at, results: 1 },
    best: first,
    change: null,
    pause: null,
    dip: null,
  };
}

export const RECENT_RESULTS = 3;
/** One more than a step can have, so that the result before it is known. */
export const KEPT_RESULTS = 5;

/** Where a series stands: the middle one of its last three results from `since` on, or the last of four in a line. */
export function presentValue({ recent }: SeriesState, since: number): number {
  const values = recent.slice(-RECENT_RESULTS - 1).map(({ value }) => value);
  const moves = values.slice(1).map((value, index) => Math.sign(value - (values[index] ?? value)));
  const results = Math.abs(sum(moves)) === RECENT_RESULTS ? 1 : RECENT_RESULTS;
  return median(recent.slice(-results).flatMap(({ value, at }) => (at >= since ? value : [])));
}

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
