import { codeInLink } from '@ms-monitoring/core/api/web';
import { expect, test } from 'vitest';
import { manifestFor } from '../src/http/manifest';

test.each([
  ['/app/join/ABCD2345?manifest', 'ABCD2345'],
  ['/app/join/abcd-2345/?manifest', 'ABCD2345'],
  ['/app/join/ABC?manifest', ''],
  ['/app/join/%2F%2Fexample.org?manifest', ''],
  ['/app/task/walk?manifest', ''],
])('an app installed from %s starts with the code "%s"', (page, code) => {
  const { start_url, id } = manifestFor(page);
  expect({ start_url, id }).toEqual({ start_url: code ? `/app/?join=${code}` : '/app/', id: '/' });
  expect(codeInLink(start_url)).toBe(code);
});
