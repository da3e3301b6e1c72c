export const questionnaire = {
  about: {
    fatigue: 'L’effet de la fatigue sur vos journées',
    mood: 'Votre ressenti ces derniers temps',
  },
  count: '{{count, number}} questions, une à la fois. Il n’y a pas de bonne ou de mauvaise réponse.',
  ownNote: 'Ces questions sont propres à cette application et ne sont pas validées.',
  licensedNote: '{{name}}. Titulaire des droits : {{rightsHolder}}.',
  notValidatedNote: '{{name}}, questionnaire non validé. Titulaire des droits : {{rightsHolder}}.',
  private: 'Un moment calme, pour répondre en toute sincérité',
  noLimit: 'Rien ne presse : le temps n’est pas limité',
  draftKept: 'Si vous arrêtez, vos réponses sont conservées 24 heures',
  resume:
    'Réponses données : {{answered, number}} sur {{total, number}}. Touchez « Commencer » pour reprendre là où vous en étiez.',
  startAfresh: 'Effacer mes réponses',
  clearTitle: 'Effacer vos réponses ?',
  clearMessage: 'Vous recommenceriez à la première question.',
  clearConfirm: 'Les effacer',
  keptTitle: 'Enregistré pour plus tard',
  kept: 'Réponses données : {{answered, number}} sur {{total, number}}. Vos réponses restent 24 heures sur cet appareil : vous pouvez reprendre depuis l’onglet « Accueil ».',
  carryOn: 'Reprendre maintenant',
  onHome: 'Réponses données : {{answered, number}} sur {{total, number}}',
  draftFailed:
    'Le téléphone n’a pas pu garder de brouillon. Vos réponses sont toujours là, mais seraient perdues si vous quittiez maintenant.',
  clearFailed: 'Le téléphone n’a pas pu effacer vos réponses. Veuillez réessayer.',
  position: '{{number, number}} sur {{total, number}}',
  progress: 'Question {{number, number}} sur {{total, number}}',
  finishLater: 'Finir plus tard',
  submit: 'Valider',
  gaps_one: 'Avant de valider, répondez à {{count, number}} question restée sans réponse.',
  gaps_other: 'Avant de valider, répondez aux {{count, number}} questions restées sans réponse.',
  gap: 'Question {{number, number}}',
  notLive:
    'Personne ne surveille vos résultats en direct. Si vous avez besoin d’aide, demandez-en sans attendre de réponse.',
  openHelp: 'Où trouver de l’aide',
  supportTitle: 'Vous semblez traverser une période difficile',
  support:
    'Merci d’avoir répondu. Vous n’avez pas à affronter cela sans aide : contactez votre équipe soignante ou votre médecin. Si vous vous sentez en danger, appelez tout de suite les secours.',
  marked:
    'Un tel résultat est mis en évidence pour votre équipe soignante, mais il se peut qu’elle ne le voie pas rapidement.',
  notLinked: 'Votre compte n’est rattaché à aucune équipe soignante : personne ne verra donc ce résultat.',
  notSeen: 'Le partage est désactivé : votre équipe soignante ne verra donc pas ce résultat.',
};
