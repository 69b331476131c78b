import type { Direction } from '../../catalog/fields';

/** In ems. */
export interface Spacing {
  leading: number;
  /** How far ink can reach beyond the first line, the last line and either end of a line. */
  above: number;
  below: number;
  beside: number;
}

const USUAL = { above: 0.25, below: 0.25, beside: 0.15 };

const BY_DIRECTION: Record<Direction, Spacing> = { ltr: { ...USUAL, leading: 1.7 }, rtl: { ...USUAL, leading: 1.9 } };

const BY_FONT = new Map<string | undefined, Spacing>([
  // Each word hangs from a slope. With less than the font's own 2.5, iOS takes the whole difference off the top.
  ['noto-nastaliq-urdu', { leading: 2.5, above: 0.6, below: 0.85, beside: 0.4 }],
  // Consonants stack two deep below the line.
  ['noto-sans-khmer', { ...USUAL, leading: 2 }],
]);

export const spacingOf = (font: string | undefined, direction: Direction): Spacing =>
  BY_FONT.get(font) ?? BY_DIRECTION[direction];
