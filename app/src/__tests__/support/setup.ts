jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
require('./dataFakes');
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ timeZone: 'Europe/London' }],
}));
require('../../services/i18n');
jest.mock('expo-notifications', () => require('./fakeNotifications').notificationsModule);
beforeEach(() => void require('./fakeNotifications').resetNotifications());
