import type { EditableTask } from '@volunteer/core/schemas/posting';
import type { ReactNode } from 'react';
import { useEditableTask } from '../../data/posting';
import { Screen } from '../../ui/screen';
import { ErrorState, LoadingState } from '../../ui/states';

interface EditableTaskLoaderProps {
  taskId: string;
  /** The title of the screen while the task is loading or has failed to load. */
  title: string;
  children: (task: EditableTask) => ReactNode;
}

export function EditableTaskLoader({ taskId, title, children }: EditableTaskLoaderProps) {
  const { data, error, refresh } = useEditableTask(taskId);
  if (data) return children(data);
  return (
    <Screen title={title} backHref="/organise">
      {error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />}
    </Screen>
  );
}
