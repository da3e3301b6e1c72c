import type { Ticket } from '../../data/storedRecord';

export const MINUTE_MS = 60_000;
const FIRST_WAITS_MS = [MINUTE_MS, 5 * MINUTE_MS, 30 * MINUTE_MS];
const LONGEST_WAIT_MS = 60 * MINUTE_MS;

export function waitLeftMs({ nextTryAtMs }: Ticket, nowMs: number): number {
  const leftMs = nextTryAtMs - nowMs;
  // No wait is that long, so the clock has been put back.
  return leftMs > LONGEST_WAIT_MS ? 0 : Math.max(0, leftMs);
}

/** An extra try, made before its time, does not lengthen the wait. */
export function afterFailure(ticket: Ticket, nowMs: number, wasOffline: boolean): Ticket {
  if (waitLeftMs(ticket, nowMs) > 0) return { ...ticket, wasOffline };
  const waitMs = FIRST_WAITS_MS[ticket.failures] ?? LONGEST_WAIT_MS;
  return { ...ticket, failures: ticket.failures + 1, nextTryAtMs: nowMs + waitMs, wasOffline };
}
