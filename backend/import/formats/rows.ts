import { decodeBuffer } from 'encoding-sniffer';
import { DIGIT, valueOfDigits } from '../../../src/catalog/verse-numbers';
import { Refusal } from '../errors';

/** One verse as a file gives it. Nothing about it has been checked. */
export interface Row {
  /** A line of text, or a row of a spreadsheet. */
  line?: number;
  /** "surah:verse" */
  key: string;
  text: string;
  footnotes?: string;
}

export interface SourceText {
  rows: Row[];
  notice?: string;
  upstreamVersion?: string;
}

export function decodeText(file: Buffer): string {
  const text = decodeBuffer(file, { transportLayerEncodingLabel: 'utf-8' });
  const damage = text.search(/[\0\ufffd]/);
  if (damage < 0) return text;
  throw new Refusal(
    `Line ${text.slice(0, damage).split('\n').length} is not Unicode text. ` +
      'Save the file with the UTF-8 encoding ("CSV UTF-8" in a spreadsheet).',
  );
}

// Spreadsheets write 7 as 007, 7.0, 7E+00, '7 and ="7".
const NUMBER = new RegExp(`^(?:'|=")?(${DIGIT}+)(?:[.,]0+)?"?$`);

/** A surah's or verse's number, in any script's digits. */
export function readNumber(cell: string = ''): number | undefined {
  if (/^\d(?:\.\d+)?E\+\d+$/i.test(cell)) return Number(cell);
  const match = NUMBER.exec(cell.replace(/\p{Cf}/gu, '').trim());
  return match ? valueOfDigits(match[1]) : undefined;
}

/** QuranEnc's notice states a version, and Tanzil's only a date. */
export function withNotice(rows: Row[], noticeLines: readonly string[]): SourceText {
  const notice = noticeLines.join('\n');
  const version = /\(v([\d.]+)-csv/.exec(notice) ?? /Last Update: *(.+)/.exec(notice);
  return { rows, notice: notice || undefined, upstreamVersion: version?.[1] };
}
