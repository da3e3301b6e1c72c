export const consent = {
  title: 'Your consent',
  subtitle: 'You decide. In My data you can change this, or have your data deleted, at any time.',
  details: 'What this means',
  detailsOf: 'What this means: {{purpose}}',

  monitoring: 'Monitoring (required)',
  monitoringPurpose:
    'Take tests and keep your results on this phone. {{facility}} learns your name and that you have joined.',
  sharing: 'Sharing with the care team',
  sharingPurpose:
    'The clinicians at {{facility}} see your results and what you tell them here, and keep notes for your care.',
  reminders: 'Reminders (optional)',
  remindersPurpose: 'Hear when something is due: on this phone, or by e-mail if you ask for that.',
  points: {
    measures:
      'The app measures your walking, hand movement, thinking speed and sight, and asks about fatigue and mood.',
    reports: 'It also keeps any symptoms, questions and call-back number that you choose to give.',
    sent: 'Your results and reports, height and dominant hand are sent, encrypted, to your facility’s server.',
    events: 'Clinicians can add treatments, visits, episodes and notes. You can see or export all of it.',
    moving: 'If you later join another facility and share with it, it sees your earlier history too.',
    neutral: 'Reminders say nothing about your health.',
    email: 'E-mails go to your sign-in address through your facility’s mail server. Each has a link to stop them.',
  },
  earlierHistory:
    '{{facility}} will also see your earlier history: all that you have shared with any facility, and the treatments and events recorded there.',
  noBackup: 'Without sharing, results stay on this phone only and have no backup.',

  accept: 'Agree and continue',
  decline: 'I do not agree',
  cannotContinueTitle: 'You cannot continue',
  cannotContinue:
    'The app cannot work without your consent to monitoring. Your link to the facility has been removed, and your usual care is not affected.',
  startAgain: 'Start again',

  offerTitle: 'There is a new consent text',
  offer: 'It lets you tell your team when something changes. Until you agree, everything goes on as before.',
  read: 'Read the consent text',
  whatIsNew: 'What is new',
  news: {
    reports: 'You can tell your team when something changes.',
    eventsAndNotes: 'Your team can record treatments, events and notes.',
    email: 'You can ask for reminders by e-mail.',
  },
  notNow: 'Not now',
} as const;
