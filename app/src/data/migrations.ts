import type { Vault } from './vault';

/** A step may be cut short and run again, so it must be safe to repeat. */
export type Migration = (vault: Vault) => Promise<void>;

/** The first step takes format 1 to format 2, and so on. */
const MIGRATIONS: readonly Migration[] = [];

export function migrate(vault: Vault, migrations = MIGRATIONS): Promise<void> {
  const current = migrations.length + 1;
  return vault.exclusive('migrate', async () => {
    const found = await vault.readFormat();
    if (found === null) return vault.writeFormat(current);
    if (found > current) throw new Error(`The store has format ${found}, and this version reads up to ${current}.`);
    for (const [done, step] of migrations.slice(found - 1).entries()) {
      await step(vault);
      await vault.writeFormat(found + done + 1);
    }
  });
}
