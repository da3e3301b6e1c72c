import type { Round } from '@ms-monitoring/core/dexterity/round';
import type { Scene } from '@ms-monitoring/core/dexterity/scene';
import { HAND_DURATION_S, type Side } from '@ms-monitoring/core/dexterity/schema';
import { timedPlan } from '@ms-monitoring/core/dexterity/scoring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TOUCH_TARGET } from '../../constants/metrics';
import { useDeadline } from '../../hooks/useDeadline';
import { useTimedPart } from '../../hooks/useTimedPart';
import type { Run } from '../task/taskRun';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { CountdownRing } from '../task/CountdownRing';
import { StopButton } from '../task/StopButton';
import { RoundEnd } from '../task/RoundEnd';
import { PinchSurface } from './PinchSurface';
import { RoundPage } from './RoundPage';

const LEAD_IN_S = 3;

interface TimedRoundProps {
  run: Run<'dexterity'>;
  seed: number;
  side: Side;
  pointsPerMm: number;
  onDone: (round: Round) => void;
}

export function TimedRound({ run, seed, side, pointsPerMm, onDone }: TimedRoundProps) {
  const { t } = useTranslation();
  const [plan] = useState(() => timedPlan(seed));
  const [leadInEndMs, setLeadInEndMs] = useState<number | null>(() => performance.now() + LEAD_IN_S * 1000);
  const [plannedEndMs, setPlannedEndMs] = useState<number | null>(null);
  const [stalledMs, setStalledMs] = useState(0);
  const [ended, setEnded] = useState<Round>();
  useDeadline(leadInEndMs, () => setLeadInEndMs(null));
  // The round keeps its own deadline on the UI thread's clock. This copy is for the ring and for interruptions.
  const deadlineMs = plannedEndMs === null ? null : plannedEndMs + stalledMs;
  useTimedPart(deadlineMs, plan.durationMs, run.timePart);

  function follow({ secondsLeft, over }: Scene, round: Round) {
    if (plannedEndMs === null) setPlannedEndMs(performance.now() + secondsLeft * 1000 - round.stalledMs);
    setStalledMs(round.stalledMs);
    if (over) setEnded(round);
  }

  function body() {
    if (ended) return <RoundEnd title={t('dexterity.timeUp')} onOver={() => onDone(ended)} />;
    if (leadInEndMs === null) {
      return <PinchSurface plan={plan} pointsPerMm={pointsPerMm} cues={['startWider']} onProgress={follow} />;
    }
    return (
      <Column grow centred gap="large">
        <CountdownRing deadlineMs={leadInEndMs} totalS={LEAD_IN_S} size={160} />
        <AppText variant="heading">{t('dexterity.getReady')}</AppText>
      </Column>
    );
  }

  return (
    <RoundPage
      title={t(`dexterity.hand.${side}`)}
      exit={<StopButton onStop={() => run.abort('stopped')} />}
      gauge={
        deadlineMs !== null && <CountdownRing deadlineMs={deadlineMs} totalS={HAND_DURATION_S} size={TOUCH_TARGET} />
      }
    >
      {body()}
    </RoundPage>
  );
}
