import { SIGN_IN_CODE_MINUTES } from '@ms-monitoring/core/api/fields';
import type { Mail } from '../mail';

export const newAddressMail = (to: string, code: string): Mail => ({
  to,
  subject: 'Confirm your new e-mail address',
  text: `Your code to confirm this address is ${code}\n\nIt works once, for ${SIGN_IN_CODE_MINUTES} minutes. If you did not ask for it, ignore this message and give the code to nobody.\n`,
  terminalLine: `Code for a new address: ${code}`,
});

/** It leaves out the new address, since someone else may have the old mailbox by now. */
export const addressChangedMail = (to: string, site: string): Mail => ({
  to,
  subject: 'Your e-mail address was changed',
  text: `Your account at ${site} now has another e-mail address. This one no longer signs you in to it.\n\nIf you did not ask for this, call the team that invited you at once.\n`,
});
