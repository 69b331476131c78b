// Lets the plugins import TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'org.qurantranslation.app';
const splashOn = (backgroundColor: string): object => ({ image: './assets/splash-icon.png', backgroundColor });

/** Expo's template and libraries ask for these, and the app uses none. */
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Quran Translation',
  slug: 'quran-translation',
  scheme: 'qurantranslation',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: '#0F4633',
    },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-splash-screen', { ...splashOn('#FBF6E9'), dark: splashOn('#101714'), imageWidth: 160 }],
    './plugins/with-direction-by-style.ts',
    './plugins/with-no-cloud-backup.ts',
    './plugins/with-room-for-records.ts',
  ],
};

export default config;
