import type { Me } from '@volunteer/core/schemas/account';
import type { Cache, State } from 'swr';
import type { KeyValueStorage, Observable } from '../device/device';
import { createPersistedStore } from '../device/store';
import { ApiError } from './api-error';
import { mapTasks, removeExpiredFields, removePrivateFields, type TaskUpdate } from './cached-tasks';
import type { Clock } from './clock';
import { parseQueryKey, type QueryPath } from './query-key';

/** Increment when screens can no longer render the responses that an earlier release stored. */
const FORMAT_VERSION = 1;

const MAX_PAGE_COUNT = 2;

/**
 * The paths that are persisted, which are a volunteer's own screens only. Each number limits the entries
 * with parameters, so that filtering a list never evicts the unfiltered one.
 */
const ENTRY_LIMITS: Partial<Record<QueryPath, number>> = {
  '/api/tasks': 3,
  '/api/tasks/{id}': 40,
  '/api/me/tasks': 1,
  '/api/me/dates': 1,
  '/api/me/notices': 1,
  '/api/me/notices/unread': 1,
  '/api/safeguarding/contacts': 1,
};

interface PersistedEntry {
  version: number;
  key: string;
  data: unknown;
}

function hasParams(key: string): boolean {
  const { path, query } = parseQueryKey(key).params;
  return Object.values({ ...path, ...query }).some(Boolean);
}

function hasSignup({ data }: PersistedEntry): boolean {
  return typeof data === 'object' && data !== null && 'mySignup' in data && data.mySignup !== null;
}

/** Evicts the oldest entries of `path` over its limit. Browsed tasks never displace joined ones. */
function evictEntries(entries: PersistedEntry[], addedEntry: PersistedEntry, path: QueryPath) {
  const evicted = entries
    .filter((entry) => parseQueryKey(entry.key).path === path && hasParams(entry.key))
    .filter((entry) => hasSignup(entry) === hasSignup(addedEntry))
    .slice(ENTRY_LIMITS[path]);
  return entries.filter((entry) => !evicted.includes(entry));
}

const removeUnboundedFields: TaskUpdate = (task) =>
  task.privateExpiresAt && !task.canManage ? task : removePrivateFields(task);

/** SWR keeps the last data after an error, but a response such as 403 or 404 invalidates it. */
function getValidData(state: State<unknown>): unknown {
  return state.error instanceof ApiError && !state.error.isTransient ? undefined : state.data;
}

/** An SWR cache that writes the signed-in user's own screens through to `storage`, newest first. */
export function createPersistedCache(storage: KeyValueStorage, user: Observable<Me | null>, clock: Clock) {
  const entries = createPersistedStore<PersistedEntry[]>(storage, 'query-cache', []);

  function removeForeignEntries(): void {
    entries.update((current) =>
      current.filter(
        ({ version, key }) => version === FORMAT_VERSION && parseQueryKey(key).userId === user.get()?.id,
      ),
    );
  }

  function updatePersistedTasks(update: TaskUpdate): void {
    const hasChanges = mapTasks(entries.get(), update) !== entries.get();
    if (hasChanges) entries.update((current) => mapTasks(current, update) as PersistedEntry[]);
  }

  function persistEntry(key: string, data: unknown): void {
    const { userId, path } = parseQueryKey(key);
    if (!(path in ENTRY_LIMITS) || userId !== user.get()?.id) return;
    // The notices of organisers and coordinators are about other people.
    if (path === '/api/me/notices' && user.get()?.role !== 'volunteer') return;
    const boundedData = Array.isArray(data) ? data.slice(0, MAX_PAGE_COUNT) : data;
    const entry = { version: FORMAT_VERSION, key, data: mapTasks(boundedData, removeUnboundedFields) };
    const isManagerView = (data as { canManage?: boolean } | undefined)?.canManage && !hasSignup(entry);
    entries.update((current) => {
      const others = current.filter((other) => other.key !== key);
      return data === undefined || isManagerView ? others : evictEntries([entry, ...others], entry, path);
    });
  }

  user.subscribe(removeForeignEntries);
  removeForeignEntries();
  updatePersistedTasks((task) => removeExpiredFields(task, clock.getNow()));

  const states = new Map<string, State<unknown>>(entries.get().map(({ key, data }) => [key, { data }]));
  const cache: Cache<unknown> = {
    keys: () => states.keys(),
    get: (key) => states.get(key),
    delete: (key) => void states.delete(key),
    set(key, state) {
      const previousData = states.get(key)?.data;
      const data = getValidData(state);
      states.set(key, { ...state, data });
      if (data !== previousData) persistEntry(key, data);
    },
  };

  return { cache, updatePersistedTasks };
}
