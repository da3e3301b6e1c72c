import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { MemoryStorage } from './memoryStorage';

export const storage = new MemoryStorage();

export const keychain = { items: new Map<string, string>(), locked: false };

function unlocked(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  if (keychain.locked) throw new Error('User interaction is not allowed.');
  return keychain.items;
}

export const secureStoreModule = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key) => unlocked(key).get(key) ?? null,
  setItemAsync: async (key, value) => void unlocked(key).set(key, value),
  deleteItemAsync: async (key) => void unlocked(key).delete(key),
};

const aesKey = (bytes: Buffer) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });

export const cryptoModule = {
  randomUUID,
  getRandomValues: (array) => crypto.getRandomValues(array),
  AESEncryptionKey: {
    generate: async () => aesKey(randomBytes(32)),
    import: async (text, encoding) => aesKey(Buffer.from(text, encoding)),
  },
  AESSealedData: {
    fromCombined(combined) {
      if (typeof combined === 'string' && Platform.OS === 'android') throw new Error('Cannot convert to a ByteArray.');
      return Buffer.from(combined, 'base64');
    },
  },
  async aesEncryptAsync(plain, key) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce);
    const sealed = Buffer.concat([
      nonce,
      cipher.update(Buffer.from(plain, 'base64')),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
    return { combined: async (encoding) => (encoding === 'base64' ? sealed.toString('base64') : sealed) };
  },
  async aesDecryptAsync(sealed: Buffer, key) {
    const decipher = createDecipheriv('aes-256-gcm', key.bytes, sealed.subarray(0, 12)).setAuthTag(
      sealed.subarray(-16),
    );
    // The whole output buffer comes back, which Android 7 to 8.1 make longer by the tag.
    const unused = Buffer.alloc(Platform.OS === 'android' ? 16 : 0);
    return Uint8Array.from(Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final(), unused]));
  },
};

const networkListeners = new Set<(state) => void>();

export const network = {
  online: true,
  /** Whether netinfo would have asked a Google address for a sign of life. */
  probed: false,
  /** As on a phone, one change is reported more than once. */
  setOnline(online: boolean) {
    network.online = online;
    for (const listener of [...networkListeners, ...networkListeners]) listener({ isConnected: online });
  },
};

let mayProbe = () => true;

export const netInfoModule = {
  configure: ({ reachabilityShouldRun = () => true }) => void (mayProbe = reachabilityShouldRun),
  addEventListener(listener) {
    network.probed ||= mayProbe();
    networkListeners.add(listener);
    listener({ isConnected: network.online });
    return () => void networkListeners.delete(listener);
  },
};

/** Files on the phone by URI, and what the share sheet has been handed. */
export const files = { onDisk: new Map<string, string>(), shared: [] as { uri; mimeType; text }[], shareFails: false };

const folders = new Set<string>();
const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

class Directory {
  uri: string;
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get exists() {
    return folders.has(this.uri);
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('The directory already exists.');
    folders.add(this.uri);
  }
  delete() {
    if (!folders.delete(this.uri)) throw new Error('The directory does not exist.');
    for (const uri of files.onDisk.keys()) if (uri.startsWith(`${this.uri}/`)) files.onDisk.delete(uri);
  }
}

class File {
  uri: string;
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get exists() {
    return files.onDisk.has(this.uri);
  }
  move(destination: File) {
    destination.write(files.onDisk.get(this.uri));
    this.delete();
  }
  write(text: string) {
    files.onDisk.set(this.uri, text);
  }
  delete() {
    if (!files.onDisk.delete(this.uri)) throw new Error('The file does not exist.');
  }
}

export const fileSystemModule = { Directory, File, Paths: { cache: new Directory('file:///cache') } };

export const sharingModule = {
  async shareAsync(uri, { mimeType }) {
    if (files.shareFails || !files.onDisk.has(uri)) throw new Error('The file could not be shared.');
    files.shared.push({ uri, mimeType, text: files.onDisk.get(uri) });
  },
};

export const printModule = {
  async printToFileAsync({ html }) {
    const uri = 'file:///cache/Print/printed.pdf';
    files.onDisk.set(uri, html);
    return { uri };
  },
};

export function resetDevice() {
  storage.reset();
  folders.clear();
  Object.assign(keychain, { items: new Map(), locked: false });
  Object.assign(network, { online: true, probed: false });
  Object.assign(files, { onDisk: new Map(), shared: [], shareFails: false });
}
