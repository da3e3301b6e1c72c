import type { Digit } from '@ms-monitoring/core/cognition/keypad';
import type { Answer } from '@ms-monitoring/core/cognition/round';
import { useCallback, useEffect, useState, type Ref } from 'react';
import type { View } from 'react-native';
import { MOTION_MS } from '../../constants/metrics';
import { feelTap } from '../../services/device/haptics';
import { Keypad } from './Keypad';
import { useLastAnswer, type LiveRound } from './liveRound';

/** A key lights up and is felt only when its touch counted. */
export function LiveKeypad({ ref, live }: { ref: Ref<View>; live: LiveRound }) {
  const answer = useLastAnswer(live);
  const [released, setReleased] = useState<Answer>();
  useEffect(() => {
    if (!answer) return;
    feelTap();
    const timer = setTimeout(() => setReleased(answer), MOTION_MS.quick);
    return () => clearTimeout(timer);
  }, [answer]);
  const activate = useCallback(
    (digit: Digit) => live.press({ digit, atMs: performance.now(), input: 'screenReader' }),
    [live],
  );
  return <Keypad ref={ref} pressed={answer === released ? undefined : answer?.digit} onActivate={activate} />;
}
