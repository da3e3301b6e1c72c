import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { codeOf } from '../../logging';
import { ask } from './transport';

// Each contender listens on a socket of its own before it looks for others in the same folder: of two that start
// together, at least one sees the other and steps back.

export const PING = '';
/** A running server's answer to a ping. */
export const SERVING = 'serving';
const PING_WAIT_MS = 5000;

async function stateOf(socketPath: string): Promise<'serving' | 'busy' | 'dead'> {
  try {
    const answer = await ask(socketPath, PING, { signal: AbortSignal.timeout(PING_WAIT_MS) });
    return answer === SERVING ? 'serving' : 'busy';
  } catch (error) {
    return ['ECONNREFUSED', 'ENOENT'].includes(codeOf(error) ?? '') ? 'dead' : 'busy';
  }
}

/** Whether the contender at `ownSocket` is the only one alive. If not, the running server's socket, if there is one. */
export async function elect(ownSocket: string): Promise<{ won: boolean; serverSocket?: string }> {
  const folder = dirname(ownSocket);
  const others = (await readdir(folder)).map((name) => join(folder, name)).filter((path) => path !== ownSocket);
  const states = await Promise.all(others.map(stateOf));
  // An earlier winner may have cleared this socket away in the instant before it listened.
  const won = states.every((state) => state === 'dead') && existsSync(ownSocket);
  if (won) await Promise.all(others.map((path) => rm(path, { force: true })));
  return { won, serverSocket: others[states.indexOf('serving')] };
}
