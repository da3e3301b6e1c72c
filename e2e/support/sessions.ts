import type { TaskType } from '@ms-monitoring/core/tasks';
import { syntheticHistory, type Story } from '@ms-monitoring/core/synthetic/history';
import { syntheticSession, type SessionOverrides } from '@ms-monitoring/core/synthetic/session';
import type { Person } from '../../server/test/support/people';

export const sessionsOf = async (patient: Person) => (await patient.ok('listSessions')).sessions;

/** Stores a synthetic session on the server, ended now unless told otherwise. */
export const upload = (patient: Person, task: TaskType, overrides: SessionOverrides<TaskType> = {}) =>
  patient.ok('uploadSession', {
    body: syntheticSession(task, { patientId: patient.id, endedAt: new Date().toISOString(), ...overrides }),
  });

export async function uploadStory(patient: Person, story: Story, weeks: number) {
  const history = syntheticHistory(story, { patientId: patient.id, now: new Date(), weeks });
  for (const body of history) await patient.ok('uploadSession', { body });
  return history;
}
