import { z } from 'zod';
import { countsAsDoneAt, type ScheduleEntry } from './schedule';
import { wasUnable } from './session/flags';
import { instantSchema, type Session } from './session/schema';
import { TASK_TYPES } from './tasks';

/** A clinician's wish for one test now, outside the schedule. */
export const testRequestSchema = z.object({
  taskType: z.enum(TASK_TYPES),
  requestedAt: instantSchema,
  requestedBy: z.string(),
});
export type TestRequest = z.infer<typeof testRequestSchema>;

type Attempt = Pick<Session, 'taskType' | 'status' | 'reason' | 'endedAt'> & { receivedAt?: string | null };

const answers = (attempt: Attempt, { taskType, requestedAt }: TestRequest) =>
  attempt.taskType === taskType &&
  (attempt.status === 'completed' || wasUnable(attempt)) &&
  Date.parse(countsAsDoneAt(attempt)) >= Date.parse(requestedAt);

/** A request stands until the patient gives a result or is unable to, or the task is paused. */
export function openRequests(
  requests: readonly TestRequest[],
  attempts: readonly Attempt[],
  schedule: readonly ScheduleEntry[],
): TestRequest[] {
  return requests.filter(
    (request) =>
      !schedule.some(({ taskType, paused }) => paused && taskType === request.taskType) &&
      !attempts.some((attempt) => answers(attempt, request)),
  );
}
