import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { fromBase64 } from '../../data/base64';
import type { Cipher, Device, SecretSlot } from '../../data/device';
import { createProcessLocks } from '../../data/processLocks';

// Readable while the screen is locked, and never copied to a backup or another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const NONCE_AND_TAG_BYTES = 12 + 16;

const slot = (name: string): SecretSlot => ({
  read: () => SecureStore.getItemAsync(name, OPTIONS),
  write: (secret) => SecureStore.setItemAsync(name, secret, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(name, OPTIONS),
});

const keySlot = (owner: string) => slot(`ms.key.${owner}`);

async function keyOf(owner: string): Promise<AESEncryptionKey> {
  const stored = await keySlot(owner).read();
  if (stored) return AESEncryptionKey.import(stored, 'hex');
  const key = await AESEncryptionKey.generate();
  await keySlot(owner).write(await key.encoded('hex'));
  return key;
}

const cipherWith = (key: AESEncryptionKey): Cipher => ({
  seal: async (text) => (await aesEncryptAsync(new TextEncoder().encode(text), key)).combined('base64'),
  async unseal(sealed) {
    // Android's fromCombined takes bytes only, whatever its types say.
    const bytes = fromBase64(sealed);
    const opened = await aesDecryptAsync(AESSealedData.fromCombined(bytes), key);
    // Android 7 to 8.1 add zeros to the end.
    return new TextDecoder().decode(opened.subarray(0, bytes.length - NONCE_AND_TAG_BYTES));
  },
});

export function createSecrets(): Pick<Device, 'keyring' | 'lastingToken' | 'tabToken' | 'locks'> {
  const locks = createProcessLocks();
  return {
    locks,
    keyring: {
      cipherFor: (owner) => locks.exclusive('ms/keys', async () => cipherWith(await keyOf(owner))),
      destroy: (owner) => keySlot(owner).clear(),
    },
    lastingToken: slot('ms.token'),
    tabToken: null,
  };
}
