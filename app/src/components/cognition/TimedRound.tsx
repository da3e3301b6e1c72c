import type { SymbolKey } from '@ms-monitoring/core/cognition/plan';
import { deadlineOf, type Round, type RoundPlan } from '@ms-monitoring/core/cognition/round';
import { useEffect, useEffectEvent, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../constants/metrics';
import { useDeadline } from '../../hooks/useDeadline';
import { useTimedPart } from '../../hooks/useTimedPart';
import { AppText } from '../common/AppText';
import { CountdownRing } from '../task/CountdownRing';
import { RoundEnd } from '../task/RoundEnd';
import type { Run } from '../task/taskRun';
import { LEAD_IN_S, useRoundClock } from '../task/useRoundClock';
import { Board } from './Board';
import { KeyStrip } from './KeyStrip';
import { LivePrompt } from './LivePrompt';
import { LiveRound, useRoundPart } from './liveRound';

interface TimedRoundProps {
  run: Run<'cognition'>;
  plan: RoundPlan;
  /** Absent in the baseline, which shows digits. */
  symbols?: SymbolKey;
  exit: ReactNode;
  /** Called at the deadline, and again if an earlier touch arrives late. */
  onTimeUp: (round: Round) => void;
  onOver: (round: Round) => void;
}

export function TimedRound({ run, plan, symbols, exit, onTimeUp, onOver }: TimedRoundProps) {
  const { t } = useTranslation();
  const [live] = useState(() => new LiveRound(plan));
  const deadlineMs = useRoundPart(live, deadlineOf);
  const [reachedMs, setReachedMs] = useState<number>();
  const timeUp = reachedMs === deadlineMs;
  const { started, going, leadInEndsMs } = useRoundClock(run, timeUp);
  useLayoutEffect(() => live.feed({ type: going ? 'resumed' : 'paused', atMs: performance.now() }), [live, going]);
  useDeadline(going ? deadlineMs : null, () => setReachedMs(deadlineMs ?? undefined));
  useTimedPart(deadlineMs, plan.durationMs, run.timePart);

  const ended = useRoundPart(live, (round) => (timeUp ? round : undefined));
  const reportTimeUp = useEffectEvent(onTimeUp);
  useEffect(() => {
    if (ended) reportTimeUp(ended);
  }, [ended]);

  return (
    <Board
      title={t('tasks.cognition')}
      action={!timeUp && exit}
      live={live}
      top={
        symbols ? (
          <KeyStrip symbols={symbols} blank={!going} />
        ) : (
          <AppText tone="muted" centred>
            {t('cognition.baselineHint')}
          </AppText>
        )
      }
    >
      {leadInEndsMs !== null && (
        <>
          <CountdownRing deadlineMs={leadInEndsMs} totalS={LEAD_IN_S} size={96} />
          <AppText variant="heading">{t('cognition.getReady')}</AppText>
        </>
      )}
      {started && <LivePrompt live={live} symbols={symbols} hidden={timeUp || !going} />}
      {deadlineMs !== null && going && !timeUp && (
        <View style={styles.clock}>
          <CountdownRing deadlineMs={deadlineMs} totalS={plan.durationMs / 1000} size={TOUCH_TARGET} />
        </View>
      )}
      {ended && <RoundEnd title={t('cognition.timeUp')} onOver={() => onOver(ended)} />}
    </Board>
  );
}

const styles = StyleSheet.create({ clock: { position: 'absolute', top: 0, right: 0 } });
