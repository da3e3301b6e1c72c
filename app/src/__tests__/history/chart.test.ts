import { MEASURES } from '@ms-monitoring/core/measures';
import { syntheticSession } from '@ms-monitoring/core/synthetic/session';
import { courseOf } from '@ms-monitoring/core/trends/course';
import { periodUpTo } from '@ms-monitoring/core/trends/period';
import fc from 'fast-check';
import { timeTicks, valueAxis } from '../../components/charts/axes';
import { drawChart } from '../../components/charts/drawChart';
import { across, seriesStyle } from '../../components/charts/shapes';
import { PALETTES } from '../../constants/palette';
import { every, times } from './histories';

const PERIOD = periodUpTo('2026-03-02', 12, 'UTC');
const results = fc.array(fc.record({ at: fc.integer({ min: PERIOD.from, max: PERIOD.to + 1e9 }), score: fc.nat(300) }));

test('any results are drawn inside the plot, on an axis no shorter than the least span of their measure', () => {
  fc.assert(
    fc.property(fc.constantFrom(...MEASURES), results, (measure, taken) => {
      const sessions = taken.map(({ at, score }) =>
        syntheticSession(measure.taskType, { endedAt: new Date(at).toISOString(), score }),
      );
      const [trend] = courseOf(measure.taskType, sessions, 'UTC', [measure]).measures;
      const points = trend.series.flatMap((series) => series.points);
      const { from, to, ticks } = valueAxis(
        measure,
        points.map(({ value }) => value),
        4,
      );
      expect(to - from).toBeGreaterThan(measure.minChartSpan * 0.999);
      expect([from >= 0, ticks.length > 1]).toEqual([true, true]);
      expect(points.filter(({ value }) => value < from || value > to)).toEqual([]);
      const { paths, labels } = drawChart(trend, PERIOD, {
        width: 254,
        height: 210,
        fontSize: 13,
        colors: PALETTES.dark,
      });
      expect(JSON.stringify([paths, labels])).not.toMatch(/NaN|Infinity|null/);
    }),
    { seed: 1 },
  );
});

test('the first baseline is a line inside the plot, however far the results have since fallen', () => {
  const [trend] = courseOf('walk', every(7, 'walk', [...times(12, 300), ...times(60, 90)]), 'UTC').measures;
  const { paths, plot } = drawChart(trend, PERIOD, { width: 300, height: 210, fontSize: 13, colors: PALETTES.dark });
  const d = across(plot.y(300), plot.x(PERIOD.from), plot.x(PERIOD.to));
  expect(paths).toContainEqual({ d, ...seriesStyle(PALETTES.dark, 0).baseline });
  expect(plot.y(300)).toBeGreaterThan(plot.top);
});

test('ten years are labelled by a few of their years', () => {
  expect(timeTicks(periodUpTo('2026-03-02', 120, 'UTC'), 6).map(({ isYear }) => isYear)).toEqual(times(5, true));
});
