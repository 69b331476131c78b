import { Refusal } from '../errors';
import { readNumber, withNotice, type Row, type SourceText } from './rows';

export const tanzilUrl = (id: string): string => `https://tanzil.net/trans/${id}?type=txt-2`;

const linesOf = (text: string): string[] => text.split(/\r*\n|\r/);

function readLine(line: string): Row | undefined {
  const [first, second, ...rest] = line.split('|');
  const [surah, verse] = [readNumber(first), readNumber(second)];
  return surah === undefined || verse === undefined ? undefined : { key: `${surah}:${verse}`, text: rest.join('|') };
}

/** Tanzil's text has no header: its first line with two filled cells is a verse. */
export function looksLikeTanzil(text: string): boolean {
  const first = linesOf(text.slice(0, 8192)).find((line) => /[^|]\|[^|]/.test(line) && !line.startsWith('#'));
  return readLine(first ?? '') !== undefined;
}

/** `surah|verse|text` on each line, and a notice whose lines start with `#`. */
export function parseTanzil(text: string): SourceText {
  const rows: Row[] = [];
  const noticeLines: string[] = [];
  linesOf(text).forEach((line, index) => {
    const row = readLine(line);
    if (row) rows.push({ line: index + 1, ...row });
    else if (line.trimStart().startsWith('#')) noticeLines.push(line.replace(/\|+$/, '').trim());
    // Above the verses it is a title. Among them it may be the rest of a verse, which must not be lost.
    else if (rows.length > 0 && /[\p{L}\p{N}]/u.test(line)) {
      throw new Refusal(
        `Line ${index + 1} is not "surah|verse|text". Put each verse on one line, and # before a remark.`,
      );
    }
  });
  // A bar that ends every verse is an empty column. On some verses only, it is Hindi's full stop.
  while (rows.length > 0 && rows.every((row) => row.text.endsWith('|'))) {
    for (const row of rows) row.text = row.text.slice(0, -1);
  }
  return withNotice(rows, noticeLines);
}
