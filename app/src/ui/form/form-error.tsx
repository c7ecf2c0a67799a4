import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useI18n } from '../../i18n/use-i18n';
import { Banner } from '../banner';

/** Belongs above the submit button. Shows an error that has no field, or points to the fields' errors. */
export function FormError<Input extends FieldValues, Output>({
  control,
}: {
  control: Control<Input, unknown, Output>;
}) {
  const { t } = useI18n();
  const { errors } = useFormState({ control });
  if (Object.keys(errors).length === 0) return null;
  return <Banner tone="danger" message={errors.root?.message ?? t('common.formHasErrors')} />;
}
