import { DAY_MS } from '../../calendar';
import type { Measure } from '../../measures';
import { clamp } from '../../statistics';
import { meaningfulSize } from '../../task/changeRule';
import { LARGE_SIZES, oriented, shiftOf, sizesOf, type Standing, type UsualRange, type Verdict } from '../verdict';
import { followEpisodes, isAway } from './episodes';
import { forecastOf, suspectedFall, withScore, type Forecast } from './level';
import { withSetup } from './offsets';
import { MODEL } from './settings';
import { followBaseline, openEpisode, RECENT_RESULTS, type Reading, type SeriesState } from './state';

const RESULTS_FOR_A_RANGE = 3;
/** A drop like one in the last so many days is the same news, unless its measure says otherwise. */
const SAME_DROP_DAYS = 21;
/** A break matters if it is expected to cost so many meaningful sizes. */
const BREAK_SIZES = 0.2;

const unjudged = (standing: Standing): Verdict => ({
  standing,
  range: null,
  confirmed: null,
  marked: false,
  fall: null,
});

export const firstVerdict = (measure: Measure): Verdict => unjudged(measure.learningResults ? 'learning' : 'building');

function rangeOf(measure: Measure, { estimate, sd }: Forecast, shift: number): UsualRange {
  const centre = oriented(measure, estimate.level + shift);
  const scale = 10 ** measure.decimals;
  const shown = (edge: number, inwards: typeof Math.ceil) =>
    clamp(inwards(edge * scale) / scale, 0, measure.highest ?? Infinity);
  return { low: shown(centre - MODEL.rangeSds * sd, Math.ceil), high: shown(centre + MODEL.rangeSds * sd, Math.floor) };
}

/** Holds one result against the level before it, and changes nothing. */
function compare(measure: Measure, state: SeriesState, { value, at, setupKey }: Reading) {
  const { rule } = measure;
  const forecast = forecastOf(rule, state.model, at);
  const expected = forecast.estimate.level;
  const distance = oriented(measure, value) - expected;
  const setup = withSetup(state.offsets, setupKey, distance, meaningfulSize(rule, expected));
  const known = state.offsets.find((offset) => offset.setupKey === setupKey);

  const { from = state.model.estimate.level, since = at } = suspectedFall(state.model) ?? {};
  const before = state.recent.findLast((result) => result.at < since);
  const acrossSetup = !known || (before?.setupKey !== setupKey && setup.shift === (state.offsets[1]?.shift ?? 0));
  const fall = shiftOf(measure, { from: oriented(measure, from + setup.shift), now: value, since, acrossSetup });
  const sizes = fall.direction === 'worse' && rule.source !== 'none' ? sizesOf(measure, fall) : 0;
  const hasRange = state.results >= Math.max(RESULTS_FOR_A_RANGE, measure.learningResults);
  const isBreak = forecast.faded >= BREAK_SIZES * meaningfulSize(rule, expected);
  // Someone who varies more than most needs a drop that is larger by as much.
  const widening = Math.max(1, Math.sqrt(state.model.noise.overall) / rule.noise);
  const isDrop =
    sizes >= Math.min(LARGE_SIZES, rule.dropFrom * widening + forecast.faded / meaningfulSize(rule, expected));
  const range = hasRange && !setup.excused ? rangeOf(measure, forecast, setup.shift) : null;
  return { forecast, setup, fall, sizes, isDrop, isBreak, range };
}

/** Notes a drop, and says whether it is news: the first lately, or the first large one. */
function noteDrop({ rule }: Measure, state: SeriesState, at: number, sizes: number): boolean {
  const { sameDropDays = SAME_DROP_DAYS } = rule;
  const earlier = state.dip && at - state.dip.at <= sameDropDays * DAY_MS ? state.dip.sizes : 0;
  state.dip = { at, sizes: Math.max(sizes, earlier) };
  return earlier === 0 || (sizes >= LARGE_SIZES && earlier < LARGE_SIZES);
}

/** A day's later results are not charted and do not move the level, but a drop among them is told. */
export function judgeRepeat(measure: Measure, state: SeriesState, reading: Reading): Verdict | null {
  const { fall, sizes, isDrop, range } = compare(measure, state, reading);
  return isDrop
    ? { standing: 'drop', range, confirmed: null, marked: noteDrop(measure, state, reading.at, sizes), fall }
    : null;
}

function calmStanding(measure: Measure, state: SeriesState, value: number, range: UsualRange | null): Standing {
  if (!range) return state.results <= measure.learningResults ? 'learning' : 'building';
  const beyond = oriented(measure, value - clamp(value, range.low, range.high));
  if (beyond < 0) return 'worse';
  if (openEpisode(state)) return 'changedBetter';
  return beyond > 0 ? 'better' : 'usual';
}

/** Takes a day's first result into the state, and gives its verdict. */
export function judge(measure: Measure, state: SeriesState, reading: Reading): Verdict {
  const { value, at } = reading;
  const { forecast, setup, fall, sizes, isDrop, isBreak, range } = compare(measure, state, reading);
  const isJudged = measure.rule.source !== 'none';
  const wasLost = openEpisode(state)?.direction === 'worse';
  const { model, step } = setup.excused
    ? { model: { ...state.model, at, estimate: forecast.estimate, rivals: [] }, step: undefined }
    : withScore(measure.rule, state.model, forecast, oriented(measure, value) - setup.shift);

  state.model = model;
  state.offsets = setup.offsets;
  state.results += 1;
  state.resultsAtLevel = step?.results ?? (isBreak ? 1 : state.resultsAtLevel + 1);
  state.recent = [...state.recent, reading].slice(-RECENT_RESULTS);
  const confirmed = isJudged ? followEpisodes(measure, state, reading, step) : null;
  followBaseline(measure, state, reading);

  const verdict = { range, confirmed, marked: confirmed === 'worse', fall: null };
  if (confirmed === 'worse') return { ...verdict, standing: 'changedWorse' };
  if (isDrop) return { ...verdict, standing: 'drop', marked: noteDrop(measure, state, at, sizes), fall };
  if (state.change && openEpisode(state)?.direction === 'worse') {
    const { episode, origin } = state.change;
    const isLow = [value, episode.now].every((shown) => isAway(measure, shown, origin, 'worse'));
    return { ...verdict, standing: isLow ? 'changedWorse' : 'returning' };
  }
  if (wasLost) return { ...verdict, standing: 'recovered' };
  if (isBreak && sizes >= 0.5) return { ...verdict, standing: 'afterBreak', fall };
  if (sizes >= 1 || (sizes >= 0.5 && suspectedFall(model))) return { ...verdict, standing: 'suspect', fall };
  return { ...verdict, standing: setup.excused ? 'newSetup' : calmStanding(measure, state, value, range) };
}
