import type pg from 'pg';

// Together under the 15 s for which the app waits, so that it hears a 503.
export const CONNECTION_WAIT_MS = 5000;
export const WORK_WAIT_MS = 9000;

/** What differs between PostgreSQL and the embedded database. */
export interface Engine {
  pool: pg.Pool;
  /** Throws `DatabasePaused` while it must be given no work. */
  assertReady?(): void;
  /** Fails the work on a connection that has stopped answering. */
  abandon?(client: pg.PoolClient): void;
  /** Set while its only connection is taken for minutes. */
  isOccupied?: boolean;
  close(): Promise<void>;
}

export class DatabaseUnreachable extends Error {}

/** Work is refused on purpose, for a reason that anyone may be told. */
export class DatabasePaused extends Error {}

/** The pause is no fault, and ends by itself. */
export class DatabaseOccupied extends DatabasePaused {}
