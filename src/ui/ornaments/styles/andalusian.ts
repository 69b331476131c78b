import type { Ornament } from '../figure';
import { around, curve, polar, polygon, regular, times, turn, type Point, type Shape } from '../geometry';

/** A star of straps that pass over and under each other in turn, with a gap wherever one goes under. */
function interlace(points: number, skip: number, radius: number, width: number): Shape {
  const angle = Math.PI / points;
  const [, middle] = polar(radius, skip / points / 2);
  // Where an edge of the top strap meets a line `offset` from the middle of the strap `steps` round from it.
  const meet = (steps: number, edge: number, offset: number): Point => {
    const y = middle + edge;
    return [(y * Math.cos(2 * steps * angle) - middle - offset) / Math.sin(2 * steps * angle), y];
  };
  const crossings = times(2 * skip - 1, (index) => index - skip + 1).filter(Boolean);
  const unders = crossings.filter((_, index) => index % 2);
  const cut = (steps: number, side: number): Point[] =>
    [-width / 2, width / 2].map((edge) =>
      meet(steps, edge, Math.abs(steps) === skip ? edge : side * Math.sign(steps) * width),
    );
  const stops = [-skip, ...unders, skip];
  const pieces = stops.slice(1).map((end, index) => polygon([...cut(stops[index], -1), ...cut(end, 1).reverse()]));
  return around(points, pieces.flat());
}

/** Zellige interlace. */
export function andalusian(): Ornament {
  const strap = curve('M -51,-38 -29,-38 35,26 51,26 51,38 30,38 -34,-26 -51,-26 Z');
  const passingUnder = curve('M 51,-38 29,-38 5,-14 14,-5 35,-26 51,-26 Z');
  return {
    badge: { solid: interlace(12, 3, 48, 3) },
    tile: {
      solid: [...strap, ...around(2, passingUnder)],
      tint: around(2, curve('M 50,-18 38,-18 20,0 38,18 50,18 Z')),
    },
    medallion: {
      solid: [...interlace(12, 4, 47, 2.4), ...turn(interlace(8, 3, 15, 1.3), 1 / 16)],
      tint: regular(12, 22),
    },
    cartoucheEnd: curve('L 0,-34 C 22,-62 62,-40 62,0 62,40 22,62 0,34 L 0,50'),
  };
}
