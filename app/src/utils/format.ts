import type { Day } from '@ms-monitoring/core/calendar';
import { DEFAULT_LANGUAGE, primarySubtag, type Language } from '@ms-monitoring/core/locales/languages';
import { getCalendars, getLocales } from 'expo-localization';

/** A system can report a language or zone that Intl refuses, such as "C" or "Etc/Unknown". */
function isUsable(languageTag: string, timeZone?: string): boolean {
  try {
    new Intl.DateTimeFormat(languageTag, { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** The language as this device's user writes it: Swiss German groups digits in its own way. */
function localeFor(language: Language): string {
  const own = getLocales().map(({ languageTag }) => languageTag);
  const inOwnRegion = getLocales().flatMap(({ regionCode }) => (regionCode ? `${language}-${regionCode}` : []));
  return [...own, ...inOwnRegion].find((tag) => primarySubtag(tag) === language && isUsable(tag)) ?? language;
}

let locale = localeFor(DEFAULT_LANGUAGE);

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'short' },
  year: { year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
  timeExact: { hour: 'numeric', minute: '2-digit', second: '2-digit' },
  dateTime: { day: 'numeric', month: 'short', year: 'numeric', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

// Making a formatter costs far more than using one.
let numberFormats: Intl.NumberFormat[] = [];
let dateFormats: Record<string, Intl.DateTimeFormat> = {};
const usableZones: Record<string, boolean> = {};

export function formatIn(language: Language): void {
  locale = localeFor(language);
  numberFormats = [];
  dateFormats = {};
}

export const localeTag = (): string => locale;

/** Asked each time, because Hermes can keep a stale default zone. */
export function deviceTimeZone(): string {
  const zone = getCalendars()[0].timeZone ?? 'UTC';
  usableZones[zone] ??= isUsable(locale, zone);
  return usableZones[zone] ? zone : 'UTC';
}

export function formatNumber(value: number, decimals = 0): string {
  const format = (numberFormats[decimals] ??= new Intl.NumberFormat(locale, {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  }));
  return format.format(value);
}

export function formatInstant(instant: string | number | Date, style: DateStyle, timeZone = deviceTimeZone()): string {
  const format = (dateFormats[`${style} ${timeZone}`] ??= new Intl.DateTimeFormat(locale, {
    ...DATE_STYLES[style],
    timeZone,
  }));
  return format.format(new Date(instant));
}

export const formatDay = (day: Day, style: DateStyle = 'medium'): string => formatInstant(day, style, 'UTC');

/** Minutes and seconds, as on a stopwatch. */
export const formatClock = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
