import { useTranslation } from 'react-i18next';
import { Enrolment } from '../../components/account/Enrolment';
import { Notice } from '../../components/common/Notice';
import { Page } from '../../components/common/Page';
import { usePatient } from '../../contexts/PatientContext';
import { clearInvitation } from '../../hooks/useInvitation';
import type { ScreenProps } from '../../navigation/routes';

/** For a patient who was unlinked and joins a facility again. */
export function JoinScreen({ route, navigation }: ScreenProps<'Join'>) {
  const { t } = useTranslation();
  const { facility } = usePatient().account;
  return (
    <Page title={t('enrolment.title')} onBack={navigation.goBack}>
      {facility ? (
        <Notice tone="good" message={t('enrolment.alreadyJoined', { facility: facility.name })} />
      ) : (
        <Enrolment code={route.params?.code ?? ''} onJoined={clearInvitation} />
      )}
    </Page>
  );
}
