import { syntheticSession, type SessionOverrides } from '@ms-monitoring/core/synthetic/session';
import type { TaskType } from '@ms-monitoring/core/tasks';
import { afterAll, beforeEach } from 'vitest';
import type { Person } from './people';
import { startStandIn } from './standIn';

export const NOW = '2026-03-02T10:00:00.000Z';

/** One stand-in for a test file, whose clock is back at `NOW` for each test. */
export async function standInForFile(env = {}) {
  const server = await startStandIn({ now: NOW, env });
  beforeEach(() => server.setNow(NOW));
  afterAll(server.close);
  return server;
}

export const sessionOf = <Task extends TaskType>(patient: Person, task: Task, overrides: SessionOverrides<Task> = {}) =>
  syntheticSession(task, { patientId: patient.id, endedAt: NOW, ...overrides });

export const upload = <Task extends TaskType>(patient: Person, task: Task, overrides?: SessionOverrides<Task>) =>
  patient.ok('uploadSession', { body: sessionOf(patient, task, overrides) });

export const refusalOf = ({ status, body }: { status: number; body: { code?: string } }) => `${status} ${body.code}`;
