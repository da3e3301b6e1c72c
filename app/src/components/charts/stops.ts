import type { Session } from '@ms-monitoring/core/session/schema';
import type { MeasureCourse, Point, TaskCourse } from '@ms-monitoring/core/trends/course';
import { within, type Period } from '@ms-monitoring/core/trends/period';

/** One charted session, with its point in each series that measured it. */
export interface Stop {
  at: number;
  session: Session;
  points: (Point | undefined)[];
}

export function stopsOf({ series }: MeasureCourse, period: Period): Stop[] {
  const stops = new Map<Session, Stop>();
  series.forEach(({ points }, index) => {
    for (const point of within(period, points)) {
      const { session, at } = point;
      const stop = stops.get(session) ?? { at, session, points: series.map(() => undefined) };
      stop.points[index] = point;
      stops.set(session, stop);
    }
  });
  return [...stops.values()].sort((a, b) => a.at - b.at);
}

/** A completed session that is not among these was a repeat on the same day. */
export const chartedIds = ({ measures }: TaskCourse): Set<string> =>
  new Set(measures.flatMap(({ series }) => series.flatMap(({ points }) => points.map(({ session }) => session.id))));
