import { WEB_PREFIX } from '@ms-monitoring/core/api/web';
import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { StackParams } from './routes';

export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/'), 'https://*'],
  config: {
    path: WEB_PREFIX,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: 'home',
          History: 'history',

          Patients: 'patients',
          Facility: 'facility',

          Profile: 'profile',
        },
      },
      Task: 'task/:taskType',
      Join: 'join/:code?',

      NoTests: 'no-tests',
      Report: 'report',
      Question: 'question',
      OwnReports: 'my-reports',

      Patient: 'patients/:id',
      PrivacyNotice: 'privacy-notice',
      Audit: 'audit',

      MyData: 'my-data',
      Keep: 'keep',
      Consent: 'consent',
      Removal: 'remove',
      Deletion: 'deletion',

      Reminders: 'reminders',

      Details: 'details',
      Address: 'address',
      Devices: 'devices',
      Passkeys: 'passkeys',
      Help: 'help',
      About: 'about',
    },
  },
};
