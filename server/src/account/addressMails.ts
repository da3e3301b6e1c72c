import { SIGN_IN_CODE_MINUTES } from '@ms-monitoring/core/api/fields';
import type { Language } from '@ms-monitoring/core/locales/languages';
import type { Mail } from '../mail';
import { mailIn } from '../words';

export interface Recipient {
  email: string;
  language: Language;
}

export const newAddressMail = ({ email, language }: Recipient, code: string): Mail => ({
  to: email,
  ...mailIn(language, 'newAddress', { code, minutes: SIGN_IN_CODE_MINUTES }),
  terminalLine: `Code for a new address: ${code}`,
});

/** It leaves out the new address, since someone else may have the old mailbox by now. */
export const addressChangedMail = ({ email, language }: Recipient, site: string): Mail => ({
  to: email,
  ...mailIn(language, 'addressChanged', { site }),
});
