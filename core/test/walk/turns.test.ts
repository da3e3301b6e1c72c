import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { seededRandom } from '../../src/random';
import { analyseWalk } from '../../src/walk/analyse';
import { walk as definition } from '../../src/walk/definition';
import { walkOutcome } from '../../src/walk/outcome';
import { flipped, rotated, thinned } from './disturb';
import { hallTurns, withTurns } from './syntheticTurns';
import { syntheticWalk } from './syntheticWalk';

const { samples } = syntheticWalk({ rateHz: 50 });
const speedsIn = (trace) => analyseWalk(trace).turns.map(({ degPerS }) => degPerS);
const speedsOf = (turns, options?) => speedsIn(withTurns(samples, turns, options));

describe('finding U-turns', () => {
  test('finds one of 1 to 25 s, in either direction, however the phone lies', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 25 }),
        fc.constantFrom(180, -180),
        fc.integer(),
        (seconds, degrees, seed) => {
          const trace = rotated(withTurns(samples, [{ atS: 40, seconds, degrees }]), seededRandom(seed));
          const { turns } = analyseWalk(trace);
          expect(turns).toHaveLength(1);
          expect(Math.abs(turns[0].startMs - 40_000)).toBeLessThan(1500);
          // Smoothing reads quicker turns slow.
          if (seconds >= 3) expect(turns[0].degPerS / (180 / seconds)).toBeCloseTo(1, 1);
        },
      ),
      {
        numRuns: 40,
        examples: [
          [1, 180, 1],
          [25, -180, 2],
        ],
      },
    );
  });

  test("reads the same speeds with the other platform's sign, at an uneven 25 Hz, and through a gyroscope's drift", () => {
    const trace = withTurns(samples, hallTurns(9));
    const drifting = [-12, 12].map((driftDegPerS) => withTurns(samples, hallTurns(9), { driftDegPerS }));
    for (const speeds of [trace, flipped(trace), thinned(trace, 25, seededRandom(1)), ...drifting].map(speedsIn)) {
      expect(speeds).toHaveLength(9);
      for (const speed of speeds) expect(Math.abs(speed - 60)).toBeLessThan(3);
    }
  });

  test('keeps turns apart in a very short hall', () => {
    expect(speedsOf(hallTurns(20, 2, 3.5))).toHaveLength(20);
  });

  test('finds a turn made in four shuffles with pauses, and one in a slow, swaying walk', () => {
    expect(speedsOf([0, 4, 8, 12].map((afterS) => ({ atS: 40 + afterS, seconds: 2, degrees: 45 })))).toHaveLength(1);
    expect(speedsOf([{ atS: 40, seconds: 22, degrees: 180 }], { swayDegrees: 12, strideS: 3.2 })).toHaveLength(1);
  });

  test.each([
    ['a straight walk', [], {}],
    ['a drifting gyroscope', [], { driftDegPerS: 10 }],
    ['the corners of a room', hallTurns(15, 1.5, 6).map((turn) => ({ ...turn, degrees: 90 })), {}],
    ['a turn of 120 degrees', [{ atS: 40, seconds: 2, degrees: 120 }], {}],
    ['a long bend', [{ atS: 20, seconds: 70, degrees: 500 }], {}],
  ])('%s has none', (_, turns, options) => {
    expect(speedsOf(turns, options)).toEqual([]);
  });

  test('twisting the phone into the pocket is not a turn', () => {
    const pocketed = withTurns(samples, []).map((sample) => {
      if (sample.tMs > 5000) return sample;
      const tilt = (Math.PI / 2) * Math.max(0, (sample.tMs - 3000) / 2000);
      const [ay, az, rate] = [Math.sin(tilt), Math.cos(tilt), tilt > 0 ? Math.PI / 2 : 0];
      return { ...sample, ax: 0, ay, az, gy: rate * ay, gz: rate * az };
    });
    expect(speedsIn(pocketed)).toEqual([]);
  });
});

describe('the stored values', () => {
  const conditions = { aid: 'none', carriedIn: 'frontPocket', heightCm: null };
  const resultOf = (trace) =>
    walkOutcome(
      trace.map((sample) => ({ ...sample, arrivedMs: sample.tMs })),
      0,
      conditions,
    ).results[0];
  const plain = resultOf(samples);

  test('are the count and, from four turns, their median speed; the steps stay as they are', () => {
    expect(resultOf(withTurns(samples, []))).toEqual({ ...plain, turns: 0 });
    expect(resultOf(withTurns(samples, hallTurns(3)))).toEqual({ ...plain, turns: 3 });
    const withSlowOne = [...hallTurns(3, 4), { atS: 80, seconds: 15, degrees: 180 }];
    expect(resultOf(withTurns(samples, withSlowOne))).toEqual({ ...plain, turns: 4, turnDegPerS: 45 });
  });

  test('are absent without a gyroscope, with one that gives zeros, and with one that dies', () => {
    const dying = withTurns(samples, hallTurns(9)).map((sample, i) => (sample.tMs < 70_000 ? sample : samples[i]));
    for (const trace of [samples, samples.map((sample) => ({ ...sample, gx: 0, gy: 0, gz: 0 })), dying])
      expect(Object.keys(resultOf(trace)).join()).not.toContain('turn');
  });

  test('a speed from fewer than four turns is refused', () => {
    expect(definition.problemOf([{ ...plain, turns: 3, turnDegPerS: 90 }])).toMatch(/turnDegPerS/);
    expect(definition.problemOf([{ ...plain, turnDegPerS: 90 }])).toMatch(/turnDegPerS/);
    expect(definition.problemOf([plain])).toBeNull();
  });
});
