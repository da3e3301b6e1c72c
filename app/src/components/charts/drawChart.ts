import type { SeriesId } from '@ms-monitoring/core/measures';
import { clamp } from '@ms-monitoring/core/statistics';
import { within, type Period } from '@ms-monitoring/core/trends/period';
import type { MeasureTrend, TrendPoint } from '@ms-monitoring/core/trends/trend';
import type { Palette } from '../../constants/palette';
import { formatInstant, formatNumber } from '../../utils/format';
import { t } from '../../locales/i18n';
import { placeAlong, timeTicks, valueAxis } from './axes';
import { drawBand, drawSeries, type Plot } from './drawSeries';
import { markStyles, polyline, triangle, type Drawing, type LabelShape, type PathShape } from './shapes';

const EDGE = 10;
const LETTER_WIDTH = 0.6;

export interface ChartOptions {
  width: number;
  height: number;
  colors: Palette;
  /** Left out for a sparkline, which has no axes or labels. */
  fontSize?: number;
  /** Only this series shows its usual range. */
  focus?: SeriesId;
}

export interface ChartDrawing extends Drawing {
  plot: Plot & { top: number; bottom: number };
}

interface Frame {
  left: number;
  right: number;
  top: number;
  bottom: number;
  label: (text: string, x: number, y: number, textAnchor: LabelShape['textAnchor']) => LabelShape;
  widthOf: (text: string) => number;
}

/** A dashed rule halfway to the result before, named where there is room. */
function drawBreaks(all: readonly TrendPoint[], period: Period, { x }: Plot, frame: Frame) {
  const labels: LabelShape[] = [];
  let freeFrom = 0;
  const rules = all.map(({ at, breakBefore }, index) => {
    if (!breakBefore || at < period.from) return '';
    const middle = (x(at) + x(all[index - 1]?.at ?? at)) / 2;
    const text = t(`chart.breaks.${breakBefore}`);
    const half = frame.widthOf(text) / 2;
    const centre = clamp(middle, frame.left + half, frame.right + EDGE - half);
    if (centre - half >= freeFrom) {
      labels.push(frame.label(text, centre, frame.top - 5, 'middle'));
      freeFrom = centre + half + EDGE;
    }
    return polyline([
      [middle, frame.top],
      [middle, frame.bottom],
    ]);
  });
  return { d: rules.join(''), labels };
}

/** The one geometry of every chart: full size, sparkline and printed. */
export function drawChart({ measure, series }: MeasureTrend, period: Period, options: ChartOptions): ChartDrawing {
  const { width, height, colors, fontSize = 0, focus } = options;
  const shown = series.map(({ points }) => within(period, points));
  const points = shown.flat();
  const axis = valueAxis(measure, points, height > 150 ? 4 : 3);
  const { ticks } = axis;
  const tickText = (tick: number) => formatNumber(tick, ticks.every(Number.isInteger) ? 0 : 1);
  const widthOf = (text: string) => text.length * fontSize * LETTER_WIDTH;
  const frame: Frame = {
    left: EDGE + Math.max(...ticks.map((tick) => widthOf(tickText(tick)))),
    right: width - EDGE,
    top: points.some(({ breakBefore }) => breakBefore) ? Math.max(EDGE, fontSize + 6) : EDGE,
    bottom: height - EDGE - fontSize * 1.6,
    label: (text, x, y, textAnchor) => ({ text, x, y, textAnchor, fontSize, fill: colors.muted }),
    widthOf,
  };
  const { left, right, top, bottom } = frame;
  const x = placeAlong(period, left, right);
  const y = placeAlong(axis, bottom, top);
  const spacing = (right - left) / Math.max(1, ...shown.map(({ length }) => length));
  const plot = { x, y, top, bottom, colors, radius: clamp(spacing / 2.4, 1.5, height > 150 ? 4 : 2.5) };

  const marks = markStyles(colors);
  const bands = shown.flatMap((some, index) =>
    !focus || series[index]?.id === focus ? drawBand(some, index, plot) : [],
  );
  const lines = shown.flatMap((some, index) => drawSeries(some, index, plot));
  const visible = (paths: PathShape[]) => paths.filter(({ d }) => d !== '');
  if (!fontSize) return { width, height, plot, paths: visible([...bands, ...lines]), labels: [] };

  const longest = series.reduce<TrendPoint[]>((most, one) => (one.points.length > most.length ? one.points : most), []);
  const breaks = drawBreaks(longest, period, plot, frame);
  const across = (level: number) =>
    polyline([
      [left, level],
      [right, level],
    ]);
  const notch = ({ at }: { at: number }) =>
    polyline([
      [x(at), bottom],
      [x(at), bottom + 4],
    ]);
  const tagged = points.filter(({ session }) => session.context.length > 0);
  const monthLabel = ({ at, isYear }: { at: number; isYear: boolean }) => {
    const text = formatInstant(at, isYear ? 'year' : 'month', period.timeZone);
    return frame.label(text, Math.min(x(at), width - widthOf(text) / 2), height - fontSize * 0.6, 'middle');
  };
  return {
    width,
    height,
    plot,
    paths: visible([
      { d: ticks.map((tick) => across(y(tick))).join(''), ...marks.grid },
      ...bands,
      {
        d:
          across(bottom) +
          timeTicks(period, (right - left) / fontSize)
            .map(notch)
            .join(''),
        ...marks.axis,
      },
      { d: breaks.d, ...marks.break },
      { d: tagged.map(({ at }) => triangle([x(at), bottom - fontSize / 3], fontSize / 3)).join(''), ...marks.context },
      ...lines,
    ]),
    labels: [
      ...ticks.map((tick) => frame.label(tickText(tick), left - EDGE + 2, y(tick) + fontSize / 3, 'end')),
      ...timeTicks(period, (right - left) / (fontSize * 3)).map(monthLabel),
      ...breaks.labels,
    ],
  };
}
