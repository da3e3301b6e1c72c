import { seededRandom, shuffled, type Random } from '../random';
import { ANY_KEY_GUARD_MS } from '../tremorGuard';
import { DIGITS, type Digit } from './keypad';
import type { RoundPlan } from './round';
import { COGNITION_DURATION_S } from './schema';
import { SYMBOL_IDS, type SymbolId } from './symbols';

export const PRACTICE_ITEMS = 10;
const BASELINE_DURATION_S = 20;

/** The symbols that stand for 1 to 9, in that order. */
export type SymbolKey = readonly SymbolId[];

interface CognitionPlan {
  key: SymbolKey;
  test: RoundPlan;
  baseline: RoundPlan;
}

/** Shuffled blocks of nine, never the same digit twice running. */
function prompts(count: number, random: Random): Digit[] {
  const digits: Digit[] = [];
  while (digits.length < count) {
    const block = shuffled(DIGITS, random);
    if (block[0] !== digits.at(-1)) digits.push(...block);
  }
  return digits.slice(0, count);
}

function timedRound(durationS: number, random: Random): RoundPlan {
  const durationMs = durationS * 1000;
  // One more prompt than the guard lets anyone answer.
  return { durationMs, prompts: prompts(durationMs / ANY_KEY_GUARD_MS + 1, random), repeatsAfterError: false };
}

/** Practice always uses the key of the intro's pictures. */
export function planPractice(seed: number): { key: SymbolKey; round: RoundPlan } {
  const round = { durationMs: Infinity, prompts: prompts(PRACTICE_ITEMS, seededRandom(seed)), repeatsAfterError: true };
  return { key: SYMBOL_IDS, round };
}

/** No pair is shared with the practice key, so practice teaches the method and none of the answers. */
function testKey(random: Random): SymbolKey {
  const key = shuffled(SYMBOL_IDS, random);
  return key.some((symbol, index) => symbol === SYMBOL_IDS[index]) ? testKey(random) : key;
}

export function planCognition(seed: number): CognitionPlan {
  const random = seededRandom(seed);
  return {
    key: testKey(random),
    test: timedRound(COGNITION_DURATION_S, random),
    baseline: timedRound(BASELINE_DURATION_S, random),
  };
}
