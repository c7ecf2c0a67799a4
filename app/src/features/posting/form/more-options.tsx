import { CATEGORIES, type Category } from '@volunteer/core/categories';
import { LANGUAGES } from '@volunteer/core/locales';
import { SAFETY_FLAGS } from '@volunteer/core/tasks/flags';
import { getTemplateText, isTemplateText } from '@volunteer/core/tasks/templates';
import { CATEGORY_ICONS } from '../../../components/category-tile';
import { useI18n } from '../../../i18n/use-i18n';
import { SingleSelectChips } from '../../../ui/chips';
import { FormMultiSelectChips, FormTextField } from '../../../ui/form/form-fields';
import { Section } from '../../../ui/section';
import { Disclosure } from './disclosure';
import { changeFlags, FlagCheckbox } from './flag-checkbox';
import { fillTranslations } from './form-values';
import { useRequestedFlags, type TaskForm } from './use-task-form';

// Approval is the flag that most tasks change, so the people section has it.
const FLAGS = SAFETY_FLAGS.filter((flag) => flag !== 'needsApproval');

export function MoreOptions({ form }: { form: TaskForm }) {
  const { t, locale } = useI18n();
  const { category: selectedCategory } = useRequestedFlags(form);

  function changeCategory(category: Category) {
    for (const field of ['title', 'description'] as const) {
      if (!isTemplateText(field, form.getValues(field))) continue;
      const { text, translations } = getTemplateText(category, field, locale);
      form.changeValues({ [field]: text, [`${field}Translations`]: fillTranslations(translations) });
    }
    changeFlags(form, { category });
  }

  return (
    <Disclosure
      form={form}
      label={t('posting.form.moreOptions')}
      fieldNames={[...FLAGS, 'organiserContactPrivate']}
    >
      <Section title={t('posting.form.safety')}>
        {FLAGS.map((flag) => (
          <FlagCheckbox key={flag} form={form} flag={flag} />
        ))}
      </Section>
      <FormTextField
        control={form.control}
        name="organiserContactPrivate"
        label={t('posting.form.contact')}
        hint={t('posting.form.privateHint')}
        autoCapitalize="none"
      />
      <FormMultiSelectChips
        control={form.control}
        name="languages"
        label={t('posting.form.languages')}
        hint={t('posting.form.languagesHint')}
        options={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
      />
      <SingleSelectChips
        label={t('posting.form.category')}
        options={CATEGORIES.map((value) => ({
          value,
          label: t(`common.categories.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        value={selectedCategory}
        onChange={changeCategory}
      />
    </Disclosure>
  );
}
