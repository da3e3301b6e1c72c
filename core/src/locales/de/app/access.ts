export const idle = {
  warningTitle: 'Sind Sie noch da?',
  warning: 'Zum Schutz der Patientendaten wird dieser Bildschirm in weniger als einer Minute gesperrt.',
  stay: 'Angemeldet bleiben',
  noteKept:
    'Eine nicht gespeicherte Notiz zur Sichtung bleibt für die Person erhalten, die sie geschrieben hat. Sie geht verloren, wenn die App geschlossen oder neu geladen wird oder sich jemand anderes anmeldet.',
};

export const passkeyRule = {
  title: 'Anmeldung des Personals',
  off: 'Das Personal kann sich mit einem Code per E-Mail oder mit einem Passkey anmelden. Sind Passkeys Pflicht, bleibt ausgesperrt, wer in ein Postfach eindringt.',
  on: 'Das gesamte Personal muss sich mit einem Passkey anmelden. Wer Ihren Server betreibt, kann einen Link zum Ersetzen eines verlorenen Passkeys ausgeben oder die Pflicht aufheben.',
  signInFirst:
    'Um Passkeys zu verlangen, fügen Sie zuerst unter „Profil“ einen hinzu. Melden Sie sich dann ab und mit dem Passkey wieder an.',
  require: 'Passkeys verlangen',
  confirmTitle: 'Passkeys vom gesamten Personal verlangen?',
  confirm:
    'Wer sich mit einem Code angemeldet hat, wird sofort gesperrt und muss erst einen Passkey verwenden oder den ersten hinzufügen. Nur wer Ihren Server betreibt, kann diese Pflicht aufheben.',
  addTitle: 'Ihren Passkey hinzufügen',
  add: 'Ihre Einrichtung verlangt vom Personal die Anmeldung mit einem Passkey. Er nutzt die Prüfung von Gesicht, Fingerabdruck oder PIN auf Ihrem Gerät.',
};

export const devices = {
  explanation:
    'Diese Geräte sind bei Ihrem Konto angemeldet. Melden Sie alle ab, die Sie verloren haben oder nicht kennen.',
  unnamed: 'Gerät ohne Namen',
  current: 'Dieses Gerät',
  byCode: 'Mit Code angemeldet am {{date}}',
  byPasskey: 'Mit Passkey angemeldet am {{date}}',
  undated: 'Der Zeitpunkt dieser Anmeldung wurde nicht erfasst.',
  endTitle: '{{name}} abmelden?',
  endMessage:
    'Das Gerät verliert sofort den Zugriff auf Ihr Konto. Was darauf gespeichert ist, bleibt dort. Wenn es einen Passkey enthält, entfernen Sie auch diesen unter „Passkeys“.',
  ended: 'Das Gerät ist abgemeldet.',
};

export const address = {
  current: 'Ihre Adresse lautet {{email}}.',
  new: 'Neue E-Mail-Adresse',
  hint: 'Wir senden einen Code an die neue Adresse. Nach der Änderung senden wir einen Hinweis an die alte.',
  confirm: 'Adresse ändern',
  changed: 'Ihre Adresse lautet jetzt {{email}}.',
};
