import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sum } from '../../src/statistics';
import { LETTERS } from '../../src/vision/letters';
import { CONTRASTS } from '../../src/vision/schema';
import { shadeLetter } from '../../src/vision/shading';
import { GROUND_GREY, letterGrey } from '../../src/vision/stimulus';
import { linearLight } from './contrast';

const sizes = fc.double({ min: 7, max: 160, noNaN: true });
const contrasts = fc.constantFrom(...CONTRASTS);

const runsOf = (shades) =>
  shades.flatMap(({ grey, path }) =>
    [...path.matchAll(/M(\d+) (\d+)H(\d+)/g)].map(([, from, y, to]) => ({ grey, from: +from, y: +y, to: +to })),
  );

/** Areas in grid squares, worked out by geometry. */
const AREAS = { H: 13, O: 4 * Math.PI, D: 10 + 1.5 * Math.PI, Z: 10 + 3 * 1.53 };

test('a letter takes away the light of its true area, at any size and contrast', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(AREAS)), sizes, contrasts, (letter, sizePx, contrast) => {
      const depth = (grey) => linearLight(GROUND_GREY) - linearLight(grey);
      const ink = sum(
        runsOf(shadeLetter(letter, sizePx, contrast)).map((run) => (run.to - run.from) * depth(run.grey)),
      );
      const trueInk = AREAS[letter] * (sizePx / 5) ** 2 * depth(letterGrey(contrast));
      expect(Math.abs(ink / trueInk - 1)).toBeLessThan(0.015);
    }),
  );
});

test('every letter fills its square, and no pixel is darker than its grey', () => {
  fc.assert(
    fc.property(fc.constantFrom(...LETTERS), sizes, contrasts, (letter, sizePx, contrast) => {
      const runs = runsOf(shadeLetter(letter, sizePx, contrast));
      const all = (field) => runs.map((run) => run[field]);
      expect(Math.min(...all('grey'))).toBe(letterGrey(contrast));
      expect([Math.min(...all('from')), Math.min(...all('y'))]).toEqual([0, 0]);
      expect(Math.abs(Math.max(...all('to')) - sizePx)).toBeLessThanOrEqual(1);
      expect(Math.abs(Math.max(...all('y')) + 1 - sizePx)).toBeLessThanOrEqual(1);
    }),
  );
});
