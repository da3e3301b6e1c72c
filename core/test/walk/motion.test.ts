import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { analyseWalk } from '../../src/walk/analyse';
import { syntheticWalk } from './syntheticWalk';

const { samples } = syntheticWalk();
const window = { startMs: 0, endMs: 120_000 };
const without = (fromS, toS) => samples.filter(({ tMs }) => tMs < fromS * 1000 || tMs > toS * 1000);

describe('a stray sample is dropped and changes nothing else', () => {
  const stray = samples[5000];
  test.each([
    ['NaN', { ...stray, tMs: stray.tMs + 1, ay: NaN }],
    ['an infinite value', { ...stray, tMs: stray.tMs + 1, ax: Infinity }],
    ['an impossible value', { ...stray, tMs: stray.tMs + 1, az: 1e6 }],
    ['no timestamp', { ...stray, tMs: NaN }],
    ['a repeated timestamp', stray],
    ['a backward timestamp', { ...stray, tMs: stray.tMs - 15 }],
    ['a timestamp far in the past', { ...stray, tMs: -1e9 }],
    ['a timestamp far in the future', { ...stray, tMs: 1e12 }],
  ])('%s', (_, sample) => {
    expect(analyseWalk(samples.toSpliced(5001, 0, sample))).toEqual({ ...analyseWalk(samples), droppedSamples: 1 });
  });
});

describe('a faulty trace is invalid with its reason, never a score', () => {
  test.each([
    ['no samples', [], 'noMotionData'],
    ['one sample', samples.slice(0, 1), 'noMotionData'],
    ['only NaN', samples.map((sample) => ({ ...sample, ax: NaN })), 'noMotionData'],
    ['only zeros', samples.map(({ tMs }) => ({ tMs, ax: 0, ay: 0, az: 0 })), 'noMotionData'],
    ['5 Hz', syntheticWalk({ rateHz: 5 }).samples, 'lowSampleRate'],
    ['19 Hz', syntheticWalk({ rateHz: 19 }).samples, 'lowSampleRate'],
    ['a stretch at 2 Hz', samples.filter((_, i) => i < 3000 || i > 5000 || i % 50 === 0), 'lowSampleRate'],
    ['an 8 s hole', without(50, 58), 'motionGap'],
    ['a 2 s hole', without(50, 52), 'motionGap'],
  ])('%s', (_, trace, reason) => {
    expect(analyseWalk(trace)).toEqual({ valid: false, reason });
    expect(analyseWalk(trace, window)).toEqual({ valid: false, reason });
  });

  test('data missing at either end of the window is a gap', () => {
    expect(analyseWalk(without(0, 2.1), window)).toEqual({ valid: false, reason: 'motionGap' });
    expect(analyseWalk(without(117.9, 121), window)).toEqual({ valid: false, reason: 'motionGap' });
  });
});

describe('a usable trace is scored', () => {
  test('at 20 Hz', () => {
    expect(analyseWalk(syntheticWalk({ rateHz: 20 }).samples)).toMatchObject({ valid: true, sampleRateHz: 20 });
  });

  test('with a hole under 2 s, or a long one outside the window', () => {
    expect(analyseWalk(without(50, 51.5), window).valid).toBe(true);
    expect(analyseWalk(without(1, 9), { startMs: 10_000, endMs: 120_000 }).valid).toBe(true);
  });
});

test('any samples give a reason or finite figures', () => {
  const value = fc.oneof({ weight: 30, arbitrary: fc.double({ min: -4, max: 4, noNaN: true }) }, fc.double());
  const readings = fc.array(fc.tuple(fc.integer({ min: -5, max: 45 }), value, value, value), {
    maxLength: 600,
    size: 'max',
  });
  fc.assert(
    fc.property(readings, (rows) => {
      let tMs = 0;
      const walk = analyseWalk(rows.map(([afterMs, ax, ay, az]) => ({ tMs: (tMs += afterMs), ax, ay, az })));
      if (!walk.valid) return ['noMotionData', 'lowSampleRate', 'motionGap'].includes(walk.reason);
      return [walk.steps, walk.restS, walk.regularity ?? 0, ...walk.stepsPer30s].every((n) => n >= 0 && n < 100);
    }),
  );
});
