import { syntheticHistory } from '@ms-monitoring/core/synthetic/history';
import { SYNTHETIC_PATIENT_ID, syntheticSession } from '@ms-monitoring/core/synthetic/session';

export const recordOf = (sessions, patient = {}) => ({
  patient: { id: SYNTHETIC_PATIENT_ID, displayName: 'Zoë Synthetic', reference: 'K7M2P', recordNumber: '', ...patient },
  facility: { id: '00000000-0000-4000-8000-0000000000fa', name: 'Synthetic clinic', timezone: 'Pacific/Auckland' },
  sessionPages: sessions.map((session) => [{ receivedAt: session.endedAt, ...session }]),
  reports: [],
  events: [],
});

/** Every task, with completed, aborted and invalid sessions, and a walk with turns. */
export const variedSessions = [
  ...syntheticHistory('cannotWalk', { now: '2026-06-01T10:00:00Z', weeks: 13 }),
  syntheticSession('walk', { endedAt: '2026-06-01T10:00:00Z', results: [{ turnDegPerS: 120 }] }),
];
