import type { AbortReason, ContextTag } from '../session/flags';
import type { ConditionsOf } from '../session/schema';
import { clamp } from '../statistics';
import type { TaskType } from '../tasks';

export const STORIES = ['stable', 'learning', 'relapse', 'slowDecline', 'gaps', 'cannotWalk'] as const;
export type Story = (typeof STORIES)[number];

/** A person's true state in one week. Scores are in the order that `syntheticSession` takes. */
interface Week {
  /** A task that a story does not tell of stays at its typical scores. */
  scores: Partial<Record<TaskType, number[]>>;
  conditions?: { [Task in TaskType]?: Partial<ConditionsOf<Task>> };
  deviceModel?: string;
  context?: ContextTag[];
  /** No test is taken. */
  away?: boolean;
  unable?: Partial<Record<TaskType, AbortReason>>;
}

/** `week` counts from 0, and `part` from 0 at the start of the history to 1 at its end. */
type Telling = (when: { week: number; part: number }) => Week;

const ramp = (part: number, from: number, to: number) => clamp((part - from) / (to - from), 0, 1);
const practice = (week: number, gain: number, weeks: number) => 1 - (gain / (1 + gain)) * Math.exp(-week / weeks);

export const TELLINGS: Record<Story, Telling> = {
  stable: ({ week, part }) => ({
    scores: {
      walk: [218],
      dexterity: [24, 21].map((score) => score * practice(week, 0.2, 2)),
      cognition: [54 * practice(week, 0.1, 2), 2],
      vision: [52, 34, 24, 51, 31, 20],
      fatigueQ: [26],
      moodQ: [5, 3],
    },
    context: part > 0.5 && part < 0.56 ? ['heat'] : [],
  }),

  learning: ({ week }) => ({
    scores: {
      walk: [232],
      dexterity: [28, 24].map((score) => score * practice(week, 0.86, 10)),
      cognition: [62 * practice(week, 0.41, 12), 1 + 4 * Math.exp(-week / 6)],
      vision: [53, 36, 26, 53, 34, 23],
      fatigueQ: [18],
      moodQ: [6, 2],
    },
  }),

  relapse: ({ week, part }) => {
    const ill = ramp(part, 0.64, 0.66) - ramp(part, 0.73, 0.84);
    return {
      scores: {
        walk: [206 - 68 * ill],
        dexterity: [23 - 8 * ill, 20 - 2 * ill].map((score) => score * practice(week, 0.2, 2)),
        cognition: [52 * practice(week, 0.1, 2) - 14 * ill, 2 + 3 * ill],
        vision: [51, 33, 23, 50 - 9 * ill, 31 - 17 * ill, 20 - 16 * ill],
        fatigueQ: [31 + 27 * ill],
        moodQ: [6 + 7 * ill, 4 + 5 * ill],
      },
      context: part > 0.69 && part < 0.73 ? ['steroids'] : part > 0.64 && part < 0.67 ? ['infection'] : [],
    };
  },

  slowDecline: ({ part }) => ({
    scores: {
      walk: [188 - 56 * part],
      dexterity: [20 - 5 * part, 17 - 5 * part],
      cognition: [48 - 13 * part, 2 + 2 * part],
      vision: [49, 29 - 5 * part, 18 - 5 * part, 47, 25 - 4 * part, 14 - 4 * part],
      fatigueQ: [38 + 16 * part],
      moodQ: [6, 5 + 4 * part],
    },
    conditions: { walk: { aid: part > 0.87 ? 'oneStick' : 'none' } },
  }),

  gaps: ({ week, part }) => {
    const hasNewPhone = part > 0.55;
    return {
      scores: {
        walk: [197],
        dexterity: hasNewPhone ? [25, 22] : [21, 18],
        cognition: [47 * practice(week, 0.1, 2), 3],
        vision: hasNewPhone ? [51, 35, 25, 50, 32, 21] : [50, 31, 20, 49, 28, 17],
        fatigueQ: [41],
        moodQ: [7, 6],
      },
      deviceModel: hasNewPhone ? 'Synthetic phone 2' : undefined,
      away: (part > 0.27 && part < 0.55) || (part > 0.76 && part < 0.85) || part > 0.95,
    };
  },

  cannotWalk: ({ week, part }) => ({
    scores: {
      walk: [part < 0.2 ? 62 - 90 * part : 26],
      dexterity: [14, 9].map((score) => score * practice(week, 0.3, 3)),
      cognition: [39 * practice(week, 0.15, 3), 3],
      vision: [46, 22, 11, 44, 19, 8],
      fatigueQ: [57],
      moodQ: [7, 8 + 5 * ramp(part, 0.75, 0.95)],
    },
    conditions: { walk: { aid: 'frame' } },
    context: week % 9 === 4 ? ['helped'] : [],
    unable: { walk: part < 0.3 || week % 6 === 0 ? undefined : week % 3 === 1 ? 'tooTired' : 'unsafe' },
  }),
};
