import type { Symptom } from '@ms-monitoring/core/reports/report';
import type { ConditionsOf, SessionOf } from '@ms-monitoring/core/session/schema';
import type { TaskType } from '@ms-monitoring/core/tasks';
import type { ComponentType } from 'react';
import type { IconName } from '../common/Icon';
import type { Fact } from '../history/sessionFacts';

/** All that the app knows about one task, beside its definition in core. `config/tasks.ts` registers it. */
export interface TaskRecord<Task extends TaskType> {
  icon: IconName;
  minutes: number;
  /** Suggested to a newcomer, since it needs nothing measured or prepared. */
  easyStart?: boolean;
  /** It is offered after a report of any of these. */
  offeredFor?: Symptom[];
  /** A dynamic import, so that on web the test is a script of its own. */
  loadScreen: () => Promise<ComponentType<{ taskType: Task }>>;
  /** How a session was taken, for its details. */
  conditionFacts: (conditions: ConditionsOf<Task>) => Fact[];
  /** What a session stores beyond its charted scores. */
  Details?: ComponentType<{ session: SessionOf<Task> }>;
  /** Under the task's card on Home, in a `HomeNote`. */
  Note?: ComponentType<{ taskType: Task }>;
}
