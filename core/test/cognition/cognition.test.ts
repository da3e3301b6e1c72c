import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { digitAt, DIGITS, type Digit } from '../../src/cognition/keypad';
import { planCognition, planPractice } from '../../src/cognition/plan';
import { advanceRound, deadlineOf, promptOf, startRound, type Round } from '../../src/cognition/round';
import { scoreCognition } from '../../src/cognition/score';
import { SYMBOL_IDS } from '../../src/cognition/symbols';
import { seededRandom } from '../../src/random';
import { sessionProblem } from '../../src/session/consistency';
import { finishSession } from '../../src/session/lifecycle';
import { sessionSchema } from '../../src/session/schema';
import { eventsOf, intentsOf } from './simulatedPatient';

const plan = planCognition(1);
const shown = (round: Round, atMs: number) => advanceRound(round, { type: 'shown', atMs });
const begin = (roundPlan = plan.test) => shown(startRound(roundPlan), 0);
const tap = (round: Round, digit: Digit, atMs: number) =>
  shown(advanceRound(round, { type: 'press', input: 'touch', digit, atMs }), atMs);
const right = (round: Round, atMs: number) => tap(round, promptOf(round)!, atMs);
const wrong = (round: Round, atMs: number) =>
  tap(
    round,
    DIGITS.find((digit) => digit !== promptOf(round) && digit !== round.answers.at(-1)?.digit)!,
    atMs,
  );
const every = (gapMs: number, count: number) => Array.from({ length: count }, (_, index) => (index + 1) * gapMs);

const sessionOf = (round: Round) =>
  finishSession(
    {
      id: '7b0e5f0e-3f6a-4a55-9d0a-0c1f6f3b9a01',
      patientId: '7b0e5f0e-3f6a-4a55-9d0a-0c1f6f3b9a02',
      taskType: 'cognition',
      status: 'inProgress',
      startedAt: '2026-03-02T09:00:00Z',
      appVersion: '1.0.0',
      methodVersion: 1,
      deviceModel: 'Test phone',
      context: [],
    },
    scoreCognition(round),
    '2026-03-02T09:02:00Z',
  );

afterEach(() => vi.useRealTimers());

test('1,000 simulated patients are scored exactly despite tremor, stray touches, a stall and a changed clock', () => {
  vi.useFakeTimers();
  for (let seed = 0; seed < 1000; seed++) {
    const random = seededRandom(seed + 5000);
    const roundPlan = planCognition(seed).test;
    const intents = intentsOf(roundPlan, random);
    const round = eventsOf(intents, random).reduce((state, event, index) => {
      if (index === 20) vi.setSystemTime(random() * 2e12);
      return advanceRound(state, event);
    }, startRound(roundPlan));

    const inTime = intents.filter(({ elapsedMs }) => elapsedMs < 90_000);
    const correctBetween = (fromS: number, toS: number) =>
      inTime.filter(({ correct, elapsedMs }) => correct && elapsedMs >= fromS * 1000 && elapsedMs < toS * 1000).length;
    expect(scoreCognition(round).results[0], `seed ${seed}`).toMatchObject({
      correct: correctBetween(0, 90),
      errors: inTime.length - correctBetween(0, 90),
      correctPer30s: [correctBetween(0, 30), correctBetween(30, 60), correctBetween(60, 90)],
    });
  }
});

describe('the plan', () => {
  test('depends on the seed alone', () => {
    expect(planCognition(1)).toEqual(plan);
    expect(planCognition(2).key).not.toEqual(plan.key);
  });

  test('uses all nine symbols, and practice shares no pair with the test', () => {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const { key } = planCognition(seed);
        const practiceKey = planPractice(seed).key;
        expect([new Set(key), new Set(practiceKey)]).toEqual([new Set(SYMBOL_IDS), new Set(SYMBOL_IDS)]);
        expect(key.filter((symbol, at) => symbol === practiceKey[at])).toEqual([]);
      }),
    );
  });

  test('prompts in blocks of nine and never repeats a symbol', () => {
    fc.assert(
      fc.property(fc.integer(), fc.nat(49), (seed, block) => {
        const { prompts } = planCognition(seed).test;
        expect(prompts.slice(block * 9, block * 9 + 9).sort()).toEqual(DIGITS);
        expect(prompts.some((digit, at) => digit === prompts[at - 1])).toBe(false);
      }),
    );
  });
});

