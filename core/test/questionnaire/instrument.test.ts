import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { BUILT_IN_INSTRUMENTS, EVERY_BUILT_IN } from '../../src/questionnaire/builtIn';
import { scoreAnswers, type Instrument } from '../../src/questionnaire/instrument';
import { InstrumentError, parseInstrument } from '../../src/questionnaire/parse';
import { sum } from '../../src/statistics';
import { licensedFile } from './licensedFile';

const withItem = (file: Instrument, number: number, change: object) => ({
  ...file,
  items: file.items.map((item, index) => (index === number - 1 ? { ...item, ...change } : item)),
});
const scoring = (...scores: unknown[]) => ({ options: scores.map((score, at) => ({ label: `Label ${at}`, score })) });
const mood = licensedFile('mood');
const fatigue = licensedFile('fatigue');

describe.each(EVERY_BUILT_IN)('the items of $id', (instrument) => {
  const { kind } = instrument;

  test('have the shape that a facility file must have', () => {
    expect(parseInstrument({ ...instrument, id: 'copy' }).kind).toBe(kind);
  });

  test('claim no validation and name no published scale or condition', () => {
    expect(instrument.validated).toBe(false);
    expect(JSON.stringify(instrument)).not.toMatch(/MFIS|EMIF|HADS|d[eé]press|anxi[eé]t/i);
  });

  test('cannot be replaced by a facility file', () => {
    expect(() => parseInstrument(instrument)).toThrow('reserved');
  });
});

describe('scores', () => {
  test('run to 84 for fatigue and to 21 for each mood subtotal', () => {
    expect(scoreAnswers(BUILT_IN_INSTRUMENTS.fatigue, Array(21).fill(4))).toEqual({
      total: 84,
      subA: null,
      subB: null,
    });
    expect(scoreAnswers(BUILT_IN_INSTRUMENTS.mood, Array(14).fill(3))).toEqual({ total: 42, subA: 21, subB: 21 });
  });

  test('are sums of the answers, by the subscale of each item', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(3), { minLength: 14, maxLength: 14 }), (answers) => {
        const subA = sum(answers.filter((_, index) => index % 2 === 0));
        expect(scoreAnswers(mood, answers)).toEqual({ total: sum(answers), subA, subB: sum(answers) - subA });
      }),
    );
  });
});

describe('a facility file', () => {
  test.each([fatigue, mood])('for $kind loads with its reversed options kept', (file) => {
    expect(parseInstrument(file)).toEqual(file);
  });

  test.each([
    ['The file: ', []],
    ['rightsHolder: ', { ...mood, rightsHolder: ' ' }],
    ['id: use 1 to 50 lower-case', { ...mood, id: 'My Scale' }],
    ['21 items, not 20', { ...fatigue, items: fatigue.items.slice(1) }],
    ['Item 10, text: ', withItem(fatigue, 10, { text: '' })],
    ['Item 3, option 2, score: ', withItem(mood, 3, scoring(0, '1', 2, 3))],
    ['Item 21: its options must score 0, 1, 2, 3, 4', withItem(fatigue, 21, scoring(1, 2, 3, 4, 5))],
    ['Item 5: its options must score', withItem(mood, 5, scoring(0, 2, 1, 3))],
    ['but score nothing', withItem(mood, 5, scoring())],
    ['Item 2: option 2 repeats', withItem(mood, 2, { options: [0, 1, 2, 3].map((score) => ({ label: 'A', score })) })],
    ['Item 4: it needs a subscale', withItem(mood, 4, { subscale: undefined })],
    ['Item 4: a fatigue item takes no subscale', withItem(fatigue, 4, { subscale: 'subA' })],
    ['Item 9: it repeats the text', withItem(fatigue, 9, { text: 'synthetic statement 1 ' })],
    ['Items 1, 2, 3, 5, 7, 9, 11, 13: these 8 are in subA', withItem(mood, 2, { subscale: 'subA' })],
  ])('is refused with "%s"', (message, file) => {
    expect(() => parseInstrument(file)).toThrow(message);
  });

  test('of any other JSON is refused with a plain error', () => {
    fc.assert(
      fc.property(fc.jsonValue(), fc.integer({ min: 1, max: 14 }), (json, number) => {
        expect(() => parseInstrument(json)).toThrow(InstrumentError);
        expect(() => parseInstrument(withItem(mood, number, { options: json }))).toThrow(
          new RegExp(`^Item ${number}\\b`),
        );
      }),
    );
  });
});
