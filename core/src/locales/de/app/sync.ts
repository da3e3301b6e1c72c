export const sync = {
  updateNeeded: 'Aktualisieren Sie die App, um alles zu sehen',
  reloadNeeded: 'Laden Sie die Seite neu, um alles zu sehen',
  clockTitle: 'Die Uhr dieses Handys geht falsch',
  clock:
    'Handy: {{shown}}. Server: {{actual}}. Ihre Ergebnisse erhalten die Zeit des Servers. Bitte stellen Sie Datum und Uhrzeit auf automatisch.',
  historyFailedTitle: 'Ihre Ergebnisse und Ihr Testplan konnten nicht geladen werden',
  historyFailed: 'Die App versucht es weiter. Prüfen Sie Ihre Verbindung.',
  testAnyway: 'Sie können trotzdem einen Test machen',
};
