export const sync = {
  updateNeeded: 'Mettez l’application à jour pour tout voir',
  reloadNeeded: 'Rechargez cette page pour tout voir',
  clockTitle: 'L’horloge de ce téléphone est déréglée',
  clock:
    'Elle indique {{shown}}, et le serveur {{actual}}. Vos résultats prennent l’heure du serveur. Merci d’activer le réglage automatique de la date et de l’heure.',
  historyFailedTitle: 'Vos résultats et votre programme n’ont pas pu être chargés',
  historyFailed: 'L’application continue d’essayer. Vérifiez votre connexion.',
  testAnyway: 'Vous pouvez quand même faire un test',
};
