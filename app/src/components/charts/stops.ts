import type { Session } from '@ms-monitoring/core/session/schema';
import { within, type Period } from '@ms-monitoring/core/trends/period';
import type { MeasureTrend, TrendPoint } from '@ms-monitoring/core/trends/trend';

/** One charted session, with its point in each series that measured it. */
export interface Stop {
  at: number;
  session: Session;
  points: (TrendPoint | undefined)[];
}

export function stopsOf({ series }: MeasureTrend, period: Period): Stop[] {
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
