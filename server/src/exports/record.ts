import type { Facility } from '@ms-monitoring/core/api/account';
import type { PatientDetail } from '@ms-monitoring/core/api/clinic';
import { measuresOf, type Measure, type SeriesId } from '@ms-monitoring/core/measures';
import type { QuestionnaireConditions } from '@ms-monitoring/core/questionnaire/schema';
import type { ReceivedEvent } from '@ms-monitoring/core/reports/event';
import type { ReceivedReport } from '@ms-monitoring/core/reports/report';
import type { ReceivedSession, Session } from '@ms-monitoring/core/session/schema';

/** What a download of one patient's results is made from. */
export interface PatientRecord {
  patient: Pick<PatientDetail, 'id' | 'displayName' | 'reference' | 'recordNumber'>;
  facility: Pick<Facility, 'id' | 'name' | 'timezone'>;
  /** Oldest first, and read only as they are sent, so that memory does not grow with the record. */
  sessionPages: AsyncIterable<readonly ReceivedSession[]>;
  /** Both in order of receipt. */
  reports: readonly ReceivedReport[];
  events: readonly ReceivedEvent[];
}

export interface Reading {
  measure: Measure;
  series: SeriesId;
  value: number;
}

export function readingsOf(session: Session): Reading[] {
  return measuresOf(session.taskType).flatMap((measure) =>
    measure.series.flatMap(({ id, read }) => {
      const value = read(session);
      return value === undefined ? [] : [{ measure, series: id, value }];
    }),
  );
}

export const instrumentOf = ({ conditions }: Session): QuestionnaireConditions | undefined =>
  conditions && 'instrumentId' in conditions ? conditions : undefined;

export const conditionsOf = ({ conditions }: Session): string[] =>
  Object.entries(conditions ?? {}).flatMap(([name, value]) => (value === null ? [] : [`${name}=${value}`]));
