export const LANGUAGES = ['en', 'es', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each name is in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
};

/** Returns the first supported language in `deviceLanguageCodes`, or English. */
export function matchLanguage(deviceLanguageCodes: string[]): Language {
  const matches = deviceLanguageCodes.flatMap(code =>
    LANGUAGES.filter(language => language === code),
  );
  return matches[0] ?? 'en';
}