describe('a round', () => {
  const first = plan.test.prompts[0]!;
  const answered = right(begin(), 1000);

  test('starts its clock when the first symbol shows', () => {
    const waiting = advanceRound(startRound(plan.test), { type: 'press', input: 'touch', digit: first, atMs: 4000 });
    expect(waiting.answers).toEqual([]);
    expect(deadlineOf(shown(waiting, 5000))).toBe(95_000);
  });

  test('ignores any key for 200 ms and the same key for 350 ms', () => {
    expect([1199, 1200].map((atMs) => right(answered, atMs).answers.length)).toEqual([1, 2]);
    expect([1349, 1350].map((atMs) => tap(answered, first, atMs).answers.length)).toEqual([1, 2]);
  });

  test('takes a long run of bounces as one answer, and the next key at once', () => {
    const bounced = [1250, 1500, 1750, 2000].reduce((round, atMs) => tap(round, first, atMs), answered);
    expect(right(bounced, 2010).answers.map(({ correct }) => correct)).toEqual([true, true]);
  });

  test('counts an answer just before the deadline and none on it', () => {
    expect([89_999.9, 90_000].map((atMs) => right(begin(), atMs).answers.length)).toEqual([1, 0]);
  });

  test('gives back a stall but not an ordinary frame', () => {
    const pressed = advanceRound(begin(), { type: 'press', input: 'touch', digit: first, atMs: 1000 });
    expect(deadlineOf(shown(pressed, 1016))).toBe(90_000);
    expect(deadlineOf(shown(pressed, 4000))).toBe(93_000);
  });

  test('of practice stays on a symbol until it is right, and ends after ten', () => {
    const missed = wrong(begin(planPractice(1).round), 500);
    expect(missed.promptIndex).toBe(0);
    expect(promptOf(every(60_000, 9).reduce(right, missed))).toBeDefined();
    expect(promptOf(every(60_000, 10).reduce(right, missed))).toBeUndefined();
  });

  test('never runs out of symbols', () => {
    expect(promptOf(every(200, 500).reduce(right, begin()))).toBeDefined();
  });

  test('yields a session that the server accepts, whatever is pressed', () => {
    const presses = fc.array(fc.tuple(fc.constantFrom(...DIGITS), fc.nat(3000)), { maxLength: 600, size: 'max' });
    fc.assert(
      fc.property(presses, (taps) => {
        let atMs = 0;
        const session = sessionOf(taps.reduce((round, [digit, gapMs]) => tap(round, digit, (atMs += gapMs)), begin()));
        expect(sessionProblem(sessionSchema.parse(session))).toBeNull();
      }),
    );
  });
});

describe('the score', () => {
  test('of 110 is valid and of 111 is not', () => {
    expect(sessionOf(every(800, 110).reduce(right, begin()))).toMatchObject({ status: 'completed', flags: [] });
    expect(sessionOf(every(800, 111).reduce(right, begin()))).toMatchObject({
      status: 'invalid',
      reason: 'scoreTooHigh',
    });
  });

  test('of nothing is a valid 0 with no response time', () => {
    expect(sessionOf(begin())).toMatchObject({
      status: 'completed',
      flags: ['longPause'],
      results: [{ correct: 0, errors: 0, medianResponseMs: undefined }],
    });
  });

  test.each([
    [5, []],
    [4, ['lowAccuracy']],
  ])('with %i of 10 right has the flags %j', (rightCount, flags) => {
    const round = every(8500, 10).reduce((state, atMs, at) => (at < rightCount ? right : wrong)(state, atMs), begin());
    expect(sessionOf(round)).toMatchObject({ status: 'completed', flags });
  });

  test('notes a pause only over 10 s', () => {
    expect(sessionOf(every(10_000, 8).reduce(right, begin())).flags).toEqual([]);
    expect(sessionOf(every(10_001, 8).reduce(right, begin())).flags).toEqual(['longPause']);
  });

  test('is the same with any baseline', () => {
    const round = every(1500, 59).reduce(right, begin());
    const alone = scoreCognition(round);
    expect(alone.results[0]).toMatchObject({ correct: 59, correctPer30s: [19, 20, 20], medianResponseMs: 1500 });
    expect(scoreCognition(round, every(600, 40).reduce(right, begin(plan.baseline)))).toEqual({
      ...alone,
      results: [{ ...alone.results[0], baselineCorrect: 33, baselineMedianResponseMs: 600 }],
    });
    expect(scoreCognition(round, every(600, 3).reduce(wrong, begin(plan.baseline))).flags).toEqual([]);
  });
});

test('every point of the keypad is a key, and no point outside it', () => {
  const keypad = { x: 10, y: 100, width: 300, height: 180 };
  expect(digitAt(keypad, { x: 10, y: 100 })).toBe(1);
  expect(digitAt(keypad, { x: 309, y: 165 })).toBe(6);
  fc.assert(
    fc.property(fc.integer({ min: -400, max: 700 }), fc.integer({ min: -100, max: 500 }), (x, y) => {
      expect(digitAt(keypad, { x, y }) !== undefined).toBe(x >= 10 && x < 310 && y >= 100 && y < 280);
    }),
  );
});
