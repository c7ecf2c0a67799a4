import { getDirection } from '@volunteer/core/locales';
import type { Device, KeyValueStorage, Pickers, Unsubscribe } from '../device';
import { createAnnouncer } from './announcer';
import { printHtml, saveFile, shareText } from './documents';
import { BrowserMap } from './map';
import { createBrowserPush } from './push';
import { focusScreen } from './screen-focus';
import { observeTextScale } from './text-scale';

function subscribeToEvents(target: EventTarget, types: string[], listener: EventListener): Unsubscribe {
  for (const type of types) target.addEventListener(type, listener);
  return () => {
    for (const type of types) target.removeEventListener(type, listener);
  };
}

const storage: KeyValueStorage = {
  get: (key) => localStorage.getItem(key),
  set: (key, value) => localStorage.setItem(key, value),
  remove: (key) => localStorage.removeItem(key),
  subscribe(listener) {
    const handleStorage = ({ key }: StorageEvent) => {
      if (key !== null) listener(key);
    };
    window.addEventListener('storage', handleStorage);
    return () => window.removeEventListener('storage', handleStorage);
  },
};

function openUrl(url: string): Promise<void> {
  // Other schemes launch an application, and would leave a new tab empty.
  window.open(url, url.startsWith('http') ? '_blank' : '_self', 'noreferrer');
  return Promise.resolve();
}

export function createBrowserDevice({ DayPicker, TimePicker }: Pickers): Device {
  return {
    serverUrl: location.origin,
    fetch: (url, init) => fetch(url, init),
    storage,
    secrets: null,
    hasNetwork: {
      get: () => navigator.onLine,
      subscribe: (listener) => subscribeToEvents(window, ['online', 'offline'], listener),
    },
    isForeground: {
      get: () => document.visibilityState === 'visible',
      subscribe: (listener) => subscribeToEvents(document, ['visibilitychange'], listener),
    },
    languageCodes: navigator.languages.map((tag) => tag.replace(/-.*/, '')),
    applyLocale(locale) {
      document.documentElement.lang = locale;
      document.documentElement.dir = getDirection(locale);
    },
    setTitle(title) {
      document.title = title;
    },
    textScale: observeTextScale(),
    hasOnScreenKeyboard: matchMedia('(pointer: coarse)').matches,
    // Under a card, the covered screen gets `display: none`, so going back would lay all of it out again.
    stackPresentation: 'transparentModal',
    focusScreen,
    announce: createAnnouncer(),
    blockUnload: () => subscribeToEvents(window, ['beforeunload'], (event) => event.preventDefault()),
    interceptBackButton: () => () => undefined,
    push: createBrowserPush(),
    Map: BrowserMap,
    DayPicker,
    TimePicker,
    shareText,
    copyText: (text) => navigator.clipboard.writeText(text),
    saveFile,
    printHtml,
    openInMaps: (address) =>
      openUrl(`https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(address)}`),
    dialPhone: (phoneNumber) => openUrl(`tel:${phoneNumber.replaceAll(' ', '')}`),
    openUrl,
    openFileUrl(url) {
      location.assign(url);
      return Promise.resolve();
    },
  };
}
