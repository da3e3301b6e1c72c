import { DAY_MS } from '@ms-monitoring/core/calendar';
import { median } from '@ms-monitoring/core/statistics';
import type { Point } from '@ms-monitoring/core/trends/course';
import type { Palette } from '../../constants/palette';
import { circle, diamond, markStyles, polygon, polyline, seriesStyle, type PathShape, type Spot } from './shapes';

const SHORTEST_GAP_MS = 30 * DAY_MS;
const GAP_IN_INTERVALS = 2.5;

export interface Plot {
  x: (at: number) => number;
  y: (value: number) => number;
  radius: number;
  colors: Palette;
}

function splitWhere<Item>(items: readonly Item[], apart: (item: Item, before: Item) => boolean): Item[][] {
  const runs: Item[][] = [];
  items.forEach((item, index) => {
    const before = items[index - 1];
    if (before === undefined || apart(item, before)) runs.push([item]);
    else runs.at(-1)?.push(item);
  });
  return runs;
}

/** Stretches of results with no change of setup and no unusually long pause. */
export function stretchesOf(points: readonly Point[]): Point[][] {
  const intervals = points.slice(1).map(({ at }, index) => at - (points[index]?.at ?? at));
  const gapMs = Math.max(SHORTEST_GAP_MS, GAP_IN_INTERVALS * median(intervals));
  return splitWhere(points, (point, before) => point.breakBefore !== undefined || point.at - before.at > gapMs);
}

export const isConfirming = ({ confirmed }: Point): boolean => confirmed !== null;

export function drawBand(points: readonly Point[], index: number, { x, y, radius, colors }: Plot): PathShape {
  const outlines = stretchesOf(points).map((stretch) => {
    const ranged = stretch.flatMap(({ at, range }) => (range ? [{ x: x(at), ...range }] : []));
    const [first, last] = [ranged[0], ranged.at(-1)];
    if (!first || !last) return '';
    // The band reaches a little past its end points, so that it shows around a single one.
    const edge = [{ ...first, x: first.x - 2 * radius }, ...ranged, { ...last, x: last.x + 2 * radius }];
    const side = (name: 'low' | 'high') => edge.map((step): Spot => [step.x, y(step[name])]);
    return polygon([...side('high'), ...side('low').reverse()]);
  });
  return { d: outlines.join(''), ...seriesStyle(colors, index).band };
}

/** Marks of one kind share a path, so a year of daily results is as quick to draw as a month. */
export function drawSeries(points: readonly Point[], index: number, { x, y, radius, colors }: Plot): PathShape[] {
  const style = seriesStyle(colors, index);
  const marks = markStyles(colors);
  const spotOf = ({ at, value }: Point): Spot => [x(at), y(value)];
  const each = (wanted: (point: Point) => boolean, shape: typeof circle, size: number) =>
    points
      .filter(wanted)
      .map((point) => shape(spotOf(point), size))
      .join('');

  const stretches = stretchesOf(points);
  const gaps = stretches.map(([first], position) => {
    const before = stretches[position - 1]?.at(-1);
    return first && before && !first.breakBefore ? polyline([spotOf(before), spotOf(first)]) : '';
  });
  return [
    { d: gaps.join(''), ...style.gap },
    {
      d: stretches.map((stretch) => polyline(stretch.map(spotOf))).join(''),
      ...style.line,
      strokeWidth: radius / 2 + 0.3,
    },
    { d: each(({ standing }) => standing !== 'learning', style.marker, radius), ...style.point },
    { d: each(({ standing }) => standing === 'learning', style.marker, radius), ...style.learning },
    { d: each(({ standing }) => standing === 'drop', circle, radius + 4), ...marks.drop },
    { d: each(isConfirming, diamond, radius + 4), ...marks.change },
  ];
}
