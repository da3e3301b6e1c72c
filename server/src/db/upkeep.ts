import { DAY_MS } from '@ms-monitoring/core/calendar';
import { and, isNull, lt, not, or, sql } from 'drizzle-orm';
import type { Job } from '../job';
import { MINUTE_MS, plusMs } from '../time';
import { isLive } from './expiry';
import { passkeyChallenges, passkeyLinks, rateLimits, signInCodes, tokens } from './schema';

/** The embedded database has no autovacuum or checkpointer of its own. */
const whenEmbedded = (name: string, everyMs: number, statement: string): Job => ({
  name,
  everyMs,
  async run({ db, settings }) {
    if (!settings.DATABASE_URL) await db.direct((tx) => tx.execute(sql.raw(statement)));
  },
});

export const checkpointJob = whenEmbedded('checkpoint', 5 * MINUTE_MS, 'checkpoint');
export const vacuumJob = whenEmbedded('vacuum', 30 * MINUTE_MS, 'vacuum (analyze)');

/** No code, challenge, link or rate limit lasts longer. */
const LONGEST_LIMIT_MS = DAY_MS;

/** An expired token is kept this long, so that its phone still learns of a deletion that comes later. */
const EXPIRED_TOKEN_KEPT_MS = 365 * DAY_MS;

export const expiryJob: Job = {
  name: 'expiry',
  everyMs: 10 * MINUTE_MS,
  run: ({ db, now }) =>
    db.direct(async (tx) => {
      for (const table of [signInCodes, passkeyChallenges, passkeyLinks, rateLimits]) {
        await tx.delete(table).where(not(isLive(table.expiresAt, now(), LONGEST_LIMIT_MS)));
      }
      const longExpired = lt(tokens.expiresAt, plusMs(now(), -EXPIRED_TOKEN_KEPT_MS));
      const issuedInFuture = sql`not slides and is_future(expires_at - token_life(false), ${now().toISOString()})`;
      await tx.delete(tokens).where(and(or(longExpired, issuedInFuture), isNull(tokens.deletionId)));
    }),
};
