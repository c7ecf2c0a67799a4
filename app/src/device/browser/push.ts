import type { PushEventMessage } from '@volunteer/core/push';
import type { Push, PushPermission } from '../push';
import { createStore } from '../store';

/** The build adds the manifest and the service worker together. Metro's own server has neither. */
function isSupported(): boolean {
  const hasApis = 'serviceWorker' in navigator && 'PushManager' in window && 'Notification' in window;
  return hasApis && document.querySelector('link[rel=manifest]') !== null;
}

function readPermission(): PushPermission {
  if (!isSupported()) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

async function getSubscription(applicationServerKey: string | null): Promise<PushSubscription> {
  const { pushManager } = await navigator.serviceWorker.ready;
  const options = { userVisibleOnly: true, applicationServerKey };
  try {
    return await pushManager.subscribe(options);
  } catch (error) {
    // InvalidStateError means that the existing subscription was made with another VAPID key.
    if (!(error instanceof DOMException && error.name === 'InvalidStateError')) throw error;
    await (await pushManager.getSubscription())?.unsubscribe();
    return pushManager.subscribe(options);
  }
}

const subscribe: Push['subscribe'] = ({ onReceive, onTap }) => {
  if (!isSupported()) return () => undefined;
  function handleMessage({ data }: MessageEvent<PushEventMessage>): void {
    if (data.type === 'push-received') onReceive();
    if (data.type === 'push-tapped') onTap(data.path);
  }
  navigator.serviceWorker.addEventListener('message', handleMessage);
  return () => navigator.serviceWorker.removeEventListener('message', handleMessage);
};

export function createBrowserPush(): Push {
  const permission = createStore(readPermission());
  const refreshPermission = () => permission.set(readPermission());
  window.addEventListener('focus', refreshPermission);

  return {
    channel: 'web',
    permission,
    requestPermission: () => Notification.requestPermission().then(refreshPermission),
    openSettings: null,
    setChannelNames: () => Promise.resolve(),
    async getRegistration({ vapidPublicKey }) {
      const subscription = await getSubscription(vapidPublicKey);
      const { p256dh = '', auth = '' } = subscription.toJSON().keys ?? {};
      return { channel: 'web', address: subscription.endpoint, keys: { p256dh, auth } };
    },
    subscribe,
  };
}
