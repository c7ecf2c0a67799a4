import { LOCALES } from '@volunteer/core/locales';
import { isTemplateText, type TemplateField } from '@volunteer/core/tasks/templates';
import { useController } from 'react-hook-form';
import { useI18n } from '../../../i18n/use-i18n';
import { Section } from '../../../ui/section';
import { TextField } from '../../../ui/text-field';
import { TranslationFields } from './translation-fields';
import type { TaskForm } from './use-task-form';

function OriginalTextField({ form, name }: { form: TaskForm; name: TemplateField }) {
  const { t } = useI18n();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });

  /** A template's translations no longer say the same as an edited original, so they are removed. */
  function changeText(text: string) {
    onChange(text);
    for (const locale of LOCALES) {
      const translationName = `${name}Translations.${locale}` as const;
      if (isTemplateText(name, form.getValues(translationName) ?? '')) form.setValue(translationName, '');
    }
  }

  return (
    <TextField
      ref={ref}
      label={t(`posting.form.${name}`)}
      value={value}
      error={fieldState.error?.message}
      multiline={name === 'description'}
      onChange={changeText}
    />
  );
}

export function WordingSection({ form, hint }: { form: TaskForm; hint: string }) {
  const { t } = useI18n();
  return (
    <Section title={t('posting.form.wording')} hint={hint}>
      <OriginalTextField form={form} name="title" />
      <OriginalTextField form={form} name="description" />
      <TranslationFields
        form={form}
        fields={[
          { name: 'title', label: t('posting.form.title') },
          { name: 'description', label: t('posting.form.description'), multiline: true },
        ]}
      />
    </Section>
  );
}
