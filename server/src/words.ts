import type * as english from '@ms-monitoring/core/locales/en/server';
import { LANGUAGE_CODES, languageAmong, LANGUAGES, type Language } from '@ms-monitoring/core/locales/languages';

type Words = typeof english;

const WORDS = Object.fromEntries(
  await Promise.all(LANGUAGE_CODES.map(async (code) => [code, await LANGUAGES[code].loadServerWords()])),
) as Record<Language, Words>;

export const wordsIn = (language: Language): Words => WORDS[language];

/** The subject and text of a mail, with its {{values}} filled in. */
export function mailIn(language: Language, name: keyof Words['mails'], values: Record<string, string | number>) {
  const { subject, text } = WORDS[language].mails[name];
  return { subject, text: text.replace(/{{(\w+)}}/g, (_, key: string) => String(values[key])) };
}

export interface WithLanguage {
  headers: { 'accept-language'?: string };
}

/** The app names its language here, and a browser those that its user reads. */
export function languageOf({ headers }: WithLanguage): Language {
  const wishes = (headers['accept-language'] ?? '').split(',').map((wish) => {
    const [tag, weight = 1] = wish.split(/; ?q=/i);
    return { tag, weight: Number(weight) };
  });
  const accepted = wishes.filter(({ weight }) => weight > 0).sort((a, b) => b.weight - a.weight);
  return languageAmong(accepted.map(({ tag }) => tag));
}
