export const sync = {
  updateNeeded: 'Some things are not shown. Update the app to see them.',
  reloadNeeded: 'Some things are not shown. Reload this page to see them.',
  clockTitle: 'This phone’s clock is wrong',
  clock:
    'It says {{shown}}, and the server says {{actual}}. Your results get the server’s time. Please set the date and time to automatic.',
  historyFailedTitle: 'Your results and schedule could not be loaded',
  historyFailed: 'The app keeps trying. Check your connection.',
  testAnyway: 'You can still take a test',
} as const;
