import { beforeAll, expect, test } from 'vitest';
import { simulateObservers } from './observers';

let found;
beforeAll(() => {
  found = simulateObservers(77_003, 2000);
});

test('a repeat test takes at most half the answers of reading from the top', () => {
  expect(found.answerRatio).toBeLessThanOrEqual(0.5);
});

test('starting near the last score shifts no contrast by a letter, and repeats as well', () => {
  for (const bias of found.biasByContrast) expect(Math.abs(bias)).toBeLessThan(1);
  expect(found.retestSdOnRepeat).toBeLessThanOrEqual(found.retestSdFromTop);
});

test('with 10% slips, a repeat test is still within a letter of reading from the top', () => {
  const slipping = simulateObservers(77_004, 1000, 0.1);
  for (const bias of [...slipping.biasByContrast, slipping.biasAfterMethod1]) expect(Math.abs(bias)).toBeLessThan(1);
  expect(slipping.retestSdOnRepeat).toBeLessThanOrEqual(slipping.retestSdFromTop);
});

test('a sudden loss of 15 letters is measured as it is from the top', () => {
  // The chart's two ends hide about one letter of it.
  expect(found.lossFromTop).toBeCloseTo(14, 0);
  expect(Math.abs(found.lossOnRepeat - found.lossFromTop)).toBeLessThan(0.25);
});

test('guessing scores near 0, however good the last result was', () => {
  expect(found.guessingLetters).toBeLessThan(1);
});
