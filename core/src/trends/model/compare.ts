import type { Measure } from '../../measures';
import { clamp } from '../../statistics';
import { meaningfulSize } from '../../task/changeRule';
import { LARGE_SIZES, oriented, shiftOf, sizesOf, type UsualRange } from '../verdict';
import { forecastOf, suspectedFall, type Forecast } from './level';
import { withSetup } from './offsets';
import { MODEL } from './settings';
import type { Reading, SeriesState } from './state';

const RESULTS_FOR_A_RANGE = 3;
/** A break matters if it is expected to cost so many meaningful sizes, and then for so many results. */
const BREAK = { sizes: 0.2, results: 6 };

function rangeOf(measure: Measure, { estimate, sd, sdAbove }: Forecast, shift: number): UsualRange {
  const edges = [-sd, sdAbove].map((reach) => oriented(measure, estimate.level + shift + MODEL.rangeSds * reach));
  const scale = 10 ** measure.decimals;
  const shown = (edge: number, inwards: typeof Math.ceil) =>
    clamp(inwards(edge * scale) / scale, 0, measure.highest ?? Infinity);
  return { low: shown(Math.min(...edges), Math.ceil), high: shown(Math.max(...edges), Math.floor) };
}

function pauseOf({ model, pause, resultsAtLevel }: SeriesState, { at, faded }: Forecast, size: number) {
  if (faded >= BREAK.sizes * size) return { from: model.estimate.level, since: at, faded };
  return resultsAtLevel < BREAK.results ? pause : null;
}

/** Holds one result against the level before it, and changes nothing. */
export function compare(measure: Measure, state: SeriesState, { value, at, setupKey }: Reading) {
  const { rule } = measure;
  const { model, offsets } = state;
  const forecast = forecastOf(rule, model, at);
  const size = meaningfulSize(rule, forecast.estimate.level);
  const setup = withSetup(offsets, setupKey, oriented(measure, value), forecast.estimate.level, size);
  const [suspected, pause] = [suspectedFall(model), pauseOf(state, forecast, size)];

  const { from = model.estimate.level, since = at } = pause ?? suspected ?? {};
  const before = state.recent.findLast((result) => result.at < since) ?? state.best;
  const shiftBefore = offsets.find((offset) => offset.setupKey === before.setupKey)?.shift;
  // A setup that has its own level is compared with itself.
  const acrossSetup = before.setupKey !== setupKey && setup.shift === shiftBefore;
  const fall = shiftOf(measure, {
    from: oriented(measure, Math.min(from, state.highest) + setup.shift),
    now: value,
    since,
    acrossSetup,
  });
  const sizes = fall.direction === 'worse' && rule.source !== 'none' ? sizesOf(measure, fall) : 0;

  // Someone whose results have more variance than most needs a drop that is larger by as much.
  const widening = Math.max(1, (model.noise.below + model.noise.above) / 2 / rule.noise ** 2);
  const isDrop = sizes >= Math.min(LARGE_SIZES, rule.dropFrom * widening + (pause?.faded ?? 0) / size);
  const hasRange = state.results >= Math.max(RESULTS_FOR_A_RANGE, measure.learningResults) && !setup.excused;
  return {
    forecast,
    setup,
    pause,
    fall,
    sizes,
    isDrop,
    range: hasRange ? rangeOf(measure, forecast, setup.shift) : null,
  };
}
