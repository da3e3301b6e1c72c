import type { Key } from '@ms-monitoring/core/vision/line';
import { EXPECTED_SPEECH, understandSpeech, type Guess } from '@ms-monitoring/core/vision/spoken';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForeground } from '../../hooks/useForeground';
import { listen } from '../../services/device/speech';

type Hearing = 'listening' | 'unclear' | 'failed';

/** Listens while mounted and in the foreground. Speech begun before `lastPressMs` was about an earlier letter. */
export function useSpokenKeys(lastPressMs: number, onKey: (key: Key) => void): Hearing {
  const [hearing, setHearing] = useState<Hearing>('listening');
  const inForeground = useForeground();

  const onHeard = useEffectEvent((guesses: Guess[], spokenAtMs: number) => {
    const key = spokenAtMs < lastPressMs ? null : understandSpeech(guesses);
    setHearing(key ? 'listening' : 'unclear');
    if (key) onKey(key);
  });

  useEffect(() => {
    if (!inForeground) return;
    setHearing('listening');
    return listen({
      expectedWords: EXPECTED_SPEECH,
      onHeard: (guesses, spokenAtMs) => onHeard(guesses, spokenAtMs),
      onFailed: () => setHearing('failed'),
    });
  }, [inForeground]);
  return hearing;
}
