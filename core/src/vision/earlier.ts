import { z } from 'zod';
import { mayCarryOver } from '../session/carryOver';
import { isSessionOf, type Session } from '../session/schema';
import type { VisionPlan } from './run';
import { finishedChartSchema, type FinishedChart } from './schema';

export const keptChartSchema = finishedChartSchema.extend({ finishedAtMs: z.number() });
export type KeptChart = z.infer<typeof keptChartSchema>;

const completedTests = (sessions: readonly Session[]) =>
  sessions.filter((session) => isSessionOf('vision', session)).filter((session) => session.status === 'completed');

/** Takes sessions oldest first. */
export const earlierCharts = (sessions: readonly Session[]): VisionPlan['earlier'] =>
  completedTests(sessions)
    .flatMap((session) => session.results)
    .reverse();

/** Stamps newly finished charts. A carried chart keeps its first time, so that retries cannot stretch the hour. */
export const keepCharts = (finished: readonly FinishedChart[], kept: readonly KeptChart[], nowMs: number) =>
  finished.map((chart, index): KeptChart => kept[index] ?? { ...chart, finishedAtMs: nowMs });

/** Charts read within the hour, at today's screen scale, that no completed test has used yet. */
export function chartsToCarry(
  kept: readonly KeptChart[],
  sessions: readonly Session[],
  screen: Pick<VisionPlan, 'pointsPerMm' | 'linesShown'>,
  nowMs: number,
): KeptChart[] {
  return kept.filter(
    ({ finishedAtMs, pointsPerMm, linesShown }) =>
      mayCarryOver(finishedAtMs, completedTests(sessions), nowMs) &&
      pointsPerMm === screen.pointsPerMm &&
      linesShown === screen.linesShown,
  );
}
