import type { Day } from '@ms-monitoring/core/calendar';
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

const LOCALE = getLocales().find(({ languageTag }) => isUsable(languageTag))?.languageTag ?? 'en';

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
const numberFormats: Intl.NumberFormat[] = [];
const dateFormats: Record<string, Intl.DateTimeFormat> = {};
const usableZones: Record<string, boolean> = {};

/** Asked each time, because Hermes can keep a stale default zone. */
export function deviceTimeZone(): string {
  const zone = getCalendars()[0].timeZone ?? 'UTC';
  usableZones[zone] ??= isUsable(LOCALE, zone);
  return usableZones[zone] ? zone : 'UTC';
}

export function formatNumber(value: number, decimals = 0): string {
  const format = (numberFormats[decimals] ??= new Intl.NumberFormat(LOCALE, {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  }));
  return format.format(value);
}

export function formatInstant(instant: string | number | Date, style: DateStyle, timeZone = deviceTimeZone()): string {
  const format = (dateFormats[`${style} ${timeZone}`] ??= new Intl.DateTimeFormat(LOCALE, {
    ...DATE_STYLES[style],
    timeZone,
  }));
  return format.format(new Date(instant));
}

export const formatDay = (day: Day, style: DateStyle = 'medium'): string => formatInstant(day, style, 'UTC');

/** Minutes and seconds, as on a stopwatch. */
export const formatClock = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
