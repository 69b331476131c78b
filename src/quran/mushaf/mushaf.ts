import { createPieces, type Pieces, type ReadPiece } from '../pieces';
import { readOutlines, type DrawGlyph } from './outlines';
import { readMushafPart, type MushafPart, type Token } from './part';
import { readCommonShapes, type Shape } from './shapes';

/** All that is needed to draw one piece of the Quran. */
export interface Mushaf extends MushafPart {
  title(surah: number): Token[];
  basmala(surah: number): Token[];
  draw: DrawGlyph;
}

const asTokens = (shapes: Shape[]): Token[] => shapes.map((shape, index) => ({ shape, word: index + 1 }));

/** The shaped Quran, by `partOfPage` or `partOfVerse`. */
export function createMushaf(read: ReadPiece): Pieces<Mushaf> {
  const shared = createPieces(async () => {
    const [font, common] = await Promise.all([read('font'), read('mushaf-common').then(readCommonShapes)]);
    return { common, draw: readOutlines(font, common.composites) };
  });
  const loadPart = async (part: number): Promise<Mushaf> => {
    const [{ common, draw }, bytes] = await Promise.all([shared.load(0), read(`mushaf-${part}`)]);
    return {
      ...readMushafPart(part, bytes, common.steps),
      title: (surah) => asTokens(common.title(surah)),
      basmala: (surah) => asTokens(common.basmala(surah)),
      draw,
    };
  };
  // A screen of search results may draw from as many pieces as it has rows.
  return createPieces(loadPart, 6);
}
