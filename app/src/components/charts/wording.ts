import type { Measure, SeriesId } from '@ms-monitoring/core/measures';
import type { Session } from '@ms-monitoring/core/session/schema';
import { roundTo } from '@ms-monitoring/core/statistics';
import { findingOf } from '@ms-monitoring/core/trends/finding';
import { within, type Period } from '@ms-monitoring/core/trends/period';
import { scoresWithin, type UsualRange } from '@ms-monitoring/core/trends/rule';
import type { Change } from '@ms-monitoring/core/trends/tracker';
import type { BaselineShift, MeasureTrend, TrendPoint } from '@ms-monitoring/core/trends/trend';
import { formatDay, formatInstant, formatNumber } from '../../utils/format';
import { t } from '../../locales/i18n';
import { unitText, valueText } from '../../utils/wording';
import { BUILT_IN_ID_PREFIX } from '@ms-monitoring/core/questionnaire/builtIn';

export const numberText = (measure: Measure, value: number): string => formatNumber(value, measure.decimals);

export const spanText = (measure: Measure, { low, high }: UsualRange): string =>
  low === high
    ? numberText(measure, low)
    : t('chart.range', { low: numberText(measure, low), high: numberText(measure, high) });

export const rangeText = (measure: Measure, range: UsualRange): string =>
  spanText(measure, scoresWithin(measure, range));

/** Taken between the rounded levels, so that it adds up for the reader. */
export function shiftText(measure: Measure, { baseline, recent }: BaselineShift): string {
  const shift = roundTo(recent, measure.decimals) - roundTo(baseline, measure.decimals);
  return (shift > 0 ? '+' : shift < 0 ? '−' : '') + numberText(measure, Math.abs(shift));
}

export const periodText = ({ firstDay, lastDay }: Period): string =>
  t('chart.span', { from: formatDay(firstDay), to: formatDay(lastDay) });

export const axisText = (measure: Measure): string =>
  t('chart.axis', { unit: unitText(measure, 2), better: t(`chart.better.${measure.better}`) });

export const subjectText = (measure: Measure, seriesId: SeriesId): string =>
  seriesId === 'all'
    ? t(`measures.${measure.id}`)
    : t('chart.subject', { measure: t(`measures.${measure.id}`), series: t(`series.${seriesId}`).toLowerCase() });

export function findingText(point: TrendPoint): string {
  const finding = findingOf(point);
  if (finding !== 'worse' && finding !== 'better') return t(`chart.findings.${finding}`);
  return t(point.range && point.value > point.range.high ? 'chart.findings.above' : 'chart.findings.below');
}

export const contextText = ({ context }: Session): string => context.map((tag) => t(`contextTags.${tag}`)).join(', ');

/** What the chart's marks say of a point, beside its finding. */
export const remarksOf = ({ breakBefore, session }: TrendPoint): string[] =>
  [breakBefore && t(`chart.breaks.${breakBefore}`), contextText(session)].flatMap((remark) => remark || []);

export function changeText(measure: Measure, change: Change, timeZone: string): string {
  const date = (at: number) => formatInstant(at, 'medium', timeZone);
  const levels = { from: numberText(measure, change.from), to: valueText(measure, change.to) };
  const confirmed = t(`chart.change.${change.pace}`, { date: date(change.confirmedAt), ...levels });
  return change.recoveredAt
    ? `${confirmed} ${t('chart.change.recovered', { date: date(change.recoveredAt) })}`
    : confirmed;
}

/** The chart in words, for screen readers. */
export function describeChart({ measure, series }: MeasureTrend, period: Period): string {
  const sentences = series.flatMap(({ id, points }) => {
    const shown = within(period, points);
    const latest = shown.at(-1);
    if (!latest) return [];
    const values = shown.map(({ value }) => value);
    const described = t('chart.described', {
      subject: subjectText(measure, id),
      count: shown.length,
      lowest: numberText(measure, Math.min(...values)),
      highest: numberText(measure, Math.max(...values)),
      latest: valueText(measure, latest.value),
    });
    return `${described} ${findingText(latest)}.`;
  });
  return [...sentences, axisText(measure)].join(' ');
}

/** Stands wherever scores of questions that are not validated do. */
export function validationNotes(sessions: readonly Session[]): string[] {
  const notes = sessions.flatMap(({ conditions }) => {
    if (!conditions || !('instrumentId' in conditions) || conditions.validated) return [];
    return conditions.instrumentId.startsWith(BUILT_IN_ID_PREFIX)
      ? t('questionnaire.ownNote')
      : t('history.unvalidatedQuestions', { name: conditions.instrumentName });
  });
  return [...new Set(notes)];
}
