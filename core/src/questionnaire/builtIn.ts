import { DEFAULT_LANGUAGE, LANGUAGE_CODES, LANGUAGES, type Language } from '../locales/languages';
import { instrumentIdOf, type Instrument } from './instrument';
import type { InstrumentKind } from './schema';

/** Instrument ids that start with this belong to the app, so a facility's file can never stand in for one. */
export const BUILT_IN_ID_PREFIX = 'built-in';

const scale = (labels: string[]) => labels.map((label, score) => ({ label, score }));

/** This app's own items, which are not validated. Each language's have their own ids, and so their own results. */
export function builtInInstrumentsIn(language: Language): Record<InstrumentKind, Instrument> {
  const { fatigue, mood, ...shared } = LANGUAGES[language].questionnaires;
  const head = (kind: InstrumentKind) => ({
    ...shared,
    id: language === DEFAULT_LANGUAGE ? `${BUILT_IN_ID_PREFIX}-${kind}` : `${BUILT_IN_ID_PREFIX}-${kind}-${language}`,
    kind,
    language,
    validated: false,
  });
  const options = scale(mood.options);
  return {
    fatigue: {
      ...head('fatigue'),
      name: fatigue.name,
      items: fatigue.items.map((text) => ({ text, options: scale(fatigue.options) })),
    },
    mood: {
      ...head('mood'),
      name: mood.name,
      items: [
        ...mood.worryItems.map((text) => ({ text, subscale: 'subA' as const, options })),
        ...mood.lowMoodItems.map((text) => ({ text, subscale: 'subB' as const, options })),
      ],
    },
  };
}

export const BUILT_IN_INSTRUMENTS = builtInInstrumentsIn(DEFAULT_LANGUAGE);

export const EVERY_BUILT_IN = LANGUAGE_CODES.flatMap((language) => Object.values(builtInInstrumentsIn(language)));

export const builtInInstrument = (instrumentId: string | undefined): Instrument | undefined =>
  EVERY_BUILT_IN.find((instrument) => instrumentIdOf(instrument) === instrumentId);
