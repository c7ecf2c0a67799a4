import { beforeAll, expect, test } from 'vitest';
import { runExpo } from './run-expo';

let config, manifest, ios;

async function introspectConfig(environment?) {
  return JSON.parse(await runExpo(['config', '--type', 'introspect', '--json'], environment));
}

function listPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

beforeAll(async () => {
  config = await introspectConfig();
  manifest = config._internal.modResults.android.manifest.manifest;
  ios = config._internal.modResults.ios;
});

test('the Android manifest requests only network access and vibration', () => {
  expect(listPermissions({ isRemoved: false })).toEqual(['INTERNET', 'VIBRATE']);
});

test.each([
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
])('no library can add %s to the Android manifest', (permission) => {
  expect(listPermissions({ isRemoved: true })).toContain(permission);
});

test('iOS declares no permission prompt besides that of the development client', () => {
  const prompts = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(prompts).toEqual(['NSLocalNetworkUsageDescription']);
});

test('iOS leaves the text direction to the app', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('RTL'))).toEqual([]);
});

test('the name, identifier and server come from settings', () => {
  expect(ios.infoPlist.CFBundleDisplayName).toBe('Example Helpers');
  expect(manifest.$.package).toBe('org.example.volunteer');
  expect(config.extra.serverUrl).toBe('https://volunteer.example.org');
});

test("both platforms claim the server's https links", () => {
  const linkFilter = manifest.application[0].activity[0]['intent-filter'].find(
    ({ $ }) => $?.['android:autoVerify'],
  );

  expect(linkFilter.data).toContainEqual({
    $: { 'android:scheme': 'https', 'android:host': 'volunteer.example.org', 'android:pathPrefix': '/tasks' },
  });
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:volunteer.example.org',
  ]);
});

test('the app is told whether the Android manifest has a maps key', async () => {
  const configWithKey = await introspectConfig({ GOOGLE_MAPS_ANDROID_KEY: 'example-key' });

  expect(JSON.stringify(configWithKey._internal.modResults.android.manifest)).toContain('example-key');
  expect(configWithKey.extra.hasAndroidMapsKey).toBe(true);
  expect(config.extra.hasAndroidMapsKey).toBe(false);
});

test('an EAS build without a server address fails, naming the setting', async () => {
  await expect(runExpo(['config'], { EAS_BUILD: 'true', PUBLIC_URL: '' })).rejects.toThrow('PUBLIC_URL');
});
