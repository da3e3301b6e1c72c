import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { runCli } from '../../server/test/support/cliProcess';

async function replay(series, ...options) {
  const folder = await mkdtemp(join(tmpdir(), 'ms-replay-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'series.json'), JSON.stringify([{ id: 'a', measure: 'steps', ...series }]));
  return runCli([join(folder, 'series.json'), ...options], {}, ['--import', 'tsx', 'bench/replay/main.ts']);
}

test('replay prints the verdict that each result had on its day', async () => {
  const { stdout } = await replay({ days: [0, 7, 14, 21, 22], values: [210, 210, 210, 90, 90] }, '--json');
  const range = [expect.any(Number), expect.any(Number)];
  expect(JSON.parse(stdout).a).toEqual([
    ...Array(3).fill({ range: null, confirmed: null, marked: false }),
    { range, confirmed: null, marked: true },
    { range, confirmed: 'worse', marked: true },
  ]);
});

test('replay names what is wrong with a file', async () => {
  const refusal = { stdout: '', stderr: expect.stringContaining('days must rise'), exitCode: 2 };
  expect(await replay({ days: [7, 0], values: [210, 210] })).toEqual(refusal);
});
