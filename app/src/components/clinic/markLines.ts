import type { PatientRow } from '@ms-monitoring/core/api/clinic';
import { isUrgent, markKey, needsAttention, type Mark } from '@ms-monitoring/core/api/marks';
import type { ReportMark } from '@ms-monitoring/core/reports/marks';
import { t } from '../../locales/i18n';
import { formatDay } from '../../utils/format';
import { markText } from '../findings/markWording';
import { dateText } from '../findings/phrases';
import { symptomsText } from '../reports/wording';

export interface MarkLineFacts {
  key: string;
  text: string;
  look: 'report' | 'ongoing' | 'over' | 'good' | 'unmarked' | 'updating';
}

/** A finding about mood is of the latest answers and needs no date. A mark may have waited for months. */
function datedText(mark: Mark, timeZone: string): string {
  const what = markText(mark, timeZone);
  if (mark.kind !== 'highMood') return what;
  const dateOf = (instant: string) => dateText(Date.parse(instant), timeZone);
  const date = dateOf(mark.since);
  return mark.endedAt ? t('desk.wasHigh', { what, date, end: dateOf(mark.endedAt) }) : t('desk.isHigh', { what, date });
}

export const lineOfMark = (mark: Mark, timeZone: string): MarkLineFacts => ({
  key: markKey(mark),
  text: datedText(mark, timeZone),
  look: isUrgent(mark) ? 'ongoing' : needsAttention(mark) ? 'over' : 'good',
});

const lineOfReport = (report: ReportMark): MarkLineFacts => ({
  key: report.id,
  text: t('desk.reported', { symptoms: symptomsText(report), date: formatDay(report.since, 'short') }),
  look: 'report',
});

/** Most pressing first. */
export function markLinesOf({ reports, attention, updating }: PatientRow, timeZone: string): MarkLineFacts[] {
  const lines = [...reports.map(lineOfReport), ...attention.map((mark) => lineOfMark(mark, timeZone))];
  return updating ? [...lines, { key: 'updating', text: t('desk.rowUpdating'), look: 'updating' }] : lines;
}
