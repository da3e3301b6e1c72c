export const language = {
  title: 'Langue',
  notChanged: 'La langue n’a pas pu être changée. Vérifiez votre connexion et réessayez.',
  aboutTitle: 'Traductions',
  about:
    'Les traductions de l’anglais ont été faites par un modèle d’IA, et aucun traducteur ne les a vérifiées. Votre établissement doit les relire avant utilisation. Si quelque chose n’est pas clair, demandez à votre équipe soignante.',
  otherQuestions:
    'Ces questions diffèrent de celles de la dernière fois, par la langue ou la formulation : les scores ne seront donc pas comparés.',
};
