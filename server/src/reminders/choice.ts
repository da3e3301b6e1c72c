import type { Consent } from '@ms-monitoring/core/api/account';
import { consentCovers } from '@ms-monitoring/core/api/consentText';
import type { ServerExport } from '@ms-monitoring/core/api/privacy';
import type { MailChoice } from '@ms-monitoring/core/reminderMail';
import { firstTimeAfter } from '@ms-monitoring/core/timeOfDay';
import { eq } from 'drizzle-orm';
import { lockUser } from '../account/account';
import { currentConsent } from '../consent/records';
import type { Tx } from '../db/queries';
import { mailedDays, reminderMails } from '../db/schema';
import { endAccess } from '../endings/endAccess';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';

/** Without sharing, the server does not know what is due. */
export const allowsMail = (consent: Consent | null): boolean =>
  consent !== null && consent.sharing && consent.reminders && consentCovers(consent, 'email');

export async function readChoice(tx: Tx, userId: string): Promise<MailChoice | null> {
  const { patientId, enabled, timeLocal, timeZone } = reminderMails;
  const [choice] = await tx.select({ enabled, timeLocal, timeZone }).from(reminderMails).where(eq(patientId, userId));
  return choice ?? null;
}

// The rest need a system transaction.

export async function startMails(tx: Tx, patientId: string, choice: MailChoice, now: Date): Promise<void> {
  await lockUser(tx, patientId);
  if (!allowsMail(await currentConsent(tx, patientId))) {
    throw new Refusal(
      'consentRequired',
      'E-mails need consent to sharing and reminders, under a text that names them.',
    );
  }
  const set = { ...choice, nextAt: firstTimeAfter(choice, now), plannedAt: null };
  await tx
    .insert(reminderMails)
    .values({ patientId, ...set })
    .onConflictDoUpdate({ target: reminderMails.patientId, set });
}

export async function stopMails(services: Services, tx: Tx, userId: string): Promise<void> {
  await lockUser(tx, userId);
  if ((await readChoice(tx, userId))?.enabled) await endAccess(services, tx, { kind: 'reminderMailsStopped', userId });
}

export async function reminderMailsOf(tx: Tx, userId: string): Promise<ServerExport['reminderMails']> {
  const choice = await readChoice(tx, userId);
  const sent = await tx.select().from(mailedDays).where(eq(mailedDays.userId, userId)).orderBy(mailedDays.day);
  return choice && { ...choice, days: sent.map(({ day }) => day) };
}
