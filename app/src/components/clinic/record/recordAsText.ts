import type { PatientDetail } from '@ms-monitoring/core/api/clinic';
import { DAY_MS } from '@ms-monitoring/core/calendar';
import { standing, toldAt } from '@ms-monitoring/core/reports/report';
import type { TaskCourse } from '@ms-monitoring/core/trends/course';
import type { PatientRecord } from '../../../hooks/usePatientRecord';
import { t } from '../../../locales/i18n';
import { formatDay, formatInstant } from '../../../utils/format';
import { valueText } from '../../../utils/wording';
import { validationNotes } from '../../charts/wording';
import { subjectName } from '../../findings/names';
import { sentence } from '../../findings/phrases';
import { tellTask } from '../../findings/wording';
import { circumstancesText, symptomsText } from '../../reports/wording';
import { lineOfMark } from '../markLines';
import { identifiersOf } from './identifiers';

/** A report is told while it awaits review, and for this long in any case. */
const REPORT_TOLD_FOR_MS = 30 * DAY_MS;

function taskSentences(course: TaskCourse, timeZone: string): string[] {
  const [lead] = course.measures;
  const results = lead?.series.flatMap(({ id, finding }) => {
    if (!finding) return [];
    const { value, at } = finding.latest;
    const subject = subjectName(lead.measure, id);
    return t('record.copy.result', {
      subject,
      value: valueText(lead.measure, value),
      date: formatInstant(at, 'medium', timeZone),
    });
  });
  if (!lead || !results?.length) return [t('record.copy.noResult', { task: t(`tasks.${course.taskType}`) })];
  const told = tellTask(course, timeZone).flatMap(({ title, facts, isConcern, caveat }) => [
    sentence(title),
    ...(isConcern ? facts : []),
    ...(caveat ? [caveat] : []),
  ]);
  return [...results, ...told, ...validationNotes(lead.series.flatMap(({ points }) => points.at(-1)?.session ?? []))];
}

function reviewSentences({ reviews, lookAgainOn }: PatientDetail, timeZone: string): string[] {
  const last = reviews.find(({ undoneAt }) => !undoneAt);
  if (!last?.outcome) return [];
  const date = formatInstant(last.at, 'medium', timeZone);
  return [
    t('record.copy.review', { name: last.authorName, date, outcome: t(`review.outcomes.${last.outcome}`) }),
    ...(last.note ? [t('record.copy.note', { note: last.note.replace(/\s+/g, ' ') })] : []),
    ...(lookAgainOn ? [t('review.lookAgainOn', { date: formatDay(lookAgainOn) })] : []),
  ];
}

/** One paragraph for the hospital's own record, in the words of the screen. */
export function recordAsText(
  { detail, story }: Pick<PatientRecord, 'detail' | 'story'>,
  courses: readonly TaskCourse[],
  timeZone: string,
  now: Date,
): string {
  const dateOf = (instant: number | Date) => formatInstant(instant, 'medium', timeZone);
  const reports = standing('change', story.reports)
    .filter(
      (report) =>
        detail.reports.some(({ id }) => id === report.id) || now.getTime() - toldAt(report) < REPORT_TOLD_FOR_MS,
    )
    .flatMap((report) => [
      t('record.copy.report', { date: dateOf(toldAt(report)), symptoms: symptomsText(report) }),
      circumstancesText(report),
    ]);
  const tasks = courses.flatMap((course) => taskSentences(course, timeZone));
  const marks = detail.attention.map((mark) => sentence(lineOfMark(mark, timeZone).text));
  return [
    t('record.copy.opening', { name: detail.displayName, identifiers: identifiersOf(detail), date: dateOf(now) }),
    ...reports,
    ...marks.filter((mark) => !tasks.includes(mark)),
    ...tasks,
    ...reviewSentences(detail, timeZone),
    t('record.copy.closing'),
  ].join(' ');
}
