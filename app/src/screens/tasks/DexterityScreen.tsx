import { handToCarry } from '@ms-monitoring/core/dexterity/outcome';
import type { Round } from '@ms-monitoring/core/dexterity/round';
import { HANDS } from '@ms-monitoring/core/dexterity/schema';
import { sideOf } from '@ms-monitoring/core/dexterity/scoring';
import type { Session } from '@ms-monitoring/core/session/schema';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MeasureAgain } from '../../components/calibration/CalibrationStep';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { ToggleRow } from '../../components/common/ToggleRow';
import { BothHands } from '../../components/dexterity/BothHands';
import { DropsCard } from '../../components/dexterity/DropsCard';
import { KEPT_HAND } from '../../components/dexterity/keptHand';
import { PracticeRound } from '../../components/dexterity/PracticeRound';
import { useBoardFits } from '../../components/dexterity/useBoardFits';
import { useIntroSteps } from '../../components/dexterity/useIntroSteps';
import { UntestableNotice } from '../../components/sides/UntestableNotice';
import { useUntestable } from '../../components/sides/useUntestable';
import { TaskFrame } from '../../components/task/TaskFrame';
import type { Run } from '../../components/task/taskRun';
import { DOMINANT_HAND } from '../../config/profileSettings';
import { useCalibration } from '../../hooks/useCalibration';
import { useSessions } from '../../hooks/useSessions';
import { useSetting } from '../../hooks/useSetting';
import { mayHaveMultiTouch } from '../../services/device/multiTouch';

/** Once the display's scale has changed, the board would no longer be its true size. */
function ScaleLost({ run }: { run: Run<'dexterity'> }) {
  useEffect(() => run.abort('stopped'), [run]);
  return null;
}

export function DexterityScreen() {
  const { t } = useTranslation();
  const steps = useIntroSteps(mayHaveMultiTouch());
  const { pointsPerMm } = useCalibration();
  const [dominantHand] = useSetting(DOMINANT_HAND);
  const [practice, setPractice] = useState<Round | null>(null);
  const fits = useBoardFits(pointsPerMm ?? 0);
  const [untestable] = useUntestable('hand');
  const sessions = useSessions('dexterity');
  const [kept] = useSetting(KEPT_HAND);
  const [carryOn, setCarryOn] = useState(true);
  const conditions =
    pointsPerMm !== null && dominantHand !== null
      ? { pointsPerMm, dominantHand, ...(untestable.length > 0 && { untestable }) }
      : null;

  // Asked afresh at Start, since the hour may have run out while the intro was open.
  const carriable = () => (conditions && sessions ? handToCarry(kept, sessions, conditions, Date.now()) : null);
  const carriableHand = carriable()?.row.hand;
  const carriableSide = carriableHand && dominantHand && sideOf(carriableHand, dominantHand);

  function adviceOn({ reason }: Session) {
    if (reason === 'noMultiTouch') return t('dexterity.twoFingersAdvice');
    if (carriableSide) return t(`dexterity.handKept.${carriableSide}`);
    return reason === 'timedPartInterrupted' ? t('dexterity.interruptedAdvice') : undefined;
  }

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
          <UntestableNotice part="hand" />
          {carriableSide && (
            <Card>
              <ToggleRow
                label={t(`dexterity.carryOn.${carriableSide}`)}
                hint={t('dexterity.carryOnHint')}
                value={carryOn}
                onChange={setCarryOn}
              />
            </Card>
          )}
          <MeasureAgain />
        </>
      }
      canStart={conditions !== null && fits && sessions !== undefined && untestable.length < HANDS.length}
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
      test={(run) =>
        conditions ? (
          <BothHands run={run} conditions={conditions} practice={practice} carried={carryOn ? carriable() : null} />
        ) : (
          <ScaleLost run={run} />
        )
      }
      resultDetails={(session) => <DropsCard session={session} />}
      attemptAdvice={adviceOn}
    />
  );
}
