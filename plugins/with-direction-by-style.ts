import { AndroidConfig, withAndroidManifest, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

const withMirroredAndroidViews: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] = 'true';
    return mod;
  });

/**
 * The app takes its direction from a style, since I18nManager cannot change without a restart. `supportsRTL: false`
 * keeps I18nManager left-to-right, but also clears the flag that lets Android's views mirror, so it is set again.
 * Manifest changes apply last to first.
 */
const withDirectionByStyle: ConfigPlugin = (config) =>
  withPlugins(config, [withMirroredAndroidViews, ['expo-localization', { supportsRTL: false }]]);

export default withDirectionByStyle;
