export const sync = {
  updateNeeded: 'Update the app to see everything',
  reloadNeeded: 'Reload this page to see everything',
  clockTitle: 'This phone’s clock is wrong',
  clock:
    'It says {{shown}}, and the server says {{actual}}. Your results get the server’s time. Please set the date and time to automatic.',
  historyFailedTitle: 'Your results and schedule could not be loaded',
  historyFailed: 'The app keeps trying. Check your connection.',
  testAnyway: 'You can still take a test',
} as const;
