import type { Locale } from '@volunteer/core/locales';
import { createTranslator, type Catalog, type Translator } from '@volunteer/core/messages/translator';

// Dynamic imports put each catalog in its own web chunk, so a browser downloads only the active one.
const CATALOG_LOADERS: Record<Locale, () => Promise<Catalog>> = {
  en: async () => (await import('@volunteer/core/messages/en')).en,
  tr: async () => (await import('@volunteer/core/messages/tr')).tr,
  ar: async () => (await import('@volunteer/core/messages/ar')).ar,
};

export function loadCatalog(locale: Locale): Promise<Catalog> {
  return CATALOG_LOADERS[locale]();
}

export async function loadTranslator(locale: Locale): Promise<Translator> {
  return createTranslator(locale, await loadCatalog(locale));
}
