import type { SignedIn } from '@ms-monitoring/core/api/account';
import type * as Passkeys from 'react-native-passkeys';
import { AppReplaced, loadScript } from '../../utils/script';
import { api } from '../api';
import { withDeviceProofs } from '../auth/deviceProofs';
import { deviceName } from './model';

/** Loaded on demand: the native module is missing in Expo Go, where the rest of the app must still open. */
async function onDevice<Answer>(ask: (passkeys: typeof Passkeys) => Promise<Answer | null>): Promise<Answer> {
  const answer = await loadScript(() => import('react-native-passkeys'))
    .then(ask)
    .catch((failure: unknown) => {
      if (failure instanceof AppReplaced) throw failure;
    });
  if (!answer) throw Object.assign(new Error('No passkey was used.'), { code: 'passkeyUnavailable' });
  return answer;
}

export async function addPasskey(): Promise<void> {
  const { options } = await api('newPasskeyOptions');
  const response = await onDevice(({ create }) => create(options as unknown as Parameters<typeof create>[0]));
  await api('addPasskey', { body: { response: { ...response } } });
}

export async function signInWithPasskey(): Promise<SignedIn> {
  const { options } = await api('passkeySignInOptions');
  const response = await onDevice(({ get }) => get(options as unknown as Parameters<typeof get>[0]));
  return withDeviceProofs((deviceProofs) =>
    api('passkeySignIn', { body: { response: { ...response }, deviceProofs, deviceName: deviceName() } }),
  );
}
