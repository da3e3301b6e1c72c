import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import { ActionButton } from '../common/ActionButton';
import { Notice } from '../common/Notice';
import { LoadingCards } from '../common/States';

export function HistoryFailure() {
  const { t } = useTranslation();
  const { refresh } = usePatient();
  const retry = useMutation({ mutationFn: () => refresh() });
  return (
    <Notice
      tone="bad"
      icon="cloud-offline-outline"
      title={t('sync.historyFailedTitle')}
      message={t('sync.historyFailed')}
    >
      <ActionButton
        kind="secondary"
        icon="refresh"
        label={t('common.tryAgain')}
        busy={retry.isPending}
        onPress={retry.mutate}
      />
    </Notice>
  );
}

/** Around whatever would say "due" or "none yet", which a new device cannot know before its first download. */
export function OnceHistoryIsKnown({ children, meanwhile }: { children: ReactNode; meanwhile?: ReactNode }) {
  const { history } = usePatient();
  if (history === 'known') return children;
  if (history === 'loading') return <LoadingCards count={4} />;
  return (
    <>
      <HistoryFailure />
      {meanwhile}
    </>
  );
}
