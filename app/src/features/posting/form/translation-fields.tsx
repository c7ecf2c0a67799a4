import { LOCALES } from '@volunteer/core/locales';
import { get, useWatch } from 'react-hook-form';
import { formatList } from '../../../i18n/format';
import { useI18n } from '../../../i18n/use-i18n';
import { FormTextField } from '../../../ui/form/form-fields';
import { Text } from '../../../ui/text';
import { Disclosure } from './disclosure';
import type { TaskForm } from './use-task-form';

/** The field of an original text. */
interface TranslatedField {
  name: 'title' | 'description' | 'dropOff' | `items.${number}.name`;
  label: string;
  multiline?: boolean;
}

export function TranslationFields({ form, fields }: { form: TaskForm; fields: TranslatedField[] }) {
  const { t, locale: userLocale } = useI18n();
  const originalNames = fields.map((field) => field.name);
  const originals = useWatch({ control: form.control, name: originalNames });
  const fieldNames = originalNames.map((name) => `${name}Translations` as const);
  const translations = useWatch({ control: form.control, name: fieldNames });
  const filledLocales = LOCALES.filter((locale) => translations.some((texts) => texts?.[locale]));
  const hasOutdatedTranslation = originalNames.some(
    (name, index) =>
      originals[index] !== get(form.formState.defaultValues, name) &&
      LOCALES.some((locale) => translations[index]?.[locale]),
  );
  // A template's original is in the user's locale. A stored task's may be in any.
  const editableLocales = LOCALES.filter((locale) => locale !== userLocale || !form.isFromTemplate);
  const languages = formatList(
    t,
    filledLocales.map((locale) => t(`common.languages.${locale}`)),
  );

  return (
    <Disclosure
      form={form}
      fieldNames={fieldNames}
      needsReview={hasOutdatedTranslation && !form.isFromTemplate}
      label={
        languages ? t('posting.form.editTranslations', { languages }) : t('posting.form.addTranslations')
      }
    >
      <Text color="muted">{t('posting.form.translationsHint')}</Text>
      {editableLocales.flatMap((locale) =>
        fields.map(({ name, label, multiline }) => (
          <FormTextField
            key={`${name}.${locale}`}
            control={form.control}
            name={`${name}Translations.${locale}`}
            label={t('posting.form.translation', { label, language: t(`common.languages.${locale}`) })}
            multiline={multiline}
          />
        )),
      )}
    </Disclosure>
  );
}
