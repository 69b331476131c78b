import { SOUND_MASK } from './alphabet';
import { COST, overlap, type Heard } from './hear';
import { WINDOW, type SoundIndex } from './sound-index';

const MOST_BITS = 30;
const WINDOWS_A_STEP = 256;

/**
 * The windows in which the query may start, by the fewest edits. A typo can spoil every gram of a short query, so this
 * reads the whole Quran, with Myers's bit-parallel edit distance and Hyyrö's swaps.
 */
export function* nearestWindows({ sounds }: SoundIndex, heard: readonly Heard[]): Generator<void, number[][]> {
  const pattern = heard.filter(({ spelling }, at) => !overlap(spelling, heard[at - 1]?.spelling)).slice(0, MOST_BITS);
  const size = pattern.length;
  const fits = Int32Array.from({ length: SOUND_MASK + 1 }, (_, sound) =>
    pattern.reduce((bits, { spelling }, at) => (spelling.costs[sound] <= COST.likely ? bits | (1 << at) : bits), 0),
  );
  const byEdits: number[][] = Array.from({ length: 2 + (size >> 2) }, () => []);
  let state = [-1, 0, 0, 0, size];

  function scan(from: number, to: number): void {
    const last = 1 << (size - 1);
    const tooMany = byEdits.length;
    let [up, down, same, fitBefore, edits] = state;
    for (let at = from; at < to; at++) {
      const fit = fits[sounds[at] & SOUND_MASK];
      same = (((~same & fit) << 1) & fitBefore) | (((fit & up) + up) ^ up) | fit | down;
      const more = down | ~(same | up);
      const fewer = same & up;
      if (more & last) edits++;
      else if (fewer & last) edits--;
      down = same & (more << 1);
      up = (fewer << 1) | ~(same | (more << 1));
      fitBefore = fit;
      if (edits < tooMany && fewer & last) byEdits[edits].push(Math.floor(Math.max(0, at + 1 - size) / WINDOW));
    }
    state = [up, down, same, fitBefore, edits];
  }
  for (let from = 0; from < sounds.length; from += WINDOWS_A_STEP * WINDOW) {
    scan(from, Math.min(sounds.length, from + WINDOWS_A_STEP * WINDOW));
    yield;
  }
  return byEdits;
}
