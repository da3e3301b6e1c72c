import { DAY_MS } from '@ms-monitoring/core/calendar';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { facilityIdOf } from '../auth/caller';
import { one } from '../db/queries';
import { enrolmentCodes, facilities } from '../db/schema';
import { createCode, invitationMail, toEnrolmentCode } from '../enrolment/codes';
import { OK, type Api } from '../http/api';
import { enforceLimit } from '../http/rateLimit';
import { Refusal } from '../http/refusal';
import { loggable } from '../logging';
import { listMembers, unlinkMember } from './members';
import { listStaff, removeStaff, revokeInvitations } from './staff';

const CODES_A_DAY = { name: 'facilityCodesADay', max: 500, windowMs: DAY_MS };

export function facilityRoutes(api: Api): void {
  const { services } = api;

  api.handle('getFacility', ({ caller, data, now }) =>
    data.asCaller(async (tx) => {
      const id = facilityIdOf(caller);
      const { facilityId, revoked, usedAt, expiresAt, code } = enrolmentCodes;
      const usable = await tx
        .select()
        .from(enrolmentCodes)
        .where(and(eq(facilityId, id), eq(revoked, false), isNull(usedAt), gt(expiresAt, now)))
        .orderBy(expiresAt, code);
      return {
        facility: one(await tx.select().from(facilities).where(eq(facilities.id, id))),
        codes: usable.reverse().map((row) => toEnrolmentCode(services, row)),
        staff: await listStaff(tx, id),
      };
    }),
  );

  api.handle('setFacilityNumbers', ({ caller, data, body }) =>
    data.asCaller(async (tx) => {
      const own = eq(facilities.id, facilityIdOf(caller));
      return one(await tx.update(facilities).set(body).where(own).returning());
    }),
  );

  api.handle('createCode', async ({ caller, data }) => {
    await enforceLimit(services, CODES_A_DAY, facilityIdOf(caller));
    return data.asCaller((tx) => createCode(services, tx, facilityIdOf(caller), { role: 'patient' }));
  });

  api.handle('revokeCode', async ({ data, params: { code } }) => {
    const [found] = await data.asCaller((tx) =>
      tx.update(enrolmentCodes).set({ revoked: true }).where(eq(enrolmentCodes.code, code)).returning(),
    );
    if (!found) throw new Refusal('notFound');
    return OK;
  });

  // The reply is the same whatever account the address has elsewhere, so it cannot show who is a patient.
  api.handle('inviteStaff', async ({ caller, data, body, request }) => {
    const facilityId = facilityIdOf(caller);
    await enforceLimit(services, CODES_A_DAY, facilityId);
    const invitation = await data.asCaller(async (tx) => {
      if ((await listStaff(tx, facilityId)).some(({ email }) => email === body.email)) {
        throw new Refusal('alreadyEnrolled', 'This address already belongs to a member of staff here.');
      }
      await revokeInvitations(tx, facilityId, body.email);
      return createCode(services, tx, facilityId, body);
    });
    try {
      await services.sendMail(invitationMail(body.email, invitation));
    } catch (error) {
      request.log.error({ fault: loggable(error) }, 'mail failed');
      await data.asCaller((tx) => tx.delete(enrolmentCodes).where(eq(enrolmentCodes.code, invitation.code)));
      throw new Refusal('unavailable', 'The invitation could not be sent. Check the address, or try again shortly.');
    }
    return invitation;
  });

  api.handle('removeStaff', async ({ caller, data, params }) => {
    await data.asSystem((tx) => removeStaff(tx, facilityIdOf(caller), params.id));
    return OK;
  });

  api.handle('listMembers', ({ data, query }) => data.asCaller((tx) => listMembers(tx, query)));

  api.handle('unlinkPatient', async ({ caller, data, params, now }) => {
    await data.asSystem((tx) => unlinkMember(tx, facilityIdOf(caller), params.id, now));
    return OK;
  });
}
