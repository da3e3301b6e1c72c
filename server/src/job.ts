import type { Services } from './services';

/** Background work. Every server process runs every job, so each must be safe to run twice at once. */
export interface Job {
  name: string;
  everyMs: number;
  run(services: Services): Promise<unknown>;
}
