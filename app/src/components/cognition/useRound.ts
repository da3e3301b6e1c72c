import {
  advanceRound,
  deadlineOf,
  promptOf,
  startRound,
  type KeyPress,
  type Round,
  type RoundEvent,
  type RoundPlan,
} from '@ms-monitoring/core/cognition/round';
import { startTransition, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { MOTION_MS } from '../../constants/metrics';
import { useDeadline } from '../../hooks/useDeadline';
import { feelTap } from '../../services/haptics';

/** Feeds the engine with presses, and with the moment at which each prompt was drawn. */
export function useRound(plan: RoundPlan, showing: boolean) {
  const [round, setRound] = useState(() => startRound(plan));
  // The engine takes events in order, whenever they come to be drawn.
  const engine = useRef(round);
  const feed = useCallback((event: RoundEvent) => (engine.current = advanceRound(engine.current, event)), []);

  useLayoutEffect(() => {
    if (!showing || round.shownAtMs !== null) return;
    const shown = feed({ type: 'shown', atMs: performance.now() });
    // Unless the deadline has moved, this render need not hold up the paint of the new prompt.
    if (deadlineOf(shown) === deadlineOf(round)) startTransition(() => setRound(shown));
    else setRound(shown);
  }, [showing, round, feed]);

  const onPress = useCallback((press: KeyPress) => setRound(feed({ type: 'press', ...press })), [feed]);
  return { round, prompt: promptOf(round), pressed: usePressedKey(round), onPress };
}

/** A key lights up and is felt only when its touch counted. */
function usePressedKey({ answers, shownAtMs }: Round) {
  const [released, setReleased] = useState(0);
  const lit = answers.length > released;
  useDeadline(lit && shownAtMs !== null ? shownAtMs + MOTION_MS.quick : null, () => setReleased(answers.length));
  useEffect(() => {
    if (answers.length > 0) feelTap();
  }, [answers]);
  return lit ? answers.at(-1)?.digit : undefined;
}
