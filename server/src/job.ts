import type { Services } from './services';

/** Background work. Every server process runs every job, so each must be safe to run twice at once. */
export interface Job {
  name: string;
  everyMs: number;
  run(services: Services): Promise<unknown>;
}

const JOB_WAIT_MS = 300_000;

export const runJob = ({ run }: Job, services: Services): Promise<unknown> =>
  run({ ...services, db: services.db.withPatience(JOB_WAIT_MS) });
