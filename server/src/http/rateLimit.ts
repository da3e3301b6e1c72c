import { normalizeIP } from '@fastify/rate-limit';
import { sql } from 'drizzle-orm';
import { one } from '../db/queries';
import { rateLimits } from '../db/schema';
import type { Services } from '../services';
import { MINUTE_MS, plusMs } from '../time';
import { Refusal } from './refusal';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

/** One IPv6 subscriber has a whole /64 of addresses, so they count as one. */
export const networkOf = ({ ip }: { ip: string }): string => normalizeIP(ip);

/**
 * Counts one use by `subject` (an address, a user, a network address), and refuses past the limit.
 * The count is in the database, so it holds across processes. Call it outside any transaction.
 */
export async function enforceLimit({ db, now, keyedHash }: Services, limit: RateLimit, subject: string): Promise<void> {
  const at = now();
  const lapsed = sql`${rateLimits.expiresAt} <= ${at.toISOString()}`;
  const rows = await db.direct((tx) =>
    tx
      .insert(rateLimits)
      .values({ keyHash: keyedHash(`${limit.name} ${subject}`), count: 1, expiresAt: plusMs(at, limit.windowMs) })
      .onConflictDoUpdate({
        target: rateLimits.keyHash,
        set: {
          count: sql`case when ${lapsed} then 1 else ${rateLimits.count} + 1 end`,
          expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${rateLimits.expiresAt} end`,
        },
      })
      .returning(),
  );
  const { count, expiresAt } = one(rows);
  if (count <= limit.max) return;
  const waitMs = expiresAt.getTime() - at.getTime();
  throw new Refusal('tooManyRequests', `Too many requests. Try again in ${Math.ceil(waitMs / MINUTE_MS)} min.`, {
    retryAfterS: Math.ceil(waitMs / 1000),
  });
}
