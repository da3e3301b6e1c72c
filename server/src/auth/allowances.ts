import { DAY_MS } from '@ms-monitoring/core/calendar';
import type { Language } from '@ms-monitoring/core/locales/languages';
import { networkOf } from '../http/network';
import type { RateLimit } from '../http/rateLimit';
import type { Services } from '../services';
import { HOUR_MS, MINUTE_MS } from '../time';
import { languageOf, type WithLanguage } from '../words';
import { findDeviceProof } from './deviceProof';

/** Someone who wants to sign in with an address. */
export interface Applicant {
  email: string;
  language: Language;
  network: string;
  isKnownDevice: boolean;
  /** Whose allowance they use: this address's on their device if it has signed in before, or else on their network. */
  key: string;
  /** What the code is for, if not signing in. It works for nothing else. */
  purpose?: string;
}

export function applicantOf(
  services: Services,
  { email, deviceProofs }: { email: string; deviceProofs?: string[] },
  request: { ip: string } & WithLanguage,
): Applicant {
  const network = networkOf(request);
  const proof = findDeviceProof(services, email, deviceProofs);
  const language = languageOf(request);
  return { email, language, network, isKnownDevice: proof !== undefined, key: `${email} ${proof ?? network}` };
}

type Allowance = [RateLimit, subject: string];

const IN_A_ROW_MS = 15 * MINUTE_MS;

const CODES_IN_A_ROW = { name: 'codesInARow', max: 6, windowMs: IN_A_ROW_MS };
const CODES_A_DAY = { name: 'codesADay', max: 20, windowMs: DAY_MS };
/** Keeps a mailbox from being flooded. It takes five networks to use it up, and 144 to do so all day. */
const CODES_FROM_STRANGERS = { name: 'codesFromStrangers', max: 30, windowMs: IN_A_ROW_MS };

export const TRIES_IN_A_ROW = { name: 'triesInARow', max: 10, windowMs: IN_A_ROW_MS };
const TRIES_A_DAY = { name: 'triesADay', max: 20, windowMs: DAY_MS };

// These leave room for a whole hospital behind one address.
const CODES_PER_NETWORK = { name: 'codesPerNetwork', max: 1000, windowMs: HOUR_MS };
const TRIES_PER_NETWORK = { name: 'triesPerNetwork', max: 3000, windowMs: HOUR_MS };

// These bound a guesser's chance, however many networks they have. Any 24 hours touch two windows of 80 tries, and a
// try meets three codes: 480 in a million. Past them nobody is locked out, but new codes are too long to guess.
const SHORT_TRIES_BY_STRANGERS = { name: 'shortTriesByStrangers', max: 55, windowMs: DAY_MS };
const SHORT_TRIES_BY_DEVICES = { name: 'shortTriesByDevices', max: 25, windowMs: DAY_MS };

export function codeAllowances({ email, key, isKnownDevice }: Applicant): Allowance[] {
  const shared: Allowance[] = isKnownDevice ? [] : [[CODES_FROM_STRANGERS, email]];
  return [[CODES_IN_A_ROW, key], [CODES_A_DAY, key], ...shared];
}

/** A known device stands for itself, so that others on its network cannot stop it. */
const senderOf = ({ key, network, isKnownDevice }: Applicant) => (isKnownDevice ? key : network);

/** Counts mail that failed too, so that the mail server cannot be pestered without end. */
export const mailAllowance = (applicant: Applicant): Allowance => [CODES_PER_NETWORK, senderOf(applicant)];

export const tryAllowances = (applicant: Applicant): Allowance[] => [
  [TRIES_IN_A_ROW, applicant.key],
  [TRIES_A_DAY, applicant.key],
  [TRIES_PER_NETWORK, senderOf(applicant)],
];

export const shortTryAllowance = ({ email, isKnownDevice }: Applicant): Allowance => [
  isKnownDevice ? SHORT_TRIES_BY_DEVICES : SHORT_TRIES_BY_STRANGERS,
  email,
];
