export const flags = {
  briefInterruption: 'Le test a été interrompu un instant.',
  timedPartInterrupted: 'Une partie chronométrée a été interrompue pendant 2 secondes ou plus.',
  paused: 'Le chronomètre a été arrêté pour une courte pause.',
  dateCorrected: 'L’horloge du téléphone était déréglée : cette date est la meilleure estimation disponible.',
  datedInFuture: 'L’horloge du téléphone avançait : la date est peut-être fausse.',

  noMotionData: 'Le téléphone n’a fourni aucune donnée de mouvement.',
  lowSampleRate: 'Le téléphone a fourni des données de mouvement trop espacées pour compter les pas.',
  motionGap: 'Le téléphone n’a plus fourni de données de mouvement pendant 2 secondes ou plus.',
  tooFewSteps: 'Moins de 40 pas ont été comptés.',
  longRest: 'La marche a comporté au moins 15 secondes de repos.',

  handSkipped: 'Une main n’a pas été testée.',
  noTouch: 'Un essai a été fait avec une main, mais l’écran n’a détecté aucun contact.',
  handCarriedOver: 'Une main a été testée lors d’une tentative précédente, dans la même heure.',
  noMultiTouch: 'L’écran n’a pas détecté deux doigts à la fois.',

  scoreTooHigh: 'Le score dépassait 110, ce que ce test ne peut pas accepter.',
  lowAccuracy: 'Moins de la moitié des réponses étaient correctes.',
  longPause: 'Il y a eu une pause de plus de 10 secondes.',

  brightnessNotForced: 'L’application n’a pas pu régler la luminosité de l’écran au maximum.',
  screenLimitReached:
    'Les plus petites lettres que cet écran peut afficher ont été atteintes : le score réel est peut-être plus élevé.',
  eyeSkipped: 'Un œil n’a pas été testé.',
  chartsCarriedOver: 'Certaines planches ont été lues lors d’une tentative précédente, dans la même heure.',
};

export const reasons = {
  leftScreen: 'L’écran du test a été quitté.',
  inBackground: 'L’application est restée en arrière-plan plus de 10 secondes.',
  appClosed: 'L’application a été fermée pendant le test.',
  stopped: 'Le test a été arrêté avant la fin.',
  finishLater: 'Mis de côté pour finir plus tard.',
  tooTired: 'Trop de fatigue',
  unsafe: 'Risqué aujourd’hui',
  unwell: 'Malade, ou symptômes aggravés',
  inPain: 'Douleurs',
  noSuitablePlace: 'Pas d’endroit adapté',
  otherReason: 'Autre raison',
  neitherHand: 'Aucune des deux mains n’est utilisable',
  neitherEye: 'Aucun des deux yeux n’est utilisable',
};

export const contextTags = {
  heat: 'Chaleur',
  infection: 'Infection',
  poorSleep: 'Mauvais sommeil',
  steroids: 'Corticoïdes',
  newMedication: 'Nouveau médicament',
  helped: 'Aide d’une personne',
};
