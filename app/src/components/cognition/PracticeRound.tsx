import { planPractice, PRACTICE_ITEMS } from '@ms-monitoring/core/cognition/plan';
import { promptOf } from '@ms-monitoring/core/cognition/round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { ProgressTrack } from '../common/ProgressTrack';
import type { Practice } from '../task/TaskFrame';
import { RoundEnd } from '../task/RoundEnd';
import { Board } from './Board';
import { KeyStrip } from './KeyStrip';
import { LivePrompt } from './LivePrompt';
import { LiveRound, useLastAnswer, useRoundPart } from './liveRound';

export function PracticeRound({ onDone, onLeave }: Practice) {
  const { t } = useTranslation();
  const [plan] = useState(() => planPractice(Date.now()));
  const [live] = useState(() => new LiveRound(plan.round));
  const prompt = useRoundPart(live, promptOf);
  const promptIndex = useRoundPart(live, (round) => round.promptIndex);
  const last = useLastAnswer(live);
  const missed = last?.correct === false;
  const tone = missed ? 'bad' : 'good';
  const feedback = missed && prompt ? t('cognition.practiceWrong', { digit: prompt }) : t('cognition.practiceRight');
  const step = { step: Math.min(PRACTICE_ITEMS, promptIndex + 1), total: PRACTICE_ITEMS };

  return (
    <Board
      title={t('cognition.practice')}
      onBack={prompt ? onLeave : onDone}
      live={live}
      top={
        <>
          <KeyStrip symbols={plan.key} marked={missed ? prompt : undefined} />
          <ProgressTrack value={promptIndex} total={PRACTICE_ITEMS} label={t('common.stepOf', step)} />
        </>
      }
    >
      {prompt ? (
        <>
          <LivePrompt live={live} symbols={plan.key} />
          <Row gap="tight" aria-live="polite">
            {last && <Icon name={missed ? 'close-circle' : 'checkmark-circle'} tone={tone} />}
            <AppText variant="strong" tone={last ? tone : 'muted'}>
              {last ? feedback : t('cognition.tapTitle')}
            </AppText>
          </Row>
        </>
      ) : (
        <RoundEnd title={t('cognition.practiceOver')} note={t('cognition.practiceNext')} onOver={onDone} />
      )}
    </Board>
  );
}
