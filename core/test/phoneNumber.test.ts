import { expect, test } from 'vitest';
import { phoneField } from '../src/api/fields';
import { dialString } from '../src/phoneNumber';

test.each([
  ['112', '112'],
  ['+44 (0)20 7946 0000', '+442079460000'],
  ['020 7946 0000 ext 23', '02079460000,23'],
  ['020 7946 0000, Ext. 23', '02079460000,23'],
  ['020 7946 0000 (extension 23)', '02079460000,23'],
  ['(202) 555-0100x23', '2025550100,23'],
  ['01.99.00.12.34 poste 23', '0199001234,23'],
  ['030/23125 000 Durchwahl: 23', '03023125000,23'],
])('%s is kept as written, and dialled as %s', (written, dialled) => {
  expect([phoneField.parse(written), dialString(written)]).toEqual([written, dialled]);
});

test.each(['soon', 'ext 23', '020 7946 0000 ext', '112 or 999', '112, 999'])('%s is no phone number', (written) => {
  expect(phoneField.safeParse(written).error?.issues).toMatchObject([{ message: 'phoneInvalid' }]);
});
