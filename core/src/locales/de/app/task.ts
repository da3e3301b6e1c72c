export const task = {
  readyTitle: 'Bereit?',
  conditions: 'Was nötig ist',
  contextTitle: 'Ist heute etwas ungewöhnlich?',
  contextHint: 'Optional. Das hilft, Ihr Ergebnis zu erklären.',
  start: 'Starten',
  startAnyway: 'Trotzdem starten',
  howItWorks: 'So geht es',
  practiseFirst: 'Zuerst üben',
  practise: 'Noch einmal üben',
  unable: 'Ich kann das heute nicht',
  unableTitle: 'Das ist in Ordnung',
  unableSubtitle: 'Was hindert Sie heute? Das zählt als Versuch, nicht als Wert.',
  unableReason: 'Grund',
  stop: 'Stopp',
  stopTitle: 'Diesen Test abbrechen?',
  stopMessage: 'Er wird dann nicht gewertet. Sie können ihn jederzeit wiederholen.',
  pausedMessage:
    'Die Zeit ist angehalten, nur dieses eine Mal. Machen Sie innerhalb von 10 Sekunden weiter, sonst endet der Test ohne Wert.',
  stopConfirm: 'Test abbrechen',
  stopCancel: 'Weitermachen',
  secondsLeft_one: 'Noch {{count, number}} Sekunde',
  secondsLeft_other: 'Noch {{count, number}} Sekunden',
  startFailed:
    'Der Test konnte nicht starten, weil das Handy ihn nicht speichern konnte. Geben Sie Speicherplatz frei und versuchen Sie es erneut.',
  saving: 'Ihr Ergebnis wird gespeichert',
  saveFailedTitle: 'Ihr Ergebnis ist noch nicht gespeichert',
  saveFailed:
    'Das Handy konnte es nicht speichern. Lassen Sie die App geöffnet, schaffen Sie Platz, falls der Speicher voll ist, und versuchen Sie es erneut.',
  saveFailedAfterLeaving: 'Das Handy konnte diesen Versuch nicht speichern.',
  discardMessage: 'Dieses Ergebnis würde verloren gehen.',
  monitoringOffTitle: 'Das Monitoring ist ausgeschaltet',
  monitoringOff:
    'Für Tests ist Ihre Einwilligung in das Monitoring nötig. Unter „Meine Daten“ können Sie sie erneut geben.',
  openMyData: '„Meine Daten“ öffnen',
};

export const result = {
  title: 'Ergebnis: {{task}}',
  completed: 'Geschafft',
  first: 'Das ist Ihr erstes Ergebnis.',
  nextTask: 'Weiter: {{task}}',
  higher: '{{amount}} mehr als zuletzt',
  lower: '{{amount}} weniger als zuletzt',
  same: 'Wie zuletzt',
  noEarlier: 'Beim letzten Mal kein Wert',
  noValue: 'Kein Wert',
  notes: 'Gut zu wissen',
  discuss: 'Ergebnisse sind keine Diagnose. Wenn Sie etwas beunruhigt, besprechen Sie es mit Ihrem Behandlungsteam.',
  invalidTitle: 'Dieser Versuch wurde nicht gewertet',
  abortedTitle: 'Der Test wurde abgebrochen',
  unableTitle: 'Für heute vermerkt',
  unableLater: 'Sie können den Test machen, wann immer Sie es sich zutrauen.',
  openHelp: 'Neue oder stärkere Symptome?',
  attemptKept: 'Das zählt als Versuch und wirkt sich nicht auf Ihre Diagramme aus.',
  retry: 'Wiederholen',
  delivery: {
    synced: 'Gespeichert und an Ihr Behandlungsteam gesendet.',
    pending: 'Auf diesem Handy gespeichert, wartet auf das Senden.',
    notShared: 'Nur auf diesem Handy gespeichert: nicht geteilt und ohne Sicherungskopie.',
    refused:
      'Auf diesem Handy gespeichert. Der Server hat es nicht angenommen. Bitte sagen Sie es Ihrem Behandlungsteam.',
  },
};

export const sides = {
  title: 'Kann nie getestet werden',
  hint: 'Wählen Sie eine Hand oder ein Auge, wenn Sie diese Seite gar nicht nutzen können. Die Tests lassen sie dann ohne Nachfrage aus.',
  change: 'Sie können das unter „Profil“ ändern.',
  open: 'Ändern',
  notSaved: 'Das Handy konnte sich das nicht merken. Sie werden daher beim nächsten Mal wieder gefragt.',
  hand: {
    group: 'Hände, die nie getestet werden können',
    right: 'Rechte Hand',
    left: 'Linke Hand',
    always: 'Diese Hand immer auslassen',
    leftOut: {
      right: 'Ihre rechte Hand wird wie gewünscht ausgelassen.',
      left: 'Ihre linke Hand wird wie gewünscht ausgelassen.',
      both: 'Sie haben angegeben, dass keine Hand getestet werden kann. Ihr Behandlungsteam kann diesen Test für Sie pausieren.',
    },
  },
  eye: {
    group: 'Augen, die nie getestet werden können',
    right: 'Rechtes Auge',
    left: 'Linkes Auge',
    always: 'Dieses Auge immer auslassen',
    leftOut: {
      right: 'Ihr rechtes Auge wird wie gewünscht ausgelassen.',
      left: 'Ihr linkes Auge wird wie gewünscht ausgelassen.',
      both: 'Sie haben angegeben, dass kein Auge getestet werden kann. Ihr Behandlungsteam kann diesen Test für Sie pausieren.',
    },
  },
};
