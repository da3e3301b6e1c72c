import type { Session } from './schema';

/** Clocks drift, so two that differ by no more than this count as agreeing. */
export const CLOCK_TOLERANCE_MS = 5 * 60_000;

/** The span in which something is known to have happened. */
interface Window {
  fromMs: number;
  toMs: number;
}

/** The first guess that lies in the window, or else its end. */
export const bestKnownMs = (guessesMs: number[], { fromMs, toMs }: Window): number =>
  guessesMs.find((ms) => ms >= fromMs - CLOCK_TOLERANCE_MS && ms <= toMs + CLOCK_TOLERANCE_MS) ?? toMs;

/** Moves a session to its best known time. It is flagged unless that is the time that the phone showed. */
export function redated<One extends Session>(
  session: One,
  endedAtMs: number,
  shownMs = Date.parse(session.endedAt),
): One {
  const shiftMs = endedAtMs - Date.parse(session.endedAt);
  if (shiftMs === 0) return session;
  const otherFlags = session.flags.filter((flag) => flag !== 'dateCorrected');
  return {
    ...session,
    startedAt: new Date(Date.parse(session.startedAt) + shiftMs).toISOString(),
    endedAt: new Date(endedAtMs).toISOString(),
    flags: endedAtMs === shownMs ? otherFlags : [...otherFlags, 'dateCorrected'],
  };
}
