import { Refusal } from '../errors';

/** One verse as a file gives it. Nothing about it has been checked. */
export interface Row {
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

export function decodeText(file: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file);
  } catch {
    throw new Refusal('The file is not UTF-8 text. Save it with the UTF-8 encoding ("CSV UTF-8" in a spreadsheet).');
  }
}
