import type { Locale } from '../locales';

// Arabic screens use the digits 0–9 with UK separators.
const NUMBER_LOCALES: Record<Locale, string> = { en: 'en-GB', tr: 'tr', ar: 'en-GB' };

// Constructing a formatter costs far more than using one.
const formatters: Partial<Record<Locale, Intl.NumberFormat>> = {};

export function formatNumber(value: number, locale: Locale): string {
  formatters[locale] ??= new Intl.NumberFormat(NUMBER_LOCALES[locale]);
  return formatters[locale].format(value);
}
