import { languageAmong } from '@ms-monitoring/core/locales/languages';
import type { Facility } from '@ms-monitoring/core/api/account';
import { facilityNumbersSchema, type EnrolmentCode } from '@ms-monitoring/core/api/facility';
import { emailField, nameField } from '@ms-monitoring/core/api/fields';
import { z } from 'zod';
import { one, type Tx } from '../db/queries';
import { facilities } from '../db/schema';
import { createCode, invitationMail } from '../enrolment/codes';
import { OperatorError } from '../operatorError';
import type { Services } from '../services';
import { defineOperation } from './operation';
import { countryField, timezoneField } from './placeFields';

const staffFields = { admin: z.array(emailField).default([]), clinician: z.array(emailField).default([]) };
type Staff = Record<keyof typeof staffFields, string[]>;
export type Invitation = EnrolmentCode & { mailed: boolean };

const allFacilities = (tx: Tx) => tx.select().from(facilities).orderBy(facilities.name);
const isNamed = (facility: Facility, typed: string) =>
  [facility.id, facility.name.toLowerCase()].includes(typed.normalize('NFC').trim().toLowerCase());

/** The facility that `--facility` names by id or name. The option may be left out while there is only one. */
export async function chooseFacility(tx: Tx, typed: string | undefined): Promise<Facility> {
  const all = await allFacilities(tx);
  if (all.length === 0) throw new OperatorError('There is no facility yet. Make one with "facility create".');
  const [chosen, another] = typed === undefined ? all : all.filter((facility) => isNamed(facility, typed));
  if (!chosen) throw new OperatorError('No facility has that id or name. "facility list" shows them.');
  if (another) throw new OperatorError('There are several facilities. Choose one with --facility ID.');
  return chosen;
}

async function createInvitations(services: Services, tx: Tx, facilityId: string, staff: Staff) {
  const codes: EnrolmentCode[] = [];
  for (const role of ['admin', 'clinician'] as const) {
    for (const email of new Set(staff[role]))
      codes.push(await createCode(services, tx, facilityId, { role, email }, 'operator'));
  }
  return codes;
}

/** In the main language of the facility's country. A failed mail loses nothing, since the command prints each link. */
function mailInvitations(
  { settings, sendMail }: Services,
  { country }: { country: string },
  codes: EnrolmentCode[],
): Promise<Invitation[]> {
  const language = languageAmong([new Intl.Locale('und', { region: country }).maximize().language]);
  const mail = async (code: EnrolmentCode) => {
    if (!settings.SMTP_URL || !code.invitedEmail) return false;
    await sendMail(invitationMail(language, code.invitedEmail, code));
    return true;
  };
  return Promise.all(codes.map(async (code) => ({ ...code, mailed: await mail(code).catch(() => false) })));
}

export const createFacility = defineOperation(
  'createFacility',
  facilityNumbersSchema
    .extend({
      name: nameField,
      country: countryField,
      timezone: timezoneField,
      allowSameName: z.boolean().optional(),
      ...staffFields,
    })
    .refine(({ admin, clinician }) => !admin.some((email) => clinician.includes(email)), {
      path: ['clinician'],
      error: 'an account has one role, so the administrator needs another address',
    }),
  async (services, { admin, clinician, allowSameName, ...fields }) => {
    const { codes, ...created } = await services.db.asSystem(async (tx) => {
      const namesake = (await allFacilities(tx)).find((other) => isNamed(other, fields.name));
      if (namesake && !allowSameName) {
        throw new OperatorError(
          `${namesake.name} (${namesake.id}) exists already. Choose another name, or add --allow-same-name.`,
        );
      }
      const facility = one(await tx.insert(facilities).values(fields).returning());
      return {
        facility,
        patientCode: await createCode(services, tx, facility.id, { role: 'patient' }, 'operator'),
        codes: await createInvitations(services, tx, facility.id, { admin, clinician }),
      };
    });
    return { ...created, invitations: await mailInvitations(services, created.facility, codes) };
  },
);

export const inviteStaff = defineOperation(
  'inviteStaff',
  z
    .object({ facility: z.string().optional(), ...staffFields })
    .refine(({ admin, clinician }) => admin.length + clinician.length > 0, 'give --admin or --clinician'),
  async (services, { facility, ...staff }) => {
    const chosen = await services.db.direct((tx) => chooseFacility(tx, facility));
    const codes = await services.db.asSystem((tx) => createInvitations(services, tx, chosen.id, staff));
    return { invitations: await mailInvitations(services, chosen, codes) };
  },
);

export const createPatientCode = defineOperation(
  'createPatientCode',
  z.object({ facility: z.string().optional() }),
  (services, { facility }) =>
    services.db.asSystem(async (tx) => ({
      patientCode: await createCode(
        services,
        tx,
        (await chooseFacility(tx, facility)).id,
        { role: 'patient' },
        'operator',
      ),
    })),
);

export const listFacilities = defineOperation('listFacilities', z.object({}), async ({ db }) => ({
  facilities: await db.direct(allFacilities),
}));
