import { z } from 'zod';

export const SIDES = ['right', 'left'] as const;
export type Side = (typeof SIDES)[number];

/** The hands or eyes that a patient has said can never be tested. Their missing rows are no news. */
export const untestableSchema = z.array(z.enum(SIDES)).max(SIDES.length);
