import { parse } from 'opentype.js';
import { toUnsigned } from '../../src/quran/mushaf/shapes';
import { range } from '../../src/quran/numbers';
import { readFont } from './font';

type Component = Record<'glyphIndex' | 'dx' | 'dy' | 'xScale' | 'yScale' | 'scale01' | 'scale10', number>;

const isOnlyMoved = (component: Component): boolean =>
  component.xScale === 1 &&
  component.yScale === 1 &&
  !component.scale01 &&
  !component.scale10 &&
  !('matchedPoints' in component);

/** For each glyph that the font builds by moving others, their ids, x and y in turn. Any other glyph has none. */
export function readComposites(): number[][] {
  const { glyphs } = parse(new Uint8Array(readFont()).buffer);
  return range(0, glyphs.length - 1).map((id) => {
    const glyph = glyphs.get(id);
    // The library finds a glyph's components as it makes the path.
    glyph.getPath();
    const { components = [] } = glyph as { components?: Component[] };
    return components.every(isOnlyMoved)
      ? components.flatMap(({ glyphIndex, dx, dy }) => [glyphIndex, toUnsigned(dx), toUnsigned(dy)])
      : [];
  });
}
