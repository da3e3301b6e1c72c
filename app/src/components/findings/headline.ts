import type { SeriesId } from '@ms-monitoring/core/measures';
import type { MeasureCourse, TaskCourse } from '@ms-monitoring/core/trends/course';
import { tellTask, type Telling } from './wording';

interface Headline {
  trend?: MeasureCourse;
  /** The series of the most pressing concern. */
  focus?: SeriesId;
  tellings: Telling[];
}

/** A task at a glance: the measure with the most pressing concern, or else the lead one, and its findings. */
export function headlineOf(course: TaskCourse, timeZone: string): Headline {
  const concern = tellTask(course, timeZone).find(({ isConcern }) => isConcern)?.finding;
  const trend = course.measures.find(({ measure }) => !concern || measure.id === concern.measure.id);
  return { trend, focus: concern?.seriesId, tellings: tellTask(course, timeZone, trend?.measure) };
}
