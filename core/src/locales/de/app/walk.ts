export const walk = {
  how: {
    title: '2 Minuten gehen',
    subtitle: 'Ihr Handy zählt in der Tasche Ihre Schritte.',
    picture: 'Eine Person geht auf einer ebenen, freien Strecke, mit einem Handy in der Hosentasche',
    route: 'Wählen Sie eine ebene, freie Strecke ohne Treppen und Verkehr. Sie können auch im Flur auf und ab gehen.',
    pace: 'Gehen Sie so zügig, wie es sicher möglich ist, mit Ihrer gewohnten Gehhilfe. Pausen sind erlaubt.',
    safe: 'Können Sie heute gefahrlos gehen?',
    onlyIfSafe: 'Gehen Sie nur, wenn es heute für Sie sicher ist',
    yes: 'Ja, das kann ich',
  },
  setUp: {
    title: 'Wie Sie heute gehen',
    subtitle: 'Ergebnisse lassen sich am besten vergleichen, wenn diese Bedingungen gleich bleiben.',
    change: 'Angaben ändern',
    aid: 'Gehhilfe',
    carriedIn: 'Platz des Handys',
  },
  heightTitle: 'Wie groß sind Sie?',
  aids: {
    none: 'Keine Gehhilfe',
    oneStick: 'Ein Stock oder eine Gehstütze',
    twoSticks: 'Zwei Stöcke oder Gehstützen',
    frame: 'Gehgestell oder Rollator',
    footSupport: 'Fußorthese oder Stimulator',
    otherAid: 'Andere Gehhilfe',
  },
  places: {
    frontPocket: 'Vordere Hosentasche',
    backPocket: 'Hintere Hosentasche',
    belt: 'Gürtel oder Bauchtasche',
    jacketOrBag: 'Jacke oder Tasche',
  },
  conditions: {
    pocket: 'Stecken Sie das Handy nach „Starten“ ein und stehen Sie bis zum Startsignal still.',
    unlocked: 'Sperren Sie das Handy nicht. Es ignoriert Berührungen, während Sie gehen.',
    sound: 'Stellen Sie den Ton laut. Töne und Vibration zeigen Start, Halbzeit und Ende an.',
    soundOnly: 'Stellen Sie den Ton laut. Töne zeigen Start, Halbzeit und Ende an.',
  },
  missing: {
    sound: 'Die Töne ließen sich nicht abspielen. Sie brauchen jemanden, der die 2 Minuten für Sie stoppt.',
    screen:
      'Der Bildschirm könnte sich sperren und den Test abbrechen. Schalten Sie den Energiesparmodus aus oder stellen Sie die automatische Sperre auf mindestens 3 Minuten.',
  },
  moreTime: 'Ich brauche mehr Zeit',
  moreTimeHint: '{{count, number}} Sekunden zusätzlich vor dem Countdown, um das Handy einzustecken.',
  practice: {
    title: 'Die Signale kennenlernen',
    subtitle: 'Beim Gehen sehen Sie den Bildschirm nicht. Probieren Sie jetzt jedes Signal aus.',
    done: 'Ich kenne die Signale',
  },
  cues: {
    start: 'Losgehen',
    startHint: 'Ein langer Ton',
    halfway: 'Halbzeit: weitergehen',
    halfwayHint: 'Zwei kurze Töne',
    end: 'Stehen bleiben',
    endHint: 'Drei absteigende Töne',
  },
  phases: {
    pocketing: 'Stecken Sie das Handy ein',
    pocketingHint: 'Lassen Sie sich Zeit. Danach kommt der Countdown.',
    countdown: 'Gleich geht es los',
    countdownHint: 'Handy einstecken. Gehen Sie beim langen Ton los.',
    walking: 'Gehen Sie weiter',
    walkingHint: 'So zügig, wie es sicher möglich ist. Pausen sind erlaubt.',
  },
  lock: {
    locked: 'Berührungen werden ignoriert',
    hold: 'Zum Abbrechen halten',
    explanation: 'Zum Abbrechen halten Sie die Taste unten auf dem Bildschirm gedrückt und bestätigen dann oben.',
    confirm: 'Test abbrechen',
  },
  motion: {
    deniedTitle: 'Zugriff auf Bewegung nötig',
    denied:
      'Der Gehtest zählt Schritte mit dem Bewegungssensor. Erlauben Sie den Zugriff in den Einstellungen. Die anderen Tests funktionieren weiterhin.',
    directions:
      'Öffnen Sie die Einstellungen dieser Website oder App, erlauben Sie Bewegungssensoren und kommen Sie dann zurück.',
    reopen:
      'Schließen Sie diese App oder den Browser ganz, durch Wegwischen aus den geöffneten Apps. Öffnen Sie dann den Gehtest erneut und wählen Sie „Erlauben“.',
    noSensorTitle: 'Kein Bewegungssensor',
    noSensor:
      'Dieses Gerät hat keinen Bewegungssensor und kann daher keine Schritte zählen. Machen Sie diesen Test mit einem Handy.',
    silentTitle: 'Der Sensor antwortet nicht',
    silent:
      'Es sind keine Bewegungsdaten angekommen. Nutzen Sie ein Handy, schalten Sie den Energiesparmodus aus und versuchen Sie es erneut.',
  },
  result: {
    perPeriod: 'Schritte je 30 Sekunden',
    rest: 'Pausenzeit: {{seconds}} s',
    speedNote:
      'Das Tempo wird aus den Schritten und einer typischen Schrittlänge geschätzt. Es kann daher zu hoch ausfallen.',
    turns_one: '{{count, number}} Kehrtwende',
    turns_other: '{{count, number}} Kehrtwenden',
    fewTurns_one: '{{count, number}} Kehrtwende. Für das Wendetempo sind mindestens {{needed, number}} nötig.',
    fewTurns_other: '{{count, number}} Kehrtwenden. Für das Wendetempo sind mindestens {{needed, number}} nötig.',
    turnsUnknown: 'Bei diesem Gehtest wurden Kehrtwenden nicht gemessen.',
    tooFew_one:
      'Das Handy hat {{count, number}} Schritt gezählt. Wenn heute nicht mehr möglich war, ist auch das wichtig: Sagen Sie es Ihrem Behandlungsteam.',
    tooFew_other:
      'Das Handy hat {{count, number}} Schritte gezählt. Wenn heute nicht mehr möglich war, ist auch das wichtig: Sagen Sie es Ihrem Behandlungsteam.',
    technical:
      'Das lag am Handy, nicht an Ihnen. Lassen Sie es entsperrt und die App geöffnet, und schalten Sie den Energiesparmodus aus.',
  },
};
