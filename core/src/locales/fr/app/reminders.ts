export const reminders = {
  title: 'Rappels',
  master: 'Recevoir des rappels',
  masterHint: 'Pour savoir quand une activité est à faire. Les rappels ne disent rien de votre santé.',
  onPhone: 'Sur ce téléphone',
  onPhoneHint: 'Dès qu’une activité est à faire, un rappel arrive chaque jour jusqu’à ce que vous l’ayez faite.',
  needsMonitoring:
    'Les rappels nécessitent votre consentement au suivi à domicile. Vous pouvez le redonner dans « Mes données ».',
  paused: 'Mis en pause par votre équipe soignante : vous ne recevrez pas de rappel.',
  changeTime: '{{name}} : modifier l’heure, actuellement {{time}}',
  directions: 'Ouvrez les réglages du téléphone, choisissez cette application et autorisez les notifications.',
  deniedTitle: 'Les notifications sont désactivées',
  denied:
    'Ce téléphone n’autorise pas les rappels de l’application. L’onglet « Accueil » montre toujours ce qui est à faire.',
  allow: 'Autoriser les notifications',
  failed: 'Le téléphone n’a pas accepté vos rappels : certains risquent de ne pas arriver.',
  mailOnly:
    'Dans un navigateur, les rappels ne peuvent arriver que par e-mail. L’onglet « Accueil » montre toujours ce qui est à faire.',
  mail: {
    title: 'Par e-mail',
    label: 'Recevoir des e-mails',
    hint: 'Un seul e-mail à {{address}} pour tout ce qui est à faire : le jour même, deux jours après, puis chaque semaine pendant deux mois.',
    next: 'Le prochain est prévu le {{date}}.',
    noNext: 'Aucun e-mail n’est prévu. Les envois reprendront quand une activité sera de nouveau à faire.',
    cannotSend:
      'Le serveur de votre établissement n’est pas configuré pour envoyer des e-mails : vous n’en recevrez pas.',
    otherZone: 'Cette heure suit le fuseau horaire {{zone}}.',
    useThisZone: 'Utiliser mon heure locale',
    needs: {
      facility: 'Les e-mails sont envoyés par un établissement, et votre compte n’est rattaché à aucun.',
      sharing:
        'Aucun e-mail ne peut arriver tant que le partage est désactivé. Sans partage, votre établissement ne sait pas ce qui est à faire.',
      newText: 'Pour recevoir des e-mails, acceptez d’abord le nouveau texte de consentement.',
    },
    openMyData: 'Ouvrir « Mes données »',
    offer: 'Recevoir des rappels par e-mail',
    offerHint: 'Un navigateur ne peut pas envoyer de rappels à lui seul',
  },
  further: 'Autres rappels à la même heure',
  noticeTitle: 'Une activité vous attend',
  notice: {
    walk: 'Votre courte marche est à faire. Touchez pour commencer.',
    dexterity: 'Votre activité « pincer et glisser » est à faire. Touchez pour commencer.',
    cognition: 'Votre association de symboles est à faire. Touchez pour commencer.',
    vision: 'Votre lecture de lettres est à faire. Touchez pour commencer.',
    fatigueQ: 'Votre série longue de questions est à faire. Touchez pour commencer.',
    moodQ: 'Votre série courte de questions est à faire. Touchez pour commencer.',
  },
};
