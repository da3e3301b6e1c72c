/** The part of AsyncStorage that the store uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** AES-256-GCM. Sealed text is the base64 of a 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  seal(text: string): Promise<string>;
  unseal(sealed: string): Promise<string>;
}

export interface Keyring {
  /** Makes a key only if the owner certainly has none. Rejects when the keychain cannot be read. */
  cipherFor(owner: string): Promise<Cipher>;
  destroy(owner: string): Promise<void>;
}

/** Holds one small secret. Rejects when it cannot be read, which is not the same as empty. */
export interface SecretSlot {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** Named locks that reach every browser tab, and end with the tab or process that holds them. */
export interface Locks {
  exclusive<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  isHeld(name: string): Promise<boolean>;
}

export interface Clock {
  nowMs(): number;
  /** Returns a function that cancels. */
  after(delayMs: number, run: () => void): () => void;
}

/** Everything that the store and sync need from a phone or browser, so that they also run in Node. */
export interface Device {
  storage: KeyValueStorage;
  keyring: Keyring;
  locks: Locks;
  clock: Clock;
  /** Survives a restart. */
  lastingToken: SecretSlot;
  /** Ends with the browser tab. Phones have none. */
  tabToken: SecretSlot | null;
  newId(): string;
  platform: 'ios' | 'android' | 'web';
  appVersion: string;
  model: string;
  timeZone(): string;
}

export const systemClock: Clock = {
  nowMs: () => Date.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};
