export const common = {
  appName: 'Home Checks',
  back: 'Back',
  next: 'Next',
  done: 'Done',
  cancel: 'Cancel',
  save: 'Save',
  saved: 'Saved',
  close: 'Close',
  tryAgain: 'Try again',
  signOut: 'Sign out',
  openSettings: 'Open settings',
  loading: 'Loading',
  loadFailed: 'This could not be loaded',
  showMore: 'Show more',
  offline: 'You are offline',
  on: 'On',
  off: 'Off',
  notTested: 'Not tested',
  valueWithUnit: '{{value}} {{unit}}',
  labelled: '{{label}}: {{value}}',
  stepOf: 'Step {{step, number}} of {{total, number}}',
  secondsRange: '{{from, number}}–{{to, number}} s',
  discardTitle: 'Leave without saving?',
  discardMessage: 'Your changes would be lost.',
  discard: 'Leave without saving',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your saved results are safe.',
} as const;

export const tabs = {
  Home: 'Home',
  History: 'History',
  Profile: 'Profile',
  Patients: 'Patients',
  Facility: 'Facility',
} as const;

export const roles = { patient: 'Patient', clinician: 'Clinician', admin: 'Administrator' } as const;
