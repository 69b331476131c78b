import { Refusal } from '../errors';
import type { Row, SourceText } from './rows';

export const tanzilUrl = (id: string): string => `https://tanzil.net/trans/${id}?type=txt-2`;

/** `surah|verse|text` on each line, then a notice whose lines start with `#`. */
export function parseTanzil(text: string): SourceText {
  const rows: Row[] = [];
  const noticeLines: string[] = [];
  text.split(/\r\n?|\n/).forEach((line, index) => {
    const match = /^\s*(\d+)\s*\|\s*(\d+)\s*\|(.*)$/s.exec(line);
    if (match) rows.push({ line: index + 1, key: `${Number(match[1])}:${Number(match[2])}`, text: match[3] });
    else if (line.startsWith('#')) noticeLines.push(line);
    else if (line.trim()) throw new Refusal(`Line ${index + 1} is not "surah|verse|text"`);
  });
  const notice = noticeLines.join('\n') || undefined;
  return { rows, notice, upstreamVersion: notice && /Last Update: *(.+)/.exec(notice)?.[1] };
}
