import { FAMILY_BITS, isVowel } from './alphabet';
import { COST, type Heard } from './hear';
import { GRAM, WINDOW, type SoundIndex } from './sound-index';

/** Every gram that may start at one typed sound. Where the query ends a sound short, any may follow. */
function gramsAt(heard: readonly Heard[], first: number): Set<number> {
  const grams = new Set<number>();
  function extend(at: number, gram: number, size: number): void {
    if (size === GRAM) grams.add(gram);
    else if (at < heard.length) {
      for (const family of heard[at].spelling.families) {
        if (size > 0 || !isVowel(family)) extend(at + 1, (gram << FAMILY_BITS) | family, size + 1);
      }
      if (size > 0 && at - first < GRAM + 1 && heard[at].drop <= COST.slight) extend(at + 1, gram, size);
    } else if (size === GRAM - 1) {
      for (let family = 0; family < 1 << FAMILY_BITS; family++) grams.add((gram << FAMILY_BITS) | family);
    }
  }
  extend(first, 0, 0);
  return grams;
}

/** The windows in which the query may start, likeliest first. Each gram votes, and a rare one counts for more. */
export function likelyWindows(
  { sounds, windows: { starts, groups } }: SoundIndex,
  heard: readonly Heard[],
): number[][] {
  const count = Math.ceil(sounds.length / WINDOW);
  const votes = new Uint16Array(count);
  const lastVoter = new Uint8Array(count);
  const voted: number[] = [];
  let offset = 0;
  heard.forEach(({ drop }, typed) => {
    const grams = Array.from(gramsAt(heard, typed));
    const places = grams.reduce((total, gram) => total + starts[gram + 1] - starts[gram], 0);
    const weight = Math.max(1, Math.min(6, Math.round(Math.log2(count / places))));
    // A sound or two more or fewer may have been typed, so the vote goes to two windows.
    const back = Math.floor(offset / WINDOW);
    for (const gram of grams) {
      for (let at = starts[gram], end = starts[gram + 1]; at < end; at++) {
        for (let window = groups[at] - back, last = window - 1; window >= last && window >= 0; window--) {
          if (lastVoter[window] === typed + 1) continue;
          if (votes[window] === 0) voted.push(window);
          lastVoter[window] = typed + 1;
          votes[window] += weight;
        }
      }
    }
    offset += drop > COST.slight ? 1 : 0.5;
  });
  const byVotes: number[][] = [];
  for (let at = 0; at < voted.length; at++) (byVotes[votes[voted[at]]] ??= []).push(voted[at]);
  return byVotes.filter(Boolean).reverse();
}
