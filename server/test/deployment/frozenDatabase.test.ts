import { expect, onTestFinished, test } from 'vitest';
import { newTarget } from '../backup/target';
import { clientOf } from '../support/client';
import { spawnServer } from '../support/cliProcess';
import { startPostgres } from '../support/postgresCluster';
import { refusalOf } from '../support/suite';
import { POSTGRES_URL } from '../support/testDatabase';

test.runIf(POSTGRES_URL)(
  'while PostgreSQL stands still requests get 503, and the server recovers or shuts down',
  async () => {
    const cluster = await startPostgres({ fsync: 'off' });
    onTestFinished(cluster.stop);
    const { DATA_DIR } = await newTarget({ embedded: true });
    const server = await spawnServer({ DATABASE_URL: cluster.url, DATA_DIR });
    onTestFinished(() => server.stop('SIGKILL'));
    const client = clientOf(server.url, 'token');

    await cluster.freeze(async () => {
      // More than there are connections, so some wait on an open one, some for a new one and some in the queue.
      const answers = await Promise.all(['health', ...Array(15).fill('getAccount')].map((name) => client.call(name)));
      expect(new Set(answers.map(refusalOf))).toEqual(new Set(['503 unavailable']));
    });
    await client.ok('health');
    await cluster.freeze(async () => expect(await server.stop()).toBe(0));
  },
);
