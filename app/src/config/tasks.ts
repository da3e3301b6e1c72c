import type { TaskType } from '@ms-monitoring/core/tasks';
import { queryOptions } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import type { IconName } from '../components/common/Icon';

export const TASK_ICONS: Record<TaskType, IconName> = {
  walk: 'walk-outline',
  dexterity: 'hand-left-outline',
  cognition: 'shapes-outline',
  vision: 'eye-outline',
  fatigueQ: 'battery-half-outline',
  moodQ: 'partly-sunny-outline',
};

/** On web each is a script of its own, which staff never download. */
const TASK_LOADERS: Record<TaskType, () => Promise<{ default: ComponentType }>> = {
  walk: () => import('../screens/tasks/WalkScreen'),
  dexterity: () => import('../screens/tasks/DexterityScreen'),
  cognition: () => import('../screens/tasks/CognitionScreen'),
  vision: () => import('../screens/tasks/VisionScreen'),
  fatigueQ: () => import('../screens/tasks/FatigueScreen'),
  moodQ: () => import('../screens/tasks/MoodScreen'),
};

export const taskScriptQuery = (taskType: TaskType) =>
  queryOptions({
    queryKey: ['taskScript', taskType],
    queryFn: async () => (await TASK_LOADERS[taskType]()).default,
    staleTime: Infinity,
    gcTime: Infinity,
  });
