import type { ErrorCode, ErrorParams } from '@volunteer/core/errors';
import type { Task } from '@volunteer/core/schemas/tasks';
import type { Instant } from '@volunteer/core/time/instant';
import type { KeyValueStorage, Observable } from '../device/device';
import { createPersistedStore, createStore } from '../device/store';
import type { Api } from './api';
import { toApiError } from './api-error';
import type { Clock } from './clock';
import { deduplicateCalls } from './deduplicate-calls';

export interface CheckIn {
  action: 'start' | 'finish';
  signupId: string;
  taskId: string;
}

/** Holds only ids and a time, because the queue outlives a sign-out. */
export interface QueuedCheckIn extends CheckIn {
  userId: string;
  at: Instant;
  /** Set once the server has rejected it. The entry then stays until the user dismisses it. */
  rejection?: { status: number; code: ErrorCode; params?: ErrorParams };
}

interface QueueDependencies {
  api: Api;
  clock: Clock;
  storage: KeyValueStorage;
  user: Observable<{ id: string } | null>;
  isOnline: Observable<boolean>;
  isForeground: Observable<boolean>;
}

export function isSameCheckIn(left: CheckIn, right: CheckIn | null): boolean {
  return left.signupId === right?.signupId && left.action === right.action;
}

export function createCheckInQueue({ api, clock, storage, user, isOnline, isForeground }: QueueDependencies) {
  const entries = createPersistedStore<QueuedCheckIn[]>(storage, 'check-in-queue', []);
  /** The entry that is being sent at the moment it was made. The server's clock times that one. */
  const immediateEntry = createStore<CheckIn | null>(null);
  /** The server's response to the last accepted entry. */
  const acceptedTask = createStore<Task | undefined>(undefined);

  const findNextEntry = () =>
    entries.get().find((entry) => entry.userId === user.get()?.id && !entry.rejection);
  const findEntry = (checkIn: CheckIn) => entries.get().find((entry) => isSameCheckIn(entry, checkIn));

  function remove(checkIn: CheckIn): void {
    entries.update((current) => current.filter((entry) => !isSameCheckIn(entry, checkIn)));
  }

  async function postCheckIn({ action, signupId }: CheckIn, body: { at?: Instant }, signal?: AbortSignal) {
    const params = { path: { id: signupId } };
    return (await api.POST(`/api/signups/{id}/${action}`, { params, body, signal })).data;
  }

  /**
   * A phone suspends the requests and timeouts of a backgrounded app, so an immediate entry could reach the
   * server hours late. Leaving the foreground therefore aborts it, and it is sent again with its own time.
   */
  async function sendEntry(entry: QueuedCheckIn): Promise<Task | undefined> {
    if (isSameCheckIn(entry, immediateEntry.get())) {
      const request = new AbortController();
      const unsubscribe = isForeground.subscribe(() => request.abort());
      try {
        return await postCheckIn(entry, {}, request.signal);
      } catch (error) {
        if (!request.signal.aborted) throw error;
        immediateEntry.set(null);
      } finally {
        unsubscribe();
      }
    }
    return postCheckIn(entry, { at: entry.at });
  }

  /** Sends the signed-in user's entries in order, and stops at the first that must be retried. */
  const flush = deduplicateCalls(async () => {
    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      try {
        const task = await sendEntry(entry);
        if (user.get()?.id === entry.userId) acceptedTask.set(task);
        remove(entry);
      } catch (error) {
        const { isTransient, status, code, params } = toApiError(error);
        if (isTransient || status === 401) return;
        const rejected = { ...entry, rejection: { status, code, params } };
        entries.update((current) =>
          current.map((other) => (isSameCheckIn(other, rejected) ? rejected : other)),
        );
      }
    }
  });

  /** Saves `checkIn` before sending it. Resolves with the server's rejection, if that is immediate. */
  async function enqueue(checkIn: CheckIn): Promise<QueuedCheckIn['rejection']> {
    const userId = user.get()?.id;
    if (!userId) return { status: 401, code: 'session_changed' };
    const existingEntry = findEntry(checkIn);
    // A repeated tap keeps the time of the first.
    if (existingEntry && !existingEntry.rejection) return undefined;
    if (existingEntry) remove(existingEntry);

    const isImmediate = isOnline.get() && !findNextEntry();
    if (isImmediate) immediateEntry.set(checkIn);
    const { action, signupId, taskId } = checkIn;
    entries.update((current) => [...current, { action, signupId, taskId, userId, at: clock.getNow() }]);
    const flushing = flush();
    if (!isImmediate) return undefined;

    await flushing;
    // The user has left the app, so a rejection stays in the queue until they have seen it.
    if (!immediateEntry.get()) return undefined;
    const rejection = findEntry(checkIn)?.rejection;
    if (rejection) remove(checkIn);
    immediateEntry.set(null);
    return rejection;
  }

  return { entries, immediateEntry, acceptedTask, enqueue, flush, remove };
}
