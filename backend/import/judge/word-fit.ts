// An edition renders a recurring Arabic word in much the same way each time. So, in any language and with no
// dictionary, we can learn a run of letters that gives each such word away, and ask which verse a text belongs to.
import { VERSE_COUNT } from '../../../src/quran/verse-key';
import { arabicVerses } from '../arabic';
import type { Fit } from './fit';

const HASH_BITS = 18;
/** A word's run of letters is chosen from this many of its verses, which keeps a whole edition to a blink. */
const VERSES_STUDIED = 24;

interface Clue {
  run: number;
  /** What it adds to the fit when a text has the run, and when it lacks it. */
  present: number;
  absent: number;
}

const stemOf = (word: string): string =>
  word
    .replace(/[أإآٱ]/g, 'ا')
    .replace(/^[وف]?(?:[بك]?ال|لل)|^[وف](?=...)/, '')
    .replace(/(?<=...)(?:هما|كم|هم|هن|ها|نا|ون|ين|وا|ة|ه|ا)$/, '');

let recurring: { verses: number[]; studied: number[] }[] | undefined;

function findRecurringWords(): NonNullable<typeof recurring> {
  const versesByStem = new Map<string, number[]>();
  arabicVerses().forEach((text, verse) => {
    for (const stem of new Set(text.split(/ +/).map(stemOf))) {
      if (!versesByStem.get(stem)?.push(verse)) versesByStem.set(stem, [verse]);
    }
  });
  return [...versesByStem.values()]
    .filter(({ length }) => length >= 4 && length <= 500)
    .map((verses) => ({
      verses,
      studied: verses.filter((_, at) => at % Math.ceil(verses.length / VERSES_STUDIED) === 0),
    }));
}

/** The hashes of each text's runs of letters, and the number of texts that hold each. */
function hashRuns(texts: readonly string[]): { runs: Int32Array[]; textsWith: Uint16Array } {
  const runLength = /[\p{sc=Han}\p{sc=Hangul}]/u.test(texts.slice(0, 7).join()) ? 2 : 4;
  const textsWith = new Uint16Array(1 << HASH_BITS);
  const lastSeenIn = new Int16Array(1 << HASH_BITS).fill(-1);
  const runs = texts.map((text, row) => {
    const found = new Int32Array(text.length + 2);
    let count = 0;
    for (let start = -1; start + runLength <= text.length + 1; start++) {
      let hash = 0;
      for (let at = start; at < start + runLength; at++) {
        hash = Math.imul(hash ^ (at < 0 || at === text.length ? 32 : text.charCodeAt(at)), 0x9e3779b1);
      }
      hash >>>= 32 - HASH_BITS;
      if (lastSeenIn[hash] === row) continue;
      lastSeenIn[hash] = row;
      textsWith[hash]++;
      found[count++] = hash;
    }
    return found.subarray(0, count);
  });
  return { runs, textsWith };
}

function learnClues(runs: Int32Array[], textsWith: Uint16Array): Clue[][] {
  const clues = runs.map((): Clue[] => []);
  const counts = new Uint8Array(1 << HASH_BITS);
  for (const { verses, studied } of (recurring ??= findRecurringWords())) {
    let run = 0;
    let best = 0;
    for (const row of studied) {
      const hashes = runs[row];
      for (let at = 0; at < hashes.length; at++) {
        const count = ++counts[hashes[at]];
        if (count < 3) continue;
        const score = (count * count * count) / Math.max(textsWith[hashes[at]], verses.length / 2);
        if (score > best) [run, best] = [hashes[at], score];
      }
    }
    const withWord = (counts[run] - 1) / (studied.length + 0.5);
    const anywhere = textsWith[run] / VERSE_COUNT;
    counts.fill(0);
    if (withWord < 0.4 || withWord < 3 * anywhere) continue;
    const clue = { run, present: Math.log(withWord / anywhere), absent: Math.log((1 - withWord) / (1 - anywhere)) };
    for (const verse of verses) if (!clues[verse].some((other) => other.run === run)) clues[verse].push(clue);
  }
  return clues;
}

/** `texts` are an edition's letters by verse index. Asking about one row many times over is quickest. */
export function modelWords(texts: readonly string[]): Fit {
  const { runs, textsWith } = hashRuns(texts);
  const clues = learnClues(runs, textsWith);
  const heldBy = new Int16Array(1 << HASH_BITS).fill(-1);
  let markedRow = -1;
  return (row, verse) => {
    if (row !== markedRow) for (const run of runs[row]) heldBy[run] = row;
    markedRow = row;
    let fit = 0;
    for (const { run, present, absent } of clues[verse]) fit += heldBy[run] === row ? present : absent;
    return fit;
  };
}
