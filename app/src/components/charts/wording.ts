import type { Measure } from '@ms-monitoring/core/measures';
import { BUILT_IN_ID_PREFIX } from '@ms-monitoring/core/questionnaire/builtIn';
import type { Session } from '@ms-monitoring/core/session/schema';
import type { MeasureCourse } from '@ms-monitoring/core/trends/course';
import { within, type Period } from '@ms-monitoring/core/trends/period';
import type { UsualRange } from '@ms-monitoring/core/trends/verdict';
import { t } from '../../locales/i18n';
import { formatDay, formatNumber } from '../../utils/format';
import { valueText } from '../../utils/wording';
import { subjectName } from '../findings/names';

export const numberText = (measure: Measure, value: number): string => formatNumber(value, measure.decimals);

export const spanText = (measure: Measure, { low, high }: UsualRange): string =>
  low === high
    ? numberText(measure, low)
    : t('chart.range', { low: numberText(measure, low), high: numberText(measure, high) });

export const periodText = ({ firstDay, lastDay }: Period): string =>
  t('chart.span', { from: formatDay(firstDay), to: formatDay(lastDay) });

/** What the numbers are, and which way is good. */
export function scaleText({ highest, better, unit }: Measure): string {
  const direction = t(`chart.better.${unit === 'points' ? 'symptoms' : better}`);
  return highest === undefined ? direction : t('chart.scale', { highest, direction });
}

export const contextText = ({ context }: Session): string =>
  context.map((tag) => t(`contextTags.${tag}`)).join(t('common.listSeparator'));

/** The chart in words, for screen readers. Its finding follows it as text. */
export function describeChart({ measure, series }: MeasureCourse, period: Period): string {
  const sentences = series.flatMap(({ id, points }) => {
    const values = within(period, points).map(({ value }) => value);
    const latest = values.at(-1);
    if (latest === undefined) return [];
    return t('chart.described', {
      subject: id === 'all' ? t(`measures.${measure.id}`) : subjectName(measure, id),
      count: values.length,
      lowest: numberText(measure, Math.min(...values)),
      highest: numberText(measure, Math.max(...values)),
      latest: valueText(measure, latest),
    });
  });
  return [...sentences, scaleText(measure)].join(' ');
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
