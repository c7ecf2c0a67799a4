import { createInstance, type TFunction } from 'i18next';
import type { Locale } from '../locales';
import type { en } from './en';

export type Catalog = typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalog };
  }
}

export type Translator = TFunction;

/** Takes `catalog` as a parameter so that the app can load one language at a time. */
export function createTranslator(locale: Locale, catalog: Catalog): Translator {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    resources: { [locale]: { translation: catalog } },
    initAsync: false,
    // Messages are plain text. Code that writes HTML escapes the whole message.
    interpolation: { escapeValue: false },
  });
  return instance.getFixedT(locale);
}
