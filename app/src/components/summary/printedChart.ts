import type { TimelineEntry } from '@ms-monitoring/core/reports/timeline';
import type { Period } from '@ms-monitoring/core/trends/period';
import { PALETTES } from '../../constants/palette';
import { t } from '../../locales/i18n';
import { drawChart, type ChartDrawing } from '../charts/drawChart';
import { drawSeriesSwatch } from '../charts/drawKey';
import { across, markStyles, type Drawing, type LabelShape } from '../charts/shapes';
import { markup, svgOf, type Markup } from './markup';
import type { SummaryChart } from './summaryOf';

export const PAPER = PALETTES.light;
/** 9 pt. Nothing on the page is smaller. */
export const FONT_SIZE = 12;
const WIDTH = 220;

export const keyed = (swatch: Drawing, text: string): Markup =>
  markup`<p class="keyed">${svgOf(swatch)}<span>${text}</span></p>`;

/** Events stand under the chart by their letters, and spans as a bar. */
function withEvents(chart: ChartDrawing, letters: ReadonlyMap<TimelineEntry, string>, period: Period): Drawing {
  const { x } = chart.plot;
  const events = [...letters].filter(([{ at, until = at }]) => until >= period.from);
  if (events.length === 0) return chart;
  const y = chart.height + FONT_SIZE / 2;
  const labels: LabelShape[] = [];
  for (const [{ at }, text] of events) {
    const place = Math.max(x(at), (labels.at(-1)?.x ?? 0) + FONT_SIZE * 0.8);
    const isNear = place - x(at) <= 2 * FONT_SIZE && place < chart.width - FONT_SIZE / 3;
    if (isNear) labels.push({ text, x: place, y, textAnchor: 'middle', fontSize: FONT_SIZE, fill: PAPER.text });
  }
  const spans = events.map(([{ at, until }]) => (until ? across(y + 4, x(at), x(until)) : ''));
  return {
    width: chart.width,
    height: chart.height + FONT_SIZE + 3,
    paths: [...chart.paths, { d: spans.join(''), ...markStyles(PAPER).chosen }],
    labels: [...chart.labels, ...labels],
  };
}

export function printedChart(
  { trend, focus, title, figures }: SummaryChart,
  period: Period,
  letters: ReadonlyMap<TimelineEntry, string>,
  height: number,
): Markup {
  const chart = drawChart(trend, period, { width: WIDTH, height, fontSize: FONT_SIZE, colors: PAPER, focus });
  const plot =
    figures.length > 0 ? svgOf(withEvents(chart, letters, period)) : markup`<p>${t('history.nothingInPeriod')}</p>`;
  return markup`<section>
    <h3>${title}</h3><p class="muted">${t(`measures.${trend.measure.id}`)}</p>
    ${plot}${figures.map((text, index) => keyed(drawSeriesSwatch(PAPER, index), text))}
  </section>`;
}
