export const walk = {
  how: {
    title: 'Marchez 2 minutes',
    subtitle: 'Dans votre poche, votre téléphone compte vos pas.',
    picture: 'Une personne marche sur un parcours plat et dégagé, un téléphone dans la poche de son pantalon',
    route:
      'Choisissez un parcours plat et dégagé, sans escalier ni circulation. Des allers-retours dans un couloir conviennent.',
    pace: 'Marchez d’un pas aussi vif que possible sans prendre de risque, avec votre aide à la marche habituelle. Vous pouvez vous reposer.',
    safe: 'Pouvez-vous marcher sans danger aujourd’hui ?',
    onlyIfSafe: 'Ne marchez que si c’est sans danger pour vous aujourd’hui',
    yes: 'Oui, sans danger',
  },
  setUp: {
    title: 'Votre marche aujourd’hui',
    subtitle: 'Les résultats se comparent mieux si ces conditions restent les mêmes.',
    change: 'Modifier ces choix',
    aid: 'Aide à la marche',
    carriedIn: 'Emplacement du téléphone',
  },
  heightTitle: 'Combien mesurez-vous ?',
  aids: {
    none: 'Aucune aide',
    oneStick: 'Une canne ou béquille',
    twoSticks: 'Deux cannes ou béquilles',
    frame: 'Déambulateur ou rollator',
    footSupport: 'Releveur de pied ou stimulateur',
    otherAid: 'Autre aide',
  },
  places: {
    frontPocket: 'Poche avant du pantalon',
    backPocket: 'Poche arrière du pantalon',
    belt: 'Ceinture ou sac banane',
    jacketOrBag: 'Veste ou sac',
  },
  conditions: {
    pocket: 'Après « Commencer », mettez le téléphone dans votre poche et restez immobile jusqu’au signal de départ.',
    unlocked: 'Ne verrouillez pas le téléphone. L’écran ne réagit pas au toucher pendant la marche.',
    sound: 'Montez le volume. Un son et une vibration marquent le départ, la moitié du temps et la fin.',
    soundOnly: 'Montez le volume. Des sons marquent le départ, la moitié du temps et la fin.',
  },
  missing: {
    sound: 'Les sons n’ont pas pu être émis. Quelqu’un devra chronométrer vos 2 minutes.',
    screen:
      'L’écran risque de se verrouiller et d’arrêter le test. Désactivez l’économie d’énergie, ou réglez le verrouillage automatique sur 3 minutes ou plus.',
  },
  moreTime: 'Me laisser plus de temps',
  moreTimeHint: '{{count, number}} secondes de plus pour ranger le téléphone, avant le compte à rebours.',
  practice: {
    title: 'Découvrez les signaux',
    subtitle: 'Vous ne verrez pas l’écran en marchant. Essayez chaque signal maintenant.',
    done: 'Je connais les signaux',
  },
  cues: {
    start: 'Commencez à marcher',
    startHint: 'Un son long',
    halfway: 'Moitié du temps : continuez',
    halfwayHint: 'Deux sons courts',
    end: 'Arrêtez de marcher',
    endHint: 'Trois sons descendants',
  },
  phases: {
    pocketing: 'Mettez le téléphone dans votre poche',
    pocketingHint: 'Prenez votre temps. Le compte à rebours vient ensuite.',
    countdown: 'Préparez-vous',
    countdownHint: 'Téléphone dans la poche. Partez au son long.',
    walking: 'Continuez à marcher',
    walkingHint: 'D’un pas aussi vif que possible, sans risque. Vous pouvez vous reposer.',
  },
  lock: {
    locked: 'L’écran ignore le toucher',
    hold: 'Maintenir pour arrêter',
    explanation: 'Pour arrêter avant la fin, maintenez le bouton en bas de l’écran, puis confirmez en haut.',
    confirm: 'Arrêter le test',
  },
  motion: {
    deniedTitle: 'Accès aux mouvements nécessaire',
    denied:
      'Le test de marche compte les pas avec le capteur de mouvement. Autorisez-le dans les réglages. Les autres tests fonctionnent toujours.',
    directions:
      'Ouvrez les réglages de ce site ou de cette application, autorisez les capteurs de mouvement, puis revenez.',
    reopen:
      'Fermez complètement cette application ou ce navigateur, d’un balayage dans la liste des applications ouvertes. Puis rouvrez le test de marche et choisissez « Autoriser ».',
    noSensorTitle: 'Aucun capteur de mouvement',
    noSensor:
      'Cet appareil n’a pas de capteur de mouvement et ne peut donc pas compter les pas. Faites ce test sur un téléphone.',
    silentTitle: 'Le capteur de mouvement ne répond pas',
    silent:
      'Aucune donnée de mouvement n’est arrivée. Utilisez un téléphone, désactivez l’économie d’énergie et réessayez.',
  },
  result: {
    perPeriod: 'Nombre de pas par tranche de 30 s',
    rest: 'Temps de repos : {{seconds}} s',
    speedNote:
      'La vitesse est estimée à partir des pas et d’une longueur de pas typique : elle peut donc être surestimée.',
    turns_one: '{{count, number}} demi-tour',
    turns_other: '{{count, number}} demi-tours',
    fewTurns_one: '{{count, number}} demi-tour. Il en faut au moins {{needed, number}} pour mesurer leur vitesse.',
    fewTurns_other: '{{count, number}} demi-tours. Il en faut au moins {{needed, number}} pour mesurer leur vitesse.',
    turnsUnknown: 'Les demi-tours n’ont pas été mesurés pendant cette marche.',
    tooFew_one:
      'Le téléphone a compté {{count, number}} pas. Si c’était votre maximum aujourd’hui, c’est important aussi : dites-le à votre équipe soignante.',
    tooFew_other:
      'Le téléphone a compté {{count, number}} pas. Si c’était votre maximum aujourd’hui, c’est important aussi : dites-le à votre équipe soignante.',
    technical:
      'Cela vient du téléphone, pas de vous. Laissez-le déverrouillé, avec l’application ouverte, et désactivez l’économie d’énergie.',
  },
};
