import type { ReplyOf } from '@ms-monitoring/core/api/routes';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { FailureText } from '../../components/common/FailureText';
import { notify } from '../../components/common/notify';
import { Page } from '../../components/common/Page';
import { LoadFailure, LoadingCards } from '../../components/common/States';
import { useConfirm } from '../../hooks/useConfirm';
import type { ScreenProps } from '../../navigation/routes';
import { api, isApiError } from '../../services/api';
import { formatInstant } from '../../utils/format';

type SignIn = ReplyOf<'listSignIns'>['signIns'][number];

function DeviceCard({ signIn, onEnded }: { signIn: SignIn; onEnded: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const { confirm, dialog } = useConfirm();
  const { id, signedInAt, byPasskey, isCurrent } = signIn;
  const name = signIn.deviceName || t('devices.unnamed');
  const end = useMutation({
    async mutationFn() {
      await api('endSignIn', { params: { id } }).catch((error: unknown) => {
        // It has signed out meanwhile, or an earlier reply was lost.
        if (!isApiError(error, 'notFound')) throw error;
      });
      notify(t('devices.ended'));
      await onEnded();
    },
  });
  const question = {
    title: t('devices.endTitle', { name }),
    message: t('devices.endMessage'),
    confirmLabel: t('common.signOut'),
    destructive: true,
  };

  return (
    <Card title={isCurrent ? t('devices.current') : undefined}>
      <AppText variant="heading">{name}</AppText>
      <AppText tone="muted">
        {signedInAt
          ? t(byPasskey ? 'devices.byPasskey' : 'devices.byCode', { date: formatInstant(signedInAt, 'dateTime') })
          : t('devices.undated')}
      </AppText>
      {!isCurrent && (
        <ActionButton
          kind="destructive"
          label={question.confirmLabel}
          aria-label={t('common.labelled', { label: question.confirmLabel, value: name })}
          busy={end.isPending}
          onPress={async () => (await confirm(question)) && end.mutate()}
        />
      )}
      <FailureText error={end.error} />
      {dialog}
    </Card>
  );
}

export function DevicesScreen({ navigation }: ScreenProps<'Devices'>) {
  const { t } = useTranslation();
  const list = useQuery({ queryKey: ['signIns'], queryFn: () => api('listSignIns'), gcTime: 0 });
  return (
    <Page title={t('profile.rows.Devices')} onBack={navigation.goBack} onRefresh={list.refetch}>
      <AppText tone="muted">{t('devices.explanation')}</AppText>
      {list.isPending && <LoadingCards count={1} />}
      {list.isError && <LoadFailure error={list.error} onRetry={list.refetch} />}
      {list.data?.signIns.map((signIn) => (
        <DeviceCard key={signIn.id} signIn={signIn} onEnded={list.refetch} />
      ))}
    </Page>
  );
}
