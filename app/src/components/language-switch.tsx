import { LOCALE_NAMES, LOCALES } from '@volunteer/core/locales';
import { useI18n } from '../i18n/use-i18n';
import { SegmentedControl } from '../ui/segmented-control';

export const LOCALE_OPTIONS = LOCALES.map((locale) => ({
  value: locale,
  label: LOCALE_NAMES[locale],
  lang: locale,
}));

export function LanguageSwitch() {
  const { t, locale, setLocale } = useI18n();
  return (
    <SegmentedControl
      label={t('account.language')}
      options={LOCALE_OPTIONS}
      value={locale}
      onChange={setLocale}
    />
  );
}
