import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { BOARD_MM, distanceMm } from '../../src/dexterity/geometry';
import { dexterityOutcome, finishHand, handToCarry } from '../../src/dexterity/outcome';
import { applyTouches, noteAlive, notePaused, startRound, type TouchFrame } from '../../src/dexterity/round';
import { sceneAt } from '../../src/dexterity/scene';
import { dexterityResultSchema } from '../../src/dexterity/schema';
import { scoreHand, timedPlan } from '../../src/dexterity/scoring';
import { seededTrials } from '../../src/dexterity/trials';
import { syntheticSession } from '../../src/synthetic/session';

const trial = { target: { x: 0, y: 0 }, goal: { x: 0, y: 35 } };
const plan = { trials: [trial, trial], durationMs: 30_000 };

type Place = [x: number, y: number] | null;
const at = (atMs: number, ...places: Place[]): TouchFrame => ({
  atMs,
  touches: places.flatMap((place, id) => (place ? [{ id, x: place[0], y: place[1] }] : [])),
});
const pair = (atMs: number, reachMm: number, y = 0) => at(atMs, [-reachMm, y], [reachMm, y]);
const play = (...frames: TouchFrame[]) =>
  frames.reduce((round, frame) => applyTouches(plan, round, frame), startRound(plan, 0));
const score = (...frames: TouchFrame[]) => scoreHand('dominant', play(...frames));
const GRIPPED = [pair(100, 20), pair(200, 6)];

describe('a pinch', () => {
  test.each([
    [16, 11, 23, 1],
    [15.9, 6, 35, 0],
    [20, 11.1, 35, 0],
    [20, 6, 22.9, 0],
  ])('that lands at %f mm, closes to %f mm and drags %f mm scores %i', (landMm, closeMm, dragMm, pinches) => {
    expect(score(pair(100, landMm), pair(200, closeMm), pair(300, closeMm, dragMm)).pinches).toBe(pinches);
  });

  test('is not two fingers sliding in from one side, nor one finger', () => {
    expect(score(at(100, [-4, -20], [4, -20]), pair(200, 4), pair(300, 4, 35)).pinches).toBe(0);
    expect(score(at(100, [20, 0]), at(200, [0, 0]), at(300, [0, 35])).pinches).toBe(0);
  });

  test.each([
    [150, { pinches: 1, drops: 0 }],
    [151, { pinches: 0, drops: 1 }],
  ])('with both fingers lifted for %i ms gives %o', (liftMs, expected) => {
    expect(score(...GRIPPED, at(300), pair(300 + liftMs, 6), pair(600, 6, 35))).toMatchObject(expected);
  });

  test('that the system cancels is neither an attempt nor a drop, unless the fingers had already lifted', () => {
    const cancel = { ...at(300), cancelled: true };
    expect(score(...GRIPPED, cancel)).toMatchObject({ attempts: 0, drops: 0 });
    expect(score(...GRIPPED, at(300), cancel)).toMatchObject({ attempts: 1, drops: 1 });
  });

  test('may start again at once from further out', () => {
    expect(score(pair(50, 12), at(80), ...GRIPPED, pair(300, 6, 35)).pinches).toBe(1);
  });

  test('ignores a third finger that closes in beside the other two', () => {
    const frames = [
      at(100, [-20, 0], [20, 0], [20, 9]),
      at(200, [-6, 0], [6, 0], [13, 9]),
      at(250, [-6, 9], [6, 9], [6, 5]),
      at(300, [-6, 24], [6, 24]),
    ];
    expect(score(...frames)).toMatchObject({ pinches: 1, attempts: 1, drops: 0, meanMs: 300 });
  });

  test('needs the fingers to lift after the last one', () => {
    const first = [...GRIPPED, pair(300, 6, 35)];
    const second = [pair(700, 20), pair(800, 6), pair(1050, 6, 35)];
    expect(score(...first, ...second).pinches).toBe(1);
    expect(score(...first, at(400), ...second)).toMatchObject({ pinches: 2, meanMs: 400 });
  });
});

test('with no success there is no mean time', () => {
  expect(score()).toStrictEqual({ hand: 'dominant', pinches: 0, attempts: 0, drops: 0 });
});

describe('the scene', () => {
  test('shows the target between the fingers, and back in its place after a drop', () => {
    const round = play(...GRIPPED, pair(300, 6, 10), at(310));
    expect(sceneAt(plan, round, 400)).toMatchObject({ cue: 'drag', shown: { target: { x: 0, y: 10 }, held: true } });
    expect(sceneAt(plan, round, 461)).toMatchObject({ cue: 'pinch', shown: { target: trial.target, held: false } });
  });

  test('shows the next target 250 ms after a success', () => {
    const round = play(...GRIPPED, pair(300, 6, 35));
    expect(sceneAt(plan, round, 549)).toMatchObject({ shown: null, over: false, pinches: 1 });
    expect(sceneAt(plan, round, 550)).toMatchObject({ shown: trial, cue: 'lift' });
  });

  test('asks for a wider start when a finger lands inside the ring', () => {
    expect(sceneAt(plan, play(pair(100, 12)), 110).cue).toBe('startWider');
  });

  test('is over at the deadline, or after the last trial', () => {
    expect(sceneAt(plan, play(), 29_999)).toMatchObject({ over: false, secondsLeft: 1 });
    expect(sceneAt(plan, play(), 30_000)).toMatchObject({ over: true, shown: null });
    expect(sceneAt({ ...plan, trials: [trial] }, play(...GRIPPED, pair(300, 6, 35)), 550).over).toBe(true);
  });
});

