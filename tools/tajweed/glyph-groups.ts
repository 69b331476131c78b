import { reciteVerse } from '../../src/quran/pronunciation/recite';
import type { RecitedWord } from '../../src/quran/pronunciation/recited-word';
import { GROUP_OF_RULE, TAJWEED_GROUPS } from '../../src/quran/pronunciation/tajweed-groups';
import { wordsOf } from '../../src/quran/words';
import type { Shaper } from '../mushaf/shaper';

const SILENT = TAJWEED_GROUPS.indexOf('silent') + 1;
/** Pause marks and the sajda's line sit on a letter without being part of it. */
const SIGNS = /[\u06d6-\u06dc\u06e4]/;

function groupAt(text: string, { rules }: RecitedWord, offset: number): number {
  // The later of two rules is the narrower: a tanwin's, on a letter that has one of its own.
  const span = rules.filter(({ start, end }) => start <= offset && offset < end).pop();
  return span && !SIGNS.test(text[offset]) ? TAJWEED_GROUPS.indexOf(GROUP_OF_RULE[span.rule]) + 1 : 0;
}

/**
 * A ligature can have one colour only. It is never grey, which would hide a letter that is said, and stays plain when
 * most of its letters are. Of two colours, a madd's wins.
 */
function ligatureGroup(groups: number[]): number {
  const sounded = groups.filter((group) => group > SILENT);
  return sounded.length * 2 >= groups.length ? Math.max(...sounded) : 0;
}

/** The colour group of each glyph of a word, given the offset in `text` at which each glyph's characters start. */
function glyphGroups(text: string, word: RecitedWord, clusters: readonly number[]): number[] {
  const starts = word.letters.map(({ start }) => start);
  return clusters.map((cluster) => {
    // A ligature reaches over the marks between its letters, up to the next letter with a glyph of its own.
    const end = starts.find((start) => start > cluster && clusters.includes(start)) ?? text.length;
    const letters = starts.includes(cluster) ? starts.filter((start) => cluster <= start && start < end) : [];
    return letters.length > 1
      ? ligatureGroup(letters.map((start) => groupAt(text, word, start)))
      : groupAt(text, word, cluster);
  });
}

/** The colour groups of the glyphs of each word of a verse. */
export function verseGroups(verseText: string, shaper: Pick<Shaper, 'shapeWord'>): number[][] {
  const recited = reciteVerse(verseText);
  return wordsOf(verseText).map((text, index) => {
    const clusters = shaper.shapeWord(text).glyphs.map(({ cluster }) => cluster);
    return glyphGroups(text, recited[index], clusters);
  });
}
