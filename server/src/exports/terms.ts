import type { Session } from '@ms-monitoring/core/session/schema';
import { definitionOf, type SeriesId } from '@ms-monitoring/core/tasks';
import { instrumentOf, type Reading } from './record';

const LICENSED_SERIES_NAMES: Partial<Record<SeriesId, string>> = { subA: 'anxiety', subB: 'depression' };

/** A questionnaire's score is always named with its instrument, and says so if that is not validated. */
export function readingName({ measure, series }: Reading, session: Session): string {
  const instrument = instrumentOf(session);
  const licensedName = instrument?.validated ? LICENSED_SERIES_NAMES[series] : undefined;
  const seriesName = licensedName ?? definitionOf(measure.taskType).series[series];
  const name = seriesName ? `${measure.exportName}, ${seriesName}` : measure.exportName;
  if (!instrument) return name;
  return `${name} (${instrument.instrumentName}${instrument.validated ? '' : ', not validated'})`;
}
