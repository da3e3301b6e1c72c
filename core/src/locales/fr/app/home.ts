export const home = {
  greeting: {
    morning: 'Bonjour, {{name}}',
    afternoon: 'Bonjour, {{name}}',
    evening: 'Bonsoir, {{name}}',
  },
  first: {
    title: 'Merci d’être là',
    message:
      'Ces tests montrent comment vous allez entre les consultations. Vous n’avez pas besoin de tous les faire aujourd’hui.',
    start: 'Commencer : {{task}}',
  },
  why: {
    walk: 'Peut montrer des changements trop lents pour être ressentis',
    dexterity: 'Une main peut changer avant l’autre',
    cognition: 'Difficile de juger soi-même sa vitesse de réflexion',
    vision: 'Des lettres pâles peuvent révéler de petits changements',
    fatigueQ: 'Montre une fatigue invisible aux autres',
    moodQ: 'Une baisse de moral est fréquente, et se soigne',
  },
  fraction: '{{done, number}}/{{total, number}}',
  progress: 'Fait aujourd’hui : {{done, number}} sur {{total, number}}',
  toGo: 'Encore {{count, number}} min environ',
  oneAtATime: 'Une activité par jour, c’est bien',
  allDone: 'Tout ce qui était à faire est fait',
  restToday: 'Ménagez-vous aujourd’hui',
  weeks_one: '{{count, number}} semaine de participation',
  weeks_other: '{{count, number}} semaines de participation',
  today: 'Aujourd’hui',
  comingUp: 'À venir',
  nothingDue: 'Rien à faire aujourd’hui',
  nextOn: 'Prochaine date : {{date}}',
  minutes: 'Environ {{count, number}} min',
  status: { due: 'À faire', overdue: 'En retard', done: 'Fait', paused: 'En pause' },
  inDays_one: 'Demain',
  inDays_other: 'Dans {{count, number}} jours',
  paused: 'Mis en pause par votre équipe soignante',
  unsentTitle: 'En attente d’envoi depuis plus de 7 jours',
  unsent_one:
    '{{count, number}} résultat ou signalement n’est pas parvenu à votre équipe soignante. Il n’est que sur ce téléphone. Connectez-vous à Internet pour l’envoyer.',
  unsent_other:
    '{{count, number}} résultats ou signalements ne sont pas parvenus à votre équipe soignante. Ils ne sont que sur ce téléphone. Connectez-vous à Internet pour les envoyer.',
  sendNow: 'Envoyer maintenant',
  refused_one:
    'Le serveur n’a pas accepté {{count, number}} résultat ou signalement. Celui-ci n’est que sur ce téléphone, et l’envoi sera retenté après une mise à jour. Merci de prévenir votre équipe soignante.',
  refused_other:
    'Le serveur n’a pas accepté {{count, number}} résultats ou signalements. Ils ne sont que sur ce téléphone, et l’envoi sera retenté après une mise à jour. Merci de prévenir votre équipe soignante.',
  unreadable_one: '{{count, number}} enregistrement était illisible et a été mis de côté. Le reste a pu être lu.',
  unreadable_other:
    '{{count, number}} enregistrements étaient illisibles et ont été mis de côté. Le reste a pu être lu.',
  notSharing: 'Le partage est désactivé. Les résultats restent sur ce téléphone, sans copie de sauvegarde.',
  unlinked:
    'Votre compte n’est rattaché à aucun établissement. Vous pouvez toujours voir votre historique. Les nouveaux résultats ne sont que sur ce téléphone.',
};
