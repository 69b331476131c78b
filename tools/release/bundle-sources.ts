import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Packages that hold the stand-in's texts or imitate a device. */
const STAND_IN_PACKAGE = /node_modules\/(quran-json|fake-indexeddb|wasm-media-encoders|jest[^/]*|@testing-library)\//;
/** Besides the app and its packages, a bundle has modules that Metro and Expo make up. */
const SHIPPED = /^(\/?(index\.ts$|(src|assets|node_modules)\/)|\0|__prelude__$)/;

type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

const sourcesOf = (map: SourceMap): string[] =>
  'sections' in map ? map.sections.flatMap((section) => sourcesOf(section.map)) : map.sources;

/** The modules of every bundle in an export, by its source maps. */
export function bundleSources(folder: string): string[] {
  const bundles = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) => /\.(js|hbc)$/.test(name));
  return bundles.flatMap((name) => sourcesOf(JSON.parse(readFileSync(join(folder, `${name}.map`), 'utf8'))));
}

/** Throws unless the modules are the app's, and no stand-in is among them. */
export function assertNoStandIn(platform: string, sources: string[]): void {
  const strays = sources.filter((source) => !SHIPPED.test(source) || STAND_IN_PACKAGE.test(source));
  if (strays.length > 0)
    throw new Error(`The ${platform} bundle holds code that is not the app's:\n  ${strays.join('\n  ')}`);
  if (!sources.some((source) => source.endsWith('src/shell/start-app.tsx')))
    throw new Error(`The ${platform} source maps do not list the app, so they prove nothing.`);
}
