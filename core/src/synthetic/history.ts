import { DAY_MS } from '../calendar';
import { normal, seededRandom } from '../random';
import type { Session } from '../session/schema';
import { TASK_TYPES, TASKS } from '../tasks';
import { SYNTHETIC_PATIENT_ID, syntheticId, syntheticSession } from './session';
import { STORIES, TELLINGS, type Story } from './stories';

export { STORIES, type Story };

const HOUR_MS = 3_600_000;

interface Options {
  patientId?: string;
  seed?: number;
  now: Date | number | string;
  weeks?: number;
}

/** Every session of one synthetic patient at the default schedule, oldest first. The newest is a day or two old. */
export function syntheticHistory(
  story: Story,
  { patientId = SYNTHETIC_PATIENT_ID, seed = 1, now, weeks = 52 }: Options,
): Session[] {
  const random = seededRandom(seed);
  // Patients who share a seed must not share session ids.
  const idRandom = seededRandom([...(patientId + story)].reduce((hash, c) => (hash * 31 + c.charCodeAt(0)) | 0, seed));
  const sessions: Session[] = [];

  for (let week = 0; week < weeks; week++) {
    const state = TELLINGS[story]({ week, part: week / Math.max(1, weeks - 1) });
    const weeksLeft = weeks - 1 - week;
    const dayMs = new Date(now).getTime() - (weeksLeft * 7 + 2) * DAY_MS + Math.round(random() * 5 * HOUR_MS);
    const context = [...(state.context ?? []), ...(random() < 0.05 ? (['poorSleep'] as const) : [])];
    if (state.away) continue;

    TASK_TYPES.forEach((taskType, order) => {
      if ((weeksLeft * 7) % TASKS[taskType].defaultEveryDays !== 0) return;
      const { scores, noiseSd } = TASKS[taskType].example;
      const score = (state.scores[taskType] ?? scores).map((level, index) =>
        normal(random, level, noiseSd[index] ?? 0),
      );
      const base = (minutes: number) => ({
        id: syntheticId(idRandom),
        patientId,
        startedAt: new Date(dayMs + (order * 30 + minutes) * 60_000).toISOString(),
        deviceModel: state.deviceModel ?? 'Synthetic phone',
        context,
      });

      const mishap = random();
      if (mishap < 0.03) {
        sessions.push(syntheticSession(taskType, { ...base(0), status: 'aborted', reason: 'inBackground' }));
      }
      const flags = mishap > 0.97 ? (['briefInterruption'] as const) : [];
      const reason = state.unable?.[taskType];
      const taken = { score, flags: [...flags], conditions: state.conditions?.[taskType] };
      sessions.push(syntheticSession(taskType, { ...base(12), ...(reason ? { status: 'aborted', reason } : taken) }));
    });
  }
  return sessions;
}
