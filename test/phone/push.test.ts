import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPhonePush } from '../../app/src/device/phone/push';

let mockLastResponse = null;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestPermissionsAsync: jest.fn(),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
  addNotificationResponseReceivedListener: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
}));

const TAP = { notification: { request: { content: { data: { path: '/tasks/1' } } } } };

test('the tap that launched the app is reported once', () => {
  const onTap = jest.fn();
  mockLastResponse = TAP;

  createPhonePush().subscribe({ onTap });
  createPhonePush().subscribe({ onTap });

  expect(onTap.mock.calls).toEqual([['/tasks/1']]);
});

test('a tap while the app is running is reported', () => {
  const onTap = jest.fn();
  createPhonePush().subscribe({ onTap });
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  handleResponse(TAP);

  expect(onTap.mock.calls).toEqual([['/tasks/1']]);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the system’s answer %j is %s', async (answer, expected) => {
  Notifications.requestPermissionsAsync.mockResolvedValue(answer);
  const push = createPhonePush();

  await push.requestPermission();

  expect(push.permission.get()).toBe(expected);
});

test('the channels that the server names are created on Android only', async () => {
  await createPhonePush().setChannelNames({ audible: 'Reminders', silent: 'At night' });

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['default', 'silent'] : []);
});
