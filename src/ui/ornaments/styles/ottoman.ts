import type { Ornament } from '../figure';
import { around, curve, ellipse, mirrored, move, scale, turn } from '../geometry';

/** Tulips and ogees. */
export function ottoman(): Ornament {
  const ogee = curve('M 0,-50 C 8,-32 44,-34 44,0 44,34 8,32 0,50 -8,32 -44,34 -44,0 -44,-34 -8,-32 0,-50 Z');
  const bloom = curve(
    'M 0,-30 Q 7,-20 6,-11 11,-21 21,-25 C 12,-10 22,13 0,14 -22,13 -12,-10 -21,-25 Q -11,-21 -6,-11 -7,-20 0,-30 Z',
  );
  const leaves = mirrored(curve('M 0,36 Q 6,18 24,14 16,29 0,36 Z'));
  const tulip = [...bloom, ...leaves, ...curve('M -1.3,13 1.3,13 1.3,36 -1.3,36 Z')];
  const petals = around(6, move(scale(ogee, 0.335, 0.42), 0, -29));
  return {
    badge: { line: ogee, tint: scale(ogee, 0.86) },
    tile: { line: scale(ogee, 50 / 44, 1), solid: scale(tulip, 0.9) },
    medallion: {
      line: [...petals, ...ellipse(6)],
      tint: petals,
      solid: [
        ...around(6, move(scale(tulip, 0.36), 0, -29.5)),
        ...turn(around(6, move(scale(ogee, 0.06, 0.1), 0, -41)), 1 / 12),
        ...ellipse(3),
      ],
    },
    cartoucheEnd: curve('C 44,-50 30,-10 64,0 30,10 44,50 0,50'),
  };
}
