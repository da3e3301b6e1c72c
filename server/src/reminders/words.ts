/** All that a patient reads in a reminder mail and on the page that stops them. None of it speaks of health. */
export const REMINDER_WORDS = {
  language: 'en',
  appName: 'Home Checks',
  mail: {
    subject: 'Something is ready for you',
    ready: 'Something is ready for you in Home Checks. Open it when it suits you:',
    stop: 'You asked for these e-mails. To stop them:',
  },
  pages: {
    ask: {
      title: 'Stop reminder e-mails?',
      text: 'The app will still show you what is due. Nothing else changes.',
    },
    stopped: {
      title: 'The e-mails have stopped',
      text: 'To get them again, open the app and choose Profile, then Reminders.',
    },
    unknown: {
      title: 'This link does not work',
      text: 'It may have been cut short. To stop the e-mails, open the app and choose Profile, then Reminders.',
    },
  },
  stopButton: 'Stop the e-mails',
  openApp: 'Open Home Checks',
};
export type ReminderWords = typeof REMINDER_WORDS;
