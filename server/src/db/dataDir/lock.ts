import { randomBytes, randomInt } from 'node:crypto';
import { chmod, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { codeOf } from '../../logging';
import { OperatorError } from '../../operatorError';
import { assertRoom } from '../diskSpace';
import { elect, PING, SERVING } from './election';
import { answerAt, ask, type Answerer } from './transport';

// Whoever has the embedded database open listens on a socket in DATA_DIR/run. The system closes it when that
// process dies, however it dies, so the lock cannot go stale. The same socket carries commands to a running server.

export interface DataDirLock {
  /** Makes this process the running server that others hand their messages to. */
  answerWith(answerer: Answerer): void;
  release(): Promise<void>;
}

const BUSY_WAIT_MS = 60_000;

async function lockAt(socketPath: string): Promise<DataDirLock> {
  let answerer: Answerer | undefined;
  const release = await answerAt(socketPath, async (message, asker) => {
    if (!answerer) return '';
    return message === PING ? SERVING : answerer(message, asker);
  });
  return { answerWith: (given) => (answerer = given), release };
}

async function privateRunFolder(dataDir: string): Promise<string> {
  const folder = join(dataDir, 'run');
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await chmod(folder, 0o700);
    return folder;
  } catch (error) {
    throw new OperatorError(`DATA_DIR (${dataDir}) is not a folder that this user can write to: ${codeOf(error)}.`);
  }
}

/** Takes the lock, or finds the running server that holds it. It waits for a command or a starting server. */
export async function lockDataDir(dataDir: string): Promise<{ lock: DataDirLock } | { askServer: Answerer }> {
  if (process.platform === 'win32') {
    throw new OperatorError('The embedded database needs Linux, macOS or WSL. On Windows, set DATABASE_URL.');
  }
  const folder = await privateRunFolder(dataDir);
  assertRoom(dataDir);
  const deadline = performance.now() + BUSY_WAIT_MS;
  for (; performance.now() < deadline; await wait(randomInt(50, 250))) {
    const ownSocket = join(folder, randomBytes(6).toString('hex'));
    const lock = await lockAt(ownSocket);
    const { won, serverSocket } = await elect(ownSocket);
    if (won) return { lock };
    await lock.release();
    if (serverSocket) return { askServer: (message, asker) => ask(serverSocket, message, asker) };
  }
  throw new OperatorError(`Another process has been using DATA_DIR (${dataDir}) for a minute. Try again when it ends.`);
}
