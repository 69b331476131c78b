import { AndroidConfig, withAndroidManifest, withPlugins, type ConfigPlugin } from 'expo/config-plugins';
import { LANGUAGES } from '../src/i18n/languages';
import { withLaunchCode } from './with-launch-code';

/** iOS shows its own text, such as Copy and Paste, only in the languages that an app declares. */
const supportedLocales = { ios: LANGUAGES.map(({ code }) => code) };

const withMirroredAndroidViews: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] = 'true';
    return mod;
  });

/** A style does not reach the UISlider inside the library's view, which iOS mirrors in a declared right-to-left language. */
const withUnmirroredIosSliders: ConfigPlugin = (config) =>
  withLaunchCode(config, {
    tag: 'direction-by-style',
    swift: '    UISlider.appearance().semanticContentAttribute = .forceLeftToRight',
  });

/**
 * The app takes its direction from a style, since I18nManager cannot change without a restart. `supportsRTL: false`
 * keeps I18nManager left-to-right, but also clears the flag that lets Android's views mirror, so it is set again.
 * Manifest changes apply last to first.
 */
const withDirectionByStyle: ConfigPlugin = (config) =>
  withPlugins(config, [
    withMirroredAndroidViews,
    withUnmirroredIosSliders,
    ['expo-localization', { supportsRTL: false, supportedLocales }],
  ]);

export default withDirectionByStyle;
