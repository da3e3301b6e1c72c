import { randomUUID } from 'node:crypto';
import { CONSENT_VERSION, type ConsentChoices } from '@ms-monitoring/core/api/account';
import { eq } from 'drizzle-orm';
import { findOrCreateUser } from '../../src/account/account';
import { signIn } from '../../src/auth/tokens';
import { createFacility } from '../../src/commands/facilityOperations';
import { changeConsent } from '../../src/consent/change';
import { createCode, type Invitee } from '../../src/enrolment/codes';
import { enrol } from '../../src/enrolment/enrol';
import { users } from '../../src/db/schema';
import type { Services } from '../../src/services';
import { clientOf } from './client';

export const ALL_ON = { monitoring: true, sharing: true, reminders: true, version: CONSENT_VERSION };

type Place = { id: string };
type Details = { email?: string; name?: string };
export const newEmail = () => `${randomUUID()}@example.org`;

/** Makes facilities and signed-in people with the server's own code, skipping only the e-mailed code. */
export function peopleOf(services: Services, url: string) {
  const { db } = services;

  async function addFacility(fields: { name?: string; timezone?: string } = {}) {
    const { facility, patientCode } = await createFacility.run(services, {
      name: 'Synthetic clinic',
      country: 'FR',
      timezone: 'Europe/Paris',
      phone: '01 99 00 12 34',
      emergencyPhone: '112',
      admin: [],
      clinician: [],
      allowSameName: true,
      ...fields,
    });
    return { ...facility, patientCode: patientCode.code };
  }

  /** A new token for an address, with an account without a role if it had none. */
  async function addUser(email = newEmail()) {
    const now = services.now();
    const { token, account } = await db.asSystem(async (tx) => signIn(tx, await findOrCreateUser(tx, email, now), now));
    return { id: account.user.id, email, token, ...clientOf(url, token) };
  }

  const addCode = (facility: Place, invitee: Invitee = { role: 'patient' }) =>
    db.asSystem((tx) => createCode(services, tx, facility.id, invitee, 'operator'));

  async function join(facility: Place, invitee: Invitee, email: string, displayName: string) {
    const user = await addUser(email);
    const { code } = await addCode(facility, invitee);
    await db.asSystem((tx) => enrol(tx, user.id, { code, displayName }, services.now()));
    return user;
  }

  const addStaff =
    (role: 'clinician' | 'admin') =>
    (facility: Place, { email = newEmail(), name = `Synthetic ${role}` }: Details = {}) =>
      join(facility, { role, email }, email, name);

  /** Consents to everything, unless `consent` switches a choice off, or is null for one who has not answered. */
  async function addPatient(facility: Place, details: Details & { consent?: Partial<ConsentChoices> | null } = {}) {
    const { email = newEmail(), name = 'Synthetic Patient', consent } = details;
    const user = await join(facility, { role: 'patient' }, email, name);
    if (consent !== null) {
      const change = { ...ALL_ON, ...consent, displayName: name };
      await db.asSystem((tx) => changeConsent(tx, user.id, change, services.now()));
      // Old enough for any history that a test uploads.
      await db.asSystem((tx) =>
        tx
          .update(users)
          .set({ createdAt: new Date('2000-01-01') })
          .where(eq(users.id, user.id)),
      );
    }
    return user;
  }

  return {
    addFacility,
    addUser,
    addCode,
    addPatient,
    addClinician: addStaff('clinician'),
    addAdmin: addStaff('admin'),
  };
}

export type Person = Awaited<ReturnType<ReturnType<typeof peopleOf>['addUser']>>;
