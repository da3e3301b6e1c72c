import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

const CHECKOUT = fileURLToPath(new URL('../..', import.meta.url));

/** Without what `npm run` adds, which would tie a new npm to this checkout. */
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(package|lifecycle|config_local)|INIT_CWD|NODE_ENV)/.test(name),
  ),
);

export const run = (cwd: string, program: string, ...args: string[]) =>
  promisify(execFile)(program, args, { cwd, env, maxBuffer: 2 ** 26 });

/** Installs the package in a folder outside the checkout: from the file of `npm pack`, or from git's last commit. */
export async function installPackage(from: 'file' | 'git') {
  const folder = await mkdtemp(join(tmpdir(), 'ms-package-'));
  const remove = () => rm(folder, { recursive: true, force: true });
  async function packedFile() {
    const { stdout } = await run(CHECKOUT, 'npm', 'pack', '--silent', '--pack-destination', folder);
    return join(folder, stdout.trim());
  }
  try {
    const source = from === 'file' ? await packedFile() : `git+${pathToFileURL(CHECKOUT)}`;
    await run(folder, 'npm', 'init', '--yes');
    await run(folder, 'npm', 'install', '--prefer-offline', '--no-audit', source);
  } catch (error) {
    await remove();
    throw error;
  }
  return { folder, command: join(folder, 'node_modules', '.bin', 'ms-monitoring'), remove };
}
