import { JUZS } from './divisions';
import { createPieces, type Pieces, type ReadPiece } from './pieces';
import type { VerseKey } from './verse-key';

export type JuzText = ReadonlyMap<VerseKey, string>;

/** The Arabic text as it is copied and shared, in a piece for each juz. */
export interface QuranText extends Pieces<JuzText> {
  verse(key: VerseKey): Promise<string>;
}

export function createQuranText(read: ReadPiece): QuranText {
  const pieces = createPieces<JuzText>(async (juz) => {
    const lines = new TextDecoder().decode(await read(`text-${juz}`)).split('\n');
    const keys = JUZS.verses(juz);
    if (lines.length !== keys.length) throw new Error(`The text of juz ${juz} is damaged`);
    return new Map(keys.map((key, index) => [key, lines[index]]));
  });
  return { ...pieces, verse: async (key) => (await pieces.load(JUZS.of(key))).get(key) as string };
}
