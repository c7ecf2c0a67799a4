import type { Locale } from '@volunteer/core/locales';
import { createContext, use } from 'react';
import type { Device } from '../device/device';
import { createApi } from './api';
import { ApiError } from './api-error';
import { createCheckInQueue } from './check-in-queue';
import { createClock } from './clock';
import { createLocalePreference } from './locale-preference';
import { createPersistedCache } from './persisted-cache';
import { createSession } from './session';
import { createTransport } from './transport';

export type DataClient = ReturnType<typeof createDataClient>;

/** Connects the parts of the data layer. It lives as long as the app. */
export function createDataClient(device: Device) {
  const clock = createClock(device.storage);
  const localePreference = createLocalePreference(device);
  const { locale } = localePreference;
  const transport = createTransport(device, clock, locale);
  const session = createSession(device, transport);
  const api = createApi(device.serverUrl, session.sendRequest);
  const { isOnline } = transport;
  const persistedCache = createPersistedCache(device.storage, session.user, clock);
  const checkInQueue = createCheckInQueue({
    api,
    clock,
    isOnline,
    isForeground: device.isForeground,
    storage: device.storage,
    user: session.user,
  });

  session.user.subscribe(() => {
    const user = session.user.get();
    if (user) localePreference.mergeAccountLocale(user.locale);
  });

  /** Fetches the user, first saving a newly selected locale. After a failure the stored user stays in use. */
  async function synchronizeUser(): Promise<void> {
    if (!session.user.get()) return;
    try {
      const { data } = localePreference.isUnsaved.get()
        ? await api.PATCH('/api/me', { body: { locale: locale.get() } })
        : await api.GET('/api/me');
      if (data) session.updateUser(data);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    }
  }

  function selectLocale(selectedLocale: Locale): void {
    localePreference.selectLocale(selectedLocale);
    void synchronizeUser();
  }

  /** Sends whatever was done offline. Makes no request if there is nothing to send. */
  function sendPendingWrites(): void {
    void session.revokeIfNeeded();
    void checkInQueue.flush();
    if (localePreference.isUnsaved.get()) void synchronizeUser();
  }

  function synchronize(): void {
    sendPendingWrites();
    if (!localePreference.isUnsaved.get()) void synchronizeUser();
  }

  return {
    api,
    checkInQueue,
    clock,
    isOnline,
    locale,
    persistedCache,
    session,
    selectLocale,
    sendPendingWrites,
    synchronize,
    synchronizeUser,
  };
}

export const DataClientContext = createContext<DataClient | null>(null);

export function useDataClient(): DataClient {
  const client = use(DataClientContext);
  if (!client) throw new Error('useDataClient requires a DataProvider ancestor');
  return client;
}
