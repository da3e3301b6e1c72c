export const errors = {
  unexpected: 'Das hat nicht geklappt. Bitte versuchen Sie es erneut.',
  unreachable: 'Der Server war nicht erreichbar. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  appReplaced:
    'Die App wurde aktualisiert. Laden Sie die Seite neu, oder schließen Sie die App und öffnen Sie sie wieder.',
  badRequest: 'Der Server konnte das nicht annehmen. Prüfen Sie Ihre Eingabe.',
  wrongCode: 'Dieser Code ist falsch oder abgelaufen. Prüfen Sie ihn oder fordern Sie einen neuen an.',
  passkeyUnavailable: 'Es wurde kein Passkey verwendet: Der Vorgang wurde abgebrochen, oder dieses Gerät hat keinen.',
  passkeyRefused: 'Dieser Passkey wurde nicht angenommen. Vielleicht wurde er aus Ihrem Konto entfernt.',
  passkeyRequired:
    'Ihre Einrichtung verlangt die Anmeldung mit Ihrem Passkey. Wenn Sie ihn verloren haben, bitten Sie den Betreiber Ihres Servers um einen Link.',
  passkeyNeeded: 'Fügen Sie zuerst einen Passkey hinzu und melden Sie sich damit an.',
  passkeyLinkSpent:
    'Dieser Link wurde schon verwendet, ist abgelaufen oder gilt für jemand anderen. Melden Sie sich mit Ihrem Passkey an oder bitten Sie um einen neuen Link.',
  lastPasskey: 'Ihre Einrichtung verlangt einen Passkey. Fügen Sie einen weiteren hinzu, bevor Sie diesen entfernen.',
  sameAddress: 'Das ist bereits Ihre Adresse.',
  addressTaken: 'Zu dieser Adresse gibt es schon ein eigenes Konto. Nutzen Sie eine andere Adresse.',
  unauthenticated: 'Sie wurden abgemeldet. Bitte melden Sie sich erneut an.',
  accountDeleted: 'Dieses Konto wurde gelöscht.',
  forbidden: 'Ihr Konto ist dazu nicht berechtigt.',
  consentRequired: 'Dafür ist zuerst Ihre Einwilligung nötig.',
  notFound: 'Das wurde nicht gefunden. Vielleicht wurde es entfernt.',
  codeUnknown: 'Diesen Code kennen wir nicht. Vergleichen Sie ihn mit dem, den Sie erhalten haben.',
  codeExpired: 'Dieser Code ist abgelaufen. Bitten Sie Ihre Einrichtung um einen neuen.',
  codeRevoked: 'Dieser Code wurde gesperrt. Bitten Sie Ihre Einrichtung um einen neuen.',
  codeUsed: 'Dieser Code wurde schon verwendet. Bitten Sie Ihre Einrichtung um einen neuen.',
  codeForAnotherAddress:
    'Diese Einladung gilt für eine andere E-Mail-Adresse. Melden Sie sich mit der Adresse an, an die sie ging.',
  alreadyEnrolled: 'Dieses Konto hat bereits eine Einrichtung oder eine andere Rolle.',
  lastAdministrator: 'Eine Einrichtung braucht einen Admin. Laden Sie zuerst eine weitere Person als Admin ein.',
  editConflict: 'Jemand anderes hat das inzwischen geändert.',
  tooLarge: 'Das ist zu groß zum Senden.',
  tooManyRequests: 'Zu viele Versuche. Bitte versuchen Sie es später erneut.',
  serverError: 'Der Server hatte ein Problem. Bitte versuchen Sie es erneut.',
  addressRefused: 'Der Maildienst hat diese Adresse abgelehnt. Prüfen Sie die Schreibweise.',
  mailUnavailable:
    'Der Maildienst hat die E-Mail nicht angenommen. Versuchen Sie es später erneut. Frühere E-Mails werden dadurch nicht ungültig.',
  unavailable: 'Der Server ist gerade nicht verfügbar. Bitte versuchen Sie es in Kürze erneut.',
};

export const fieldErrors = {
  invalid: 'Prüfen Sie diese Eingabe.',
  emailInvalid: 'Geben Sie eine E-Mail-Adresse ein, zum Beispiel name@example.org.',
  signInCodeFormat: 'Geben Sie alle Ziffern des Codes aus der E-Mail ein.',
  enrolmentCodeLength: 'Der Code hat 8 Zeichen: Buchstaben und Ziffern.',
  enrolmentCodeCharacters:
    'Codes enthalten nur Buchstaben und Ziffern, aber nie 0, O, 1, I oder L. Prüfen Sie diese Zeichen.',
  nameRequired: 'Geben Sie einen Namen ein.',
  tooLong: 'Das ist zu lang.',
  controlCharacters: 'Entfernen Sie die unsichtbaren Zeichen oder geben Sie den Text neu ein.',
  phoneInvalid: 'Geben Sie eine Telefonnummer in Ziffern ein.',
  everyDaysRange: 'Geben Sie die Tage als ganze Zahl von 1 bis 90 ein.',
  heightUnreadable: 'Geben Sie eine Größe wie 172 cm oder 1,72 m ein.',
  heightAmbiguous: 'Ergänzen Sie die Einheit, zum Beispiel 172 cm oder 1,72 m.',
  heightOutOfRange: 'Geben Sie eine Größe zwischen 90 und 230 cm ein.',
};
