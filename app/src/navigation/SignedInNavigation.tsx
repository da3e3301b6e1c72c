import type { Role } from '@ms-monitoring/core/api/account';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppearance } from '../contexts/AppearanceContext';
import { linking } from './linking';
import { PatientNavigator } from './PatientNavigator';
import { StaffNavigator } from './StaffNavigator';

export function SignedInNavigation({ role }: { role: Role }) {
  const { t } = useTranslation();
  const { colors, scheme } = useAppearance();
  const theme = { ...DarkTheme, dark: scheme === 'dark', colors: { ...DarkTheme.colors, background: colors.page } };
  return (
    // The browser keeps titles in its history, so they never name a patient or a test.
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ formatter: () => t('common.appName') }}>
      {role === 'patient' ? <PatientNavigator /> : <StaffNavigator role={role} />}
    </NavigationContainer>
  );
}
