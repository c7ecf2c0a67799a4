import { LOCALES } from '@volunteer/core/locales';
import { isTemplateText, type TemplateField } from '@volunteer/core/tasks/templates';
import { useI18n } from '../../../i18n/use-i18n';
import { FormTextField } from '../../../ui/form/form-fields';
import { Section } from '../../../ui/section';
import { TranslationFields } from './translation-fields';
import type { TaskForm } from './use-task-form';

function OriginalTextField({ form, name }: { form: TaskForm; name: TemplateField }) {
  const { t } = useI18n();

  /** A template's translations no longer say the same as an edited original, so they are removed. */
  function changeText(text: string) {
    for (const locale of LOCALES) {
      const translationName = `${name}Translations.${locale}` as const;
      if (isTemplateText(name, form.getValues(translationName) ?? '')) form.setValue(translationName, '');
    }
    form.changeValues({ [name]: text });
  }

  return (
    <FormTextField
      control={form.control}
      name={name}
      label={t(`posting.form.${name}`)}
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
