import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { FailureText } from '../../components/common/FailureText';
import { IconLine } from '../../components/common/IconLine';
import { Notice } from '../../components/common/Notice';
import { Page } from '../../components/common/Page';
import { StepHeading } from '../../components/common/StepHeading';
import { ExportRow } from '../../components/privacy/ExportRow';
import { WithdrawalNotice } from '../../components/privacy/WithdrawalNotice';
import { useAuthSession } from '../../contexts/AuthContext';
import { usePatient } from '../../contexts/PatientContext';
import { useConfirm } from '../../hooks/useConfirm';
import type { ScreenProps } from '../../navigation/routes';
import { isOutage } from '../../services/api';
import { deleteAccount } from '../../services/auth/deleteAccount';

type Reach = 'everything' | 'thisPhone';

export function DeletionScreen({ navigation }: ScreenProps<'Deletion'>) {
  const { t } = useTranslation();
  const auth = useAuthSession();
  const count = usePatient().onlyHereCount;
  const { confirm, dialog } = useConfirm();
  const erase = useMutation({
    mutationFn: (reach: Reach) =>
      reach === 'everything' ? deleteAccount(auth) : auth.wipeDevice('deletionUnconfirmed'),
  });
  const unconfirmed = isOutage(erase.error);

  function buttonFor(reach: Reach) {
    const question = {
      title: t(`deletion.${reach}.title`),
      message: reach === 'thisPhone' && count > 0 ? t('leaving.onlyHere', { count }) : t(`deletion.${reach}.message`),
      confirmLabel: t(`deletion.${reach}.confirm`),
      destructive: true,
    };
    return (
      <ActionButton
        kind="destructive"
        label={t(`deletion.${reach}.action`)}
        busy={erase.isPending}
        onPress={async () => (await confirm(question)) && erase.mutate(reach)}
      />
    );
  }

  return (
    <Page
      key={String(unconfirmed)}
      title={t('deletion.title')}
      onBack={navigation.goBack}
      footer={
        <>
          {!unconfirmed && <FailureText error={erase.error} />}
          {buttonFor('everything')}
        </>
      }
    >
      {unconfirmed && (
        <Notice tone="bad" title={t('deletion.offlineTitle')} message={t('deletion.offline')}>
          {buttonFor('thisPhone')}
        </Notice>
      )}
      {unconfirmed && <WithdrawalNotice />}
      <StepHeading title={t('deletion.heading')} />
      <Card>
        <IconLine icon="people-outline" text={t('deletion.access')} />
        <IconLine icon="phone-portrait-outline" text={t('deletion.phone')} />
        <IconLine icon="server-outline" text={t('deletion.server')} />
        <IconLine icon="medkit-outline" text={t('deletion.care')} />
      </Card>
      <AppText>{t('deletion.exportFirst')}</AppText>
      <ExportRow />
      {dialog}
    </Page>
  );
}
