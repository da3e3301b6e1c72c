export const mails = {
  signInCode: {
    subject: 'Ihr Code zum Anmelden',
    text: 'Ihr Code zum Anmelden lautet {{code}}\n\nEr gilt {{minutes}} Minuten lang und nur einmal. Wenn Sie ihn nicht angefordert haben, ignorieren Sie diese Nachricht.\n',
  },
  invitation: {
    subject: 'Einladung in Ihr Team',
    text: 'Sie sind zum Dashboard Ihres Teams eingeladen.\n\nÖffnen Sie {{link}} und melden Sie sich mit dieser E-Mail-Adresse an, oder geben Sie den Code {{code}} in der App ein.\n\nDie Einladung gilt {{days}} Tage lang und nur einmal.\n',
  },
  worklist: {
    subject: 'Etwas wartet auf Sie',
    text: 'In Home Checks wartet etwas auf Sie.\n\n{{link}}\n\nSie haben diese E-Mail angefordert und erhalten höchstens eine pro Tag. Zum Abbestellen melden Sie sich an und öffnen Sie „Profil“.',
  },
  reminder: {
    subject: 'Etwas steht für Sie bereit',
    text: 'In Home Checks steht etwas für Sie bereit. Öffnen Sie es, wenn es Ihnen passt:\n{{link}}\n\nSie haben diese E-Mails angefordert. Zum Abbestellen:\n{{stopUrl}}\n',
  },
  newAddress: {
    subject: 'Bestätigen Sie Ihre neue E-Mail-Adresse',
    text: 'Ihr Code zum Bestätigen dieser Adresse lautet {{code}}\n\nEr gilt {{minutes}} Minuten lang und nur einmal. Wenn Sie ihn nicht angefordert haben, ignorieren Sie diese Nachricht und geben Sie den Code an niemanden weiter.\n',
  },
  addressChanged: {
    subject: 'Ihre E-Mail-Adresse wurde geändert',
    text: 'Ihr Konto bei {{site}} hat jetzt eine andere E-Mail-Adresse. Mit der bisherigen können Sie sich bei diesem Konto nicht mehr anmelden.\n\nWenn Sie das nicht veranlasst haben, rufen Sie sofort das Team an, das Sie eingeladen hat.\n',
  },
};

export const stopPage = {
  appName: 'Home Checks',
  states: {
    ask: {
      title: 'Erinnerungen per E-Mail abbestellen?',
      text: 'Die App zeigt Ihnen weiterhin, was fällig ist. Sonst ändert sich nichts.',
    },
    stopped: {
      title: 'Die E-Mails sind abbestellt',
      text: 'Um sie wieder zu erhalten, öffnen Sie die App und wählen Sie „Profil“, dann „Erinnerungen“.',
    },
    unknown: {
      title: 'Dieser Link funktioniert nicht',
      text: 'Vielleicht ist er unvollständig. Um die E-Mails abzubestellen, öffnen Sie die App und wählen Sie „Profil“, dann „Erinnerungen“.',
    },
  },
  stopButton: 'E-Mails abbestellen',
  openApp: 'Home Checks öffnen',
};
