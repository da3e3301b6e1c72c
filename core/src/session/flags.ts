import { behaviourNote, technicalFault, technicalNote, type FlagRule } from '../task/flagRule';
import { TASK_TYPES, TASKS, type TaskFlag } from '../tasks';

/** Flags that any task can get. A task's own are in its definition. */
const COMMON_FLAGS = {
  briefInterruption: technicalNote,
  timedPartInterrupted: technicalFault,
  paused: behaviourNote,
  datedInFuture: technicalNote,
  dateCorrected: technicalNote,
};

export type Flag = keyof typeof COMMON_FLAGS | TaskFlag;

/** Quality flags. Each has its plain wording under `flags` in the app's texts. */
export const FLAGS = Object.fromEntries(
  [COMMON_FLAGS, ...TASK_TYPES.map((taskType) => TASKS[taskType].flags)].flatMap((flags) => Object.entries(flags)),
) as Record<Flag, FlagRule>;
export const FLAG_CODES = Object.keys(FLAGS) as Flag[];

export const isInvalidating = (flag: Flag): boolean => FLAGS[flag].effect === 'invalidating';

/** Why a patient chose "I can't do this today". */
export const UNABLE_REASONS = ['tooTired', 'unsafe', 'unwell', 'inPain', 'noSuitablePlace', 'otherReason'] as const;
export type UnableReason = (typeof UNABLE_REASONS)[number];

/** Both sides were skipped, which also means that the patient was unable. */
const NO_SIDE_REASONS = ['neitherHand', 'neitherEye'] as const;

export const ABORT_REASONS = [
  'leftScreen',
  'inBackground',
  'appClosed',
  'stopped',
  'finishLater',
  ...UNABLE_REASONS,
  ...NO_SIDE_REASONS,
] as const;
export type AbortReason = (typeof ABORT_REASONS)[number];

const UNABLE = new Set<string | null>([...UNABLE_REASONS, ...NO_SIDE_REASONS]);
export const isUnableReason = (reason: string | null): boolean => UNABLE.has(reason);

const UNABLE_FLAGS = new Set<string | null>(FLAG_CODES.filter((flag) => FLAGS[flag].meansUnable));

/** The patient said so, or the attempt showed it. */
export const wasUnable = ({ reason }: { reason: string | null }): boolean =>
  isUnableReason(reason) || UNABLE_FLAGS.has(reason);

export const CONTEXT_TAGS = ['heat', 'infection', 'poorSleep', 'steroids', 'newMedication', 'helped'] as const;
export type ContextTag = (typeof CONTEXT_TAGS)[number];
