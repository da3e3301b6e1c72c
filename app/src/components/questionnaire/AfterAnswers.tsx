import { BUILT_IN_ID_PREFIX } from '@ms-monitoring/core/questionnaire/builtIn';
import type { Instrument } from '@ms-monitoring/core/questionnaire/instrument';
import { suggestsHelp, type QuestionnaireResponse } from '@ms-monitoring/core/questionnaire/schema';
import { useEffect } from 'react';
import { NotWatchedLive } from './MoodSupport';
import { SourceNote } from './SourceNote';

interface AfterAnswersProps {
  instrument: Instrument;
  responses: readonly QuestionnaireResponse[];
  /** A result shows only once it is on disk, so from then on its draft may go. */
  onShown: () => Promise<void>;
}

/** What a questionnaire adds to its Result. */
export function AfterAnswers({ instrument, responses, onShown }: AfterAnswersProps) {
  // A draft that cannot be erased now expires by itself.
  useEffect(() => void onShown().catch(() => undefined), [onShown]);
  return (
    <>
      {instrument.kind === 'mood' && !responses.some(suggestsHelp) && <NotWatchedLive />}
      {!instrument.id.startsWith(BUILT_IN_ID_PREFIX) && <SourceNote instrument={instrument} />}
    </>
  );
}
