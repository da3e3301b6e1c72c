import type { MeasureId, SeriesId } from '../../../measures';
import type { TaskType } from '../../../tasks';

export const tasks = {
  walk: 'Walking',
  dexterity: 'Dexterity',
  cognition: 'Cognition',
  vision: 'Vision',
  fatigueQ: 'Fatigue',
  moodQ: 'Mood',
} as const satisfies Record<TaskType, string>;

export const measures = {
  steps: 'Steps in 2 minutes',
  cadence: 'Cadence',
  speed: 'Speed estimate',
  turnSpeed: 'Turning speed (not validated)',
  pinches: 'Pinches in 30 seconds',
  pinchTime: 'Mean time per pinch',
  correct: 'Correct answers in 90 seconds',
  errors: 'Errors',
  lettersFull: 'Letters at 100% contrast',
  lettersLow: 'Letters at 2.5% contrast',
  lettersFaint: 'Letters at 1.25% contrast',
  fatigue: 'Fatigue score',
  mood: 'Mood scores',
} as const satisfies Record<MeasureId, string>;

export const series = {
  all: 'Result',
  dominant: 'Dominant hand',
  nonDominant: 'Other hand',
  right: 'Right eye',
  left: 'Left eye',
  subA: 'Worry',
  subB: 'Low mood',
} as const satisfies Record<SeriesId, string>;

export const units = {
  steps_one: 'step',
  steps_other: 'steps',
  stepsPerMin: 'steps/min',
  metresPerS: 'm/s',
  degreesPerS: 'degrees/s',
  pinches_one: 'pinch',
  pinches_other: 'pinches',
  ms: 'ms',
  answers_one: 'answer',
  answers_other: 'answers',
  letters_one: 'letter',
  letters_other: 'letters',
  points_one: 'point',
  points_other: 'points',
} as const;

export const sharing = {
  synced: 'Synced',
  pending: 'Waiting to send',
  notShared: 'not shared',
  refused: 'Not accepted by the server',
} as const;
