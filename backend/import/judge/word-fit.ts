// An edition renders a recurring Arabic word in much the same way each time. So, in any language and with no
// dictionary, we can learn a run of letters that gives each such word away, and ask which verse a text belongs to.
import { sum } from '../../../src/quran/numbers';
import { VERSE_COUNT } from '../../../src/quran/verse-key';
import { arabicVerses } from '../arabic';
import type { Fit } from './fit';

const HASH_BITS = 18;
const SPACE = 32;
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

/** The runs of letters in each text, as small numbers, and how many texts hold each. */
function findRuns(texts: readonly string[]): { runs: Int32Array[]; textsWith: Uint16Array } {
  // Shifting keeps the last four letters in 32 bits, or two where a letter is a syllable.
  const shift = /[\p{sc=Han}\p{sc=Hangul}]/u.test(texts.slice(0, 7).join()) ? 16 : 8;
  const runByHash = new Int32Array(1 << HASH_BITS);
  const textsWith = new Uint16Array(runByHash.length + 1);
  const lastSeenIn = new Int16Array(runByHash.length + 1).fill(-1);
  const found = new Int32Array(sum(texts.map(({ length }) => length + 1)));
  const runs: Int32Array[] = [];
  let runCount = 0;
  let end = 0;
  for (let row = 0; row < texts.length; row++) {
    const text = texts[row];
    const start = end;
    let letters = SPACE;
    for (let at = 0; at <= text.length; at++) {
      letters = (letters << shift) ^ (at < text.length ? text.charCodeAt(at) : SPACE);
      const run = (runByHash[Math.imul(letters, 0x9e3779b1) >>> (32 - HASH_BITS)] ||= ++runCount);
      if (lastSeenIn[run] === row) continue;
      lastSeenIn[run] = row;
      textsWith[run]++;
      found[end++] = run;
    }
    runs.push(found.subarray(start, end));
  }
  return { runs, textsWith: textsWith.subarray(0, runCount + 1) };
}

function learnClues(runs: Int32Array[], textsWith: Uint16Array): Clue[][] {
  const clues = runs.map((): Clue[] => []);
  const counts = new Uint8Array(textsWith.length);
  for (const { verses, studied } of (recurring ??= findRecurringWords())) {
    let run = 0;
    let best = 0;
    for (const row of studied) {
      const held = runs[row];
      for (let at = 0; at < held.length; at++) {
        const count = ++counts[held[at]];
        if (count < 3) continue;
        const score = (count * count * count) / Math.max(textsWith[held[at]], verses.length / 2);
        if (score <= best) continue;
        best = score;
        run = held[at];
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
  const { runs, textsWith } = findRuns(texts);
  const clues = learnClues(runs, textsWith);
  const heldBy = new Int16Array(textsWith.length).fill(-1);
  let markedRow = -1;
  return (row, verse) => {
    if (row !== markedRow) for (const run of runs[row]) heldBy[run] = row;
    markedRow = row;
    let fit = 0;
    for (const { run, present, absent } of clues[verse]) fit += heldBy[run] === row ? present : absent;
    return fit;
  };
}
