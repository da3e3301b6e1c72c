import { seededRandom, shuffled, type Random } from '../random';
import { DIGITS, type Digit } from './keypad';
import { ANY_KEY_GUARD_MS, type RoundPlan } from './round';
import { COGNITION_DURATION_S } from './schema';
import { SYMBOL_IDS, type SymbolId } from './symbols';

export const PRACTICE_ITEMS = 10;
export const BASELINE_DURATION_S = 20;

/** The symbols that stand for 1 to 9, in that order. */
export type SymbolKey = readonly SymbolId[];

export interface CognitionPlan {
  practiceKey: SymbolKey;
  key: SymbolKey;
  practice: RoundPlan;
  test: RoundPlan;
  baseline: RoundPlan;
}

function shuffledUntil<T>(items: readonly T[], random: Random, accept: (order: T[]) => boolean): T[] {
  for (;;) {
    const order = shuffled(items, random);
    if (accept(order)) return order;
  }
}

/** Shuffled blocks of nine, never the same digit twice running. */
function prompts(count: number, random: Random): Digit[] {
  const digits: Digit[] = [];
  while (digits.length < count) digits.push(...shuffledUntil(DIGITS, random, ([first]) => first !== digits.at(-1)));
  return digits.slice(0, count);
}

function timedRound(durationS: number, random: Random): RoundPlan {
  const durationMs = durationS * 1000;
  // One more prompt than the guard lets anyone answer.
  return { durationMs, prompts: prompts(durationMs / ANY_KEY_GUARD_MS + 1, random), repeatsAfterError: false };
}

export function planCognition(seed: number): CognitionPlan {
  const random = seededRandom(seed);
  const key = shuffled(SYMBOL_IDS, random);
  return {
    key,
    // No pair is shared, so practice teaches the method and none of the answers.
    practiceKey: shuffledUntil(SYMBOL_IDS, random, (order) => order.every((symbol, at) => symbol !== key[at])),
    practice: { durationMs: Infinity, prompts: prompts(PRACTICE_ITEMS, random), repeatsAfterError: true },
    test: timedRound(COGNITION_DURATION_S, random),
    baseline: timedRound(BASELINE_DURATION_S, random),
  };
}
