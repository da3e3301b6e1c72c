import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calibrationProblem, pointsPerMmOn, typicalPointsPerMm } from '../src/calibration';

const phone = { pixelRatio: 3, shortSidePt: 390 };

test.each([
  ['a 4-inch phone', 326, 2, 320],
  ['a 6.1-inch phone', 460, 3, 390],
  ['a phone with its display enlarged', 411, 3.375, 320],
  ['a phone with its display shrunk', 411, 2.225, 485],
  ['a tablet', 264, 2, 820],
  ['a 27-inch monitor', 82, 1, 1080],
  ['a monitor at 200% browser zoom', 96, 2, 1080],
])('the true scale of %s is accepted', (_, pixelsPerInch, pixelRatio, shortSidePt) => {
  const pointsPerMm = pixelsPerInch / pixelRatio / 25.4;
  expect(calibrationProblem({ pointsPerMm, display: { pixelRatio, shortSidePt } })).toBeNull();
});

test.each([
  [2, 'tooSmall'],
  [NaN, 'tooSmall'],
  [6.04 * (85.6 / 53.98), 'tooLarge'],
])("%f points a millimetre on a phone is refused, as is matching the card's long side", (pointsPerMm, problem) => {
  expect(calibrationProblem({ pointsPerMm, display: phone })).toBe(problem);
});

test('a scale that would make the screen narrower than any phone is refused', () => {
  expect(calibrationProblem({ pointsPerMm: 7.5, display: { pixelRatio: 2, shortSidePt: 320 } })).toBe('tooLarge');
});

test('the starting size is plausible on any screen', () => {
  fc.assert(
    fc.property(fc.integer({ min: 280, max: 2200 }), (shortSidePt) => {
      const display = { pixelRatio: 2, shortSidePt };
      expect(calibrationProblem({ pointsPerMm: typicalPointsPerMm(display), display })).toBeNull();
    }),
  );
});

test("a calibration holds only while the display's scale is the one it was made on", () => {
  const saved = { pointsPerMm: 6.04, display: phone };
  expect(pointsPerMmOn({ ...phone }, saved)).toBe(6.04);
  expect(pointsPerMmOn({ ...phone, shortSidePt: 320 }, saved)).toBeNull();
  expect(pointsPerMmOn({ ...phone, pixelRatio: 3.3 }, saved)).toBeNull();
  expect(pointsPerMmOn(phone, null)).toBeNull();
});
