import { MAX_DEVICE_PROOFS } from '@ms-monitoring/core/api/subjects/signIn';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '../api';

// The server gives a device that has signed in before its own allowance of codes and tries. The proofs of that name
// nobody and open nothing, so they outlast a sign-out. Signing in works without them.

const KEY = 'ms/device-proofs';

async function readDeviceProofs(): Promise<string[]> {
  const stored = await AsyncStorage.getItem(KEY).catch(() => null);
  return (stored?.match(/[\w.-]{1,100}/g) ?? []).slice(0, MAX_DEVICE_PROOFS);
}

export const requestCode = async (email: string) =>
  api('requestCode', { body: { email, deviceProofs: await readDeviceProofs() } });

export async function withDeviceProofs<Reply extends { deviceProof?: string }>(
  signIn: (deviceProofs: string[]) => Promise<Reply>,
): Promise<Reply> {
  const held = await readDeviceProofs();
  const reply = await signIn(held);
  const latestFirst = new Set([reply.deviceProof, ...held]);
  await AsyncStorage.setItem(KEY, [...latestFirst].join(' ')).catch(() => undefined);
  return reply;
}
