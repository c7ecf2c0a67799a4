import { ANDROID_CHANNEL_IDS } from '@volunteer/core/push';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import type { Push, PushPermission } from '../push';
import { createStore } from '../store';

function toPushPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

const setChannelNames: Push['setChannelNames'] = async (names) => {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_IDS.audible, {
    name: names.audible,
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_IDS.silent, {
    name: names.silent,
    importance: Notifications.AndroidImportance.LOW,
  });
};

const subscribe: Push['subscribe'] = ({ onReceive, onTap }) => {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Otherwise the same tap is reported again after the reload that a change of text direction needs.
    Notifications.clearLastNotificationResponse();
    const path = response.notification.request.content.data?.path;
    if (typeof path === 'string') onTap(path);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(handleResponse),
    Notifications.addNotificationReceivedListener(onReceive),
  ];
  return () => {
    for (const subscription of subscriptions) subscription.remove();
  };
};

export function createPhonePush(): Push {
  // Without a handler, a notification that arrives while the app is open is hidden.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  const permission = createStore<PushPermission | null>(null);
  async function refreshPermission(): Promise<void> {
    permission.set(toPushPermission(await Notifications.getPermissionsAsync()));
  }
  void refreshPermission();
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void refreshPermission();
  });

  return {
    channel: 'expo',
    permission,
    async requestPermission() {
      permission.set(toPushPermission(await Notifications.requestPermissionsAsync()));
    },
    openSettings: () => Linking.openSettings(),
    setChannelNames,
    async getRegistration() {
      const token = await Notifications.getExpoPushTokenAsync();
      return { channel: 'expo', address: token.data };
    },
    subscribe,
  };
}
