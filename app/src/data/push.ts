import type { PushPermission } from '../device/push';
import { useObservable } from '../device/store';
import { useDevice } from '../device/use-device';
import { useApiQuery } from './use-api-query';
import { useSession } from './use-session';

const PERMISSION_REQUESTED_KEY = 'push-permission-requested';

/** 'unconfigured' means that the server has no settings for this device's channel. */
export type PushStatus = PushPermission | 'unconfigured';

export function usePushConfig() {
  const { user } = useSession();
  return useApiQuery('/api/push-config', user && {}, { revalidateIfStale: false }).data;
}

/** Null until both the device and the server have answered. */
export function usePushStatus(): PushStatus | null {
  const { push } = useDevice();
  const permission = useObservable(push.permission);
  const config = usePushConfig();
  if (!config) return null;
  return config.channels[push.channel] ? permission : 'unconfigured';
}

/** Returns the function to call after a signup. It shows the system's prompt the first time only. */
export function useRequestPushPermissionOnce(): () => void {
  const { push, storage } = useDevice();
  const status = usePushStatus();
  return () => {
    if (status !== 'undetermined' || storage.get(PERMISSION_REQUESTED_KEY)) return;
    storage.set(PERMISSION_REQUESTED_KEY, 'true');
    void push.requestPermission();
  };
}
