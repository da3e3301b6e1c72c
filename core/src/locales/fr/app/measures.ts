export const tasks = {
  walk: 'Marche',
  dexterity: 'Dextérité',
  cognition: 'Cognition',
  vision: 'Vision',
  fatigueQ: 'Fatigue',
  moodQ: 'Humeur',
};

export const measures = {
  steps: 'Nombre de pas en 2 minutes',
  cadence: 'Cadence',
  speed: 'Vitesse estimée',
  turnSpeed: 'Vitesse de demi-tour (non validée)',
  pinches: 'Pincements en 30 secondes',
  pinchTime: 'Temps moyen par pincement',
  correct: 'Bonnes réponses en 90 secondes',
  errors: 'Erreurs',
  lettersFull: 'Lettres à 100 % de contraste',
  lettersLow: 'Lettres à 2,5 % de contraste',
  lettersFaint: 'Lettres à 1,25 % de contraste',
  fatigue: 'Score de fatigue',
  mood: 'Scores d’humeur',
};

export const series = {
  all: 'Résultat',
  dominant: 'Main dominante',
  nonDominant: 'Autre main',
  right: 'Œil droit',
  left: 'Œil gauche',
  subA: 'Inquiétude',
  subB: 'Tristesse',
};

export const units = {
  steps_one: 'pas',
  steps_other: 'pas',
  stepsPerMin: 'pas/min',
  metresPerS: 'm/s',
  degreesPerS: 'degrés/s',
  pinches_one: 'pincement',
  pinches_other: 'pincements',
  ms: 'ms',
  answers_one: 'réponse',
  answers_other: 'réponses',
  letters_one: 'lettre',
  letters_other: 'lettres',
  points_one: 'point',
  points_other: 'points',
};

export const sharing = {
  synced: 'Synchronisé',
  pending: 'En attente d’envoi',
  notShared: 'non partagé',
  refused: 'Refusé par le serveur',
};
