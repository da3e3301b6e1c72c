export const flags = {
  briefInterruption: 'Der Test wurde kurz unterbrochen.',
  timedPartInterrupted: 'Ein Teil mit Zeitmessung wurde für mindestens 2 Sekunden unterbrochen.',
  paused: 'Die Zeit wurde für eine kurze Pause angehalten.',
  dateCorrected: 'Die Uhr des Handys ging falsch. Genauer ist das Datum daher nicht bekannt.',
  datedInFuture: 'Die Uhr des Handys ging vor. Das Datum kann daher falsch sein.',

  noMotionData: 'Das Handy lieferte keine Bewegungsdaten.',
  lowSampleRate: 'Das Handy lieferte zu selten Bewegungsdaten, um Schritte zu zählen.',
  motionGap: 'Das Handy lieferte mindestens 2 Sekunden lang keine Bewegungsdaten.',
  tooFewSteps: 'Es wurden weniger als 40 Schritte gezählt.',
  longRest: 'Beim Gehen gab es mindestens 15 Sekunden Pause.',

  handSkipped: 'Eine Hand wurde nicht getestet.',
  noTouch: 'Mit einer Hand wurde es versucht, aber der Bildschirm hat keine Berührung erkannt.',
  handCarriedOver: 'Eine Hand wurde in einem früheren Versuch getestet, höchstens eine Stunde zuvor.',
  noMultiTouch: 'Der Bildschirm hat keine zwei Finger gleichzeitig erkannt.',

  scoreTooHigh: 'Der Wert lag über 110. Das kann dieser Test nicht werten.',
  lowAccuracy: 'Weniger als die Hälfte der Antworten war richtig.',
  longPause: 'Es gab eine Pause von mehr als 10 Sekunden.',

  brightnessNotForced: 'Die App konnte den Bildschirm nicht auf volle Helligkeit stellen.',
  screenLimitReached:
    'Die kleinsten Buchstaben, die dieser Bildschirm darstellen kann, wurden erreicht. Der wahre Wert kann daher höher sein.',
  eyeSkipped: 'Ein Auge wurde nicht getestet.',
  chartsCarriedOver: 'Ein Teil der Tafeln wurde in einem früheren Versuch gelesen, höchstens eine Stunde zuvor.',
};

export const reasons = {
  leftScreen: 'Die Testansicht wurde verlassen.',
  inBackground: 'Die App war länger als 10 Sekunden im Hintergrund.',
  appClosed: 'Die App wurde während des Tests geschlossen.',
  stopped: 'Der Test wurde abgebrochen.',
  finishLater: 'Zum späteren Fortsetzen zurückgestellt.',
  tooTired: 'Zu müde',
  unsafe: 'Heute zu unsicher',
  unwell: 'Unwohlsein oder stärkere Symptome',
  inPain: 'Schmerzen',
  noSuitablePlace: 'Kein geeigneter Ort',
  otherReason: 'Anderer Grund',
  neitherHand: 'Mit keiner Hand möglich',
  neitherEye: 'Mit keinem Auge möglich',
};

export const contextTags = {
  heat: 'Hitze',
  infection: 'Infekt',
  poorSleep: 'Schlecht geschlafen',
  steroids: 'Kortison',
  newMedication: 'Neues Medikament',
  helped: 'Jemand hilft',
};
