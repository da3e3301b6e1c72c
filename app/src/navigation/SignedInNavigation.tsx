import type { Role } from '@ms-monitoring/core/api/account';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Page } from '../components/common/Page';
import { LoadFailure } from '../components/common/States';
import { useAppearance } from '../contexts/AppearanceContext';
import { script } from '../utils/script';
import { linking } from './linking';
import { LoadingPage } from './navigators';
import { StaffNavigator } from './StaffNavigator';

const patientScript = script('patient', () => import('./PatientNavigator'));

export function SignedInNavigation({ role }: { role: Role }) {
  const { t } = useTranslation();
  const { colors, scheme } = useAppearance();
  const theme = { ...DarkTheme, dark: scheme === 'dark', colors: { ...DarkTheme.colors, background: colors.page } };
  const patient = useQuery({ ...patientScript, enabled: role === 'patient' });
  if (patient.isLoading) return <LoadingPage />;
  if (patient.isError) {
    return (
      <Page>
        <LoadFailure error={patient.error} onRetry={patient.refetch} />
      </Page>
    );
  }

  return (
    // The browser keeps titles in its history, so they never name a patient or a test.
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ formatter: () => t('common.appName') }}>
      {role === 'patient' ? patient.data && <patient.data.PatientNavigator /> : <StaffNavigator role={role} />}
    </NavigationContainer>
  );
}
