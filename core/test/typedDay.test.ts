import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../src/calendar';
import { optionalDayField, readDay } from '../src/typedDay';

const today = '2026-06-10';
const PAST = { today, latest: today };
const FUTURE = { today, earliest: today };

test.each([
  ...['2026-03-17', '2026/3/17', '20260317', '17032026', '17/03/2026', '3/17/2026', '17/3/26', '17.03.2026', '17.3.'],
  ...['17 03 2026', '17–03–2026', '１７/３/２０２６', ' 17 MARCH  2026 ', '17-Mar-26', '17mar2026', '2026 Mar 17'],
  ...['March 17th, 2026', 'the 17th of March', 'Tue, Mar 17', "17 Mar '26", 'le 17 mars', 'mar. 17 mars 2026'],
  ...['17. März 2026', '17. Maerz', '17. Mrz. 26', 'Dienstag, den 17.03.2026', '85 days ago', 'vor 85 Tagen'],
])('%j is 17 March 2026', (typed) => {
  expect(readDay(typed, PAST)).toEqual({ day: '2026-03-17' });
});

test.each([
  ['Today', PAST, today],
  ['aujourd’hui', PAST, today],
  ['gestern', PAST, '2026-06-09'],
  ['avant-hier', PAST, '2026-06-08'],
  ['il y a 2 semaines', PAST, '2026-05-27'],
  ['in 2 weeks', FUTURE, '2026-06-24'],
  ['1er août', PAST, '2025-08-01'],
  ['1er août', FUTURE, '2026-08-01'],
  ['3.4.2026', PAST, '2026-04-03'],
  ['4/4/98', PAST, '1998-04-04'],
])('%j is read from today', (typed, bounds, day) => {
  expect(readDay(typed, bounds)).toEqual({ day });
});

test.each([
  ['03/04/2026', ['2026-04-03', '2026-03-04']],
  ['3/12/2026', ['2026-12-03', '2026-03-12']],
  ['25-03-17', ['2017-03-25', '2025-03-17']],
  ['3 jui 2025', ['2025-06-03', '2025-07-03']],
])('%j is ambiguous', (typed, days) => {
  expect(readDay(typed, PAST)).toEqual({ problem: 'dateAmbiguous', days });
});

test.each([
  [' ', 'dateRequired'],
  ...['31/02/2026', '29 Feb 2025', '13/13/2025', '2026-00-10', '1 May 0226'].map((one) => [one, 'dateImpossible']),
  ...['March 2026', '03/2026', '17', '46098', 'soon', '3 days', '17/3/202', '17-19 March 2026', '17 March?'].map(
    (one) => [one, 'dateUnreadable'],
  ),
  ...['tomorrow', '11 June 2026', '8/9/2026'].map((one) => [one, 'dateTooLate']),
])('%j is refused as %s', (typed, problem) => {
  expect(readDay(typed, PAST)).toEqual({ problem });
});

test('an optional date may be empty, but not wrong', () => {
  expect(optionalDayField(FUTURE).parse(' ')).toBeNull();
  expect(optionalDayField(FUTURE).safeParse('yesterday').error?.issues).toMatchObject([{ message: 'dateTooEarly' }]);
});

test('any date as English, French and German write it is read as that date, or offered among its readings', () => {
  const styles = [
    ...['short', 'medium', 'long', 'full'].map((dateStyle) => ({ dateStyle })),
    { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  ];
  const formats = ['en-GB', 'en-US', 'en-CA', 'fr-FR', 'fr-CH', 'de-DE', 'de-AT'].flatMap((locale) =>
    styles.map((style) => new Intl.DateTimeFormat(locale, { ...style, timeZone: 'UTC' })),
  );
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 0 }), (offset) => {
      const day = addDays(today, offset);
      for (const typed of formats.map((format) => format.format(new Date(day)))) {
        const reading = readDay(typed, PAST);
        if (typed.includes('/')) expect(reading.days ?? [reading.day], typed).toContain(day);
        else expect(reading, typed).toEqual({ day });
      }
    }),
  );
});

test('whatever is typed gives a real day within bounds, or a problem', () => {
  const piece = fc.oneof(fc.nat(2100).map(String), fc.nat(32).map(String), fc.constantFrom('/', '.', '-', ' ', 'feb'));
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: piece, maxLength: 6 })), (typed) => {
      const { day, problem } = readDay(typed, PAST);
      if (!problem) expect([addDays(day, 0), day <= today]).toEqual([day, true]);
    }),
    { numRuns: 2000 },
  );
});
