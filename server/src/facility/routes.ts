import { DAY_MS } from '@ms-monitoring/core/calendar';
import { eq } from 'drizzle-orm';
import { facilityIdOf } from '../auth/caller';
import { one } from '../db/queries';
import { facilities } from '../db/schema';
import { createCode } from '../enrolment/codes';
import { OK, type Api } from '../http/api';
import { enforceLimit } from '../http/rateLimit';
import { Refusal } from '../http/refusal';
import { invite, revokeCode, usableCodes } from './codes';
import { listMembers, unlinkMember } from './members';
import { setNumbers } from './numbers';
import { listStaff, removeStaff } from './staff';

const CODES_A_DAY = { name: 'facilityCodesADay', max: 500, windowMs: DAY_MS };

export function facilityRoutes(api: Api): void {
  const { services } = api;

  api.handle('getFacility', ({ caller, data }) =>
    data.asCaller(async (tx) => {
      const id = facilityIdOf(caller);
      return {
        facility: one(await tx.select().from(facilities).where(eq(facilities.id, id))),
        codes: await usableCodes(services, tx, id),
        staff: await listStaff(tx, id),
      };
    }),
  );

  api.handle('setFacilityNumbers', ({ caller, data, body }) =>
    data.asCaller((tx) => setNumbers(tx, facilityIdOf(caller), body)),
  );

  api.handle('createCode', async ({ caller, data }) => {
    await enforceLimit(services, CODES_A_DAY, facilityIdOf(caller));
    return data.asCaller((tx) => createCode(services, tx, facilityIdOf(caller), { role: 'patient' }, caller));
  });

  // Row-level security closes the table to clinicians, because it also holds the invitations of staff.
  api.handle('getPatientCode', async ({ caller, data }) => {
    const codes = await data.asSystem((tx) => usableCodes(services, tx, facilityIdOf(caller)));
    return { code: codes.find(({ role }) => role === 'patient') ?? null };
  });

  api.handle('revokeCode', async ({ caller, data, params }) => {
    await data.asSystem((tx) => revokeCode(services, tx, caller, params.code));
    return OK;
  });

  // The reply is the same whatever account the address has elsewhere, so it cannot show who is a patient.
  api.handle('inviteStaff', async ({ caller, data, body, request }) => {
    const facilityId = facilityIdOf(caller);
    if ((await data.asCaller((tx) => listStaff(tx, facilityId))).some(({ email }) => email === body.email)) {
      throw new Refusal('alreadyEnrolled', 'This address already belongs to a member of staff here.');
    }
    const use = await enforceLimit(services, CODES_A_DAY, facilityId);
    return invite(services, data, body, request).catch(async (error: unknown) => {
      if (error instanceof Refusal) await use.takeBack();
      throw error;
    });
  });

  api.handle('removeStaff', async ({ caller, data, params }) => {
    await data.asSystem((tx) => removeStaff(services, tx, caller, params.id));
    return OK;
  });

  api.handle('listMembers', ({ data, query }) => data.asCaller((tx) => listMembers(tx, query)));

  api.handle('unlinkPatient', async ({ caller, data, params }) => {
    await data.asSystem((tx) => unlinkMember(services, tx, caller, params.id));
    return OK;
  });
}
