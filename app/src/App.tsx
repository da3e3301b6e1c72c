import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/common/CrashBoundary';
import { SwitcherCover } from './components/common/SwitcherCover';
import { ToastHost } from './components/common/ToastHost';
import { AppearanceProvider, useAppearance } from './contexts/AppearanceContext';
import { AuthProvider, useAuth } from './contexts/AuthContext';
import { LanguageProvider } from './contexts/LanguageContext';
import { QueryProvider } from './contexts/QueryProvider';
import { Entrance } from './navigation/Entrance';
import { NoTextsScreen } from './screens/account/NoTextsScreen';
import { usePrivateWindow } from './services/device/privateWindow';
import { keepForOffline } from './services/webApp/upgrades';

void preventAutoHideAsync();

/** Nothing fetched or typed for one account is kept for the next, or after its access has ended. */
function PerAccount() {
  const { account, ending } = useAuth();
  return (
    <QueryProvider key={`${account?.user.id} ${ending}`}>
      <Entrance />
    </QueryProvider>
  );
}

function Shell() {
  const { scheme, colors } = useAppearance();
  useEffect(() => hide(), []);
  useEffect(keepForOffline, []);
  return (
    <View role="main" style={{ flex: 1, backgroundColor: colors.page }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <CrashBoundary>
        <AuthProvider>
          <PerAccount />
        </AuthProvider>
      </CrashBoundary>
      <ToastHost />
      <SwitcherCover />
    </View>
  );
}

export function App() {
  usePrivateWindow();
  const [fontsLoaded, fontError] = useFonts({
    AtkinsonRegular: AtkinsonHyperlegibleNext_400Regular,
    AtkinsonBold: AtkinsonHyperlegibleNext_700Bold,
  });
  return (
    <SafeAreaProvider>
      <AppearanceProvider>
        <LanguageProvider whenNotLoaded={(language, retry) => <NoTextsScreen language={language} onTryAgain={retry} />}>
          {(fontsLoaded || fontError) && <Shell />}
        </LanguageProvider>
      </AppearanceProvider>
    </SafeAreaProvider>
  );
}
