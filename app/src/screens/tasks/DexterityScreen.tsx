import type { Round } from '@ms-monitoring/core/dexterity/round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MeasureAgain } from '../../components/calibration/CalibrationStep';
import { Notice } from '../../components/common/Notice';
import { BothHands } from '../../components/dexterity/BothHands';
import { DropsCard } from '../../components/dexterity/DropsCard';
import { PracticeRound } from '../../components/dexterity/PracticeRound';
import { useBoardFits } from '../../components/dexterity/useBoardFits';
import { useIntroSteps } from '../../components/dexterity/useIntroSteps';
import { TaskFrame } from '../../components/task/TaskFrame';
import { DOMINANT_HAND } from '../../config/profileSettings';
import { useCalibration } from '../../hooks/useCalibration';
import { useSetting } from '../../hooks/useSetting';
import { mayHaveMultiTouch } from '../../services/device/multiTouch';

export function DexterityScreen() {
  const { t } = useTranslation();
  const steps = useIntroSteps(mayHaveMultiTouch());
  const { pointsPerMm } = useCalibration();
  const [dominantHand] = useSetting(DOMINANT_HAND);
  const [practice, setPractice] = useState<Round | null>(null);
  const fits = useBoardFits(pointsPerMm ?? 0);
  const conditions = pointsPerMm !== null && dominantHand !== null ? { pointsPerMm, dominantHand } : null;

  return (
    <TaskFrame
      taskType="dexterity"
      steps={steps}
      conditions={[
        { icon: 'phone-portrait-outline', text: t('dexterity.flat') },
        { icon: 'volume-mute-outline', text: t('dexterity.seated') },
        { icon: 'water-outline', text: t('dexterity.dry') },
      ]}
      readyExtra={
        <>
          {!fits && <Notice tone="bad" title={t('dexterity.noRoomTitle')} message={t('dexterity.noRoom')} />}
          <MeasureAgain />
        </>
      }
      canStart={conditions !== null && fits}
      practice={({ onDone, onLeave }) => (
        <PracticeRound
          pointsPerMm={pointsPerMm}
          onLeave={onLeave}
          onDone={(round) => {
            setPractice(round);
            onDone();
          }}
        />
      )}
      test={(run) => <BothHands run={run} conditions={conditions} practice={practice} />}
      resultDetails={({ results }) => <DropsCard results={results} />}
      attemptAdvice={({ reason }) => (reason === 'noMultiTouch' ? t('dexterity.twoFingersAdvice') : undefined)}
    />
  );
}
