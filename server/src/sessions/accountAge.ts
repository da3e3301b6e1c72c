import { CLOCK_TOLERANCE_MS, redated } from '@ms-monitoring/core/session/clock';
import type { Session } from '@ms-monitoring/core/session/schema';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { users } from '../db/schema';

/** A session cannot be older than its account. One that says so is flagged, and dated at its receipt. */
export function accountAgeCheck(db: Database) {
  // It never changes, and looking it up would double an upload's trips to the database.
  const createdMs = new Map<string, number>();

  return async (session: Session, now: Date): Promise<Session> => {
    const id = session.patientId.toLowerCase();
    if (!createdMs.has(id)) {
      const [user] = await db.direct((tx) => tx.select({ at: users.createdAt }).from(users).where(eq(users.id, id)));
      if (user) createdMs.set(id, user.at.getTime());
    }
    const earliestMs = (createdMs.get(id) ?? -Infinity) - CLOCK_TOLERANCE_MS;
    // An account that was made while the server's own clock ran ahead proves nothing.
    const isTooOld = Date.parse(session.endedAt) < earliestMs && earliestMs < now.getTime();
    return isTooOld ? redated(session, now.getTime()) : session;
  };
}
