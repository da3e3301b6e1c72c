import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_MINUTES } from '@ms-monitoring/core/api/fields';
import type { FastifyBaseLogger } from 'fastify';
import type { Tx } from '../db/queries';
import { mailRefusal } from '../http/mailRefusal';
import { countUse, enforceLimits, takeBack, usesLeft } from '../http/rateLimit';
import { Refusal } from '../http/refusal';
import type { Mail } from '../mail';
import type { Services } from '../services';
import { mailIn } from '../words';
import {
  codeAllowances,
  mailAllowance,
  shortTryAllowance,
  TRIES_IN_A_ROW,
  tryAllowances,
  type Applicant,
} from './allowances';
import { redeemSignInCode, storeSignInCode } from './signInCodes';

const { short, long } = SIGN_IN_CODE_DIGITS;

const inGroups = (code: string) => (code.length === short ? code : code.replace(/\d{4}(?=\d)/g, '$& '));

function codeMail({ email, language }: Applicant, code: string): Mail {
  return {
    to: email,
    ...mailIn(language, 'signInCode', { code, minutes: SIGN_IN_CODE_MINUTES }),
    terminalLine: `Sign-in code: ${code}`,
  };
}

/** It never looks at accounts, so known and unknown addresses cannot be told apart. */
export async function sendCode(
  services: Services,
  applicant: Applicant,
  log: FastifyBaseLogger,
  mailOf = codeMail,
): Promise<void> {
  const uses = await enforceLimits(services, [...codeAllowances(applicant), mailAllowance(applicant)]);
  const isBeingGuessed = (await usesLeft(services, ...shortTryAllowance(applicant))) < TRIES_IN_A_ROW.max;
  const digits = isBeingGuessed ? long : short;
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  try {
    await services.sendMail(mailOf(applicant, inGroups(code)));
  } catch (error) {
    await takeBack(uses.slice(0, -1));
    throw mailRefusal(error, log);
  }
  await storeSignInCode(services, applicant, code);
}

/** Runs `onProved` in the system transaction that uses the code up. Only wrong tries count against the applicant. */
export async function withRightCode<Result extends object>(
  services: Services,
  applicant: Applicant,
  code: string,
  onProved: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  // Counted before the code is looked at, so that tries sent all at once cannot slip past the limits.
  const uses = await enforceLimits(services, tryAllowances(applicant));
  if (code.length === short) {
    const use = await countUse(services, ...shortTryAllowance(applicant));
    if (use.waitMs > 0) throw new Refusal('wrongCode', 'That code is no longer valid. Ask for a new one.');
    uses.push(use);
  }
  const result = await services.db.asSystem(
    async (tx) => (await redeemSignInCode(services, tx, applicant, code)) && onProved(tx),
  );
  if (!result) throw new Refusal('wrongCode');
  await takeBack(uses);
  return result;
}
