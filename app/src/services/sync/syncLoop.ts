import { installationId } from '../../data/installation';
import { Observable } from '../../data/observable';
import { MINUTE_MS, waitLeftMs } from './backOff';
import { exchangeDetails } from './details';
import { downloadInstruments, downloadSchedule } from './download';
import { downloadRecords } from './downloadRecords';
import { offerRefusedAgain } from './offerAgain';
import type { SyncParts } from './parts';
import { uploadPending } from './upload';

/** How often an app that is left open makes a full pass, whatever the poll says. */
const IDLE_PASS_MS = 15 * MINUTE_MS;
/** A new device can show little until it has the history, so it soon tries again. */
const FIRST_DOWNLOAD_WAITS_MS = [2000, 5000, 15_000, 30_000];

interface PassOptions {
  download: boolean;
  ignoreBackOff: boolean;
}

/** Runs one pass at a time, across tabs too. Requests that arrive during a pass share the next one. */
export class SyncLoop extends Observable {
  /** Passes that should have brought a new device its history, and did not. */
  failedFirstDownloads = 0;
  private next?: { options: PassOptions; done: Promise<boolean> };
  private cancelTimer?: () => void;
  private registered = false;
  private stopped = false;

  constructor(private readonly parts: SyncParts) {
    super();
  }

  /** Resolves to whether all was downloaded. Never rejects: what failed stays pending and has its timer. */
  run(options: PassOptions): Promise<boolean> {
    if (this.next) {
      this.next.options.download ||= options.download;
      this.next.options.ignoreBackOff ||= options.ignoreBackOff;
      return this.next.done;
    }
    const shared = { ...options };
    const pass = this.whileNoPassRuns(() => {
      this.next = undefined;
      return this.pass(shared).finally(() => this.afterPass(shared));
    });
    const done = pass.catch(() => false);
    this.next = { options: shared, done };
    return done;
  }

  whileNoPassRuns<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.parts.store.vault.exclusive('sync', work);
  }

  stop(): void {
    this.stopped = true;
    this.cancelTimer?.();
  }

  private isOver(): boolean {
    return this.stopped || !this.parts.link.isSignedIn();
  }

  private async pass({ download, ignoreBackOff }: PassOptions): Promise<boolean> {
    const { parts } = this;
    if (this.isOver()) return false;
    const { sessions, everyKind, historyKnown } = parts.store;
    await Promise.all(everyKind.map((records) => records.scan()));
    await uploadPending(parts, ignoreBackOff);
    if (!download || this.isOver()) return false;
    const history = [downloadSchedule(parts), downloadRecords(parts, sessions)];
    const outcomes = await Promise.allSettled([
      ...history,
      Promise.all(history).then(() => historyKnown.update(() => true)),
      ...everyKind.filter((records) => records !== sessions).map((records) => downloadRecords(parts, records)),
      downloadInstruments(parts),
      exchangeDetails(parts),
      Promise.allSettled([offerRefusedAgain(parts), this.register()]),
    ]);
    return outcomes.every(({ status }) => status === 'fulfilled');
  }

  private async register(): Promise<void> {
    const { device } = this.parts;
    const { platform } = device;
    if (this.registered || platform === 'web' || !this.parts.consent.inForce().monitoring) return;
    const body = { installationId: await installationId(device), platform };
    await this.parts.link.api('registerDevice', { body });
    this.registered = true;
  }

  private afterPass({ download }: PassOptions): void {
    if (this.parts.store.historyKnown.value) this.failedFirstDownloads = 0;
    else if (download) this.failedFirstDownloads += 1;
    this.notify();
    this.setTimer();
  }

  private setTimer(): void {
    const { store, consent } = this.parts;
    const { clock } = this.parts.device;
    this.cancelTimer?.();
    if (this.isOver()) return;
    const waitsMs = store.everyKind
      .flatMap((records) => records.on('pending'))
      .map(({ ticket }) => (ticket ? waitLeftMs(ticket, clock.nowMs()) : 0));
    if (consent.untold().length > 0) waitsMs.push(MINUTE_MS);
    if (this.failedFirstDownloads > 0)
      waitsMs.push(FIRST_DOWNLOAD_WAITS_MS[this.failedFirstDownloads - 1] ?? MINUTE_MS);
    const soonestMs = waitsMs.reduce((a, b) => Math.min(a, b), IDLE_PASS_MS);
    // A back-off that could not be saved must not turn into a busy loop.
    const delayMs = soonestMs > 0 ? soonestMs : MINUTE_MS;
    this.cancelTimer = clock.after(delayMs, () => void this.run({ download: true, ignoreBackOff: false }));
  }
}
