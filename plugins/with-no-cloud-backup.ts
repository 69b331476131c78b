import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { join } from 'node:path';
import { DOWNLOADS_FOLDER } from '../src/core/ports/files';
import { withLaunchCode } from './with-launch-code';

const RULES = 'data_extraction_rules';

const withBackupOff: ConfigPlugin = (config) =>
  withAndroidManifest({ ...config, android: { ...config.android, allowBackup: false } }, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
    return mod;
  });

/** From Android 12, `allowBackup` no longer stops a transfer to another device. */
const withExtractionRules: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
        $: { domain, path: '.' },
      }));
      await XML.writeXMLAsync({
        path: join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': { exclude }, 'device-transfer': { exclude } } },
      });
      return mod;
    },
  ]);

const withRecordsExcluded: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return mod;
  });

const EXCLUDE_DOWNLOADS = `    var downloads = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("${DOWNLOADS_FOLDER}", isDirectory: true)
    var excluded = URLResourceValues()
    excluded.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: downloads, withIntermediateDirectories: true)
    try? downloads.setResourceValues(excluded)`;

/** iOS backs up Documents, and expo-file-system cannot exclude a folder, so the app does at each launch. */
const withDownloadsExcluded: ConfigPlugin = (config) =>
  withLaunchCode(config, { tag: 'no-cloud-backup', swift: EXCLUDE_DOWNLOADS });

/** Keeps records and downloads on the device. Readers move to a new phone with the app's own backup file. */
const withNoCloudBackup: ConfigPlugin = (config) =>
  withPlugins(config, [withBackupOff, withExtractionRules, withRecordsExcluded, withDownloadsExcluded]);

export default withNoCloudBackup;
