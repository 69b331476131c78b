import type { Ornament } from '../figure';
import { curve, move, regular, scale, times, type Shape } from '../geometry';

/** Rows of pierced hexagons about the centre line, with this many in each row. */
const lattice = (rows: readonly number[], pitch: number): Shape =>
  rows.flatMap((count, row) =>
    times(count, (index) =>
      move(regular(6, pitch * 0.44), (index - (count - 1) / 2) * pitch, (row - (rows.length - 1) / 2) * pitch * 0.866),
    ).flat(),
  );

/** Jali lattice and cusped arches. */
export function mughal(): Ornament {
  const arch = curve(
    'M -41,46 -41,2 Q -49,-13 -35,-18 -36,-35 -19,-33 -15,-45 0,-50 15,-45 19,-33 36,-35 35,-18 49,-13 41,2 L 41,46 Z',
  );
  const halves = curve('M 50,-14.7 37.3,-7.3 37.3,7.3 50,14.7 Z M -50,-14.7 -37.3,-7.3 -37.3,7.3 -50,14.7 Z');
  return {
    badge: { line: arch, tint: scale(arch, 0.86) },
    tile: { line: lattice([3, 0, 3], 100 / 3), solid: [...lattice([2], 100 / 3), ...halves] },
    medallion: {
      line: [...arch, ...scale(arch, 0.91)],
      tint: scale(arch, 0.91),
      solid: move(lattice([2, 5, 6, 7, 6, 7, 6, 7, 6], 9.8), 0, 1),
    },
    cartoucheEnd: curve('Q 24,-54 22,-32 46,-36 42,-14 54,-10 60,0 54,10 42,14 46,36 22,32 24,54 0,50'),
  };
}
