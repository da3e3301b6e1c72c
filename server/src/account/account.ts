import type { Account } from '@ms-monitoring/core/api/account';
import { eq, sql } from 'drizzle-orm';
import { latestRecord, toConsent } from '../consent/records';
import { one, prepared, type Tx } from '../db/queries';
import { facilities, HAS_ADDRESS, patients, users } from '../db/schema';
import { Refusal } from '../http/refusal';
import { isoOrNull } from '../time';

export type UserRow = typeof users.$inferSelect;

const accountRow = prepared((tx) =>
  tx
    .select({
      user: users,
      facility: facilities,
      consentedAtFacility: patients.facilityId,
      firstConsentAt: patients.firstConsentAt,
      sharingSince: patients.sharingSince,
      reviewedAt: patients.reviewedAt,
      reviewedBy: patients.reviewedBy,
      testRequests: patients.testRequests,
    })
    .from(users)
    .leftJoin(facilities, eq(facilities.id, users.facilityId))
    .leftJoin(patients, eq(patients.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('account'),
);

export async function readAccount(tx: Tx, userId: string): Promise<Account> {
  const [row] = await accountRow(tx).execute({ userId });
  if (!row) throw new Refusal('unauthenticated');
  const { user, facility } = row;
  const [consent] = row.firstConsentAt ? await latestRecord(tx).execute({ userId }) : [];
  return {
    user: { ...user, createdAt: user.createdAt.toISOString() },
    facility,
    consent: consent ? toConsent(consent) : null,
    withdrawalSecret: consent?.withdrawalSecret,
    consentNeeded: user.role === 'patient' && facility !== null && row.consentedAtFacility !== facility.id,
    firstConsentAt: isoOrNull(row.firstConsentAt),
    sharingSince: isoOrNull(row.sharingSince),
    reviewedAt: isoOrNull(row.reviewedAt),
    reviewedBy: row.reviewedBy,
    testRequests: row.testRequests ?? [],
  };
}

export async function findOrCreateUser(tx: Tx, authSubject: string, now: Date): Promise<string> {
  const rows = await tx
    .insert(users)
    .values({ authSubject, createdAt: now })
    .onConflictDoUpdate({ target: users.authSubject, targetWhere: HAS_ADDRESS, set: { authSubject } })
    .returning({ id: users.id });
  return one(rows).id;
}

/** Changes to one account take turns. Everywhere, locks are taken in the order `users`, `tokens`, `patients`. */
export async function lockUser(tx: Tx, userId: string): Promise<UserRow> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw new Refusal('unauthenticated');
  return user;
}
