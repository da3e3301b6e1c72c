import { planPractice, PRACTICE_ITEMS } from '@ms-monitoring/core/cognition/plan';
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
import { Prompt } from './Prompt';
import { useRound } from './useRound';

export function PracticeRound({ onDone, onLeave }: Practice) {
  const { t } = useTranslation();
  const [plan] = useState(() => planPractice(Date.now()));
  const { round, prompt, pressed, onPress } = useRound(plan.round, true);
  const last = round.answers.at(-1);
  const missed = last?.correct === false;
  const tone = missed ? 'bad' : 'good';
  const feedback = missed && prompt ? t('cognition.practiceWrong', { digit: prompt }) : t('cognition.practiceRight');
  const step = { step: Math.min(PRACTICE_ITEMS, round.promptIndex + 1), total: PRACTICE_ITEMS };

  return (
    <Board
      title={t('cognition.practice')}
      onBack={prompt ? onLeave : onDone}
      pressed={pressed}
      onPress={onPress}
      top={
        <>
          <KeyStrip symbols={plan.key} marked={missed ? prompt : undefined} />
          <ProgressTrack value={round.promptIndex} total={PRACTICE_ITEMS} label={t('common.stepOf', step)} />
        </>
      }
    >
      {prompt ? (
        <>
          <Prompt digit={prompt} symbols={plan.key} />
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
