import { DAY_MS } from '../calendar';
import type { Measure } from '../measures';
import { firstVerdict, judge } from './model/judge';
import { startSeries, type SeriesState } from './model/state';
import type { Verdict } from './verdict';

/** The verdict on each of a series of bare results, one a day under one setup, as it is given on that day. */
export function verdictsOf({
  measure,
  days,
  values,
}: {
  measure: Measure;
  days: number[];
  values: number[];
}): Verdict[] {
  let state: SeriesState | undefined;
  return values.map((value, index) => {
    const reading = { value, at: (days[index] ?? 0) * DAY_MS, setupKey: '' };
    if (state) return judge(measure, state, reading);
    state = startSeries(measure, reading);
    return firstVerdict(measure);
  });
}
