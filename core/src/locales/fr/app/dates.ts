export const dates = {
  pick: 'Choisir dans un calendrier',
  use: 'Utiliser cette date',
  example: 'Par exemple : {{example}}',
  dateRequired: 'Saisissez une date, par exemple {{example}}.',
  dateUnreadable: 'Saisissez le jour, le mois et l’année, par exemple {{example}}.',
  dateImpossible: 'Cette date n’existe pas. Vérifiez le jour, le mois et l’année.',
  dateAmbiguous: 'Cela peut se lire de plusieurs façons. De quelle date s’agit-il ?',
  dateTooEarly: 'Saisissez le {{earliest}} ou une date ultérieure.',
  dateTooLate: 'Saisissez le {{latest}} ou une date antérieure.',
};
