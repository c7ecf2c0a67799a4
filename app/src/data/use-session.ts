import { useObservable } from '../device/store';
import { useDataClient } from './data-client';

export function useSession() {
  const { session, synchronizeUser } = useDataClient();
  return {
    /** The signed-in user, available offline too. */
    user: useObservable(session.user),
    /** True while it is not yet known whether anyone is signed in. */
    isLoading: useObservable(session.isRestoring),
    /** Verifies a one-time code and starts the session. Rejects with an `ApiError`. */
    signIn: session.signIn,
    /** Takes effect at once, offline too, and clears the cache. */
    signOut: session.signOut,
    /** Stores the user that a profile update returned. */
    updateUser: session.updateUser,
    /** Fetches the user again. */
    refreshUser: synchronizeUser,
  };
}
