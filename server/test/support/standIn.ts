import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import type { ErrorCode } from '@ms-monitoring/core/api/errors';
import { ROUTES, type RouteName } from '@ms-monitoring/core/api/routes';
import type { FastifyInstance } from 'fastify';
import { buildApp } from '../../src/app';
import { Refusal } from '../../src/http/refusal';
import type { Mail } from '../../src/mail';
import { listen, portOf } from '../../src/server';
import { createServices } from '../../src/services';
import { readSettings, type Environment } from '../../src/settings';
import { clientOf } from './client';
import { peopleOf } from './people';
import { openTestDatabase } from './testDatabase';

const CODE_OF_STATUS = {
  401: 'unauthenticated',
  403: 'consentRequired',
  409: 'duplicateSession',
  429: 'tooManyRequests',
  500: 'serverError',
  503: 'unavailable',
} satisfies Record<number, ErrorCode>;

export interface Fault {
  /** Every route, unless one is named. */
  route?: RouteName;
  delayMs?: number;
  /** Answered in place of the route, which does not run. A 409 names the id that was sent. */
  status?: keyof typeof CODE_OF_STATUS;
  /** Until `clearFaults`, unless given. */
  times?: number;
}

function addFaults(app: FastifyInstance) {
  let faults: (Fault & { times: number })[] = [];
  app.addHook('preHandler', async ({ method, routeOptions, body }) => {
    const isRoute = (name: RouteName) => ROUTES[name].method === method && ROUTES[name].path === routeOptions.url;
    const fault = faults.find(({ route, times }) => times > 0 && (!route || isRoute(route)));
    if (!fault) return;
    fault.times -= 1;
    if (fault.delayMs) await wait(fault.delayMs, undefined, { ref: false });
    if (!fault.status) return;
    const details = fault.status === 409 ? { id: (body as { id?: string } | undefined)?.id } : {};
    throw new Refusal(CODE_OF_STATUS[fault.status], undefined, details);
  });
  return {
    injectFault: (fault: Fault) => void faults.push({ times: Infinity, ...fault }),
    clearFaults: () => void (faults = []),
  };
}

/**
 * The real server on an in-memory database and a free loopback port, with faults that tests can switch on.
 * It runs no background jobs. Its clock is the real one unless `now` is given or `setNow` is called.
 */
export async function startStandIn({
  now,
  env,
  webDir,
}: { now?: string | Date; env?: Environment; webDir?: string } = {}) {
  const { db, url: databaseUrl, discard } = await openTestDatabase();
  const dataDir = await mkdtemp(join(tmpdir(), 'ms-stand-in-'));
  const settings = readSettings({ PORT: '0', LOG_LEVEL: 'info', DATA_DIR: dataDir, DATABASE_URL: databaseUrl, ...env });
  const services = await createServices(settings, db);

  let fixedNow = now;
  services.now = () => new Date(fixedNow ?? Date.now());
  const mails: Mail[] = [];
  if (!settings.SMTP_URL) services.sendMail = async (mail) => void mails.push(mail);
  const logLines: string[] = [];

  const app = await buildApp(services, { write: (line) => logLines.push(line) }, webDir);
  const faults = addFaults(app);
  let isReachable = true;
  app.server.on('connection', (socket) => isReachable || socket.destroy());
  await listen(app, services);
  const url = `http://127.0.0.1:${portOf(app)}`;

  return {
    url,
    services,
    mails,
    logLines,
    nobody: clientOf(url),
    ...faults,
    ...peopleOf(services, url),
    lastCodeFor: (email: string) => mails.findLast(({ to }) => to === email)?.text.match(/\b\d{6}\b/)?.[0] ?? '',
    setNow: (instant: string | Date) => void (fixedNow = instant),
    advanceClock: (ms: number) => void (fixedNow = new Date(services.now().getTime() + ms)),
    /** While false, every connection is cut as soon as it is made. */
    setReachable(reachable: boolean) {
      isReachable = reachable;
      if (!reachable) app.server.closeAllConnections();
    },
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await discard();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
