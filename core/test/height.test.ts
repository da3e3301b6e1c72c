import fc from 'fast-check';
import { expect, test } from 'vitest';
import { heightField } from '../src/height';

test.each([
  '172',
  ' 172 CM ',
  '172cm',
  '1.72',
  '1,72',
  '1,72 m',
  '1m72',
  '1 mètre 72',
  '172 centimètres',
  '172 Zentimeter',
  '1 m 72 cm',
  '1 72',
  '172,0',
  '１７２',
  '172 cm.',
])('%j is 172 cm', (typed) => {
  expect(heightField.parse(typed)).toBe(172);
});

test.each([
  `5'8"`,
  '5’ 8”',
  "5'8",
  "5' 8''",
  '5 ft 8 in',
  '5ft8',
  '5 ft. 8 in.',
  '5 Feet, 8 Inches',
  '5 8',
  '5-8',
  '68 in',
])('%j is 5 ft 8 in', (typed) => {
  expect(heightField.parse(typed)).toBe(172.7);
});

test('an empty height is not given', () => expect(heightField.parse('  ')).toBeNull());

test.each([
  ['5.8', 'heightAmbiguous'],
  ['5.10 ft', 'heightAmbiguous'],
  ['68', 'heightAmbiguous'],
  ['6', 'heightAmbiguous'],
  ['1720', 'heightOutOfRange'],
  ['0.5', 'heightOutOfRange'],
  ['172 m', 'heightOutOfRange'],
  ['5 ft 13', 'heightUnreadable'],
  ['tall', 'heightUnreadable'],
])('%j is refused as %s', (typed, message) => {
  expect(heightField.safeParse(typed).error.issues[0].message).toBe(message);
});

test('every height reads the same in centimetres, metres and feet', () => {
  fc.assert(
    fc.property(fc.integer({ min: 90, max: 230 }), fc.integer({ min: 36, max: 90 }), (cm, inches) => {
      expect(heightField.parse(`${cm}`)).toBe(cm);
      expect(heightField.parse((cm / 100).toFixed(2).replace('.', ','))).toBe(cm);
      expect(Math.abs(heightField.parse(`${Math.floor(inches / 12)} ft ${inches % 12}`) - inches * 2.54)).toBeLessThan(
        0.06,
      );
    }),
  );
});

test('any text gives a plausible height, none, or a refusal', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...`0123456789.,'" -mcftin`) }), (typed) => {
      const { data } = heightField.safeParse(typed);
      expect(data == null || (data >= 90 && data <= 230)).toBe(true);
    }),
    { numRuns: 2000 },
  );
});
