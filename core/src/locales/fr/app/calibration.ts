export const calibration = {
  title: 'Mesurez votre écran',
  subtitle:
    'Les écrans n’ont pas tous la même taille. Une carte bancaire donne l’échelle à l’application. Vous ne le faites qu’une fois.',
  picture: 'Une carte posée en travers d’un téléphone, ses bords longs sur deux lignes',
  layCard: 'Posez une carte au format bancaire en travers de l’écran. Elle dépassera sur les côtés.',
  match: 'Déplacez la ligne du bas jusqu’à ce que la carte tienne tout juste entre les deux lignes.',
  privacy: 'Rien n’est lu sur la carte.',
  scaleChanged: 'La taille d’affichage a changé depuis votre mesure. Merci de mesurer à nouveau.',
  measured: 'Cet écran est mesuré.',
  measure: 'Mesurer avec une carte',
  measureAgain: 'Remesurer l’écran',
  topEdge: 'Placez un bord long de la carte sur cette ligne',
  bottomEdge: 'Glissez cette ligne jusqu’à l’autre bord long',
  gap: 'Écart entre les lignes',
  smaller: 'Réduire l’écart',
  larger: 'Agrandir l’écart',
  problem: {
    tooSmall: 'Cet écart est trop petit pour une carte bancaire sur un écran de ce type. Agrandissez-le.',
    tooLarge:
      'Cet écart est trop grand pour une carte bancaire sur cet écran. Ajustez-le au petit côté de la carte, pas au grand.',
    outOfView: 'La ligne du bas n’est plus visible. Réduisez l’écart ou tenez l’écran à la verticale.',
    saveFailed: 'Le téléphone n’a pas pu enregistrer la mesure. Libérez de l’espace et réessayez.',
  },
};
