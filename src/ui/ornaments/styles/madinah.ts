import type { Ornament } from '../figure';
import { around, curve, ellipse, move, star, turn } from '../geometry';

/** Eight-pointed stars. */
export function madinah(): Ornament {
  const petal = curve('M 0,-13 6.6,-28.9 0,-38.3 -6.6,-28.9 Z');
  return {
    badge: { line: star(8, 2, 50), tint: star(8, 2, 43) },
    tile: { line: star(8, 2, 50), tint: star(8, 2, 50), solid: star(8, 3, 26) },
    medallion: {
      line: [...star(8, 2, 50), ...star(8, 2, 46), ...around(8, petal), ...ellipse(3)],
      tint: around(8, petal),
      solid: turn(
        [...around(8, curve('M 0,-6 3.4,-12.5 0,-21 -3.4,-12.5 Z')), ...around(8, move(star(8, 2, 2.6), 0, -30))],
        1 / 16,
      ),
    },
    cartoucheEnd: curve('L 22,-50 22,-22 44,0 22,22 22,50 0,50'),
  };
}
