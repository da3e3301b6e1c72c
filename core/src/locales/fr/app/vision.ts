export const vision = {
  introTitle: 'Lisez des lettres qui pâlissent',
  introSubtitle: 'Chaque œil lit trois planches : lettres noires, pâles et très pâles. Le temps n’est pas limité.',
  chartPicture: 'Trois lignes de cinq lettres sur fond gris, chacune plus petite et plus pâle que la précédente',
  urgentTitle: 'Perte soudaine de la vue, ou douleur à l’œil ?',
  urgentMessage: 'Ne faites pas ce test. Appelez tout de suite votre équipe soignante.',
  distanceTitle: 'Tenez l’écran à 40 cm',
  distanceSubtitle:
    'Mesurez à partir de votre œil avec un mètre ruban ou une ficelle. Vous rapprocher augmente le score à tort.',
  distancePicture: 'Une personne tient un téléphone à hauteur des yeux, à 40 cm de l’œil',
  distance: '40 cm',
  distanceTip: 'C’est à peu près la longueur d’un bras.',
  propTip: 'Si votre bras fatigue ou tremble, calez le téléphone debout sur une table.',
  coverTitle: 'Un œil à la fois',
  coverSubtitle: 'L’œil droit lit en premier. Cachez l’autre avec la paume ou un cache, sans appuyer dessus.',
  coverTip: 'Gardez les deux yeux ouverts, sans les plisser.',
  guessTip: 'En cas de doute, devinez. Tout le monde finit par arriver à des lettres impossibles à lire.',

  answerTitle: 'Comment allez-vous répondre ?',
  modes: { keypad: 'Je tape les lettres', speech: 'Je les dis à voix haute', companion: 'Quelqu’un tape pour moi' },
  modeHelp: {
    keypad: 'Tapez chaque lettre sur le clavier, de gauche à droite. « Effacer » retire la dernière.',
    speech:
      'Dites une lettre et attendez qu’elle s’affiche. Vous pouvez aussi dire, en anglais, « undo » (effacer), « can’t see » (illisible) et « next » (suivant). Votre voix est reconnue sur ce téléphone, et n’est jamais conservée ni envoyée.',
    companion:
      'Lisez chaque lettre à voix haute. La personne qui vous aide tape exactement ce que vous dites, sans donner d’indice.',
  },
  noSpeech:
    'Cet appareil ne peut pas reconnaître la voix de façon confidentielle. Pour lire à voix haute, demandez à quelqu’un de taper pour vous.',
  noSpeechInLanguage:
    'L’application ne comprend pas les lettres prononcées dans cette langue. Pour lire à voix haute, demandez à quelqu’un de taper pour vous.',
  microphoneTitle: 'Accès au micro nécessaire',
  microphoneMessage: 'Autorisez le micro dans les réglages, ou choisissez une autre façon de répondre.',
  microphoneDirections: 'Ouvrez les réglages de votre téléphone, cherchez cette application et autorisez le micro.',

  filters: 'Mode nuit, True Tone, filtres de couleur et loupes désactivés',
  glasses: 'Vos lunettes ou lentilles habituelles',
  indoors: 'À l’intérieur, sans reflet sur l’écran',
  measured: 'L’écran à 40 cm de votre œil, distance mesurée',
  brightnessAuto: 'La luminosité passe au maximum, puis revient à votre réglage',
  brightnessByHand: 'La luminosité de l’écran réglée au maximum',
  carryOn_one: 'Garder la planche terminée',
  carryOn_other: 'Garder les {{count, number}} planches terminées',
  carryOnHint: 'Pendant une heure au plus, vous pouvez reprendre là où vous en étiez.',

  chartOf: 'Planche {{step, number}} sur {{total, number}}',
  cover: { right: 'Cachez votre œil gauche', left: 'Cachez votre œil droit' },
  coming: {
    full: 'Les prochaines lettres sont noires, à 100 % de contraste.',
    low: 'Les prochaines lettres sont pâles, à 2,5 % de contraste. Regardez le centre de la zone grise vide.',
    faint:
      'Les prochaines lettres sont très pâles, à 1,25 % de contraste. Il vous faudra peut-être quelques secondes pour les distinguer.',
  },
  setBrightness: 'Réglez vous-même la luminosité au maximum. L’application ne peut pas le faire ici.',
  keepDistance: 'Gardez l’écran à 40 cm.',
  rest: 'Reposez-vous d’abord autant que vous voulez, mais restez dans l’application.',
  showLetters: 'Afficher les lettres',
  skipEye: 'Ne pas tester cet œil',
  skipTitle: { right: 'Ne pas tester l’œil droit ?', left: 'Ne pas tester l’œil gauche ?' },
  skipMessage:
    'Ses planches restantes porteront la mention « Pas de test ». Si c’est seulement que vous ne voyez pas les lettres, continuez et répondez « Je n’en vois aucune » : c’est aussi un résultat.',
  skipConfirm: 'Ne pas le tester',

  lineLabel: 'Cinq lettres à lire',
  ask: 'Lettre {{position, number}} sur {{total, number}}, depuis la gauche',
  askTwoRows: 'Lettre {{position, number}} sur {{total, number}}, le haut d’abord',
  lineFull: 'Est-ce ce que vous avez vu ?',
  answersSoFar: 'Vos réponses : {{answers}}',
  undo: 'Effacer',
  cannotSee: 'Illisible',
  cannotSeeAny: 'Je n’en vois aucune',
  nextLine: 'Ligne suivante',
  hearing: {
    listening: 'À l’écoute',
    unclear: 'Répétez, ou dites « D for delta »',
    failed: 'Écoute arrêtée. Tapez les lettres.',
  },
  hiddenTitle: 'Les lettres sont masquées',
  hidden: {
    zoomed: 'Le zoom a changé : elles n’auraient pas la bonne taille. Remettez-le comme avant pour continuer.',
    inverted: 'L’inversion des couleurs changerait leur contraste. Désactivez ce réglage pour continuer.',
    tooNarrow: 'Cette fenêtre est trop étroite pour les afficher à leur taille réelle. Élargissez-la pour continuer.',
  },

  practice: {
    title: 'Entraînement',
    leave: 'Quitter l’entraînement',
    score: 'Bonnes réponses : {{correct, number}} sur {{total, number}}',
    lettersWere: 'Les lettres étaient {{letters}}.',
    afterBlack:
      'Essayez maintenant des lettres pâles, au même endroit. Laissez à vos yeux quelques secondes pour les trouver.',
    afterFaint: 'Pendant le test, les lettres rapetissent, et les bonnes réponses ne vous sont pas indiquées.',
    tryFaint: 'Essayer les lettres pâles',
    done: 'Terminer l’entraînement',
  },
};
