export const consent = {
  title: 'Ihre Einwilligung',
  subtitle:
    'Sie entscheiden. Unter „Meine Daten“ können Sie jederzeit Ihre Wahl ändern oder Ihre Daten löschen lassen.',
  details: 'Was das bedeutet',
  detailsOf: 'Was das bedeutet: {{purpose}}',

  monitoring: 'Monitoring (erforderlich)',
  monitoringPurpose:
    'Sie machen Tests und speichern Ihre Ergebnisse auf diesem Handy. {{facility}} erfährt Ihren Namen und dass Sie beigetreten sind.',
  sharing: 'Teilen mit dem Behandlungsteam',
  sharingPurpose:
    '{{facility}}: Die medizinischen Fachkräfte dort sehen Ihre Ergebnisse und das, was Sie ihnen hier mitteilen, und führen Notizen für Ihre Behandlung.',
  reminders: 'Erinnerungen (optional)',
  remindersPurpose: 'Sie erfahren, wenn etwas fällig ist: auf diesem Handy oder, wenn Sie es wünschen, per E-Mail.',
  points: {
    measures:
      'Die App misst Ihr Gehen, Ihre Handbewegungen, Ihr Denktempo und Ihr Sehen und fragt nach Erschöpfung (Fatigue) und Stimmung.',
    reports: 'Die App speichert auch Symptome, Fragen und eine Rückrufnummer, wenn Sie diese angeben.',
    sent: 'Ihre Ergebnisse und Meldungen sowie die Angaben zu Körpergröße und dominanter Hand werden verschlüsselt an den Server Ihrer Einrichtung gesendet.',
    events:
      'Fachkräfte können Therapien, Termine, Episoden und Notizen eintragen. All das können Sie ansehen oder exportieren.',
    moving:
      'Wenn Sie später einer anderen Einrichtung beitreten und Ihre Daten mit ihr teilen, sieht sie auch Ihren bisherigen Verlauf.',
    neutral: 'Erinnerungen sagen nichts über Ihre Gesundheit aus.',
    email:
      'E-Mails gehen über den Mailserver Ihrer Einrichtung an die Adresse, mit der Sie sich anmelden. Jede enthält einen Link zum Abbestellen.',
  },
  earlierHistory:
    '{{facility}} sieht dann auch Ihren bisherigen Verlauf: alles, was Sie je mit einer Einrichtung geteilt haben, und die dort eingetragenen Therapien und Ereignisse.',
  noBackup: 'Ohne Teilen bleiben die Ergebnisse nur auf diesem Handy, ohne Sicherungskopie.',

  accept: 'Einwilligen und weiter',
  decline: 'Ich willige nicht ein',
  cannotContinueTitle: 'Sie können nicht fortfahren',
  cannotContinue:
    'Ohne Ihre Einwilligung in das Monitoring funktioniert die App nicht. Ihre Verknüpfung mit der Einrichtung wurde gelöst. An Ihrer gewohnten Behandlung ändert sich nichts.',
  startAgain: 'Neu beginnen',

  offerTitle: 'Es gibt einen neuen Text zur Einwilligung',
  offer: 'Damit können Sie Ihrem Team melden, wenn sich etwas verändert. Bis Sie einwilligen, bleibt alles wie bisher.',
  read: 'Text zur Einwilligung lesen',
  whatIsNew: 'Das ist neu',
  news: {
    reports: 'Sie können Ihrem Team melden, wenn sich etwas verändert.',
    eventsAndNotes: 'Ihr Team kann Therapien, Ereignisse und Notizen eintragen.',
    email: 'Sie können Erinnerungen per E-Mail anfordern.',
  },
  notNow: 'Jetzt nicht',
};
