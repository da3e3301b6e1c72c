export interface FlagRule {
  kind: 'technical' | 'behavioural';
  effect: 'noted' | 'invalidating';
}

const technicalNote = { kind: 'technical', effect: 'noted' } as const;
const technicalFault = { kind: 'technical', effect: 'invalidating' } as const;
const behaviourNote = { kind: 'behavioural', effect: 'noted' } as const;
const behaviourFault = { kind: 'behavioural', effect: 'invalidating' } as const;

/** Quality flags. Each has its plain wording under `flags` in the app's texts. */
export const FLAGS = {
  // Any task
  briefInterruption: technicalNote,
  timedPartInterrupted: technicalFault,
  datedInFuture: technicalNote,

  // Walking
  noMotionData: technicalFault,
  lowSampleRate: technicalFault,
  motionGap: technicalFault,
  tooFewSteps: behaviourFault,
  longRest: behaviourNote,

  // Dexterity
  handSkipped: behaviourNote,
  noMultiTouch: technicalFault,

  // Cognition
  scoreTooHigh: behaviourFault,
  lowAccuracy: behaviourNote,
  longPause: behaviourNote,

  // Vision
  brightnessNotForced: technicalNote,
  screenLimitReached: technicalNote,
  eyeSkipped: behaviourNote,
  chartsCarriedOver: behaviourNote,
} as const satisfies Record<string, FlagRule>;

export type Flag = keyof typeof FLAGS;
export const FLAG_CODES = Object.keys(FLAGS) as Flag[];

export const isInvalidating = (flag: Flag): boolean => FLAGS[flag].effect === 'invalidating';

/** Why a patient chose "I can't do this today". */
export const UNABLE_REASONS = ['tooTired', 'unsafe', 'unwell', 'inPain', 'noSuitablePlace', 'otherReason'] as const;
export type UnableReason = (typeof UNABLE_REASONS)[number];

export const ABORT_REASONS = ['leftScreen', 'inBackground', 'appClosed', 'stopped', ...UNABLE_REASONS] as const;
export type AbortReason = (typeof ABORT_REASONS)[number];

export const isUnableReason = (reason: string | null): reason is UnableReason =>
  UNABLE_REASONS.some((unable) => unable === reason);

export const CONTEXT_TAGS = ['heat', 'infection', 'poorSleep', 'steroids', 'newMedication', 'helped'] as const;
export type ContextTag = (typeof CONTEXT_TAGS)[number];
