import { JUZS } from './divisions';
import { readJuzLines } from './juz-lines';
import { createPieces, type Pieces, type ReadPiece } from './pieces';
import type { VerseKey } from './verse-key';

export type JuzText = ReadonlyMap<VerseKey, string>;

/** The Arabic text as it is copied and shared, in a piece for each juz. */
export interface QuranText extends Pieces<JuzText> {
  verse(key: VerseKey): Promise<string>;
}

export function createQuranText(read: ReadPiece): QuranText {
  const pieces = createPieces<JuzText>((juz) => readJuzLines(read, 'text', juz));
  return { ...pieces, verse: async (key) => (await pieces.load(JUZS.of(key))).get(key) as string };
}
