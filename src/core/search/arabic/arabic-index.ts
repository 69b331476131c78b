import { createPieces, type Pieces, type ReadPiece } from '../../../quran/pieces';
import { unpackWordIndex, type WordIndex } from '../text/word-index';

export const ARABIC_PIECE = 'search-arabic';

const opened = new WeakMap<ReadPiece, Pieces<WordIndex>>();

/** Search and the word sheet load apart, and share one copy. */
export function loadArabicIndex(read: ReadPiece): Promise<WordIndex> {
  const pieces = opened.get(read) ?? createPieces(async () => unpackWordIndex(await read(ARABIC_PIECE)));
  opened.set(read, pieces);
  return pieces.load(0);
}
