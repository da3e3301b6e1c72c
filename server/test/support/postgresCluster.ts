import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { randomBytes } from 'node:crypto';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import pg from 'pg';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findBinaries() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => +b - +a) : [];
  const folders = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ];
  const found = folders.find((folder) => existsSync(join(folder, 'initdb')) && existsSync(join(folder, 'postgres')));
  if (!found) throw new Error('PostgreSQL was not found. Install it, put initdb on PATH, or set TEST_DATABASE_URL.');
  return found;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A throw-away PostgreSQL on a free loopback port. `settings` are its own, such as `{ fsync: 'off' }`. */
export async function startPostgres(settings: Record<string, string> = {}) {
  const binaries = findBinaries();
  const user = unprivilegedUser();
  const folder = await mkdtemp(join(tmpdir(), 'ms-postgres-'));
  if (user) await chown(folder, user.uid, user.gid);
  const password = randomBytes(16).toString('hex');
  await writeFile(join(folder, 'password'), password, { mode: 0o644 });
  const asUser = { cwd: folder, ...user };
  const initArguments = '-D data -U postgres -A scram-sha-256 --pwfile password -E UTF8 --locale C --no-sync';
  execFileSync(join(binaries, 'initdb'), initArguments.split(' '), { ...asUser, stdio: 'pipe' });

  const port = await freePort();
  const allSettings = { listen_addresses: '127.0.0.1', port, unix_socket_directories: '', ...settings };
  const options = Object.entries(allSettings).flatMap(([name, value]) => ['-c', `${name}=${value}`]);

  async function launch() {
    const child = spawn(join(binaries, 'postgres'), ['-D', 'data', ...options], {
      ...asUser,
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    const shutDown = () => child.kill('SIGINT');
    process.once('exit', shutDown);
    const exited = once(child, 'exit').finally(() => process.off('exit', shutDown));
    await new Promise<void>((resolve, reject) => {
      let log = '';
      child.stderr.on('data', (chunk) => {
        log = (log + chunk).slice(-4000);
        if (log.includes('ready to accept connections')) resolve();
      });
      exited.then(() => reject(new Error(`PostgreSQL did not start:\n${log}`)), reject);
    });
    return () => (shutDown(), exited);
  }

  let halt = await launch();
  const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
  return {
    url,
    /** Drops every connection, runs `whileDown`, and starts again on the same port. */
    async restart(whileDown?: () => Promise<unknown>) {
      await halt();
      await whileDown?.();
      halt = await launch();
    },
    /** Its processes stand still during `whileFrozen`, so connections stay open and nothing answers. */
    async freeze(whileFrozen: () => Promise<unknown>) {
      const main = parseInt(readFileSync(join(folder, 'data', 'postmaster.pid'), 'utf8'));
      const client = new pg.Client(url);
      await client.connect();
      const { rows } = await client.query<{ pid: number }>('select pid from pg_stat_activity');
      const signalAll = (signal: NodeJS.Signals) =>
        [main, ...rows.map(({ pid }) => pid)].forEach((pid) => process.kill(pid, signal));
      signalAll('SIGSTOP');
      await whileFrozen().finally(() => (signalAll('SIGCONT'), client.end()));
    },
    async stop() {
      await halt();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
