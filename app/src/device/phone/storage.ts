import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import type { KeyValueStorage, SecretStorage } from '../device';

const STORAGE_ID = 'app';
const ENCRYPTION_KEY_NAME = 'storage-encryption-key';

// Readable while the phone is locked, and excluded from backups that move to another phone.
const keychainOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStorage = {
  get: (key) => SecureStore.getItemAsync(key, keychainOptions),
  set: (key, value) => SecureStore.setItemAsync(key, value, keychainOptions),
  remove: (key) => SecureStore.deleteItemAsync(key, keychainOptions),
};

function createEncryptionKey(): string {
  // A file restored from another phone's backup is unreadable without that phone's key.
  deleteMMKV(STORAGE_ID);
  // MMKV takes a string of at most 32 bytes, which is 24 bytes in Base64.
  const encryptionKey = btoa(String.fromCharCode(...getRandomBytes(24)));
  SecureStore.setItem(ENCRYPTION_KEY_NAME, encryptionKey, keychainOptions);
  return encryptionKey;
}

export function createEncryptedStorage(): KeyValueStorage {
  const encryptionKey = SecureStore.getItem(ENCRYPTION_KEY_NAME, keychainOptions) ?? createEncryptionKey();
  const mmkv = createMMKV({ id: STORAGE_ID, encryptionKey, encryptionType: 'AES-256' });
  return {
    get: (key) => mmkv.getString(key) ?? null,
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => void mmkv.remove(key),
    // A phone runs one instance of the app, so there are no external writes to report.
    subscribe: () => () => undefined,
  };
}
