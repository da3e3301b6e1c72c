import { z } from 'zod';
import { instantSchema } from '../session/schema';
import { facilitySchema, ROLES } from './account';
import { phoneField } from './fields';

export const enrolmentCodeSchema = z.object({
  code: z.string(),
  facilityId: z.uuid(),
  role: z.enum(ROLES),
  expiresAt: instantSchema,
  revoked: z.boolean(),
  /** The one address that may use a staff invitation. */
  invitedEmail: z.string().nullable(),
  /** Opens the app or the web page with the code filled in. */
  link: z.string(),
});
export type EnrolmentCode = z.infer<typeof enrolmentCodeSchema>;

export const memberSchema = z.object({ id: z.uuid(), displayName: z.string(), email: z.string(), role: z.enum(ROLES) });
export type Member = z.infer<typeof memberSchema>;

export const facilityOverviewSchema = z.object({
  facility: facilitySchema,
  /** Codes and invitations that can still be used. */
  codes: z.array(enrolmentCodeSchema),
  staff: z.array(memberSchema),
});

export const facilityNumbersSchema = z.object({ phone: phoneField, emergencyPhone: phoneField });
export const FACILITY_NUMBERS = facilityNumbersSchema.keyof().options;

export const numbersChangeSchema = facilityNumbersSchema
  .partial()
  .extend({
    /** The numbers that the sender saw. A change to one that someone else has changed since is then refused. */
    was: facilitySchema.pick({ phone: true, emergencyPhone: true }).optional(),
  })
  .refine((change) => FACILITY_NUMBERS.some((name) => change[name]), 'must hold phone or emergencyPhone');
