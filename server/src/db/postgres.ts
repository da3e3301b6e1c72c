import pg from 'pg';
import type { Settings } from '../settings';
import { Database } from './database';
import { CONNECTION_WAIT_MS } from './engine';

const GOODBYE_WAIT_MS = 1000;

function abandon(client: pg.PoolClient): void {
  client.connection.stream.destroy(Object.assign(new Error('It did not answer in time'), { code: 'ETIMEDOUT' }));
}

export function connectPostgres({ DATABASE_URL, DATABASE_POOL_SIZE }: Settings): Database {
  const pool = new pg.Pool({
    connectionString: DATABASE_URL,
    max: DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_WAIT_MS,
    // Connections keep their prepared statements, so they are worth keeping.
    idleTimeoutMillis: 600_000,
    keepAlive: true,
    // A process that vanishes in mid-transaction must not keep a patient's row locked.
    idle_in_transaction_session_timeout: 60_000,
    // A phone is told that its result is stored only once it is on disk. Stricter settings are left alone.
    onConnect: (client) =>
      client.query(
        "select set_config('synchronous_commit', 'on', false) where current_setting('synchronous_commit') = 'off'",
      ),
  });
  // A lost connection fails its own query and is replaced. Unheard, its event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const open = new Set<pg.PoolClient>();
  pool.on('connect', (client) => open.add(client.on('end', () => open.delete(client))));

  function close(): Promise<void> {
    // A database that has stopped answering would keep its connections, and so this process, alive.
    setTimeout(() => open.forEach(abandon), GOODBYE_WAIT_MS).unref();
    return pool.end();
  }
  return new Database({ pool, abandon, close });
}
