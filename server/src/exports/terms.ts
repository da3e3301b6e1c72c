import type { MeasureId, SeriesId, Unit } from '@ms-monitoring/core/measures';
import type { Session } from '@ms-monitoring/core/session/schema';
import type { TaskType } from '@ms-monitoring/core/tasks';
import { instrumentOf, type Reading } from './record';

export const TASK_NAMES: Record<TaskType, string> = {
  walk: 'Two-minute walking test',
  dexterity: 'Pinch-and-drag test',
  cognition: 'Symbol-digit test',
  vision: 'Low-contrast vision test',
  fatigueQ: 'Fatigue questionnaire',
  moodQ: 'Mood questionnaire',
};

const MEASURE_NAMES: Record<MeasureId, string> = {
  steps: 'Steps in 2 minutes',
  cadence: 'Cadence',
  speed: 'Estimated walking speed',
  pinches: 'Pinches in 30 seconds',
  pinchTime: 'Mean time per pinch',
  correct: 'Correct symbol-digit pairs in 90 seconds',
  errors: 'Wrong symbol-digit pairs in 90 seconds',
  lettersFull: 'Letters read at 100% contrast',
  lettersLow: 'Letters read at 2.5% contrast',
  lettersFaint: 'Letters read at 1.25% contrast',
  fatigue: 'Fatigue total',
  mood: 'Mood subtotal',
};

const SERIES_NAMES: Record<SeriesId, string | null> = {
  all: null,
  dominant: 'dominant hand',
  nonDominant: 'non-dominant hand',
  right: 'right eye',
  left: 'left eye',
  subA: 'subscale A',
  subB: 'subscale B',
};

const LICENSED_SERIES_NAMES: typeof SERIES_NAMES = { ...SERIES_NAMES, subA: 'anxiety', subB: 'depression' };

/** Counts have no UCUM unit of their own, so they are annotations in braces. */
export const UCUM_UNITS: Record<Unit, string> = {
  steps: '{steps}',
  stepsPerMin: '{steps}/min',
  metresPerS: 'm/s',
  pinches: '{pinches}',
  ms: 'ms',
  answers: '{answers}',
  letters: '{letters}',
  points: '{score}',
};

/** A questionnaire's score is always named with its instrument, and says so if that is not validated. */
export function readingName({ measure, series }: Reading, session: Session): string {
  const instrument = instrumentOf(session);
  const seriesName = (instrument?.validated ? LICENSED_SERIES_NAMES : SERIES_NAMES)[series];
  const name = seriesName ? `${MEASURE_NAMES[measure.id]}, ${seriesName}` : MEASURE_NAMES[measure.id];
  if (!instrument) return name;
  return `${name} (${instrument.instrumentName}${instrument.validated ? '' : ', not validated'})`;
}
