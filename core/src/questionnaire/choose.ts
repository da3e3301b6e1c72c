import { DEFAULT_LANGUAGE, LANGUAGE_CODES, LANGUAGES, primarySubtag, type Language } from '../locales/languages';
import { builtInInstrumentsIn } from './builtIn';
import type { Instrument } from './instrument';
import type { InstrumentKind } from './schema';

/** Two letters, or null where the file gives neither a tag nor the name that we use for the language. */
export function languageOfInstrument({ language }: Pick<Instrument, 'language'>): string | null {
  const written = primarySubtag(language);
  const named = LANGUAGE_CODES.find((code) => LANGUAGES[code].name.toLowerCase() === written);
  return named ?? (/^[a-z]{2}$/.test(written) ? written : null);
}

/** The app's languages in which it may be asked. Whoever speaks a language that we lack sees the app in English. */
export function languagesServedBy(instrument: Pick<Instrument, 'language'>): Language[] {
  const own = languageOfInstrument(instrument);
  return own === null ? LANGUAGE_CODES : [LANGUAGE_CODES.find((code) => code === own) ?? DEFAULT_LANGUAGE];
}

/** The facility's licensed instrument for this language, or else the built-in one. */
export function instrumentFor(kind: InstrumentKind, language: Language, licensed: readonly Instrument[]): Instrument {
  const offered = licensed.filter((each) => each.kind === kind && languagesServedBy(each).includes(language));
  const own = offered.find((each) => languageOfInstrument(each) === language);
  return own ?? offered[0] ?? builtInInstrumentsIn(language)[kind];
}
