export const signIn = {
  title: 'Welcome',
  subtitle: 'Short tests at home, so that you and your care team can follow your MS between visits.',
  email: 'E-mail address',
  emailHint: 'We send you a one-time code. There is no password.',
  sendCode: 'Send me a code',
  withPasskey: 'Sign in with a passkey',
  codeTitle: 'Check your e-mail',
  codeSubtitle: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
  code: 'One-time code',
  submit: 'Sign in',
  resend: 'Send a new code',
  resent: 'A new code is on its way.',
  otherAddress: 'Use another address',
  unavailableTitle: 'The app could not open',
  unavailable: 'Unlock your phone and check your connection, then try again.',
} as const;

export const enrolment = {
  title: 'Join your facility',
  subtitle: 'Enter the 8-character code from your care team, or from your invitation.',
  code: 'Facility code',
  find: 'Continue',
  joiningAs: {
    patient: 'You are joining as a patient. Nobody there sees you until you give your consent.',
    clinician: 'You are joining as a clinician.',
    admin: 'You are joining as an administrator.',
  },
  name: 'Your name',
  join: 'Join',
  otherCode: 'Use another code',
  signedInAs: 'Signed in as {{email}}',
  alreadyJoined: 'You have already joined {{facility}}.',
} as const;
