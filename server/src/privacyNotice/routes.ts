import { DAY_MS } from '@ms-monitoring/core/calendar';
import { facilityIdOf } from '../auth/caller';
import type { Api } from '../http/api';
import { enforceLimit } from '../http/rateLimit';
import { publishNotice } from './publish';
import { noticeFor } from './read';

const NOTICES_A_DAY = { name: 'facilityNoticesADay', max: 100, windowMs: DAY_MS };

export function privacyNoticeRoutes(api: Api): void {
  api.handle('getPrivacyNotice', ({ caller, data }) => data.asCaller((tx) => noticeFor(tx, caller)));

  api.handle('publishPrivacyNotice', async ({ caller, data, body, now }) => {
    await enforceLimit(api.services, NOTICES_A_DAY, facilityIdOf(caller));
    return data.asCaller((tx) => publishNotice(tx, caller, body, now));
  });
}
