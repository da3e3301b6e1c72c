export const vision = {
  introTitle: 'Blasse Buchstaben lesen',
  introSubtitle: 'Jedes Auge liest drei Tafeln: schwarz, blass und sehr blass. Es gibt kein Zeitlimit.',
  chartPicture: 'Drei Zeilen mit je fünf Buchstaben auf Grau, jede kleiner und blasser als die vorige',
  urgentTitle: 'Plötzlicher Sehverlust oder Augenschmerzen?',
  urgentMessage: 'Machen Sie diesen Test nicht. Rufen Sie jetzt Ihr Behandlungsteam an.',
  distanceTitle: '40 cm Abstand zum Bildschirm',
  distanceSubtitle:
    'Messen Sie vom Auge aus mit einem Maßband oder einer Schnur. Wenn Sie näher herangehen, fällt der Wert zu hoch aus.',
  distancePicture: 'Eine Person hält ein Handy auf Augenhöhe, 40 cm vom Auge entfernt',
  distance: '40 cm',
  distanceTip: 'Das ist etwa eine Armlänge.',
  propTip: 'Wenn Ihr Arm müde wird oder zittert, stellen Sie das Handy auf einen Tisch.',
  coverTitle: 'Ein Auge nach dem anderen',
  coverSubtitle:
    'Das rechte Auge liest zuerst. Decken Sie das andere mit der Handfläche oder einer Augenklappe ab, ohne zu drücken.',
  coverTip: 'Lassen Sie beide Augen offen und kneifen Sie sie nicht zusammen.',
  guessTip: 'Raten Sie, wenn Sie unsicher sind. Alle kommen irgendwann zu Buchstaben, die sie nicht lesen können.',

  answerTitle: 'Wie möchten Sie antworten?',
  modes: { keypad: 'Ich tippe selbst', speech: 'Ich lese laut vor', companion: 'Jemand tippt für mich' },
  modeHelp: {
    keypad: 'Tippen Sie die Buchstaben von links nach rechts auf dem Tastenfeld ein. „Löschen“ nimmt einen zurück.',
    speech:
      'Sagen Sie einen Buchstaben auf Englisch und warten Sie, bis er erscheint. Sie können auch „undo“, „can’t see“ und „next“ sagen. Ihre Stimme wird auf diesem Handy erkannt und nie gespeichert oder gesendet.',
    companion:
      'Lesen Sie jeden Buchstaben laut vor. Ihre Begleitperson tippt genau das, was Sie sagen, und gibt keine Hinweise.',
  },
  noSpeech:
    'Dieses Gerät kann Sprache nicht vertraulich erkennen. Wenn Sie vorlesen möchten, bitten Sie jemanden, für Sie zu tippen.',
  noSpeechInLanguage:
    'Die App versteht in dieser Sprache keine gesprochenen Buchstaben. Wenn Sie vorlesen möchten, bitten Sie jemanden, für Sie zu tippen.',
  microphoneTitle: 'Zugriff auf das Mikrofon nötig',
  microphoneMessage: 'Erlauben Sie das Mikrofon in den Einstellungen oder wählen Sie eine andere Art zu antworten.',
  microphoneDirections:
    'Öffnen Sie die Einstellungen Ihres Handys, suchen Sie diese App und erlauben Sie das Mikrofon.',

  filters: 'Nachtmodus, True Tone, Farbfilter und Lupen sind ausgeschaltet',
  glasses: 'Ihre gewohnte Brille oder Ihre Kontaktlinsen',
  indoors: 'Ein Innenraum, ohne Spiegelungen auf dem Bildschirm',
  measured: '40 cm zwischen Auge und Bildschirm, nachgemessen',
  brightnessAuto: 'Der Bildschirm wechselt auf volle Helligkeit und danach wieder zurück',
  brightnessByHand: 'Der Bildschirm ist auf volle Helligkeit gestellt',
  carryOn_one: 'Fertige Tafel behalten',
  carryOn_other: '{{count, number}} fertige Tafeln behalten',
  carryOnHint: 'Sie können bis zu einer Stunde lang dort weitermachen, wo Sie aufgehört haben.',

  chartOf: 'Tafel {{step, number}} von {{total, number}}',
  cover: { right: 'Linkes Auge abdecken', left: 'Rechtes Auge abdecken' },
  coming: {
    full: 'Jetzt kommen schwarze Buchstaben mit 100 % Kontrast.',
    low: 'Jetzt kommen blasse Buchstaben mit 2,5 % Kontrast. Schauen Sie in die Mitte der leeren grauen Fläche.',
    faint:
      'Jetzt kommen sehr blasse Buchstaben mit 1,25 % Kontrast. Es kann ein paar Sekunden dauern, bis Sie sie sehen.',
  },
  setBrightness: 'Stellen Sie selbst die volle Helligkeit ein. Die App kann das hier nicht.',
  keepDistance: 'Halten Sie 40 cm Abstand zum Bildschirm.',
  rest: 'Ruhen Sie sich vorher aus, so lange Sie möchten, aber bleiben Sie in der App.',
  showLetters: 'Buchstaben zeigen',
  skipEye: 'Dieses Auge auslassen',
  skipTitle: { right: 'Rechtes Auge auslassen?', left: 'Linkes Auge auslassen?' },
  skipMessage:
    'Die restlichen Tafeln für dieses Auge erscheinen als „Nicht getestet“. Wenn Sie nur die Buchstaben nicht sehen, machen Sie weiter und antworten Sie „Sehe keinen“: Auch das ist ein Ergebnis.',
  skipConfirm: 'Auslassen',

  lineLabel: 'Fünf Buchstaben zum Lesen',
  ask: 'Buchstabe {{position, number}} von {{total, number}}, von links',
  askTwoRows: 'Buchstabe {{position, number}} von {{total, number}}, obere Reihe zuerst',
  lineFull: 'Haben Sie das so gesehen?',
  answersSoFar: 'Ihre Antworten: {{answers}}',
  undo: 'Löschen',
  cannotSee: 'Sehe ihn nicht',
  cannotSeeAny: 'Sehe keinen',
  nextLine: 'Nächste Zeile',
  hearing: {
    listening: 'Die App hört zu',
    unclear: 'Noch einmal, oder wie in „D for delta“',
    failed: 'Zuhören beendet. Tippen Sie die Buchstaben.',
  },
  hiddenTitle: 'Die Buchstaben sind ausgeblendet',
  hidden: {
    zoomed: 'Der Zoom hat sich geändert, daher hätten sie die falsche Größe. Stellen Sie ihn zurück, um fortzufahren.',
    inverted: 'Umgekehrte Farben würden ihren Kontrast verändern. Schalten Sie diese Einstellung aus, um fortzufahren.',
    tooNarrow:
      'Dieses Fenster ist zu schmal, um sie in der richtigen Größe zu zeigen. Verbreitern Sie es, um fortzufahren.',
  },

  practice: {
    title: 'Übung',
    leave: 'Übung verlassen',
    score: '{{correct, number}} von {{total, number}} richtig',
    lettersWere: 'Die Buchstaben waren {{letters}}.',
    afterBlack:
      'Versuchen Sie es jetzt mit blassen Buchstaben an derselben Stelle. Geben Sie Ihren Augen ein paar Sekunden, um sie zu finden.',
    afterFaint: 'Im Test werden die Buchstaben kleiner, und Sie erfahren nicht, welche richtig waren.',
    tryFaint: 'Blasse Buchstaben üben',
    done: 'Übung beenden',
  },
};
