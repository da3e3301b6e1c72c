/** The wording of the built-in questionnaires. Options go from the lowest score to the highest. */
export interface QuestionnaireWords {
  /** Raise it with any change of wording: results name it, and versions are never compared. */
  version: string;
  rightsHolder: string;
  instructions: string;
  fatigue: { name: string; options: string[]; items: string[] };
  mood: { name: string; options: string[]; worryItems: string[]; lowMoodItems: string[] };
}

/** What a language's folder holds. A test holds its texts to the keys, plural forms and placeholders of the English. */
export interface LanguageFolder {
  /** In the language itself. */
  name: string;
  /** For when the app's texts cannot be fetched. */
  notLoaded: { message: string; tryAgain: string };
  /** Always at hand, since a result shows the wording that was answered, whatever its reader's language. */
  questionnaires: QuestionnaireWords;
  loadAppWords: () => Promise<object>;
  loadServerWords: () => Promise<object>;
}
