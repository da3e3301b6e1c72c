export const upgrade = {
  ready: 'A new version is ready',
  needed: 'Reload the app to open this.',
  reload: 'Reload',
} as const;

export const install = {
  title: 'Add to your home screen',
  offer: 'Add Home Checks to your home screen',
  why: 'The app is then one tap away, and your phone is much less likely to clear your results.',
  steps: {
    iphone: {
      menu: 'In Safari, tap Share. It may be behind the three dots.',
      add: 'Scroll down and tap “Add to Home Screen”, then “Add”.',
    },
    android: {
      menu: 'In Chrome, tap the three dots.',
      add: 'Tap “Add to Home screen” or “Install app”.',
    },
  },
  open: 'Open Home Checks from your home screen.',
  now: 'Install the app',
  done: 'The app is being added. Open Home Checks from your home screen.',
  already: 'Added it already? Open it from your home screen.',
  code: 'If the app asks for your facility code, it is {{code}}.',
  notNow: 'Continue in the browser',
} as const;

export const keep = {
  title: 'Keep your results',
  onlyHere_one:
    '{{count, number}} result or report is only in this browser’s storage, which can be cleared without warning.',
  onlyHere_other:
    '{{count, number}} results or reports are only in this browser’s storage, which can be cleared without warning.',
  send: 'Connect to the internet with this page open, so that what is waiting can be sent.',
  startsEmpty:
    'On an iPhone or iPad, what is only in this browser does not move to the home-screen app. Export it first.',
  signInAgain: 'You will sign in once more in the home-screen app.',
  signOut_one:
    '{{count, number}} result or report is only in this browser’s storage, which can be cleared without warning. To keep a copy, export your data first.',
  signOut_other:
    '{{count, number}} results or reports are only in this browser’s storage, which can be cleared without warning. To keep a copy, export your data first.',
} as const;

export const joinSheet = {
  open: 'Sheet for new patients',
  print: 'Print',
  noCode: 'Your facility has no patient code that works now. Ask an administrator to create one.',
  invitation: 'Join us on Home Checks',
  purpose: 'Take short tests at home, and follow your results with your care team.',
  picture: 'QR code that opens {{link}}',
  steps: {
    scan: 'Point your phone’s camera at the square, and open the link.',
    install: 'Add the app to your home screen. The page shows you how.',
    signIn: 'Open the app, and sign in with your e-mail address.',
  },
  typeInstead: 'No camera? Type this address into your browser:',
  expires: 'This code works until {{date}}.',
} as const;
