import type { MeasureCourse, TaskCourse } from '@ms-monitoring/core/trends/course';
import { tellTask, type Telling } from './wording';

/** A task at a glance: the measure with the most pressing concern, or else the lead one, and its findings. */
export function headlineOf(course: TaskCourse, timeZone: string): { trend?: MeasureCourse; tellings: Telling[] } {
  const [first] = tellTask(course, timeZone);
  const trend = course.measures.find(({ measure }) => !first?.isConcern || measure.id === first.finding.measure.id);
  return { trend, tellings: tellTask(course, timeZone, trend?.measure) };
}
