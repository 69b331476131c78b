import { parse, type Options } from 'csv-parse/sync';
import { Refusal } from '../errors';
import { columnsByContent, columnsByHeading, widthOf, type Columns } from './csv-columns';
import { readNumber, withNotice, type Row, type SourceText } from './rows';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_ABOVE_THE_VERSES = 50;
const CSV: Options = { relax_column_count: true, relax_quotes: true, record_delimiter: ['\r\n', '\n', '\r'] };

interface Layout {
  options: Options;
  columns: Columns;
  firstRow: number;
}

function findLayout(text: string): Layout {
  for (const delimiter of DELIMITERS) {
    const head = parse(text.slice(0, 16_384), { ...CSV, delimiter, skip_records_with_error: true });
    for (const [index, cells] of head.slice(0, ROWS_ABOVE_THE_VERSES).entries()) {
      const headed = columnsByHeading(cells);
      const columns = headed ?? columnsByContent(cells);
      // A quote opens a cell only at its very start, so a space typed after each delimiter has to go first.
      if (columns) {
        const options = { ...CSV, delimiter, ltrim: cells[columns.verse].startsWith(' ') };
        return { options, columns, firstRow: headed ? index + 1 : index };
      }
    }
  }
  throw new Refusal('Found no table of verses. It needs columns headed "surah", "verse" and "text".');
}

function readRecords(text: string, options: Options): string[][] {
  try {
    return parse(text, options);
  } catch (cause) {
    throw new Refusal('The CSV is cut short or has a stray quotation mark', { cause });
  }
}

const isNotice = (cells: readonly string[]): boolean =>
  /^(?:Translation Info|#[ -]|#$)/.test(cells.find(Boolean) ?? '') && !columnsByHeading(cells);

/** QuranEnc's CSV, or any spreadsheet's table of surah, verse and text. */
export function parseCsv(text: string): SourceText {
  const { options, columns, firstRow } = findLayout(text);
  const records = readRecords(text, options);
  const lastRow = records.findLastIndex((cells) => readNumber(cells[columns.verse]) !== undefined);
  const rows: Row[] = [];
  let surah: number | undefined;

  for (let index = firstRow; index < records.length; index++) {
    const cells = records[index];
    const line = index + 1;
    const verse = readNumber(cells[columns.verse]);
    const hasText = /\p{L}/u.test(cells[columns.text] ?? '');
    if (isNotice(cells) || (verse === undefined && (!hasText || columnsByHeading(cells)))) continue;
    // A spreadsheet's row of totals.
    if (index === lastRow && !hasText) continue;
    // Merged cells give the surah on its first verse only.
    if (cells[columns.surah]?.trim()) surah = readNumber(cells[columns.surah]);
    if (surah === undefined || verse === undefined) {
      const found = `"${cells[columns.surah]}" and "${cells[columns.verse]}"`;
      throw new Refusal(`Row ${line} needs a number for its surah and for its verse, and has ${found}.`);
    }
    if (widthOf(cells) > columns.width) {
      throw new Refusal(
        `Row ${line} has more cells than the first. Put quotation marks around text that holds "${options.delimiter}".`,
      );
    }
    rows.push({ line, key: `${surah}:${verse}`, text: cells[columns.text] ?? '', footnotes: cells[columns.footnotes] });
  }

  const noticeLines = records.filter(isNotice).map((cells) => cells.filter(Boolean).join(`${options.delimiter}`));
  return withNotice(rows, noticeLines);
}
