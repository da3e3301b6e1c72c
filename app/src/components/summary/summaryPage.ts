import type { TimelineEntry } from '@ms-monitoring/core/reports/timeline';
import i18next from 'i18next';
import { t } from '../../locales/i18n';
import { drawKeySwatch } from '../charts/drawKey';
import { dateText, sentence } from '../findings/phrases';
import { fitPage, type FittedSection } from './fitPage';
import { markup, Markup } from './markup';
import { FONT_SIZE, keyed, PAPER, printedChart } from './printedChart';
import type { SummaryEntry } from './sections';
import type { Summary } from './summaryOf';

/** Lines of text that are not needed are shared out between the two rows of charts. */
const CHART_HEIGHT = { least: 88, perSpareLine: 7, most: 170 };
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

const STYLE = new Markup(`
  @page { margin: 10mm; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body { max-width: 700px; margin: 0 auto; font: ${FONT_SIZE}px/15px system-ui, sans-serif; color: ${PAPER.text}; overflow-wrap: anywhere; }
  header { display: flex; gap: 16px; align-items: baseline; justify-content: space-between; }
  h1 { font-size: 19px; line-height: 24px; }
  header p { flex: none; }
  h2, header p { font-size: 1em; font-weight: bold; letter-spacing: 0.6px; text-transform: uppercase; color: ${PAPER.accent}; }
  h2 { margin: 8px 0 2px; }
  h2 span { float: right; font-weight: normal; letter-spacing: 0; text-transform: none; }
  h3 { font-size: 13px; }
  .details { padding-bottom: 4px; border-bottom: 1.5px solid ${PAPER.gold}; }
  .entry { display: grid; grid-template-columns: 88px 14px 1fr; }
  .charts { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); gap: 6px 14px; margin: 10px 0 4px; }
  svg { display: block; }
  .key { display: flex; flex-wrap: wrap; column-gap: 12px; }
  .keyed { display: flex; gap: 3px; }
  .keyed svg { flex: none; width: 20px; height: 15px; }
  .muted, th { color: ${PAPER.muted}; }
  .line { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; margin-bottom: 2px; }
  th, td { text-align: left; font-weight: normal; border-bottom: 1px solid ${PAPER.track}; }
  footer { margin-top: 6px; }
`);

const heading = (title: string, leftOff: number, more: 'more' | 'moreNotes' = 'more') =>
  markup`<h2>${title}${leftOff > 0 ? markup` <span>${t(`summary.${more}`, { count: leftOff })}</span>` : ''}</h2>`;

function entryText({ lines }: SummaryEntry): Markup[] {
  return lines.map(({ title, facts, isOngoing }) => {
    const lead = facts.length > 0 ? sentence(title) : title;
    return markup`<p>${isOngoing ? markup`<b>${lead}</b>` : lead} ${facts.join(' ')}</p>`;
  });
}

function sectionBlock(section: FittedSection, letters: ReadonlyMap<TimelineEntry, string>, timeZone: string): Markup[] {
  const { title, entries, whenEmpty, leftOff } = section;
  if (entries.length + leftOff === 0) return whenEmpty ? [heading(title, 0), markup`<p>${whenEmpty}</p>`] : [];
  const rows = entries.map((entry) => {
    const letter = (entry.event && letters.get(entry.event)) ?? '';
    return markup`<div class="entry"><p class="muted">${dateText(entry.at, timeZone)}</p><b>${letter}</b><div>${entryText(entry)}</div></div>`;
  });
  return [heading(title, leftOff), ...rows];
}

/** Tasks run across, which takes four lines in place of seven. */
function attendanceTable({ attendance: { columns, rows } }: Summary): Markup {
  const cell = (text: string, isHead: boolean) => (isHead ? markup`<th>${text}</th>` : markup`<td>${text}</td>`);
  const lines = columns.map(
    (column, index) => markup`<tr>${cell(column, true)}${rows.map((row) => cell(row[index] ?? '', index === 0))}</tr>`,
  );
  return markup`<table>${lines}</table>`;
}

/** A page that needs no script, font or image. Its title, which printers and files show, names nobody. */
export function summaryPage(summary: Summary): string {
  const { period, charts } = summary;
  const { sections, notes, notesLeftOff, spareLines } = fitPage(summary);
  const height = Math.min(CHART_HEIGHT.most, CHART_HEIGHT.least + CHART_HEIGHT.perSpareLine * Math.floor(spareLines));
  const events = sections.flatMap(({ entries }) => entries.flatMap(({ event }) => event ?? []));
  const letters = new Map(events.sort((a, b) => a.at - b.at).map((event, index) => [event, LETTERS.charAt(index)]));
  const key = summary.key.map((entry) => keyed(drawKeySwatch(entry, PAPER), t(`chart.key.${entry}`)));
  const caveats = [...new Set(charts.flatMap((chart) => chart.caveats))].map((value) => {
    const tasks = charts
      .filter((chart) => chart.caveats.includes(value))
      .map(({ trend }) => t(`tasks.${trend.measure.taskType}`));
    return t('common.labelled', { label: tasks.join(t('common.listSeparator')), value });
  });
  return markup`<!doctype html><html lang="${i18next.language}"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${t('summary.title')}</title><style>${STYLE}</style></head><body>
    <header><h1 class="line">${summary.name}</h1><p>${t('summary.title')} · ${t('common.appName')}</p></header>
    <p class="details line">${summary.details}</p>
    ${sections.flatMap((section) => sectionBlock(section, letters, period.timeZone))}
    <div class="charts">${charts.map((chart) => printedChart(chart, period, letters, height))}</div>
    <div class="key muted">${key}</div>
    ${heading(t('summary.adherence'), notesLeftOff, 'moreNotes')}${attendanceTable(summary)}${notes.map((note) => markup`<p>${note}</p>`)}
    <footer class="muted">${t('summary.method')} ${caveats.join(' ')}</footer>
  </body></html>`.source;
}
