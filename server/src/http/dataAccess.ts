import type { Caller } from '../auth/caller';
import type { Database } from '../db/database';
import { RowMissing, type Tx } from '../db/queries';
import { Refusal } from './refusal';

/** A signed-in request's way to the data. Each call is one transaction; never nest them. */
export class DataAccess {
  constructor(
    private readonly db: Database,
    readonly caller: Caller,
  ) {}

  /** Row-level security shows and allows only what this caller may see and do. */
  asCaller<Result>(work: (tx: Tx) => PromiseLike<Result>): Promise<Result> {
    return this.db.as(this.caller, work).catch((error: unknown) => {
      // Access can end between two statements, and the rows then vanish.
      throw error instanceof RowMissing ? new Refusal('notFound') : error;
    });
  }

  /** For changes to who the caller is, which the policies rest on. The work must do its own filtering. */
  asSystem<Result>(work: (tx: Tx) => PromiseLike<Result>): Promise<Result> {
    return this.db.asSystem(work);
  }
}
