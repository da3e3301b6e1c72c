import type { SymbolKey } from '@ms-monitoring/core/cognition/plan';
import { promptOf } from '@ms-monitoring/core/cognition/round';
import { useLayoutEffect } from 'react';
import { useLastAnswer, useRoundPart, type LiveRound } from './liveRound';
import { Prompt } from './Prompt';

interface LivePromptProps {
  live: LiveRound;
  symbols?: SymbolKey;
  /** It still reports, so that a stall across the deadline gives its time back. */
  hidden?: boolean;
}

/** Draws each prompt, and tells the engine when it did. */
export function LivePrompt({ live, symbols, hidden }: LivePromptProps) {
  const digit = useRoundPart(live, promptOf);
  const lastAnswer = useLastAnswer(live);
  useLayoutEffect(() => live.feed({ type: 'shown', atMs: performance.now() }), [live, lastAnswer]);
  return digit && !hidden && <Prompt digit={digit} symbols={symbols} />;
}
