import { verseIndex, type VerseKey } from '../quran/verse-key';
import type { TranslationPack } from './translation-pack';

export type TextPart = { kind: 'text'; text: string } | { kind: 'footnote'; label: string; text: string };

export type VerseTranslation =
  | { available: false }
  | {
      available: true;
      /** Without footnote markers or verse numbers: for reading, sharing and search. */
      text: string;
      /** The runs of `text`, with each footnote where it belongs. */
      parts: TextPart[];
      /** The verses that this text translates together. */
      group?: { first: VerseKey; last: VerseKey };
    };

/** The verse's words alone, or nothing where its translation is withheld. */
export function cleanText(pack: TranslationPack, key: VerseKey): string | undefined {
  return pack.verses[key]?.replace(/\[\d+\]/g, '');
}

export function verseTranslation(pack: TranslationPack, key: VerseKey): VerseTranslation {
  const text = cleanText(pack, key);
  if (!text) return { available: false };
  const index = verseIndex(key);
  const group = pack.groups?.find(([first, last]) => verseIndex(first) <= index && index <= verseIndex(last));
  const parts: TextPart[] = [{ kind: 'text', text }];
  const footnotes = pack.footnotes?.[key];
  if (footnotes) parts.push({ kind: 'footnote', label: '*', text: footnotes });
  return { available: true, text, parts, group: group && { first: group[0], last: group[1] } };
}
