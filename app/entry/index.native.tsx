import '@expo/metro-runtime';
// Hermes has no Intl.PluralRules, without which i18next selects the wrong Arabic plural forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/tr.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';

import { registerRootComponent } from 'expo';
import { ctx } from 'expo-router/_ctx';
import * as SplashScreen from 'expo-splash-screen';
import { App } from '../src/app';
import { createPhoneDevice } from '../src/device/phone/phone-device';
import * as screens from '../src/shell/screens';

void SplashScreen.preventAutoHideAsync();

const device = createPhoneDevice();
const getScreens = () => screens;

registerRootComponent(() => (
  <App device={device} context={ctx} getScreens={getScreens} onReady={SplashScreen.hide} />
));
