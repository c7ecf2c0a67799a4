import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import { createEncryptedStorage } from '../../app/src/device/phone/storage';

const mockKeychain = new Map();

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(), deleteMMKV: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('expo-secure-store', () => ({
  getItem: (key) => mockKeychain.get(key) ?? null,
  setItem: (key, value) => mockKeychain.set(key, value),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockKeychain.clear();
});

test('storage is opened with AES-256 and a 32-byte key that is in the keychain', () => {
  createEncryptedStorage();

  const [{ encryptionKey, encryptionType }] = createMMKV.mock.lastCall;
  expect(encryptionType).toBe('AES-256');
  expect(Buffer.byteLength(encryptionKey)).toBe(32);
  expect([...mockKeychain.values()]).toEqual([encryptionKey]);
});

test('a later launch reopens the same storage with the same key', () => {
  createEncryptedStorage();
  deleteMMKV.mockClear();

  createEncryptedStorage();

  expect(createMMKV.mock.calls[1]).toEqual(createMMKV.mock.calls[0]);
  expect(deleteMMKV).not.toHaveBeenCalled();
});
