import { parseTafsirPack } from '../../catalog/tafsir-pack';
import { parseTimingsPack } from '../../catalog/timings-pack';
import { parseTranslationPack } from '../../catalog/translation-pack';
import { parseWordsPack } from '../../catalog/words-pack';
import { DownloadError } from './failure';

const PARSERS = {
  translation: parseTranslationPack,
  tafsir: parseTafsirPack,
  words: parseWordsPack,
  timings: parseTimingsPack,
};

export type JsonPacks = { [Kind in keyof typeof PARSERS]: ReturnType<(typeof PARSERS)[Kind]> };

/** Throws a `damaged` error unless `text` is a sound pack, and the very one that was asked for. */
export function parsePack(
  kind: keyof JsonPacks,
  { id, version }: { id: string; version: number },
  text: string,
): JsonPacks[keyof JsonPacks] {
  try {
    // Unlike browsers, phones leave a byte-order mark in a file's text.
    const pack = PARSERS[kind](JSON.parse(text.trimStart()));
    if (pack.id !== id || pack.version !== version) throw new Error(`This is ${pack.id} v${pack.version}`);
    return pack;
  } catch (cause) {
    throw new DownloadError('damaged', cause);
  }
}
