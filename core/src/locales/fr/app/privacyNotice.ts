export const privacyNotice = {
  title: 'Notice de confidentialité',
  hint: 'Qui est responsable de vos données, et combien de temps elles sont conservées',
  noneHint: 'Il n’y en a pas encore ici',
  noneTitle: 'Il n’y a pas encore de notice de confidentialité ici',
  none: 'Votre établissement n’en a pas rempli. Vous pouvez lui demander qui est responsable de vos données, qui contacter et combien de temps elles sont conservées.',
  noFacility:
    'Votre compte n’est rattaché à aucun établissement. Vous pouvez demander à votre ancien établissement sa notice de confidentialité.',
  call: 'Appeler le {{number}}',
  version: 'Version {{version, number}}, publiée le {{date}}',
  agreedEarlier:
    'Vous avez donné votre consentement sur la base de la version {{version, number}}, qui figure dans votre export.',
  parts: {
    controller: 'Qui est responsable de vos données',
    contact: 'Qui contacter',
    retention: 'Durée de conservation de vos données',
    text: 'Précisions de votre établissement',
  },

  edit: {
    missing: 'Non remplie. Les patients en sont informés avant de donner leur consentement.',
    intro:
      'Les patients peuvent la lire avant de donner leur consentement, et dans « Mes données ». Elle s’affiche telle que vous la saisissez : écrivez donc dans les langues qu’ils lisent. Chaque modification crée une nouvelle version, et les précédentes sont conservées.',
    labels: {
      controller: 'Responsable du traitement des données',
      contact: 'Contact',
      retention: 'Durée de conservation',
      text: 'Votre propre texte (facultatif)',
    },
    hints: {
      controller: 'Le nom et l’adresse de l’organisme responsable des données.',
      contact: 'Comment joindre votre délégué à la protection des données, ou la personne qui répond en son nom.',
      retention:
        'Combien de temps vous conservez les données. Le serveur garde les résultats jusqu’à ce que le patient ou le gestionnaire du serveur les efface.',
      text: 'Par exemple la base légale, qui d’autre traite les données et où adresser une réclamation.',
    },
    tooLong: 'Ce texte compte {{used, number}} caractères. Réduisez-le à {{most, number}}.',
    required: 'Remplissez ce champ.',
    publish: 'Publier',
    published: 'La version {{version, number}} est publiée',
    clashTitle: 'Quelqu’un d’autre vient de publier une version',
    clash: 'La vôtre n’est pas publiée. La sienne s’affiche ci-dessous. Publiez à nouveau pour la remplacer.',
  },
};
