export const home = {
  greeting: {
    morning: 'Bonjour, {{name}}',
    afternoon: 'Bonjour, {{name}}',
    evening: 'Bonsoir, {{name}}',
  },
  progress: '{{done, number}} sur {{total, number}}',
  progressCaption: 'fait ce jour',
  today: 'Aujourd’hui',
  comingUp: 'À venir',
  nothingDue: 'Rien à faire aujourd’hui',
  nextOn: 'Prochaine fois : {{date}}',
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
