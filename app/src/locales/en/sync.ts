export const sync = {
  updateNeeded: 'Some things are not shown. Update the app to see them.',
  reloadNeeded: 'Some things are not shown. Reload this page to see them.',
} as const;
