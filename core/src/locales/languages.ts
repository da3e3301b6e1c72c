import { de } from './de';
import { en } from './en';
import { fr } from './fr';

export const LANGUAGES = { en, fr, de };

export type Language = keyof typeof LANGUAGES;
export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];
export const DEFAULT_LANGUAGE: Language = 'en';

/** "fr" for fr, FR, fr-CA and fr_CH. */
export const primarySubtag = (tag: string): string =>
  tag
    .trim()
    .toLowerCase()
    .replace(/[-_].*/s, '');

/** The first of these tags whose language we have. */
export function languageAmong(tags: readonly (string | null | undefined)[]): Language {
  const codes = tags.map((tag) => primarySubtag(tag ?? ''));
  return codes.find((code): code is Language => Object.hasOwn(LANGUAGES, code)) ?? DEFAULT_LANGUAGE;
}
