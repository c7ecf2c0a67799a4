import type { EditableTask, Impact, TaskEdit, TaskFields } from '@volunteer/core/schemas/posting';
import { isSameInstant } from '@volunteer/core/time/instant';
import { useLocalSearchParams } from 'expo-router';
import Save from 'lucide-react-native/icons/save';
import { useState } from 'react';
import { SeriesScopeField } from '../../components/series-scope-field';
import { TaskSummary } from '../../components/task-summary';
import { useEditTask, usePreviewEdit } from '../../data/posting';
import { useI18n } from '../../i18n/use-i18n';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { DiscardGuard } from '../../ui/discard-guard';
import { FormError } from '../../ui/form/form-error';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { throwIfFailed, useAction } from '../../ui/use-action';
import { AffectedPeople } from './affected-people';
import { EditableTaskLoader } from './editable-task-loader';
import { toFormValues } from './form/form-values';
import { TaskFormFields } from './form/task-form-fields';
import { useTaskForm } from './form/use-task-form';
import { ResultScreen } from './result-screen';

type CompleteEdit = TaskEdit & TaskFields;

interface Review {
  edit: CompleteEdit;
  impact: Impact;
}

export function EditTaskScreen() {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditableTaskLoader taskId={id} title={t('posting.form.editTitle')}>
      {(task) => <EditTaskForm task={task} />}
    </EditableTaskLoader>
  );
}

function EditTaskForm({ task }: { task: EditableTask }) {
  const { t } = useI18n();
  const { id, version } = task;
  const form = useTaskForm({ initialValues: toFormValues(task), stored: task, version });
  const preview = usePreviewEdit(id);
  const save = useEditTask(id);
  const [includeLater, setIncludeLater] = useState(false);
  const [review, setReview] = useState<Review | null>(null);
  const [savedEdit, setSavedEdit] = useState<CompleteEdit | null>(null);
  const isDraft = task.status === 'draft';
  const [publishedStartsAt] = useState(isDraft ? null : task.startsAt);

  async function saveEdit(edit: CompleteEdit) {
    throwIfFailed(await save.run(edit));
    setSavedEdit(edit);
  }

  const createSaveHandler = (status: TaskEdit['status']) =>
    form.createSubmitHandler(async (fields) => {
      const edit = { ...fields, version, status, includeLater };
      const result = await preview.run(edit);
      if (!result.ok) throw result.error;
      const impact = result.data;
      if (impact.people.length > 0 || impact.taskCount > 1) setReview({ edit, impact });
      else await saveEdit(edit);
    });

  if (savedEdit) {
    const message = t(savedEdit.status === 'draft' ? 'posting.form.draftSaved' : 'posting.form.changesSaved');
    return (
      <ResultScreen
        title={t('common.saved')}
        message={message}
        task={savedEdit}
        doneHref={`/organise/${id}`}
        affectsRecipient={publishedStartsAt !== null && !isSameInstant(publishedStartsAt, savedEdit.startsAt)}
      />
    );
  }
  if (review?.edit.version === version) {
    return <ReviewStep {...review} onBack={() => setReview(null)} onConfirm={() => saveEdit(review.edit)} />;
  }
  return (
    <Screen
      title={t('posting.form.editTitle')}
      backHref={`/organise/${id}`}
      wide
      footer={
        <>
          <FormError control={form.control} />
          <Button
            variant="filled"
            label={t(isDraft ? 'posting.form.publish' : 'posting.form.saveChanges')}
            onPress={createSaveHandler('open')}
          />
        </>
      }
    >
      <SeriesScopeField
        laterCount={task.laterCount}
        laterHint={t('posting.scope.editHint')}
        includeLater={includeLater}
        onChange={setIncludeLater}
      />
      <TaskFormFields
        form={form}
        actions={
          isDraft && (
            <Button icon={Save} label={t('posting.form.saveDraft')} onPress={createSaveHandler('draft')} />
          )
        }
      />
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </Screen>
  );
}

function ReviewStep({
  edit,
  impact,
  onBack,
  onConfirm,
}: Review & { onBack: () => void; onConfirm: () => unknown }) {
  const { t } = useI18n();
  const confirm = useAction(onConfirm);
  return (
    <Screen
      title={t('posting.impact.title')}
      onBack={onBack}
      footer={
        <>
          <ErrorBanner error={confirm.error} />
          <Button variant="filled" label={t('posting.impact.confirm')} onPress={confirm.run} />
          {/* Last, so that the second press of a double tap on "Save changes" does not confirm. */}
          <Button label={t('common.goBack')} onPress={onBack} />
        </>
      }
    >
      <TaskSummary task={edit} />
      {impact.taskCount > 1 && (
        <Banner message={t('posting.impact.taskCount', { count: impact.taskCount })} />
      )}
      {impact.people.length === 0 && <Text>{t('posting.impact.nobody')}</Text>}
      {(['cancelled', 'notified'] as const).map((outcome) => (
        <AffectedPeople
          key={outcome}
          title={t(`posting.impact.${outcome}.title`)}
          hint={t(`posting.impact.${outcome}.hint`)}
          impact={impact}
          outcome={outcome}
        />
      ))}
      <DiscardGuard hasChanges />
    </Screen>
  );
}
