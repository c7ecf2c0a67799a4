import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AccessibilityInfo, AppState, BackHandler, Linking, Platform, Share } from 'react-native';
import type { Device, Observable } from '../device';
import { createStore } from '../store';
import { deleteSavedFiles, printHtml, saveFile } from './documents';
import { PhoneMap } from './map';
import { DayPicker, TimePicker } from './pickers';
import { createPhonePush } from './push';
import { createEncryptedStorage, secrets } from './storage';
import { applyTextDirection } from './text-direction';

const MAPS_SEARCH_URL = Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'geo:0,0?q=';

function getServerUrl(): string {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== 'string') throw new Error('PUBLIC_URL was not set when the app was built');
  return serverUrl;
}

function observeNetwork(): Observable<boolean> {
  const hasNetwork = createStore(true);
  const handleState = (state: NetworkState) => hasNetwork.set(state.isConnected !== false);
  addNetworkStateListener(handleState);
  void getNetworkStateAsync().then(handleState);
  return hasNetwork;
}

function observeForeground(): Observable<boolean> {
  const isForeground = createStore(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => isForeground.set(state !== 'background'));
  return isForeground;
}

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export function createPhoneDevice(): Device {
  deleteSavedFiles();
  const storage = createEncryptedStorage();
  return {
    serverUrl: getServerUrl(),
    fetch: (url, init) => fetch(url, init),
    storage,
    secrets,
    hasNetwork: observeNetwork(),
    isForeground: observeForeground(),
    languageCodes: getLocales().flatMap((locale) => locale.languageCode ?? []),
    applyLocale: (locale) => applyTextDirection(storage, locale),
    setTitle: () => undefined,
    textScale: createStore(1),
    hasOnScreenKeyboard: true,
    stackPresentation: 'card',
    focusScreen: () => () => undefined,
    announce: (message) => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    blockUnload: () => () => undefined,
    interceptBackButton(onPress) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    },
    push: createPhonePush(),
    Map: PhoneMap,
    DayPicker,
    TimePicker,
    async shareText(message) {
      const { action } = await Share.share({ message });
      return action === Share.sharedAction ? 'shared' : 'dismissed';
    },
    async copyText(text) {
      await setStringAsync(text);
    },
    saveFile,
    printHtml,
    openInMaps: (address) => openUrl(MAPS_SEARCH_URL + encodeURIComponent(address)),
    dialPhone: (phoneNumber) => openUrl(`tel:${phoneNumber.replaceAll(' ', '')}`),
    openUrl,
    openFileUrl: openUrl,
  };
}
