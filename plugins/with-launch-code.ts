import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/** Adds Swift that iOS runs at each launch. */
export const withLaunchCode: ConfigPlugin<{ tag: string; swift: string }> = (config, { tag, swift }) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: swift,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag,
      comment: '//',
    }).contents;
    return mod;
  });
