import type { TaskType } from '@ms-monitoring/core/tasks';
import { useEffect, useMemo, useState } from 'react';
import { useDeadline } from '../../hooks/useDeadline';
import { useStopQuestion } from './stopQuestion';
import type { Run } from './taskRun';

export const LEAD_IN_S = 3;

/**
 * Says when a round's stimulus may show and its clock run: after a lead-in, and not while the Stop question is open.
 * The lead-in comes again after the question, so that the hand is back in place and its last tap is no answer.
 */
export function useRoundClock<Task extends TaskType>(run: Run<Task>, over: boolean) {
  const { isOpen, enterTimedPart } = useStopQuestion();
  const leadInEndsMs = useMemo(() => (isOpen ? null : performance.now() + LEAD_IN_S * 1000), [isOpen]);
  const [reachedMs, setReachedMs] = useState<number>();
  useDeadline(leadInEndsMs, () => setReachedMs(leadInEndsMs ?? undefined));

  const started = reachedMs !== undefined;
  const going = reachedMs === leadInEndsMs;
  const underWay = started && !over;
  useEffect(() => (underWay ? enterTimedPart() : undefined), [underWay, enterTimedPart]);
  useEffect(() => (underWay && !going ? run.pause() : undefined), [underWay, going, run]);

  return { started, going, leadInEndsMs: going || over ? null : leadInEndsMs };
}
