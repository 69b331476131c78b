// Lets the plugins import TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'org.qurantranslation.app';
const PAPER = { light: '#FBF6E9', dark: '#101714' };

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
  userInterfaceStyle: 'automatic',
  android: {
    package: APP_ID,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  web: { output: 'single' },
  plugins: [
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-splash-screen', { backgroundColor: PAPER.light, dark: { backgroundColor: PAPER.dark } }],
    './plugins/with-direction-by-style.ts',
    './plugins/with-no-cloud-backup.ts',
    './plugins/with-room-for-records.ts',
  ],
};

export default config;
