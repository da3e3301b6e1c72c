import type { Measure } from '@ms-monitoring/core/measures';
import { entriesWithin, NO_STORY, type Story, type TimelineEntry } from '@ms-monitoring/core/reports/timeline';
import type { ScheduleFacts } from '@ms-monitoring/core/schedule';
import type { Session } from '@ms-monitoring/core/session/schema';
import type { MeasureCourse, SeriesCourse, TaskCourse } from '@ms-monitoring/core/trends/course';
import { within, type Period } from '@ms-monitoring/core/trends/period';
import { t } from '../../locales/i18n';
import { keyEntriesOf, type KeyEntry } from '../charts/drawKey';
import { numberText, periodText, validationNotes } from '../charts/wording';
import { headlineOf } from '../findings/headline';
import { seriesName } from '../findings/names';
import { dateText } from '../findings/phrases';
import type { PeriodChoice } from '../history/usePeriodChoice';
import { attendanceOf, type Attendance } from './attendance';
import { questionSection, storySections, type SummarySection } from './sections';

export interface SummarySource extends Pick<ScheduleFacts, 'schedule' | 'consentedAt' | 'timeZone'> {
  name: string;
  /** Such as the facility and the record number. */
  details?: string;
  sessions: readonly Session[];
  story?: Story;
}

export interface SummaryChart {
  trend: MeasureCourse;
  /** A line for each series, or none when the period has no results. */
  figures: string[];
  caveats: string[];
}

/** Everything that the summary says, for the screen and the printed page alike. */
export interface Summary {
  name: string;
  details: string;
  period: Period;
  story: SummarySection[];
  questions: SummarySection;
  charts: SummaryChart[];
  key: KeyEntry[];
  timeline: TimelineEntry[];
  attendance: Attendance;
}

function figuresOf(measure: Measure, { id, points, baseline }: SeriesCourse, period: Period): string {
  const latest = within(period, points).at(-1);
  const value = latest
    ? t(baseline ? 'summary.latestAndBaseline' : 'summary.latest', {
        value: numberText(measure, latest.value),
        date: dateText(latest.at, period.timeZone),
        baseline: numberText(measure, baseline?.level ?? 0),
      })
    : t('common.notTested');
  return id === 'all' ? value : t('common.labelled', { label: seriesName(measure.taskType, id), value });
}

function chartOf(trend: MeasureCourse, period: Period): SummaryChart {
  const shown = trend.series.flatMap(({ points }) => within(period, points));
  return {
    trend,
    figures: shown.length > 0 ? trend.series.map((one) => figuresOf(trend.measure, one, period)) : [],
    caveats: validationNotes(shown.map(({ session }) => session)),
  };
}

export function summaryOf(
  source: SummarySource,
  courses: readonly TaskCourse[],
  { period, entries }: Pick<PeriodChoice, 'period' | 'entries'>,
): Summary {
  const { name, details, sessions, story = NO_STORY } = source;
  const trends = courses.flatMap((course) => headlineOf(course, period.timeZone).trend ?? []);
  return {
    name,
    details: [details, periodText(period)].filter(Boolean).join(' · '),
    period,
    story: storySections(courses, entries, story, period),
    questions: questionSection(story, period),
    charts: trends.map((trend) => chartOf(trend, period)),
    key: keyEntriesOf(
      trends.flatMap(({ series }) => series),
      period,
    ),
    timeline: entriesWithin(period, entries),
    attendance: attendanceOf(source, sessions, entries, period),
  };
}
