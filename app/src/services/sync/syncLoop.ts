import type { Device } from '../../data/device';
import { installationId } from '../../data/installation';
import { MINUTE_MS, waitLeftMs } from './backOff';
import { downloadInstruments, downloadSchedule, downloadSessions } from './download';
import { uploadPending, type SyncParts } from './upload';

/** How often an app that is left open looks for schedule edits and other phones' results. */
const IDLE_PASS_MS = 15 * MINUTE_MS;

export interface PassOptions {
  download: boolean;
  ignoreBackOff: boolean;
}

/** Runs one pass at a time, across tabs too. Requests that arrive during a pass share the next one. */
export class SyncLoop {
  private next?: { options: PassOptions; done: Promise<void> };
  private cancelTimer?: () => void;
  private registered = false;
  private stopped = false;

  constructor(
    private readonly parts: SyncParts,
    private readonly device: Device,
  ) {}

  /** Never rejects: what failed stays pending and has its timer. */
  run(options: PassOptions): Promise<void> {
    if (this.next) {
      this.next.options.download ||= options.download;
      this.next.options.ignoreBackOff ||= options.ignoreBackOff;
      return this.next.done;
    }
    const shared = { ...options };
    const pass = this.between(() => {
      this.next = undefined;
      return this.pass(shared);
    });
    const done = pass.catch(() => undefined).then(() => this.setTimer());
    this.next = { options: shared, done };
    return done;
  }

  /** Runs work while no pass does. */
  between(work: () => Promise<void>): Promise<void> {
    return this.parts.store.vault.exclusive('sync', work);
  }

  stop(): void {
    this.stopped = true;
    this.cancelTimer?.();
  }

  private isOver(): boolean {
    return this.stopped || !this.parts.link.isSignedIn();
  }

  private async pass({ download, ignoreBackOff }: PassOptions): Promise<void> {
    const { parts } = this;
    if (this.isOver()) return;
    await parts.store.sessions.scan();
    await uploadPending(parts, ignoreBackOff);
    if (!download || this.isOver()) return;
    await Promise.allSettled([
      downloadSchedule(parts),
      downloadInstruments(parts),
      downloadSessions(parts),
      this.register(),
    ]);
  }

  private async register(): Promise<void> {
    const { platform } = this.device;
    if (this.registered || platform === 'web' || !this.parts.consent.inForce().monitoring) return;
    const body = { installationId: await installationId(this.device), platform };
    await this.parts.link.api('registerDevice', { body });
    this.registered = true;
  }

  private setTimer(): void {
    const { store, clock } = this.parts;
    this.cancelTimer?.();
    if (this.isOver()) return;
    const waitsMs = store.sessions.on('pending').map(({ ticket }) => (ticket ? waitLeftMs(ticket, clock.nowMs()) : 0));
    if (store.withdrawn.value.length > 0) waitsMs.push(MINUTE_MS);
    const soonestMs = waitsMs.reduce((a, b) => Math.min(a, b), IDLE_PASS_MS);
    // A back-off that could not be saved must not turn into a busy loop.
    const delayMs = soonestMs > 0 ? soonestMs : MINUTE_MS;
    this.cancelTimer = clock.after(delayMs, () => void this.run({ download: true, ignoreBackOff: false }));
  }
}
