import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { LANGUAGES } from '../src/i18n/languages';

/** iOS shows its own text, such as Copy and Paste, only in the languages that an app declares. */
const supportedLocales = { ios: LANGUAGES.map(({ code }) => code) };

const withMirroredAndroidViews: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] = 'true';
    return mod;
  });

/** A style does not reach the UISlider inside the library's view, which iOS mirrors in a declared right-to-left language. */
const withUnmirroredIosSliders: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: '    UISlider.appearance().semanticContentAttribute = .forceLeftToRight',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag: 'direction-by-style',
      comment: '//',
    }).contents;
    return mod;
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
