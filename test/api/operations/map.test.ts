import { describe, expect, test } from 'vitest';
import { withTemporaryFile } from '../../support/postcodes';
import { createTestServer } from '../../support/test-server';
import { useTestServer } from '../../support/use-test-server';

test('a PMTiles file is served by byte range, uncompressed', async () => {
  await withTemporaryFile(`PMTiles\x03${'x'.repeat(9992)}`, async (filePath) => {
    const app = await createTestServer({ environment: { MAP_TILES: filePath } });
    try {
      const { path } = await app.signedOut.get('/api/map');
      const headers = { range: 'bytes=8-5007', 'accept-encoding': 'gzip' };
      expect(await app.signedOut.request('GET', path, undefined, headers)).toMatchObject({
        status: 206,
        headers: { 'content-range': 'bytes 8-5007/10000', 'cache-control': 'public, max-age=2592000' },
        body: 'x'.repeat(5000),
      });
    } finally {
      await app.close();
    }
  });
});

describe('without MAP_TILES', () => {
  const app = useTestServer();

  test('the map has no tile source', async () => {
    expect(await app.signedOut.get('/api/map')).toEqual({ kind: 'none' });
  });
});
