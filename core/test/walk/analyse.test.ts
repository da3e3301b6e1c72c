import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { normal, seededRandom } from '../../src/random';
import { sum } from '../../src/statistics';
import { analyseWalk } from '../../src/walk/analyse';
import { flipped, rotated, thinned } from './disturb';
import { syntheticWalk } from './syntheticWalk';

function scored(samples, window?) {
  const walk = analyseWalk(samples, window);
  if (!walk.valid) throw new Error(`The walk was refused: ${walk.reason}`);
  return walk;
}

function expectCount({ samples, trueSteps }, tolerance = 1) {
  expect(Math.abs(scored(samples).steps - trueSteps)).toBeLessThanOrEqual(tolerance);
}

const trace = (seconds, acceleration) =>
  Array.from({ length: seconds * 50 + 1 }, (_, i) => ({ tMs: i * 20, ax: 0, ay: 0, az: 1, ...acceleration(i / 50) }));

function joined(...parts) {
  let offsetMs = 0;
  return parts.flatMap((samples) => {
    const shifted = samples.map((sample) => ({ ...sample, tMs: sample.tMs + offsetMs }));
    offsetMs = shifted.at(-1).tMs + 10;
    return shifted;
  });
}

/** Held flat, turned upright with jolts from 3 s on, then still in the pocket. */
function pocketing(seed) {
  const random = seededRandom(seed);
  let jolt = 0;
  return trace(9, (atS) => {
    const angle = (Math.PI / 2) * Math.min(1, Math.max(0, (atS - 3) / 2));
    jolt = 0.85 * jolt + normal(random, 0, atS < 7.5 ? 0.1 : 0);
    return { ay: (1 + jolt) * Math.sin(angle), az: (1 + jolt) * Math.cos(angle) };
  });
}

describe('counting', () => {
  test('counts any pocket walk from 35 to 170 steps a minute', () => {
    fc.assert(
      fc.property(fc.integer({ min: 35, max: 170 }), fc.integer(), (cadenceSpm, seed) =>
        expectCount(syntheticWalk({ seconds: 60, cadenceSpm, seed, rateHz: 50 })),
      ),
      { numRuns: 40 },
    );
  });

  test.each([35, 45, 60, 80, 100, 120, 150])('neither halves nor doubles a plain wave at %i a minute', (cadenceSpm) => {
    for (const strideG of [0, 0.15, 0.3]) {
      const samples = trace(60, (atS) => {
        const stridePhase = (Math.PI * cadenceSpm * atS) / 60;
        return { az: 1 + 0.3 * Math.sin(2 * stridePhase) + strideG * Math.sin(stridePhase) };
      });
      expectCount({ samples, trueSteps: cadenceSpm });
    }
  });

  test('counts a slow, faint and uneven walk', () => {
    expectCount(syntheticWalk({ cadenceSpm: 38, bounceG: 0.04, swingG: 0.08, impactG: 0.08, variability: 0.08 }), 2);
  });

  test.each([13, 16, 20, 25])('does not double a walk of only %i steps a minute', (cadenceSpm) => {
    expectCount(syntheticWalk({ cadenceSpm, bounceG: 0.08, swingG: 0.1 }));
  });

  test('follows a walker who tires to half the pace and a fifth of the bounce', () => {
    const brisk = syntheticWalk({ seconds: 60, cadenceSpm: 120 });
    const tired = syntheticWalk({ seconds: 60, cadenceSpm: 60, bounceG: 0.05, swingG: 0.1, impactG: 0.1 });
    const { stepsPer30s } = scored(joined(brisk.samples, tired.samples), { startMs: 0, endMs: 120_000 });
    expect(stepsPer30s).toHaveLength(4);
    [60, 60, 30, 30].forEach((steps, i) => expect(Math.abs(stepsPer30s[i] - steps)).toBeLessThanOrEqual(1));
  });

  test.each([10, 25, 39, 40])('counts %i steps followed by standing exactly', (maxSteps) => {
    expect(scored(syntheticWalk({ maxSteps }).samples).steps).toBe(maxSteps);
  });

  test('counts a short bout that never finds a rhythm', () => {
    expectCount(syntheticWalk({ seconds: 14, cadenceSpm: 85, variability: 0.25, swingG: 0.05, seed: 3 }), 2);
  });
});

