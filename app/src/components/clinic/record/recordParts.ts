import type { TaskCourse } from '@ms-monitoring/core/trends/course';
import type { PatientRecord } from '../../../hooks/usePatientRecord';
import type { PeriodChoice } from '../../history/usePeriodChoice';

/** A record, with what is worked out from it once for the whole screen. */
export interface RecordParts {
  record: PatientRecord;
  courses: readonly TaskCourse[];
  choice: PeriodChoice;
}
