import type { z } from 'zod';
import { eventEntrySchema, type EventEntry } from '../reports/event';
import { reportSchema, type Report } from '../reports/report';
import { SYNTHETIC_PATIENT_ID, syntheticId } from './session';

/** New numbness on the left since the day of the report, unless `fields` say otherwise. */
export function syntheticReport(fields: Partial<z.input<typeof reportSchema>> = {}): Report {
  const madeAt = fields.madeAt ?? new Date().toISOString();
  return reportSchema.parse({
    id: syntheticId(),
    patientId: SYNTHETIC_PATIENT_ID,
    madeAt,
    kind: 'change',
    symptoms: [{ symptom: 'numbness', side: 'left' }],
    since: madeAt.slice(0, 10),
    isNew: true,
    ...fields,
  });
}

/** A visit, unless `fields` say otherwise. */
export const syntheticEvent = (fields: Partial<z.input<typeof eventEntrySchema>> = {}): EventEntry =>
  eventEntrySchema.parse({
    id: syntheticId(),
    patientId: SYNTHETIC_PATIENT_ID,
    kind: 'visit',
    day: '2026-02-02',
    ...fields,
  });
