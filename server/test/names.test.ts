import { nameField } from '@ms-monitoring/core/api/fields';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fold, initialsOf, nameColumns } from '../src/patients/names';

const anyName = fc
  .string({ unit: 'grapheme', maxLength: 30 })
  .map((typed) => nameField.safeParse(typed).data)
  .filter(Boolean);

test.each([
  ['Zoë O’Neil', 'ZO'],
  ['jean-luc de la rue', 'JR'],
  ['李明', '李'],
  ['(Ada) - Byron', 'AB'],
  ['𠮷田 太郎', '𠮷太'],
  ['😀', '?'],
])('the initials of %s are %s', (name, initials) => expect(initialsOf(name)).toBe(initials));

test('folded text holds only letters, digits and single spaces, so never a wildcard', () => {
  fc.assert(fc.property(anyName, (name) => /^([\p{L}\p{N}]+( [\p{L}\p{N}]+)*)?$/u.test(fold(name))));
});

test('every name is found by itself, in any case and either Unicode form', () => {
  const anyLatinName = fc.stringMatching(/^[A-Za-zÀ-ÖØ-öø-ňŊ-ž' -]{1,30}$/);
  fc.assert(
    fc.property(anyLatinName, (name) => {
      for (const typed of [name.toUpperCase(), name.toLowerCase(), name.normalize('NFD')]) {
        expect(nameColumns(name, '23456').searchText).toContain(fold(typed));
      }
    }),
  );
});
