import { useFormState } from 'react-hook-form';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner } from '../../../ui/banner';
import { FormError } from '../../../ui/form/form-error';
import type { TaskForm } from './use-task-form';

const UNFOCUSABLE_FIELDS = [
  'day',
  'startTime',
  'endTime',
  'endDay',
  'recipientAgreed',
  'minMinutes',
] as const;

/** An invalid text field takes the focus and scrolls into view. Any other field's error is repeated here. */
export function TaskFormError({ form: { control } }: { form: TaskForm }) {
  const { t } = useI18n();
  const { errors } = useFormState({ control });
  const invalidFields = UNFOCUSABLE_FIELDS.filter((name) => errors[name]);
  const [field] = invalidFields;
  if (!field || invalidFields.length < Object.keys(errors).length) return <FormError control={control} />;
  return <Banner tone="danger" title={t(`posting.form.${field}`)} message={errors[field]?.message ?? ''} />;
}
