export const language = {
  title: 'Language',
  notChanged: 'The language could not be changed. Check your connection and try again.',
  aboutTitle: 'Translations',
  about:
    'The translations from English were made by an AI model, and no translator has checked them. Your facility needs to review them before use. If something is unclear, ask your care team.',
  otherQuestions:
    'These questions differ from those that you answered last time, in language or wording, so the scores will not be compared.',
} as const;
