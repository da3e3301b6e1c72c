import type { SeriesId } from '@ms-monitoring/core/measures';
import { clamp } from '@ms-monitoring/core/statistics';
import type { MeasureCourse, Point } from '@ms-monitoring/core/trends/course';
import { within, type Period } from '@ms-monitoring/core/trends/period';
import type { Palette } from '../../constants/palette';
import { formatNumber } from '../../utils/format';
import { placeAlong, valueAxis } from './axes';
import { drawBreaks, drawTimeAxis, EDGE, textWidth, type Frame } from './drawFrame';
import { drawBand, drawSeries, type Plot } from './drawSeries';
import { across, markStyles, seriesStyle, upright, type Drawing, type PathShape } from './shapes';

export interface ChartOptions {
  width: number;
  height: number;
  colors: Palette;
  /** Left out for a sparkline, which has no axes or labels. */
  fontSize?: number;
  /** Of two series, only this one shows its usual range and baseline: two bands would hide each other. */
  focus?: SeriesId;
  /** The date of a chosen event. */
  lineAt?: number;
  /** For charts stacked on one time axis, which is drawn elsewhere: the room that each leaves at its sides. */
  lane?: { left: number; right: number };
}

export interface ChartDrawing extends Drawing {
  plot: Plot & { top: number; bottom: number };
}

export type TimeScale = Pick<Plot, 'x'> & { width: number };

const visible = (paths: PathShape[]) => paths.filter(({ d }) => d !== '');

/** The one geometry of every chart: full size, sparkline, lane and printed. */
export function drawChart({ measure, series }: MeasureCourse, period: Period, options: ChartOptions): ChartDrawing {
  const { width, height, colors, fontSize = 0, focus, lineAt, lane } = options;
  const shown = series.map(({ id, points, baseline }, index) => {
    const inPeriod = within(period, points);
    const isFocus = series.length === 1 || id === focus;
    const hasBaseline =
      (isFocus || (!focus && fontSize > 0)) && baseline !== null && inPeriod.some(({ at }) => at >= baseline.since);
    return { index, isFocus, points: inPeriod, baselines: hasBaseline ? [baseline] : [] };
  });
  const points = shown.flatMap((one) => one.points);
  const levels = shown.flatMap((one) => [
    ...one.baselines.map(({ level }) => level),
    ...one.points.flatMap(({ value, range }) => (range && one.isFocus ? [value, range.low, range.high] : value)),
  ]);
  const axis = valueAxis(measure, levels, height > 150 ? 4 : height > 110 ? 3 : 2);
  const tickText = (tick: number) => formatNumber(tick, axis.ticks.every(Number.isInteger) ? 0 : 1);
  const namesBreaks = height > 110 && points.some(({ breakBefore }) => breakBefore);
  const frame: Frame = {
    left: lane?.left ?? EDGE + Math.max(...axis.ticks.map((tick) => textWidth(tickText(tick), fontSize))),
    right: width - (lane?.right ?? EDGE),
    top: namesBreaks ? Math.max(EDGE, fontSize + 6) : EDGE,
    bottom: height - EDGE - (lane ? 0 : fontSize * 1.2),
    fontSize,
    label: (text, x, y, textAnchor) => ({ text, x, y, textAnchor, fontSize, fill: colors.muted }),
  };
  const { left, right, top, bottom } = frame;
  const x = placeAlong(period, left, right);
  const y = placeAlong(axis, bottom, top);
  const spacing = (right - left) / Math.max(1, ...shown.map((one) => one.points.length));
  const plot = { x, y, top, bottom, colors, radius: clamp(spacing / 2.4, 1.5, height > 150 ? 4 : 2.5) };

  const marks = markStyles(colors);
  const behind = shown.flatMap((one) => [
    drawBand(one.isFocus ? one.points : [], one.index, plot),
    ...one.baselines.map(({ level, since }) => ({
      d: across(y(level), x(since), right),
      ...seriesStyle(colors, one.index).baseline,
    })),
  ]);
  const inFront = [
    { d: lineAt === undefined ? '' : upright(x(lineAt), top, bottom), ...marks.chosen },
    ...shown.flatMap((one) => drawSeries(one.points, one.index, plot)),
  ];
  if (!fontSize) return { width, height, plot, paths: visible([...behind, ...inFront]), labels: [] };

  const longest = series.reduce<Point[]>((most, one) => (one.points.length > most.length ? one.points : most), []);
  const breaks = drawBreaks(longest, period, x, frame);
  const time = lane ? { d: '', labels: [] } : drawTimeAxis(period, x, frame);
  return {
    width,
    height,
    plot,
    paths: visible([
      { d: axis.ticks.map((tick) => across(y(tick), left, right)).join(''), ...marks.grid },
      ...behind,
      { d: time.d, ...marks.axis },
      { d: breaks.d, ...marks.break },
      ...inFront,
    ]),
    labels: [
      ...axis.ticks.map((tick) => frame.label(tickText(tick), left - EDGE + 2, y(tick) + fontSize / 3, 'end')),
      ...time.labels,
      ...(namesBreaks ? breaks.labels : []),
    ],
  };
}
