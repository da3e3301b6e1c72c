import { DAY_MS } from '@ms-monitoring/core/calendar';
import type { Device } from '../../data/device';
import { Observable } from '../../data/observable';

export const IDLE_MINUTES = 15;
const LOCK_MS = IDLE_MINUTES * 60_000;
const WARNING_MS = LOCK_MS - 60_000;
const TICK_MS = 1000;
/** A clock that is put back further than this can no longer say how long it has been. */
const CLOCK_SLIP_MS = 60_000;
const PREFIX = 'ms/active/';

/** `checking`: it may be locked, and the stored time will tell. */
export type IdleState = 'checking' | 'active' | 'warning' | 'locked';

/**
 * How long one sign-in has gone without a touch or a key. It goes by the wall clock, as timers stand still while a
 * laptop sleeps. The time is stored, so it outlasts a reload and is shared by the tabs that hold this sign-in.
 */
export class IdleWatch extends Observable {
  state: IdleState = 'checking';
  private activeMs?: number;
  private readonly key: string;

  constructor(
    private readonly device: Pick<Device, 'clock' | 'storage'>,
    signInId: string,
  ) {
    super();
    this.key = PREFIX + signInId;
  }

  /** Returns a function that stops it. */
  start(): () => void {
    let cancel: () => void;
    const tick = () => {
      cancel = this.device.clock.after(TICK_MS, tick);
      void this.check();
    };
    tick();
    this.forgetOldSignIns().catch(() => undefined);
    return () => cancel();
  }

  /** Once the warning is up, only its answer counts. */
  readonly noteActivity = (): void => this.renewIf('active');

  readonly stay = (): void => this.renewIf('warning');

  readonly check = async (): Promise<void> => {
    if (this.state === 'locked') return;
    if (this.due() !== 'active') {
      if (this.due() === 'locked') this.show('checking');
      const stored = Number(await this.device.storage.getItem(this.key).catch(() => null));
      this.activeMs = Math.max(this.activeMs ?? 0, stored || 0);
      if (this.activeMs === 0) this.renew();
    }
    this.show(this.due());
  };

  private due(): IdleState {
    if (this.activeMs === undefined) return 'checking';
    const idleMs = this.device.clock.nowMs() - this.activeMs;
    if (this.state === 'locked' || idleMs >= LOCK_MS || idleMs < -CLOCK_SLIP_MS) return 'locked';
    return idleMs >= WARNING_MS ? 'warning' : 'active';
  }

  /** The key that wakes a laptop can come before the first tick, and must not count. */
  private renewIf(due: IdleState): void {
    if (this.due() === due) this.renew();
    void this.check();
  }

  private renew(): void {
    const nowMs = this.device.clock.nowMs();
    if (Math.abs(nowMs - (this.activeMs ?? 0)) < TICK_MS) return;
    this.activeMs = nowMs;
    this.device.storage.setItem(this.key, String(nowMs)).catch(() => undefined);
  }

  /** Their tokens have expired by now. */
  private async forgetOldSignIns(): Promise<void> {
    const { storage, clock } = this.device;
    const others = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX) && key !== this.key);
    for (const key of others) {
      if (clock.nowMs() - Number(await storage.getItem(key)) > DAY_MS) await storage.multiRemove([key]);
    }
  }

  private show(state: IdleState): void {
    if (state === this.state) return;
    this.state = state;
    this.notify();
  }
}
