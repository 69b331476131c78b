import { joinFigures, mapFigure, type Figure, type Ornament } from '../figure';
import { around, curve, ellipse, move, regular, scale, times, turn } from '../geometry';

/** Kawung batik: four palm-fruit ovals, each with its two seeds, round a small lozenge. */
export function nusantara(): Ornament {
  const ovals = turn(around(4, move(ellipse(18, 29), 0, -36)), 1 / 8);
  const seeds = turn(around(4, [...move(ellipse(5, 7), 0, -46), ...move(ellipse(3.5), 0, -28)]), 1 / 8);
  const kawung: Figure = { line: ovals, tint: ovals, solid: [...seeds, ...regular(4, 6)] };
  const lobe = curve('C 12,-50 32,-50 41,-41 50,-32 50,-12 37,0');
  const quatrefoil = [...curve('M 0,-37'), ...around(4, lobe), 'Z'];
  const corners = times(4, (index) => mapFigure(kawung, (shape) => turn(move(scale(shape, 0.46), 23, 23), index / 4)));
  return {
    badge: { line: scale(quatrefoil, 0.94), tint: scale(quatrefoil, 0.8) },
    tile: kawung,
    medallion: joinFigures([...corners, { solid: around(4, move(regular(4, 4), 23, 0)) }]),
    cartoucheEnd: curve('C 48,-56 56,-14 28,0 56,14 48,56 0,50'),
  };
}
