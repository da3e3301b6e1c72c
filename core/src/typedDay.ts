import { z } from 'zod';
import { addDays, daysBetween, type Day } from './calendar';

export interface DayBounds {
  today: Day;
  earliest?: Day;
  latest?: Day;
}

type Problem = 'dateRequired' | 'dateUnreadable' | 'dateImpossible' | 'dateTooEarly' | 'dateTooLate';
type DayReading = { day: Day } | { problem: Problem } | { problem: 'dateAmbiguous'; days: Day[] };

export const EARLIEST_DAY = '1900-01-01';
const MAX_LENGTH = 60;

// English, French and German, without accents. Three letters of a name are enough.
const MONTHS = [
  'january janvier januar janner',
  'february fevrier februar',
  'march mars marz maerz mrz',
  'april avril',
  'may mai',
  'june juin juni',
  'july juillet juli',
  'august aout',
  'september septembre',
  'october octobre oktober',
  'november novembre',
  'december decembre dezember',
].map((names) => names.split(' '));

// French shortens Tuesday to "mar.", which is a weekday only before a day and a month.
const WEEKDAY =
  /^(?:(?:mon|tues?|wed|thu(?:rs?)?|fri|sat|sun|[a-z]+day|[a-z]+tag|mittwoch|[a-z]+di|dimanche|lun|mer|jeu|ven|sam|dim|mo|di|mi|do|fr|sa|so)[.,]* |mar\.? (?=\d+ [a-z]))/;
const FILLERS = /\b(?:the|of|le|den|der|am)\b/g;
const ORDINAL = /(\d)(?:st|nd|rd|th|er)\b/g;

const NEAR_DAYS: [RegExp, number][] = [
  [/^(?:today|aujourd\W?hui|heute)$/, 0],
  [/^(?:yesterday|hier|gestern)$/, -1],
  [/^(?:avant\Whier|vorgestern)$/, -2],
  [/^(?:tomorrow|demain|morgen)$/, 1],
];
const COUNTED = /^(il y a |vor |in |dans )?(\d{1,3}) ?(?:(days?|jours?|tag(?:en)?)|weeks?|semaines?|wochen?)( ago)?$/;

function daysFromToday(text: string): number | undefined {
  const [, lead, count, inDays, ago] = COUNTED.exec(text) ?? [];
  if (Boolean(lead) === Boolean(ago)) return NEAR_DAYS.find(([word]) => word.test(text))?.[1];
  return Number(count) * (inDays ? 1 : 7) * (lead === 'in ' || lead === 'dans ' ? 1 : -1);
}

type Part = string | number | undefined;
type Parts = [year: string | undefined, month: Part, day: Part];

function namedMonthOrders(word: string, [first, second, ...rest]: string[]): Parts[] {
  const [year, day] = first?.length === 4 ? [first, second] : [second, first];
  if (word.length < 3 || rest.length > 0) return [];
  return MONTHS.flatMap((names, index): Parts[] =>
    names.some((name) => name.startsWith(word)) ? [[year, index + 1, day]] : [],
  );
}

/** Every order in which people somewhere would mean these words and numbers. */
function ordersOf(text: string): Parts[] {
  if (/^\d{8}$/.test(text)) {
    return [text.replace(/(....)(..)/, '$1/$2/'), text.replace(/(..)(..)/, '$1/$2/')].flatMap(ordersOf);
  }
  const [word, ...otherWords] = text.match(/[a-z]+/g) ?? [];
  const numbers = text.match(/\d+/g) ?? [];
  if (otherWords.length > 0 || numbers.length > 3 || /[^\da-z ./,'’-]/.test(text)) return [];
  if (word) return namedMonthOrders(word, numbers);

  const [a, b, c] = numbers;
  if (a?.length === 4) return [[a, b, c]];
  const dayFirst: Parts = [c, b, a];
  if (/^\d+\./.test(text)) return [dayFirst];
  return /^\d\d-\d\d-\d\d$/.test(text) ? [dayFirst, [c, a, b], [a, b, c]] : [dayFirst, [c, a, b]];
}

const isWellFormed = ([year, ...others]: Parts) =>
  /^(\d\d){0,2}$/.test(year ?? '') && others.every((part) => /^\d\d?$/.test(String(part)));

const isWithin = (day: Day, { earliest = EARLIEST_DAY, latest = day }: DayBounds) => day >= earliest && day <= latest;

/** Without its year, a date is the first one allowed or, with no such bound, the nearest to today that is. */
function dayOf([year, month, dayOfMonth]: Parts, bounds: DayBounds): Day[] {
  const near = bounds.earliest ?? bounds.today;
  const thisYear = Number(near.slice(0, 4));
  const inNearCentury = Number(year) + 100 * Math.floor((thisYear + 20 - Number(year)) / 100);
  const years = year ? [year.length === 2 ? inNearCentury : year] : [thisYear - 1, thisYear, thisYear + 1];
  const days = years
    .map((one) => [one, month, dayOfMonth].map((part) => String(part).padStart(2, '0')).join('-'))
    .filter((day) => z.iso.date().safeParse(day).success)
    .sort((a, b) => Math.abs(daysBetween(near, a)) - Math.abs(daysBetween(near, b)));
  return [...days.filter((day) => isWithin(day, bounds)), ...days].slice(0, 1);
}

/** A date as people type it in English, French or German. It never guesses between 3 April and March 4. */
export function readDay(typed: string, bounds: DayBounds): DayReading {
  if (typed.trim() === '') return { problem: 'dateRequired' };
  if (typed.length > MAX_LENGTH) return { problem: 'dateUnreadable' };
  const text = typed
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u200b-\u200f]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .toLowerCase()
    .replace(ORDINAL, '$1')
    .replace(FILLERS, '')
    .replace(/\s+/g, ' ')
    .trim();

  const offset = daysFromToday(text);
  const orders = ordersOf(text.replace(WEEKDAY, '')).filter(isWellFormed);
  if (offset === undefined && orders.length === 0) return { problem: 'dateUnreadable' };
  const found =
    offset === undefined ? orders.flatMap((parts) => dayOf(parts, bounds)) : [addDays(bounds.today, offset)];
  const days = [...new Set(found)].filter((day) => day >= EARLIEST_DAY && day < '2200');
  const [day] = days;
  if (!day) return { problem: 'dateImpossible' };
  if (!days.some((one) => isWithin(one, bounds))) {
    return { problem: bounds.latest && day > bounds.latest ? 'dateTooLate' : 'dateTooEarly' };
  }
  // Even if only one reading is allowed, the other may be the one that was meant.
  return days.length > 1 ? { problem: 'dateAmbiguous', days } : { day };
}

/** For a form: from what was typed to the day. */
export const dayField = (bounds: DayBounds) =>
  z.string().transform((typed, context) => {
    const reading = readDay(typed, bounds);
    if ('day' in reading) return reading.day;
    context.addIssue({ code: 'custom', message: reading.problem });
    return z.NEVER;
  });

/** Empty means not given. */
export const optionalDayField = (bounds: DayBounds) =>
  z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(dayField(bounds).nullable());
