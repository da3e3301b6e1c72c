import type { Cipher, Device } from './device';

export const UNREADABLE = Symbol('unreadable');
const FORMAT = 'format';

const prefixOf = (userId: string) => `ms/${userId}/`;

/** One user's encrypted records. Each is JSON under a name, sealed with that user's own key. */
export class Vault {
  private wiped = false;

  private constructor(
    private readonly device: Device,
    readonly userId: string,
    private readonly cipher: Cipher,
  ) {}

  static async open(device: Device, userId: string): Promise<Vault> {
    return new Vault(device, userId, await device.keyring.cipherFor(userId));
  }

  /** The users who have a store on this device. */
  static async owners(device: Device): Promise<string[]> {
    const keys = await device.storage.getAllKeys();
    return [...new Set(keys.flatMap((key) => /^ms\/([\da-f-]{36})\//.exec(key)?.[1] ?? []))];
  }

  async names(): Promise<string[]> {
    const prefix = prefixOf(this.userId);
    const keys = await this.device.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  /** In the order asked, with undefined for an absent record. A record that unseals is ours, so its shape is trusted. */
  async readMany<Value>(names: readonly string[]): Promise<(Value | typeof UNREADABLE | undefined)[]> {
    if (names.length === 0) return [];
    const keys = names.map(this.keyOf);
    const stored = new Map(await this.device.storage.multiGet(keys));
    return Promise.all(keys.map((key) => this.unseal<Value>(stored.get(key))));
  }

  /** For records that can be fetched or worked out again: an unreadable one counts as absent. */
  async read<Value>(name: string): Promise<Value | undefined> {
    const [value] = await this.readMany<Value>([name]);
    return value === UNREADABLE ? undefined : value;
  }

  async writeMany(records: readonly (readonly [name: string, value: unknown])[]): Promise<void> {
    const entries = await Promise.all(
      records.map(async ([name, value]): Promise<[string, string]> => {
        return [this.keyOf(name), await this.cipher.seal(JSON.stringify(value))];
      }),
    );
    await this.put(entries);
  }

  write(name: string, value: unknown): Promise<void> {
    return this.writeMany([[name, value]]);
  }

  async remove(names: readonly string[]): Promise<void> {
    if (names.length > 0) await this.device.storage.multiRemove(names.map(this.keyOf));
  }

  /** Moves a record's bytes without unsealing them. */
  async rename(from: string, to: string): Promise<void> {
    const sealed = await this.device.storage.getItem(this.keyOf(from));
    if (sealed === null) return;
    await this.put([[this.keyOf(to), sealed]]);
    await this.remove([from]);
  }

  /** The format version is not sealed, so that a later release can change the cipher too. */
  async readFormat(): Promise<number | null> {
    const format = Number(await this.device.storage.getItem(this.keyOf(FORMAT)));
    return format > 0 ? format : null;
  }

  writeFormat(format: number): Promise<void> {
    return this.put([[this.keyOf(FORMAT), String(format)]]);
  }

  exclusive<Result>(lock: string, work: () => Promise<Result>): Promise<Result> {
    return this.device.locks.exclusive(this.keyOf(lock), work);
  }

  isHeld(lock: string): Promise<boolean> {
    return this.device.locks.isHeld(this.keyOf(lock));
  }

  /** Destroys the key too, so that whatever the storage engine leaves on disk cannot be read. */
  async wipe(): Promise<void> {
    this.wiped = true;
    await this.device.keyring.destroy(this.userId);
    await this.remove(await this.names());
  }

  private readonly keyOf = (name: string) => prefixOf(this.userId) + name;

  private async put(entries: [string, string][]): Promise<void> {
    if (this.wiped) throw new Error('This store has been wiped.');
    if (entries.length > 0) await this.device.storage.multiSet(entries);
  }

  private async unseal<Value>(sealed: string | null | undefined): Promise<Value | typeof UNREADABLE | undefined> {
    if (sealed == null) return undefined;
    try {
      return JSON.parse(await this.cipher.unseal(sealed)) as Value;
    } catch {
      return UNREADABLE;
    }
  }
}
