import type { Category } from '@volunteer/core/categories';
import type { TaskInput } from '@volunteer/core/schemas/posting';
import type { TaskFormValues } from '@volunteer/core/schemas/task-form';
import { randomUUID } from 'expo-crypto';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import Save from 'lucide-react-native/icons/save';
import { useState } from 'react';
import { useCreateTask, useRecentVenues } from '../../data/posting';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/button';
import { DeferredMount } from '../../ui/deferred';
import { DiscardGuard } from '../../ui/discard-guard';
import { FormError } from '../../ui/form/form-error';
import { Screen } from '../../ui/screen';
import { throwIfFailed } from '../../ui/use-action';
import { CategoryGrid } from './category-grid';
import { EditableTaskLoader } from './editable-task-loader';
import { getCopyValues, getTemplateValues } from './form/form-values';
import { TaskFormFields } from './form/task-form-fields';
import { useTaskForm } from './form/use-task-form';

/** Starts from a category's template, or from a copy of the task that the parameter `from` names. */
export function NewTaskScreen() {
  const { t, locale } = useI18n();
  const { from } = useLocalSearchParams<{ from?: string }>();
  const [category, setCategory] = useState<Category | null>(null);
  // Prefetched, so that the venues do not shift the form when they arrive.
  useRecentVenues();

  if (from) {
    return (
      <EditableTaskLoader taskId={from} title={t('posting.form.newTitle')}>
        {(source) => <NewTaskForm initialValues={getCopyValues(source)} version={source.version} />}
      </EditableTaskLoader>
    );
  }
  if (category) {
    return (
      <DeferredMount>
        <NewTaskForm initialValues={getTemplateValues(category, locale)} onBack={() => setCategory(null)} />
      </DeferredMount>
    );
  }
  return (
    <Screen title={t('posting.form.category')} backHref="/organise">
      <CategoryGrid onSelect={setCategory} />
    </Screen>
  );
}

interface NewTaskFormProps {
  initialValues: TaskFormValues;
  /** The version of the copied task. */
  version?: number;
  onBack?: () => void;
}

function NewTaskForm({ initialValues, version, onBack }: NewTaskFormProps) {
  const { t } = useI18n();
  const form = useTaskForm({ initialValues, version });
  const { isDirty } = form.formState;
  const create = useCreateTask();
  const [id] = useState(randomUUID);
  const [redirectPath, setRedirectPath] = useState<string>();

  const createSaveHandler = (status: TaskInput['status'], nextPath = `/organise/${id}`) =>
    form.createSubmitHandler(async (fields) => {
      throwIfFailed(await create.run({ ...fields, id, status }));
      setRedirectPath(nextPath);
    });

  if (redirectPath) return <Redirect href={redirectPath} />;
  return (
    <Screen
      title={t('posting.form.newTitle')}
      backHref="/organise"
      wide
      onBack={isDirty ? undefined : onBack}
      footer={
        <>
          <FormError control={form.control} />
          <Button variant="filled" label={t('posting.form.publish')} onPress={createSaveHandler('open')} />
        </>
      }
    >
      <TaskFormFields
        form={form}
        actions={
          <>
            <Button
              icon={Repeat}
              label={t('posting.form.publishAndRepeat')}
              onPress={createSaveHandler('open', `/organise/${id}/repeat`)}
            />
            <Button icon={Save} label={t('posting.form.saveDraft')} onPress={createSaveHandler('draft')} />
          </>
        }
      />
      <DiscardGuard hasChanges={isDirty} />
    </Screen>
  );
}
