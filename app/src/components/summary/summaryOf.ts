import { dayIn } from '@ms-monitoring/core/calendar';
import type { Measure } from '@ms-monitoring/core/measures';
import type { ScheduleFacts } from '@ms-monitoring/core/schedule';
import type { Session } from '@ms-monitoring/core/session/schema';
import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import { adherenceOf } from '@ms-monitoring/core/trends/adherence';
import { mainTrends } from '@ms-monitoring/core/trends/finding';
import { within, type Period } from '@ms-monitoring/core/trends/period';
import { inTimeOrder } from '@ms-monitoring/core/trends/timeline';
import { baselineShift, taskTrends, type MeasureTrend, type SeriesTrend } from '@ms-monitoring/core/trends/trend';
import { formatInstant, formatNumber } from '../../utils/format';
import { t } from '../../locales/i18n';
import { keyEntriesOf, type KeyEntry } from '../charts/drawKey';
import { axisText, numberText, periodText, rangeText, shiftText, validationNotes } from '../charts/wording';
import { changeLines, eventLines, qualityText, tally, type SummaryLine } from './findings';

export interface SummarySource extends Pick<ScheduleFacts, 'schedule' | 'consentedAt' | 'timeZone'> {
  name: string;
  /** Such as the facility and the record number. */
  details?: string;
  sessions: readonly Session[];
}

export interface SummaryChart {
  trend: MeasureTrend;
  title: string;
  axis: string;
  /** A line for each series, or none when the period has no results. */
  figures: string[];
  caveats: string[];
}

/** Everything that the summary says, for the screen and the printed page alike. */
export interface Summary {
  name: string;
  details: string;
  period: Period;
  charts: SummaryChart[];
  key: KeyEntry[];
  findings: SummaryLine[];
  adherence: { columns: string[]; rows: { cells: string[]; quality: string }[] };
}

function figuresOf(measure: Measure, { id, points }: SeriesTrend, period: Period): string {
  const latest = within(period, points).at(-1);
  const shift = baselineShift(points);
  const isPractice = shift && measure.risesWithPractice && shift.recent > shift.baseline;
  const parts = latest
    ? [
        t('summary.latest', {
          value: numberText(measure, latest.value),
          date: formatInstant(latest.at, 'short', period.timeZone),
        }),
        latest.range && t('summary.usually', { range: rangeText(measure, latest.range) }),
        shift && !isPractice && t('summary.baseline', { shift: shiftText(measure, shift) }),
      ]
    : [t('common.notTested')];
  const figures = parts.filter(Boolean).join(', ');
  return id === 'all' ? figures : t('common.labelled', { label: t(`series.${id}`), value: figures });
}

function chartOf(trend: MeasureTrend, period: Period): SummaryChart {
  const { measure, series } = trend;
  const shown = series.flatMap(({ points }) => within(period, points));
  return {
    trend,
    title: t(`measures.${measure.id}`),
    axis: axisText(measure),
    figures: shown.length > 0 ? series.map((one) => figuresOf(measure, one, period)) : [],
    caveats: validationNotes(shown.map(({ session }) => session)),
  };
}

function unusualDays(sessions: readonly Session[], timeZone: string): SummaryLine[] {
  const tagOfDay = new Map(
    sessions.flatMap(({ context, endedAt }) =>
      context.map((tag) => [`${tag} ${dayIn(timeZone, endedAt)}`, tag] as const),
    ),
  );
  const text = tally([...tagOfDay.values()].map((tag) => t(`contextTags.${tag}`)));
  return text ? [{ subject: t('summary.context'), text }] : [];
}

export function summaryOf({ name, details, sessions, schedule, consentedAt }: SummarySource, period: Period): Summary {
  const { timeZone } = period;
  const trends = TASK_TYPES.flatMap((taskType) => mainTrends(taskTrends(taskType, sessions, timeZone)));
  const inPeriod = within(period, inTimeOrder(sessions)).map(({ session }) => session);
  const rows = TASK_TYPES.flatMap((task) => schedule.filter(({ taskType }) => taskType === task)).map((entry) => {
    const { done, missed, couldNot } = adherenceOf(entry, sessions, consentedAt, period);
    const missedText = missed === null ? t(entry.paused ? 'summary.paused' : 'summary.unknown') : formatNumber(missed);
    return {
      cells: [t(`tasks.${entry.taskType}`), formatNumber(done), formatNumber(couldNot), missedText],
      quality: qualityText(inPeriod.filter(({ taskType }) => taskType === entry.taskType)),
    };
  });
  return {
    name,
    details: [details, periodText(period)].filter(Boolean).join(' · '),
    period,
    charts: trends.map((trend) => chartOf(trend, period)),
    key: keyEntriesOf(trends.flatMap(({ series }) => series.map(({ points }) => within(period, points)))),
    // If the page runs out of room, what is last here is left off, so mood and other events come first.
    findings: [
      ...[...TASK_TYPES].reverse().flatMap((taskType) => eventLines(taskType, sessions, period)),
      ...changeLines(trends, period),
      ...unusualDays(inPeriod, timeZone),
    ],
    adherence: {
      columns: (['task', 'done', 'couldNot', 'missed'] as const).map((column) => t(`summary.${column}`)),
      rows,
    },
  };
}
