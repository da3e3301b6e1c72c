export const profile = {
  roleAt: '{{role}} · {{facility}}',
  groups: { you: 'Vous', privacy: 'Confidentialité et connexion', support: 'Assistance' },
  rows: {
    Details: 'Vos informations',
    Reminders: 'Rappels',
    MyData: 'Mes données',
    Address: 'Adresse e-mail',
    Passkeys: 'Clés d’accès',
    Devices: 'Appareils connectés',
    Help: 'Aide',
    About: 'À propos',
  },
  theme: 'Thème',
  themes: { dark: 'Sombre', light: 'Clair', system: 'Système' },
  dominantHand: 'Main dominante',
  sides: { right: 'Droite', left: 'Gauche' },
  height: 'Taille (facultatif)',
  heightHint: 'Par exemple 172 cm ou 1,72 m. Elle améliore l’estimation de la vitesse.',
  heightValue: '{{cm}} cm',
  saveHeight: 'Enregistrer la taille',
  saveName: 'Enregistrer le nom',
  signOutTitle: 'Se déconnecter ?',
  signOutMessage: 'Vous pouvez vous reconnecter à tout moment.',
  signOutKept: 'Après la déconnexion, vos résultats restent sur cet appareil, chiffrés.',
  signOutUnsent_one:
    '{{count, number}} résultat ou signalement n’a pas été envoyé. Il reste sur cet appareil avec les autres, chiffré, pour votre prochaine connexion ici.',
  signOutUnsent_other:
    '{{count, number}} résultats ou signalements n’ont pas été envoyés. Ils restent sur cet appareil avec les autres, chiffrés, pour votre prochaine connexion ici.',
  detailsNote: 'Les résultats précédents gardent la main et la taille utilisées à l’époque.',
};

export const passkeys = {
  explanation:
    'Une clé d’accès vous connecte avec la reconnaissance faciale, l’empreinte digitale ou le code de votre appareil.',
  none: 'Pas encore de clé d’accès',
  added: 'Ajoutée le {{date}}',
  lastUsed: 'Dernière utilisation le {{date}}',
  neverUsed: 'Pas encore utilisée',
  add: 'Ajouter une clé d’accès',
  remove: 'Retirer',
  removeTitle: 'Retirer cette clé d’accès ?',
  removeMessage: 'Elle ne permettra plus de vous connecter.',
};

export const about = {
  version: 'Version {{version}}',
  useTitle: 'Usage prévu',
  use: 'L’application permet aux personnes atteintes de sclérose en plaques de mesurer chez elles la marche, la dextérité, la cognition, la vision à faible contraste, la fatigue et l’humeur, et de partager les résultats avec leur équipe soignante.',
  followUp: 'Elle complète votre suivi médical habituel et ne le remplace pas.',
  limitsTitle: 'Limites',
  limits:
    'Les résultats sont donnés à titre d’information et ne constituent pas un diagnostic. Personne ne les surveille en direct. L’application n’est pas certifiée, et ses tests n’ont pas été validés cliniquement.',
  free: 'L’application est gratuite pour les patients.',
};

export const help = {
  emergencyTitle: 'En cas d’urgence',
  emergency:
    'Appelez tout de suite les secours en cas de faiblesse soudaine, de difficulté soudaine à parler, de difficulté à respirer ou à avaler, de crise d’épilepsie ou de convulsions, de chute grave, ou si vous risquez de vous faire du mal.',
  symptomsTitle: 'Symptômes nouveaux ou aggravés',
  notLive: 'Personne ne surveille vos résultats en direct : n’attendez donc ni un test ni une réponse.',
  lasting: 'Contactez votre équipe soignante si un symptôme apparaît ou s’aggrave et que cela dure plus d’un jour.',
  sight: 'Appelez-la tout de suite en cas de perte soudaine de la vue ou de douleur à l’œil.',
  triggers:
    'Signalez-lui toute fièvre, infection ou exposition à la chaleur : elles peuvent aggraver les symptômes pendant un temps.',
  mood: 'Si vous n’avez pas le moral ou si vous vous inquiétez, votre équipe souhaite aussi le savoir.',
  callTeam: 'Équipe soignante : {{number}}',
  callEmergency: 'Secours : {{number}}',
  generalNumber:
    'Depuis un téléphone portable, le 112 fonctionne dans la plupart des pays. Vous pouvez aussi appeler votre numéro d’urgence local.',
  callFailed: 'Cet appareil ne peut pas passer d’appels. Composez le numéro sur un téléphone.',
};
