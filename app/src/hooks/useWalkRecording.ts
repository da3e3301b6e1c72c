import { walkOutcome, type ArrivedSample } from '@ms-monitoring/core/walk/outcome';
import { WALK_COUNTDOWN_S, WALK_DURATION_S, type WalkConditions } from '@ms-monitoring/core/walk/schema';
import { useEffect, useRef, useState } from 'react';
import { listenToMotion } from '../services/device/motion';
import type { Run } from '../components/task/taskRun';
import { playCue } from '../services/device/walkCues';
import { useDeadline } from './useDeadline';
import { useSensorWatch } from './useSensorWatch';

export const EXTRA_TIME_S = 15;
/** After a stall, samples that were held up get this long to arrive. */
const CATCH_UP_MS = 1500;
const FRESH_SAMPLE_MS = 250;

type WalkPhase = 'pocketing' | 'countdown' | 'walking';

/** Records from Start to the end of the walk. The samples never leave this hook. */
export function useWalkRecording(run: Run<'walk'>, conditions: WalkConditions, moreTime: boolean) {
  const [countdownMs] = useState(() => performance.now() + (moreTime ? EXTRA_TIME_S * 1000 : 0));
  const [phase, setPhase] = useState<WalkPhase>(moreTime ? 'pocketing' : 'countdown');
  // The two minutes run from the cue that the patient hears, even if that came late.
  const [startMs, setStartMs] = useState<number | null>(null);
  const [catchUpMs, setCatchUpMs] = useState<number | null>(null);
  const samples = useRef<ArrivedSample[]>([]);
  const into = (ms: number) => (startMs === null ? null : startMs + ms);
  const walkMs = WALK_DURATION_S * 1000;
  const cueMs = countdownMs + WALK_COUNTDOWN_S * 1000;

  useEffect(() => listenToMotion((sample) => samples.current.push({ ...sample, arrivedMs: performance.now() })), []);

  const score = () => run.finish(walkOutcome(samples.current, startMs ?? cueMs, conditions));

  useDeadline(phase === 'pocketing' ? countdownMs : null, () => setPhase('countdown'));
  useDeadline(phase === 'countdown' ? cueMs : null, () => {
    const nowMs = performance.now();
    run.timePart({ startMs: nowMs, endMs: nowMs + walkMs });
    playCue('start');
    setStartMs(nowMs);
    setPhase('walking');
  });
  useSensorWatch(samples, startMs, () => {
    playCue('end');
    score();
  });
  useDeadline(into(walkMs / 2), () => playCue('halfway'));
  useDeadline(into(walkMs), () => {
    playCue('end');
    const sinceLastMs = performance.now() - (samples.current.at(-1)?.arrivedMs ?? 0);
    const onTime = performance.now() - (into(walkMs) ?? 0) < FRESH_SAMPLE_MS;
    if (onTime && sinceLastMs < FRESH_SAMPLE_MS) score();
    else setCatchUpMs(performance.now() + CATCH_UP_MS);
  });
  useDeadline(catchUpMs, score);

  const rings = {
    pocketing: { deadlineMs: countdownMs, totalS: EXTRA_TIME_S },
    countdown: { deadlineMs: cueMs, totalS: WALK_COUNTDOWN_S },
    walking: { deadlineMs: into(walkMs) ?? cueMs, totalS: WALK_DURATION_S },
  };
  return { phase, ring: rings[phase] };
}
