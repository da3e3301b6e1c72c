import type { TaskType } from '@ms-monitoring/core/tasks';
import type { LocalSession, Sharing } from './localSession';
import { Observable } from './observable';
import { idsOn, OPEN, pack, recordName, SET_ASIDE, SHELVES, unpack } from './sessionRecord';
import type { PackedRecord, SessionRecord } from './sessionRecord';
import { UNREADABLE, type Vault } from './vault';

/** Small enough that a touch is never kept waiting behind one batch. */
const BATCH_SIZE = 100;

const oldestFirst = (sessions: LocalSession[]) =>
  sessions
    .map((session) => ({ session, startedAtMs: Date.parse(session.startedAt) }))
    .sort((a, b) => a.startedAtMs - b.startedAtMs)
    .map(({ session }) => session);

/** A patient's finished sessions, one record each. Pending ones are always in memory, the rest after `loadAll`. */
export class SessionStore extends Observable {
  private shelfOf = new Map<string, Sharing>();
  private setAside = new Set<string>();
  private readonly records = new Map<string, SessionRecord>();
  private readonly byTask = new Map<TaskType, LocalSession[]>();
  private loading?: Promise<void>;
  loaded = false;

  constructor(private readonly vault: Vault) {
    super();
  }

  /** Catches up with the disk, which another tab may have changed. Returns the names of all records. */
  scan(): Promise<string[]> {
    return this.exclusive(async () => {
      const names = await this.vault.names();
      const shelved = SHELVES.flatMap((shelf) => idsOn(shelf, names).map((id) => [id, shelf] as const));
      this.shelfOf = new Map(shelved);
      this.setAside = new Set(idsOn(SET_ASIDE, names));
      const leftovers = shelved.filter(([id, shelf]) => shelf !== 'synced' && this.shelfOf.get(id) === 'synced');
      await this.vault.remove(leftovers.map(([id, shelf]) => recordName(shelf, id)));
      await this.read(
        this.unread().filter(([id, shelf]) => this.loaded || shelf === 'pending' || this.records.has(id)),
      );
      this.notify();
      return names;
    });
  }

  loadAll(): Promise<void> {
    this.loading ??= this.readInBatches().catch((error: unknown) => {
      this.loading = undefined;
      throw error;
    });
    return this.loading;
  }

  /** Decides and writes under one lock, so that nothing changes in between. */
  change(decide: () => SessionRecord[] | Promise<SessionRecord[]>): Promise<void> {
    return this.exclusive(async () => {
      const records = await decide();
      if (records.length === 0) return;
      const stale = records.flatMap(({ session: { id, sharing } }) => {
        const before = this.shelfOf.get(id) ?? OPEN;
        return before === sharing ? [] : [recordName(before, id)];
      });
      await this.vault.writeMany(
        records.map((record) => [recordName(record.session.sharing, record.session.id), pack(record)]),
      );
      for (const record of records) this.remember(record);
      this.notify();
      // The new records are safe, and the next scan copes with old ones that stay behind.
      await this.vault.remove(stale).catch(() => undefined);
    });
  }

  has = (id: string): boolean => this.shelfOf.has(id);

  get = (id: string): SessionRecord | undefined => this.records.get(id);

  count = (shelf: Sharing): number => [...this.shelfOf.values()].filter((found) => found === shelf).length;

  /** Those that could not be read and have not come back from the server. */
  unreadableCount = (): number => [...this.setAside].filter((id) => !this.has(id)).length;

  inMemory = (): SessionRecord[] => [...this.records.values()];

  on = (shelf: Sharing): SessionRecord[] => this.inMemory().filter(({ session }) => session.sharing === shelf);

  /** Oldest first, and the same array until one of its sessions changes. */
  sessionsOf(taskType: TaskType): LocalSession[] | undefined {
    if (!this.loaded) return undefined;
    if (!this.byTask.has(taskType)) {
      const sessions = this.inMemory().map(({ session }) => session);
      this.byTask.set(taskType, oldestFirst(sessions.filter((session) => session.taskType === taskType)));
    }
    return this.byTask.get(taskType);
  }

  private exclusive<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.vault.exclusive('sessions', work);
  }

  private unread(): [string, Sharing][] {
    return [...this.shelfOf].filter(([id, shelf]) => this.records.get(id)?.session.sharing !== shelf);
  }

  private remember(record: SessionRecord): void {
    const { id, sharing, taskType } = record.session;
    if (this.records.get(id)?.session !== record.session) this.byTask.delete(taskType);
    this.records.set(id, record);
    this.shelfOf.set(id, sharing);
  }

  private async readInBatches(): Promise<void> {
    while (!this.loaded) {
      const complete = await this.exclusive(async () => {
        const unread = this.unread();
        const found = await this.read(unread.slice(0, BATCH_SIZE));
        this.loaded = found && unread.length <= BATCH_SIZE;
        return found;
      });
      if (!complete) await this.scan();
    }
    this.notify();
  }

  /** False if another tab has moved one of them. */
  private async read(wanted: [string, Sharing][]): Promise<boolean> {
    const values = await this.vault.readMany<PackedRecord>(wanted.map(([id, shelf]) => recordName(shelf, id)));
    for (const [index, [id, shelf]] of wanted.entries()) {
      const value = values[index];
      if (value !== undefined && value !== UNREADABLE) {
        this.remember(unpack(value, id, this.vault.userId));
        continue;
      }
      this.shelfOf.delete(id);
      if (value === undefined) continue;
      this.setAside.add(id);
      await this.vault.rename(recordName(shelf, id), recordName(SET_ASIDE, id));
    }
    return !values.includes(undefined);
  }
}
