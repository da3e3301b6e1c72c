import type { EnrolmentCode } from '@ms-monitoring/core/api/facility';
import { and, desc, eq, gt, isNull } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { recordAudit } from '../audit/record';
import { facilityIdOf, type Caller } from '../auth/caller';
import type { Tx } from '../db/queries';
import { enrolmentCodes } from '../db/schema';
import { endAccess } from '../endings/endAccess';
import { createCode, invitationMail, toEnrolmentCode, type CodeRow, type Invitee } from '../enrolment/codes';
import type { DataAccess } from '../http/dataAccess';
import { mailRefusal } from '../http/mailRefusal';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { languageOf } from '../words';

const { code, revoked, usedAt, expiresAt, invitedEmail } = enrolmentCodes;
const isAt = (facilityId: string) => eq(enrolmentCodes.facilityId, facilityId);

export async function usableCodes(services: Services, tx: Tx, facilityId: string): Promise<EnrolmentCode[]> {
  const rows = await tx
    .select()
    .from(enrolmentCodes)
    .where(and(isAt(facilityId), eq(revoked, false), isNull(usedAt), gt(expiresAt, services.now())))
    .orderBy(desc(expiresAt), desc(code));
  return rows.map((row) => toEnrolmentCode(services, row));
}

/** Used ones too, since a restore could make them unused again. */
export const invitationsTo = (tx: Tx, facilityId: string, email: string): Promise<CodeRow[]> =>
  tx
    .select()
    .from(enrolmentCodes)
    .where(and(isAt(facilityId), eq(invitedEmail, email), eq(revoked, false)))
    .orderBy(code);

async function recordRevocation(
  tx: Tx,
  { facilityId, invitedEmail: email, role, ...row }: CodeRow | EnrolmentCode,
  by: Caller,
  at: Date,
): Promise<void> {
  if (email) await recordAudit(tx, { facilityId, at, by, action: 'invitationRevoked', detail: email, role });
  else await recordAudit(tx, { facilityId, at, by, action: 'codeRevoked', detail: row.code });
}

/** Needs a system transaction. */
export async function revokeAll(services: Services, tx: Tx, admin: Caller, rows: CodeRow[]): Promise<void> {
  const now = services.now();
  for (const row of rows) {
    if (!row.usedAt && row.expiresAt > now) await recordRevocation(tx, row, admin, now);
    await endAccess(services, tx, { kind: 'codeRevoked', code: row.code });
  }
}

/** Needs a system transaction. */
export async function revokeCode(services: Services, tx: Tx, admin: Caller, typed: string): Promise<void> {
  const [found] = await tx
    .select()
    .from(enrolmentCodes)
    .where(and(isAt(facilityIdOf(admin)), eq(code, typed)))
    .for('no key update');
  if (!found) throw new Refusal('notFound');
  if (found.revoked) return;
  if (found.usedAt)
    throw new Refusal('codeUsed', 'This invitation has been used. Remove that member of staff instead.');
  await revokeAll(services, tx, admin, [found]);
}

/** An earlier invitation holds until the new one has been mailed, in the language of whoever invites. */
export async function invite(
  services: Services,
  data: DataAccess,
  invitee: Invitee & { email: string },
  request: FastifyRequest,
): Promise<EnrolmentCode> {
  const facilityId = facilityIdOf(data.caller);
  const { earlier, invitation } = await data.asCaller(async (tx) => ({
    earlier: await invitationsTo(tx, facilityId, invitee.email),
    invitation: await createCode(services, tx, facilityId, invitee, data.caller),
  }));
  try {
    await services.sendMail(invitationMail(languageOf(request), invitee.email, invitation));
  } catch (error) {
    await data.asCaller(async (tx) => {
      await tx.delete(enrolmentCodes).where(eq(code, invitation.code));
      await recordRevocation(tx, invitation, data.caller, services.now());
    });
    throw mailRefusal(error, request.log);
  }
  await data.asSystem((tx) => revokeAll(services, tx, data.caller, earlier));
  return invitation;
}
