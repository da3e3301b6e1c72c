import type { Round } from '@ms-monitoring/core/dexterity/round';
import type { Scene } from '@ms-monitoring/core/dexterity/scene';
import { HAND_DURATION_S, type Side } from '@ms-monitoring/core/dexterity/schema';
import { timedPlan } from '@ms-monitoring/core/dexterity/scoring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../constants/metrics';
import { useTimedPart } from '../../hooks/useTimedPart';
import type { Run } from '../task/taskRun';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { CountdownRing } from '../task/CountdownRing';
import { StopButton } from '../task/StopButton';
import { RoundEnd } from '../task/RoundEnd';
import { LEAD_IN_S, useRoundClock } from '../task/useRoundClock';
import { PinchSurface } from './PinchSurface';
import { RoundPage } from './RoundPage';
import { useBoardFits } from './useBoardFits';
import { useTurnWatch } from './useTurnWatch';

interface TimedRoundProps {
  run: Run<'dexterity'>;
  seed: number;
  side: Side;
  pointsPerMm: number;
  onTimeUp: (round: Round) => void;
  onOver: (round: Round) => void;
}

export function TimedRound({ run, seed, side, pointsPerMm, onTimeUp, onOver }: TimedRoundProps) {
  const { t } = useTranslation();
  const [plan] = useState(() => timedPlan(seed));
  const [plannedEndMs, setPlannedEndMs] = useState<number | null>(null);
  const [stalledMs, setStalledMs] = useState(0);
  const [ended, setEnded] = useState<Round>();
  const { started, going, leadInEndsMs } = useRoundClock(run, ended !== undefined);
  const fits = useBoardFits(pointsPerMm);
  const paused = !going || !fits;
  useTurnWatch(run, going && !ended, fits);

  // The round keeps its own deadline on the UI thread's clock. This copy is for the ring and for interruptions.
  const deadlineMs = plannedEndMs === null ? null : plannedEndMs + stalledMs;
  useTimedPart(deadlineMs, plan.durationMs, run.timePart);

  function follow({ secondsLeft, over }: Scene, round: Round) {
    if (plannedEndMs === null) setPlannedEndMs(performance.now() + secondsLeft * 1000 - round.stalledMs);
    setStalledMs(round.stalledMs);
    if (!over) return;
    setEnded(round);
    onTimeUp(round);
  }

  return (
    <RoundPage
      title={t(`dexterity.hand.${side}`)}
      exit={!ended && <StopButton />}
      gauge={
        deadlineMs !== null &&
        !paused && <CountdownRing deadlineMs={deadlineMs} totalS={HAND_DURATION_S} size={TOUCH_TARGET} />
      }
    >
      {ended ? (
        <RoundEnd title={t('dexterity.timeUp')} onOver={() => onOver(ended)} />
      ) : (
        <View style={styles.fill}>
          {started && (
            <PinchSurface
              plan={plan}
              pointsPerMm={pointsPerMm}
              cues={['startWider']}
              paused={paused}
              onProgress={follow}
            />
          )}
          {paused && (
            <Column centred gap="large" style={StyleSheet.absoluteFill}>
              {fits && leadInEndsMs !== null && (
                <CountdownRing deadlineMs={leadInEndsMs} totalS={LEAD_IN_S} size={160} />
              )}
              {(going || leadInEndsMs !== null) && (
                <AppText variant="heading" centred>
                  {t(fits ? 'dexterity.getReady' : 'dexterity.turnBack')}
                </AppText>
              )}
            </Column>
          )}
        </View>
      )}
    </RoundPage>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
