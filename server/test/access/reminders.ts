import { only, PATIENTS, withBody } from './rows';

export const REMINDERS_ACCESS = {
  getReminderMail: [only(PATIENTS)],
  putReminderMail: [only(PATIENTS), withBody({ enabled: true, timeLocal: '09:00', timeZone: 'Europe/Paris' })],
};
