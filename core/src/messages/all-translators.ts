import type { Locale } from '../locales';
import { ar } from './ar';
import { en } from './en';
import { tr } from './tr';
import { createTranslator, type Translator } from './translator';

const translators: Record<Locale, Translator> = {
  en: createTranslator('en', en),
  tr: createTranslator('tr', tr),
  ar: createTranslator('ar', ar),
};

/** Importing this module loads every catalog, so the app's first screen must not depend on it. */
export function getTranslator(locale: Locale): Translator {
  return translators[locale];
}
