import { joinFigures, mapFigure, type Figure, type Ornament } from './figure';
import { box, curve, mirrored, move, scale, times, turn } from './geometry';

/** Arranges a style's motifs to fill a box of this size, about the box's centre. */
export type Composition = (ornament: Ornament, width: number, height: number) => Figure;

const sized = (figure: Figure, size: number): Figure => mapFigure(figure, (shape) => scale(shape, size / 100));

export const badge: Composition = (ornament, width) => sized(ornament.badge, width);

export const medallion: Composition = (ornament, width) => sized(ornament.medallion, width);

/** Whole tiles side by side, stretched a little to meet the ends. */
export const band: Composition = ({ tile }, width, height) => {
  const count = Math.max(1, Math.round(width / height));
  const pitch = width / count;
  return mapFigure(tile, (shape) => {
    const one = scale(shape, pitch / 100, height / 100);
    return times(count, (index) => move(one, (index - (count - 1) / 2) * pitch, 0)).flat();
  });
};

const rule = (width: number, height: number): Figure => ({ line: box(-width / 2, -height / 2, width, height) });

/** A ruled band with a cartouche in its middle, for a surah's name. */
export const titleFrame: Composition = (ornament, width, height) => {
  const inner = height - 8;
  const bandWidth = inner * Math.max(1, Math.floor((width * 0.27) / inner - 0.4));
  const end = move(scale(ornament.cartoucheEnd, inner / 100), width / 2 - bandWidth - 6 - inner * 0.64, 0);
  const cartouche = [
    ...curve(`M 0,${-inner / 2} L ${width / 2 - bandWidth - 6 - inner * 0.64},${-inner / 2}`),
    ...end,
    ...curve(`L 0,${inner / 2}`),
  ];
  const side = mapFigure(band(ornament, bandWidth, inner), (shape) => move(shape, (width - bandWidth) / 2 - 4, 0));
  return joinFigures([rule(width, height), mapFigure(joinFigures([side, { line: cartouche }]), mirrored)]);
};

/** How thick `pageFrame` is. */
export const frameThickness = (width: number): number => Math.round(width / 13);

/** A border of tiles between rules, for the two opening pages. */
export const pageFrame: Composition = (ornament, width, height) => {
  const thickness = frameThickness(width);
  const tile = thickness - 8;
  const [across, down] = [width - thickness, height - thickness];
  const top = mapFigure(band(ornament, across + tile, tile), (shape) => move(shape, 0, -down / 2));
  const side = mapFigure(band(ornament, down - tile, tile), (shape) => move(turn(shape, 1 / 4), across / 2, 0));
  const half = joinFigures([top, side]);
  const rules = [0, 4, 2 * thickness - 4, 2 * thickness].map((inset) => rule(width - inset, height - inset));
  return joinFigures([half, mapFigure(half, (shape) => turn(shape, 1 / 2)), ...rules]);
};
