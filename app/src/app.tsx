import { ExpoRoot } from 'expo-router';
import { memo, useEffect, useState, type ComponentProps } from 'react';
import { createDataClient } from './data/data-client';
import { DataProvider } from './data/data-provider';
import type { Device } from './device/device';
import { useObservable } from './device/store';
import { DeviceContext } from './device/use-device';
import { I18nProvider } from './i18n/i18n-provider';
import { GetScreensContext, type GetScreens } from './shell/lazy-screen';
import { AppearanceProvider } from './ui/appearance';

interface AppProps extends Pick<ComponentProps<typeof ExpoRoot>, 'context' | 'location'> {
  device: Device;
  getScreens: GetScreens;
  /** Called once the catalog has loaded and the router has mounted. */
  onReady?: () => void;
}

// Rendering ExpoRoot again remounts every screen, which would discard their state on a change of locale.
const Router = memo(function Router({ getScreens, onReady, ...routerProps }: Omit<AppProps, 'device'>) {
  useEffect(() => {
    onReady?.();
  }, [onReady]);
  return (
    <GetScreensContext value={getScreens}>
      <ExpoRoot {...routerProps} />
    </GetScreensContext>
  );
});

export function App({ device, ...routerProps }: AppProps) {
  const [client] = useState(() => createDataClient(device));
  const locale = useObservable(client.locale);

  useEffect(() => device.applyLocale(locale), [device, locale]);

  return (
    <DeviceContext value={device}>
      <DataProvider client={client}>
        <I18nProvider locale={locale} onLocaleChange={client.selectLocale}>
          <AppearanceProvider>
            <Router {...routerProps} />
          </AppearanceProvider>
        </I18nProvider>
      </DataProvider>
    </DeviceContext>
  );
}
