import type { Locale } from '../locales';

// Arabic screens use the digits 0–9 with UK separators.
const NUMBER_LOCALES: Record<Locale, string> = { en: 'en-GB', tr: 'tr', ar: 'en-GB' };

export function formatNumber(value: number, locale: Locale): string {
  return new Intl.NumberFormat(NUMBER_LOCALES[locale]).format(value);
}
