import { withdrawBySecret } from '../consent/withdrawBySecret';
import type { Api } from '../http/api';
import { changeDetails, readDetails } from './details';
import { fingerprintOf } from './fingerprint';

export function syncRoutes(api: Api): void {
  api.handle('getFingerprint', async ({ caller, data }) => ({
    fingerprint: await data.asCaller((tx) => fingerprintOf(tx, caller.userId)),
  }));

  api.handle('getDetails', ({ caller, data }) => data.asCaller((tx) => readDetails(tx, caller.userId)));

  api.handle('changeDetails', ({ caller, data, body }) =>
    data.asCaller((tx) => changeDetails(tx, caller.userId, body)),
  );

  api.handlePublic('withdrawBySecret', async ({ body: { secret, purposes } }) => ({
    withdrawn: await api.services.db.asSystem((tx) => withdrawBySecret(api.services, tx, secret, purposes)),
  }));
}
