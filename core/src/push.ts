/** The server names one of these in each push, and Android shows nothing unless the app has created it. */
export const ANDROID_CHANNEL_IDS = { audible: 'default', silent: 'silent' } as const;

/** The JSON body of a Web Push message, which the service worker displays. */
export interface WebPushPayload {
  title: string;
  body: string;
  lang: string;
  dir: 'ltr' | 'rtl';
  silent: boolean;
  /** A repeated message replaces the notification with the same tag. */
  tag?: string;
  data: { path: string };
}

/** What the service worker posts to an open page. */
export type PushEventMessage = { type: 'push-received' } | { type: 'push-tapped'; path: string };
