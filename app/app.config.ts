import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidStyles, withEntitlementsPlist } from 'expo/config-plugins';
import { version } from './package.json';

// The name, the icon and the permission texts are seen by whoever holds the phone, so they name no disease.
const NAME = 'Home Checks';
const NAVY = '#141A3C';
const PAGE = '#0D0F1A';
const GOLD = '#D4A843';
const INVITATION_PATH = '/app/join/';

// Each language's folder words the prompts that iOS shows. Android words its own.
const LOCALES = dirname(require.resolve('@ms-monitoring/core/locales/languages'));
const languages = readdirSync(LOCALES).filter((name) => !name.includes('.'));
const promptsIn = (language: string) => JSON.parse(readFileSync(join(LOCALES, language, 'permissions.json'), 'utf8'));
const prompts = promptsIn('en');

const androidPermissions = (...names: string[]) => names.map((name) => `android.permission.${name}`);

function readApiUrl(): URL | null {
  const setting = process.env.EXPO_PUBLIC_API_URL?.trim();
  if (!setting) return null;
  const url = URL.canParse(setting) ? new URL(setting) : null;
  if (url?.protocol !== 'https:' && url?.protocol !== 'http:') {
    throw new Error(`EXPO_PUBLIC_API_URL must be an address such as https://checks.example.org, not "${setting}".`);
  }
  if (url.protocol === 'http:' && process.env.NODE_ENV === 'production') {
    throw new Error('EXPO_PUBLIC_API_URL must start with https:// in a release build: health data travels over it.');
  }
  return url;
}

const apiUrl = readApiUrl();
/** Passkeys and invitation links belong to the server's own host name, and need HTTPS. */
const domain = apiUrl?.protocol === 'https:' ? apiUrl.hostname : null;
const appId = process.env.APP_ID?.trim() || 'org.example.homechecks';

const config: ExpoConfig = {
  name: NAME,
  slug: 'home-checks',
  scheme: 'homechecks',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(languages.map((language) => [language, { ios: promptsIn(language) }])),
  updates: { enabled: false },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: PAGE },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    requireFullScreen: true,
    associatedDomains: domain ? [`applinks:${domain}`, `webcredentials:${domain}`] : undefined,
    infoPlist: {
      RCTAsyncStorageExcludeFromBackup: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !domain },
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    intentFilters: domain
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: domain, pathPrefix: INVITATION_PATH }],
          },
        ]
      : undefined,
    // Without this, Android 12 and later give about 5 motion samples a second.
    permissions: androidPermissions('HIGH_SAMPLING_RATE_SENSORS'),
    blockedPermissions: [
      ...androidPermissions(
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'READ_MEDIA_IMAGES',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_SETTINGS',
        'ACCESS_WIFI_STATE',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
      ),
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    // Built with Xcode 27, an app without the scene life cycle is reported to crash at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: GOLD }],
    ['expo-sensors', { motionPermission: prompts.NSMotionUsageDescription }],
    ['expo-audio', { microphonePermission: prompts.NSMicrophoneUsageDescription, enableBackgroundPlayback: false }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: prompts.NSMicrophoneUsageDescription,
        speechRecognitionPermission: prompts.NSSpeechRecognitionUsageDescription,
        androidSpeechServicePackages: ['com.google.android.as'],
      },
    ],
    // Its backup rules also keep the app's database out of phone-to-phone transfers, which ignore allowBackup.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: PAGE }],
    ['expo-localization', { supportedLocales: languages }],
    '@react-native-community/datetimepicker',
  ],
};

// Reminders are local, but expo-notifications always asks Apple for push.
const withoutPush = withEntitlementsPlist(config, (step) => {
  delete step.modResults['aps-environment'];
  return step;
});

// Some Android phones darken apps by force, which would change the vision chart's contrast.
export default withAndroidStyles(withoutPush, (step) => {
  step.modResults = AndroidConfig.Styles.assignStylesValue(step.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: 'android:forceDarkAllowed',
    value: 'false',
  });
  return step;
});
