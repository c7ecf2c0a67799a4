import type { EditableTask } from '@volunteer/core/schemas/posting';
import { createTaskFormSchema, type TaskFormValues } from '@volunteer/core/schemas/task-form';
import { pickChanges } from '@volunteer/core/tasks/task-fields';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useNow } from '../../../data/use-now';
import { useI18n } from '../../../i18n/use-i18n';
import { useSchemaForm } from '../../../ui/form/use-schema-form';

interface TaskFormOptions {
  initialValues: TaskFormValues;
  /** The task that is being edited. */
  stored?: EditableTask;
  /** The version of the task that `initialValues` come from. */
  version?: number;
}

/** When `version` changes, the form takes the new `initialValues` and keeps what the user has typed. */
export function useTaskForm({ initialValues, stored, version }: TaskFormOptions) {
  const { t } = useI18n();
  const form = useSchemaForm(createTaskFormSchema(useNow(), stored), initialValues);
  const baseline = useRef({ initialValues, version });

  function changeValues(changes: Partial<TaskFormValues>) {
    const { isSubmitted } = form.formState;
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof TaskFormValues, value, { shouldDirty: true });
    }
    // A rule can span fields, so the change may also resolve another field's error.
    if (isSubmitted) void form.trigger();
  }

  const rebaseValues = useEffectEvent(() => {
    const typedValues = pickChanges(baseline.current.initialValues, form.getValues());
    const values = { ...initialValues, ...typedValues };
    baseline.current = { initialValues, version };
    form.reset(initialValues);
    if (Object.keys(pickChanges(initialValues, values)).length === 0) return;
    form.reset(values, { keepDefaultValues: true });
    form.setError('root', { message: t('posting.impact.reloaded') });
  });
  useEffect(() => {
    if (version !== baseline.current.version) rebaseValues();
  }, [version]);

  return { ...form, stored, isFromTemplate: version === undefined, changeValues };
}

export type TaskForm = ReturnType<typeof useTaskForm>;

/** The category and the flags as the user set them, before any is forced on. */
export function useRequestedFlags({ control }: TaskForm) {
  const [category, children, atHome, needsApproval, needsPair, needsDbs] = useWatch({
    control,
    name: ['category', 'children', 'atHome', 'needsApproval', 'needsPair', 'needsDbs'],
  });
  return { category, children, atHome, needsApproval, needsPair, needsDbs };
}
