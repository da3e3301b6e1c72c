export const profile = {
  roleAt: '{{role}}, {{facility}}',
  groups: { you: 'Persönliches', privacy: 'Datenschutz und Anmeldung', support: 'Unterstützung' },
  rows: {
    Details: 'Ihre Angaben',
    Reminders: 'Erinnerungen',
    MyData: 'Meine Daten',
    Address: 'E-Mail-Adresse',
    Passkeys: 'Passkeys',
    Devices: 'Angemeldete Geräte',
    Help: 'Hilfe',
    About: 'Über die App',
  },
  theme: 'Darstellung',
  themes: { dark: 'Dunkel', light: 'Hell', system: 'System' },
  dominantHand: 'Dominante Hand',
  sides: { right: 'Rechts', left: 'Links' },
  height: 'Körpergröße (optional)',
  heightHint: 'Zum Beispiel 172 cm oder 1,72 m. Damit lässt sich Ihr Tempo besser schätzen.',
  heightValue: '{{cm}} cm',
  saveHeight: 'Größe speichern',
  saveName: 'Namen speichern',
  signOutTitle: 'Abmelden?',
  signOutMessage: 'Sie können sich jederzeit wieder anmelden.',
  signOutKept: 'Nach dem Abmelden bleiben Ihre Ergebnisse verschlüsselt auf diesem Gerät.',
  signOutUnsent_one:
    '{{count, number}} Eintrag (Ergebnis oder Meldung) wurde nicht gesendet. Er bleibt mit den übrigen verschlüsselt auf diesem Gerät, für Ihre nächste Anmeldung hier.',
  signOutUnsent_other:
    '{{count, number}} Ergebnisse oder Meldungen wurden nicht gesendet. Diese bleiben mit den übrigen verschlüsselt auf diesem Gerät, für Ihre nächste Anmeldung hier.',
  detailsNote: 'Für frühere Ergebnisse gelten weiterhin die damaligen Angaben zu Hand und Körpergröße.',
};

export const passkeys = {
  explanation: 'Mit einem Passkey melden Sie sich per Gesicht, Fingerabdruck oder PIN Ihres Geräts an.',
  none: 'Noch keine Passkeys',
  added: 'Hinzugefügt am {{date}}',
  lastUsed: 'Zuletzt verwendet am {{date}}',
  neverUsed: 'Noch nicht verwendet',
  add: 'Passkey hinzufügen',
  remove: 'Entfernen',
  removeTitle: 'Diesen Passkey entfernen?',
  removeMessage: 'Sie können sich dann nicht mehr damit anmelden.',
};

export const about = {
  version: 'Version {{version}}',
  useTitle: 'Zweckbestimmung',
  use: 'Für Menschen mit Multipler Sklerose, um zu Hause Gehen, Feinmotorik, Kognition, Sehen bei niedrigem Kontrast, Fatigue und Stimmung zu messen und die Ergebnisse mit ihrem Behandlungsteam zu teilen.',
  followUp: 'Die App ergänzt Ihre gewohnte medizinische Betreuung und ersetzt sie nicht.',
  limitsTitle: 'Grenzen',
  limits:
    'Die Ergebnisse dienen der Information und sind keine Diagnose. Niemand überwacht sie in Echtzeit. Die App ist nicht zertifiziert, und ihre Tests sind nicht klinisch validiert.',
  free: 'Die App ist für Patientinnen und Patienten kostenlos.',
};

export const help = {
  emergencyTitle: 'Im Notfall',
  emergency:
    'Wählen Sie sofort den Notruf bei plötzlicher Schwäche oder plötzlichen Problemen beim Sprechen, bei Problemen beim Atmen oder Schlucken, einem Krampfanfall, einem schweren Sturz oder wenn Sie sich etwas antun könnten.',
  symptomsTitle: 'Neue oder stärkere Symptome',
  notLive: 'Niemand überwacht Ihre Ergebnisse in Echtzeit. Warten Sie daher nicht auf einen Test oder eine Antwort.',
  lasting:
    'Wenden Sie sich an Ihr Behandlungsteam, wenn ein Symptom neu oder stärker ist und länger als einen Tag anhält.',
  sight: 'Rufen Sie bei plötzlichem Sehverlust oder bei Augenschmerzen sofort dort an.',
  triggers: 'Berichten Sie dem Team von Fieber, Infekten oder Hitze. All das kann Symptome vorübergehend verstärken.',
  mood: 'Wenn Sie niedergeschlagen oder besorgt sind, möchte Ihr Team auch das wissen.',
  callTeam: 'Team: {{number}}',
  callEmergency: 'Notruf: {{number}}',
  generalNumber:
    'Vom Handy aus funktioniert die 112 in den meisten Ländern. Sie können auch Ihre örtliche Notrufnummer wählen.',
  callFailed: 'Mit diesem Gerät können Sie nicht anrufen. Bitte wählen Sie die Nummer auf einem Telefon.',
};
