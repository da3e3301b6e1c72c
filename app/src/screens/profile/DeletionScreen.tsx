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
import { useAuth } from '../../contexts/AuthContext';
import { useConfirm } from '../../hooks/useConfirm';
import type { ScreenProps } from '../../navigation/routes';
import { api, isOutage } from '../../services/api';
import { notify } from '../../components/common/notify';

type Reach = 'everything' | 'thisPhone';

export function DeletionScreen({ navigation }: ScreenProps<'Deletion'>) {
  const { t } = useTranslation();
  const { wipeDevice } = useAuth();
  const { confirm, dialog } = useConfirm();
  const erase = useMutation({
    async mutationFn(reach: Reach) {
      // The server's receipt comes first: a wiped phone could not ask again.
      if (reach === 'everything') await api('requestDeletion');
      await wipeDevice();
      notify(t(`deletion.${reach}.done`));
    },
  });
  const unconfirmed = isOutage(erase.error);

  function buttonFor(reach: Reach) {
    const question = {
      title: t(`deletion.${reach}.title`),
      message: t(`deletion.${reach}.message`),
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
