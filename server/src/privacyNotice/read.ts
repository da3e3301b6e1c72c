import type { PrivacyNotice } from '@ms-monitoring/core/api/privacyNotice';
import { desc, eq, inArray } from 'drizzle-orm';
import { currentConsent } from '../consent/records';
import type { Actor } from '../db/database';
import type { Tx } from '../db/queries';
import { consents, privacyNotices } from '../db/schema';

const { id, version, publishedAt } = privacyNotices;

export const toNotice = (row: typeof privacyNotices.$inferSelect): PrivacyNotice => ({
  ...row,
  publishedAt: row.publishedAt.toISOString(),
});

export async function noticeById(tx: Tx, noticeId: string): Promise<PrivacyNotice | null> {
  const [row] = await tx.select().from(privacyNotices).where(eq(id, noticeId));
  return row ? toNotice(row) : null;
}

export async function noticeInForce(tx: Tx, facilityId: string): Promise<PrivacyNotice | null> {
  const isHere = eq(privacyNotices.facilityId, facilityId);
  const [row] = await tx.select().from(privacyNotices).where(isHere).orderBy(desc(version)).limit(1);
  return row ? toNotice(row) : null;
}

export async function noticeFor(tx: Tx, { userId, facilityId }: Actor) {
  const noticeId = (await currentConsent(tx, userId))?.noticeId;
  const agreed = noticeId ? await noticeById(tx, noticeId) : null;
  const notice = facilityId ? await noticeInForce(tx, facilityId) : agreed;
  return { notice, agreedVersion: agreed && agreed.facilityId === notice?.facilityId ? agreed.version : null };
}

/** Every notice that one of the patient's consents names, oldest first. */
export async function noticesAgreedBy(tx: Tx, userId: string): Promise<PrivacyNotice[]> {
  const named = tx.select({ id: consents.noticeId }).from(consents).where(eq(consents.userId, userId));
  return (await tx.select().from(privacyNotices).where(inArray(id, named)).orderBy(publishedAt, version)).map(toNotice);
}
