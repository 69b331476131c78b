// Introspection does not show the files that plugins write, so this generates the native projects. It compiles nothing.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DOWNLOADS_FOLDER } from '../../src/core/ports/files';
import { PROJECT_ROOT } from '../../tools/source/packages';

let root;
const read = (path) => readFileSync(join(root, path), 'utf8');

beforeAll(() => {
  root = mkdtempSync(join(tmpdir(), 'quran-native-'));
  for (const name of ['package.json', 'app.config.ts']) cpSync(join(PROJECT_ROOT, name), join(root, name));
  for (const name of ['node_modules', 'plugins', 'src', 'assets'])
    symlinkSync(join(PROJECT_ROOT, name), join(root, name));
  const template = join(PROJECT_ROOT, 'node_modules/expo/template.tgz');
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--template', template],
    {
      cwd: root,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
}, 300_000);
afterAll(() => rmSync(root, { recursive: true }));

test.each(['cloud-backup', 'device-transfer'])('Android leaves files and databases out of %s', (section) => {
  const [, name] = /android:dataExtractionRules="@xml\/(\w+)"/.exec(read('android/app/src/main/AndroidManifest.xml'));
  const [rules] = new RegExp(`<${section}>.*</${section}>`, 's').exec(read(`android/app/src/main/res/xml/${name}.xml`));
  expect(rules).toContain('<exclude domain="file" path="."/>');
  expect(rules).toContain('<exclude domain="database" path="."/>');
});

test('iOS marks the downloads folder as excluded from backup while it launches', () => {
  const [launch] = /didFinishLaunchingWithOptions.*?return /s.exec(read('ios/QuranTranslation/AppDelegate.swift'));
  expect(launch).toContain(`.appendingPathComponent("${DOWNLOADS_FOLDER}"`);
  expect(launch).toContain('isExcludedFromBackup = true');
});

test("iOS does not mirror sliders by the phone's language", () => {
  const [launch] = /didFinishLaunchingWithOptions.*?return /s.exec(read('ios/QuranTranslation/AppDelegate.swift'));
  expect(launch).toContain('UISlider.appearance().semanticContentAttribute = .forceLeftToRight');
});
