import type { Ornament } from '../figure';
import { around, box, curve, mirrored, move, regular, scale, times, type Shape } from '../geometry';

const row = (count: number, pitch: number, shape: Shape): Shape =>
  times(count, (index) => move(shape, (index - (count - 1) / 2) * pitch, 0)).flat();

/** Bands of lozenges and chevrons, as on strip-woven cloth. */
export function sahel(): Ornament {
  const chevrons = mirrored(curve('M 10,-44 22,-44 50,0 22,44 10,44 38,0 Z'));
  const zigzag = move(row(6, 15, curve('M -7.5,3 0,-5 7.5,3 7.5,7 0,-1 -7.5,7 Z')), 0, -28);
  const teeth = move(row(9, 10, curve('M -5,0 0,-8 5,0 Z')), 0, -38);
  return {
    badge: {
      line: curve('M -24,-38 24,-38 50,0 24,38 -24,38 -50,0 Z'),
      solid: around(2, move(row(4, 12, curve('M -6,0 0,-11 6,0 Z')), 0, -38)),
    },
    tile: { solid: [...chevrons, ...scale(regular(4, 1), 9, 14)], line: scale(regular(4, 1), 24, 38) },
    medallion: {
      line: [...box(-45, -38, 90, 76), ...box(-45, -17, 90, 34), ...row(3, 30, regular(4, 15))],
      tint: row(3, 30, regular(4, 15)),
      solid: [...row(3, 30, regular(4, 7)), ...around(2, [...zigzag, ...teeth])],
    },
    cartoucheEnd: curve('L 8,-50 44,0 8,50 0,50'),
  };
}
