export const dates = {
  pick: 'Im Kalender wählen',
  use: 'Datum übernehmen',
  example: 'Zum Beispiel {{example}}',
  dateRequired: 'Geben Sie ein Datum ein, zum Beispiel {{example}}.',
  dateUnreadable: 'Geben Sie Tag, Monat und Jahr ein, zum Beispiel {{example}}.',
  dateImpossible: 'Dieses Datum gibt es nicht. Prüfen Sie Tag, Monat und Jahr.',
  dateAmbiguous: 'Das ist nicht eindeutig. Welches Datum meinen Sie?',
  dateTooEarly: 'Geben Sie den {{earliest}} oder ein späteres Datum ein.',
  dateTooLate: 'Geben Sie den {{latest}} oder ein früheres Datum ein.',
};
