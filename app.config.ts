import type { ExpoConfig } from 'expo/config';

const LIGHT_BACKGROUND = '#EFEBE3';
const DARK_BACKGROUND = '#12151A';
const LIGHT_PRIMARY = '#6B4226';
const DARK_PRIMARY = '#DDBB8A';

const apiBaseUrl = process.env.API_BASE_URL;
if (apiBaseUrl !== undefined && !apiBaseUrl.startsWith('https://')) {
  throw new Error(`API_BASE_URL must start with "https://", but is "${apiBaseUrl}".`);
}

const config: ExpoConfig = {
  name: 'Twoshift',
  slug: 'twoshift',
  scheme: 'twoshift',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: LIGHT_PRIMARY,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.twoshift',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.twoshift',
    // A restored backup would bring back a queue of changes without its session token.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: LIGHT_BACKGROUND,
    },
    // Without an exact alarm, Android may deliver a reminder minutes late.
    permissions: ['SCHEDULE_EXACT_ALARM', 'USE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    ['./plugins/withAndroidAccent.ts', { light: LIGHT_PRIMARY, dark: DARK_PRIMARY }],
    ['expo-localization', { supportedLocales: ['en', 'es'], supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: LIGHT_PRIMARY }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
  extra: { apiBaseUrl: apiBaseUrl?.replace(/\/+$/, '') },
};

export default config;
