import { surahOf, verseOf, versesOfSurah, type VerseKey } from '../quran/verse-key';
import { splitAtMarkers, splitFootnotes } from './footnotes';
import type { TranslationPack } from './translation-pack';
import { leadingNumber } from './verse-numbers';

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

type Texts = Pick<TranslationPack, 'verses' | 'footnotes' | 'withheld' | 'groups'>;

/** Whether an edition writes "7. " before each verse, and "(7)" after it. */
interface Numbering {
  before: boolean;
  after: boolean;
}

const CLOSING_NUMBERS = / ?\([\d\s\u0640\u060c\u200d,–-]+\)/g;
const numberings = new WeakMap<Texts['verses'], Numbering>();

function numberingOf({ verses }: Texts): Numbering {
  let numbering = numberings.get(verses);
  if (!numbering) {
    const usually = (test: (text: string, verse: number) => boolean): boolean =>
      versesOfSurah(1).filter((key) => test(verses[key] ?? '', verseOf(key))).length > 3;
    numbering = {
      before: usually((text, verse) => leadingNumber(text)?.first === verse),
      after: usually((text, verse) => text.includes(`(${verse})`)),
    };
    numberings.set(verses, numbering);
  }
  return numbering;
}

/** Only the verse's own number goes, and only where it cannot be part of the sentence. */
function withoutVerseNumber(pack: Texts, key: VerseKey): string | undefined {
  let text = pack.verses[key];
  if (!text || pack.withheld?.includes(key)) return undefined;
  const { before, after } = numberingOf(pack);
  const spansVerse = (numbers: number[]): boolean =>
    Math.min(...numbers) <= verseOf(key) && verseOf(key) <= Math.max(...numbers);

  const leading = leadingNumber(text);
  if (leading && (before || leading.setApart) && spansVerse([leading.first, leading.last])) {
    text = text.slice(leading.length);
  }
  if (!after) return text;
  return text.replace(CLOSING_NUMBERS, (found) => (spansVerse((found.match(/\d+/g) ?? []).map(Number)) ? '' : found));
}

/** The verse's words alone, or nothing where its translation is withheld. */
export function cleanText(pack: Texts, key: VerseKey): string | undefined {
  const text = withoutVerseNumber(pack, key);
  return text && splitAtMarkers(text).runs.join('');
}

export function verseTranslation(pack: Texts, key: VerseKey): VerseTranslation {
  const marked = withoutVerseNumber(pack, key);
  if (!marked) return { available: false };

  const { runs, labels } = splitAtMarkers(marked);
  const footnotes = splitFootnotes(pack.footnotes?.[key] ?? '', labels);
  const parts: TextPart[] = [];
  runs.forEach((text, index) => {
    if (text) parts.push({ kind: 'text', text });
    const footnote = footnotes.get(labels[index]);
    if (footnote) parts.push({ kind: 'footnote', label: labels[index], text: footnote });
  });
  // A footnote that nothing points to goes at the end, so that it can still be read.
  footnotes.forEach((text, label) => {
    if (!labels.includes(label)) parts.push({ kind: 'footnote', label, text });
  });

  const group = pack.groups?.find(
    ([first, last]) =>
      surahOf(first) === surahOf(key) && verseOf(first) <= verseOf(key) && verseOf(key) <= verseOf(last),
  );
  return { available: true, text: runs.join(''), parts, group: group && { first: group[0], last: group[1] } };
}
