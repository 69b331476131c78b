import { range } from '../../../src/quran/numbers';
import { parseVerseKey, verseAt, verseIndex, verseOf } from '../../../src/quran/verse-key';

/** What somebody who looked at an edition has found. */
export interface Marks {
  /** Verses whose text is wrong, such as "29:5 27:48-54". */
  withhold?: string;
  /** Verses that look wrong to the checks and are right. */
  sound?: string;
  /** It translates some verses together, and repeats the text on each. */
  grouped?: boolean;
}

/** The verse indexes in a list such as "29:5 27:48-54". */
export function parseVerseList(list: string = ''): number[] {
  return list
    .split(/[\s,]+/)
    .filter(Boolean)
    .flatMap((item) => {
      const [, surah, from, to = from] = /^(\d+):(\d+)(?:-(\d+))?$/.exec(item) ?? [];
      const [first, last] = [parseVerseKey(`${surah}:${from}`), parseVerseKey(`${surah}:${to}`)];
      if (!first || !last || verseOf(first) > verseOf(last)) {
        throw new Error(`"${item}" is not a verse such as 2:255, or a range such as 27:48-54`);
      }
      return range(verseIndex(first), verseIndex(last));
    });
}

/** Ascending verse indexes as runs of neighbours within a surah. */
export function runsOf(rows: readonly number[]): number[][] {
  const runs: number[][] = [];
  for (const row of rows) {
    const run = runs.at(-1);
    if (run?.at(-1) === row - 1 && verseOf(verseAt(row)) > 1) run.push(row);
    else runs.push([row]);
  }
  return runs;
}

/** In the form that `parseVerseList` reads. */
export const nameVerses = (rows: readonly number[]): string[] =>
  runsOf(rows).map((run) => verseAt(run[0]) + (run.length > 1 ? `-${verseOf(verseAt(run[run.length - 1]))}` : ''));
