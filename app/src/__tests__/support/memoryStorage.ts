const ANDROID_LIMIT_BYTES = 6 * 1024 * 1024;

/** AsyncStorage in memory, with Android's size limit and switches for a full disk and a crash. */
export class MemoryStorage {
  readonly items = new Map<string, string>();
  full = false;
  /** After this many more changes the process counts as dead, and nothing reaches the disk. */
  changesUntilCrash = Infinity;
  recordsRead = 0;

  get bytes() {
    return [...this.items].reduce((total, [key, value]) => total + key.length + value.length, 0);
  }

  getAllKeys = async () => [...this.items.keys()];

  getItem = async (key: string) => {
    this.recordsRead += 1;
    return this.items.get(key) ?? null;
  };

  multiGet = (keys: readonly string[]) => Promise.all(keys.map(async (key) => [key, await this.getItem(key)] as const));

  setItem = (key: string, value: string) => this.multiSet([[key, value]]);

  // One entry at a time, as in a browser, where a batch is not atomic.
  multiSet = async (entries: [string, string][]) => {
    if (this.full || this.bytes > ANDROID_LIMIT_BYTES)
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    for (const [key, value] of entries) this.change(() => this.items.set(key, value));
  };

  removeItem = (key: string) => this.multiRemove([key]);

  multiRemove = async (keys: readonly string[]) => keys.forEach((key) => this.change(() => this.items.delete(key)));

  reset() {
    this.items.clear();
    Object.assign(this, { full: false, changesUntilCrash: Infinity, recordsRead: 0 });
  }

  private change(apply: () => void) {
    if (this.changesUntilCrash <= 0) throw new Error('The app has crashed.');
    this.changesUntilCrash -= 1;
    apply();
  }
}
