import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useObservable } from '../device/store';
import { useDevice } from '../device/use-device';
import { useI18n } from '../i18n/use-i18n';
import { useDataClient } from './data-client';
import { useNoticePolling } from './notices';
import { usePushConfig, usePushStatus } from './push';
import { useIsOnline } from './use-is-online';
import { useQueryCache } from './use-query-cache';
import { useSession } from './use-session';

const DEVICE_REGISTERED_KEY = 'push-device-registered';

/** Registers the device once per launch and sign-in, and unregisters it if permission is withdrawn. */
function useDeviceRegistration(): void {
  const { api } = useDataClient();
  const { push, storage, isForeground: foregroundState } = useDevice();
  const userId = useSession().user?.id;
  const config = usePushConfig();
  const status = usePushStatus();
  const isOnline = useIsOnline();
  const isForeground = useObservable(foregroundState);
  const registeredUserId = useRef<string>(undefined);

  useEffect(() => {
    async function synchronizeDevice(): Promise<void> {
      if (status !== 'granted') registeredUserId.current = undefined;
      if (!config || !status || !isOnline || !isForeground) return;

      if (status === 'granted' && registeredUserId.current !== userId) {
        storage.set(DEVICE_REGISTERED_KEY, 'true');
        await api.PUT('/api/me/push-device', { body: await push.getRegistration(config) });
        registeredUserId.current = userId;
      } else if (status !== 'granted' && storage.get(DEVICE_REGISTERED_KEY)) {
        await api.DELETE('/api/me/push-device');
        storage.remove(DEVICE_REGISTERED_KEY);
      }
    }
    // A failure is retried on the next reconnection or return to the app. Notices go by e-mail meanwhile.
    synchronizeDevice().catch(() => undefined);
  }, [api, push, storage, userId, config, status, isOnline, isForeground]);
}

function useAndroidChannels(): void {
  const { push } = useDevice();
  const { t } = useI18n();
  useEffect(() => {
    void push.setChannelNames({
      audible: t('notifications.androidChannels.audible'),
      silent: t('notifications.androidChannels.silent'),
    });
  }, [push, t]);
}

function usePushEvents(): void {
  const { push } = useDevice();
  const { revalidateQueries } = useQueryCache();
  const { refreshUser } = useSession();
  useEffect(
    () =>
      push.subscribe({
        onReceive: () => void Promise.all([revalidateQueries(), refreshUser()]),
        onTap(path) {
          // Anyone who learns a push token may be able to send to it, so only a path inside the app is opened.
          if (/^\/([a-z]|$)/.test(path)) router.push(path);
        },
      }),
    [push, revalidateQueries, refreshUser],
  );
}

/** Keeps push and the unread count current for the signed-in user. Mount it once, inside the router. */
export function PushSynchronizer(): null {
  useAndroidChannels();
  useDeviceRegistration();
  usePushEvents();
  useNoticePolling();
  return null;
}
