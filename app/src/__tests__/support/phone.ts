import { apiBaseUrl } from '../../services/api/baseUrl';
import { AuthSession } from '../../services/auth/authSession';
import { thisDevice } from '../../services/device/thisDevice';
import { PatientData } from '../../services/sync/patientData';
import { accountOf, server } from './fakeServer';

/** A new run of the app, with no React, on the fake phone's storage and keychain. */
export async function launch(overrides = {}) {
  const device = { ...thisDevice(), ...overrides };
  const auth = new AuthSession(device, { baseUrl: apiBaseUrl(), clock: device.clock });
  await auth.start();
  return auth;
}

export const openPatient = (auth: AuthSession) => PatientData.open(auth.device, auth.patientLink());

/** Leaves the phone signed in, as a later launch finds it. */
export async function signInOnPhone(account = accountOf(), overrides = {}) {
  const auth = await launch(overrides);
  await auth.completeSignIn({ token: server.tokenFor(account), account: structuredClone(account) });
  return auth;
}
