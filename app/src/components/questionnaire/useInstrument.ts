import { LANGUAGE_CODES } from '@ms-monitoring/core/locales/languages';
import { instrumentFor } from '@ms-monitoring/core/questionnaire/choose';
import { isDraftUsable } from '@ms-monitoring/core/questionnaire/draft';
import type { Instrument } from '@ms-monitoring/core/questionnaire/instrument';
import type { InstrumentKind } from '@ms-monitoring/core/questionnaire/schema';
import { useMemo } from 'react';
import { useLanguage } from '../../contexts/LanguageContext';
import { usePatient } from '../../contexts/PatientContext';
import { useSetting } from '../../hooks/useSetting';
import { DRAFTS } from './useDraft';

/** The instrument for the language in use. One that was begun in another language is finished in that one. */
export function useInstrument(kind: InstrumentKind): Instrument {
  const { instruments } = usePatient();
  const [draft] = useSetting(DRAFTS[kind]);
  const inUse = useLanguage().language;
  const language =
    LANGUAGE_CODES.find((code) => draft && isDraftUsable(draft, instrumentFor(kind, code, instruments), Date.now())) ??
    inUse;
  return useMemo(() => instrumentFor(kind, language, instruments), [kind, language, instruments]);
}
