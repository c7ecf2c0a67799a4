import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { applyTextDirection } from '../../app/src/device/phone/text-direction';
import { createFakeDevice } from '../support/fake-device';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

const forceRtl = jest.spyOn(I18nManager, 'forceRTL');
let storage;

beforeEach(() => {
  jest.clearAllMocks();
  I18nManager.isRTL = false;
  ({ storage } = createFakeDevice());
});

test('switching to Arabic forces right-to-left and reloads', () => {
  applyTextDirection(storage, 'ar');

  expect(forceRtl).toHaveBeenCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('a system that ignores the new direction is not reloaded again', () => {
  applyTextDirection(storage, 'ar');
  applyTextDirection(storage, 'ar');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('switching back from Arabic reloads', () => {
  I18nManager.isRTL = true;
  applyTextDirection(storage, 'ar');

  applyTextDirection(storage, 'en');

  expect(forceRtl).toHaveBeenLastCalledWith(false);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('switching between left-to-right languages does not reload', () => {
  applyTextDirection(storage, 'en');
  applyTextDirection(storage, 'tr');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
