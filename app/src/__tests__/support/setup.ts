jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
require('./dataFakes');
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ timeZone: 'Europe/London' }],
}));
require('../../locales/i18n').switchTo('en', require('@ms-monitoring/core/locales/en/app/index'));
jest.mock('expo-notifications', () => require('./fakeNotifications').notificationsModule);
beforeEach(() => void require('./fakeNotifications').resetNotifications());
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => ({ seekTo: async () => undefined, play: () => undefined }),
  setAudioModeAsync: async () => undefined,
}));
jest.mock('expo-screen-capture', () => require('./fakeWindow').screenCaptureModule);
jest.mock('expo-brightness', () => require('../vision/fakes').brightnessModule);
jest.mock('expo-speech-recognition', () => require('../vision/fakes').speechModule);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
require('react-native-gesture-handler/jestSetup');
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true, null] }));
jest.mock('expo-linking', () => ({
  createURL: () => 'homechecks://',
  useLinkingURL: () => null,
  openSettings: jest.fn(async () => undefined),
}));
jest.mock('expo-sensors', () => {
  const sensor = () => {
    const listeners = new Set();
    return {
      listeners,
      isAvailableAsync: async () => true,
      setUpdateInterval: jest.fn(),
      addListener: (listener) => (listeners.add(listener), { remove: () => listeners.delete(listener) }),
    };
  };
  const permission = jest.fn(async () => ({ granted: true }));
  return {
    Accelerometer: sensor(),
    Gyroscope: sensor(),
    DeviceMotion: { getPermissionsAsync: permission, requestPermissionsAsync: permission },
  };
});
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
