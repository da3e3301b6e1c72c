import type { TaskType } from '@ms-monitoring/core/tasks';
import type { IconName } from '../components/common/Icon';

export const TASK_ICONS: Record<TaskType, IconName> = {
  walk: 'walk-outline',
  dexterity: 'hand-left-outline',
  cognition: 'shapes-outline',
  vision: 'eye-outline',
  fatigueQ: 'battery-half-outline',
  moodQ: 'partly-sunny-outline',
};

export const TASK_MINUTES: Record<TaskType, number> = {
  walk: 4,
  dexterity: 3,
  cognition: 3,
  vision: 10,
  fatigueQ: 6,
  moodQ: 4,
};
