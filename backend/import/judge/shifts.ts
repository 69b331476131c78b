import { range } from '../../../src/quran/numbers';
import { SURAHS } from '../../../src/quran/surahs';
import { firstVerseOfSurah, lastVerseOfSurah, VERSE_COUNT, verseIndex } from '../../../src/quran/verse-key';
import type { Fit } from './fit';

const OFFSETS = [-3, -2, -1, 1, 2, 3];
/** One row can give no more than this, so a shift is always several rows that agree. */
const MOST_FROM_ONE_ROW = 12;
const EVIDENCE_NEEDED = 30;

export interface Shift {
  /** Verse indexes. */
  rows: number[];
  /** What they seem to hold. */
  description: string;
  evidence: number;
}

const places = (offset: number): string => `${Math.abs(offset)} ${offset < 0 ? 'before' : 'after'}`;

/** The orders along which rows slip: the whole book, and the rows that a table of surahs fills in. */
const ORDERS = [
  { rows: range(0, VERSE_COUNT - 1), name: 'the verse' },
  { rows: SURAHS.map(({ id }) => verseIndex(firstVerseOfSurah(id))), name: 'the first verse of the surah' },
  { rows: SURAHS.map(({ id }) => verseIndex(lastVerseOfSurah(id))), name: 'the last verse of the surah' },
];

/** The stretches whose gains add up to enough, by Kadane's method. */
function strongStretches(gains: readonly number[], needed: number): { from: number; to: number; evidence: number }[] {
  const stretches = [];
  let current = { from: 0, to: 0, evidence: 0 };
  let total = 0;
  for (const [at, gain] of [...gains, -Infinity].entries()) {
    total += gain;
    if (total > current.evidence) current = { ...current, to: at, evidence: total };
    if (total > 0) continue;
    if (current.evidence >= needed) stretches.push(current);
    current = { from: at + 1, to: at + 1, evidence: (total = 0) };
  }
  return stretches;
}

/** Runs of rows that suit their neighbours' verses far better than their own. */
export function findShifts(fit: Fit, needed: number = EVIDENCE_NEEDED): Shift[] {
  const shifts = ORDERS.flatMap(({ rows, name }) => {
    const gains = rows.map((row, at) => {
      const own = fit(row, row);
      return OFFSETS.map((offset) =>
        at + offset in rows ? Math.min(fit(row, rows[at + offset]) - own, MOST_FROM_ONE_ROW) : 0,
      );
    });
    return OFFSETS.flatMap((offset, which) =>
      strongStretches(
        gains.map((row) => row[which]),
        needed,
      ).map(({ from, to, evidence }) => ({
        rows: rows.slice(from, to + 1),
        description: `${name} ${places(offset)}`,
        evidence,
      })),
    );
  });
  // Rows that are out of place suit almost any verse better than their own, so only the best account of them counts.
  return shifts.filter(
    (shift) =>
      !shifts.some((other) => other.evidence > shift.evidence && other.rows.some((row) => shift.rows.includes(row))),
  );
}
