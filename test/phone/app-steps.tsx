import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { Dimensions, FlatList, TextInput } from 'react-native';
import { App } from '../../app/src/app';
import * as screens from '../../app/src/shell/screens';
import { getLatestCode } from '../support/code-fixtures';
import { createFakeDevice } from '../support/fake-device';

// Replies come from a real server, so a loaded machine must not cause a failure.
configure({ asyncUtilTimeout: 30_000 });

// The preset's window is a tablet's, with text at 200%.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

export const routeContext = getMockContext('app/src/app');

// Jest compiles a module on first use. That blocks the server, which shares this process, past its timeouts.
beforeAll(() => {
  for (const file of routeContext.keys()) routeContext(file);
  render(<FlatList data={[]} ListHeaderComponent={<TextInput />} />).unmount();
});

/** `pendingUrls` lists the requests whose responses have not fully arrived, event streams aside. */
export function createFakePhone(serverUrl) {
  const pendingUrls = [];
  async function fetchAndTrack(url, init) {
    pendingUrls.push(url);
    try {
      const response = await globalThis.nodeFetch(url, init);
      if (init.headers.accept !== 'text/event-stream') await response.clone().arrayBuffer();
      return response;
    } finally {
      pendingUrls.splice(pendingUrls.indexOf(url), 1);
    }
  }
  return {
    ...createFakeDevice(serverUrl, fetchAndTrack),
    pendingUrls,
    DayPicker: () => null,
    TimePicker: () => null,
  };
}

export function launchApp(device, path = '/') {
  // Responses arrive at any moment, so their updates cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App device={device} context={routeContext} getScreens={() => screens} location={path} />);
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signIn(app, contact) {
  await enterText('Mobile number or e-mail address', contact);
  await pressControl('button', 'Send code');
  await screen.findByLabelText('6-digit code');
  await enterText('6-digit code', getLatestCode(app));
}
