/** Notices during a walk that it can no longer be scored, so that the patient is spared the rest. */
import { dropStraySamples, MAX_GAP_MS } from './motion';
import { onSensorClock, type ArrivedSample } from './outcome';

export const CHECK_EVERY_MS = 1000;
/** Counting checks, not seconds, lets the samples that a stall held up arrive. */
const SILENT_CHECKS = 4;
const RECENT_SAMPLES = 400;
/** A stray timestamp is told by its neighbours, so those at the ends of a stretch are not trusted. */
const UNSURE_SAMPLES = 2;

/** Gives a check to run every `CHECK_EVERY_MS` on all samples so far. */
export function watchSensor(startMs: number): (samples: readonly ArrivedSample[]) => boolean {
  let latestMs: number | undefined;
  let silentChecks = 0;
  return (samples) => {
    const recent = samples.slice(-RECENT_SAMPLES);
    const timesMs = dropStraySamples(recent).map(({ tMs }) => tMs);
    const newestMs = timesMs.at(-1) ?? latestMs;
    silentChecks = newestMs === latestMs ? silentChecks + 1 : 0;
    latestMs = newestMs;

    const fromMs = onSensorClock(recent, startMs);
    const hasHole = timesMs
      .slice(UNSURE_SAMPLES, -UNSURE_SAMPLES)
      .some((tMs, i, all) => tMs - Math.max(fromMs, all[i - 1] ?? tMs) >= MAX_GAP_MS);
    return silentChecks >= SILENT_CHECKS || hasHole;
  };
}
