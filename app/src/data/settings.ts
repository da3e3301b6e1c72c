import type { z } from 'zod';
import { Observable } from './observable';
import { idsOn } from './storedRecord';
import type { Vault } from './vault';

const SHELF = 'setting';

export interface Setting<Value> {
  name: string;
  schema: z.ZodType<Value>;
  fallback: Value;
}

/** A value kept for one user on one device. It must survive JSON; one that no longer fits reads as the fallback. */
export function defineSetting<Value>(name: string, schema: z.ZodType<Value>, fallback: NoInfer<Value>): Setting<Value> {
  return { name, schema, fallback };
}

export class SettingStore extends Observable {
  private readonly stored = new Map<string, unknown>();
  private readonly checked = new Map<string, unknown>();

  constructor(private readonly vault: Vault) {
    super();
  }

  async open(recordNames: readonly string[]): Promise<void> {
    const names = idsOn(SHELF, recordNames);
    const values = await this.vault.readMany(names.map((name) => `${SHELF}/${name}`));
    names.forEach((name, index) => this.stored.set(name, values[index]));
  }

  get<Value>({ name, schema, fallback }: Setting<Value>): Value {
    if (!this.stored.has(name)) return fallback;
    if (!this.checked.has(name)) {
      const parsed = schema.safeParse(this.stored.get(name));
      this.checked.set(name, parsed.success ? parsed.data : fallback);
    }
    return this.checked.get(name) as Value;
  }

  /** Takes in what another tab has saved. */
  reload({ name }: Setting<unknown>): Promise<void> {
    return this.vault.exclusive(SHELF, async () => {
      const value = await this.vault.read(`${SHELF}/${name}`);
      if (value === undefined || JSON.stringify(value) === JSON.stringify(this.stored.get(name))) return;
      this.stored.set(name, value);
      this.checked.delete(name);
      this.notify();
    });
  }

  async save<Value>({ name, schema }: Setting<Value>, value: Value): Promise<void> {
    const valid = schema.parse(value);
    await this.vault.exclusive(SHELF, () => this.vault.write(`${SHELF}/${name}`, valid));
    this.stored.set(name, valid);
    this.checked.set(name, valid);
    this.notify();
  }

  /** Every readable setting by name, for the export. */
  all(): Record<string, unknown> {
    return Object.fromEntries([...this.stored].filter(([, value]) => typeof value !== 'symbol'));
  }
}
