import { TAB_TOKEN_KEY } from '@ms-monitoring/core/api/web';
import { createStore, del, get, set } from 'idb-keyval';
import type { Device, Keyring, Locks, SecretSlot } from '../../data/device';
import { generateWebKey, webCipher } from '../../data/webCipher';

const TOKEN = 'ms/token';

const locks: Locks = {
  exclusive: async (name, work) => await navigator.locks.request(name, work),
  isHeld: async (name) => await navigator.locks.request(name, { ifAvailable: true }, (lock) => lock === null),
};

const keys = createStore('ms-monitoring', 'keys');

const keyring: Keyring = {
  cipherFor: (owner) =>
    locks.exclusive('ms/keys', async () => {
      const stored = await get<CryptoKey>(owner, keys);
      if (stored) return webCipher(stored);
      const key = await generateWebKey();
      await set(owner, key, keys);
      return webCipher(key);
    }),
  destroy: (owner) => del(owner, keys),
};

const lastingToken: SecretSlot = {
  async read() {
    const sealed = localStorage.getItem(TOKEN);
    // A token whose key the browser has cleared is gone for good.
    return sealed && (await keyring.cipherFor(TOKEN)).unseal(sealed).catch(() => null);
  },
  write: async (secret) => localStorage.setItem(TOKEN, await (await keyring.cipherFor(TOKEN)).seal(secret)),
  clear: async () => localStorage.removeItem(TOKEN),
};

const tabToken: SecretSlot = {
  read: async () => sessionStorage.getItem(TAB_TOKEN_KEY),
  write: async (secret) => sessionStorage.setItem(TAB_TOKEN_KEY, secret),
  clear: async () => sessionStorage.removeItem(TAB_TOKEN_KEY),
};

export function createSecrets(): Pick<Device, 'keyring' | 'lastingToken' | 'tabToken' | 'locks'> {
  return { locks, keyring, lastingToken, tabToken };
}
