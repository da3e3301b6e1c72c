import { z } from 'zod';
import { enrolmentCodeField } from '../fields';

export const done = z.object({ ok: z.literal(true) });
export const byId = z.object({ id: z.uuid() });
export const byCode = z.object({ code: enrolmentCodeField });
export const next = z.string().nullable();
export const CARE = ['patient', 'clinician'] as const;
