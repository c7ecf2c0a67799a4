import { DEFAULT_LOCALE, isLocale, type Locale } from '@volunteer/core/locales';
import type { Device } from '../device/device';
import { createPersistedStore } from '../device/store';

/** The interface language. The account's locale wins, except over a selection that it has yet to receive. */
export function createLocalePreference({ storage, languageCodes }: Device) {
  const locale = createPersistedStore(storage, 'locale', languageCodes.find(isLocale) ?? DEFAULT_LOCALE);
  const isUnsaved = createPersistedStore(storage, 'locale-unsaved', false);

  function selectLocale(selectedLocale: Locale): void {
    isUnsaved.set(true);
    locale.set(selectedLocale);
  }

  function mergeAccountLocale(accountLocale: Locale): void {
    if (accountLocale === locale.get()) isUnsaved.set(false);
    else if (!isUnsaved.get()) locale.set(accountLocale);
  }

  return { locale, isUnsaved, selectLocale, mergeAccountLocale };
}
