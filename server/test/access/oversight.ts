import { ADMINS, only, PATIENTS, withBody } from './rows';

export const OVERSIGHT_ACCESS = {
  getPrivacyNotice: [only({ ...PATIENTS, ...ADMINS })],
  publishPrivacyNotice: [
    only(ADMINS),
    withBody({ controller: 'A', contact: 'B', retention: 'C', text: '', replaces: 0 }),
  ],
  listAudit: [only(ADMINS)],
  downloadAudit: [only(ADMINS)],
};
