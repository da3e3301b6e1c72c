export const upgrade = {
  ready: 'Une nouvelle version est prête',
  needed: 'Rechargez l’application pour ouvrir cet écran.',
  reload: 'Recharger',
};

export const install = {
  title: 'Ajouter à l’écran d’accueil',
  offer: 'Ajoutez Home Checks à votre écran d’accueil',
  why: 'L’application s’ouvre alors d’un geste, et votre téléphone risque beaucoup moins d’effacer vos résultats.',
  steps: {
    iphone: {
      menu: 'Dans Safari, touchez « Partager ». Ce bouton peut se trouver derrière les trois points.',
      add: 'Faites défiler, touchez « Sur l’écran d’accueil », puis « Ajouter ».',
    },
    android: {
      menu: 'Dans Chrome, touchez les trois points.',
      add: 'Touchez « Ajouter à l’écran d’accueil » ou « Installer l’application ».',
    },
  },
  open: 'Ouvrez Home Checks depuis votre écran d’accueil.',
  now: 'Installer l’application',
  done: 'L’application est en cours d’ajout. Ouvrez Home Checks depuis votre écran d’accueil.',
  already: 'Vous l’avez déjà ajoutée ? Ouvrez-la depuis votre écran d’accueil.',
  code: 'Si l’application demande le code de l’établissement, c’est {{code}}.',
  notNow: 'Rester dans le navigateur',
};

export const keep = {
  title: 'Gardez vos résultats',
  onlyHere_one:
    '{{count, number}} résultat ou signalement n’existe que dans le stockage de ce navigateur, qui peut être vidé sans avertissement.',
  onlyHere_other:
    '{{count, number}} résultats ou signalements n’existent que dans le stockage de ce navigateur, qui peut être vidé sans avertissement.',
  send: 'Connectez-vous à Internet en gardant cette page ouverte, pour que ce qui est en attente puisse être envoyé.',
  startsEmpty:
    'Sur un iPhone ou un iPad, ce qui n’existe que dans ce navigateur n’est pas transféré dans l’application de l’écran d’accueil. Exportez-le d’abord.',
  signInAgain: 'Vous devrez vous reconnecter une fois dans l’application de l’écran d’accueil.',
  signOut_one:
    '{{count, number}} résultat ou signalement n’existe que dans le stockage de ce navigateur, qui peut être vidé sans avertissement. Pour en garder une copie, exportez d’abord vos données.',
  signOut_other:
    '{{count, number}} résultats ou signalements n’existent que dans le stockage de ce navigateur, qui peut être vidé sans avertissement. Pour en garder une copie, exportez d’abord vos données.',
};

export const joinSheet = {
  open: 'Fiche pour nouveaux patients',
  print: 'Imprimer',
  noCode:
    'Votre établissement n’a aucun code patient valable actuellement. Demandez à un administrateur d’en créer un.',
  invitation: 'Rejoignez-nous sur Home Checks',
  purpose: 'Faites de courts tests chez vous et suivez vos résultats avec votre équipe soignante.',
  picture: 'Code QR qui ouvre {{link}}',
  steps: {
    scan: 'Visez le carré avec l’appareil photo de votre téléphone, puis ouvrez le lien.',
    install: 'Ajoutez l’application à votre écran d’accueil. La page vous montre comment faire.',
    signIn: 'Ouvrez l’application et connectez-vous avec votre adresse e-mail.',
  },
  typeInstead: 'Pas d’appareil photo ? Saisissez cette adresse dans votre navigateur :',
  expires: 'Ce code est valable jusqu’au {{date}}.',
};
