export const task = {
  readyTitle: 'On commence ?',
  conditions: 'Ce qu’il vous faut',
  contextTitle: 'Quelque chose d’inhabituel aujourd’hui ?',
  contextHint: 'Facultatif. Cela aide à expliquer votre résultat.',
  start: 'Commencer',
  startAnyway: 'Commencer quand même',
  howItWorks: 'Mode d’emploi',
  practiseFirst: 'M’entraîner d’abord',
  practise: 'M’entraîner encore',
  unable: 'Je ne peux pas aujourd’hui',
  unableTitle: 'C’est entendu',
  unableSubtitle: 'Qu’est-ce qui vous en empêche aujourd’hui ? Cela compte comme une tentative, pas comme un score.',
  unableReason: 'Raison',
  stop: 'Arrêter',
  stopTitle: 'Arrêter ce test ?',
  stopMessage: 'Il n’aura pas de score. Vous pouvez le refaire à tout moment.',
  pausedMessage:
    'Le chronomètre est arrêté, pour cette fois seulement. Continuez dans les 10 secondes, sinon le test se termine sans score.',
  stopConfirm: 'Arrêter le test',
  stopCancel: 'Continuer',
  secondsLeft_one: '{{count, number}} seconde restante',
  secondsLeft_other: '{{count, number}} secondes restantes',
  startFailed:
    'Le test n’a pas pu commencer, car le téléphone n’a pas pu l’enregistrer. Libérez de l’espace et réessayez.',
  saving: 'Enregistrement de votre résultat',
  saveFailedTitle: 'Votre résultat n’est pas encore enregistré',
  saveFailed:
    'Le téléphone n’a pas pu l’enregistrer. Laissez l’application ouverte, libérez de l’espace si le stockage est plein, puis réessayez.',
  saveFailedAfterLeaving: 'Le téléphone n’a pas pu enregistrer cette tentative.',
  discardMessage: 'Ce résultat serait perdu.',
  monitoringOffTitle: 'Le suivi à domicile est désactivé',
  monitoringOff:
    'Les tests nécessitent votre consentement au suivi à domicile. Vous pouvez le redonner dans « Mes données ».',
  openMyData: 'Ouvrir « Mes données »',
};

export const result = {
  title: '{{task}} : résultat',
  completed: 'C’est terminé',
  first: 'C’est votre premier résultat.',
  nextTask: 'Suivant : {{task}}',
  higher: '{{amount}} de plus que la dernière fois',
  lower: '{{amount}} de moins que la dernière fois',
  same: 'Comme la dernière fois',
  noEarlier: 'Pas de mesure la dernière fois',
  noValue: 'Pas de mesure',
  notes: 'Bon à savoir',
  discuss:
    'Les résultats ne sont pas un diagnostic. Si quelque chose vous préoccupe, parlez-en avec votre équipe soignante.',
  invalidTitle: 'Cette tentative n’a pas de score',
  abortedTitle: 'Le test a été arrêté',
  unableTitle: 'C’est noté pour aujourd’hui',
  unableLater: 'Vous pourrez le faire quand vous vous en sentirez capable.',
  openHelp: 'Symptômes nouveaux ou aggravés ?',
  attemptKept: 'Cela compte comme une tentative, sans effet sur vos graphiques.',
  retry: 'Réessayer',
  delivery: {
    synced: 'Enregistré et envoyé à votre équipe soignante.',
    pending: 'Enregistré sur ce téléphone, en attente d’envoi.',
    notShared: 'Enregistré sur ce téléphone uniquement : non partagé, et sans copie de sauvegarde.',
    refused: 'Enregistré sur ce téléphone. Le serveur ne l’a pas accepté ; merci de prévenir votre équipe soignante.',
  },
};

export const sides = {
  title: 'Test toujours impossible',
  hint: 'Choisissez une main ou un œil que vous ne pouvez pas du tout utiliser. Les tests l’excluront alors sans vous le demander.',
  change: 'Vous pouvez modifier ce choix dans « Profil ».',
  open: 'Modifier ce choix',
  notSaved: 'Le téléphone n’a pas pu retenir ce choix : la question vous sera reposée la prochaine fois.',
  hand: {
    group: 'Mains qui ne peuvent jamais être testées',
    right: 'Main droite',
    left: 'Main gauche',
    always: 'Ne jamais tester cette main',
    leftOut: {
      right: 'Votre main droite n’est pas testée, à votre demande.',
      left: 'Votre main gauche n’est pas testée, à votre demande.',
      both: 'Vous avez indiqué qu’aucune de vos mains ne peut être testée. Votre équipe soignante peut mettre ce test en pause pour vous.',
    },
  },
  eye: {
    group: 'Yeux qui ne peuvent jamais être testés',
    right: 'Œil droit',
    left: 'Œil gauche',
    always: 'Ne jamais tester cet œil',
    leftOut: {
      right: 'Votre œil droit n’est pas testé, à votre demande.',
      left: 'Votre œil gauche n’est pas testé, à votre demande.',
      both: 'Vous avez indiqué qu’aucun de vos yeux ne peut être testé. Votre équipe soignante peut mettre ce test en pause pour vous.',
    },
  },
};
