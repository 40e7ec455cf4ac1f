import type { ExpoConfig } from 'expo/config';

// The same as APP_ID in the contract, which the push relay is told. Expo cannot import that package here.
const APP_ID = 'de.rehabsport.appointment';
const NAVY = '#14245A';

const config: ExpoConfig = {
  name: 'Rehasport',
  slug: 'rehab-sport',
  scheme: 'rehabsport',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NAVY },
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'ACCESS_WIFI_STATE',
    ].map((name) => `android.permission.${name}`),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: NAVY }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    ['expo-notifications', { icon: './assets/notification.png', color: NAVY, defaultChannel: 'default' }],
    './plugins/no-push-before-consent.js',
  ],
  experiments: { typedRoutes: true },
  extra: { serverUrl: process.env.REHAB_URL },
};

export default config;
