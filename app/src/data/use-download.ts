import { useDevice } from '../device/use-device';
import { useDataClient } from './data-client';
import { useApiMutation } from './use-api-mutation';

/** `run(path, fileName)` fetches `path` as the signed-in user and saves the response, byte for byte. */
export function useDownload() {
  const { session } = useDataClient();
  const { saveFile } = useDevice();

  return useApiMutation(
    async (_api, path: string, fileName: string) => {
      const file = await session.sendRequest({
        method: 'GET',
        path,
        readResponse: async (response) => ({
          name: fileName,
          mimeType: response.headers.get('content-type')?.split(';')[0] ?? 'application/octet-stream',
          bytes: new Uint8Array(await response.arrayBuffer()),
        }),
      });
      await saveFile(file);
    },
    { revalidate: false },
  );
}
