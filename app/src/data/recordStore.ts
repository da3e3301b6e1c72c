import type { Local, Sharing } from './localSession';
import { Observable } from './observable';
import { idsOn, OPEN, recordName, SET_ASIDE, SHELVES } from './storedRecord';
import type { Entry, RecordKind, Shelf, StoredRecord } from './storedRecord';
import { StoredValue } from './storedValue';
import { UNREADABLE, type Vault } from './vault';

/** Small enough that a touch is never kept waiting behind one batch. */
const BATCH_SIZE = 100;

interface DownloadMark {
  cursor?: string;
  /** The version that read up to the cursor, and whether it had to leave something out. */
  appVersion?: string;
  isPartial?: boolean;
  /** Unreadable records that a full download has already failed to bring back. */
  unreadableCount: number;
}

/** A patient's entries of one kind, one record each. Pending ones are always in memory, the rest after `loadAll`. */
export class RecordStore<Item extends Entry = Entry> extends Observable {
  readonly downloaded: StoredValue<DownloadMark>;
  loaded = false;
  private shelfOf = new Map<string, Sharing>();
  private setAside = new Set<string>();
  private readonly records = new Map<string, StoredRecord<Item>>();
  private sorted?: Local<Item>[];
  private loading?: Promise<void>;

  constructor(
    protected readonly vault: Vault,
    readonly kind: RecordKind<Item>,
  ) {
    super();
    this.downloaded = new StoredValue<DownloadMark>(vault, `${kind.folder}downloaded`, { unreadableCount: 0 });
  }

  /** Catches up with the disk, which another tab may have changed. */
  scan(): Promise<void> {
    return this.exclusive(async () => {
      const names = await this.vault.names();
      const { folder } = this.kind;
      const shelved = SHELVES.flatMap((shelf) => idsOn(folder + shelf, names).map((id) => [id, shelf] as const));
      this.shelfOf = new Map(shelved);
      this.setAside = new Set(idsOn(folder + SET_ASIDE, names));
      const leftovers = shelved.filter(([id, shelf]) => shelf !== 'synced' && this.shelfOf.get(id) === 'synced');
      await this.vault.remove(leftovers.map(([id, shelf]) => this.nameOf(shelf, id)));
      await this.read(
        this.unread().filter(([id, shelf]) => this.loaded || shelf === 'pending' || this.records.has(id)),
      );
      this.notify();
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
  change(decide: () => StoredRecord<Item>[]): Promise<void> {
    return this.exclusive(async () => {
      const records = decide();
      if (records.length === 0) return;
      const stale = records.flatMap(({ item: { id, sharing } }) => {
        const before = this.shelfOf.get(id) ?? OPEN;
        return before === sharing ? [] : [this.nameOf(before, id)];
      });
      await this.vault.writeMany(
        records.map(({ item, ...rest }) => [this.nameOf(item.sharing, item.id), { ...this.pack(item), ...rest }]),
      );
      for (const record of records) this.remember(record);
      this.notify();
      // The new records are safe, and the next scan copes with old ones that stay behind.
      await this.vault.remove(stale).catch(() => undefined);
    });
  }

  forgetSynced(ids: string[]): Promise<void> {
    return this.exclusive(async () => {
      await this.vault.remove(ids.map((id) => this.nameOf('synced', id)));
      for (const id of ids) {
        this.records.delete(id);
        this.shelfOf.delete(id);
      }
      this.sorted = undefined;
      this.notify();
    });
  }

  has = (id: string): boolean => this.shelfOf.has(id);

  get = (id: string): StoredRecord<Item> | undefined => this.records.get(id);

  count = (shelf: Sharing): number => [...this.shelfOf.values()].filter((found) => found === shelf).length;

  /** Those that could not be read and have not come back from the server. */
  unreadableCount = (): number => [...this.setAside].filter((id) => !this.has(id)).length;

  /** Those in memory, in no order. */
  items = (): Local<Item>[] => [...this.records.values()].map(({ item }) => item);

  on = (shelf: Sharing): StoredRecord<Item>[] =>
    [...this.records.values()].filter(({ item }) => item.sharing === shelf);

  /** Oldest first, and the same array until one of them changes. Undefined until all are loaded. */
  all = (): Local<Item>[] | undefined => (this.loaded ? (this.sorted ??= this.oldestFirst(this.items())) : undefined);

  protected oldestFirst(items: Local<Item>[]): Local<Item>[] {
    return items
      .map((item) => ({ item, atMs: Date.parse(this.kind.datedAt(item)) }))
      .sort((a, b) => a.atMs - b.atMs)
      .map(({ item }) => item);
  }

  protected pack(item: Local<Item>): object {
    return item;
  }

  protected unpack(packed: object, _id: string): Local<Item> {
    return packed as Local<Item>;
  }

  protected remember(record: StoredRecord<Item>): void {
    const { id, sharing } = record.item;
    if (this.get(id)?.item !== record.item) this.sorted = undefined;
    this.records.set(id, record);
    this.shelfOf.set(id, sharing);
  }

  private nameOf(shelf: Shelf, id: string): string {
    return this.kind.folder + recordName(shelf, id);
  }

  private exclusive<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.vault.exclusive(`${this.kind.folder}records`, work);
  }

  private unread(): [string, Sharing][] {
    return [...this.shelfOf].filter(([id, shelf]) => this.get(id)?.item.sharing !== shelf);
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
    const names = wanted.map(([id, shelf]) => this.nameOf(shelf, id));
    const values = await this.vault.readMany<Omit<StoredRecord<Item>, 'item'>>(names);
    for (const [index, [id, shelf]] of wanted.entries()) {
      const value = values[index];
      if (value !== undefined && value !== UNREADABLE) {
        const { ticket, queuedUnder, ...packed } = value;
        this.remember({ item: this.unpack(packed, id), ticket, queuedUnder });
        continue;
      }
      this.shelfOf.delete(id);
      if (value === undefined) continue;
      this.setAside.add(id);
      await this.vault.rename(this.nameOf(shelf, id), this.nameOf(SET_ASIDE, id));
    }
    return !values.includes(undefined);
  }
}
