import { z } from 'zod';

const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
/** Regions that have a name, but no code in ISO 3166. */
const NOT_COUNTRIES = /AC|CP|CQ|DG|EA|EU|EZ|IC|QO|TA|UN|XA|XB|ZZ/;

function countryProblem(code: string): string | undefined {
  if (!/^[A-Z]{2}$/.test(code) || NOT_COUNTRIES.test(code) || !regionNames.of(code)) {
    return 'must be a two-letter country code such as FR';
  }
  const { region } = new Intl.Locale('und', { region: code });
  return region === code ? undefined : `must be an ISO code, which for ${regionNames.of(code)} is ${region}`;
}

export const countryField = z
  .string()
  .trim()
  .toUpperCase()
  .superRefine((code, context) => {
    const problem = countryProblem(code);
    if (problem) context.addIssue(problem);
  });

export const timezoneField = z.string().transform((typed, context) => {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: typed.trim() }).resolvedOptions();
    // Abbreviations such as BST or IST each stand for several zones.
    if (typed.includes('/') || timeZone === 'UTC') return timeZone;
  } catch {
    // Reported below.
  }
  context.addIssue('must be an IANA time zone such as Europe/Paris');
  return z.NEVER;
});
