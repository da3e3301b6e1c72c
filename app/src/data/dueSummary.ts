import { DAY_MS } from '@ms-monitoring/core/calendar';
import { countsAsDoneAt, type LastCompleted } from '@ms-monitoring/core/schedule';
import { SHELVES } from './sessionRecord';
import type { SessionStore } from './sessionStore';
import type { Vault } from './vault';

const NAME = 'summary';

interface Summary {
  /** How many records were on each shelf. If that has changed, the summary is out of date. */
  covers: string;
  lastCompleted: LastCompleted;
}

/** What Home needs from the sessions, kept so that a launch does not read them all. */
export class DueSummary {
  private stored?: Summary;

  constructor(
    private readonly vault: Vault,
    private readonly sessions: SessionStore,
  ) {}

  async open(): Promise<void> {
    this.stored = await this.vault.read<Summary>(NAME);
    if (this.stored?.covers !== this.covers()) await this.sessions.loadAll();
  }

  lastCompleted(nowMs: number): LastCompleted {
    const latest: LastCompleted = this.sessions.loaded ? {} : { ...this.stored?.lastCompleted };
    for (const { session } of this.sessions.inMemory()) {
      if (session.status !== 'completed') continue;
      const doneAt = countsAsDoneAt(session);
      const doneAtMs = Date.parse(doneAt);
      const known = latest[session.taskType];
      // One dated by a clock that ran far ahead would otherwise count as done today, every day.
      if (doneAtMs <= nowMs + DAY_MS && (!known || doneAtMs > Date.parse(known))) latest[session.taskType] = doneAt;
    }
    return latest;
  }

  /** Never rejects: a summary that was not saved is worked out again at the next launch. */
  async save(lastCompleted: LastCompleted): Promise<void> {
    const summary = { covers: this.covers(), lastCompleted };
    if (!this.sessions.loaded || JSON.stringify(summary) === JSON.stringify(this.stored)) return;
    this.stored = summary;
    await this.vault.exclusive(NAME, () => this.vault.write(NAME, summary)).catch(() => undefined);
  }

  private covers(): string {
    return SHELVES.map(this.sessions.count).join();
  }
}
