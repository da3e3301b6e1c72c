import { lastCompletedOf } from '@ms-monitoring/core/lastCompleted';
import type { LastCompleted } from '@ms-monitoring/core/schedule';
import type { SessionStore } from './sessionStore';
import { SHELVES } from './storedRecord';
import type { Vault } from './vault';

const NAME = 'lastCompleted';

interface Cached {
  /** How many records were on each shelf. If that has changed, the cache is out of date. */
  covers: string;
  lastCompleted: LastCompleted;
}

/** What Home needs from the sessions, kept so that a launch does not read them all. */
export class LastCompletedCache {
  private stored?: Cached;

  constructor(
    private readonly vault: Vault,
    private readonly sessions: SessionStore,
  ) {}

  async open(): Promise<void> {
    this.stored = await this.vault.read<Cached>(NAME);
    if (this.stored?.covers !== this.covers()) await this.sessions.loadAll();
  }

  at(nowMs: number): LastCompleted {
    return lastCompletedOf(this.sessions.items(), nowMs, this.sessions.loaded ? {} : this.stored?.lastCompleted);
  }

  /** Never rejects: what was not saved is worked out again at the next launch. */
  async save(lastCompleted: LastCompleted): Promise<void> {
    const cached = { covers: this.covers(), lastCompleted };
    if (!this.sessions.loaded || JSON.stringify(cached) === JSON.stringify(this.stored)) return;
    this.stored = cached;
    await this.vault.exclusive(NAME, () => this.vault.write(NAME, cached)).catch(() => undefined);
  }

  private covers(): string {
    return SHELVES.map(this.sessions.count).join();
  }
}
