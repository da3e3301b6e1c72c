import type { TaskType } from '@ms-monitoring/core/tasks';
import type { MeasureCourse, TaskCourse } from '@ms-monitoring/core/trends/course';
import type { Period } from '@ms-monitoring/core/trends/period';
import { least } from 'd3-array';
import { stopsOf, type Stop } from '../../charts/stops';
import { validationNotes } from '../../charts/wording';
import { headlineOf } from '../../findings/headline';
import type { Telling } from '../../findings/wording';

/** One task's row in the stack of charts. */
export interface Lane {
  taskType: TaskType;
  trend: MeasureCourse;
  tellings: Telling[];
  stops: Stop[];
  caveats: string[];
}

/** What the lanes, their time axis and the timeline share, so that a date has one place in all. */
export interface LaneLayout {
  period: Period;
  /** Names stand left of the charts and values right of them. Otherwise both stand above. */
  isWide: boolean;
  nameWidth: number;
  valuesWidth: number;
  width: number;
  height: number;
  fontSize: number;
  insets: { left: number; right: number };
  x: (at: number) => number;
}

export const lanesOf = (courses: readonly TaskCourse[], period: Period): Lane[] =>
  courses.flatMap((course) => {
    const { trend, tellings } = headlineOf(course, period.timeZone);
    if (!trend) return [];
    const stops = stopsOf(trend, period);
    return {
      taskType: course.taskType,
      trend,
      tellings,
      stops,
      caveats: validationNotes(stops.map(({ session }) => session)),
    };
  });

/** The result nearest to the cursor, or without one the latest. */
export const stopAt = ({ stops }: Lane, cursorAt?: number): Stop | undefined =>
  cursorAt === undefined ? stops.at(-1) : least(stops, ({ at }) => Math.abs(at - cursorAt));

const ONE_SITTING_MS = 6 * 3_600_000;

/** Where the cursor can rest: once for each sitting, whichever tasks it held. */
export const cursorStops = (lanes: readonly Lane[]): number[] =>
  lanes
    .flatMap(({ stops }) => stops.map(({ at }) => at))
    .sort((a, b) => a - b)
    .filter((at, index, all) => at - (all[index - 1] ?? -Infinity) > ONE_SITTING_MS);
