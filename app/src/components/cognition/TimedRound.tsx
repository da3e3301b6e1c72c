import type { SymbolKey } from '@ms-monitoring/core/cognition/plan';
import { deadlineOf, type Round, type RoundPlan } from '@ms-monitoring/core/cognition/round';
import type { Span } from '@ms-monitoring/core/session/interruption';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../constants/metrics';
import { useDeadline } from '../../hooks/useDeadline';
import { useTimedPart } from '../../hooks/useTimedPart';
import { AppText } from '../common/AppText';
import { CountdownRing } from '../task/CountdownRing';
import { RoundEnd } from '../task/RoundEnd';
import { Board } from './Board';
import { KeyStrip } from './KeyStrip';
import { LivePrompt } from './LivePrompt';
import { LiveRound, useRoundPart } from './liveRound';

const LEAD_IN_S = 3;

interface TimedRoundProps {
  plan: RoundPlan;
  /** Absent in the baseline, which shows digits. */
  symbols?: SymbolKey;
  exit: ReactNode;
  /** Told of the timed span, and then of any time added to it for a stall. */
  onTimed?: (span: Span) => void;
  /** Called at the deadline, and again if an earlier touch arrives late. */
  onTimeUp?: (round: Round) => void;
  onOver: (round: Round) => void;
}

export function TimedRound({ plan, symbols, exit, onTimed, onTimeUp, onOver }: TimedRoundProps) {
  const { t } = useTranslation();
  const [leadInEndsMs] = useState(() => performance.now() + LEAD_IN_S * 1000);
  const [started, setStarted] = useState(false);
  useDeadline(leadInEndsMs, () => setStarted(true));

  const [live] = useState(() => new LiveRound(plan));
  const deadlineMs = useRoundPart(live, deadlineOf);
  const [reachedMs, setReachedMs] = useState<number>();
  useDeadline(deadlineMs, () => setReachedMs(deadlineMs ?? undefined));
  const timeUp = reachedMs === deadlineMs;

  useTimedPart(deadlineMs, plan.durationMs, onTimed);

  const ended = useRoundPart(live, (round) => (timeUp ? round : undefined));
  const reportTimeUp = useEffectEvent((round: Round) => onTimeUp?.(round));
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
          <KeyStrip symbols={symbols} blank={!started} />
        ) : (
          <AppText tone="muted" centred>
            {t('cognition.baselineHint')}
          </AppText>
        )
      }
    >
      {!started && (
        <>
          <CountdownRing deadlineMs={leadInEndsMs} totalS={LEAD_IN_S} size={96} />
          <AppText variant="heading">{t('cognition.getReady')}</AppText>
        </>
      )}
      {started && <LivePrompt live={live} symbols={symbols} hidden={timeUp} />}
      {deadlineMs !== null && !timeUp && (
        <View style={styles.clock}>
          <CountdownRing deadlineMs={deadlineMs} totalS={plan.durationMs / 1000} size={TOUCH_TARGET} />
        </View>
      )}
      {ended && <RoundEnd title={t('cognition.timeUp')} onOver={() => onOver(ended)} />}
    </Board>
  );
}

const styles = StyleSheet.create({ clock: { position: 'absolute', top: 0, right: 0 } });
