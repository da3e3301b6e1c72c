import fc from 'fast-check';
import { expect, test } from 'vitest';
import { judgeInterruptions } from '../../src/session/interruption';
import { previousComparable } from '../../src/trends/comparable';
import { settleSession } from '../../src/session/settle';
import { walkOutcome } from '../../src/walk/outcome';
import { walkPace } from '../../src/walk/rules';
import { syntheticSession } from '../../src/synthetic/session';
import { syntheticWalk } from '../walk/syntheticWalk';

const span = (fromS, toS) => ({ startMs: fromS * 1000, endMs: toS * 1000 });

test.each([
  ['none', []],
  ['noted', [span(20, 20.5)]],
  ['noted', [span(0, 10)]],
  ['noted', [span(99, 105)]],
  ['invalid', [span(20, 22)]],
  ['invalid', [span(20, 21), span(30, 31)]],
  ['aborted', [span(100, 110.001)]],
])('around a timed part from 10 to 100 s, the verdict is %s for %j', (verdict, absences) => {
  expect(judgeInterruptions(absences, [span(10, 100)])).toBe(verdict);
});

test('speed is cadence times a step length of 0.415 of the height, or 0.7 m', () => {
  expect(walkPace(224, 172)).toEqual({ cadence: 112, speedMs: 1.33 });
  expect(walkPace(225, null)).toEqual({ cadence: 112.5, speedMs: 1.31 });
});

test.each([
  ['walk', 39, 'invalid'],
  ['walk', 40, 'completed'],
  ['cognition', 110, 'completed'],
  ['cognition', 111, 'invalid'],
])('a %s score of %i is %s, whatever the sender claims', (task, score, status) => {
  const claimed = { ...syntheticSession(task, { score: [score] }), status: 'completed', reason: null, flags: [] };
  expect(settleSession(claimed).status).toBe(status);
});

test('a result is compared with the previous completed session of its own type only', () => {
  const on = (day, task, overrides) =>
    syntheticSession(task, { endedAt: `2026-03-0${day}T10:00:00.000Z`, ...overrides });
  const [wanted, current] = [on(2, 'walk'), on(6, 'walk')];
  const others = [on(1, 'walk'), on(3, 'walk', { score: [20] }), on(4, 'cognition'), on(7, 'walk')];
  expect(previousComparable([wanted, current, ...others], current)).toBe(wanted);

  const own = on(1, 'fatigueQ');
  const licensed = { ...on(2, 'fatigueQ'), conditions: { ...own.conditions, instrumentId: 'licensed@1' } };
  expect(previousComparable([own, licensed], licensed)).toBeUndefined();
});

test("the count covers the two minutes only, whatever the sensor's clock reads and despite a 3 s stall", () => {
  const conditions = { aid: 'none', carriedIn: 'frontPocket', heightCm: null };
  const { samples } = syntheticWalk({ seconds: 130, cadenceSpm: 100, variability: 0, rateHz: 50 });
  fc.assert(
    fc.property(fc.integer({ min: -1e9, max: 1e9 }), fc.integer({ min: 0, max: 127_000 }), (sensorZeroMs, stallMs) => {
      const arrived = samples.map((sample) => ({
        ...sample,
        tMs: sample.tMs + sensorZeroMs,
        arrivedMs: sample.tMs >= stallMs && sample.tMs < stallMs + 3000 ? stallMs + 3000 : sample.tMs,
      }));
      expect(Math.abs(walkOutcome(arrived, 6000, conditions).results[0].steps - 200)).toBeLessThanOrEqual(1);
    }),
    { numRuns: 10 },
  );
  expect(walkOutcome([], 6000, conditions)).toMatchObject({ results: [], flags: ['noMotionData'] });
});
