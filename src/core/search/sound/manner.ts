import { ENDS_WORD, GLIDE, HELD, isVowel, SHARED, SOUND_MASK } from './alphabet';
import { COST, type Heard, type Spelling } from './hear';

/** Enough keys to tell any two manners apart. */
const TELLING_KEYS = 8;

function refine({ spelling, keys }: Heard, marksLength: boolean, outermost: boolean): Spelling {
  const repeated = keys.trim() !== spelling.key;
  const held = repeated || /ee|oo/.test(keys);
  const glide = /[ywv]/.test(keys);
  // A word said before a pause loses its case ending, as "nimah" does the "an" of "nimatan".
  const mayBeStop = keys.endsWith(' ') && !isVowel(spelling.sounds[0]);

  function costOf(flags: number): number {
    // What a query's first or last sound shares with the word beside it was not typed.
    const unwritten = outermost && flags & SHARED ? 0 : COST.slight;
    let cost = !outermost && keys.includes(' ') !== !!(flags & ENDS_WORD) ? COST.slight : 0;
    if (held && !(flags & HELD)) cost += COST.slight;
    if (!held && flags & HELD && (marksLength || !isVowel(spelling.sounds[0]))) cost += unwritten;
    if (glide !== !!(flags & GLIDE)) cost += glide ? COST.likely : unwritten;
    return cost;
  }

  const costs = spelling.costs.slice();
  const skips = spelling.skips.slice();
  for (let flags = 0; flags < costs.length; flags += SOUND_MASK + 1) {
    const extra = costOf(flags);
    for (let at = flags; at <= flags + SOUND_MASK; at++) {
      costs[at] += extra;
      skips[at] = Math.min(skips[at], mayBeStop && isVowel(at - flags) ? COST.likely + COST.slight : COST.missed);
    }
    // A letter may be missing between the two, as in "yaalu" for "yafalu".
    if (repeated) for (const sound of spelling.sounds) skips[sound | flags] = 0;
  }
  return { ...spelling, costs, skips };
}

const refined = new Map<string, Spelling>();

/** Makes length, doubling, y, w and spaces count a little, to choose among verses that have the same sounds. */
export function withManner(heard: readonly Heard[]): Heard[] {
  const marksLength = heard.some(({ keys }) => /aa|ee|ii|oo|uu/.test(keys));
  return heard.map((one, at) => {
    const outermost = at === 0 || at === heard.length - 1;
    const keys = one.keys.slice(-TELLING_KEYS);
    const name = [one.spelling.key, one.spelling.families, keys, marksLength, outermost].join();
    const spelling = refined.get(name) ?? refine({ ...one, keys }, marksLength, outermost);
    refined.set(name, spelling);
    return { ...one, spelling };
  });
}
