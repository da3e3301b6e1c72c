export const hands = { left: 'Main gauche', right: 'Main droite' };

export const subjects = {
  lettersFull: '{{series}} à 100 % de contraste',
  lettersLow: '{{series}} à 2,5 % de contraste',
  lettersFaint: '{{series}} à 1,25 % de contraste',
};

export const findings = {
  percent: '{{percent, number}} %',
  since: {
    down: '{{subject}} : baisse de {{size}} depuis le {{date}}',
    up: '{{subject}} : hausse de {{size}} depuis le {{date}}',
  },
  on: { down: '{{subject}} : baisse de {{size}} le {{date}}', up: '{{subject}} : hausse de {{size}} le {{date}}' },
  recovered: {
    down: '{{subject}} : baisse de {{size}} à partir du {{date}}, récupération le {{end}}',
    up: '{{subject}} : hausse de {{size}} à partir du {{date}}, récupération le {{end}}',
  },
  over: {
    down: '{{subject}} : baisse de {{size}} du {{date}} au {{end}}',
    up: '{{subject}} : hausse de {{size}} du {{date}} au {{end}}',
  },
  needsHelp: '{{subject}} : {{value}} sur {{highest}}, besoin de soutien possible',
  reached: '{{subject}} : le score a atteint {{value}} sur {{highest}}',
  unable_one: '{{subject}} : pas de score le {{date}}',
  unable_other: '{{subject}} : pas de score {{count, number}} fois de suite à partir du {{date}}',
  skipped_one: '{{subject}} : pas de test le {{date}}',
  skipped_other: '{{subject}} : pas de test {{count, number}} fois de suite à partir du {{date}}',
  testedAgain: '{{what}}, de nouveau un score le {{end}}',
  suspect: '{{subject}} : à revérifier',
  afterBreak: '{{subject}} : score plus bas après une longue pause',
  returning: '{{subject}} : peut-être en voie de récupération',
  unwell: '{{subject}} : l’état de santé n’a pas permis le test le {{date}}',
  newAid: 'Nouvelle aide à la marche le {{date}}',
  slipped: { higher: '{{subject}} : score plus bas qu’au début', lower: '{{subject}} : score plus élevé qu’au début' },
  calm: {
    worse: 'Hors de la plage habituelle',
    better: 'Mieux que la plage habituelle',
    newSetup: 'Un changement de conditions',
    building: 'Pas encore de plage habituelle',
    learning: 'Apprentissage du test en cours',
    usual: 'Dans la plage habituelle',
  },
  facts: {
    sentence: '{{text}}.',
    levels: 'D’environ {{from}} à environ {{now}}.',
    hadGone: 'À partir du {{date}}, le résultat était passé d’environ {{from}} à environ {{now}}.',
    against: '{{now}}, contre environ {{from}} auparavant.',
    baseline: 'Le niveau de départ était d’environ {{from}}, et les derniers résultats sont d’environ {{now}}.',
    sudden: 'Changement confirmé le {{date}}, toujours présent.',
    gradual: 'Changement progressif, confirmé le {{date}} et toujours présent.',
    unconfirmed: 'Changement non confirmé.',
    repeat: 'Il s’agissait d’un test refait le même jour : il ne figure donc pas sur le graphique.',
    returning: 'Au moins un résultat récent est de nouveau proche du niveau antérieur.',
    acrossSetup: 'Les conditions ont aussi changé, ce qui peut expliquer une partie de l’écart.',
    unvalidated:
      'Ce qui compte ici comme un changement est un choix propre à cette application, qui n’a pas été validé.',
    unable: 'Le test n’a pas pu être fait, ou a été trop court pour donner un score.',
    result: '{{value}} le {{date}}.',
    resultInRange: '{{value}} le {{date}}, habituellement {{range}}.',
    newSetup:
      'Des conditions différentes peuvent faire varier un peu les scores : les petits écarts ne sont donc pas encore évalués.',
    practice: 'Les scores de ce test augmentent aussi avec l’entraînement.',
    practiceFades: 'L’effet de l’entraînement s’estompe pendant une pause, ce qui peut expliquer cet écart.',
  },
  notValidated: 'Méthode non validée.',
  advice: {
    retest:
      'Merci de refaire ce test demain ou dans les prochains jours. Si vous avez des symptômes nouveaux ou aggravés, appelez votre équipe soignante dès maintenant.',
    afterBreak:
      'Il faut parfois un ou deux essais pour se réhabituer à ce test : merci de le refaire dans les prochains jours. Si vous avez des symptômes nouveaux ou aggravés, appelez votre équipe soignante dès maintenant.',
    talk: 'Cela peut avoir de nombreuses causes : parlez-en avec votre équipe soignante. Si vous avez des symptômes nouveaux ou aggravés, appelez-la dès maintenant.',
    tell: 'Si c’est nouveau pour vous, prévenez votre équipe soignante dès maintenant.',
    returning: 'Quelques résultats de plus montreront si cela dure.',
    worse: 'Si cela se répète, prévenez votre équipe soignante.',
    building: 'Après quelques résultats de plus, vous verrez ce qui est habituel pour vous.',
    learning: 'Au début, les résultats augmentent souvent à mesure que vous vous habituez au test.',
    usual: 'De petites variations sont normales.',
  },
  covered: {
    retest: '{{subject}} : à revérifier',
    talk: '{{subject}} : un changement dont il serait bon de parler',
    tell: '{{subject}} : pas de test la dernière fois',
  },
};

export const checkAgain = {
  title: 'À revérifier',
  why: 'Un nouvel essai aide à distinguer un mauvais jour d’un vrai changement.',
  by: '{{task}} : merci de refaire ce test au plus tard le {{date}}.',
  fromTomorrow: '{{task}} : merci de refaire ce test demain, ou au plus tard le {{date}}.',
  take: 'Revérifier : {{task}}',
  call: 'Si vous avez des symptômes nouveaux ou aggravés, n’attendez pas un test. Appelez votre équipe soignante dès maintenant.',
};

export const cover = {
  setting: 'Masquer mes scores',
  hint: 'Vos résultats sont enregistrés et envoyés comme avant, mais restent masqués tant que vous ne demandez pas à les voir. Les conseils en cas de changement s’affichent toujours, sans chiffres.',
  title: 'Vos scores sont masqués',
  message: 'Vous pouvez modifier ce choix dans « Profil ».',
  show: 'Voir mes scores',
};

export const comparison = {
  lastTime: 'La dernière fois, c’était le {{date}}.',
  setupDiffers: {
    method: 'Le test a été mis à jour depuis, ce qui peut faire varier un peu les scores.',
    aid: 'L’aide à la marche a changé depuis, ce qui peut faire varier un peu les scores.',
    phone: 'C’était sur un autre téléphone, ce qui peut faire varier un peu les scores.',
    hand: 'L’autre main avait alors commencé, ce qui peut faire varier un peu les scores.',
    input: 'Le mode de réponse était différent, ce qui peut faire varier un peu les scores.',
    instrument: 'Les questions étaient alors différentes.',
  },
};
