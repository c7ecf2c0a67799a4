import type { CodeChannel } from '@volunteer/core/accounts/codes';
import type { ProfileUpdate } from '@volunteer/core/schemas/account';
import type { CodeAttempt } from '@volunteer/core/schemas/auth';
import { useApiMutation } from './use-api-mutation';
import { useSession } from './use-session';

export function useUpdateProfile() {
  return useApiMutation((api, body: ProfileUpdate) => api.PATCH('/api/me', { body }), {
    onSuccess: useSession().updateUser,
  });
}

export function useVerifyContact(onSaved: () => void) {
  const { updateUser } = useSession();
  return useApiMutation((api, body: CodeAttempt) => api.POST('/api/me/contacts/verify', { body }), {
    onSuccess(user) {
      updateUser(user);
      onSaved();
    },
    revalidate: false,
  });
}

export function useRemoveContact() {
  return useApiMutation(
    (api, channel: CodeChannel) =>
      api.DELETE('/api/me/contacts/{channel}', { params: { path: { channel } } }),
    { onSuccess: useSession().updateUser, revalidate: false },
  );
}

export function useEndOtherSessions() {
  return useApiMutation((api) => api.POST('/api/me/sessions/end-others', { body: {} }));
}

export function useDeleteAccount(onDeleted: () => void) {
  const { signOut } = useSession();
  return useApiMutation((api, successorId?: string) => api.DELETE('/api/me', { body: { successorId } }), {
    onSuccess() {
      onDeleted();
      void signOut();
    },
    revalidate: false,
  });
}
