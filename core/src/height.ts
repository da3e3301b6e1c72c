import { z } from 'zod';
import { roundTo } from './statistics';
import { HEIGHT_CM } from './walk/schema';

const CM_PER_INCH = 2.54;
const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const CM = '(?:cms?|[cz]entim[eè]t(?:er|re)s?)';
const METRES = '(?:m|m[eè]t(?:er|re)s?)';
const FEET = "(?:'|ft|foot|feet)";
const INCHES = `(?:"|''|ins?|inch|inches)`;

const form = (pattern: string) => new RegExp(`^${pattern}$`);
const fromFeet = (feet: number, inches: number) => (inches < 12 ? (feet * 12 + inches) * CM_PER_INCH : NaN);

const FORMS: [RegExp, (first: number, second: number) => number][] = [
  [form(`${NUMBER} ?${CM}`), (cm) => cm],
  [form(`${NUMBER} ?${METRES}`), (metres) => metres * 100],
  [form(`([12])(?: ?${METRES} ?| )(\\d\\d)(?: ?${CM})?`), (metres, cm) => metres * 100 + cm],
  [form(`(\\d) ?${FEET}\\.?(?: ?-? ?${NUMBER}(?: ?${INCHES})?)?`), fromFeet],
  [form(`([3-7])[ -]${NUMBER}(?: ?${INCHES})?`), fromFeet],
  [form(`${NUMBER} ?${INCHES}`), (inches) => inches * CM_PER_INCH],
];

/** 5.8 may be 5 ft 8 in or 5.8 ft, and 68 may be inches or a slip for 168. */
const AMBIGUOUS = form(`(?:[3-7](?:\\.\\d+(?: ?${FEET})?)?|[3-8]\\d(?:\\.\\d+)?)`);

function toCm(text: string): number {
  if (form(NUMBER).test(text)) return Number(text) < 3 ? Number(text) * 100 : Number(text);
  for (const [pattern, convert] of FORMS) {
    const match = pattern.exec(text);
    if (match) return convert(Number(match[1]), Number(match[2] ?? 0));
  }
  return NaN;
}

/** A height as people type it, in centimetres. Empty means not given. */
export const heightField = z
  .string()
  .max(40, 'tooLong')
  .transform((typed, context) => {
    const text = typed
      .replace(/[’‘′´`]/g, "'")
      .replace(/[”“″]/g, '"')
      .normalize('NFKC')
      .toLowerCase()
      .replace(/(\d),(\d)/, '$1.$2')
      .replace(/[\s,]+/g, ' ')
      .trim()
      .replace(/\.$/, '');
    if (text === '') return null;

    const refuse = (message: string) => {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    };
    if (AMBIGUOUS.test(text)) return refuse('heightAmbiguous');
    const cm = roundTo(toCm(text), 1);
    if (Number.isNaN(cm)) return refuse('heightUnreadable');
    return cm < HEIGHT_CM.min || cm > HEIGHT_CM.max ? refuse('heightOutOfRange') : cm;
  });
