import type { Language } from '@ms-monitoring/core/locales/languages';
import { randomInt } from 'node:crypto';
import type { EnrolmentCode } from '@ms-monitoring/core/api/facility';
import { ENROLMENT_ALPHABET, ENROLMENT_CODE_LENGTH } from '@ms-monitoring/core/api/fields';
import { joinPath } from '@ms-monitoring/core/api/web';
import { DAY_MS } from '@ms-monitoring/core/calendar';
import { recordAudit, type Doer } from '../audit/record';
import type { Tx } from '../db/queries';
import { enrolmentCodes } from '../db/schema';
import type { Mail } from '../mail';
import type { Services } from '../services';
import { plusMs } from '../time';
import { mailIn } from '../words';

const PATIENT_CODE_DAYS = 30;
const INVITATION_DAYS = 7;

export type CodeRow = typeof enrolmentCodes.$inferSelect;
export type Invitee = { role: 'patient'; email?: undefined } | { role: 'clinician' | 'admin'; email: string };

export const randomCode = (length: number): string =>
  Array.from({ length }, () => ENROLMENT_ALPHABET.charAt(randomInt(ENROLMENT_ALPHABET.length))).join('');

export function toEnrolmentCode({ publicUrl }: Services, { usedAt, expiresAt, ...row }: CodeRow): EnrolmentCode {
  return { ...row, expiresAt: expiresAt.toISOString(), link: publicUrl + joinPath(row.code) };
}

/** A patient code or a staff invitation. */
export async function createCode(
  services: Services,
  tx: Tx,
  facilityId: string,
  invitee: Invitee,
  by: Doer,
): Promise<EnrolmentCode> {
  const { role, email } = invitee;
  const expiresAt = plusMs(services.now(), (role === 'patient' ? PATIENT_CODE_DAYS : INVITATION_DAYS) * DAY_MS);
  const [row] = await tx
    .insert(enrolmentCodes)
    .values({ code: randomCode(ENROLMENT_CODE_LENGTH), facilityId, role, expiresAt, invitedEmail: email })
    .onConflictDoNothing()
    .returning();
  if (!row) return createCode(services, tx, facilityId, invitee, by);
  const entry = { facilityId, at: services.now(), by };
  if (email) await recordAudit(tx, { ...entry, action: 'staffInvited', detail: email, role });
  else await recordAudit(tx, { ...entry, action: 'codeCreated', detail: row.code });
  return toEnrolmentCode(services, row);
}

/** It leaves out the facility's name, which may name a disease. */
export const invitationMail = (language: Language, to: string, { link, code }: EnrolmentCode): Mail => ({
  to,
  ...mailIn(language, 'invitation', { link, code, days: INVITATION_DAYS }),
});
