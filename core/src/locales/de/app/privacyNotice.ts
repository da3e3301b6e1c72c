export const privacyNotice = {
  title: 'Datenschutz',
  hint: 'Wer für Ihre Daten verantwortlich ist und wie lange sie gespeichert werden',
  noneHint: 'Hier gibt es noch keine Hinweise',
  noneTitle: 'Hier gibt es noch keine Hinweise zum Datenschutz',
  none: 'Ihre Einrichtung hat keine eingetragen. Sie können dort fragen, wer für Ihre Daten verantwortlich ist, an wen Sie sich wenden können und wie lange die Daten gespeichert werden.',
  noFacility:
    'Sie sind mit keiner Einrichtung verknüpft. Sie können Ihre frühere Einrichtung nach deren Hinweisen zum Datenschutz fragen.',
  call: '{{number}} anrufen',
  version: 'Version {{version, number}}, veröffentlicht am {{date}}',
  agreedEarlier: 'Bei Ihrer Einwilligung galt Version {{version, number}}. Diese ist in Ihrem Export enthalten.',
  parts: {
    controller: 'Wer für Ihre Daten verantwortlich ist',
    contact: 'An wen Sie sich wenden können',
    retention: 'Wie lange Ihre Daten gespeichert werden',
    text: 'Weitere Angaben Ihrer Einrichtung',
  },

  edit: {
    missing: 'Nicht ausgefüllt. Patientinnen und Patienten erfahren das, bevor sie einwilligen.',
    intro:
      'Patientinnen und Patienten können das vor der Einwilligung und unter „Meine Daten“ lesen. Der Text erscheint so, wie Sie ihn eingeben. Schreiben Sie also in den Sprachen, die diese Menschen lesen. Jede Änderung ist eine neue Version, frühere bleiben erhalten.',
    labels: {
      controller: 'Verantwortlicher',
      contact: 'Kontakt',
      retention: 'Speicherdauer',
      text: 'Eigener Text (optional)',
    },
    hints: {
      controller: 'Name und Anschrift der Organisation, die für die Daten verantwortlich ist.',
      contact: 'Wie Ihre Datenschutzbeauftragten oder deren Vertretung zu erreichen sind.',
      retention:
        'Wie lange Sie die Daten speichern. Der Server speichert Ergebnisse, bis die betroffene Person oder der Betreiber sie löscht.',
      text: 'Zum Beispiel die Rechtsgrundlage, wer die Daten sonst verarbeitet und wo man sich beschweren kann.',
    },
    tooLong: 'Das sind {{used, number}} Zeichen. Kürzen Sie den Text auf {{most, number}}.',
    required: 'Füllen Sie dieses Feld aus.',
    publish: 'Veröffentlichen',
    published: 'Version {{version, number}} ist veröffentlicht',
    clashTitle: 'Jemand anderes hat gerade eine Version veröffentlicht',
    clash:
      'Ihre Version ist nicht veröffentlicht. Die andere sehen Sie unten. Veröffentlichen Sie erneut, um sie zu ersetzen.',
  },
};
