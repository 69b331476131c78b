import type { VerseKey } from '../verse-key';
import { EM, MEASURE } from './metrics';
import type { PageLine, Token } from './part';
import { naturalWidth, reflow, setLine, type SetLine } from './typeset';

const LINES = 15;
/** Line height as a multiple of the size. Any tighter, and one line's marks run into the next. */
const LEADING = { least: 1.7, reflowed: 2, most: 2.5 };
/** A page is never drawn smaller than this to fit a low screen, such as a phone on its side. It scrolls instead. */
const SMALLEST_SIZE = 11;
const SCROLLING_SIZE = 32;

export type Row = { kind: 'header' | 'basmala'; surah: number } | { kind: 'text'; line: SetLine };

/** In points. */
export interface PageFit {
  size: number;
  rowHeight: number;
  width: number;
}

/** The size at which a page's printed lines fill a box. */
export function fitPage(width: number, height: number, measure = MEASURE, lines = LINES): PageFit {
  const widest = (width * EM) / measure;
  const fitted = Math.min(widest, height / lines / LEADING.least);
  const size = fitted >= Math.min(widest, SMALLEST_SIZE) ? fitted : Math.min(widest, SCROLLING_SIZE);
  const rowHeight = Math.max(size * LEADING.least, Math.min(height / lines, size * LEADING.most));
  return { size, rowHeight, width: (size * measure) / EM };
}

export const fitLargeText = (width: number, size: number): PageFit => ({
  size,
  rowHeight: size * LEADING.reflowed,
  width,
});

/** The two opening pages have short, centred lines inside a frame. */
export const isOpeningPage = (page: number): boolean => page <= 2;

/** A little short of the longest line, which is squeezed so that all can be larger. */
export const openingMeasure = (lines: readonly PageLine[]): number =>
  0.9 * Math.max(...lines.map((line) => (line.kind === 'text' ? naturalWidth(line.tokens) : 0)));

export const versesOn = (row: Row | undefined): VerseKey[] =>
  row?.kind === 'text' ? [...new Set(row.line.tokens.map(({ key }) => key as VerseKey))] : [];

/** Where a verse begins, if it is on the page. One that opens a surah comes with the title and basmala above it. */
export function rowOfVerse(rows: readonly Row[], verse: VerseKey): number | undefined {
  let row = rows.findIndex((each) => versesOn(each).includes(verse));
  while (row > 0 && rows[row - 1].kind !== 'text') row--;
  return row < 0 ? undefined : row;
}

/** The first verse from this row on. */
export const verseAtRow = (rows: readonly Row[], row: number): VerseKey | undefined =>
  versesOn(rows.find(({ kind }, index) => index >= row && kind === 'text'))[0];

export const printedRows = (lines: readonly PageLine[], measure = MEASURE): Row[] =>
  lines.map((line) =>
    line.kind === 'text'
      ? { kind: 'text', line: setLine(line.tokens, measure, line.centred ? 'centre' : 'justify') }
      : line,
  );

/** The same page with its words run on and broken afresh, for "Large text". */
export function reflowedRows(lines: readonly PageLine[], measure: number): Row[] {
  let run: Token[] = [];
  return lines.flatMap((line, index): Row[] => {
    if (line.kind !== 'text') return [line];
    run.push(...line.tokens);
    if (lines[index + 1]?.kind === 'text') return [];
    const set = reflow(run, measure, 'centre');
    run = [];
    return set.map((reflowed) => ({ kind: 'text', line: reflowed }));
  });
}
