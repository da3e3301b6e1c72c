import { readAccount } from '../account/account';
import { undoEnrolment } from '../enrolment/undo';
import type { Api } from '../http/api';
import { changeConsentLastingly } from './lastingChange';

export function consentRoutes(api: Api): void {
  api.handle('undoEnrolment', ({ caller, data }) => data.asSystem((tx) => undoEnrolment(tx, caller.userId)));

  api.handle('putConsent', ({ caller, data, body }) =>
    data.asSystem(async (tx) => {
      await changeConsentLastingly(api.services, tx, caller.userId, body);
      return readAccount(tx, caller.userId);
    }),
  );
}
