/** The interface languages. */
export const LOCALES = ['en', 'tr', 'ar'] as const;
export type Locale = (typeof LOCALES)[number];

export const DEFAULT_LOCALE: Locale = 'en';

/** The languages that a volunteer can speak and a task can ask for. */
export const LANGUAGES = ['en', 'tr', 'ar', 'ku', 'ur', 'bn', 'so', 'fa'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each locale's name in that locale, so that its readers can find it from any other. */
export const LOCALE_NAMES: Record<Locale, string> = { en: 'English', tr: 'Türkçe', ar: 'العربية' };

export function isLocale(value: unknown): value is Locale {
  return LOCALES.some((locale) => locale === value);
}

export function mapLocales<Value>(getValue: (locale: Locale) => Value): Record<Locale, Value> {
  return Object.fromEntries(LOCALES.map((locale) => [locale, getValue(locale)])) as Record<Locale, Value>;
}

export function getDirection(locale: Locale): 'ltr' | 'rtl' {
  return locale === 'ar' ? 'rtl' : 'ltr';
}
