import { draftSchema, isDraftUsable, type DraftAnswers } from '@ms-monitoring/core/questionnaire/draft';
import { instrumentIdOf, type Instrument } from '@ms-monitoring/core/questionnaire/instrument';
import { useCallback, useEffect } from 'react';
import { defineSetting } from '../../data/settings';
import { useSetting } from '../../hooks/useSetting';

export const DRAFTS = {
  fatigue: defineSetting('fatigueDraft', draftSchema.nullable(), null),
  mood: defineSetting('moodDraft', draftSchema.nullable(), null),
};

/** The answers of an unfinished questionnaire. A draft that is too old, or for other wording, is erased. */
export function useDraft(instrument: Instrument) {
  const [draft, store] = useSetting(DRAFTS[instrument.kind]);
  const answers = draft && isDraftUsable(draft, instrument, Date.now()) ? draft.answers : undefined;
  const clear = useCallback(() => store(null), [store]);
  const save = (next: DraftAnswers) =>
    store({ instrumentId: instrumentIdOf(instrument), answers: next, savedAtMs: Date.now() });

  const stale = draft !== null && !answers;
  useEffect(() => {
    // If this fails the draft is still never used, and the next visit tries again.
    if (stale) clear().catch(() => undefined);
  }, [stale, clear]);

  return { answers, save, clear };
}
export type DraftHandle = ReturnType<typeof useDraft>;
