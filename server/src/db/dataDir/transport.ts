import { once } from 'node:events';
import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';
import splitLines from 'split2';

// Messages between processes, over a socket in the file system. A connection carries one message, and back come
// any lines of progress and then a line with the answer.

/** The process that waits for an answer. */
export interface Asker {
  showProgress(line: string): void;
  /** Aborted when it no longer wants the answer. */
  signal: AbortSignal;
}

export type Answerer = (message: string, asker: Asker) => Promise<string>;

const PROGRESS_PREFIX = '> ';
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

/** The answer is empty if the other process gave none. */
export function ask(socketPath: string, message: string, { signal, showProgress }: Partial<Asker>): Promise<string> {
  return viaShortPath(socketPath, async (path) => {
    // A failure at either stage reaches the loop.
    const lines: AsyncIterable<string> = pipeline(connect({ path, signal }).end(message), splitLines(), () => {});
    for await (const line of lines) {
      if (!line.startsWith(PROGRESS_PREFIX)) return line;
      showProgress?.(line.slice(PROGRESS_PREFIX.length));
    }
    return '';
  });
}

async function respond(socket: Socket, answerer: Answerer): Promise<void> {
  // Progress that cannot be delivered shows that the asker has gone.
  const gone = new AbortController();
  socket.on('error', () => gone.abort());
  const showProgress = (line: string) => void socket.write(`${PROGRESS_PREFIX}${line}\n`);
  const message = await text(socket.iterator({ destroyOnReturn: false }));
  socket.end(await answerer(message, { showProgress, signal: gone.signal }));
}

/** Returns a function that stops listening. */
export async function answerAt(socketPath: string, answerer: Answerer): Promise<() => Promise<void>> {
  const server = createServer({ allowHalfOpen: true }, (socket) => {
    respond(socket, answerer).catch(() => socket.destroy());
  });
  await viaShortPath(socketPath, (path) => once(server.listen(path), 'listening'));
  return async () => {
    server.close();
    await rm(socketPath, { force: true });
  };
}
