import { z } from 'zod';

export const CONSENT_CHOICES = ['monitoring', 'sharing', 'reminders'] as const;

const userId = z.uuid();
const facilityId = z.uuid();

/**
 * Every way in which access ends, short of erasure. To add one, give it a line here and its effect in apply.ts.
 * They are kept in files that outlive backups: they hold no name or address in clear, and released shapes never change.
 */
export const endingSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('consentWithdrawn'),
    userId,
    choices: z.array(z.enum(CONSENT_CHOICES)),
  }),
  z.object({ kind: z.literal('patientUnlinked'), userId, facilityId }),
  z.object({ kind: z.literal('staffRemoved'), userId, facilityId }),
  z.object({ kind: z.literal('signedOut'), userId, tokenHash: z.string() }),
  z.object({ kind: z.literal('passkeyRemoved'), userId, passkeyId: z.uuid() }),
  z.object({ kind: z.literal('reminderMailsStopped'), userId }),
  z.object({ kind: z.literal('addressChanged'), userId, sealedAddress: z.string(), endsSignIns: z.boolean() }),
  z.object({ kind: z.literal('passkeysRequired'), facilityId }),
  z.object({ kind: z.literal('codeRevoked'), code: z.string() }),
]);
export type Ending = z.infer<typeof endingSchema>;

export const subjectOf = (ending: Ending): string | undefined => ('userId' in ending ? ending.userId : undefined);
