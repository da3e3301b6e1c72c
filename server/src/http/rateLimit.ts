import { and, eq, sql } from 'drizzle-orm';
import { isLive } from '../db/expiry';
import { one } from '../db/queries';
import { rateLimits } from '../db/schema';
import type { Services } from '../services';
import { MINUTE_MS, plusMs } from '../time';
import { Refusal } from './refusal';

// Uses are counted in the database, so limits hold across processes. Count outside any transaction.

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

interface Use {
  /** Until the limit starts afresh, if this use was past it. Otherwise 0. */
  waitMs: number;
  /** For a use that turned out not to count. */
  takeBack(): Promise<unknown>;
}

const keyOf = ({ keyedHash }: Services, { name }: RateLimit, subject: string) => keyedHash(`${name} ${subject}`);

/** Counts one use by `subject`: an e-mail address, a user, a network. */
export async function countUse(services: Services, limit: RateLimit, subject: string): Promise<Use> {
  const { db } = services;
  const at = services.now();
  const keyHash = keyOf(services, limit, subject);
  const isOpen = isLive(rateLimits.expiresAt, at, limit.windowMs);
  const rows = await db.direct((tx) =>
    tx
      .insert(rateLimits)
      .values({ keyHash, count: 1, expiresAt: plusMs(at, limit.windowMs) })
      .onConflictDoUpdate({
        target: rateLimits.keyHash,
        set: {
          count: sql`case when ${isOpen} then ${rateLimits.count} + 1 else 1 end`,
          expiresAt: sql`case when ${isOpen} then ${rateLimits.expiresAt} else excluded.expires_at end`,
        },
      })
      .returning(),
  );
  const { count, expiresAt } = one(rows);
  const sameWindow = and(eq(rateLimits.keyHash, keyHash), eq(rateLimits.expiresAt, expiresAt));
  const oneFewer = { count: sql`least(${rateLimits.count}, ${limit.max}) - 1` };
  return {
    waitMs: count > limit.max ? expiresAt.getTime() - at.getTime() : 0,
    takeBack: () => db.direct((tx) => tx.update(rateLimits).set(oneFewer).where(sameWindow)),
  };
}

/** Counts one use, and refuses past the limit. */
export async function enforceLimit(services: Services, limit: RateLimit, subject: string): Promise<Use> {
  const use = await countUse(services, limit, subject);
  if (use.waitMs === 0) return use;
  throw new Refusal('tooManyRequests', `Too many requests. Try again in ${Math.ceil(use.waitMs / MINUTE_MS)} min.`, {
    retryAfterS: Math.ceil(use.waitMs / 1000),
  });
}

export async function takeBack(uses: Use[]): Promise<void> {
  for (const use of uses) await use.takeBack();
}

/** A use that one of the limits refuses counts against none. */
export async function enforceLimits(services: Services, limits: [RateLimit, subject: string][]): Promise<Use[]> {
  const uses: Use[] = [];
  try {
    for (const [limit, subject] of limits) uses.push(await enforceLimit(services, limit, subject));
    return uses;
  } catch (error) {
    if (error instanceof Refusal) await takeBack(uses);
    throw error;
  }
}

export async function usesLeft(services: Services, limit: RateLimit, subject: string): Promise<number> {
  const isOpen = isLive(rateLimits.expiresAt, services.now(), limit.windowMs);
  const ofSubject = eq(rateLimits.keyHash, keyOf(services, limit, subject));
  const [row] = await services.db.direct((tx) => tx.select().from(rateLimits).where(and(ofSubject, isOpen)));
  return Math.max(0, limit.max - (row?.count ?? 0));
}
