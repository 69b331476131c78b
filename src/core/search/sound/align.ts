import { COST, type Heard } from './hear';

// A cell is a cost times SCALE plus where its match starts, so that the least cell carries its start along.
export const SCALE = 256;

/**
 * Weighted edit distance of what was typed to the recited sounds. `row[n]` is the cell for starting before sound n, and
 * the result's is the cell for ending there. Nothing, once every way costs more than `limit`.
 */
export function align(
  heard: readonly Heard[],
  recited: ArrayLike<number>,
  row: number[],
  limit: number,
): number[] | undefined {
  const size = recited.length;
  const ceiling = (limit + 1) * SCALE;
  const swap = COST.swap * SCALE;
  let above = row;
  let twoAbove = row;
  let leastAbove = 0;
  for (let typed = 0; typed < heard.length; typed++) {
    const { costs, skips } = heard[typed].spelling;
    const before = typed > 0 ? heard[typed - 1].spelling.costs : undefined;
    const drop = heard[typed].drop * SCALE;
    let cell = above[0] + drop;
    let least = cell;
    let fitted = false;
    const cells = [cell];
    for (let at = 0; at < size; at++) {
      const sound = recited[at];
      const cost = costs[sound];
      cell += skips[sound] * SCALE;
      let other = above[at] + cost * SCALE;
      if (other < cell) cell = other;
      other = above[at + 1] + drop;
      if (other < cell) cell = other;
      if (fitted && before && before[sound] < COST.vowel && twoAbove[at - 1] + swap < cell)
        cell = twoAbove[at - 1] + swap;
      fitted = cost < COST.vowel;
      cells[at + 1] = cell;
      if (cell < least) least = cell;
    }
    if (least >= ceiling && leastAbove + swap >= ceiling) return undefined;
    twoAbove = above;
    above = cells;
    leastAbove = least;
  }
  return above;
}
