import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../support/use-test-server';

const FINGERPRINTS = ['AB', 'CD'].map((byte) => Array(32).fill(byte).join(':'));

describe('with the phone apps configured', () => {
  const app = useTestServer({
    environment: {
      APP_ID: 'org.example.volunteer',
      APPLE_TEAM_ID: 'ABCDE12345',
      ANDROID_CERT_FINGERPRINTS: FINGERPRINTS.join(', ').toLowerCase(),
    },
  });

  test('the iOS association file claims task links for the app', async () => {
    const { applinks } = await app.signedOut.get('/.well-known/apple-app-site-association');

    expect(applinks.details).toEqual([
      {
        appIDs: ['ABCDE12345.org.example.volunteer'],
        components: expect.arrayContaining([{ '/': '/tasks*' }]),
      },
    ]);
  });

  test('the Android association file lists each signing certificate', async () => {
    const [{ target }] = await app.signedOut.get('/.well-known/assetlinks.json');

    expect(target).toMatchObject({
      package_name: 'org.example.volunteer',
      sha256_cert_fingerprints: FINGERPRINTS,
    });
  });
});

describe('without the phone apps', () => {
  const app = useTestServer();

  test.each(['apple-app-site-association', 'assetlinks.json'])('%s is not found', async (fileName) => {
    expect((await app.signedOut.request('GET', `/.well-known/${fileName}`)).status).toBe(404);
  });
});
