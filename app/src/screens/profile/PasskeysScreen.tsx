import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { FailureText } from '../../components/common/FailureText';
import { IconLine } from '../../components/common/IconLine';
import { Page } from '../../components/common/Page';
import { EmptyState, LoadFailure, LoadingCards } from '../../components/common/States';
import { useConfirm } from '../../hooks/useConfirm';
import type { ScreenProps } from '../../navigation/routes';
import { api } from '../../services/api';
import { formatInstant } from '../../utils/format';
import { addPasskey } from '../../services/device/passkeys';

export function PasskeysScreen({ navigation }: ScreenProps<'Passkeys'>) {
  const { t } = useTranslation();
  const { confirm, dialog } = useConfirm();
  const list = useQuery({ queryKey: ['passkeys'], queryFn: () => api('listPasskeys') });
  const change = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    onSuccess: () => list.refetch(),
  });

  async function remove(id: string) {
    const confirmed = await confirm({
      title: t('passkeys.removeTitle'),
      message: t('passkeys.removeMessage'),
      confirmLabel: t('passkeys.remove'),
      destructive: true,
    });
    if (confirmed) change.mutate(() => api('removePasskey', { params: { id } }));
  }

  return (
    <Page
      title={t('profile.rows.Passkeys')}
      onBack={navigation.goBack}
      footer={
        <>
          <FailureText error={change.error} />
          <ActionButton
            icon="add"
            label={t('passkeys.add')}
            busy={change.isPending}
            onPress={() => change.mutate(addPasskey)}
          />
        </>
      }
    >
      <AppText tone="muted">{t('passkeys.explanation')}</AppText>
      {list.isPending && <LoadingCards count={1} />}
      {list.isError && <LoadFailure error={list.error} onRetry={list.refetch} />}
      {list.data?.passkeys.length === 0 && <EmptyState icon="key-outline" title={t('passkeys.none')} />}
      {list.data?.passkeys.map(({ id, createdAt, lastUsedAt }) => (
        <Card key={id}>
          <IconLine icon="key-outline" text={t('passkeys.added', { date: formatInstant(createdAt, 'dateTime') })} />
          <AppText tone="muted">
            {lastUsedAt
              ? t('passkeys.lastUsed', { date: formatInstant(lastUsedAt, 'dateTime') })
              : t('passkeys.neverUsed')}
          </AppText>
          <ActionButton kind="destructive" label={t('passkeys.remove')} onPress={() => remove(id)} />
        </Card>
      ))}
      {dialog}
    </Page>
  );
}
