export const signIn = {
  title: 'Bienvenue',
  subtitle: 'De courts tests chez vous, pour suivre votre SEP avec votre équipe soignante entre les consultations.',
  email: 'Adresse e-mail',
  emailHint: 'Nous vous envoyons un code à usage unique. Il n’y a pas de mot de passe.',
  sendCode: 'Recevoir un code',
  withPasskey: 'Utiliser une clé d’accès',
  codeTitle: 'Consultez vos e-mails',
  codeSubtitle: 'Nous avons envoyé un code à {{email}}. Il est valable {{minutes}} minutes.',
  code: 'Code à usage unique',
  submit: 'Se connecter',
  resend: 'Recevoir un nouveau code',
  resent: 'Un nouveau code est en route.',
  otherAddress: 'Utiliser une autre adresse',
  unavailableTitle: 'L’application n’a pas pu s’ouvrir',
  unavailable: 'Déverrouillez votre téléphone et vérifiez votre connexion, puis réessayez.',
};

export const enrolment = {
  title: 'Rejoignez votre établissement',
  subtitle: 'Saisissez le code à 8 caractères donné par votre équipe soignante ou dans votre invitation.',
  code: 'Code de l’établissement',
  find: 'Continuer',
  joiningAs: {
    patient:
      'Vous rejoignez cet établissement comme patient ou patiente. Personne ne vous y voit tant que vous n’avez pas donné votre consentement.',
    clinician: 'Vous rejoignez cet établissement avec le rôle de soignant.',
    admin: 'Vous rejoignez cet établissement avec le rôle d’administrateur.',
  },
  name: 'Votre nom',
  join: 'Rejoindre',
  otherCode: 'Utiliser un autre code',
  signedInAs: 'Compte connecté : {{email}}',
  alreadyJoined: 'Vous avez déjà rejoint un établissement : {{facility}}.',
};
