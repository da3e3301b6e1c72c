export const idle = {
  warningTitle: 'Êtes-vous toujours là ?',
  warning: 'Pour protéger les données des patients, cet écran se verrouille dans moins d’une minute.',
  stay: 'Garder ma session',
  noteKept:
    'Une note de relecture non enregistrée est conservée pour la personne qui l’a écrite. Elle est perdue si l’application est fermée ou rechargée, ou si quelqu’un d’autre se connecte.',
};

export const passkeyRule = {
  title: 'Connexion du personnel',
  off: 'Le personnel peut se connecter avec un code reçu par e-mail ou une clé d’accès. Exiger une clé d’accès bloque quiconque s’introduirait dans une messagerie.',
  on: 'Tout le personnel doit se connecter avec une clé d’accès. Le gestionnaire de votre serveur peut fournir un lien pour remplacer une clé perdue, ou lever cette règle.',
  signInFirst:
    'Pour l’exiger, ajoutez d’abord une clé d’accès dans « Profil ». Puis déconnectez-vous et reconnectez-vous avec cette clé.',
  require: 'Exiger une clé d’accès',
  confirmTitle: 'Exiger une clé d’accès pour tout le personnel ?',
  confirm:
    'Les collègues connectés avec un code sont bloqués immédiatement, jusqu’à ce qu’ils utilisent une clé d’accès ou ajoutent leur première clé. Seul le gestionnaire de votre serveur peut lever cette règle.',
  addTitle: 'Ajoutez votre clé d’accès',
  add: 'Votre établissement exige que le personnel se connecte avec une clé d’accès. Elle utilise la reconnaissance faciale, l’empreinte digitale ou le code de votre appareil.',
};

export const devices = {
  explanation:
    'Ces appareils sont connectés à votre compte. Déconnectez ceux que vous avez perdus ou ne reconnaissez pas.',
  unnamed: 'Appareil sans nom',
  current: 'Cet appareil',
  byCode: 'Connecté avec un code le {{date}}',
  byPasskey: 'Connecté avec une clé d’accès le {{date}}',
  undated: 'La date de cette connexion n’a pas été enregistrée.',
  endTitle: 'Déconnecter {{name}} ?',
  endMessage:
    'Cet appareil perd immédiatement l’accès à votre compte. Ce qui y est enregistré y reste. S’il contient une clé d’accès, retirez-la aussi dans « Clés d’accès ».',
  ended: 'L’appareil est déconnecté.',
};

export const address = {
  current: 'Votre adresse est {{email}}.',
  new: 'Nouvelle adresse e-mail',
  hint: 'Nous envoyons un code à la nouvelle adresse. Après le changement, nous envoyons un avis à l’ancienne.',
  confirm: 'Changer d’adresse',
  changed: 'Votre adresse est désormais {{email}}.',
};
