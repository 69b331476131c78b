import { execFileSync } from 'node:child_process';
import { version } from '../../package.json';
import { LANGUAGES } from '../../src/i18n/languages';

let android, application, plist, entitlements;
beforeAll(() => {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { modResults } = JSON.parse(execFileSync(process.execPath, args, { env, stdio: 'pipe' }))._internal;
  android = modResults.android;
  [application] = android.manifest.manifest.application;
  ({ infoPlist: plist, entitlements } = modResults.ios);
});

const permissions = (node) =>
  android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === node)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();

test('Android asks only for the network and for playback', () => {
  expect(permissions(undefined)).toEqual([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
  ]);
  // expo-file-system's own manifest would bring these back.
  expect(permissions('remove')).toEqual(expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']));
});

test('iOS asks for nothing, and refuses plain HTTP', () => {
  // expo-dev-client adds this one, and a build step of its own takes it out of release builds.
  expect(Object.keys(plist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocalNetworkUsageDescription',
  ]);
  expect(entitlements).toEqual({});
  expect(plist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('audio plays in the background', () => {
  expect(application.service.map(({ $ }) => $['android:foregroundServiceType'])).toEqual(['mediaPlayback']);
  expect(plist.UIBackgroundModes).toEqual(['audio']);
});

test('records stay out of cloud backup', () => {
  expect(application.$['android:allowBackup']).toBe('false');
  expect(plist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test("Android's store has room for 5,000 full notes of three-byte letters, twice over", () => {
  const { value } = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  expect(value * 1e6).toBeGreaterThan(2 * 5000 * 2000 * 3);
});

test("iOS's own text may be in any of the interface's languages, and Android's is not narrowed to them", () => {
  expect(plist.CFBundleLocalizations).toEqual(LANGUAGES.map(({ code }) => code));
  expect(application.$['android:localeConfig']).toBeUndefined();
});

test("I18nManager stays left-to-right while Android's views may mirror", () => {
  expect(plist.ExpoLocalization_supportsRTL).toBe(false);
  expect(plist.ExpoLocalization_forcesRTL).toBeUndefined();
  expect(android.strings.resources.string.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL')._).toBe('false');
  expect(application.$['android:supportsRtl']).toBe('true');
});

test('links by the app scheme open the app', () => {
  expect(application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data)).toEqual([
    { $: { 'android:scheme': 'qurantranslation' } },
  ]);
  expect(plist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('qurantranslation');
});

test("the version is package.json's", () => {
  expect(plist.CFBundleShortVersionString).toBe(version);
});
