import type { Round } from '@ms-monitoring/core/dexterity/round';
import { PRACTICE_TARGETS, practicePlan } from '@ms-monitoring/core/dexterity/scoring';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { RoundEnd } from '../task/RoundEnd';
import { PinchSurface } from './PinchSurface';
import { RoundPage } from './RoundPage';

interface PracticeRoundProps {
  /** Null once the display's scale has changed, which ends the practice. */
  pointsPerMm: number | null;
  onDone: (round: Round) => void;
  onLeave: () => void;
}

export function PracticeRound({ pointsPerMm, onDone, onLeave }: PracticeRoundProps) {
  const { t } = useTranslation();
  const [plan] = useState(() => practicePlan(Date.now()));
  const [done, setDone] = useState(0);
  const [ended, setEnded] = useState<Round>();
  useEffect(() => {
    if (pointsPerMm === null) onLeave();
  }, [pointsPerMm, onLeave]);
  if (pointsPerMm === null) return null;

  return (
    <RoundPage
      title={t('dexterity.practice')}
      exit={<IconButton icon="arrow-back" label={t('common.back')} onPress={onLeave} />}
      gauge={
        <AppText variant="strong" tone="accent" centred maxFontSizeMultiplier={1.5}>
          {t('dexterity.fraction', { done, total: PRACTICE_TARGETS })}
        </AppText>
      }
    >
      {ended ? (
        <RoundEnd title={t('dexterity.practiceOver')} onOver={() => onDone(ended)} />
      ) : (
        <PinchSurface
          plan={plan}
          pointsPerMm={pointsPerMm}
          cues={['pinch', 'startWider', 'drag', 'lift']}
          onProgress={({ pinches, over }, round) => {
            setDone(pinches);
            if (over) setEnded(round);
          }}
        />
      )}
    </RoundPage>
  );
}
