import { idsOn, recordName } from './storedRecord';
import type { Vault } from './vault';

/** A step may be cut short and run again, so it must be safe to repeat. */
type Migration = (vault: Vault) => Promise<void>;

async function toFormat2(vault: Vault): Promise<void> {
  await vault.rename('summary', 'lastCompleted');
  if (await vault.read('downloaded')) await vault.write('historyKnown', true);
  for (const id of idsOn('pending', await vault.names())) {
    const name = recordName('pending', id);
    const record = await vault.read<{ ticket?: { spell?: string } }>(name);
    if (!record?.ticket?.spell) continue;
    const { spell, ...ticket } = record.ticket;
    await vault.write(name, { ...record, ticket: { ...ticket, sharingPeriod: spell } });
  }
}

/** The first step takes format 1 to format 2, and so on. */
const MIGRATIONS: readonly Migration[] = [toFormat2];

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
