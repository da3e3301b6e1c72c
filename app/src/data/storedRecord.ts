import type { ConsentSubject } from '@ms-monitoring/core/api/consentText';
import type { Api } from '../services/api/client';
import type { Local, Sharing } from './localSession';

/** Anything about a patient that is only ever added to: once made, an entry never changes. */
export interface Entry {
  id: string;
  patientId: string;
}

interface Fetched<Item> {
  page: { cursor: string; countToCursor: number; more: boolean };
  items: Item[];
}

/** All that the store and sync know about one kind of entry. */
export interface RecordKind<Item extends Entry> {
  /** Begins the names of its records on disk, so it never changes. */
  folder: string;
  /** What the consent text must name before one is sent. */
  needs?: ConsentSubject;
  datedAt(item: Item): string;
  /** The id of the entry that this one takes back, if any. */
  takesBack?(item: Item): string | undefined;
  fetch(api: Api, after: string | undefined): Promise<Fetched<Item>>;
  /** Absent for a kind that others write. */
  send?(api: Api, item: Item): Promise<{ id: string; receivedAt: string }>;
}

/** A pending record's place in the upload queue. */
export interface Ticket {
  /** It is sent only in the period of sharing that it was queued in. */
  sharingPeriod: string;
  queuedAtMs: number;
  failures: number;
  nextTryAtMs: number;
  /** The last try did not reach the server at all, so any sign of a connection ends the wait. */
  wasOffline: boolean;
  /** The server had it once, and has lost it. */
  wasReceived?: boolean;
}

export interface StoredRecord<Item> {
  item: Local<Item>;
  ticket?: Ticket;
  /** For one that left the queue unsent, the only period of sharing in which it may still go unasked. */
  queuedUnder?: string;
}

/**
 * A record's name ends in `shelf/id`, so the list of names alone tells what is unsent. A record is written to its new
 * shelf before it leaves the old one. If a crash leaves it on two, the later one in this list counts.
 */
export const SHELVES = ['pending', 'notShared', 'refused', 'synced'] as const satisfies readonly Sharing[];
export const OPEN = 'open';
export const SET_ASIDE = 'setAside';
export type Shelf = Sharing | typeof OPEN | typeof SET_ASIDE;

export const recordName = (shelf: Shelf, id: string): string => `${shelf}/${id}`;

export const idsOn = (shelf: string, names: readonly string[]): string[] =>
  names.filter((name) => name.startsWith(`${shelf}/`)).map((name) => name.slice(shelf.length + 1));

export const pendingRecord = <Item>(item: Item, sharingPeriod: string, queuedAtMs: number): StoredRecord<Item> => ({
  item: { ...item, syncState: 'pending', sharing: 'pending' },
  ticket: { sharingPeriod, queuedAtMs, failures: 0, nextTryAtMs: 0, wasOffline: false },
});

export const notSharedRecord = <Item>(item: Item): StoredRecord<Item> => ({
  item: { ...item, syncState: 'pending', sharing: 'notShared' },
});

export const failedRecord = <Item>(item: Item, sharing: 'notShared' | 'refused'): StoredRecord<Item> => ({
  item: { ...item, syncState: 'failed', sharing },
});

export const syncedRecord = <Item>(item: Item, receivedAt?: string): StoredRecord<Item> => ({
  item: { ...item, syncState: 'synced', sharing: 'synced', ...(receivedAt && { receivedAt }) },
});
