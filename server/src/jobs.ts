import { setTimeout as wait } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { marksJob } from './marks/refresh';
import { worklistMailJob } from './dailyMail/worklistMail';
import { DatabasePaused } from './db/engine';
import { checkpointJob, expiryJob, vacuumJob } from './db/upkeep';
import { runJob, type Job } from './job';
import { loggable } from './logging';
import { erasureJob, receiptsJob } from './privacy/erasure';
import { retentionJob } from './privacy/retention';
import { reminderMailJob } from './reminders/mailJob';
import type { Services } from './services';

const JOBS: Job[] = [
  checkpointJob,
  vacuumJob,
  expiryJob,
  marksJob,
  erasureJob,
  receiptsJob,
  retentionJob,
  worklistMailJob,
  reminderMailJob,
];

/** Soon enough that a server which is restarted often still does its rare jobs. */
const FIRST_RUN_WITHIN_MS = 60_000;

/** Returns a function that stops the jobs and waits for those under way. */
export function startJobs(services: Services, log: FastifyBaseLogger): () => Promise<void> {
  const stopping = new AbortController();
  const waited = (ms: number) => wait(ms, true, { signal: stopping.signal }).catch(() => false);
  const loops = JOBS.map(async (job) => {
    const { name, everyMs } = job;
    for (let ms = Math.min(everyMs, FIRST_RUN_WITHIN_MS); await waited(ms); ms = everyMs) {
      await runJob(job, services).catch((error: unknown) => {
        if (!(error instanceof DatabasePaused)) log.error({ job: name, fault: loggable(error) }, 'job failed');
      });
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
