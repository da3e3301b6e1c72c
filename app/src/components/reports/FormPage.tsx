import { consentCovers } from '@ms-monitoring/core/api/consentText';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { ProblemText } from '../common/ProblemText';
import { StepHeading } from '../common/StepHeading';
import { CallButton } from '../profile/CallButton';
import type { SaveReport } from './useSaveReport';

interface FormPageProps {
  title: string;
  formState: { isDirty: boolean; errors: object };
  save: SaveReport;
  onSubmit: () => void;
  children: ReactNode;
}

/** The page around a report's fields. Until consent allows one to be stored, it asks for that instead. */
export function FormPage({ title, formState: { isDirty, errors }, save, onSubmit, children }: FormPageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, consent } = usePatient();
  const leaveQuestion = useLeaveGuard(isDirty, t('reports.leaveMessage'));

  if (!consent.monitoring || !consentCovers(account.consent, 'reports')) {
    const screen = consent.monitoring ? 'Consent' : 'MyData';
    const open = <ActionButton label={t(`reports.needs.${screen}.open`)} onPress={() => navigation.navigate(screen)} />;
    return (
      <Page title={title} onBack={navigation.goBack} footer={open}>
        <StepHeading title={t('reports.needs.title')} subtitle={t(`reports.needs.${screen}.why`)} />
        <AppText>{t('reports.needs.orCall')}</AppText>
        <CallButton to="team" />
        {leaveQuestion}
      </Page>
    );
  }

  const footer = (
    <>
      {Object.keys(errors).length > 0 && <ProblemText>{t('reports.checkAbove')}</ProblemText>}
      {save.isError && <ProblemText>{t('reports.saveFailed')}</ProblemText>}
      {save.isError && <CallButton to="team" />}
      <ActionButton
        label={consent.sharing ? t('reports.send') : t('reports.saveHere')}
        busy={save.isPending}
        onPress={onSubmit}
      />
    </>
  );
  return (
    <Page title={title} onBack={navigation.goBack} footer={footer}>
      {!consent.sharing && <Notice icon="phone-portrait-outline" message={t('reports.sharingOff')} />}
      <Column gap="large">{children}</Column>
      {leaveQuestion}
    </Page>
  );
}
