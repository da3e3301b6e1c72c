// Runs the server's tests, or those named, on a real PostgreSQL: the one at TEST_DATABASE_URL, where each test
// file makes and drops a database of its own, or else a throw-away one.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from './support/postgresCluster';

const given = process.env.TEST_DATABASE_URL;
const cluster = given ? undefined : await startPostgres({ fsync: 'off', max_connections: '300' });
try {
  const filters = process.argv.length > 2 ? process.argv.slice(2) : ['server/test'];
  const vitest = spawn(process.execPath, ['node_modules/vitest/vitest.mjs', 'run', ...filters], {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: given ?? cluster?.url },
  });
  const [exitCode] = await once(vitest, 'exit');
  process.exitCode = exitCode ?? 1;
} finally {
  await cluster?.stop();
}
