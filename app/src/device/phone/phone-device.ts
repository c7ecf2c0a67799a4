import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState, BackHandler, Linking, Platform, Share } from 'react-native';
import type { Device, FileContent, Observable } from '../device';
import { createStore } from '../store';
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

async function saveFile({ name, mimeType, bytes }: FileContent): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS rejects when the dialog is closed without printing.
    if (!(error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE')) throw error;
  }
}

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export function createPhoneDevice(): Device {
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
    focusScreen: () => () => undefined,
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
