export const signIn = {
  title: 'Willkommen',
  subtitle:
    'Kurze Tests für zu Hause, damit Sie und Ihr Behandlungsteam den Verlauf Ihrer MS zwischen den Terminen verfolgen können.',
  email: 'E-Mail-Adresse',
  emailHint: 'Wir senden Ihnen einen Einmalcode. Es gibt kein Passwort.',
  sendCode: 'Code senden',
  withPasskey: 'Mit Passkey anmelden',
  codeTitle: 'Prüfen Sie Ihr Postfach',
  codeSubtitle: 'Wir haben einen Code an {{email}} gesendet. Er gilt {{minutes}} Minuten lang.',
  code: 'Einmalcode',
  submit: 'Anmelden',
  resend: 'Neuen Code senden',
  resent: 'Ein neuer Code ist unterwegs.',
  otherAddress: 'Andere Adresse nutzen',
  unavailableTitle: 'Die App konnte nicht starten',
  unavailable: 'Entsperren Sie Ihr Handy und prüfen Sie Ihre Verbindung. Versuchen Sie es dann erneut.',
};

export const enrolment = {
  title: 'Ihrer Einrichtung beitreten',
  subtitle: 'Geben Sie den 8-stelligen Code von Ihrem Behandlungsteam oder aus Ihrer Einladung ein.',
  code: 'Code der Einrichtung',
  find: 'Weiter',
  joiningAs: {
    patient: 'Sie treten als Patientin oder Patient bei. Niemand dort sieht Sie, bevor Sie einwilligen.',
    clinician: 'Sie treten als Fachkraft bei.',
    admin: 'Sie treten als Admin bei.',
  },
  name: 'Ihr Name',
  join: 'Beitreten',
  otherCode: 'Anderen Code nutzen',
  signedInAs: 'Angemeldet als {{email}}',
  alreadyJoined: 'Sie sind der Einrichtung {{facility}} bereits beigetreten.',
};
