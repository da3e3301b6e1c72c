import { createCipheriv, createDecipheriv, randomBytes, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import type { UserRow } from '../account/account';

// A receipt holds the new address under a key made from the account as it was: its old address and the millisecond
// of its making. Every backup has those, and no receipt does. The server's secret would not do, as a restore renews it.

const CIPHER = 'aes-256-gcm';
const derive = promisify<string, Buffer, number, Buffer>(scrypt);
const keyOf = ({ authSubject, createdAt }: UserRow, nonce: Buffer) =>
  derive(`${authSubject} ${createdAt.getTime()}`, nonce, 32);

/** Padded, so that its length says nothing. */
export async function sealAddress(before: UserRow, address: string): Promise<string> {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, await keyOf(before, nonce), nonce);
  const parts = [nonce, cipher.update(address.padEnd(254)), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64url');
}

/** Undefined unless the account has the address that it had at the sealing. */
export async function unsealAddress(before: UserRow, sealed: string): Promise<string | undefined> {
  const bytes = Buffer.from(sealed, 'base64url');
  const nonce = bytes.subarray(0, 12);
  const key = await keyOf(before, nonce);
  try {
    const decipher = createDecipheriv(CIPHER, key, nonce).setAuthTag(bytes.subarray(-16));
    return String(Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()])).trim();
  } catch {
    return undefined;
  }
}
