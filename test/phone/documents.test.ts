import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteSavedFiles, saveFile } from '../../app/src/device/phone/documents';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function saveRegister() {
  await saveFile({ name: 'register.csv', mimeType: 'text/csv', bytes: new Uint8Array([65]) });
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri);
}

test('a saved file is still readable after the share sheet closes', async () => {
  const file = await saveRegister();

  expect(await file.text()).toBe('A');
});

test('deleting the saved files leaves no copy in the cache', async () => {
  const file = await saveRegister();

  deleteSavedFiles();

  expect(file.exists).toBe(false);
});
