import { SIDES } from '@ms-monitoring/core/dexterity/schema';
import { z } from 'zod';
import { defineSetting } from '../data/settings';

export const DOMINANT_HAND = defineSetting('dominantHand', z.enum(SIDES).nullable(), null);

/** Null until asked; `cm` is null if the patient chose not to say. */
export const HEIGHT = defineSetting('height', z.object({ cm: z.number().nullable() }).nullable(), null);

export const SCORES_COVERED = defineSetting('scoresCovered', z.boolean(), false);
