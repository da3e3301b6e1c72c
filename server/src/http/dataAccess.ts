import type { Caller } from '../auth/caller';
import type { Database } from '../db/database';
import { RowMissing, type Tx } from '../db/queries';
import { codeOf } from '../logging';
import { Refusal } from './refusal';

const REFUSED_BY_POLICY = '42501';

/** A signed-in request's way to the data. Each call is one transaction; never nest them. */
export class DataAccess {
  constructor(
    private readonly db: Database,
    readonly caller: Caller,
  ) {}

  /** Row-level security shows and allows only what this caller may see and do. */
  asCaller<Result>(work: (tx: Tx) => PromiseLike<Result>): Promise<Result> {
    return this.db.as(this.caller, work).catch((error: unknown) => {
      // Access can end between two statements, and the rows then vanish or may no longer be written.
      throw error instanceof RowMissing || codeOf(error) === REFUSED_BY_POLICY ? new Refusal('notFound') : error;
    });
  }

  /** For changes to who the caller is, which the policies rest on. The work must do its own filtering. */
  asSystem<Result>(work: (tx: Tx) => PromiseLike<Result>): Promise<Result> {
    return this.db.asSystem(work);
  }
}
