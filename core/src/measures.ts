import type { Session } from './session/schema';
import type { MeasureFacts } from './task/definition';
import { definitionOf, TASK_TYPES, type MeasureId, type SeriesId, type TaskType, type Unit } from './tasks';

export type { MeasureId, SeriesId, Unit };

export interface Series {
  id: SeriesId;
  /** Undefined where the session did not measure it, such as a skipped hand or eye. */
  read: (session: Session) => number | undefined;
}

export interface Measure extends MeasureFacts<Unit> {
  id: MeasureId;
  taskType: TaskType;
  learningResults: number;
  series: Series[];
}

const keysOf = <Key extends string>(record: Record<Key, unknown>) => Object.keys(record) as Key[];

/** Every number that is shown, charted or exported. A task's first measure leads. */
export const MEASURES: readonly Measure[] = TASK_TYPES.flatMap((taskType) => {
  const task = definitionOf(taskType);
  return keysOf(task.measures).map((id) => {
    const { read, ...facts } = task.measures[id];
    const series = keysOf(task.series).map((seriesId) => ({
      id: seriesId,
      read: (session: Session) =>
        session.taskType === taskType ? (read(session.results, seriesId) ?? undefined) : undefined,
    }));
    return { id, taskType, series, learningResults: task.learningResults, ...facts };
  });
});

export const measuresOf = (taskType: TaskType): Measure[] =>
  MEASURES.filter((measure) => measure.taskType === taskType);
