import { KASHIDA } from './metrics';
import type { DrawGlyph } from './outlines';
import type { PlacedToken } from './typeset';

/** A token's colour and any glyphs that have their own, or nothing for a token that is not to be drawn. */
export type Paint = (
  token: PlacedToken,
) => { color: string; glyphColors?: readonly (string | undefined)[] } | undefined;

/** The path data of a line, in one path for each colour, since each path is a native view. */
export function linePaths(
  tokens: readonly PlacedToken[],
  draw: DrawGlyph,
  paint: Paint,
): [color: string, data: string][] {
  const paths: Record<string, string[]> = {};
  for (const token of tokens) {
    const painted = paint(token);
    if (!painted) continue;
    const {
      left,
      kashida,
      shape: { glyphs },
    } = token;
    const pathOf = (index: number): string[] => (paths[painted.glyphColors?.[index] ?? painted.color] ??= []);

    for (let index = 0, at = 0; at < glyphs.length; index++, at += 3) {
      const shift = kashida && index >= kashida.cut ? kashida.strokes * KASHIDA.width : 0;
      pathOf(index).push(draw(glyphs[at], left + glyphs[at + 1] + shift, glyphs[at + 2]));
    }
    for (let stroke = 0; kashida && stroke < kashida.strokes; stroke++) {
      pathOf(kashida.letter).push(
        draw(KASHIDA.glyph, left + glyphs[kashida.letter * 3 + 1] + stroke * KASHIDA.width, 0),
      );
    }
  }
  return Object.entries(paths).map(([color, parts]) => [color, parts.join('')]);
}
