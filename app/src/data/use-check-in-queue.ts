import type { MyTask } from '@volunteer/core/schemas/tasks';
import { useObservable } from '../device/store';
import { ApiError } from './api-error';
import { isSameCheckIn, type CheckIn, type QueuedCheckIn } from './check-in-queue';
import { useDataClient } from './data-client';

type Signup = MyTask['mySignup'];
type QueuedSignup = Signup & { isQueued: boolean };

/** Predicts the server's result. As on the server, an entry never revives a cancelled signup. */
function applyEntry(signup: QueuedSignup, { action, at }: QueuedCheckIn): QueuedSignup {
  if (action === 'start' && (signup.status === 'confirmed' || signup.status === 'no_show')) {
    return { ...signup, status: 'started', startedAt: at, isQueued: true };
  }
  if (action === 'finish' && (signup.status === 'started' || signup.finishEstimated)) {
    return { ...signup, status: 'finished', finishedAt: at, finishEstimated: false, isQueued: true };
  }
  return signup;
}

export function useCheckInQueue() {
  const { checkInQueue, session } = useDataClient();
  const userId = useObservable(session.user)?.id;
  const immediateEntry = useObservable(checkInQueue.immediateEntry);
  const entries = useObservable(checkInQueue.entries).filter(
    (entry) => entry.userId === userId && !isSameCheckIn(entry, immediateEntry),
  );

  return {
    /** Succeeds once `checkIn` is sent, or saved to be sent later. */
    enqueue: async (
      checkIn: CheckIn,
    ): Promise<{ ok: true; isQueued: boolean } | { ok: false; error: ApiError }> => {
      const rejection = await checkInQueue.enqueue(checkIn);
      if (rejection) return { ok: false, error: new ApiError(rejection) };
      return {
        ok: true,
        isQueued: checkInQueue.entries.get().some((entry) => isSameCheckIn(entry, checkIn)),
      };
    },
    /** Returns `signup` as it will be once its queued entries are sent. */
    applyQueue: (signup: Signup): QueuedSignup =>
      entries
        .filter((entry) => entry.signupId === signup.id && !entry.rejection)
        .reduce(applyEntry, { ...signup, isQueued: false }),
    rejectedCheckIns: entries.flatMap(({ rejection, ...entry }) =>
      rejection ? [{ ...entry, rejection }] : [],
    ),
    dismiss: checkInQueue.remove,
  };
}
