import { entriesWithin, type TimelineEntry } from '@ms-monitoring/core/reports/timeline';
import type { ScheduleFacts } from '@ms-monitoring/core/schedule';
import type { Session } from '@ms-monitoring/core/session/schema';
import { adherenceOf } from '@ms-monitoring/core/trends/adherence';
import { within, type Period } from '@ms-monitoring/core/trends/period';
import { inTimeOrder } from '@ms-monitoring/core/trends/timeline';
import { wasUnable } from '@ms-monitoring/core/session/flags';
import { t } from '../../locales/i18n';
import { formatNumber } from '../../utils/format';
import { flagText, reasonText } from '../../utils/wording';
import { kindLabel } from '../timeline/wording';

export interface Attendance {
  columns: string[];
  rows: string[][];
  /** Unusual days, why each task could not be done, and the other attempts and quality notes. */
  notes: string[];
}

/** Each distinct text once, with how often it came, the commonest first. */
function tally(label: string, texts: readonly string[]): string[] {
  const counts = new Map<string, number>();
  for (const text of texts) counts.set(text, (counts.get(text) ?? 0) + 1);
  const value = [...counts]
    .sort((a, b) => b[1] - a[1])
    .map(([text, count]) => t('summary.times', { what: text.replace(/\.$/, ''), count }))
    .join(' ');
  return value ? [t('common.labelled', { label, value })] : [];
}

export function attendanceOf(
  { schedule, consentedAt, onlyShared }: Pick<ScheduleFacts, 'schedule' | 'consentedAt'> & { onlyShared?: boolean },
  sessions: readonly Session[],
  timeline: readonly TimelineEntry[],
  period: Period,
): Attendance {
  const inPeriod = within(period, inTimeOrder(sessions)).map(({ session }) => session);
  const rows = schedule.map((entry) => {
    const { done, missed, couldNot } = adherenceOf(entry, sessions, consentedAt, period);
    const missedText = missed === null ? t(entry.paused ? 'summary.paused' : 'summary.unknown') : formatNumber(missed);
    return [t(`tasks.${entry.taskType}`), formatNumber(done), formatNumber(couldNot), missedText];
  });
  const notesOn = (some: Session[]) =>
    some.flatMap(({ reason, flags }) => (reason ? reasonText(reason) : flags.map(flagText)));
  const reasons = schedule.flatMap(({ taskType }) =>
    tally(t(`tasks.${taskType}`), notesOn(inPeriod.filter((one) => one.taskType === taskType && wasUnable(one)))),
  );
  const others = tally(t('summary.quality'), notesOn(inPeriod.filter((one) => !wasUnable(one))));
  const tags = entriesWithin(period, timeline).filter((entry) => !('event' in entry || 'report' in entry));
  return {
    columns: (['task', 'done', 'couldNot', onlyShared ? 'notReceived' : 'missed'] as const).map((column) =>
      t(`summary.${column}`),
    ),
    rows,
    notes: [...tally(t('summary.context'), tags.map(kindLabel)), ...reasons, ...others],
  };
}
