import { toUnsigned } from '../../src/quran/mushaf/shapes';
import type { ShapedWord } from './shaper';

const stepsOf = ({ glyphs, width }: ShapedWord): string[] =>
  glyphs.map(({ id, x, y }, index) => [id, toUnsigned((glyphs[index + 1]?.x ?? width) - x), toUnsigned(y)].join());

export interface StepTable {
  numbers: number[];
  encode(shape: ShapedWord): number[];
}

/** The commonest steps come first, where an index takes one byte. */
export function createStepTable(shapes: Iterable<ShapedWord>): StepTable {
  const uses = new Map<string, number>();
  for (const shape of shapes) for (const step of stepsOf(shape)) uses.set(step, (uses.get(step) ?? 0) + 1);
  const steps = [...uses].sort(([a, aUses], [b, bUses]) => bUses - aUses || (a < b ? -1 : 1)).map(([step]) => step);
  const indexes = new Map(steps.map((step, index) => [step, index + 1]));
  return {
    numbers: steps.flatMap((step) => step.split(',').map(Number)),
    encode: (shape) => [
      toUnsigned(shape.glyphs[0].x) + 1,
      ...stepsOf(shape).map((step) => indexes.get(step) as number),
      0,
    ],
  };
}
