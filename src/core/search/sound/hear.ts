import { ENDS_WORD, FAMILY_OF, GLIDE, HELD, isVowel, SOUND_MASK, SOUNDS } from './alphabet';
import { romanise } from './romanise';
import { OPTIONAL, SPELLINGS } from './spellings';

/** What a difference between the typed and the recited costs. */
export const COST = { slight: 1, likely: 2, vowel: 5, swap: 5, missed: 6, consonant: 8, wrong: 9 } as const;

export interface Spelling {
  key: string;
  /** The sounds that it stands for, as places in `SOUNDS`. */
  sounds: number[];
  /** The families of the sounds that it may stand for. */
  families: number[];
  /** By recited sound: the cost of taking this for it. */
  costs: Uint8Array;
  /** By recited sound: the cost of its not being typed after this. */
  skips: Uint8Array;
}

/** One typed sound. */
export interface Heard {
  spelling: Spelling;
  /** The cost of its not being recited. */
  drop: number;
  /** The keys that were typed for it, with a space after each that ends a word. */
  keys: string;
}

const placesOf = (sounds: string): number[] => Array.from(sounds, (sound) => SOUNDS.indexOf(sound));

function byRecited(costOf: (sound: number) => number): Uint8Array {
  const costs = new Uint8Array(GLIDE * 2);
  for (let sound = 0; sound <= SOUND_MASK; sound++) costs[sound] = costOf(sound);
  for (let flag = ENDS_WORD; flag <= GLIDE; flag *= 2) costs.copyWithin(flag, 0, flag);
  return costs;
}

function describe(key: string, last: boolean): Spelling {
  const [sure, maybe = ''] = SPELLINGS[key].split('/');
  const sounds = placesOf(sure);
  // A feminine ending is h at a stop and t elsewhere.
  const likely = placesOf(last && (key === 'h' || key === 't') ? 'ht' : maybe);
  const costs = byRecited((sound) => {
    if (sounds.includes(sound)) return 0;
    if (likely.includes(sound)) return COST.likely;
    return isVowel(sound) && isVowel(sounds[0]) ? COST.vowel : COST.wrong;
  });
  // Two letters may be two sounds after all, like the s and h of "ashab".
  const second = key.length === 2 && !isVowel(sounds[0]) ? placesOf(SPELLINGS[key[1]].split('/')[0]) : [];
  const skips = byRecited((sound) => (second.includes(sound) ? 0 : isVowel(sound) ? COST.vowel : COST.consonant));
  // People quote words as they sound alone, without their endings.
  for (const flags of [0, HELD, GLIDE, HELD | GLIDE]) {
    for (const sound of placesOf(flags ? 'aiu' : 'aiuhn'))
      skips[sound | flags | ENDS_WORD] = Math.min(skips[sound], COST.likely + (flags || SOUNDS[sound] === 'n' ? 1 : 0));
  }
  const families = Array.from(new Set([...sounds, ...likely].map((sound) => FAMILY_OF[sound])));
  return { key, sounds, families, costs, skips };
}

const described = new Map<string, Spelling>();

function spellingOf(key: string, last: boolean): Spelling {
  const name = last ? `${key} ` : key;
  if (!described.has(name)) described.set(name, describe(key, last));
  return described.get(name) as Spelling;
}

function keysOf(word: string): string[] {
  const keys: string[] = [];
  for (let at = 0; at < word.length;) {
    const pair = word.slice(at, at + 2);
    const key = SPELLINGS[pair] && !['ngh', 'tsh'].includes(word.slice(at, at + 3)) ? pair : word[at];
    if (SPELLINGS[key]) keys.push(key);
    at += key.length;
  }
  return keys;
}

export const overlap = (a: Spelling, b?: Spelling): boolean => !!b && a.sounds.some((sound) => b.costs[sound] === 0);

function dropOf(spelling: Spelling, atEdge: boolean, before?: Spelling, after?: Spelling): number {
  const { key, sounds } = spelling;
  if (OPTIONAL.includes(key)) return 0;
  if (overlap(spelling, before) || overlap(spelling, after)) return COST.slight;
  if (isVowel(sounds[0])) return atEdge ? COST.likely : COST.vowel;
  // People write the n of "min rabbihim" and the l of "al-rahman", which merge into the next sound.
  const merges =
    key === 'n' ? atEdge || /^[wy]/.test(after?.key ?? '') : key === 'l' && !!after && !isVowel(after.sounds[0]);
  return merges || (key === 'h' && !after) ? COST.likely + 1 : COST.consonant;
}

export function hearWords(romanised: readonly string[]): Heard[] {
  const typed: { spelling: Spelling; atEdge: boolean; keys: string }[] = [];
  for (const keys of romanised.map(keysOf)) {
    keys.forEach((key, at) => {
      const last = at === keys.length - 1;
      const doubled = SPELLINGS[typed[typed.length - 1]?.spelling.key] === SPELLINGS[key];
      if (!doubled) typed.push({ spelling: spellingOf(key, last), atEdge: last || at === 0, keys: '' });
      typed[typed.length - 1].keys += last ? `${key} ` : key;
    });
  }
  return typed.map(({ spelling, atEdge, keys }, at) => ({
    spelling,
    keys,
    drop: dropOf(spelling, atEdge, typed[at - 1]?.spelling, typed[at + 1]?.spelling),
  }));
}

/** The sounds of a text in Latin, Cyrillic or an Indic script. */
export const hear = (text: string): Heard[] => hearWords(romanise(text));
