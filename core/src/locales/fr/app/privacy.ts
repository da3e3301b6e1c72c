export const myData = {
  consent: 'Consentement',
  purposes: { monitoring: 'Suivi à domicile', sharing: 'Partage avec l’équipe soignante', reminders: 'Rappels' },
  lastChanged: 'Dernière modification le {{date}}',
  withdrawalPending:
    'Le retrait de votre consentement s’applique sur ce téléphone. Le serveur en sera informé dès qu’il y aura une connexion.',
  notShared_one:
    '{{count, number}} résultat ou signalement n’est pas partagé. Il n’est que sur ce téléphone, sans copie de sauvegarde.',
  notShared_other:
    '{{count, number}} résultats ou signalements ne sont pas partagés. Ils ne sont que sur ce téléphone, sans copie de sauvegarde.',
  sendNow: 'Envoyer à mon équipe',
  switchOn: {
    monitoring: {
      title: 'Reprendre le suivi à domicile ?',
      message:
        'Vous pourrez de nouveau faire des tests, et leurs résultats seront enregistrés sur ce téléphone. Votre établissement verra votre nom et votre inscription.',
      confirm: 'J’accepte',
    },
    sharing: {
      title: 'Partager avec votre équipe soignante ?',
      message:
        'Vos résultats seront envoyés, chiffrés, aux soignants de l’établissement {{facility}} pour servir à vos soins. Ils verront de nouveau votre historique antérieur, avec tout ce que vous avez partagé avec un autre établissement.',
      confirm: 'Partager mes résultats',
    },
  },
  yourFacility: 'Tout établissement que vous rejoignez',
  unknownTitle: 'Voulez-vous continuer à partager ?',
  unknown:
    'Ce téléphone n’a pas pu lire votre dernier choix : il n’envoie donc rien. Votre équipe soignante peut toujours voir ce qui a déjà été envoyé.',
  switchOff: {
    monitoring: {
      title: 'Retirer votre consentement ?',
      message:
        'Les tests, les rappels et le partage s’arrêteront, et votre équipe soignante ne verra plus vos résultats. Vous garderez votre historique et pourrez toujours l’exporter ou le supprimer.',
      confirm: 'Retirer mon consentement',
    },
    sharing: {
      title: 'Arrêter le partage ?',
      message:
        'Votre équipe soignante ne verra plus vos résultats, y compris les anciens. Les nouveaux résultats resteront sur ce téléphone, sans copie de sauvegarde.',
      confirm: 'Arrêter le partage',
    },
  },
  sendTitle_one: 'Envoyer {{count, number}} résultat ou signalement non partagé ?',
  sendTitle_other: 'Envoyer {{count, number}} résultats ou signalements non partagés ?',
  sendMessage:
    'Ce que vous avez enregistré quand le partage était désactivé reste sur ce téléphone, sauf si vous l’envoyez.',
  send: 'Oui, envoyer',
  keep: 'Non, garder sur ce téléphone',

  accessLog: 'Qui a ouvert mon dossier',
  nobody: 'Personne ne l’a encore ouvert.',
  accessed: { viewed: 'Ouvert le {{date}}', exported: 'Téléchargé le {{date}}' },

  export: 'Exporter',
  exportHint: 'Tout ce qui est conservé à votre sujet, dans un fichier JSON',
  exporting: 'Préparation de votre fichier',
  exportOfflineTitle: 'Le serveur est injoignable',
  exportOffline:
    'Vous pouvez exporter ce qui se trouve sur ce téléphone. Il manquerait l’historique de vos consentements et le journal des accès.',
  exportPhoneOnly: 'Exporter les données du téléphone',
};

export const deletion = {
  title: 'Demander la suppression',
  heading: 'Supprimer votre compte et vos données',
  access: 'Votre équipe soignante perd immédiatement son accès, et votre session est fermée sur tous vos appareils.',
  phone:
    'Vos données sont effacées tout de suite de ce téléphone. Sur les autres appareils où votre session est ouverte, elles le seront à leur prochaine connexion. Sur un appareil où votre session est fermée, choisissez « Effacer de cet appareil » à l’écran « Bienvenue ».',
  server: 'Le serveur efface vos données sous 30 jours.',
  care: 'Cela ne change rien à vos soins habituels. Les copies que votre établissement a versées à ses propres dossiers y restent.',
  exportFirst:
    'La suppression est irréversible : vous voudrez peut-être d’abord une copie. Vérifiez qu’elle s’ouvre avant de supprimer vos données.',
  everything: {
    action: 'Supprimer mes données',
    title: 'Tout supprimer ?',
    message: 'Votre compte et tous vos résultats seront effacés définitivement.',
    confirm: 'Tout supprimer',
  },
  offlineTitle: 'Le serveur n’a pas confirmé votre demande',
  offline:
    'Elle n’est peut-être pas arrivée : réessayez avec une connexion. En attendant, vous pouvez effacer vos données de ce téléphone, mais cela ne supprime rien sur le serveur.',
  thisPhone: {
    action: 'Effacer de ce téléphone seulement',
    title: 'Effacer vos données de ce téléphone ?',
    message: 'Votre session sera fermée. Aucun résultat n’est en attente d’envoi ni conservé uniquement ici.',
    confirm: 'Effacer',
  },
};
