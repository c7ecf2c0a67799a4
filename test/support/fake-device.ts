import { createStore } from '../../app/src/device/store';

function createFakeStorage() {
  const values = new Map();
  return {
    values,
    get: (key) => values.get(key) ?? null,
    set: (key, value) => values.set(key, value),
    remove: (key) => values.delete(key),
    subscribe: () => () => undefined,
  };
}

function createFakePush() {
  const permission = createStore('undetermined');
  return {
    channel: 'expo',
    permission,
    requestPermission: async () => permission.set('granted'),
    openSettings: async () => undefined,
    setChannelNames: async () => undefined,
    getRegistration: async () => ({ channel: 'expo', address: 'ExponentPushToken[test]' }),
    subscribe: () => () => undefined,
  };
}

/**
 * A phone with in-memory storage that reaches the server at `serverUrl` while `hasNetwork` is true.
 * `requests` records each request that left it, as "METHOD /path", and `announcements` each spoken message.
 */
export function createFakeDevice(serverUrl, fetchFromNetwork = fetch) {
  const hasNetwork = createStore(true);
  const requests = [];
  const announcements = [];
  return {
    serverUrl,
    requests,
    announcements,
    async fetch(url, init) {
      if (!hasNetwork.get()) throw new TypeError('Network request failed');
      requests.push(`${init.method} ${url.slice(serverUrl.length)}`);
      return fetchFromNetwork(url, init);
    },
    storage: createFakeStorage(),
    secrets: createFakeStorage(),
    hasNetwork,
    isForeground: createStore(true),
    push: createFakePush(),
    languageCodes: ['en'],
    applyLocale: () => undefined,
    setTitle: () => undefined,
    textScale: createStore(1),
    focusScreen: () => () => undefined,
    announce: (message) => announcements.push(message),
    blockUnload: () => () => undefined,
    interceptBackButton: () => () => undefined,
  };
}

/** Everything that the app has stored on `device` outside the keychain, as one string. */
export function dumpStorage(device) {
  return [...device.storage.values.values()].join('\n');
}
