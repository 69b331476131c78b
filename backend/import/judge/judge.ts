import { range } from '../../../src/quran/numbers';
import { parseVerseKey, VERSE_COUNT, verseIndex } from '../../../src/quran/verse-key';
import { arabicVerses } from '../arabic';
import { listSome, Refusal } from '../errors';
import type { Row } from '../formats/rows';
import { damageOf, isGarbled, mayBeGarbled } from './damage';
import type { Fit } from './fit';
import { modelLengths } from './length-fit';
import { lettersOf } from './letters';
import { nameVerses, parseVerseList, runsOf, type Marks } from './marks';
import { findMisnumbered } from './numbering';
import { findCopies, findGroups, findSameTexts } from './same-text';
import { findShifts } from './shifts';
import { modelWords } from './word-fit';

const EVERY_ROW = range(0, VERSE_COUNT - 1);

/** Sound editions reach 0.31, and verses in no order give about 1.1. */
const WIDEST_SPREAD = 0.5;
/** No sound translation in the source list reaches this. */
const SHIFT_EVIDENCE = 24;
const MOST_GARBLED = 60;
const MOST_SUSPECTS = 60;
/** So many neighbours with the wrong number are a shift, not slips of the pen. */
const MISNUMBERED_RUN = 3;
/** In the edition's own deviations. */
const CUT_SHORT = 7;
/** A row that suits its verse this badly is held against every other verse. */
const POOR_FIT = -2;
const BETTER_ELSEWHERE = 20;

export interface Verdict {
  /** By verse index. */
  rows: (Row | undefined)[];
  /** Verse indexes, by the reason. */
  withheld: Map<string, number[]>;
  groups: number[][];
}

function placeRows(rows: readonly Row[]): (Row | undefined)[] {
  if (rows.length === 0) throw new Refusal('The file holds no verses.');
  const placed = Array.from<Row | undefined>({ length: VERSE_COUNT });
  for (const row of rows) {
    const key = parseVerseKey(row.key);
    const where = row.line ? `Row ${row.line}` : 'The file';
    if (!key) throw new Refusal(`${where} has verse ${row.key}, which is not in the Quran's count of 6,236.`);
    if (placed[verseIndex(key)]) throw new Refusal(`${where} has verse ${key} a second time.`);
    placed[verseIndex(key)] = row;
  }
  return placed;
}

function byReason(rows: readonly number[], reasonFor: (row: number) => string | undefined): Map<string, number[]> {
  const found = new Map<string, number[]>();
  for (const row of rows) {
    const reason = reasonFor(row);
    if (reason && !found.get(reason)?.push(row)) found.set(reason, [row]);
  }
  return found;
}

function refuseFor(faults: Iterable<readonly [string, number[]]>): void {
  const lines = [...faults].map(([fault, rows]) => `${fault}: ${listSome(nameVerses(rows), 100)}`);
  if (lines.length > 0) throw new Refusal(lines.join('\n'));
}

/** Judges an edition by what it holds. Throws `Refusal` where more is wrong than single verses. */
export function judge(sourceRows: readonly Row[], marks: Marks = {}): Verdict {
  const rows = placeRows(sourceRows);
  const texts = rows.map((row) => row?.text ?? '');
  const letters = texts.map(lettersOf);
  const marked = new Set(parseVerseList(marks.withhold));
  const sound = new Set(parseVerseList(marks.sound));
  const unmarked = EVERY_ROW.filter((row) => !marked.has(row));

  const garbled = unmarked.filter((row) => mayBeGarbled(texts[row]));
  if (garbled.length > MOST_GARBLED) {
    throw new Refusal(
      `Letters were garbled by a wrong encoding. Save the original as UTF-8. See ${listSome(nameVerses(garbled))}`,
    );
  }
  refuseFor(
    byReason(unmarked, (row) => {
      if (!letters[row]) return rows[row] ? 'Empty' : 'Missing';
      return damageOf(texts[row]) ?? damageOf(rows[row]?.footnotes ?? '');
    }),
  );

  const sameTexts = findSameTexts(letters.map((text, row) => (marked.has(row) || sound.has(row) ? '' : text)));
  const groups = marks.grouped ? findGroups(sameTexts) : [];
  const copies = new Set(findCopies(sameTexts, groups));
  const settled = new Set([...marked, ...sound, ...groups.flat()]);
  const misnumbered = findMisnumbered(texts).filter((row) => !settled.has(row));

  const wordFit = modelWords(letters);
  const lengths = modelLengths(
    letters.map(({ length }) => length),
    arabicVerses().map(({ length }) => length),
  );
  if (lengths.spread > WIDEST_SPREAD) {
    throw new Refusal('The verses’ lengths do not follow the Arabic. Was the text sorted apart from its numbers?');
  }
  const fit: Fit = (row, verse) => (settled.has(row) ? 0 : wordFit(row, verse) + lengths.fit(row, verse));
  refuseFor([
    ...findShifts(fit, SHIFT_EVIDENCE).map(
      (shift) => [`Shifted, each holding ${shift.description}`, shift.rows] as const,
    ),
    ...runsOf(misnumbered)
      .filter(({ length }) => length >= MISNUMBERED_RUN)
      .map((run) => ['Numbered as other verses', run] as const),
  ]);

  const suitsAnother = (row: number): boolean => {
    const enough = fit(row, row) + BETTER_ELSEWHERE;
    return (
      wordFit(row, row) < POOR_FIT &&
      EVERY_ROW.some((verse) => wordFit(row, verse) > enough && fit(row, verse) > enough)
    );
  };
  const withheld = byReason(EVERY_ROW, (row) => {
    if (copies.has(row)) return 'Same text as a different verse';
    if (settled.has(row)) return undefined;
    if (isGarbled(texts[row])) return 'Garbled letters';
    if (misnumbered.includes(row)) return 'Numbered as another verse';
    if (suitsAnother(row)) return 'Reads like another verse';
    return lengths.shortfall(row) > CUT_SHORT ? 'Cut short' : undefined;
  });
  if ([...withheld.values()].flat().length > MOST_SUSPECTS) refuseFor(withheld);
  if (marked.size > 0)
    withheld.set(
      'Marked as wrong',
      EVERY_ROW.filter((row) => marked.has(row)),
    );
  return { rows, withheld, groups };
}
