import fc from 'fast-check';
import { expect, test } from 'vitest';
import { firstNameOf } from '../src/firstName';

test.each([
  ["Zoë O'Neil", 'Zoë'],
  ['Jean-Luc de la Tour', 'Jean-Luc'],
  ['DUPONT Marie', 'Marie'],
  ['DE LA TOUR Marie', 'Marie'],
  ['MARIE DUPONT', 'MARIE'],
  ['TJ Okafor', 'TJ'],
  ['Müller, Anna', 'Anna'],
  ['Sam Okafor, Jr.', 'Sam'],
  ['Dr. Anna Müller', 'Anna'],
  ['Mrs Okafor', 'Mrs Okafor'],
  ['J. Okafor', 'J. Okafor'],
  ['J.-L. Tour', 'J.-L. Tour'],
  ['李明', '李明'],
  ['李 明', '李 明'],
])('%s is greeted as %s', (fullName, greeted) => {
  expect(firstNameOf(fullName)).toBe(greeted);
});

test('the greeting is always a part of the name, and never empty', () => {
  const names = fc.string({ unit: fc.constantFrom('Dr', 'ANN', 'a', '李', ' ', ',', '.', '-'), minLength: 1 });
  fc.assert(fc.property(names, (name) => firstNameOf(name) !== '' && name.includes(firstNameOf(name))));
});
