import type { Session } from './schema';

const CARRY_OVER_MS = 60 * 60 * 1000;

/** A finished part of a test serves a retry within the hour, unless a completed session of that task has used it. */
export function mayCarryOver(finishedAtMs: number, sessionsOfTask: readonly Session[], nowMs: number): boolean {
  const usedIt = ({ status, endedAt }: Session) =>
    status === 'completed' && Date.parse(endedAt) >= finishedAtMs && Date.parse(endedAt) <= nowMs;
  return finishedAtMs <= nowMs && nowMs - finishedAtMs <= CARRY_OVER_MS && !sessionsOfTask.some(usedIt);
}
