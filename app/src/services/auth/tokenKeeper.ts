import type { Account } from '@ms-monitoring/core/api/account';
import type { Device } from '../../data/device';
import { findInstallationId, installationId } from '../../data/installation';

export interface KeptToken {
  token: string;
  /** Whose store holds the account to launch from. Staff have none. */
  patientId?: string;
}

async function readLasting(device: Device): Promise<KeptToken | null> {
  // The iOS keychain outlives the app, and a reinstall must not sign the last user back in.
  const kept = (await findInstallationId(device)) && (await device.lastingToken.read());
  return kept ? (JSON.parse(kept) as KeptToken) : null;
}

export async function findToken(device: Device): Promise<KeptToken | null> {
  const token = await device.tabToken?.read();
  if (!token) return readLasting(device);
  const lasting = await readLasting(device).catch(() => null);
  return lasting?.token === token ? lasting : { token };
}

/** In a browser, only a patient's token outlasts the tab. */
export async function keepToken(device: Device, token: string, { user }: Account): Promise<void> {
  const patientId = user.role === 'patient' ? user.id : undefined;
  if (device.tabToken && !patientId) return device.tabToken.write(token);
  await device.lastingToken.write(JSON.stringify({ token, patientId }));
  await installationId(device);
  await device.tabToken?.clear();
}

/** Leaves alone a token that another tab has stored since. */
export async function dropToken(device: Device, token: string): Promise<void> {
  await device.tabToken?.clear();
  if ((await readLasting(device))?.token === token) await device.lastingToken.clear();
}
