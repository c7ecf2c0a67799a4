import type { CopyRequest, OrganiserTaskQuery, TaskEdit, TaskInput } from '@volunteer/core/schemas/posting';
import { useApiList } from './use-api-list';
import { useApiMutation } from './use-api-mutation';
import { useApiQuery } from './use-api-query';

export function useOrganiserTasks({ view, everyone = false }: OrganiserTaskQuery) {
  return useApiList('/api/organise/tasks', { query: { view, everyone: String(everyone) } });
}

export function useRecentVenues() {
  return useApiQuery('/api/organise/venues', {});
}

export function useEditableTask(id: string) {
  return useApiQuery('/api/tasks/{id}/editable', { path: { id } });
}

export function useCreateTask() {
  return useApiMutation((api, body: TaskInput) => api.POST('/api/tasks', { body }));
}

export function usePreviewEdit(id: string) {
  return useApiMutation((api, body: TaskEdit) =>
    api.POST('/api/tasks/{id}/edit-preview', { params: { path: { id } }, body }),
  );
}

export function useEditTask(id: string) {
  return useApiMutation((api, body: TaskEdit) =>
    api.PATCH('/api/tasks/{id}', { params: { path: { id } }, body }),
  );
}

export function useCopyTask(id: string) {
  return useApiMutation((api, body: CopyRequest) =>
    api.POST('/api/tasks/{id}/copies', { params: { path: { id } }, body }),
  );
}

export function useCancelPreview(id: string, includeLater: boolean) {
  return useApiQuery('/api/tasks/{id}/cancel-preview', {
    path: { id },
    query: { includeLater: String(includeLater) },
  });
}

export function useCancelTask(id: string) {
  return useApiMutation((api, includeLater: boolean) =>
    api.POST('/api/tasks/{id}/cancel', { params: { path: { id } }, body: { includeLater } }),
  );
}

export function useDiscardDraft(id: string) {
  return useApiMutation((api, includeLater: boolean) =>
    api.DELETE('/api/tasks/{id}', {
      params: { path: { id }, query: { includeLater: String(includeLater) } },
    }),
  );
}
