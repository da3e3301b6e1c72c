import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { Card } from '../../components/common/Card';
import { FailureText } from '../../components/common/FailureText';
import { IconLine } from '../../components/common/IconLine';
import { Notice } from '../../components/common/Notice';
import { Page } from '../../components/common/Page';
import { ExportRow } from '../../components/privacy/ExportRow';
import { WithdrawalNotice } from '../../components/privacy/WithdrawalNotice';
import { useAuth } from '../../contexts/AuthContext';
import { usePatient } from '../../contexts/PatientContext';
import { useConfirm } from '../../hooks/useConfirm';
import type { ScreenProps } from '../../navigation/routes';

export function RemovalScreen({ navigation }: ScreenProps<'Removal'>) {
  const { t } = useTranslation();
  const { wipeDevice } = useAuth();
  const count = usePatient().onlyHereCount;
  const { confirm, dialog } = useConfirm();
  const wipe = useMutation({ mutationFn: () => wipeDevice('deviceWiped') });
  const loss = count > 0 ? t('leaving.onlyHere', { count }) : t('leaving.noneOnlyHere');
  const question = {
    title: t('leaving.removal.title'),
    message: loss,
    confirmLabel: t('leaving.removal.confirm'),
    destructive: true,
  };

  return (
    <Page
      title={t('leaving.remove')}
      onBack={navigation.goBack}
      footer={
        <>
          <FailureText error={wipe.error} />
          <ActionButton
            kind="destructive"
            label={t('leaving.removal.action')}
            busy={wipe.isPending}
            onPress={async () => (await confirm(question)) && wipe.mutate()}
          />
        </>
      }
    >
      <Card>
        <IconLine icon="phone-portrait-outline" text={t('leaving.removal.device')} />
        <IconLine icon="server-outline" text={t('leaving.removal.account')} />
      </Card>
      <Notice tone={count > 0 ? 'bad' : 'good'} message={loss} />
      <WithdrawalNotice />
      <ExportRow />
      {dialog}
    </Page>
  );
}
