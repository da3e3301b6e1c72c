import { DAY_MS } from '../../calendar';
import type { Measure } from '../../measures';
import { clamp } from '../../statistics';
import { LARGE_SIZES, oriented, type Standing, type UsualRange, type Verdict } from '../verdict';
import { compare } from './compare';
import { followEpisodes, showsEpisode } from './episodes';
import { suspectedFall, withScore } from './level';
import { followBaseline, KEPT_RESULTS, openEpisode, type Reading, type SeriesState } from './state';

/** A drop like one in the last so many days is the same news. A measure may set its own span for large ones. */
const SAME_DROP_DAYS = { any: 90, large: 21 };

const unjudged = (standing: Standing): Verdict => ({
  standing,
  range: null,
  confirmed: null,
  marked: false,
  fall: null,
});

export const firstVerdict = (measure: Measure): Verdict => unjudged(measure.learningResults ? 'learning' : 'building');

/** Notes a drop, and says whether it is news: the first lately, the first large one, or a retest that is low again. */
function noteDrop({ rule }: Measure, state: SeriesState, at: number, sizes: number): boolean {
  const { dip, recent } = state;
  const isLarge = sizes >= LARGE_SIZES;
  const likeAt = (isLarge ? dip?.largeAt : dip?.at) ?? -Infinity;
  const days = isLarge ? (rule.sameDropDays ?? SAME_DROP_DAYS.large) : SAME_DROP_DAYS.any;
  const isRetest = dip !== null && !recent.some((result) => dip.at < result.at && result.at < at);
  const isNews = at - likeAt > days * DAY_MS || (isRetest && dip.awaitsRetest);
  state.dip = { at, largeAt: isLarge ? at : (dip?.largeAt ?? null), awaitsRetest: !isNews && !isRetest };
  return isNews;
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
  if (showsEpisode(measure, state, value)) return 'changedBetter';
  return beyond > 0 ? 'better' : 'usual';
}

/** Takes a day's first result into the state, and gives its verdict. */
export function judge(measure: Measure, state: SeriesState, reading: Reading): Verdict {
  const { value, at } = reading;
  const { forecast, setup, pause, fall, sizes, isDrop, range } = compare(measure, state, reading);
  const isJudged = measure.rule.source !== 'none';
  const wasLost = openEpisode(state)?.direction === 'worse';
  const score = oriented(measure, value) - setup.shift;
  const { model, step } = setup.excused
    ? { model: { ...state.model, at, estimate: forecast.estimate, rivals: [] }, step: undefined }
    : withScore(measure.rule, state.model, forecast, score);

  state.model = model;
  state.offsets = setup.offsets;
  state.results += 1;
  state.highest = Math.max(state.highest, score);
  state.resultsAtLevel = step?.results ?? (pause?.since === at && !state.pause ? 1 : state.resultsAtLevel + 1);
  state.recent = [...state.recent, reading].slice(-KEPT_RESULTS);
  const confirmed = isJudged ? followEpisodes(measure, state, reading, step) : null;
  followBaseline(measure, state, reading);
  state.pause = step || confirmed ? null : pause;

  const verdict = { range, confirmed, marked: confirmed === 'worse', fall: null };
  if (confirmed === 'worse') return { ...verdict, standing: 'changedWorse' };
  if (isDrop) return { ...verdict, standing: 'drop', marked: noteDrop(measure, state, at, sizes), fall };
  if (openEpisode(state)?.direction === 'worse') {
    return { ...verdict, standing: showsEpisode(measure, state, value) ? 'changedWorse' : 'returning' };
  }
  if (wasLost) return { ...verdict, standing: 'recovered' };
  if (pause && sizes >= 0.5) return { ...verdict, standing: 'afterBreak', fall };
  if (sizes >= 1 || (sizes >= 0.5 && suspectedFall(model))) return { ...verdict, standing: 'suspect', fall };
  return { ...verdict, standing: setup.excused ? 'newSetup' : calmStanding(measure, state, value, range) };
}
