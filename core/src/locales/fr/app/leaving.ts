export const leaving = {
  withdrawalWaits:
    'Le retrait de votre consentement n’est pas encore parvenu au serveur. Il est envoyé dès que cette application est ouverte avec un accès à Internet, que votre session soit ouverte ou non.',
  withdrawalNeedsSignIn:
    'Le retrait de votre consentement n’est pas parvenu au serveur. Connectez-vous à Internet et attendez son envoi avant de partir.',
  why: {
    signInEnded: 'Votre session a pris fin. Veuillez vous reconnecter.',
    idle: 'L’écran s’est verrouillé après 15 minutes d’inactivité. Connectez-vous pour continuer.',
    passkeyRequired:
      'Votre établissement exige que vous vous connectiez avec votre clé d’accès. Si elle est perdue, demandez un lien au gestionnaire de votre serveur.',
    passkeyAdded: 'Votre clé d’accès est prête. Utilisez-la maintenant pour vous connecter.',
    accountDeleted: 'Votre demande de suppression a été reçue, et vos données ont été effacées de cet appareil.',
    deletionNotMade:
      'Votre session avait pris fin : cette demande n’a donc rien supprimé. Connectez-vous et refaites la demande.',
    deletionUnconfirmed:
      'Vos données ont été effacées de cet appareil, mais le serveur n’a pas confirmé votre demande de suppression. Reconnectez-vous : si votre compte existe encore, refaites la demande.',
    deviceWiped: 'Vos données ont été effacées de cet appareil. Votre compte reste inchangé.',
    removedFromFacility:
      'Un administrateur a retiré votre compte de l’établissement : vous ne pouvez donc plus rien y voir.',
  },
  remove: 'Effacer de cet appareil',
  removeHint: 'Ferme votre session et efface vos résultats ici',
  removal: {
    action: 'Se déconnecter et effacer',
    device: 'Votre session sera fermée, et vos résultats et réglages seront effacés de cet appareil.',
    account:
      'Votre compte est conservé. Vous retrouverez à votre prochaine connexion ce que votre équipe soignante a reçu.',
    title: 'Effacer de cet appareil ?',
    confirm: 'Effacer',
  },
  onlyHere_one: '{{count, number}} résultat ou signalement n’existe nulle part ailleurs et serait perdu.',
  onlyHere_other: '{{count, number}} résultats ou signalements n’existent nulle part ailleurs et seraient perdus.',
  noneOnlyHere: 'Aucun résultat n’est en attente d’envoi ni conservé uniquement ici.',
  onlyHereSignedOut_one:
    '{{count, number}} résultat ou signalement n’existe nulle part ailleurs et serait perdu. Pour en garder une copie, connectez-vous et exportez d’abord vos données.',
  onlyHereSignedOut_other:
    '{{count, number}} résultats ou signalements n’existent nulle part ailleurs et seraient perdus. Pour en garder une copie, connectez-vous et exportez d’abord vos données.',
  leftBehind: 'Cet appareil contient encore des données chiffrées d’une connexion précédente.',
  leftBehindBy: 'Cet appareil contient encore des données chiffrées du compte {{address}}.',
};
