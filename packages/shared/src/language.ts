export const LANGUAGES = ['en', 'ja'] as const;

/** A language of the user interface. */
export type Language = (typeof LANGUAGES)[number];

/** User-facing text in every supported language. A missing translation is a type error. */
export type LocalizedText = Record<Language, string>;
