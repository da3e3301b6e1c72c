import { expect, test } from 'vitest';
import { assertSafeToServe, readSettings } from '../src/settings';

test('the defaults are local, and an empty or padded value is read as people mean it', () => {
  const settings = readSettings({ PORT: ' 8080 ', DATABASE_URL: '', LOG_LEVEL: 'INFO' });
  expect(settings).toMatchObject({ PORT: 8080, HOST: '127.0.0.1', LOG_LEVEL: 'info' });
  expect(settings.DATABASE_URL).toBeUndefined();
  expect(() => assertSafeToServe(settings)).not.toThrow();
});

test.each([
  ['PORT', 'hunter2'],
  ['PORT', '70000'],
  ['HOST', 'http://hunter2'],
  ['PUBLIC_URL', 'hunter2'],
  ['PUBLIC_URL', 'https://example.org/hunter2'],
  ['DATABASE_URL', 'mysql://user:hunter2@localhost'],
  ['SMTP_URL', 'user:hunter2@localhost'],
  ['SECRET', 'hunter2'],
])('a bad %s (%s) is named, and its value is not repeated', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must(?!.*hunter2)`));
});

test.each([
  { HOST: '0.0.0.0' },
  { PUBLIC_URL: 'https://example.org' },
  { PUBLIC_URL: 'https://127.0.0.1.example.org' },
])('with %o, codes may not go to the terminal', (environment) =>
  expect(() => assertSafeToServe(readSettings(environment))).toThrow(),
);
