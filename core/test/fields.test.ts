import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  emailField,
  ENROLMENT_ALPHABET,
  enrolmentCodeField,
  nameField,
  phoneField,
  signInCodeField,
} from '../src/api/fields';

const separators = fc.constantFrom('', ' ', '-', '\u00a0', '\u2013', ' - ');

test('codes are read as people type and paste them', () => {
  const codeOf = (alphabet, length) =>
    fc.string({ unit: fc.constantFrom(...alphabet), minLength: length, maxLength: length });
  fc.assert(
    fc.property(codeOf(ENROLMENT_ALPHABET, 8), codeOf('0123456789', 6), separators, (code, digits, between) => {
      expect(enrolmentCodeField.parse(` ${code.slice(0, 4).toLowerCase()}${between}${code.slice(4)}\n`)).toBe(code);
      expect(signInCodeField.parse(` ${digits.slice(0, 3)}${between}${digits.slice(3)} `)).toBe(digits);
    }),
  );
});

test('a code with a look-alike character is refused with that reason', () => {
  expect(enrolmentCodeField.safeParse('ABCD0123').error.issues[0].message).toBe('enrolmentCodeCharacters');
});

test('an address loses its case and outer spaces, and keeps its hyphen', () => {
  expect(emailField.parse(" Mary-Jo.O'Neil@Example.ORG ")).toBe("mary-jo.o'neil@example.org");
  expect(emailField.safeParse('mary jo@example.org').success).toBe(false);
});

test.each(["O'Neil", 'Zoë', '李', '<b>=1+1'])('the name %s stays as it is', (name) => {
  expect(nameField.parse(`  ${name.normalize('NFD')} `)).toBe(name);
});

test('phone numbers keep their punctuation, and words are refused', () => {
  expect(['112', '+44 (0)20 7946 0000', '01.99.00.12.34'].every((typed) => phoneField.parse(typed) === typed)).toBe(
    true,
  );
  expect(phoneField.safeParse('call us').success).toBe(false);
});
