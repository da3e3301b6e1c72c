import type { Side } from '@ms-monitoring/core/dexterity/schema';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/useConfirm';
import { ActionButton } from '../common/ActionButton';
import { Page } from '../common/Page';
import { EmptyState } from '../common/States';
import { StopButton } from '../task/StopButton';

interface HandPageProps {
  side: Side;
  first: boolean;
  onStart: () => void;
  onSkip: () => void;
  onStop: () => void;
}

/** Names the hand to use. Before the second hand it is also the rest. */
export function HandPage({ side, first, onStart, onSkip, onStop }: HandPageProps) {
  const { t } = useTranslation();
  const { confirm, dialog } = useConfirm();
  const askToSkip = async () => {
    const confirmed = await confirm({
      title: t(`dexterity.skipTitle.${side}`),
      message: t('dexterity.skipMessage'),
      confirmLabel: t('dexterity.skipConfirm'),
    });
    if (confirmed) onSkip();
  };

  return (
    <Page
      title={t('tasks.dexterity')}
      action={<StopButton onStop={onStop} />}
      footer={
        <>
          <ActionButton label={t(`dexterity.startHand.${side}`)} onPress={onStart} />
          <ActionButton kind="quiet" label={t('dexterity.skip')} onPress={askToSkip} />
        </>
      }
    >
      <EmptyState
        icon={`hand-${side}-outline`}
        title={t(`dexterity.${first ? 'first' : 'next'}.${side}`)}
        message={t(first ? 'dexterity.firstHint' : 'dexterity.restHint')}
      />
      {dialog}
    </Page>
  );
}
