import type { TaskType } from '@ms-monitoring/core/tasks';
import type { ComponentType } from 'react';
import { Questionnaire } from '../../components/questionnaire/Questionnaire';
import { WalkTest } from '../../components/walk/WalkTest';
import { CognitionScreen } from './CognitionScreen';
import { DexterityScreen } from './DexterityScreen';
import { VisionScreen } from './VisionScreen';

export const TASK_SCREENS: Record<TaskType, ComponentType> = {
  walk: WalkTest,
  dexterity: DexterityScreen,
  cognition: CognitionScreen,
  vision: VisionScreen,
  fatigueQ: () => <Questionnaire taskType="fatigueQ" />,
  moodQ: () => <Questionnaire taskType="moodQ" />,
};
