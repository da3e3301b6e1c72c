/**
 * Sensor samples, and whether a trace can be scored.
 * 1. Drop stray samples: unreadable values and timestamps out of order.
 * 2. Refuse a trace that is empty, too sparse or has a hole, so that lost data never reads as slow walking.
 */
import { roundTo } from '../statistics';

/** Acceleration is in g and includes gravity; rotation is in rad/s. */
export interface MotionSample {
  tMs: number;
  ax: number;
  ay: number;
  az: number;
  gx?: number;
  gy?: number;
  gz?: number;
}

export interface TimeWindow {
  startMs: number;
  endMs: number;
}

export type TraceFault = 'noMotionData' | 'lowSampleRate' | 'motionGap';

const MIN_RATE_HZ = 20;
export const MAX_GAP_MS = 2000;
/** A good average rate can hide a stretch that is too sparse to show steps: these many samples, spread this thin. */
const SPARSE_STRETCH = { samples: 40, ms: 5000 };
/** Beyond the range of a phone's accelerometer. */
const MAX_ACCELERATION_G = 64;

function isReadable({ tMs, ax, ay, az }: MotionSample): boolean {
  // NaN fails both comparisons. Gravity is included, so exactly zero is a sensor that has no reading.
  const squared = ax * ax + ay * ay + az * az;
  return Number.isFinite(tMs) && squared > 0 && squared < MAX_ACCELERATION_G ** 2;
}

export function dropStraySamples(samples: readonly MotionSample[]): MotionSample[] {
  const kept = samples.slice();
  let readable = 0;
  for (let i = 0; i < samples.length; i++) if (isReadable(samples[i]!)) kept[readable++] = samples[i]!;

  let count = 0;
  for (let i = 0, lastMs = -Infinity; i < readable; i++) {
    const { tMs } = kept[i]!;
    if (tMs <= lastMs) continue;
    // Keeping a timestamp that leapt ahead would make every later one look backward.
    if (i + 2 < readable && kept[i + 1]!.tMs < tMs && kept[i + 1]!.tMs > lastMs && kept[i + 2]!.tMs < tMs) continue;
    lastMs = tMs;
    kept[count++] = kept[i]!;
  }
  kept.length = count;
  return kept;
}

/** Takes clean samples. */
export function samplesWithin(samples: readonly MotionSample[], { startMs, endMs }: TimeWindow): MotionSample[] {
  const first = samples.findIndex(({ tMs }) => tMs >= startMs);
  return first < 0 ? [] : samples.slice(first, samples.findLastIndex(({ tMs }) => tMs <= endMs) + 1);
}

/** Takes clean samples that all lie in the window. */
export function checkTrace(
  samples: readonly MotionSample[],
  { startMs, endMs }: TimeWindow,
): { sampleRateHz: number } | { fault: TraceFault } {
  if (samples.length < 2) return { fault: 'noMotionData' };
  const firstMs = samples[0]!.tMs;
  const lastMs = samples[samples.length - 1]!.tMs;
  if (firstMs - startMs >= MAX_GAP_MS || endMs - lastMs >= MAX_GAP_MS) return { fault: 'motionGap' };

  let sparse = false;
  for (let i = 1; i < samples.length; i++) {
    const { tMs } = samples[i]!;
    if (tMs - samples[i - 1]!.tMs >= MAX_GAP_MS) return { fault: 'motionGap' };
    sparse ||= i >= SPARSE_STRETCH.samples && tMs - samples[i - SPARSE_STRETCH.samples]!.tMs > SPARSE_STRETCH.ms;
  }
  const sampleRateHz = roundTo(((samples.length - 1) * 1000) / (lastMs - firstMs), 1);
  return sparse || sampleRateHz < MIN_RATE_HZ ? { fault: 'lowSampleRate' } : { sampleRateHz };
}
