import type { IconName } from '../components/common/Icon';
import type { profile } from '@ms-monitoring/core/locales/en/app/profile';

interface MenuEntry {
  screen: keyof typeof profile.rows;
  icon: IconName;
  patientsOnly?: boolean;
}

export const PROFILE_MENU: { group: keyof typeof profile.groups; entries: MenuEntry[] }[] = [
  {
    group: 'you',
    entries: [
      { screen: 'Details', icon: 'person-outline' },
      { screen: 'Reminders', icon: 'notifications-outline', patientsOnly: true },
    ],
  },
  {
    group: 'privacy',
    entries: [
      { screen: 'MyData', icon: 'shield-checkmark-outline', patientsOnly: true },
      { screen: 'Address', icon: 'mail-outline' },
      { screen: 'Passkeys', icon: 'key-outline' },
      { screen: 'Devices', icon: 'phone-portrait-outline' },
    ],
  },
  {
    group: 'support',
    entries: [
      { screen: 'Help', icon: 'medkit-outline', patientsOnly: true },
      { screen: 'About', icon: 'information-circle-outline' },
    ],
  },
];
