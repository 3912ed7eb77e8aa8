export const LANGUAGES = ['en', 'ko', 'ja', 'fr', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function findBestLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const languageCode = languageTag.toLowerCase().split('-')[0];
    const language = LANGUAGES.find(candidate => candidate === languageCode);
    if (language) {
      return language;
    }
  }
  return 'en';
}
