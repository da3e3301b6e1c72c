import type { Device } from './device';

const KEY = 'ms/installation';

/** Null until someone has signed in since the app was installed. */
export const findInstallationId = (device: Device): Promise<string | null> => device.storage.getItem(KEY);

export async function installationId(device: Device): Promise<string> {
  const found = await findInstallationId(device);
  if (found) return found;
  const id = device.newId();
  await device.storage.setItem(KEY, id);
  return id;
}
