import { replaceEqualDeep } from '@tanstack/react-query';
import { Observable } from './observable';
import { UNREADABLE, type Vault } from './vault';

/** One record, mirrored in memory. A change starts from what is on disk, so it never undoes another tab's. */
export class StoredValue<Value> extends Observable {
  value: Value;

  constructor(
    private readonly vault: Vault,
    private readonly name: string,
    private readonly fallback: Value,
    private readonly ifUnreadable: Value = fallback,
  ) {
    super();
    this.value = fallback;
  }

  reload(): Promise<void> {
    return this.update((value) => value);
  }

  update(change: (value: Value) => Value): Promise<void> {
    return this.vault.exclusive(this.name, async () => {
      const [stored = this.fallback] = await this.vault.readMany<Value>([this.name]);
      const before = stored === UNREADABLE ? this.ifUnreadable : stored;
      const after = replaceEqualDeep(before, change(before));
      if (after !== before) await this.vault.write(this.name, after);
      const next = replaceEqualDeep(this.value, after);
      if (next === this.value) return;
      this.value = next;
      this.notify();
    });
  }
}
