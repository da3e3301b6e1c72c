import type { Account } from '@ms-monitoring/core/api/account';
import type { Device } from './device';
import { SHELVES } from './storedRecord';
import { Vault } from './vault';

export const ACCOUNT = 'account';

/** How many of a store's entries, of every kind, the server does not have. */
function onlyHereCount(names: string[]): number {
  const places = names.map((name) => name.split('/').slice(-2));
  const idsOn = (shelves: readonly string[]) =>
    new Set(places.flatMap(([shelf = '', id]) => (shelves.includes(shelf) ? [id] : [])));
  return idsOn(SHELVES).size - idsOn(['synced']).size;
}

/** The stores that earlier sign-ins have left on this device, and no more of each than tells it from another. */
export async function storesLeftBehind(device: Device) {
  const vaults = await Promise.all((await Vault.owners(device)).map((owner) => Vault.open(device, owner)));
  return Promise.all(
    vaults.map(async (vault) => ({
      vault,
      addressHint: (await vault.read<Account>(ACCOUNT))?.user.authSubject.replace(/^(.).*@(.).*$/u, '$1…@$2…'),
      onlyHereCount: onlyHereCount(await vault.names()),
    })),
  );
}
