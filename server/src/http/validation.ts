import type { z } from 'zod';

/** Core's fields give keys of the app's texts as their messages. */
const FIELD_ERRORS: Record<string, string> = {
  emailInvalid: 'must be an e-mail address',
  signInCodeFormat: 'must be the digits from the e-mail',
  enrolmentCodeLength: 'must have 8 characters',
  enrolmentCodeCharacters: 'may hold only letters and digits, and never 0, O, 1, I or L',
  tooLong: 'is too long',
  controlCharacters: 'must hold no control characters',
  nameRequired: 'must not be empty',
  phoneInvalid: 'must be a phone number',
  questionRequired: 'must not be empty',
  yearOutOfRange: 'must be in the years 1900 to 8999',
  endsBeforeStart: 'must not be before the first day',
  edssInvalid: 'must be 0, or 1 to 10 in halves',
};

const ISSUES_SHOWN = 3;

/** Names the first fields at fault and why, without their values. */
export function describeIssues({ issues }: z.ZodError, whole: string): string {
  return issues
    .slice(0, ISSUES_SHOWN)
    .map(({ path, message }) => `${path.join('.') || whole}: ${FIELD_ERRORS[message] ?? message}`)
    .join('; ');
}
