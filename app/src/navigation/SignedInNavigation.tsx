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

const NAVIGATORS = {
  patient: script('patient', async () => ({ Navigator: (await import('./PatientNavigator')).PatientNavigator })),
  clinician: script('clinician', async () => ({
    Navigator: (await import('./ClinicianNavigator')).ClinicianNavigator,
  })),
  admin: script('admin', async () => ({ Navigator: (await import('./AdminNavigator')).AdminNavigator })),
};

export function SignedInNavigation({ role }: { role: Role }) {
  const { t } = useTranslation();
  const { colors, scheme } = useAppearance();
  const theme = { ...DarkTheme, dark: scheme === 'dark', colors: { ...DarkTheme.colors, background: colors.page } };
  const screens = useQuery(NAVIGATORS[role]);
  if (screens.isPending) return <LoadingPage />;
  if (screens.isError) {
    return (
      <Page>
        <LoadFailure error={screens.error} onRetry={screens.refetch} />
      </Page>
    );
  }

  return (
    // The browser keeps titles in its history, so they never name a patient or a test.
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ formatter: () => t('common.appName') }}>
      <screens.data.Navigator />
    </NavigationContainer>
  );
}
