import type { TaskFormValues } from '@volunteer/core/schemas/task-form';
import { isFlagLocked } from '@volunteer/core/tasks/edit-issues';
import { applyForcedFlags, isFlagForced, type SafetyFlag } from '@volunteer/core/tasks/flags';
import { CLEARED_HOME_FIELDS } from '@volunteer/core/tasks/task-fields';
import { useController } from 'react-hook-form';
import { useI18n } from '../../../i18n/use-i18n';
import { Checkbox } from '../../../ui/checkbox';
import { useRequestedFlags, type TaskForm } from './use-task-form';

const FORCED_FLAG_HINTS = {
  children: 'posting.form.forcedByCategory',
  atHome: 'posting.form.forcedByCategory',
  needsApproval: 'posting.form.forcedByChildren',
  needsPair: 'posting.form.forcedByHome',
  needsDbs: 'posting.form.forcedByHome',
} as const;

/** Applies `changes` to the category or a flag, with the changes to other fields that follow from them. */
export function changeFlags(form: TaskForm, changes: Partial<TaskFormValues>) {
  const previous = applyForcedFlags(form.getValues());
  const next = applyForcedFlags({ ...form.getValues(), ...changes });
  form.changeValues({
    ...changes,
    ...(next.needsPair && { flexible: false }),
    ...(next.atHome && !previous.atHome && { needsApproval: true }),
    ...(previous.atHome && !next.atHome && CLEARED_HOME_FIELDS),
  });
}

export function FlagCheckbox({ form, flag }: { form: TaskForm; flag: SafetyFlag }) {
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
