import { CATEGORIES, type Category } from '@volunteer/core/categories';
import { LANGUAGES } from '@volunteer/core/locales';
import type { TaskFormValues } from '@volunteer/core/schemas/task-form';
import { isFlagLocked } from '@volunteer/core/tasks/edit-issues';
import { applyForcedFlags, isFlagForced, SAFETY_FLAGS, type SafetyFlag } from '@volunteer/core/tasks/flags';
import { CLEARED_HOME_FIELDS } from '@volunteer/core/tasks/task-fields';
import { getTemplateText, isTemplateText } from '@volunteer/core/tasks/templates';
import { useController } from 'react-hook-form';
import { CATEGORY_ICONS } from '../../../components/category-tile';
import { useI18n } from '../../../i18n/use-i18n';
import { Checkbox } from '../../../ui/checkbox';
import { SingleSelectChips } from '../../../ui/chips';
import { FormMultiSelectChips, FormTextField } from '../../../ui/form/form-fields';
import { Section } from '../../../ui/section';
import { Disclosure } from './disclosure';
import { fillTranslations } from './form-values';
import { useRequestedFlags, type TaskForm } from './use-task-form';

const FORCED_FLAG_HINTS = {
  children: 'posting.form.forcedByCategory',
  atHome: 'posting.form.forcedByCategory',
  needsApproval: 'posting.form.forcedByChildren',
  needsPair: 'posting.form.forcedByHome',
  needsDbs: 'posting.form.forcedByHome',
} as const;

/** Applies `changes` to the category or a flag, with the changes to other fields that follow from them. */
function changeFlags(form: TaskForm, changes: Partial<TaskFormValues>) {
  const previous = applyForcedFlags(form.getValues());
  const next = applyForcedFlags({ ...form.getValues(), ...changes });
  form.changeValues({
    ...changes,
    ...(next.needsPair && { flexible: false }),
    ...(next.atHome && !previous.atHome && { needsApproval: true }),
    ...(previous.atHome && !next.atHome && CLEARED_HOME_FIELDS),
  });
}

function FlagCheckbox({ form, flag }: { form: TaskForm; flag: SafetyFlag }) {
  const { t } = useI18n();
  const { field, fieldState } = useController({ control: form.control, name: flag });
  const isForced = isFlagForced(useRequestedFlags(form), flag);
  const isLocked = field.value && form.stored !== undefined && isFlagLocked(form.stored, flag);

  function getHint() {
    if (isForced) return t(FORCED_FLAG_HINTS[flag]);
    return isLocked ? t('errors.flag_locked') : t(`posting.form.flags.${flag}.hint`);
  }

  return (
    <Checkbox
      label={t(`posting.form.flags.${flag}.label`)}
      hint={getHint()}
      value={isForced || field.value}
      error={fieldState.error?.message}
      disabled={isForced || isLocked}
      onChange={(value) => changeFlags(form, { [flag]: value })}
    />
  );
}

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
      fieldNames={[...SAFETY_FLAGS, 'organiserContactPrivate']}
    >
      <Section title={t('posting.form.safety')}>
        {SAFETY_FLAGS.map((flag) => (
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
