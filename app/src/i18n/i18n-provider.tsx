import { getDirection, type Locale } from '@volunteer/core/locales';
import type { Translator } from '@volunteer/core/messages/translator';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { loadTranslator } from './load-translator';
import { I18nContext } from './use-i18n';

const RETRY_DELAY_MS = 3000;

interface I18nProviderProps {
  locale: Locale;
  onLocaleChange: (locale: Locale) => void;
  children: ReactNode;
}

/** When `locale` changes, the previous catalog stays active until the next one has loaded. */
export function I18nProvider({ locale, onLocaleChange, children }: I18nProviderProps) {
  const [loaded, setLoaded] = useState<{ locale: Locale; t: Translator } | null>(null);
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadTranslator(locale).then(
      (t) => {
        if (isCurrent) setLoaded({ locale, t });
      },
      () => setTimeout(() => setFailureCount(failureCount + 1), RETRY_DELAY_MS),
    );
    return () => {
      isCurrent = false;
    };
  }, [locale, failureCount]);

  const i18n = useMemo(
    () => loaded && { ...loaded, direction: getDirection(loaded.locale), setLocale: onLocaleChange },
    [loaded, onLocaleChange],
  );

  return i18n && <I18nContext value={i18n}>{children}</I18nContext>;
}
