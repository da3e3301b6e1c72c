import { cognition } from './cognition/definition';
import { dexterity } from './dexterity/definition';
import { fatigueQ, moodQ } from './questionnaire/definition';
import type { TaskDefinition } from './task/definition';
import { vision } from './vision/definition';
import { walk } from './walk/definition';

/** The one list of tasks, in the order in which they are shown. */
export const TASKS = { walk, dexterity, cognition, vision, fatigueQ, moodQ };

type Tasks = typeof TASKS;
export type TaskType = keyof Tasks;
export const TASK_TYPES = Object.keys(TASKS) as [TaskType, ...TaskType[]];

type KeyOfAny<Union> = Union extends unknown ? keyof Union : never;
type ValueOfAny<Union> = Union extends unknown ? Union[keyof Union] : never;

export type TaskFlag = KeyOfAny<Tasks[TaskType]['flags']>;
export type SeriesId = KeyOfAny<Tasks[TaskType]['series']>;
export type MeasureId = KeyOfAny<Tasks[TaskType]['measures']>;
export type Unit = ValueOfAny<Tasks[TaskType]['measures']>['unit'];
export type SetupPart = KeyOfAny<ReturnType<Tasks[TaskType]['setup']>>;

type AnyDefinition = TaskDefinition<object, object, TaskFlag, SeriesId, MeasureId, Unit, SetupPart>;

/** For code that treats all tasks alike. Give its functions only the conditions and rows of that same task. */
export const definitionOf = (taskType: TaskType) => TASKS[taskType] as unknown as AnyDefinition;
