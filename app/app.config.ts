// Expo compiles only this file. tsx lets it import TypeScript from core.
import 'tsx/cjs';

import { APP_LINK_PREFIXES } from '@volunteer/core/app-links';
import { LOCALES } from '@volunteer/core/locales';
import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

const LIGHT_BACKGROUND = '#FAF5EC';
const DARK_BACKGROUND = '#181411';

// Expo's template and libraries request these, and the app needs none of them.
const BLOCKED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

/** docs/phone-builds.md describes each setting. A web build needs none. */
const settingsSchema = z.object({
  APP_NAME: z.string().default('Volunteer Tasks'),
  APP_VERSION: z.string().default('1.1.1'),
  APP_ID: z
    .string()
    .regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/, 'Expected an identifier such as org.example.volunteer')
    .optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  EAS_PROJECT_ID: z.string().optional(),
  GOOGLE_MAPS_ANDROID_KEY: z.string().optional(),
  GOOGLE_SERVICES_FILE: z.string().optional(),
});

function readSettings() {
  // A phone build without these would install but could never reach a server.
  const schema = process.env.EAS_BUILD
    ? settingsSchema.required({ APP_ID: true, PUBLIC_URL: true })
    : settingsSchema;
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== '')),
  );
  if (!result.success) throw new Error(`Invalid app settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}

const settings = readSettings();
const serverUrl = settings.PUBLIC_URL ? new URL(settings.PUBLIC_URL) : undefined;
const linkHosts = serverUrl?.protocol === 'https:' ? [serverUrl.hostname] : [];

const config: ExpoConfig = {
  name: settings.APP_NAME,
  slug: 'volunteer-tasks',
  version: settings.APP_VERSION,
  scheme: 'volunteer-tasks',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: settings.APP_ID,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleLocalizations: [...LOCALES],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: settings.APP_ID,
    googleServicesFile: settings.GOOGLE_SERVICES_FILE,
    // The stored data is encrypted with a key that never leaves the phone.
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: LIGHT_BACKGROUND,
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: APP_LINK_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single', backgroundColor: LIGHT_BACKGROUND },
  // expo-localization's plugin is omitted: its RTL options make iOS reset the direction at every launch.
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './public/icons/badge-96.png', color: '#1B5E43' }],
    ['react-native-maps', { androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_KEY }],
    [
      'expo-splash-screen',
      {
        image: './assets/icon-foreground.png',
        imageWidth: 240,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
  extra: {
    serverUrl: serverUrl?.origin,
    hasAndroidMapsKey: settings.GOOGLE_MAPS_ANDROID_KEY !== undefined,
    eas: { projectId: settings.EAS_PROJECT_ID },
  },
};

export default config;
