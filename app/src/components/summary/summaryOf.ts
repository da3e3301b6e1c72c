import type { Measure, SeriesId } from '@ms-monitoring/core/measures';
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
  /** The care team cannot tell a missed test from one that was kept private or is still unsent. */
  onlyShared?: boolean;
}

export interface SummaryChart {
  trend: MeasureCourse;
  focus?: SeriesId;
  title: string;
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

function figuresOf(measure: Measure, { id, points, baseline }: SeriesCourse, latestAt: number): string {
  const latest = points.at(-1);
  const score = latest?.at === latestAt ? numberText(measure, latest.value) : t('common.notTested');
  const value = baseline ? t('summary.withBaseline', { score, baseline: numberText(measure, baseline.level) }) : score;
  return id === 'all' ? value : t('common.labelled', { label: seriesName(measure.taskType, id), value });
}

function chartOf(course: TaskCourse, period: Period): SummaryChart[] {
  const { trend, focus } = headlineOf(course, period.timeZone);
  if (!trend) return [];
  const shown = trend.series.flatMap(({ points }) => within(period, points));
  const task = t(`tasks.${course.taskType}`);
  if (shown.length === 0) return [{ trend, title: task, figures: [], caveats: [] }];
  const latestAt = Math.max(...shown.map(({ at }) => at));
  return [
    {
      trend,
      focus,
      title: t('summary.latest', { task, date: dateText(latestAt, period.timeZone) }),
      figures: trend.series.map((one) => figuresOf(trend.measure, one, latestAt)),
      caveats: validationNotes(shown.map(({ session }) => session)),
    },
  ];
}

export function summaryOf(
  source: SummarySource,
  courses: readonly TaskCourse[],
  { period, entries }: Pick<PeriodChoice, 'period' | 'entries'>,
): Summary {
  const { name, details, sessions, story = NO_STORY } = source;
  const charts = courses.flatMap((course) => chartOf(course, period));
  return {
    name,
    details: [details, periodText(period)].filter(Boolean).join(' · '),
    period,
    story: storySections(courses, entries, story, period),
    questions: questionSection(story, period),
    charts,
    key: keyEntriesOf(
      charts.flatMap(({ trend }) => trend.series),
      period,
    ),
    timeline: entriesWithin(period, entries),
    attendance: attendanceOf(source, sessions, entries, period),
  };
}
