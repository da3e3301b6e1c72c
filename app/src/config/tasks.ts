import type { TaskType } from '@ms-monitoring/core/tasks';
import { cognition } from '../components/cognition/record';
import { dexterity } from '../components/dexterity/record';
import { fatigueQ, moodQ } from '../components/questionnaire/record';
import type { TaskRecord } from '../components/task/taskRecord';
import { vision } from '../components/vision/record';
import { walk } from '../components/walk/record';
import { script } from '../utils/script';

const RECORDS: { [Task in TaskType]: TaskRecord<Task> } = { walk, dexterity, cognition, vision, fatigueQ, moodQ };

export const recordOf = <Task extends TaskType>(taskType: Task): TaskRecord<Task> => RECORDS[taskType];

export const taskScript = (taskType: TaskType) => script(taskType, recordOf(taskType).loadScreen);
