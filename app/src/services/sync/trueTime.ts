import { DAY_MS } from '@ms-monitoring/core/calendar';
import { bestKnownMs, CLOCK_TOLERANCE_MS, redated } from '@ms-monitoring/core/session/clock';
import type { Session } from '@ms-monitoring/core/session/schema';
import type { Clock } from '../../data/device';
import type { PatientStore } from '../../data/patientStore';
import type { PatientLink } from '../auth/types';

/** The phone's clock, corrected by what the server's replies have shown of it. */
export class TrueTime {
  constructor(
    private readonly link: PatientLink,
    private readonly store: PatientStore,
    private readonly clock: Clock,
  ) {}

  /** What to add to the phone's clock, as far as is known. */
  offsetMs(): number {
    const { reading } = this.store.clockCheck.value;
    if (!reading) return 0;
    const { offsetMs, serverMs } = reading;
    const nowMs = this.clock.nowMs() + CLOCK_TOLERANCE_MS;
    const wasPutBack = nowMs < serverMs - offsetMs;
    // A clock that was only a little slow gets past that moment just by running on.
    const hasCaughtUp = offsetMs > 7 * DAY_MS && nowMs >= serverMs;
    return wasPutBack || hasCaughtUp ? 0 : offsetMs;
  }

  /** Whether the latest reply shows that the clock has been changed since the last `settle`. */
  isOutdated(): boolean {
    const reading = this.link.server.clockReading;
    return reading !== undefined && Math.abs(reading.offsetMs - this.offsetMs()) > CLOCK_TOLERANCE_MS;
  }

  /** Dates a new session by what is known now, and notes it for the next `settle`. */
  async date(session: Session): Promise<Session> {
    const shown = { endedMs: Date.parse(session.endedAt), savedMs: this.clock.nowMs() };
    await this.store.clockCheck.update((check) => ({
      ...check,
      unsettled: { ...check.unsettled, [session.id]: shown },
    }));
    return redated(session, shown.endedMs + this.offsetMs());
  }

  /**
   * Run after a reply and before any upload. An unsettled session was saved between that reply and the one before, and
   * has not left the phone, so if the clock said otherwise its date can still be put right.
   */
  async settle(): Promise<void> {
    const { sessions, clockCheck } = this.store;
    const reading = this.link.server.clockReading;
    await clockCheck.reload();
    const { reading: before, unsettled } = clockCheck.value;
    const toMs = reading?.serverMs ?? Infinity;
    const sinceMs = before?.serverMs ?? Date.parse(this.link.account().user.createdAt);
    // The server's own clock may have been put back.
    const window = { fromMs: sinceMs <= toMs ? sinceMs : -Infinity, toMs };
    if (Object.keys(unsettled).some((id) => !sessions.get(id))) await sessions.loadAll();
    await sessions.change(() =>
      Object.entries(unsettled).flatMap(([id, { endedMs, savedMs }]) => {
        const record = sessions.get(id);
        if (!reading || !record || record.item.sharing === 'synced') return [];
        const offsetsMs = [Date.parse(record.item.endedAt) - endedMs, reading.offsetMs, 0];
        const guessesMs = offsetsMs.map((offsetMs) => savedMs + offsetMs);
        const item = redated(record.item, endedMs + bestKnownMs(guessesMs, window) - savedMs, endedMs);
        return item === record.item ? [] : [{ ...record, item }];
      }),
    );
    const settled = clockCheck.update((check) => ({
      reading: reading ?? before,
      unsettled: Object.fromEntries(Object.entries(check.unsettled).filter(([id]) => !(id in unsettled))),
    }));
    // A full disk must not keep results from the server, and their dates will lie in the next window too.
    await settled.catch(() => undefined);
  }
}
