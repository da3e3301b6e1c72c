import { z } from 'zod';
import { SIDES } from '../dexterity/schema';
import { HEIGHT_CM } from '../walk/schema';

/** What tests need to know of the patient, and so must be the same on each of their devices. Null until asked. */
export const detailsSchema = z.object({
  dominantHand: z.enum(SIDES).nullable(),
  /** `cm` is null if the patient chose not to say. */
  height: z.object({ cm: z.number().min(HEIGHT_CM.min).max(HEIGHT_CM.max).nullable() }).nullable(),
});
export type Details = z.infer<typeof detailsSchema>;

export const NO_DETAILS: Details = { dominantHand: null, height: null };
