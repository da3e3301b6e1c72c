import { sql, type Column, type SQL } from 'drizzle-orm';
import { plusMs } from '../time';

/** Not yet expired, and not set by a clock that ran ahead, which would leave more than the whole life. */
export const isLive = (expiresAt: Column, now: Date, lifeMs: number): SQL<boolean> =>
  sql`(${expiresAt} > ${now.toISOString()} and not is_future(${expiresAt}, ${plusMs(now, lifeMs).toISOString()}))`;
