import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CONTRASTS } from '../../src/vision/schema';
import {
  chartHeight,
  CLEAR_MARGIN_MM,
  drawableLines,
  GROUND_GREY,
  layOutLine,
  letterGrey,
  letterHeightMm,
} from '../../src/vision/stimulus';
import { michelson } from './contrast';

test('letters run from 5.82 mm to 0.58 mm in steps of 0.1 logMAR', () => {
  expect([0, 3, 5, 10].map((line) => letterHeightMm(line).toFixed(2))).toEqual(['5.82', '2.92', '1.84', '0.58']);
});

test.each(CONTRASTS)('the greys for a contrast of %f are within a hundredth of it in linear light', (contrast) => {
  expect(Math.abs(michelson(GROUND_GREY, letterGrey(contrast)) / contrast - 1)).toBeLessThan(0.01);
});

test.each([
  [460, 11],
  [326, 11],
  [300, 10],
  [160, 8],
  [96, 5],
])('a screen of %i pixels an inch draws %i lines', (ppi, lines) => {
  expect(drawableLines({ pointsPerMm: ppi / 25.4 / 2, pixelRatio: 2 })).toBe(lines);
});

test('on a 4-inch phone only the largest line takes two rows, at its true size', () => {
  const scale = { pointsPerMm: 6.42, pixelRatio: 2 };
  const area = { width: 320, height: chartHeight(6.42, 320) };
  expect([0, 1].map((line) => layOutLine(line, scale, area).rowCount)).toEqual([2, 1]);
  expect(layOutLine(0, scale, area).letterSize).toBeCloseTo(37.35, 1);
});

test('a window too narrow for three letters gets no smaller ones', () => {
  expect(layOutLine(0, { pointsPerMm: 6.42, pixelRatio: 2 }, { width: 220, height: 400 })).toBeNull();
});

test('letters start on whole pixels, a letter apart, clear of every edge', () => {
  const screens = fc.record({
    pointsPerMm: fc.double({ min: 3.5, max: 9, noNaN: true }),
    pixelRatio: fc.constantFrom(1, 1.5, 2, 2.625, 2.75, 3, 3.5),
  });
  fc.assert(
    fc.property(screens, fc.integer({ min: 320, max: 640 }), fc.integer({ min: 0, max: 10 }), (scale, width, line) => {
      const height = chartHeight(scale.pointsPerMm, width);
      const { letterSize, corners } = layOutLine(line, scale, { width, height });
      const pixel = 1 / scale.pixelRatio;
      expect(corners).toHaveLength(5);
      corners.forEach(({ x, y }, index) => {
        for (const points of [x, y]) expect(points / pixel).toBeCloseTo(Math.round(points / pixel), 6);
        expect(Math.min(x, width - x - letterSize)).toBeGreaterThan(letterSize / 2 - pixel);
        expect(Math.min(y, height - y - letterSize)).toBeGreaterThan(CLEAR_MARGIN_MM * scale.pointsPerMm - pixel);
        const before = corners[index - 1];
        if (before) expect(Math.abs((y - before.y || x - before.x) - 2 * letterSize)).toBeLessThanOrEqual(pixel);
      });
    }),
  );
});
