export const calibration = {
  title: 'Bildschirm ausmessen',
  subtitle:
    'Bildschirme sind verschieden groß. Mit einer Bankkarte erfährt die App, wie groß sie zeichnen muss. Das ist nur einmal nötig.',
  picture: 'Eine Karte liegt quer auf einem Handy, mit den langen Kanten an zwei Linien',
  layCard:
    'Legen Sie eine beliebige Karte in der Größe einer Bankkarte quer auf den Bildschirm. Sie steht an den Seiten über.',
  match: 'Verschieben Sie die untere Linie, bis die Karte genau zwischen die beiden Linien passt.',
  privacy: 'Von der Karte wird nichts gelesen.',
  scaleChanged: 'Die Anzeigegröße hat sich seit dem Ausmessen geändert. Bitte messen Sie erneut.',
  measured: 'Dieser Bildschirm ist ausgemessen.',
  measure: 'Mit Karte ausmessen',
  measureAgain: 'Bildschirm neu ausmessen',
  topEdge: 'Lange Kante der Karte an diese Linie legen',
  bottomEdge: 'Diese Linie zur anderen langen Kante ziehen',
  gap: 'Abstand der Linien',
  smaller: 'Kleinerer Abstand',
  larger: 'Größerer Abstand',
  problem: {
    tooSmall: 'Dieser Abstand ist auf einem solchen Bildschirm zu klein für eine Bankkarte. Vergrößern Sie ihn.',
    tooLarge:
      'Dieser Abstand ist auf diesem Bildschirm zu groß für eine Bankkarte. Messen Sie die kurze Seite der Karte, nicht die lange.',
    outOfView:
      'Die untere Linie ist nicht zu sehen. Verkleinern Sie den Abstand oder halten Sie den Bildschirm hochkant.',
    saveFailed: 'Das Handy konnte das nicht speichern. Geben Sie Speicherplatz frei und versuchen Sie es erneut.',
  },
};