describe('no false steps', () => {
  test.each([
    ['lying on a table', trace(120, () => ({}))],
    ['standing', syntheticWalk({ maxSteps: 0 }).samples],
    ['rocking sideways', trace(60, (atS) => ({ ax: 0.3 * Math.sin(2 * Math.PI * atS) }))],
    ['swaying', trace(60, (atS) => ({ ax: Math.sin(0.1 * Math.sin(2 * atS)), az: Math.cos(0.1 * Math.sin(2 * atS)) }))],
  ])('%s', (_, samples) => {
    expect(scored(samples)).toMatchObject({ steps: 0, regularity: null });
  });

  test('tremor from 4 to 12 Hz, which does not hide a walk either', () => {
    const { samples, trueSteps } = syntheticWalk({ seconds: 30, rateHz: 50 });
    fc.assert(
      fc.property(fc.integer({ min: 40, max: 120 }), fc.integer({ min: 2, max: 30 }), (tenthsHz, hundredthsG) => {
        const tremorG = (atS) => (hundredthsG / 100) * Math.sin((2 * Math.PI * atS * tenthsHz) / 10);
        expect(scored(trace(30, (atS) => ({ az: 1 + tremorG(atS) }))).steps).toBe(0);
        const shaky = samples.map((sample) => ({ ...sample, ay: sample.ay + tremorG(sample.tMs / 1000) / 2 }));
        expectCount({ samples: shaky, trueSteps });
      }),
      { numRuns: 40 },
    );
  });

  test.each([1, 2, 3])('pocketing the phone, alone or before a walk (seed %i)', (seed) => {
    expect(scored(pocketing(seed)).steps).toBe(0);
    const { samples, trueSteps } = syntheticWalk({ seconds: 40 });
    expectCount({ samples: joined(pocketing(seed), samples), trueSteps }, 2);
  });
});

describe('the phone', () => {
  const { samples } = syntheticWalk({ seconds: 60 });
  const { steps } = scored(samples);

  test('may lie any way and use either sign', () => {
    fc.assert(
      fc.property(fc.integer(), (seed) => scored(rotated(samples, seededRandom(seed))).steps === steps),
      { numRuns: 10 },
    );
    expect(scored(flipped(samples)).steps).toBe(steps);
  });

  test('may sample at an uneven 25 Hz', () => {
    const slow = thinned(samples, 25, seededRandom(1));
    expectCount({ samples: slow, trueSteps: steps });
    expect(scored(slow).sampleRateHz).toBeCloseTo(25, 0);
  });
});

describe('the summary', () => {
  test('counts only the steps inside the window, on the clock of the samples', () => {
    const { samples } = syntheticWalk({ seconds: 140, cadenceSpm: 100, variability: 0, startMs: 5e9 });
    expect(scored(samples, { startMs: 5e9 + 6000, endMs: 5e9 + 126_000 })).toMatchObject({
      steps: 200,
      stepsPer30s: [50, 50, 50, 50],
      restS: 0,
    });
  });

  test('splits the steps into parts that add up, whatever the length', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 100 }), (seconds) => {
        const { steps, stepsPer30s } = scored(syntheticWalk({ seconds, rateHz: 25 }).samples);
        expect(stepsPer30s).toHaveLength(Math.ceil(seconds / 30));
        expect(sum(stepsPer30s)).toBe(steps);
      }),
      { numRuns: 20 },
    );
  });

  test('times rests, and does not take slow steps for rests', () => {
    const rests = [
      { fromS: 20, toS: 35 },
      { fromS: 110, toS: 121 },
    ];
    const walk = syntheticWalk({ rests });
    expectCount(walk);
    expect(Math.abs(scored(walk.samples).restS - 25)).toBeLessThan(1.5);
    expect(scored(syntheticWalk({ cadenceSpm: 35 }).samples).restS).toBe(0);
    expect(scored(syntheticWalk({ maxSteps: 0, jitter: 0 }).samples).restS).toBe(120);
  });

  test('rates an even walk as more regular than an uneven one', () => {
    const even = scored(syntheticWalk({ variability: 0.01 }).samples).regularity;
    const uneven = scored(syntheticWalk({ variability: 0.2 }).samples).regularity;
    expect(even).toBeGreaterThan(0.95);
    expect(uneven).toBeLessThan(even - 0.05);
  });
});
