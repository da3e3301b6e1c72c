export const reminders = {
  title: 'Erinnerungen',
  master: 'Mich erinnern',
  masterHint: 'Sie erfahren, wenn eine Aufgabe fällig ist. Erinnerungen sagen nichts über Ihre Gesundheit aus.',
  onPhone: 'Auf diesem Handy',
  onPhoneHint: 'Sobald eine Aufgabe fällig ist, kommt jeden Tag eine Erinnerung, bis Sie die Aufgabe erledigt haben.',
  needsMonitoring:
    'Für Erinnerungen ist Ihre Einwilligung in das Monitoring nötig. Unter „Meine Daten“ können Sie sie erneut geben.',
  paused: 'Von Ihrem Behandlungsteam pausiert, daher kommt keine Erinnerung.',
  changeTime: '{{name}}: Uhrzeit ändern, derzeit {{time}}',
  directions:
    'Öffnen Sie die Einstellungen des Handys, wählen Sie diese App und erlauben Sie Mitteilungen (Benachrichtigungen).',
  deniedTitle: 'Mitteilungen sind ausgeschaltet',
  denied: 'Dieses Handy erlaubt keine Erinnerungen der App. Die Startseite zeigt weiterhin, was fällig ist.',
  allow: 'Mitteilungen erlauben',
  failed: 'Das Handy hat Ihre Erinnerungen nicht angenommen. Einige kommen daher vielleicht nicht.',
  mailOnly: 'Im Browser sind Erinnerungen nur per E-Mail möglich. Die Startseite zeigt immer, was fällig ist.',
  mail: {
    title: 'Per E-Mail',
    label: 'E-Mails erhalten',
    hint: 'Eine E-Mail an {{address}} für alles, was fällig ist: am Tag selbst, zwei Tage später, dann zwei Monate lang jede Woche.',
    next: 'Die nächste ist geplant für {{date}}.',
    noNext: 'Es ist keine E-Mail geplant. Die E-Mails beginnen wieder, wenn die nächste Aufgabe fällig wird.',
    cannotSend:
      'Der Server Ihrer Einrichtung ist nicht für den Versand von E-Mails eingerichtet, daher kommt keine an.',
    otherZone: 'Diese Uhrzeit gilt für die Zeitzone {{zone}}.',
    useThisZone: 'Meine Ortszeit nutzen',
    needs: {
      facility: 'E-Mails kommen von einer Einrichtung, und Sie sind mit keiner verknüpft.',
      sharing:
        'Solange das Teilen ausgeschaltet ist, kann keine E-Mail kommen. Nur wenn Sie teilen, weiß Ihre Einrichtung, was fällig ist.',
      newText: 'Um E-Mails zu erhalten, stimmen Sie bitte zuerst dem neuen Text zur Einwilligung zu.',
    },
    openMyData: '„Meine Daten“ öffnen',
    offer: 'Erinnerungen per E-Mail erhalten',
    offerHint: 'Ein Browser kann Sie nicht von selbst erinnern',
  },
  further: 'Weitere Erinnerungen zur selben Uhrzeit',
  noticeTitle: 'Eine Aufgabe steht bereit',
  notice: {
    walk: 'Ihre kurze Gehrunde steht an. Zum Starten tippen.',
    dexterity: 'Greifen und Ziehen steht an. Zum Starten tippen.',
    cognition: 'Das Zuordnen von Symbolen steht an. Zum Starten tippen.',
    vision: 'Das Lesen von Buchstaben steht an. Zum Starten tippen.',
    fatigueQ: 'Ihre längere Fragerunde steht an. Zum Starten tippen.',
    moodQ: 'Ihre kürzere Fragerunde steht an. Zum Starten tippen.',
  },
};
