import { readFileSync } from 'node:fs';
import ts from 'typescript';
import { expect, test } from 'vitest';

const TABLE = new URL('../../docs/traceability.md', import.meta.url);
/** A call of `test`, plain or over a table. `.skip`, `.todo` and `.runIf` do not match. */
const RUNNING_TEST = /^test(\.each\(.*\))?$/s;
const SKIPPED_GROUP = /^(test\.)?describe\.(skip|todo|fixme)/;

function runningTitles(node: ts.Node): string[] {
  const callee = ts.isCallExpression(node) ? node.expression.getText() : '';
  if (SKIPPED_GROUP.test(callee)) return [];
  return RUNNING_TEST.test(callee) ? [node.arguments[0].text] : node.getChildren().flatMap(runningTitles);
}

const titlesIn = (source) => runningTitles(ts.createSourceFile('tests.tsx', source, ts.ScriptTarget.Latest, true));

const rows = [...readFileSync(TABLE, 'utf8').matchAll(/^\| (Rule|Check \d+|Hazard) \| (.+?) \|(.*)\|$/gm)].map(
  ([, kind, what, links]) => ({ kind, what, tests: [...links.matchAll(/\[(.+?)\]\((\.\.\/.+?)\)/g)] }),
);

test.each(rows)('$kind has its tests: $what', ({ tests }) => {
  expect(tests).not.toEqual([]);
  for (const [, title, path] of tests) expect(titlesIn(readFileSync(new URL(path, TABLE), 'utf8'))).toContain(title);
});

test('the table holds twelve acceptance checks, each tied to a test of its number, and seven hazards', () => {
  const checks = rows.filter(({ kind }) => kind.startsWith('Check'));
  expect(checks.map(({ tests }) => tests[0][1].split(':')[0])).toEqual(
    Array.from({ length: 12 }, (_, index) => `check ${index + 1}`),
  );
  expect(rows.filter(({ kind }) => kind === 'Hazard')).toHaveLength(7);
});

test('a test that is switched off does not count', () => {
  const source = `test('runs', f); test.each([1])('runs %i', f); test.skip('skipped', f); // test('gone', f);
    describe.skip('group', () => test('inside', f));`;
  expect(titlesIn(source)).toEqual(['runs', 'runs %i']);
});
