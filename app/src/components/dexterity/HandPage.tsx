import type { Side } from '@ms-monitoring/core/task/sides';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../common/ActionButton';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { EmptyState } from '../common/States';
import { SkipSideButton } from '../sides/SkipSideButton';
import { StopButton } from '../task/StopButton';
import { useBoardFits } from './useBoardFits';

interface HandProps {
  side: Side;
  pointsPerMm: number;
  onStart: () => void;
  onSkip: (always: boolean) => void;
}

interface BeforeHandProps extends HandProps {
  title: string;
  message: string;
  startLabel: string;
  onTried?: () => void;
}

function BeforeHand({ side, pointsPerMm, title, message, startLabel, onStart, onTried, onSkip }: BeforeHandProps) {
  const { t } = useTranslation();
  const fits = useBoardFits(pointsPerMm);
  const skipQuestion = {
    title: t(`dexterity.skipTitle.${side}`),
    message: t('dexterity.skipMessage'),
    confirmLabel: t('dexterity.skipConfirm'),
  };
  return (
    <Page
      title={t('tasks.dexterity')}
      action={<StopButton />}
      footer={
        <>
          <ActionButton label={startLabel} disabled={!fits} onPress={onStart} />
          {onTried && <ActionButton kind="secondary" label={t('dexterity.tried')} onPress={onTried} />}
          <SkipSideButton part="hand" side={side} label={t('dexterity.skip')} question={skipQuestion} onSkip={onSkip} />
        </>
      }
    >
      {!fits && <Notice tone="bad" title={t('dexterity.noRoomTitle')} message={t('dexterity.noRoom')} />}
      <EmptyState icon={`hand-${side}-outline`} title={title} message={message} />
    </Page>
  );
}

/** Names the hand to use: the first of two, the next, or the only one. Before the next it is also the rest. */
export function HandPage({ turn, ...hand }: HandProps & { turn: 'first' | 'next' | 'hand' }) {
  const { t } = useTranslation();
  return (
    <BeforeHand
      {...hand}
      title={t(`dexterity.${turn}.${hand.side}`)}
      message={t(turn === 'next' ? 'dexterity.restHint' : 'dexterity.firstHint')}
      startLabel={t(`dexterity.startHand.${hand.side}`)}
    />
  );
}

/** Thirty seconds without a touch are a score of 0 only if the patient says that they tried. */
export function NoTouchPage(props: HandProps & { onTried: () => void }) {
  const { t } = useTranslation();
  return (
    <BeforeHand
      {...props}
      title={t(`dexterity.noTouchTitle.${props.side}`)}
      message={t('dexterity.noTouch')}
      startLabel={t('dexterity.again')}
    />
  );
}
