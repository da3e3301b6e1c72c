import { readAccount } from '../account/account';
import { undoEnrolment } from '../enrolment/undo';
import type { Api } from '../http/api';
import { changeConsent } from './change';

export function consentRoutes(api: Api): void {
  api.handle('undoEnrolment', ({ caller, data }) => data.asSystem((tx) => undoEnrolment(tx, caller.userId)));

  api.handle('putConsent', ({ caller, data, body, now }) =>
    data.asSystem(async (tx) => {
      await changeConsent(tx, caller.userId, body, now);
      return readAccount(tx, caller.userId);
    }),
  );
}
