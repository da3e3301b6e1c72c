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

test('a sudden loss of 15 letters is measured as such', () => {
  expect(Math.abs(found.lossOnRepeat - 15)).toBeLessThan(1);
  expect(Math.abs(found.lossOnRepeat - found.lossFromTop)).toBeLessThan(0.5);
});

test('guessing scores near 0, however good the last result was', () => {
  expect(found.guessingLetters).toBeLessThan(1);
});
