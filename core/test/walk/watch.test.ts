import { expect, test } from 'vitest';
import { watchSensor } from '../../src/walk/watch';
import { syntheticWalk } from './syntheticWalk';

const START_S = 6;
const samples = syntheticWalk({ seconds: 40, startMs: 5e6 }).samples.map((each) => ({
  ...each,
  arrivedMs: each.tMs - 5e6,
}));
const during = (fromS, toS, change) =>
  samples.flatMap((each) => (each.arrivedMs > fromS * 1000 && each.arrivedMs < toS * 1000 ? change(each) : each));

function lostAtS(trace, isStalled = (_second) => false) {
  const isLost = watchSensor(START_S * 1000);
  for (let second = START_S + 1; second < 40; second++) {
    if (!isStalled(second) && isLost(trace.filter(({ arrivedMs }) => arrivedMs <= second * 1000))) return second;
  }
}

test.each([
  ['never speaks', [], 10],
  ['dies', during(13.5, 99, () => []), 18],
  ['turns to zeros', during(13.5, 99, (each) => ({ ...each, ax: 0, ay: 0, az: 0 })), 18],
  ['comes back after a hole that cannot be scored', during(13.5, 15.7, () => []), 16],
])('a sensor that %s is noticed', (_, trace, second) => {
  expect(lostAtS(trace)).toBe(second);
});

test('a walk that can still be scored is never ended', () => {
  expect(lostAtS(during(13.5, 15, () => []))).toBeUndefined();
  expect(lostAtS(during(2, 7, () => []))).toBeUndefined();
  expect(lostAtS(samples.map((each, i) => (i % 33 ? each : { ...each, tMs: each.tMs + 9000 })))).toBeUndefined();
  const heldUp = during(13.5, 20.1, (each) => ({ ...each, arrivedMs: 20_100 }));
  expect(lostAtS(heldUp, (second) => second > 13 && second < 20)).toBeUndefined();
});
