export const profile = {
  roleAt: '{{role}} at {{facility}}',
  groups: { you: 'You', privacy: 'Privacy and sign-in', support: 'Support' },
  rows: {
    Details: 'Your details',
    Reminders: 'Reminders',
    MyData: 'My data',
    Address: 'E-mail address',
    Passkeys: 'Passkeys',
    Devices: 'Signed-in devices',
    Help: 'Help',
    About: 'About',
  },
  theme: 'Theme',
  themes: { dark: 'Dark', light: 'Light', system: 'System' },
  dominantHand: 'Dominant hand',
  sides: { right: 'Right', left: 'Left' },
  height: 'Height (optional)',
  heightHint: 'Such as 172 cm or 5 ft 8 in. It improves the speed estimate.',
  heightValue: '{{cm}} cm',
  saveHeight: 'Save height',
  saveName: 'Save name',
  signOutTitle: 'Sign out?',
  signOutMessage: 'You can sign in again at any time.',
  signOutKept: 'Signing out leaves your results on this device, encrypted.',
  signOutUnsent_one:
    '{{count, number}} result or report has not been sent. It stays on this device with the rest, encrypted, for your next sign-in here.',
  signOutUnsent_other:
    '{{count, number}} results or reports have not been sent. They stay on this device with the rest, encrypted, for your next sign-in here.',
  detailsNote: 'Earlier results keep the hand and height that they used.',
} as const;

export const passkeys = {
  explanation: "A passkey signs you in with your device's face, fingerprint or PIN check.",
  none: 'No passkeys yet',
  added: 'Added {{date}}',
  lastUsed: 'Last used {{date}}',
  neverUsed: 'Not used yet',
  add: 'Add a passkey',
  remove: 'Remove',
  removeTitle: 'Remove this passkey?',
  removeMessage: 'It will no longer sign you in.',
} as const;

export const about = {
  version: 'Version {{version}}',
  useTitle: 'Intended use',
  use: 'For people with multiple sclerosis to measure walking, dexterity, cognition, low-contrast vision, fatigue and mood at home, and to share the results with their care team.',
  followUp: 'It adds to your usual medical follow-up and does not replace it.',
  limitsTitle: 'Limits',
  limits:
    'Results are for information and are not a diagnosis. Nobody watches them live. The app is not certified, and its tests have not been clinically validated.',
  free: 'The app is free for patients.',
} as const;

export const help = {
  emergencyTitle: 'In an emergency',
  emergency:
    'Call emergency services now for sudden weakness or trouble speaking, trouble breathing or swallowing, a seizure, a serious fall, or if you might harm yourself.',
  symptomsTitle: 'New or worse symptoms',
  notLive: 'Nobody watches your results live, so do not wait for a test or a reply.',
  lasting: 'Contact your care team if a symptom is new or worse and lasts more than a day.',
  sight: 'Call them at once for sudden loss of sight or eye pain.',
  triggers: 'Tell them about any fever, infection or heat, which can make symptoms worse for a while.',
  mood: 'If you feel low or worried, they want to know that too.',
  callTeam: 'Care team: {{number}}',
  callEmergency: 'Emergency: {{number}}',
  generalNumber: 'From a mobile phone, 112 works in most countries. You can also call your local emergency number.',
  callFailed: 'This device cannot make calls. Please dial the number on a phone.',
} as const;
