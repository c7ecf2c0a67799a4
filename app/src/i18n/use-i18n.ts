import type { Locale } from '@volunteer/core/locales';
import type { Translator } from '@volunteer/core/messages/translator';
import { createContext, use } from 'react';

export interface I18n {
  t: Translator;
  locale: Locale;
  direction: 'ltr' | 'rtl';
  setLocale: (locale: Locale) => void;
}

export const I18nContext = createContext<I18n | null>(null);

export function useI18n(): I18n {
  const i18n = use(I18nContext);
  if (!i18n) throw new Error('useI18n requires an I18nProvider ancestor');
  return i18n;
}
