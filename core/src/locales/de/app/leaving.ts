export const leaving = {
  withdrawalWaits:
    'Der Widerruf Ihrer Einwilligung hat den Server noch nicht erreicht. Er wird gesendet, sobald diese App geöffnet ist und eine Verbindung hat, auch ohne Anmeldung.',
  withdrawalNeedsSignIn:
    'Der Widerruf Ihrer Einwilligung hat den Server nicht erreicht. Stellen Sie eine Verbindung her und lassen Sie ihn senden, bevor Sie gehen.',
  why: {
    signInEnded: 'Sie sind nicht mehr angemeldet. Bitte melden Sie sich erneut an.',
    idle: 'Der Bildschirm wurde nach 15 Minuten ohne Nutzung gesperrt. Melden Sie sich an, um fortzufahren.',
    passkeyRequired:
      'Ihre Einrichtung verlangt die Anmeldung mit Ihrem Passkey. Wenn Sie ihn verloren haben, bitten Sie den Betreiber Ihres Servers um einen Link.',
    passkeyAdded: 'Ihr Passkey ist bereit. Melden Sie sich jetzt damit an.',
    accountDeleted: 'Ihr Antrag auf Löschung ist eingegangen, und Ihre Daten wurden von diesem Gerät gelöscht.',
    deletionNotMade:
      'Sie waren nicht mehr angemeldet, daher wurde durch diesen Antrag nichts gelöscht. Melden Sie sich an und stellen Sie ihn erneut.',
    deletionUnconfirmed:
      'Ihre Daten wurden von diesem Gerät gelöscht, aber der Server hat Ihren Antrag auf Löschung nicht bestätigt. Melden Sie sich wieder an: Wenn Ihr Konto noch besteht, stellen Sie den Antrag erneut.',
    deviceWiped: 'Ihre Daten wurden von diesem Gerät entfernt. Ihr Konto bleibt unverändert.',
    removedFromFacility:
      'Ein Admin hat Sie aus Ihrer Einrichtung entfernt. Sie können deren Daten daher nicht mehr sehen.',
  },
  remove: 'Von diesem Gerät entfernen',
  removeHint: 'Meldet Sie ab und löscht Ihre Ergebnisse auf diesem Gerät',
  removal: {
    action: 'Abmelden und entfernen',
    device: 'Sie werden abgemeldet, und Ihre Ergebnisse und Einstellungen werden von diesem Gerät gelöscht.',
    account:
      'Ihr Konto bleibt bestehen. Was Ihr Behandlungsteam erhalten hat, ist nach der nächsten Anmeldung wieder da.',
    title: 'Von diesem Gerät entfernen?',
    confirm: 'Entfernen',
  },
  onlyHere_one:
    '{{count, number}} Eintrag (Ergebnis oder Meldung) ist nirgendwo sonst gespeichert und würde verloren gehen.',
  onlyHere_other:
    '{{count, number}} Ergebnisse oder Meldungen sind nirgendwo sonst gespeichert und würden verloren gehen.',
  noneOnlyHere: 'Kein Ergebnis wartet auf das Senden, und keines ist nur hier gespeichert.',
  onlyHereSignedOut_one:
    '{{count, number}} Eintrag (Ergebnis oder Meldung) ist nirgendwo sonst gespeichert und würde verloren gehen. Um eine Kopie zu behalten, melden Sie sich zuerst an und exportieren Sie Ihre Daten.',
  onlyHereSignedOut_other:
    '{{count, number}} Ergebnisse oder Meldungen sind nirgendwo sonst gespeichert und würden verloren gehen. Um eine Kopie zu behalten, melden Sie sich zuerst an und exportieren Sie Ihre Daten.',
  leftBehind: 'Auf diesem Gerät liegen noch verschlüsselte Daten aus einer früheren Anmeldung.',
  leftBehindBy: 'Auf diesem Gerät liegen noch verschlüsselte Daten von {{address}}.',
};
