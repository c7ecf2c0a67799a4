/// <reference types="expo/types" />
// Fast Refresh requires this to be the first import.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ctx } from 'expo-router/_ctx';
import { App } from '../src/app';
import { createBrowserDevice } from '../src/device/browser/browser-device';
import { deferredPickers } from './deferred-pickers';
import { getDeferredChunk } from './load-deferred-chunk';
import { preloadFirstScreen, preloadOtherScreens } from './preload';

const device = createBrowserDevice(deferredPickers);

preloadFirstScreen(device);

registerRootComponent(() => (
  <App device={device} context={ctx} getScreens={getDeferredChunk} onReady={preloadOtherScreens} />
));
