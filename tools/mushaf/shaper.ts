import { displayCharacters, type DisplayCharacter } from './display';
import { readFont } from './font';

export interface ShapedGlyph {
  id: number;
  /** In font units, from the word's left edge and up from the baseline. */
  x: number;
  y: number;
  /** The offset of its first character in the source word. */
  cluster: number;
}

export interface ShapedWord {
  width: number;
  /** In drawing order, from left to right. */
  glyphs: ShapedGlyph[];
}

export interface Shaper {
  shapeWord(word: string): ShapedWord;
  shapeCharacters(characters: readonly DisplayCharacter[]): ShapedWord;
}

const isDigit = ({ code }: DisplayCharacter): boolean => code >= 0x660 && code <= 0x669;

export async function createShaper(): Promise<Shaper> {
  const hb = await import('harfbuzzjs');
  const font = new hb.Font(new hb.Face(new hb.Blob(readFont())));
  const buffer = new hb.Buffer();
  const shaped = new Map<string, ShapedWord>();

  function shapeCharacters(characters: readonly DisplayCharacter[]): ShapedWord {
    buffer.reset();
    buffer.addCodePoints(characters.map(({ code }) => code));
    buffer.setScript('Arab');
    // The font builds a verse marker from digits that run left to right.
    buffer.setDirection(characters.every(isDigit) ? hb.Direction.LTR : hb.Direction.RTL);
    buffer.setClusterLevel(hb.ClusterLevel.CHARACTERS);
    hb.shape(font, buffer);
    const positions = buffer.getGlyphPositions();
    let width = 0;
    const glyphs = buffer.getGlyphInfos().map(({ codepoint, cluster }, index) => {
      const { xAdvance, xOffset, yOffset } = positions[index];
      const x = width + xOffset;
      width += xAdvance;
      return { id: codepoint, x, y: yOffset, cluster: characters[cluster].offset };
    });
    return { width, glyphs };
  }

  return {
    shapeCharacters,
    shapeWord(word) {
      if (!shaped.has(word)) shaped.set(word, shapeCharacters(displayCharacters(word)));
      return shaped.get(word) as ShapedWord;
    },
  };
}
