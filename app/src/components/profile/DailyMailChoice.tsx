import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { Card } from '../common/Card';
import { FailureText } from '../common/FailureText';
import { Notice } from '../common/Notice';
import { LoadFailure, LoadingCards } from '../common/States';
import { ToggleRow } from '../common/ToggleRow';

export function DailyMailChoice() {
  const { t } = useTranslation();
  const choice = useQuery({ queryKey: ['dailyMail'], queryFn: () => api('getDailyMail'), gcTime: 0 });
  const change = useMutation({
    mutationFn: (enabled: boolean) => api('putDailyMail', { body: { enabled } }),
    onSettled: () => choice.refetch(),
  });
  if (choice.isError) return <LoadFailure error={choice.error} onRetry={choice.refetch} />;
  if (!choice.data) return <LoadingCards count={1} />;
  return (
    <Card>
      <ToggleRow
        label={t('desk.dailyMail.label')}
        hint={t('desk.dailyMail.hint')}
        value={choice.data.enabled}
        disabled={change.isPending}
        onChange={change.mutate}
      />
      {choice.data.enabled && !choice.data.canSend && <Notice tone="bad" message={t('desk.dailyMail.cannotSend')} />}
      <FailureText error={change.error} />
    </Card>
  );
}
