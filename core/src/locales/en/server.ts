// Others may see a mailbox, so nothing here names a disease, a facility, a result or a patient.

export const mails = {
  signInCode: {
    subject: 'Your sign-in code',
    text: 'Your sign-in code is {{code}}\n\nIt works once, for {{minutes}} minutes. If you did not ask for it, ignore this message.\n',
  },
  invitation: {
    subject: 'Your invitation to join your team',
    text: "You are invited to join your team's dashboard.\n\nOpen {{link}} and sign in with this e-mail address, or enter the code {{code}} in the app.\n\nThe invitation works once, for {{days}} days.\n",
  },
  worklist: {
    subject: 'Something is waiting for you',
    text: 'Something is waiting for you in Home Checks.\n\n{{link}}\n\nYou asked for this e-mail, and get at most one a day. To stop it, sign in and open Profile.',
  },
  reminder: {
    subject: 'Something is ready for you',
    text: 'Something is ready for you in Home Checks. Open it when it suits you:\n{{link}}\n\nYou asked for these e-mails. To stop them:\n{{stopUrl}}\n',
  },
  newAddress: {
    subject: 'Confirm your new e-mail address',
    text: 'Your code to confirm this address is {{code}}\n\nIt works once, for {{minutes}} minutes. If you did not ask for it, ignore this message and give the code to nobody.\n',
  },
  addressChanged: {
    subject: 'Your e-mail address was changed',
    text: 'Your account at {{site}} now has another e-mail address. This one no longer signs you in to it.\n\nIf you did not ask for this, call the team that invited you at once.\n',
  },
};

export const stopPage = {
  appName: 'Home Checks',
  states: {
    ask: {
      title: 'Stop reminder e-mails?',
      text: 'The app will still show you what is due. Nothing else changes.',
    },
    stopped: {
      title: 'The e-mails have stopped',
      text: 'To get them again, open the app and choose Profile, then Reminders.',
    },
    unknown: {
      title: 'This link does not work',
      text: 'It may have been cut short. To stop the e-mails, open the app and choose Profile, then Reminders.',
    },
  },
  stopButton: 'Stop the e-mails',
  openApp: 'Open Home Checks',
};