describe('the outcome', () => {
  const conditions = { dominantHand: 'left', pointsPerMm: 6 } as const;
  const gripped = finishHand('nonDominant', play(...GRIPPED));

  test('has no row for a skipped hand, and says so', () => {
    const { results, flags } = dexterityOutcome(conditions, [gripped], null);
    expect(results).toMatchObject([{ hand: 'nonDominant', pinches: 0 }]);
    expect(flags).toEqual(['handSkipped']);
  });

  test('has no score when the screen never felt two fingers, in practice either', () => {
    const rounds = (['dominant', 'nonDominant'] as const).map((hand) => finishHand(hand, play(at(100, [20, 0]))));
    expect(dexterityOutcome(conditions, rounds, play())).toMatchObject({ results: [], flags: ['noMultiTouch'] });
    expect(dexterityOutcome(conditions, rounds, play(...GRIPPED)).flags).toEqual([]);
  });

  test('does not flag a hand that can never be tested', () => {
    expect(dexterityOutcome({ ...conditions, untestable: ['left'] }, [gripped], null).flags).toEqual([]);
  });

  test('flags a 0 from a hand that never touched the screen', () => {
    const outcome = dexterityOutcome(conditions, [gripped, finishHand('dominant', play())], null);
    expect(outcome).toMatchObject({ flags: ['noTouch'], results: [{ hand: 'dominant', pinches: 0 }, {}] });
  });

  test.each([
    ['within the hour', 59, {}, [], true],
    ['after the hour', 61, {}, [], false],
    ['when the clock went back', -1, {}, [], false],
    ['at another scale', 5, { pointsPerMm: 7 }, [], false],
    ['with another dominant hand', 5, { dominantHand: 'right' }, [], false],
    ['once a hand is left out for good', 5, { untestable: ['left'] }, [], false],
    ['after an aborted retry', 5, {}, ['aborted'], true],
    ['once a completed test has used it', 5, {}, ['completed'], false],
  ])('whether a finished hand carries over %s', (_, minutes, change, statuses, carries) => {
    const kept = { ...gripped, flags: ['paused' as const], conditions, finishedAtMs: 0 };
    const since = statuses.map((status) => syntheticSession('dexterity', { status, endedAt: '1970-01-01T00:02:00Z' }));
    expect(handToCarry(kept, since, { ...conditions, ...change }, minutes * 60_000)).toEqual(
      carries ? { ...gripped, flags: ['paused', 'handCarriedOver'] } : null,
    );
  });
});

test('a pause takes no time, and the pinch that it cuts short is neither a try nor a drop', () => {
  let round = noteAlive(play(...GRIPPED), 200);
  for (let atMs = 216; atMs <= 8200; atMs += 16) round = notePaused(round, atMs);
  round = [pair(8300, 20), pair(8400, 6), pair(8500, 6, 35)].reduce(
    (so, frame) => applyTouches(plan, so, frame),
    round,
  );
  expect(round.deadlineMs).toBe(38_000);
  expect(scoreHand('dominant', round)).toMatchObject({ pinches: 1, attempts: 1, drops: 0, meanMs: 500 });
});

test('every goal is 35 mm from its target, both fit the board, and the directions balance', () => {
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      const trials = seededTrials(seed, 20);
      const margin = ({ x, y }: { x: number; y: number }) => Math.min(x, y, BOARD_MM.width - x, BOARD_MM.height - y);
      for (const { target, goal } of trials) {
        expect(distanceMm(target, goal)).toBeCloseTo(35, 9);
        expect(margin(target)).toBeGreaterThan(17.99);
        expect(margin(goal)).toBeGreaterThan(11.99);
      }
      expect(trials.filter(({ target, goal }) => goal.y > target.y)).toHaveLength(10);
      expect(seededTrials(seed, 20)).toEqual(trials);
    }),
  );
});

test('any touches at all give a row that the server accepts, with an attempt behind every success and drop', () => {
  const place = fc.option(fc.tuple(fc.constantFrom(3, 17, 23, 29, 43), fc.constantFrom(20, 34, 48)), { freq: 6 });
  const step = fc.record({ afterMs: fc.nat(200), places: fc.tuple(place, place, place), cancel: fc.nat(30) });
  fc.assert(
    fc.property(fc.integer(), fc.array(step, { minLength: 100, maxLength: 400 }), (seed, steps) => {
      const timed = timedPlan(seed);
      let round = startRound(timed, 0);
      let nowMs = 0;
      for (const { afterMs, places, cancel } of steps) {
        nowMs += afterMs;
        round = applyTouches(timed, round, { ...at(nowMs, ...places), cancelled: cancel === 15 });
      }
      const row = dexterityResultSchema.omit({ sessionId: true }).parse(scoreHand('dominant', round));
      expect(row.attempts).toBeGreaterThanOrEqual(row.pinches + row.drops);
    }),
  );
});

test('a stall after the deadline gives nothing back, nor does one through which the fingers kept working', () => {
  const aliveAt = (...times) => times.reduce(noteAlive, startRound({ ...plan, durationMs: 500 }, 0)).deadlineMs;
  expect([aliveAt(200, 400, 500, 3500), aliveAt(200, 400, 3400)]).toEqual([500, 3500]);
});
