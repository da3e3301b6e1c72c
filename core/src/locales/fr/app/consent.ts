export const consent = {
  title: 'Votre consentement',
  subtitle:
    'C’est vous qui décidez. Dans « Mes données », vous pouvez à tout moment modifier vos choix ou faire supprimer vos données.',
  details: 'Ce que cela signifie',
  detailsOf: 'Ce que cela signifie : {{purpose}}',

  monitoring: 'Suivi à domicile (obligatoire)',
  monitoringPurpose:
    'Faites des tests et gardez vos résultats sur ce téléphone. {{facility}} a connaissance de votre nom et de votre inscription.',
  sharing: 'Partage avec l’équipe soignante',
  sharingPurpose:
    '{{facility}} : ses soignants voient vos résultats et ce que vous leur dites ici, et conservent des notes pour vos soins.',
  reminders: 'Rappels (facultatif)',
  remindersPurpose:
    'Recevez un rappel quand quelque chose est à faire : sur ce téléphone, ou par e-mail si vous le demandez.',
  points: {
    measures:
      'L’application mesure votre marche, les mouvements de vos mains, votre vitesse de réflexion et votre vue, et pose des questions sur la fatigue et l’humeur.',
    reports: 'Elle conserve aussi ce que vous choisissez d’indiquer : symptômes, questions et numéro où vous rappeler.',
    sent: 'Vos résultats, vos signalements, votre taille et votre main dominante sont transmis, sous forme chiffrée, au serveur de votre établissement.',
    events:
      'Les soignants peuvent ajouter des traitements, des consultations, des épisodes et des notes. Vous pouvez tout consulter ou exporter.',
    moving:
      'Si vous rejoignez plus tard un autre établissement et activez le partage avec lui, il voit aussi votre historique antérieur.',
    neutral: 'Les rappels ne disent rien de votre santé.',
    email:
      'Les e-mails sont envoyés à votre adresse de connexion par le serveur de messagerie de votre établissement. Chacun contient un lien pour les arrêter.',
  },
  earlierHistory:
    '{{facility}} verra aussi votre historique antérieur : tout ce que vous avez partagé avec un établissement, quel qu’il soit, ainsi que les traitements et événements qui y ont été enregistrés.',
  noBackup: 'Sans partage, les résultats restent uniquement sur ce téléphone, sans copie de sauvegarde.',

  accept: 'Accepter et continuer',
  decline: 'Je n’accepte pas',
  cannotContinueTitle: 'Vous ne pouvez pas continuer',
  cannotContinue:
    'L’application ne peut pas fonctionner sans votre consentement au suivi à domicile. Votre rattachement à l’établissement a été supprimé, et cela ne change rien à vos soins habituels.',
  startAgain: 'Recommencer',

  offerTitle: 'Il y a un nouveau texte de consentement',
  offer:
    'Il vous permet de signaler un changement à votre équipe. Tant que vous ne l’acceptez pas, tout continue comme avant.',
  read: 'Lire le texte de consentement',
  whatIsNew: 'Ce qui est nouveau',
  news: {
    reports: 'Vous pouvez signaler un changement à votre équipe.',
    eventsAndNotes: 'Votre équipe peut enregistrer des traitements, des événements et des notes.',
    email: 'Vous pouvez demander des rappels par e-mail.',
  },
  notNow: 'Pas maintenant',
};
