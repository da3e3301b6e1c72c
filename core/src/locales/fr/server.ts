export const mails = {
  signInCode: {
    subject: 'Votre code de connexion',
    text: 'Votre code de connexion est {{code}}\n\nIl est valable une seule fois, pendant {{minutes}} minutes. Si vous ne l’avez pas demandé, ignorez ce message.\n',
  },
  invitation: {
    subject: 'Votre invitation à rejoindre votre équipe',
    text: 'Voici votre invitation à rejoindre le tableau de bord de votre équipe.\n\nOuvrez {{link}} et connectez-vous avec cette adresse e-mail, ou saisissez le code {{code}} dans l’application.\n\nL’invitation est valable une seule fois, pendant {{days}} jours.\n',
  },
  worklist: {
    subject: 'Quelque chose vous attend',
    text: 'Quelque chose vous attend dans Home Checks.\n\n{{link}}\n\nVous avez demandé cet e-mail et en recevez au plus un par jour. Pour l’arrêter, connectez-vous et ouvrez « Profil ».',
  },
  reminder: {
    subject: 'Quelque chose est prêt pour vous',
    text: 'Quelque chose est prêt pour vous dans Home Checks. Ouvrez l’application quand cela vous convient :\n{{link}}\n\nVous avez demandé ces e-mails. Pour les arrêter :\n{{stopUrl}}\n',
  },
  newAddress: {
    subject: 'Confirmez votre nouvelle adresse e-mail',
    text: 'Votre code pour confirmer cette adresse est {{code}}\n\nIl est valable une seule fois, pendant {{minutes}} minutes. Si vous ne l’avez pas demandé, ignorez ce message et ne donnez le code à personne.\n',
  },
  addressChanged: {
    subject: 'Votre adresse e-mail a été modifiée',
    text: 'Votre compte sur {{site}} a désormais une autre adresse e-mail. L’adresse qui reçoit ce message ne permet plus de vous y connecter.\n\nSi vous n’avez pas demandé ce changement, appelez tout de suite l’équipe qui vous a envoyé votre invitation.\n',
  },
};

export const stopPage = {
  appName: 'Home Checks',
  states: {
    ask: {
      title: 'Arrêter les rappels par e-mail ?',
      text: 'L’application vous montrera toujours ce qui est à faire. Rien d’autre ne change.',
    },
    stopped: {
      title: 'Les e-mails sont arrêtés',
      text: 'Pour les recevoir à nouveau, ouvrez l’application et choisissez « Profil », puis « Rappels ».',
    },
    unknown: {
      title: 'Ce lien ne fonctionne pas',
      text: 'Il est peut-être incomplet. Pour arrêter les e-mails, ouvrez l’application et choisissez « Profil », puis « Rappels ».',
    },
  },
  stopButton: 'Arrêter les e-mails',
  openApp: 'Ouvrir Home Checks',
};
