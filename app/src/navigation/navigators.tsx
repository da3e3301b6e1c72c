import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CrashBoundary } from '../components/common/CrashBoundary';
import { Page } from '../components/common/Page';
import { LoadingCards } from '../components/common/States';
import { useLanguage } from '../contexts/LanguageContext';
import { useAtDesk } from '../hooks/useAtDesk';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { AboutScreen } from '../screens/profile/AboutScreen';
import { AddressScreen } from '../screens/profile/AddressScreen';
import { DetailsScreen } from '../screens/profile/DetailsScreen';
import { DevicesScreen } from '../screens/profile/DevicesScreen';
import { PasskeysScreen } from '../screens/profile/PasskeysScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import type { StackParams, TabParams } from './routes';
import { TabBar } from './TabBar';

export const Stack = createNativeStackNavigator<StackParams>();
export const Tab = createBottomTabNavigator<TabParams>();

export function LoadingPage() {
  return (
    <Page>
      <LoadingCards count={5} />
    </Page>
  );
}

interface ScreenLayoutProps {
  children: ReactNode;
  navigation: { canGoBack: () => boolean; goBack: () => void };
}

function screenLayout({ children, navigation }: ScreenLayoutProps) {
  return (
    <CrashBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      <Suspense fallback={<LoadingPage />}>{children}</Suspense>
    </CrashBoundary>
  );
}

/** A role's own screens, and those that every role has. */
export function RoleStack({ children }: { children: ReactNode }) {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false, animation }}>
      {children}
      <Stack.Screen name="Details" component={DetailsScreen} />
      <Stack.Screen name="Address" component={AddressScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="Passkeys" component={PasskeysScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}

export function RoleTabs({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const tabBarPosition = useAtDesk() ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} atSide={tabBarPosition === 'left'} />}
      // Tabs keep texts that they have worked out, so they start afresh behind the one where the language is chosen.
      screenLayout={(props) => (
        <Fragment key={props.route.name === 'Profile' ? null : language}>{screenLayout(props)}</Fragment>
      )}
      screenOptions={({ route }) => ({ headerShown: false, tabBarPosition, title: t(`tabs.${route.name}`) })}
    >
      {children}
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
