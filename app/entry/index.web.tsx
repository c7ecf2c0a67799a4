// Fast Refresh requires this to be the first import.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ctx } from 'expo-router/_ctx';
import { App } from '../src/app';
import { createBrowserDevice } from '../src/device/browser/browser-device';
import { registerServiceWorker } from '../src/device/browser/register-service-worker';

const device = createBrowserDevice();

registerRootComponent(() => <App device={device} context={ctx} onReady={registerServiceWorker} />);
