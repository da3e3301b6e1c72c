import { expect, test } from 'vitest';
import { EVERY_BUILT_IN } from '../../src/questionnaire/builtIn';
import { instrumentFor } from '../../src/questionnaire/choose';
import { instrumentIdOf } from '../../src/questionnaire/instrument';
import { licensedFile } from './licensedFile';

test('each translation is an instrument of its own, and the English keep the ids that stored results name', () => {
  const ids = EVERY_BUILT_IN.map(instrumentIdOf);
  expect(new Set(ids).size).toBe(ids.length);
  expect(ids).toEqual(expect.arrayContaining(['built-in-fatigue@1', 'built-in-mood@1', 'built-in-mood-fr@1']));
});

test.each([
  [[], ['built-in-mood', 'built-in-mood-fr', 'built-in-mood-de']],
  [['en-GB'], ['en-GB', 'built-in-mood-fr', 'built-in-mood-de']],
  [['FR_ch'], ['built-in-mood', 'FR_ch', 'built-in-mood-de']],
  [['Deutsch'], ['built-in-mood', 'built-in-mood-fr', 'Deutsch']],
  [['it'], ['it', 'built-in-mood-fr', 'built-in-mood-de']],
  [
    ['it', 'en', 'de'],
    ['en', 'built-in-mood-fr', 'de'],
  ],
  [
    ['French', 'de'],
    ['French', 'French', 'de'],
  ],
])('with files in %j, the English, French and German app ask %j', (tags, expected) => {
  const licensed = tags.map((tag) => ({ ...licensedFile('mood'), id: tag, language: tag }));
  const asked = (language) => instrumentFor('mood', language, [licensedFile('fatigue'), ...licensed]).id;
  expect(['en', 'fr', 'de'].map(asked)).toEqual(expected);
});
