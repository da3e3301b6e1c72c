import { readdirSync } from 'node:fs';
import { LANGUAGE_CODES } from '@ms-monitoring/core/locales/languages';
import { describe, expect, test } from 'vitest';

const LOCALES = new URL('../../core/src/locales/', import.meta.url);
const FOLDERS = readdirSync(LOCALES).filter((name) => !name.includes('.'));
const PLURAL = /_(zero|one|two|few|many|other)$/;

const flat = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'object' ? flat(value, `${prefix}${key}.`) : [[prefix + key, value]],
  );

async function textsIn(code) {
  const load = (file) => import(/* @vite-ignore */ new URL(`${code}/${file}`, LOCALES).href);
  const { loadAppWords, loadServerWords, ...rest } = (await load('index.ts'))[code];
  const app = await loadAppWords();
  return { ...rest, app, server: await loadServerWords(), permissions: (await load('permissions.json')).default };
}

/** The forms that this app's counts reach. French has a further one for whole millions. */
function pluralForms(code) {
  const rules = new Intl.PluralRules(code);
  return [...new Set(Array.from({ length: 2000 }, (_, index) => rules.select(index / 2)))];
}

const placeholders = (text) => text.match(/{{.*?}}|[{}]/g) ?? [];

function problemsOf(code, translation, english) {
  const [texts, originals] = [new Map(flat(translation)), new Map(flat(english))];
  const forms = pluralForms(code);
  const keys = new Set([...originals.keys()].flatMap((key) => forms.map((form) => key.replace(PLURAL, `_${form}`))));
  const problems = [...texts.keys()].filter((key) => !keys.has(key)).map((key) => `extra: ${key}`);
  for (const key of keys) {
    const text = texts.get(key);
    if (!text) {
      problems.push(`missing: ${key}`);
      continue;
    }
    const [has, needs] = [text, originals.get(key) ?? originals.get(key.replace(PLURAL, '_other'))].map(placeholders);
    // English may spell out "one" where another language's form also serves for 0 or 21.
    const allowed = PLURAL.test(key) ? [...needs, '{{count, number}}'] : needs;
    problems.push(
      ...needs.filter((one) => !has.includes(one)).map((one) => `${key} lacks ${one}`),
      ...has.filter((one) => !allowed.includes(one)).map((one) => `${key} has an unknown ${one}`),
    );
  }
  return problems;
}

test('every folder is a registered language', () => {
  expect([...LANGUAGE_CODES].sort()).toEqual(FOLDERS);
});

test.each(FOLDERS)('%s has the keys, plural forms and placeholders of the English', async (code) => {
  expect(problemsOf(code, await textsIn(code), await textsIn('en'))).toEqual([]);
});

describe('the comparison with the English', () => {
  const english = { hello: 'Hello, {{name}}', left: { days_one: 'One day', days_other: '{{count, number}} days' } };

  test.each([
    ['de', { hello: '' }, ['missing: hello']],
    ['de', { bye: 'Tschüss' }, ['extra: bye']],
    ['de', { hello: 'Hallo, {{Name}}' }, ['hello lacks {{name}}', 'hello has an unknown {{Name}}']],
    ['de', { left: { days_other: 'Tage' } }, ['missing: left.days_one', 'left.days_other lacks {{count, number}}']],
    ['pl', {}, ['missing: left.days_many', 'missing: left.days_few']],
  ])('%s with %j fails', (code, change, problems) => {
    expect(problemsOf(code, { ...english, ...change }, english).sort()).toEqual([...problems].sort());
  });
});
