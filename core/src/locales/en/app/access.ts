export const idle = {
  warningTitle: 'Are you still there?',
  warning: "To keep patients' data private, this screen locks in less than a minute.",
  stay: 'Stay signed in',
  noteKept:
    'An unsaved review note is kept for its author. It is lost if the app is closed or reloaded, or if someone else signs in.',
} as const;

export const passkeyRule = {
  title: 'Staff sign-in',
  off: 'Staff can sign in with an e-mailed code or a passkey. Requiring passkeys keeps out someone who gets into a mailbox.',
  on: 'All staff must sign in with a passkey. Whoever runs your server can give a link to replace a lost one, or lift the rule.',
  signInFirst: 'To require them, first add a passkey in Profile. Then sign out, and sign in with it.',
  require: 'Require passkeys',
  confirmTitle: 'Require passkeys of all staff?',
  confirm:
    'Colleagues who signed in with a code are stopped at once, until they use a passkey or add their first. Only whoever runs your server can lift this rule.',
  addTitle: 'Add your passkey',
  add: "Your facility requires staff to sign in with a passkey. It uses your device's face, fingerprint or PIN check.",
} as const;

export const devices = {
  explanation: 'These devices are signed in to your account. Sign out any that you have lost or do not know.',
  unnamed: 'Unnamed device',
  current: 'This device',
  byCode: 'Signed in with a code on {{date}}',
  byPasskey: 'Signed in with a passkey on {{date}}',
  undated: 'The time of this sign-in was not recorded.',
  endTitle: 'Sign out {{name}}?',
  endMessage:
    'It loses access to your account at once. What it has stored stays on it. If it holds a passkey, remove that in Passkeys too.',
  ended: 'That device is signed out.',
} as const;

export const address = {
  current: 'Your address is {{email}}.',
  new: 'New e-mail address',
  hint: 'We send a code to the new address. After the change, we send a notice to the old one.',
  confirm: 'Change address',
  changed: 'Your address is now {{email}}.',
} as const;
