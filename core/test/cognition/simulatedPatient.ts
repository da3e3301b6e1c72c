import { digitAt, type Digit, type Point } from '../../src/cognition/keypad';
import type { RoundEvent, RoundPlan } from '../../src/cognition/round';
import type { Random } from '../../src/random';

/** The keypad of the smallest supported screen. */
const KEYPAD = { x: 16, y: 360, width: 288, height: 192 };
const TREMOR_POINTS = 2 * 6.4;
const FRAME_MS = 16;
const STALL_MS = 3000;

interface Intent {
  digit: Digit;
  correct: boolean;
  /** On the patient's own time, in which the phone never freezes. */
  elapsedMs: number;
}

const between = (random: Random, low: number, high: number) => low + Math.floor(random() * (high - low + 1));
const otherDigit = (digit: Digit, random: Random) => (((digit - 1 + between(random, 1, 8)) % 9) + 1) as Digit;

/** What a patient means to answer, fixed before any touch is made. The last answer falls on or beside the deadline. */
export function intentsOf({ prompts, durationMs }: RoundPlan, random: Random): Intent[] {
  const slowestMs = between(random, 1000, 6000);
  const errorRate = random() * 0.3;
  const times = [];
  for (let atMs = 900; atMs < durationMs - 900; atMs += between(random, 900, slowestMs)) times.push(atMs);
  times.push(durationMs + between(random, -1, 1));

  return times.map((elapsedMs, index) => {
    const correct = random() >= errorRate;
    return { elapsedMs, correct, digit: correct ? prompts[index]! : otherDigit(prompts[index]!, random) };
  });
}

/** What the phone reports, in the order in which it is handled, when a shaking hand carries out the intents. */
export function eventsOf(intents: Intent[], random: Random): RoundEvent[] {
  const beatMs = Math.round(1000 / (4 + 4 * random()));
  const stalledAnswer = between(random, 0, intents.length - 2);
  let originMs = between(random, 0, 1e9);
  const events: RoundEvent[] = [{ type: 'shown', atMs: originMs }];

  const touch = (point: Point, atMs: number) => {
    const digit = digitAt(KEYPAD, point);
    if (digit) events.push({ type: 'press', input: 'touch', digit, atMs });
  };
  const aimAt = (digit: Digit, atMs: number) => {
    const phase = (2 * Math.PI * atMs) / beatMs;
    const x = KEYPAD.x + (((digit - 1) % 3) + 0.5) * (KEYPAD.width / 3) + between(random, -15, 15);
    const y = KEYPAD.y + (Math.floor((digit - 1) / 3) + 0.5) * (KEYPAD.height / 3) + between(random, -15, 15);
    touch({ x: x + TREMOR_POINTS * Math.cos(phase), y: y + TREMOR_POINTS * Math.sin(phase) }, atMs);
  };

  intents.forEach(({ digit, elapsedMs }, index) => {
    const atMs = originMs + elapsedMs;
    aimAt(digit, atMs);
    if (index === stalledAnswer) {
      // Nothing seems to happen, so the patient taps again. One tap is handled before the next symbol, one after.
      aimAt(digit, atMs + 1200);
      events.push({ type: 'shown', atMs: atMs + STALL_MS });
      aimAt(otherDigit(digit, random), atMs + 2500);
      originMs += STALL_MS;
      return;
    }
    events.push({ type: 'shown', atMs: atMs + between(random, 1, FRAME_MS) });
    if (random() < 0.3) aimAt(digit, atMs + between(random, 20, 60));
    if (random() < 0.2) aimAt(otherDigit(digit, random), atMs + between(random, 61, 120));
    for (let beat = 1, beats = between(random, 0, 2); beat <= beats; beat++) aimAt(digit, atMs + beat * beatMs);
    if (random() < 0.2) touch({ x: between(random, 0, 15), y: between(random, 0, 568) }, atMs + 600);
  });
  return events;
}
