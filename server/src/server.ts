import type { AddressInfo } from 'node:net';
import { setTimeout as wait } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import { answerOperation } from './commands/operation';
import { OPERATIONS } from './commands/operations';
import { lockDataDir, type DataDirLock } from './db/dataDir/lock';
import { openDatabase } from './db/open';
import { GRACE_MS } from './http/drain';
import { runJob } from './job';
import { startJobs } from './jobs';
import { codeOf } from './logging';
import { outdateOlderMarks } from './marks/refresh';
import { OperatorError } from './operatorError';
import { receiptsJob } from './privacy/erasure';
import { createServices, type Services } from './services';
import { assertSafeToServe, type Settings } from './settings';

interface RunningServer {
  services: Services;
  /** Finishes the requests under way, then lets go of the database. */
  close(): Promise<void>;
}

async function lockForServer({ DATA_DIR }: Settings): Promise<DataDirLock> {
  const claim = await lockDataDir(DATA_DIR);
  if ('lock' in claim) return claim.lock;
  throw new OperatorError(`Another server is already running on DATA_DIR (${DATA_DIR}). Stop it, or set another one.`);
}

export const portOf = (app: FastifyInstance): number => (app.server.address() as AddressInfo).port;

/** Starts listening, and completes `services.publicUrl` with the port that was taken. */
export async function listen(app: FastifyInstance, services: Services): Promise<void> {
  const { HOST, PORT, PUBLIC_URL, TLS_CERT_FILE } = services.settings;
  await app.ready();
  await app.listen({ host: HOST, port: PORT }).catch((error: unknown) => {
    const code = codeOf(error);
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is already in use. Stop the program that has it, or set PORT to another.`
        : `Cannot listen on HOST ${HOST} and PORT ${PORT}: ${code}.`,
    );
  });
  services.publicUrl = PUBLIC_URL ?? `${TLS_CERT_FILE ? 'https' : 'http'}://localhost:${portOf(app)}`;
}

/** `extend` may add routes and hooks before the server listens. */
export async function startServer(
  settings: Settings,
  extend?: (app: FastifyInstance, services: Services) => unknown,
): Promise<RunningServer> {
  assertSafeToServe(settings);
  const undo: (() => PromiseLike<unknown>)[] = [];
  const undoAll = async () => {
    for (const step of undo.toReversed()) await step();
  };
  try {
    const lock = settings.DATABASE_URL ? undefined : await lockForServer(settings);
    if (lock) undo.push(lock.release);
    const db = await openDatabase(settings);
    undo.push(() => db.close());
    const services = await createServices(settings, db);
    // Before the first request, in case the database has been put back to an earlier time.
    await runJob(receiptsJob, services);
    await outdateOlderMarks(services);
    const app = await buildApp(services);
    undo.push(() => app.close());
    await extend?.(app, services);
    await listen(app, services);
    const stopJobs = startJobs(services, app.log);
    // Jobs and requests share one period of grace, after which closing the database breaks off what is left.
    undo.push(() => Promise.all([app.close(), Promise.race([stopJobs(), wait(GRACE_MS, null, { ref: false })])]));
    const stopping = new AbortController();
    undo.push(async () => stopping.abort());
    lock?.answerWith((message, { showProgress, signal }) =>
      answerOperation(services, OPERATIONS, message, {
        showProgress,
        signal: AbortSignal.any([signal, stopping.signal]),
      }),
    );

    let closing: Promise<void> | undefined;
    return { services, close: () => (closing ??= undoAll()) };
  } catch (error) {
    await undoAll();
    throw error;
  }
}
