import { sum } from '@ms-monitoring/core/statistics';
import { PALETTES } from '../../constants/palette';
import { t } from '../../locales/i18n';
import { drawChart } from '../charts/drawChart';
import { drawKeySwatch, drawSeriesSwatch } from '../charts/drawKey';
import type { Drawing } from '../charts/shapes';
import type { SummaryLine } from './findings';
import { markup, Markup, svgOf } from './markup';
import type { Summary, SummaryChart } from './summaryOf';

const colors = PALETTES.light;
const CHART = { width: 216, fontSize: 8.5, colors };
const LEAST_CHART_HEIGHT = 70;
/** A line of text that is not needed is shared out among the three rows of charts. */
const CHART_GAIN_PER_LINE = 4;
const MOST_FINDING_LINES = 12;
/** Characters that fit one line, in a wide font. */
const LINE_LENGTH = { finding: 120, quality: 75 };

// Every block has a bounded height, so that any history fits one A4 or Letter page.
const STYLE = new Markup(`
  @page { margin: 10mm; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body { max-width: 700px; margin: 0 auto; font: 10px/13px system-ui, sans-serif; color: ${colors.text}; }
  header { display: flex; gap: 16px; align-items: baseline; justify-content: space-between; }
  h1 { font-size: 18px; line-height: 24px; }
  header p { flex: none; }
  h2, header p { font-size: 10px; font-weight: bold; letter-spacing: 0.6px; text-transform: uppercase; color: ${colors.accent}; }
  h2 { margin: 9px 0 3px; }
  h3 { font-size: 11px; line-height: 14px; }
  .details { padding-bottom: 5px; border-bottom: 1.5px solid ${colors.gold}; }
  .charts { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); gap: 7px 14px; margin-top: 8px; font-size: 9px; line-height: 12px; }
  .plot { display: flex; align-items: center; justify-content: center; }
  .plot svg { width: 100%; height: 100%; }
  .keyed { display: flex; gap: 3px; }
  .keyed svg { flex: none; width: 16px; height: 12px; }
  .muted, th { color: ${colors.muted}; }
  .line { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  .two-lines { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; }
  th, td { width: 9%; padding: 1px 6px 1px 0; text-align: left; vertical-align: top; font-weight: normal; }
  th:last-child { width: 64%; }
  td { border-top: 1px solid ${colors.track}; }
  footer { margin-top: 8px; font-size: 8.5px; line-height: 11px; }
`);

const keyed = (swatch: Drawing, text: string) => markup`<p class="keyed">${svgOf(swatch)}<span>${text}</span></p>`;

function chartBlock(
  { trend, title, axis, figures, caveats }: SummaryChart,
  { period }: Summary,
  height: number,
): Markup {
  const plot =
    figures.length > 0 ? svgOf(drawChart(trend, period, { ...CHART, height })) : t('history.nothingInPeriod');
  return markup`<section>
    <h3>${t('common.labelled', { label: t(`tasks.${trend.measure.taskType}`), value: title.toLowerCase() })}</h3>
    <p class="muted">${axis}</p>
    <div class="plot muted" style="height: ${height}px">${plot}</div>
    ${figures.map((text, index) => keyed(drawSeriesSwatch(colors, index), text))}
    ${caveats.slice(0, 2).map((text) => markup`<p class="muted caveat">${text}</p>`)}
  </section>`;
}

const linesOf = (findings: SummaryLine[]) =>
  sum(findings.map(({ subject, text }) => Math.ceil((subject.length + text.length) / LINE_LENGTH.finding)));

function findingsBlock(shown: SummaryLine[], leftOff: number): Markup[] {
  return [
    ...shown.map(({ subject, text }) => markup`<p><b>${subject}.</b> ${text}</p>`),
    ...(leftOff > 0 ? [markup`<p>${t('summary.more', { count: leftOff })}</p>`] : []),
  ];
}

function adherenceBlock({ adherence: { columns, rows } }: Summary): Markup {
  const head = [...columns, t('summary.quality')].map((column) => markup`<th>${column}</th>`);
  const body = rows.map(
    ({ cells, quality }) =>
      markup`<tr>${cells.map((cell) => markup`<td class="line">${cell}</td>`)}<td><p class="two-lines">${quality}</p></td></tr>`,
  );
  return markup`<table><tr>${head}</tr>${body}</table>`;
}

/** A page that needs no script, font or image. Its title, which printers and files show, names nobody. */
export function summaryPage(summary: Summary): string {
  const findings = summary.findings.filter((_, index, all) => linesOf(all.slice(0, index + 1)) < MOST_FINDING_LINES);
  const shortRows = summary.adherence.rows.filter(({ quality }) => quality.length <= LINE_LENGTH.quality);
  const spareLines = MOST_FINDING_LINES - linesOf(findings) + shortRows.length;
  const chartHeight = LEAST_CHART_HEIGHT + CHART_GAIN_PER_LINE * spareLines;
  const key = summary.key.map((entry) => keyed(drawKeySwatch(entry, colors), t(`chart.key.${entry}`)));
  return markup`<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${t('summary.title')}</title><style>${STYLE}</style></head><body>
    <header><h1 class="line">${summary.name}</h1><p>${t('summary.title')} · ${t('common.appName')}</p></header>
    <p class="details line">${summary.details}</p>
    <h2>${t('summary.findings')}</h2>${findingsBlock(findings, summary.findings.length - findings.length)}
    <div class="charts">
      ${summary.charts.map((chart) => chartBlock(chart, summary, chartHeight))}
      <section><h3>${t('summary.key')}</h3>${key}<p class="muted">${t('summary.figures')}</p></section>
    </div>
    <h2>${t('summary.adherence')}</h2>${adherenceBlock(summary)}
    <footer class="muted">${t('summary.method')}</footer>
  </body></html>`.source;
}
