import type { Shape } from './geometry';

/** A drawing in one colour: outlines, solid parts and lightly tinted parts. */
export interface Figure {
  line?: Shape;
  solid?: Shape;
  tint?: Shape;
}

/** One style's motifs, each in a square from -50 to 50. */
export interface Ornament {
  /** Has room for three digits. */
  badge: Figure;
  /** Repeats side by side in bands and frames. */
  tile: Figure;
  medallion: Figure;
  /** The right end of a title's cartouche, going on from 0,-50 to 0,50. */
  cartoucheEnd: Shape;
}

export const mapFigure = ({ line = [], solid = [], tint = [] }: Figure, change: (shape: Shape) => Shape): Figure => ({
  line: change(line),
  solid: change(solid),
  tint: change(tint),
});

export const joinFigures = (figures: readonly Figure[]): Figure => ({
  line: figures.flatMap(({ line = [] }) => line),
  solid: figures.flatMap(({ solid = [] }) => solid),
  tint: figures.flatMap(({ tint = [] }) => tint),
});
