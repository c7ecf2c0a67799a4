import type { EditableTask } from '@volunteer/core/schemas/posting';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { SeriesScopeField } from '../../components/series-scope-field';
import { TaskSummary } from '../../components/task-summary';
import { useCancelPreview, useCancelTask, useDiscardDraft } from '../../data/posting';
import { useI18n } from '../../i18n/use-i18n';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { useGoBack } from '../../ui/screen-header';
import { QueryView } from '../../ui/states';
import { Text } from '../../ui/text';
import { AffectedPeople } from './affected-people';
import { EditableTaskLoader } from './editable-task-loader';
import { ResultScreen } from './result-screen';

/** Called before the task has loaded, so that the preview is requested in parallel with it. */
function useCancellationScope(taskId: string) {
  const [includeLater, setIncludeLater] = useState(false);
  return { includeLater, setIncludeLater, preview: useCancelPreview(taskId, includeLater) };
}

type CancellationScope = ReturnType<typeof useCancellationScope>;

/** Cancels a published task, or discards a draft. */
export function CancelTaskScreen() {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const scope = useCancellationScope(id);
  return (
    <EditableTaskLoader taskId={id} title={t('posting.cancel.title')}>
      {(task) => <CancelTask task={task} {...scope} />}
    </EditableTaskLoader>
  );
}

function CancelTask({
  task,
  includeLater,
  setIncludeLater,
  preview,
}: CancellationScope & { task: EditableTask }) {
  const { t } = useI18n();
  const router = useRouter();
  const taskPath = `/organise/${task.id}`;
  const goBack = useGoBack(taskPath);
  const cancel = useCancelTask(task.id);
  const discard = useDiscardDraft(task.id);
  const [isCancelled, setIsCancelled] = useState(false);
  const isDraft = task.status === 'draft';
  const count = includeLater ? task.laterCount + 1 : 1;

  async function cancelTask() {
    setIsCancelled((await cancel.run(includeLater)).ok);
  }

  async function discardDraft() {
    if ((await discard.run(includeLater)).ok) router.dismissTo('/organise');
  }

  if (isCancelled || task.status === 'cancelled') {
    return (
      <ResultScreen
        title={t('posting.cancel.doneTitle')}
        message={t('posting.cancel.done')}
        task={task}
        doneHref="/organise"
        affectsRecipient
      />
    );
  }
  return (
    <Screen
      title={t(isDraft ? 'posting.cancel.draftTitle' : 'posting.cancel.title')}
      subtitle={t(isDraft ? 'posting.cancel.draftWarning' : 'posting.cancel.warning')}
      backHref={taskPath}
      footer={
        <>
          <ErrorBanner error={cancel.error ?? discard.error} />
          <Button
            variant="danger"
            label={t(isDraft ? 'posting.cancel.confirmDraft' : 'posting.cancel.confirm', { count })}
            onPress={isDraft ? discardDraft : cancelTask}
          />
          <Button label={t('posting.cancel.keep')} onPress={goBack} />
        </>
      }
    >
      <TaskSummary task={task} />
      <SeriesScopeField laterCount={task.laterCount} includeLater={includeLater} onChange={setIncludeLater} />
      {!isDraft && <CancellationImpact preview={preview} />}
    </Screen>
  );
}

function CancellationImpact({ preview }: Pick<CancellationScope, 'preview'>) {
  const { t } = useI18n();
  return (
    <QueryView query={preview}>
      {(impact) =>
        impact.people.length === 0 ? (
          <Text>{t('posting.impact.nobody')}</Text>
        ) : (
          <AffectedPeople title={t('posting.cancel.people')} impact={impact} outcome="cancelled" />
        )
      }
    </QueryView>
  );
}
