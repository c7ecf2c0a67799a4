import { SLOT_STEP_MINUTES } from '@volunteer/core/signups/slot';
import { DAY } from '@volunteer/core/time/instant';
import { useWatch } from 'react-hook-form';
import { formatDuration } from '../../../i18n/format';
import { useI18n } from '../../../i18n/use-i18n';
import { FormCheckbox, FormStepper, FormTextField } from '../../../ui/form/form-fields';
import { Section } from '../../../ui/section';
import { FlagCheckbox } from './flag-checkbox';
import type { TaskForm } from './use-task-form';

export function PeopleSection({ form, needsPair }: { form: TaskForm; needsPair: boolean }) {
  const { t } = useI18n();
  const { control } = form;
  const isFlexible = useWatch({ control, name: 'flexible' });
  return (
    <Section title={t('posting.form.people')}>
      <FormTextField
        control={control}
        name="capacity"
        label={t('posting.form.capacity')}
        hint={t(needsPair ? 'posting.form.pairCapacityHint' : 'posting.form.capacityHint')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormCheckbox
        control={control}
        name="flexible"
        label={t('posting.form.flexible')}
        hint={needsPair ? t('errors.pair_needs_fixed_hours') : undefined}
        disabled={needsPair && !isFlexible}
      />
      {isFlexible && (
        <FormStepper
          control={control}
          name="minMinutes"
          label={t('posting.form.minMinutes')}
          min={SLOT_STEP_MINUTES}
          max={DAY}
          step={SLOT_STEP_MINUTES}
          formatValue={(minutes) => formatDuration(t, minutes)}
        />
      )}
      <FlagCheckbox form={form} flag="needsApproval" />
    </Section>
  );
}
