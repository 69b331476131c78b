// In the font's units.
export const EM = 2048;
/** The width of a full line of the mushaf. */
export const MEASURE = 17 * EM;
/** The font's own space. */
export const WORD_GAP = 450;
/** How far the highest and the lowest mark in the whole text reach from the baseline. */
export const INK_ABOVE = 2470;
export const INK_BELOW = 1380;
/** Room beside a line for marks that overhang their word. */
export const INK_BESIDE = 512;
export const KASHIDA = { glyph: 90, width: 650 } as const;
