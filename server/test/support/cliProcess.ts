import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import type { Environment } from '../../src/settings';
import { BUNDLE_DIR } from './bundle';

const path = (relative: string) => fileURLToPath(new URL(relative, import.meta.url));

/** Node's arguments for the command line: as bundled from source for this run of tests, or as built. */
export const FROM_SOURCE = [join(BUNDLE_DIR, 'server/cli.js')];
export const BUILT = [path('../../../dist/server/cli.js')];

/** Only `env` reaches the process, so no setting of the machine can point a test at real data. */
export const launch = (args: string[], env: Environment) =>
  spawn(process.execPath, args, { cwd: path('../../..'), env: { PORT: '0', ...env }, stdio: 'pipe' });

export async function runCli(args: string[], env: Environment, program = FROM_SOURCE) {
  const child = launch([...program, ...args], env);
  const [stdout, stderr, [exitCode]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
  return { stdout, stderr, exitCode };
}

/** Runs `start` in a process of its own, and resolves once it listens. Give it DATA_DIR or DATABASE_URL. */
export async function spawnServer(env: Environment, program = FROM_SOURCE) {
  const child = launch([...program, 'start'], env);
  const abandon = () => child.kill('SIGKILL');
  process.once('exit', abandon);
  const exited = once(child, 'close').finally(() => process.off('exit', abandon));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  /** The first match in what the server has printed or will print. */
  async function printed(pattern: RegExp, from = 0): Promise<RegExpExecArray> {
    for (let ended = false; ;) {
      const match = pattern.exec(output.slice(from));
      if (match) return match;
      if (ended) throw new Error(`The server ended without printing ${pattern}:\n${output}`);
      ended = await Promise.race([once(child.stdout, 'data').then(() => false), exited.then(() => true)]);
    }
  }

  const [, publicUrl = ''] = await printed(/Listening on (\S+)\n/);
  return {
    url: publicUrl.replace('localhost', '127.0.0.1'),
    pid: child.pid,
    output: () => output,
    printed,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
