import type { Account, consentChangeSchema } from '@ms-monitoring/core/api/account';
import { versionAfterAccepting } from '@ms-monitoring/core/api/consentText';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { lockUser, readAccount } from '../account/account';
import { recordAboutPatient } from '../audit/patients';
import type { Tx } from '../db/queries';
import { patients, users } from '../db/schema';
import { randomCode } from '../enrolment/codes';
import { Refusal } from '../http/refusal';
import { nameColumns, renamePatient } from '../patients/names';
import { noticeById } from '../privacyNotice/read';
import { recordConsent } from './records';

type ConsentChange = z.output<typeof consentChangeSchema>;

const REFERENCE_LENGTH = 5;

async function decline(tx: Tx, { user, consent }: Account, change: ConsentChange, now: Date): Promise<void> {
  await tx
    .update(users)
    .set({ facilityId: null, role: consent ? 'patient' : null })
    .where(eq(users.id, user.id));
  if (consent) await recordConsent(tx, { ...change, version: consent.version, userId: user.id, facilityId: null }, now);
}

/** It may have waited offline, so it neither switches anything on nor answers a new facility's question. */
async function withdraw(tx: Tx, account: Account, change: ConsentChange, now: Date): Promise<void> {
  const { user, consent, consentNeeded } = account;
  if (!consent) return;
  const remaining = {
    userId: user.id,
    facilityId: consentNeeded ? null : user.facilityId,
    version: consent.version,
    monitoring: consent.monitoring && change.monitoring,
    sharing: consent.sharing && change.sharing,
    reminders: consent.reminders && change.reminders,
  };
  await recordConsent(tx, remaining, now);
}

/** An earlier version will do: the record says what was on screen, even if another was published meanwhile. */
async function assertOwnNotice(tx: Tx, { user, consent }: Account, noticeId: string): Promise<void> {
  const isOwn = user.facilityId
    ? (await noticeById(tx, noticeId))?.facilityId === user.facilityId
    : noticeId === consent?.noticeId;
  if (!isOwn) throw new Refusal('badRequest', "noticeId: must be a privacy notice of the patient's facility");
}

async function answer(tx: Tx, account: Account, change: ConsentChange, now: Date): Promise<void> {
  const { user, consent, consentNeeded } = account;
  const { displayName, noticeId, language } = change;
  const terms = change.monitoring ? { noticeId, language } : {};
  if (terms.noticeId) await assertOwnNotice(tx, account, terms.noticeId);
  if (!consent) {
    if (!displayName) throw new Refusal('badRequest', 'displayName: is needed with the first consent');
    const reference = randomCode(REFERENCE_LENGTH);
    await tx
      .insert(patients)
      .values({ userId: user.id, firstConsentAt: now, reference, ...nameColumns(displayName, reference) });
  } else if (displayName) {
    await renamePatient(tx, user.id, displayName);
  }
  if (displayName) await tx.update(users).set({ displayName }).where(eq(users.id, user.id));
  const version =
    consent && !change.monitoring ? consent.version : versionAfterAccepting(change.version, consent?.version);
  await recordConsent(tx, { ...change, version, terms, userId: user.id, facilityId: user.facilityId }, now);
  if (consentNeeded)
    await recordAboutPatient(tx, { patientId: user.id, at: now, by: 'patient', action: 'patientLinked' });
}

/** Needs a system transaction. */
export async function changeConsent(tx: Tx, userId: string, change: ConsentChange, now: Date): Promise<void> {
  await lockUser(tx, userId);
  const account = await readAccount(tx, userId);
  if (account.user.role !== 'patient') throw new Refusal('forbidden');
  if (!change.monitoring && (account.consentNeeded || !account.consent)) return decline(tx, account, change, now);
  return (change.withdrawOnly ? withdraw : answer)(tx, account, change, now);
}
