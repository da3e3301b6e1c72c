import type { Point, SeriesCourse } from '@ms-monitoring/core/trends/course';
import { within, type Period } from '@ms-monitoring/core/trends/period';
import type { Palette } from '../../constants/palette';
import { isConfirming, stretchesOf } from './drawSeries';
import { circle, diamond, markStyles, seriesStyle, type Drawing, type PathShape, type Spot } from './shapes';

const CENTRE: Spot = [12, 9];
const ACROSS = 'M1 9H23';
const swatch = (...paths: PathShape[]): Drawing => ({ width: 24, height: 18, paths, labels: [] });

export const KEY_ENTRIES = ['band', 'baseline', 'learning', 'drop', 'change', 'break', 'gap'] as const;
export type KeyEntry = (typeof KEY_ENTRIES)[number];

const APPEARS: Record<KeyEntry, (points: readonly Point[], series: SeriesCourse) => boolean> = {
  band: (points) => points.some(({ range }) => range),
  learning: (points) => points.some(({ standing }) => standing === 'learning'),
  baseline: (points, { baseline }) => points.some(({ at }) => baseline !== null && at >= baseline.since),
  drop: (points) => points.some(({ standing }) => standing === 'drop'),
  change: (points) => points.some(isConfirming),
  break: (points) => points.some(({ breakBefore }) => breakBefore),
  gap: (points) => stretchesOf(points).some(([first], index) => index > 0 && !first?.breakBefore),
};

/** A key explains only the marks that its charts have. */
export const keyEntriesOf = (series: readonly SeriesCourse[], period: Period): KeyEntry[] =>
  KEY_ENTRIES.filter((entry) => series.some((one) => APPEARS[entry](within(period, one.points), one)));

export function drawSeriesSwatch(colors: Palette, index: number): Drawing {
  const { line, marker, point } = seriesStyle(colors, index);
  return swatch({ d: ACROSS, ...line }, { d: marker(CENTRE, 4), ...point });
}

export function drawKeySwatch(entry: KeyEntry, colors: Palette, seriesIndex = 0): Drawing {
  const style = seriesStyle(colors, seriesIndex);
  const marks = markStyles(colors);
  const dot = { d: circle(CENTRE, 2.5), ...style.point };
  const paths: Record<KeyEntry, PathShape[]> = {
    band: [{ d: 'M1 2H23V16H1Z', ...style.band }],
    learning: [{ d: style.marker(CENTRE, 4), ...style.learning }],
    baseline: [{ d: ACROSS, ...style.baseline }],
    drop: [dot, { d: circle(CENTRE, 7), ...marks.drop }],
    change: [dot, { d: diamond(CENTRE, 6.5), ...marks.change }],
    break: [{ d: 'M12 1V17', ...marks.break }],
    gap: [{ d: ACROSS, ...style.gap }],
  };
  return swatch(...paths[entry]);
}
