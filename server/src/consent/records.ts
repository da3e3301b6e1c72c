import type { Consent, ConsentChoices, ConsentTerms } from '@ms-monitoring/core/api/account';
import { desc, eq, sql } from 'drizzle-orm';
import { prepared, type Tx } from '../db/queries';
import { consents, patients } from '../db/schema';
import { CONSENT_CHOICES } from '../endings/ending';
import { replanMails } from '../reminders/replan';
import { isoOrNull } from '../time';

export function toConsent(row: typeof consents.$inferSelect): Consent {
  const { position, facilityId, withdrawalSecret, givenAt, withdrawnAt, ...consent } = row;
  return { ...consent, givenAt: givenAt.toISOString(), withdrawnAt: isoOrNull(withdrawnAt) };
}

export const latestRecord = prepared((tx) =>
  tx
    .select()
    .from(consents)
    .where(eq(consents.userId, sql.placeholder('userId')))
    .orderBy(desc(consents.position))
    .limit(1)
    .prepare('latestConsent'),
);

export async function currentConsent(tx: Tx, userId: string): Promise<Consent | null> {
  const [row] = await latestRecord(tx).execute({ userId });
  return row ? toConsent(row) : null;
}

interface NewConsent extends ConsentChoices {
  userId: string;
  /** Where it applies. With none, there is nobody to share with. */
  facilityId: string | null;
  version: string;
  /** What the patient was shown, when they give something. */
  terms?: ConsentTerms;
}

/** Puts a consent in force, for a user who is locked and has a row in `patients`. A repeat adds no record. */
export async function recordConsent(tx: Tx, wanted: NewConsent, now: Date): Promise<void> {
  const { userId, facilityId, version, monitoring } = wanted;
  const sharing = monitoring && wanted.sharing && facilityId !== null;
  const choices = { monitoring, sharing, reminders: monitoring && wanted.reminders };
  const sharingSince = sharing ? sql`coalesce(${patients.sharingSince}, ${now.toISOString()})` : null;
  await tx.update(patients).set({ facilityId, monitoring, sharing, sharingSince }).where(eq(patients.userId, userId));
  await replanMails(tx, userId);

  const [last] = await latestRecord(tx).execute({ userId });
  const goesOn =
    last?.version === version && (facilityId === null || facilityId === last.facilityId) ? last : undefined;
  const { noticeId = goesOn?.noticeId ?? null, language = goesOn?.language ?? null } = wanted.terms ?? {};
  if (last && goesOn?.facilityId === facilityId && last.noticeId === noticeId && last.language === language) {
    if (CONSENT_CHOICES.every((choice) => last[choice] === choices[choice])) return;
  }
  if (last && CONSENT_CHOICES.some((choice) => last[choice] && !choices[choice])) {
    await tx.update(consents).set({ withdrawnAt: now }).where(eq(consents.id, last.id));
  }
  const position = (last?.position ?? 0) + 1;
  await tx
    .insert(consents)
    .values({ userId, facilityId, version, noticeId, language, position, givenAt: now, ...choices });
}
