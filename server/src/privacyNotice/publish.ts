import { NOTICE_PARTS, type NoticeForm, type PrivacyNotice } from '@ms-monitoring/core/api/privacyNotice';
import { recordAudit } from '../audit/record';
import { facilityIdOf, type Caller } from '../auth/caller';
import type { Tx } from '../db/queries';
import { privacyNotices } from '../db/schema';
import { Refusal } from '../http/refusal';
import { noticeInForce, toNotice } from './read';

/** The text that is in force makes no new version, so a repeat after a lost reply is harmless. */
export async function publishNotice(
  tx: Tx,
  admin: Caller,
  { replaces, ...parts }: NoticeForm & { replaces: number },
  now: Date,
): Promise<PrivacyNotice> {
  const facilityId = facilityIdOf(admin);
  const inForce = await noticeInForce(tx, facilityId);
  if (inForce && NOTICE_PARTS.every((part) => inForce[part] === parts[part])) return inForce;
  if (replaces !== (inForce?.version ?? 0)) throw new Refusal('editConflict');
  const version = replaces + 1;
  const [row] = await tx
    .insert(privacyNotices)
    .values({ ...parts, facilityId, version, publishedAt: now })
    .onConflictDoNothing()
    .returning();
  if (!row) throw new Refusal('editConflict');
  await recordAudit(tx, { facilityId, at: now, by: admin, action: 'noticePublished', detail: String(version) });
  return toNotice(row);
}
