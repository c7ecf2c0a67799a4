import type { ANDROID_CHANNEL_IDS } from '@volunteer/core/push';
import type { PushConfig, PushRegistration } from '@volunteer/core/schemas/delivery';

/** 'undetermined' can still be asked for. 'denied' can be changed only in the system's or browser's settings. */
export type PushPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

interface PushListener {
  onReceive: () => void;
  /** `path` is the screen that the tapped notification opens. */
  onTap: (path: string) => void;
}

export interface Push {
  channel: PushRegistration['channel'];
  /** Null until the system has answered. */
  permission: { get: () => PushPermission | null; subscribe: (listener: () => void) => () => void };
  requestPermission: () => Promise<void>;
  /** Null in a browser, which cannot open its own settings. */
  openSettings: (() => Promise<void>) | null;
  /** Creates or renames the notification channels that Android lists in its settings. */
  setChannelNames: (names: Record<keyof typeof ANDROID_CHANNEL_IDS, string>) => Promise<void>;
  /** Needs permission and a connection. */
  getRegistration: (config: PushConfig) => Promise<PushRegistration>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribe: (listener: PushListener) => () => void;
}
