import {
  advanceRound,
  promptOf,
  startRound,
  type KeyPress,
  type Round,
  type RoundPlan,
} from '@ms-monitoring/core/cognition/round';
import { useCallback, useEffect, useLayoutEffect, useReducer, useState } from 'react';
import { MOTION_MS } from '../../constants/metrics';
import { useDeadline } from '../../hooks/useDeadline';
import { feelTap } from '../../services/haptics';

/** Feeds the engine with presses, and with the moment at which each prompt was drawn. */
export function useRound(plan: RoundPlan, showing: boolean) {
  const [round, dispatch] = useReducer(advanceRound, plan, startRound);
  const awaitsPrompt = showing && round.shownAtMs === null;
  useLayoutEffect(() => {
    if (awaitsPrompt) dispatch({ type: 'shown', atMs: performance.now() });
  }, [awaitsPrompt]);

  const onPress = useCallback((press: KeyPress) => dispatch({ type: 'press', ...press }), []);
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
