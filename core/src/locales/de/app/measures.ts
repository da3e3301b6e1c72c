export const tasks = {
  walk: 'Gehen',
  dexterity: 'Feinmotorik',
  cognition: 'Kognition',
  vision: 'Sehen',
  fatigueQ: 'Fatigue',
  moodQ: 'Stimmung',
};

export const measures = {
  steps: 'Schritte in 2 Minuten',
  cadence: 'Schrittrate',
  speed: 'Geschätztes Tempo',
  turnSpeed: 'Wendetempo (nicht validiert)',
  pinches: 'Griffe in 30 Sekunden',
  pinchTime: 'Mittlere Zeit pro Griff',
  correct: 'Richtige Antworten in 90 Sekunden',
  errors: 'Fehler',
  lettersFull: 'Buchstaben bei 100 % Kontrast',
  lettersLow: 'Buchstaben bei 2,5 % Kontrast',
  lettersFaint: 'Buchstaben bei 1,25 % Kontrast',
  fatigue: 'Fatigue-Wert',
  mood: 'Werte zur Stimmung',
};

export const series = {
  all: 'Ergebnis',
  dominant: 'Dominante Hand',
  nonDominant: 'Andere Hand',
  right: 'Rechtes Auge',
  left: 'Linkes Auge',
  subA: 'Sorgen',
  subB: 'Gedrückte Stimmung',
};

export const units = {
  steps_one: 'Schritt',
  steps_other: 'Schritte',
  stepsPerMin: 'Schritte/min',
  metresPerS: 'm/s',
  degreesPerS: 'Grad/s',
  pinches_one: 'Griff',
  pinches_other: 'Griffe',
  ms: 'ms',
  answers_one: 'Antwort',
  answers_other: 'Antworten',
  letters_one: 'Buchstabe',
  letters_other: 'Buchstaben',
  points_one: 'Punkt',
  points_other: 'Punkte',
};

export const sharing = {
  synced: 'Übertragen',
  pending: 'Noch nicht gesendet',
  notShared: 'nicht geteilt',
  refused: 'Vom Server nicht angenommen',
};
