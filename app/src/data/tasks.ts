import type { Feedback, JoinRequest } from '@volunteer/core/schemas/signups';
import type { Task, TaskFilter } from '@volunteer/core/schemas/tasks';
import { useRequestPushPermissionOnce } from './push';
import { useApiList } from './use-api-list';
import { useApiMutation } from './use-api-mutation';
import { useApiQuery } from './use-api-query';
import { useQueryCache } from './use-query-cache';

type Pledge = NonNullable<JoinRequest['pledges']>[number];

function toQuery({ fitsAvailability, widen, ...filter }: TaskFilter) {
  return {
    ...filter,
    fitsAvailability: fitsAvailability ? 'true' : undefined,
    widen: widen ? 'true' : undefined,
  };
}

/** Pass null as `filter` to skip the request. */
export function useTaskList(filter: TaskFilter | null) {
  return useApiList('/api/tasks', filter && { query: toQuery(filter) });
}

export function useTaskLocations(filter: TaskFilter) {
  return useApiQuery('/api/tasks/locations', { query: toQuery(filter) }, { keepPreviousData: true });
}

export function useTask(id: string) {
  return useApiQuery('/api/tasks/{id}', { path: { id } });
}

export function useMyTasks() {
  return useApiList('/api/me/tasks', {});
}

export function useMyDates() {
  return useApiList('/api/me/dates', {});
}

/** The mutations below respond with the updated task, so the screen changes without a second request. */
function useStoreTask() {
  const { setQueryData } = useQueryCache();
  return (task: Task) => setQueryData('/api/tasks/{id}', { path: { id: task.id } }, task);
}

/** The first signup or pledge is when reminders become useful, so that is when permission is requested. */
function useCommitmentHandler() {
  const storeTask = useStoreTask();
  const requestPushPermissionOnce = useRequestPushPermissionOnce();
  return (task: Task) => {
    storeTask(task);
    requestPushPermissionOnce();
  };
}

export function useJoinTask(id: string) {
  return useApiMutation(
    (api, body: JoinRequest) => api.POST('/api/tasks/{id}/signups', { params: { path: { id } }, body }),
    { onSuccess: useCommitmentHandler() },
  );
}

export function useSetPledge(id: string) {
  return useApiMutation(
    (api, { itemId, quantity }: Pledge) =>
      api.PUT('/api/tasks/{id}/pledges/{itemId}', { params: { path: { id, itemId } }, body: { quantity } }),
    { onSuccess: useCommitmentHandler() },
  );
}

export function useCancelSignup(id: string) {
  return useApiMutation(
    (api, body: { keepPledges: boolean }) =>
      api.POST('/api/signups/{id}/cancel', { params: { path: { id } }, body }),
    { onSuccess: useStoreTask() },
  );
}

export function useSubmitFeedback(id: string) {
  return useApiMutation(
    (api, body: Feedback) => api.POST('/api/signups/{id}/feedback', { params: { path: { id } }, body }),
    { onSuccess: useStoreTask() },
  );
}
