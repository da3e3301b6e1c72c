import type { Session } from '@ms-monitoring/core/session/schema';
import type { LocalSession, Sharing } from './localSession';

/** A pending session's place in the upload queue. */
export interface Ticket {
  /** The spell of sharing that it was queued in. It is not sent in any other. */
  spell: string;
  queuedAtMs: number;
  failures: number;
  nextTryAtMs: number;
  /** The last try did not reach the server at all, so any sign of a connection ends the wait. */
  wasOffline: boolean;
}

export interface SessionRecord {
  session: LocalSession;
  ticket?: Ticket;
}

/**
 * A record's name is `shelf/id`, so the list of names alone tells what is unsent. A record is written to its new
 * shelf before it leaves the old one. If a crash leaves it on two, the later one in this list counts.
 */
export const SHELVES = ['pending', 'notShared', 'refused', 'synced'] as const satisfies readonly Sharing[];
export const OPEN = 'open';
export const SET_ASIDE = 'setAside';

export const recordName = (shelf: Sharing | typeof OPEN | typeof SET_ASIDE, id: string): string => `${shelf}/${id}`;

export const idsOn = (shelf: string, names: readonly string[]): string[] =>
  names.filter((name) => name.startsWith(`${shelf}/`)).map((name) => name.slice(shelf.length + 1));

export const pendingRecord = (session: Session, spell: string, queuedAtMs: number): SessionRecord => ({
  session: { ...session, syncState: 'pending', sharing: 'pending' },
  ticket: { spell, queuedAtMs, failures: 0, nextTryAtMs: 0, wasOffline: false },
});

export const notSharedRecord = (session: Session): SessionRecord => ({
  session: { ...session, syncState: 'pending', sharing: 'notShared' },
});

export const failedRecord = (session: Session, sharing: 'notShared' | 'refused'): SessionRecord => ({
  session: { ...session, syncState: 'failed', sharing },
});

export const syncedRecord = (session: Session, receivedAt?: string): SessionRecord => ({
  session: { ...session, syncState: 'synced', sharing: 'synced', ...(receivedAt && { receivedAt }) },
});

/** Leaves out the ids that the record's name already gives, which are a quarter of its size. */
export function pack({ session: { id, patientId, results, ...rest }, ticket }: SessionRecord) {
  return { ...rest, results: results.map(({ sessionId, ...row }) => row), ticket };
}
export type PackedRecord = ReturnType<typeof pack>;

export function unpack({ ticket, results, ...rest }: PackedRecord, id: string, patientId: string): SessionRecord {
  // The compiler cannot see that the rows still belong to the task.
  const session = { id, patientId, ...rest, results: results.map((row) => ({ sessionId: id, ...row })) };
  return { session: session as LocalSession, ticket };
}
