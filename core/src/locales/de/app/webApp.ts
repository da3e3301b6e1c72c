export const upgrade = {
  ready: 'Eine neue Version steht bereit',
  needed: 'Laden Sie die App neu, um das zu öffnen.',
  reload: 'Neu laden',
};

export const install = {
  title: 'Zum Startbildschirm hinzufügen',
  offer: 'Home Checks zum Startbildschirm hinzufügen',
  why: 'Dann öffnen Sie die App mit einem Fingertipp, und es ist viel unwahrscheinlicher, dass Ihr Handy Ihre Ergebnisse löscht.',
  steps: {
    iphone: {
      menu: 'Tippen Sie in Safari auf „Teilen“. Das kann hinter den drei Punkten liegen.',
      add: 'Scrollen Sie nach unten und tippen Sie auf „Zum Home-Bildschirm“, dann auf „Hinzufügen“.',
    },
    android: {
      menu: 'Tippen Sie in Chrome auf die drei Punkte.',
      add: 'Tippen Sie auf „Zum Startbildschirm hinzufügen“ oder „App installieren“.',
    },
  },
  open: 'Öffnen Sie Home Checks auf Ihrem Startbildschirm.',
  now: 'App installieren',
  done: 'Die App wird hinzugefügt. Öffnen Sie Home Checks auf Ihrem Startbildschirm.',
  already: 'Schon hinzugefügt? Öffnen Sie die App auf Ihrem Startbildschirm.',
  code: 'Falls die App nach dem Code der Einrichtung fragt: Er lautet {{code}}.',
  notNow: 'Weiter im Browser',
};

export const keep = {
  title: 'Sichern Sie Ihre Ergebnisse',
  onlyHere_one:
    '{{count, number}} Eintrag (Ergebnis oder Meldung) liegt nur im Speicher dieses Browsers. Der Speicher kann ohne Warnung geleert werden.',
  onlyHere_other:
    '{{count, number}} Ergebnisse oder Meldungen liegen nur im Speicher dieses Browsers. Der Speicher kann ohne Warnung geleert werden.',
  send: 'Verbinden Sie sich mit dem Internet und lassen Sie diese Seite geöffnet, damit gesendet werden kann, was noch wartet.',
  startsEmpty:
    'Auf einem iPhone oder iPad übernimmt die App auf dem Startbildschirm nichts, was nur in diesem Browser liegt. Exportieren Sie es vorher.',
  signInAgain: 'In der App auf dem Startbildschirm melden Sie sich noch einmal an.',
  signOut_one:
    '{{count, number}} Eintrag (Ergebnis oder Meldung) liegt nur im Speicher dieses Browsers. Der Speicher kann ohne Warnung geleert werden. Um eine Kopie zu behalten, exportieren Sie zuerst Ihre Daten.',
  signOut_other:
    '{{count, number}} Ergebnisse oder Meldungen liegen nur im Speicher dieses Browsers. Der Speicher kann ohne Warnung geleert werden. Um eine Kopie zu behalten, exportieren Sie zuerst Ihre Daten.',
};

export const joinSheet = {
  open: 'Infoblatt für neue Patienten',
  print: 'Drucken',
  noCode: 'Ihre Einrichtung hat zurzeit keinen gültigen Patientencode. Bitten Sie einen Admin, einen zu erstellen.',
  invitation: 'Machen Sie mit bei Home Checks',
  purpose: 'Machen Sie zu Hause kurze Tests und verfolgen Sie Ihre Ergebnisse mit Ihrem Behandlungsteam.',
  picture: 'QR-Code, der {{link}} öffnet',
  steps: {
    scan: 'Richten Sie die Kamera Ihres Handys auf das Quadrat und öffnen Sie den Link.',
    install: 'Fügen Sie die App zu Ihrem Startbildschirm hinzu. Die Seite zeigt Ihnen, wie.',
    signIn: 'Öffnen Sie die App und melden Sie sich mit Ihrer E-Mail-Adresse an.',
  },
  typeInstead: 'Keine Kamera? Geben Sie diese Adresse in Ihren Browser ein:',
  expires: 'Dieser Code gilt bis {{date}}.',
};
