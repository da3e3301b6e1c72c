export const hands = { left: 'Linke Hand', right: 'Rechte Hand' };

export const subjects = {
  lettersFull: '{{series}} bei 100 % Kontrast',
  lettersLow: '{{series}} bei 2,5 % Kontrast',
  lettersFaint: '{{series}} bei 1,25 % Kontrast',
};

export const findings = {
  percent: '{{percent, number}} %',
  since: { down: '{{subject}}: {{size}} weniger seit {{date}}', up: '{{subject}}: {{size}} mehr seit {{date}}' },
  on: { down: '{{subject}}: {{size}} weniger am {{date}}', up: '{{subject}}: {{size}} mehr am {{date}}' },
  recovered: {
    down: '{{subject}}: {{size}} weniger ab {{date}}, erholt am {{end}}',
    up: '{{subject}}: {{size}} mehr ab {{date}}, erholt am {{end}}',
  },
  over: {
    down: '{{subject}}: {{size}} weniger vom {{date}} bis zum {{end}}',
    up: '{{subject}}: {{size}} mehr vom {{date}} bis zum {{end}}',
  },
  needsHelp: '{{subject}}: {{value}} von {{highest}}, eventuell Unterstützung nötig',
  reached: '{{subject}}: Wert erreichte {{value}} von {{highest}}',
  unable_one: '{{subject}}: kein Wert am {{date}}',
  unable_other: '{{subject}}: {{count, number}}-mal in Folge kein Wert, ab {{date}}',
  skipped_one: '{{subject}}: nicht getestet am {{date}}',
  skipped_other: '{{subject}}: {{count, number}}-mal in Folge nicht getestet, ab {{date}}',
  testedAgain: '{{what}}, wieder ein Wert am {{end}}',
  suspect: '{{subject}}: erneuter Test sinnvoll',
  afterBreak: '{{subject}}: niedriger nach langer Pause',
  returning: '{{subject}}: Wert erholt sich möglicherweise',
  unwell: '{{subject}}: Befinden am {{date}} zu schlecht für den Test',
  newAid: 'Neue Gehhilfe am {{date}}',
  slipped: { higher: '{{subject}}: niedriger als zu Beginn', lower: '{{subject}}: höher als zu Beginn' },
  calm: {
    worse: 'Außerhalb des üblichen Bereichs',
    better: 'Besser als der übliche Bereich',
    newSetup: 'Geänderte Bedingungen',
    building: 'Noch kein üblicher Bereich',
    learning: 'Noch in der Lernphase',
    usual: 'Im üblichen Bereich',
  },
  facts: {
    sentence: '{{text}}.',
    levels: 'Vorher etwa {{from}}, dann etwa {{now}}.',
    hadGone: 'Vorher etwa {{from}}, ab dem {{date}} dann etwa {{now}}.',
    against: '{{now}}, vorher etwa {{from}}.',
    baseline: 'Der erste Ausgangswert lag bei etwa {{from}}. Die letzten Ergebnisse: etwa {{now}}.',
    sudden: 'Am {{date}} bestätigt, hält weiter an.',
    gradual: 'Eine allmähliche Veränderung, die am {{date}} bestätigt wurde und weiter anhält.',
    unconfirmed: 'Nicht bestätigt.',
    repeat: 'Das war eine Wiederholung am selben Tag, sie steht daher nicht im Diagramm.',
    returning: 'Mindestens eines der letzten Ergebnisse liegt wieder nahe am früheren Niveau.',
    acrossSetup: 'Auch die Bedingungen haben sich geändert. Das könnte einen Teil davon erklären.',
    unvalidated: 'Was hier als Veränderung gilt, ist eine eigene Festlegung dieser App und nicht validiert.',
    unable: 'Der Test war nicht möglich oder für eine Wertung zu kurz.',
    result: '{{value}} am {{date}}.',
    resultInRange: '{{value}} am {{date}}, üblich: {{range}}.',
    newSetup:
      'Andere Bedingungen können die Werte etwas verschieben. Kleine Unterschiede werden daher noch nicht beurteilt.',
    practice: 'Die Werte in diesem Test steigen auch durch Übung.',
    practiceFades: 'In einer Pause kommt man aus der Übung. Das könnte der Grund sein.',
  },
  notValidated: 'Nicht validiert.',
  advice: {
    retest:
      'Bitte wiederholen Sie diesen Test morgen oder in den nächsten Tagen. Wenn Sie neue oder stärkere Symptome haben, rufen Sie jetzt Ihr Behandlungsteam an.',
    afterBreak:
      'Es kann ein oder zwei Anläufe dauern, wieder in diesen Test hineinzufinden. Bitte wiederholen Sie ihn daher in den nächsten Tagen. Wenn Sie neue oder stärkere Symptome haben, rufen Sie jetzt Ihr Behandlungsteam an.',
    talk: 'Das kann viele Ursachen haben. Bitte besprechen Sie es daher mit Ihrem Behandlungsteam. Wenn Sie neue oder stärkere Symptome haben, rufen Sie jetzt dort an.',
    tell: 'Wenn das für Sie neu ist, sagen Sie es bitte jetzt Ihrem Behandlungsteam.',
    returning: 'Ein paar weitere Ergebnisse werden zeigen, ob das anhält.',
    worse: 'Wenn das immer wieder vorkommt, sagen Sie es Ihrem Behandlungsteam.',
    building: 'Nach ein paar weiteren Ergebnissen sehen Sie, was für Sie üblich ist.',
    learning: 'Anfangs steigen die Werte oft, während Sie sich an den Test gewöhnen.',
    usual: 'Kleine Schwankungen sind normal.',
  },
  covered: {
    retest: '{{subject}}: erneuter Test sinnvoll',
    talk: '{{subject}}: Gespräch über eine Veränderung sinnvoll',
    tell: '{{subject}}: beim letzten Mal nicht getestet',
  },
};

export const checkAgain = {
  title: 'Erneut testen',
  why: 'Ein weiterer Test hilft, einen schlechten Tag von einer echten Veränderung zu unterscheiden.',
  by: '{{task}}: Bitte wiederholen Sie den Test bis {{date}}.',
  fromTomorrow: '{{task}}: Bitte wiederholen Sie den Test morgen oder bis {{date}}.',
  take: 'Erneut testen: {{task}}',
  call: 'Wenn Sie neue oder stärkere Symptome haben, warten Sie nicht auf einen Test. Rufen Sie jetzt Ihr Behandlungsteam an.',
};

export const cover = {
  setting: 'Meine Werte verdecken',
  hint: 'Ihre Ergebnisse werden wie bisher gespeichert und gesendet, bleiben aber verdeckt, bis Sie sie sehen möchten. Hinweise zu einer Veränderung erscheinen weiterhin, ohne Zahlen.',
  title: 'Ihre Werte sind verdeckt',
  message: 'Sie können das unter „Profil“ ändern.',
  show: 'Meine Werte anzeigen',
};

export const comparison = {
  lastTime: 'Das letzte Mal war am {{date}}.',
  setupDiffers: {
    method: 'Der Test wurde seitdem aktualisiert. Das kann die Werte etwas verschieben.',
    aid: 'Die Gehhilfe hat sich seitdem geändert. Das kann die Werte etwas verschieben.',
    phone: 'Damals war es ein anderes Handy. Das kann die Werte etwas verschieben.',
    hand: 'Damals begann die andere Hand. Das kann die Werte etwas verschieben.',
    input: 'Damals wurde auf andere Weise geantwortet. Das kann die Werte etwas verschieben.',
    instrument: 'Damals waren es andere Fragen.',
  },
};
