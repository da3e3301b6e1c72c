import { ANY_KEY_GUARD_MS, SAME_KEY_GUARD_MS } from '../tremorGuard';
import type { Digit } from './keypad';
import type { CognitionConditions } from './schema';

/** A longer wait for the next symbol is the phone's fault, and is not taken from the patient's time. */
const STALL_FROM_MS = 100;

export interface RoundPlan {
  /** The right answer to each prompt in turn. */
  prompts: readonly Digit[];
  durationMs: number;
  repeatsAfterError: boolean;
}

export interface KeyPress {
  digit: Digit;
  /** On a monotonic clock: when the key was touched, not when the app heard of it. */
  atMs: number;
  input: CognitionConditions['input'];
}

export type RoundEvent = { type: 'shown' | 'paused' | 'resumed'; atMs: number } | ({ type: 'press' } & KeyPress);

export interface Answer extends Pick<KeyPress, 'digit' | 'input'> {
  correct: boolean;
  elapsedMs: number;
  responseMs: number;
}

/** One run of prompts: the practice, the test or the baseline. Elapsed times leave out stalls and pauses. */
export interface Round {
  plan: RoundPlan;
  promptIndex: number;
  answers: readonly Answer[];
  startedAtMs: number | null;
  /** Null from an answer until the next prompt is on the screen. */
  shownAtMs: number | null;
  stalledMs: number;
  pausedAtMs: number | null;
  /** The latest touch of the key that gave the last answer, bounces included. */
  lastTouchElapsedMs: number;
}

export const startRound = (plan: RoundPlan): Round => ({
  plan,
  promptIndex: 0,
  answers: [],
  startedAtMs: null,
  shownAtMs: null,
  stalledMs: 0,
  pausedAtMs: null,
  lastTouchElapsedMs: 0,
});

/** Undefined once the prompts are used up, which only practice reaches. */
export const promptOf = ({ plan, promptIndex }: Round): Digit | undefined => plan.prompts[promptIndex];

const elapsedMsAt = ({ startedAtMs, stalledMs }: Round, atMs: number): number =>
  startedAtMs === null ? 0 : atMs - startedAtMs - stalledMs;

export const deadlineOf = ({ startedAtMs, stalledMs, plan }: Round): number | null =>
  startedAtMs === null ? null : startedAtMs + stalledMs + plan.durationMs;

function show(round: Round, atMs: number): Round {
  if (round.shownAtMs !== null) return round;
  const last = round.answers.at(-1);
  if (!last) return { ...round, startedAtMs: atMs, shownAtMs: atMs };
  const waitMs = elapsedMsAt(round, atMs) - last.elapsedMs;
  return { ...round, shownAtMs: atMs, stalledMs: round.stalledMs + (waitMs > STALL_FROM_MS ? waitMs : 0) };
}

function press(round: Round, { digit, atMs, input }: KeyPress): Round {
  const { plan, shownAtMs, answers } = round;
  const prompt = promptOf(round);
  const elapsedMs = elapsedMsAt(round, atMs);
  // A touch on a frozen screen is no answer to a symbol that had not yet appeared.
  if (prompt === undefined || shownAtMs === null || atMs < shownAtMs || elapsedMs >= plan.durationMs) return round;

  const last = answers.at(-1);
  if (last?.digit === digit && elapsedMs - round.lastTouchElapsedMs < SAME_KEY_GUARD_MS) {
    return { ...round, lastTouchElapsedMs: elapsedMs };
  }
  if (elapsedMs - (last?.elapsedMs ?? 0) < ANY_KEY_GUARD_MS) return round;

  const correct = digit === prompt;
  return {
    ...round,
    answers: [...answers, { digit, input, correct, elapsedMs, responseMs: atMs - shownAtMs }],
    promptIndex: round.promptIndex + (correct || !plan.repeatsAfterError ? 1 : 0),
    shownAtMs: null,
    lastTouchElapsedMs: elapsedMs,
  };
}

function resume(round: Round, pausedMs: number): Round {
  const { shownAtMs, stalledMs } = round;
  return {
    ...round,
    pausedAtMs: null,
    stalledMs: stalledMs + pausedMs,
    shownAtMs: shownAtMs === null ? null : shownAtMs + pausedMs,
  };
}

export function advanceRound(round: Round, event: RoundEvent): Round {
  if (round.pausedAtMs !== null) return event.type === 'resumed' ? resume(round, event.atMs - round.pausedAtMs) : round;
  if (event.type === 'press') return press(round, event);
  if (event.type === 'shown') return show(round, event.atMs);
  return event.type === 'paused' && round.startedAtMs !== null ? { ...round, pausedAtMs: event.atMs } : round;
}
