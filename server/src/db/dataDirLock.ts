import { randomBytes, randomInt } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chmod, mkdir, mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as wait } from 'node:timers/promises';
import { codeOf } from '../logging';
import { OperatorError } from '../operatorError';

// Whoever has the embedded database open listens on a socket in DATA_DIR/run. The system closes it when that
// process dies, however it dies, so the lock cannot go stale. Each contender listens under a name of its own
// before it looks for others: of two that start together, at least one sees the other and steps back.
// The same socket carries commands to a running server, one message and one answer for each connection.

type Answerer = (message: string) => Promise<string>;

export interface DataDirLock {
  /** Makes this process the running server that others hand their messages to. */
  answerWith(answerer: Answerer): void;
  release(): Promise<void>;
}

const PING = '';
const SERVING = 'serving';
const PING_WAIT_MS = 5000;
const BUSY_WAIT_MS = 60_000;
const MAX_SOCKET_PATH_BYTES = 100;

/** The system silently cuts a long socket path short, so a deep folder is reached through a link. */
async function viaShortPath<Result>(path: string, use: (path: string) => Promise<Result>): Promise<Result> {
  if (Buffer.byteLength(path) <= MAX_SOCKET_PATH_BYTES) return use(path);
  const aliases = await mkdtemp(join(tmpdir(), 'ms-'));
  try {
    await symlink(dirname(path), join(aliases, 'run'));
    return await use(join(aliases, 'run', basename(path)));
  } finally {
    await rm(aliases, { recursive: true });
  }
}

function ask(socketPath: string, message: string, signal?: AbortSignal): Promise<string> {
  return viaShortPath(socketPath, (path) => text(connect({ path, signal }).end(message)));
}

async function stateOf(socketPath: string): Promise<'serving' | 'busy' | 'dead'> {
  try {
    return (await ask(socketPath, PING, AbortSignal.timeout(PING_WAIT_MS))) === SERVING ? 'serving' : 'busy';
  } catch (error) {
    return ['ECONNREFUSED', 'ENOENT'].includes(codeOf(error) ?? '') ? 'dead' : 'busy';
  }
}

async function listenAt(socketPath: string): Promise<DataDirLock> {
  let answerer: Answerer | undefined;
  async function respond(socket: Socket): Promise<void> {
    const message = await text(socket.iterator({ destroyOnReturn: false }));
    if (!answerer) socket.end();
    else socket.end(message === PING ? SERVING : await answerer(message));
  }
  const server = createServer({ allowHalfOpen: true }, (socket) => {
    socket.on('error', () => {});
    respond(socket).catch(() => socket.destroy());
  });
  await viaShortPath(socketPath, (path) => once(server.listen(path), 'listening'));
  return {
    answerWith: (given) => (answerer = given),
    async release() {
      server.close();
      await rm(socketPath, { force: true });
    },
  };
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
  for (const deadline = Date.now() + BUSY_WAIT_MS; Date.now() < deadline; await wait(randomInt(50, 250))) {
    const own = join(folder, randomBytes(6).toString('hex'));
    const lock = await listenAt(own);
    const others = (await readdir(folder)).map((name) => join(folder, name)).filter((path) => path !== own);
    const states = await Promise.all(others.map(stateOf));
    // A contender may have cleared this socket away in the instant before it listened.
    if (states.every((state) => state === 'dead') && existsSync(own)) {
      await Promise.all(others.map((path) => rm(path, { force: true })));
      return { lock };
    }
    await lock.release();
    const server = others[states.indexOf('serving')];
    if (server) return { askServer: (message) => ask(server, message) };
  }
  throw new OperatorError(`Another process has been using DATA_DIR (${dataDir}) for a minute. Try again when it ends.`);
}
