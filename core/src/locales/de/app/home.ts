export const home = {
  greeting: {
    morning: 'Guten Morgen, {{name}}',
    afternoon: 'Guten Tag, {{name}}',
    evening: 'Guten Abend, {{name}}',
  },
  first: {
    title: 'Schön, dass Sie da sind',
    message: 'Diese Tests zeigen, wie es Ihnen zwischen den Terminen geht. Sie müssen heute nicht alle machen.',
    start: 'Mit „{{task}}“ starten',
  },
  why: {
    walk: 'Kann schleichende Veränderungen zeigen',
    dexterity: 'Eine Hand kann sich früher verändern als die andere',
    cognition: 'Das eigene Denktempo ist schwer einzuschätzen',
    vision: 'Blasse Buchstaben können kleine Veränderungen zeigen',
    fatigueQ: 'Zeigt Müdigkeit, die andere nicht sehen',
    moodQ: 'Gedrückte Stimmung ist häufig und behandelbar',
  },
  fraction: '{{done, number}}/{{total, number}}',
  progress: 'Heute {{done, number}} von {{total, number}} erledigt',
  toGo: 'Noch etwa {{count, number}} Min.',
  oneAtATime: 'Eine Aufgabe pro Tag genügt',
  allDone: 'Alles Fällige ist erledigt',
  restToday: 'Schonen Sie sich heute',
  weeks_one: '{{count, number}} Woche mitgemacht',
  weeks_other: '{{count, number}} Wochen mitgemacht',
  today: 'Heute',
  comingUp: 'Demnächst',
  nothingDue: 'Heute ist nichts fällig',
  nextOn: 'Nächstes Mal: {{date}}',
  minutes: 'Etwa {{count, number}} Min.',
  status: { due: 'Fällig', overdue: 'Überfällig', done: 'Erledigt', paused: 'Pausiert' },
  inDays_one: 'Morgen',
  inDays_other: 'In {{count, number}} Tagen',
  paused: 'Von Ihrem Behandlungsteam pausiert',
  unsentTitle: 'Seit über 7 Tagen nicht gesendet',
  unsent_one:
    '{{count, number}} Eintrag (Ergebnis oder Meldung) hat Ihr Behandlungsteam nicht erreicht. Er liegt nur auf diesem Handy. Verbinden Sie sich mit dem Internet, um ihn zu senden.',
  unsent_other:
    '{{count, number}} Ergebnisse oder Meldungen haben Ihr Behandlungsteam nicht erreicht und liegen nur auf diesem Handy. Verbinden Sie sich mit dem Internet, um sie zu senden.',
  sendNow: 'Jetzt senden',
  refused_one:
    'Der Server hat {{count, number}} Eintrag (Ergebnis oder Meldung) nicht angenommen. Der Eintrag liegt nur auf diesem Handy. Nach einem Update versucht die App es erneut. Bitte sagen Sie es Ihrem Behandlungsteam.',
  refused_other:
    'Der Server hat {{count, number}} Ergebnisse oder Meldungen nicht angenommen. Diese liegen nur auf diesem Handy. Nach einem Update versucht die App es erneut. Bitte sagen Sie es Ihrem Behandlungsteam.',
  unreadable_one:
    '{{count, number}} gespeicherter Datensatz war nicht lesbar und wurde beiseitegelegt. Die übrigen waren lesbar.',
  unreadable_other:
    '{{count, number}} gespeicherte Datensätze waren nicht lesbar und wurden beiseitegelegt. Die übrigen waren lesbar.',
  notSharing: 'Das Teilen ist ausgeschaltet. Die Ergebnisse bleiben auf diesem Handy, ohne Sicherungskopie.',
  unlinked:
    'Sie sind mit keiner Einrichtung verknüpft. Ihren Verlauf können Sie weiterhin sehen. Neue Ergebnisse liegen nur auf diesem Handy.',
};
