import type { Measure } from '../../measures';
import { meaningfulSize } from '../../task/changeRule';
import { oriented, shiftOf, type Direction, type Episode } from '../verdict';
import { firstEstimate } from './filter';
import type { Step } from './level';
import { openEpisode, presentValue, RECENT_RESULTS, type Landmark, type Reading, type SeriesState } from './state';

/** A level is compared with an older one once it rests on so many results. */
const SETTLED_RESULTS = 5;
/** Within so many meaningful sizes, a level has not left another, or is back at it. */
const NEAR_SIZES = 1 / 3;

/** How many meaningful sizes a score lies above a landmark. */
const sizesAbove = ({ rule }: Measure, score: number, landmark: Landmark) =>
  (score - landmark.score) / meaningfulSize(rule, landmark.score);

const signOf = (direction: Direction) => (direction === 'worse' ? -1 : 1);

/** True if a value, as it is shown, is still clearly on that side of a landmark. */
const isAway = (measure: Measure, value: number, landmark: Landmark, direction: Direction): boolean =>
  signOf(direction) * oriented(measure, value - landmark.value) >
  NEAR_SIZES * meaningfulSize(measure.rule, landmark.value);

function landmarkAt(measure: Measure, { offsets, highest }: SeriesState, level: number, setupKey: string): Landmark {
  const score = Math.min(level, highest);
  const shift = offsets.find((offset) => offset.setupKey === setupKey)?.shift ?? 0;
  return { score, value: oriented(measure, score + shift), setupKey, leftAt: null };
}

function followLandmarks(measure: Measure, state: SeriesState, { at, setupKey }: Reading): void {
  const { level, levelVariance } = state.model.estimate;
  const { best, baseline } = state;
  const isSurelyHigher = state.resultsAtLevel >= SETTLED_RESULTS && level - Math.sqrt(levelVariance) > best.score;
  // The first result alone is too noisy to measure from.
  if (isSurelyHigher || (state.results <= 3 && !state.change)) state.best = landmarkAt(measure, state, level, setupKey);
  else best.leftAt = level < best.score - Math.sqrt(levelVariance) ? (best.leftAt ?? at) : null;
  baseline.leftAt = sizesAbove(measure, level, baseline) > NEAR_SIZES ? (baseline.leftAt ?? at) : null;
}

type Onset = Pick<Episode, 'direction' | 'pace' | 'since'> & { origin: Landmark };

function onsetOf(measure: Measure, state: SeriesState, { at, value }: Reading, step?: Step): Onset | undefined {
  // The model sees through practice and setups. The results as they are shown must tell the same story.
  const agrees = (origin: Landmark, direction: Direction, since: number) => {
    const open = openEpisode(state)?.direction === direction ? state.change : null;
    const shown = [value, presentValue(state, open?.episode.since ?? since)];
    return [origin, open?.origin ?? origin].every((from) =>
      shown.every((now) => isAway(measure, now, from, direction)),
    );
  };

  if (step && step.sign < 0) {
    const before = state.recent.findLast((result) => result.at < step.since) ?? state.best;
    const origin = landmarkAt(measure, state, step.from, before.setupKey);
    return agrees(origin, 'worse', step.since)
      ? { direction: 'worse', pace: 'sudden', since: step.since, origin }
      : undefined;
  }
  if (state.resultsAtLevel < SETTLED_RESULTS) return undefined;
  const { best, baseline, model } = state;
  if (sizesAbove(measure, model.estimate.level, best) <= -1 && agrees(best, 'worse', best.leftAt ?? at)) {
    const isBaseline = Math.abs(sizesAbove(measure, best.score, baseline)) <= NEAR_SIZES;
    return { direction: 'worse', pace: 'gradual', since: best.leftAt ?? at, origin: isBaseline ? baseline : best };
  }
  const mayGain = !measure.rule.practice && !state.early && !openEpisode(state);
  if (
    mayGain &&
    sizesAbove(measure, model.estimate.level, baseline) >= 1 &&
    agrees(baseline, 'better', baseline.leftAt ?? at)
  ) {
    return { direction: 'better', pace: 'gradual', since: baseline.leftAt ?? at, origin: baseline };
  }
  return undefined;
}

/** A further loss deepens the one in force. */
function begin(measure: Measure, state: SeriesState, { origin, ...onset }: Onset, at: number): void {
  const open = openEpisode(state);
  if (open?.direction === onset.direction) return;
  if (open) open.recoveredAt = onset.since;
  const still = shiftOf(measure, { from: origin.value, now: origin.value, since: onset.since, acrossSetup: false });
  const episode = { ...still, ...onset, furthest: still.from, confirmedAt: at, recoveredAt: null };
  state.change = { episode, origin: { ...origin } };
}

function followOpen(measure: Measure, state: SeriesState, { at, setupKey }: Reading): void {
  if (!state.change || !openEpisode(state)) return;
  const { episode, origin } = state.change;
  const { direction, since, from } = episode;
  const acrossSetup = setupKey !== origin.setupKey;
  const { now, percent } = shiftOf(measure, { from, now: presentValue(state, since), since, acrossSetup });
  const isBack = (shown: number) => !isAway(measure, shown, origin, direction);
  // Until a return is sure, the episode keeps the size that it last had.
  if (!isBack(now) || at === episode.confirmedAt) Object.assign(episode, { now, percent, acrossSetup });
  if (signOf(direction) * oriented(measure, now - episode.furthest) > 0) episode.furthest = now;

  const { estimate } = state.model;
  const level = landmarkAt(measure, state, estimate.level, setupKey);
  const back = state.recent.slice(state.recent.findLastIndex((result) => !isBack(result.value)) + 1);
  if (!back[0] || !isBack(now) || !(isBack(level.value) || back.length >= RECENT_RESULTS)) return;
  episode.recoveredAt = back[0].at;
  if (isBack(level.value)) return;
  // The filter is slow to believe in a rise, and left behind it would miss a second fall.
  const restarted = firstEstimate(measure.rule, level.score + oriented(measure, now - level.value));
  const levelVariance = restarted.levelVariance / back.length;
  state.model = { ...state.model, estimate: { ...restarted, levelVariance, gain: 0, gainVariance: 0 }, rivals: [] };
  state.resultsAtLevel = back.length;
}

/** True while an episode goes on, and both the newest result and the last few together still show it. */
export function showsEpisode(measure: Measure, state: SeriesState, value: number): boolean {
  if (!state.change || !openEpisode(state)) return false;
  const { episode, origin } = state.change;
  return [value, presentValue(state, episode.since)].every((shown) =>
    isAway(measure, shown, origin, episode.direction),
  );
}

/** Opens, deepens and ends episodes, once the model has taken in a reading. Gives the direction that it confirms. */
export function followEpisodes(measure: Measure, state: SeriesState, reading: Reading, step?: Step): Direction | null {
  followLandmarks(measure, state, reading);
  if (step && state.baseline.leftAt === reading.at) state.baseline.leftAt = step.since;
  const onset = onsetOf(measure, state, reading, step);
  if (onset) {
    begin(measure, state, onset, reading.at);
    state.best = landmarkAt(measure, state, state.model.estimate.level, reading.setupKey);
  }
  followOpen(measure, state, reading);
  return onset?.direction ?? null;
}
