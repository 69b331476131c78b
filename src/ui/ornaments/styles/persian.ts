import type { Ornament } from '../figure';
import { around, curve, polar, polygon, regular, star, times, turn, type Shape } from '../geometry';

/** One unbroken line through every third of ten points. */
const decagram = (radius: number): Shape => polygon(times(10, (index) => polar(radius, (index * 3) / 10)));

/** Ten-fold girih. */
export function persian(): Ornament {
  const petals = turn(around(10, curve('M 0,-13.1 7.7,-23.8 7.7,-36.9 0,-39.4 -7.7,-36.9 -7.7,-23.8 Z')), 1 / 20);
  const kites = around(10, curve('M 0,-28 3,-37.5 0,-46.5 -3,-37.5 Z'));
  return {
    badge: { line: [...regular(10, 50), ...star(10, 3, 50)], tint: star(10, 3, 50) },
    tile: { line: turn(decagram(50), 1 / 4), solid: turn(star(10, 4, 23), 1 / 4) },
    medallion: { line: [...regular(10, 50), ...petals], tint: petals, solid: [...kites, ...star(10, 4, 18)] },
    cartoucheEnd: curve('L 30,-50 20,-19 46,0 20,19 30,50 0,50'),
  };
}
