import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LETTERS } from '../../src/vision/letters';
import { understandSpeech } from '../../src/vision/spoken';

const hear = (...guesses) =>
  understandSpeech(guesses.map(([transcript, confidence = 0.9]) => ({ transcript, confidence })));

test.each([
  ['See.', 'C'],
  ['zed', 'Z'],
  [' the letter K', 'K'],
  ['Oh!', 'O'],
  ['November', 'N'],
  ['D for Delta', 'D'],
  ['are as in Romeo', 'R'],
  ['I can’t see', 'cannotSee'],
  ["can't see", 'cannotSee'],
  ['Undo', 'undo'],
  ['next line', 'next'],
])('"%s" is %s', (said, key) => expect(hear([said])).toBe(key));

test.each(['', 'B', 'okay', 'OK', 'no', 'and', 'I see', 'C D', 'CD', 'C or O', 'not C', 'D for Victor', 'constructor'])(
  '"%s" is asked again',
  (said) => expect(hear([said])).toBeNull(),
);

test('a doubtful or disputed letter is asked again', () => {
  expect(hear()).toBeNull();
  expect(hear(['C', 0.4])).toBeNull();
  expect(hear(['C', 0.7], ['Z', 0.6])).toBeNull();
  expect(hear(['C', -1], ['Z', -1])).toBeNull();
  expect(hear(['B', 0.9], ['D', 0.2])).toBeNull();
});

test('other spellings and distant guesses are no dispute', () => {
  expect(hear(['C', 0], ['see', 0], ['she', 0])).toBe('C');
  expect(hear(['C', 0.9], ['Z', 0.1])).toBe('C');
});

test('case, spaces and punctuation change nothing, and two letters are never one answer', () => {
  const letter = fc.constantFrom(...LETTERS);
  const noise = fc.string({ unit: fc.constantFrom(' ', '.', ',', '?'), maxLength: 4 });
  fc.assert(
    fc.property(letter, letter, noise, noise, (first, second, before, after) => {
      expect(hear([before + first.toLowerCase() + after])).toBe(first);
      expect(hear([`${first} ${before}${second}`])).toBeNull();
    }),
  );
});
