import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Volunteer Tasks',
  slug: 'volunteer-tasks',
  scheme: 'volunteer-tasks',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { asyncRoutes: { web: true } }]],
  extra: { serverUrl: process.env.PUBLIC_URL },
};

export default config;
