export const language = {
  title: 'Sprache',
  notChanged: 'Die Sprache konnte nicht geändert werden. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  aboutTitle: 'Übersetzungen',
  about:
    'Die Übersetzungen aus dem Englischen stammen von einem KI-Modell. Keine Übersetzerin und kein Übersetzer hat sie geprüft. Ihre Einrichtung muss sie vor dem Einsatz prüfen. Wenn etwas unklar ist, fragen Sie Ihr Behandlungsteam.',
  otherQuestions:
    'Diese Fragen unterscheiden sich in Sprache oder Wortlaut von denen, die Sie beim letzten Mal beantwortet haben. Die Werte werden daher nicht verglichen.',
};
