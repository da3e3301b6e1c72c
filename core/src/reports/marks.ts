import { z } from 'zod';
import { SIDES, standing, SYMPTOMS, type Report } from './report';

/** What the patient list says of a report. The note and the call-back number stay in the record. */
export const reportMarkSchema = z.object({
  id: z.uuid(),
  symptoms: z.array(z.object({ symptom: z.enum(SYMPTOMS), side: z.enum(SIDES).nullable() })),
  since: z.iso.date(),
});
export type ReportMark = z.infer<typeof reportMarkSchema>;

const MAX_REPORT_MARKS = 10;

/** From the reports that no review has covered, in order of receipt. The newest mark comes first. */
export const reportMarks = (unreviewed: readonly Report[]): ReportMark[] =>
  standing('change', unreviewed)
    .slice(-MAX_REPORT_MARKS)
    .reverse()
    .map(({ id, symptoms, since }) => ({ id, symptoms, since }));
