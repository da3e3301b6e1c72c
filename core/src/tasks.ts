export const TASK_TYPES = ['walk', 'dexterity', 'cognition', 'vision', 'fatigueQ', 'moodQ'] as const;
export type TaskType = (typeof TASK_TYPES)[number];

export const TASKS: Record<TaskType, { defaultEveryDays: number; minutes: number }> = {
  walk: { defaultEveryDays: 7, minutes: 4 },
  dexterity: { defaultEveryDays: 7, minutes: 3 },
  cognition: { defaultEveryDays: 7, minutes: 3 },
  vision: { defaultEveryDays: 28, minutes: 10 },
  fatigueQ: { defaultEveryDays: 28, minutes: 6 },
  moodQ: { defaultEveryDays: 28, minutes: 4 },
};
