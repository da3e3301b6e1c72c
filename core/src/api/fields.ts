import { z } from 'zod';
import { PHONE_NUMBER } from '../phoneNumber';

// Messages are keys of `fieldErrors` in the app's texts, so one rule serves the form and the server.

/** No 0, O, 1, I or L, which look alike. */
export const ENROLMENT_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const ENROLMENT_CODE_LENGTH = 8;
/** Codes are long only while someone has been guessing at that address's codes. */
export const SIGN_IN_CODE_DIGITS = { short: 6, long: 12 };
export const SIGN_IN_CODE_MINUTES = 15;

const withoutSeparators = (typed: string) => typed.normalize('NFKC').replace(/[\s\u200b\u2010-\u2015-]/g, '');
const NO_CONTROL_CHARACTERS = /^[^\p{Cc}\p{Cs}]*$/u;

export const emailField = z.string().trim().toLowerCase().max(254, 'emailInvalid').check(z.email('emailInvalid'));

export const signInCodeField = z
  .string()
  .overwrite(withoutSeparators)
  .regex(new RegExp(`^(\\d{${SIGN_IN_CODE_DIGITS.short}}|\\d{${SIGN_IN_CODE_DIGITS.long}})$`), 'signInCodeFormat');

export const enrolmentCodeField = z
  .string()
  .overwrite(withoutSeparators)
  .toUpperCase()
  .length(ENROLMENT_CODE_LENGTH, 'enrolmentCodeLength')
  .regex(new RegExp(`^[${ENROLMENT_ALPHABET}]*$`), 'enrolmentCodeCharacters');

export const textField = (maxLength: number) =>
  z
    .string()
    .overwrite((typed) => typed.normalize('NFC').replace(/\s+/g, ' ').trim())
    .max(maxLength, 'tooLong')
    .regex(NO_CONTROL_CHARACTERS, 'controlCharacters');

/** A text that keeps its lines. */
export const linesField = (maxLength: number) =>
  z
    .string()
    .overwrite((typed) =>
      typed
        .normalize('NFC')
        .replace(/\r\n?/g, '\n')
        .replace(/[^\S\n]+/g, ' ')
        .trim(),
    )
    .max(maxLength, 'tooLong')
    .regex(/^(?:\n|[^\p{Cc}\p{Cs}])*$/u, 'controlCharacters');

export const nameField = textField(100).min(1, 'nameRequired');

export const phoneField = textField(40).regex(PHONE_NUMBER, 'phoneInvalid');
