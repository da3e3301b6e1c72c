export const myData = {
  consent: 'Einwilligung',
  purposes: { monitoring: 'Monitoring', sharing: 'Teilen mit dem Behandlungsteam', reminders: 'Erinnerungen' },
  lastChanged: 'Zuletzt geändert am {{date}}',
  withdrawalPending: 'Ihr Widerruf gilt auf diesem Handy. Der Server erfährt davon, sobald eine Verbindung besteht.',
  notShared_one:
    '{{count, number}} Eintrag (Ergebnis oder Meldung) ist nicht geteilt und liegt nur auf diesem Handy, ohne Sicherungskopie.',
  notShared_other:
    '{{count, number}} Ergebnisse oder Meldungen sind nicht geteilt und liegen nur auf diesem Handy, ohne Sicherungskopie.',
  sendNow: 'An mein Team senden',
  switchOn: {
    monitoring: {
      title: 'Monitoring wieder starten?',
      message:
        'Sie können wieder Tests machen, und die Ergebnisse werden auf diesem Handy gespeichert. Ihre Einrichtung sieht Ihren Namen und dass Sie beigetreten sind.',
      confirm: 'Ich willige ein',
    },
    sharing: {
      title: 'Mit Ihrem Behandlungsteam teilen?',
      message:
        'Ihre Ergebnisse werden für Ihre Behandlung verschlüsselt an die medizinischen Fachkräfte der Einrichtung {{facility}} gesendet. Diese sehen dann auch Ihren bisherigen Verlauf wieder, mit allem, was Sie mit einer anderen Einrichtung geteilt haben.',
      confirm: 'Ergebnisse teilen',
    },
  },
  yourFacility: 'Jede Ihrer künftigen Einrichtungen',
  unknownTitle: 'Möchten Sie weiterhin teilen?',
  unknown:
    'Dieses Handy konnte Ihre letzte Wahl nicht lesen und sendet daher nichts. Was vorher gesendet wurde, kann Ihr Behandlungsteam weiterhin sehen.',
  switchOff: {
    monitoring: {
      title: 'Einwilligung widerrufen?',
      message:
        'Tests, Erinnerungen und das Teilen enden, und Ihr Behandlungsteam sieht Ihre Ergebnisse nicht mehr. Sie behalten Ihren Verlauf und können ihn weiterhin exportieren oder löschen.',
      confirm: 'Widerrufen',
    },
    sharing: {
      title: 'Nicht mehr teilen?',
      message:
        'Ihr Behandlungsteam sieht Ihre Ergebnisse dann nicht mehr, auch die früheren nicht. Neue Ergebnisse bleiben auf diesem Handy, ohne Sicherungskopie.',
      confirm: 'Nicht mehr teilen',
    },
  },
  sendTitle_one: '{{count, number}} nicht geteilten Eintrag (Ergebnis oder Meldung) senden?',
  sendTitle_other: '{{count, number}} nicht geteilte Ergebnisse oder Meldungen senden?',
  sendMessage:
    'Was Sie gespeichert haben, während das Teilen ausgeschaltet war, bleibt auf diesem Handy, solange Sie es nicht senden.',
  send: 'Ja, senden',
  keep: 'Nein, auf dem Handy lassen',

  accessLog: 'Wer meine Akte geöffnet hat',
  nobody: 'Bisher hat niemand die Akte geöffnet.',
  accessed: { viewed: 'Geöffnet am {{date}}', exported: 'Heruntergeladen am {{date}}' },

  export: 'Exportieren',
  exportHint: 'Alles, was über Sie gespeichert ist, als JSON-Datei',
  exporting: 'Ihre Datei wird vorbereitet',
  exportOfflineTitle: 'Der Server war nicht erreichbar',
  exportOffline:
    'Sie können exportieren, was auf diesem Handy liegt. Die Nachweise Ihrer Einwilligungen und das Zugriffsprotokoll würden fehlen.',
  exportPhoneOnly: 'Nur vom Handy exportieren',
};

export const deletion = {
  title: 'Löschung beantragen',
  heading: 'Ihr Konto und Ihre Daten löschen',
  access: 'Ihr Behandlungsteam verliert sofort den Zugriff, und Sie werden überall abgemeldet.',
  phone:
    'Ihre Daten werden jetzt von diesem Handy gelöscht. Andere Geräte, auf denen Sie angemeldet sind, löschen sie bei der nächsten Verbindung. Sind Sie auf einem Gerät abgemeldet, wählen Sie dort auf der Seite „Willkommen“ den Punkt „Von diesem Gerät entfernen“.',
  server: 'Der Server löscht Ihre Daten innerhalb von 30 Tagen.',
  care: 'An Ihrer gewohnten Behandlung ändert sich nichts. Kopien, die Ihre Einrichtung in ihre eigenen Unterlagen übernommen hat, bleiben dort.',
  exportFirst:
    'Das lässt sich nicht rückgängig machen. Vielleicht möchten Sie daher zuerst eine Kopie. Prüfen Sie vor dem Löschen, ob sie sich öffnen lässt.',
  everything: {
    action: 'Meine Daten löschen',
    title: 'Alles löschen?',
    message: 'Ihr Konto und alle Ihre Ergebnisse werden endgültig gelöscht.',
    confirm: 'Alles löschen',
  },
  offlineTitle: 'Der Server hat Ihren Antrag nicht bestätigt',
  offline:
    'Vielleicht ist der Antrag nicht angekommen. Versuchen Sie es erneut, wenn eine Verbindung besteht. Bis dahin können Sie Ihre Daten von diesem Handy löschen. Auf dem Server wird dadurch aber nichts gelöscht.',
  thisPhone: {
    action: 'Nur vom Handy löschen',
    title: 'Ihre Daten von diesem Handy löschen?',
    message: 'Sie werden abgemeldet. Kein Ergebnis wartet auf das Senden, und keines ist nur hier gespeichert.',
    confirm: 'Löschen',
  },
};
