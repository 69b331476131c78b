import type { TranslationPack } from '../../catalog/translation-pack';
import { verseTranslation } from '../../catalog/translation-text';
import { arabicDigits } from '../../quran/numbers';
import { surahById } from '../../quran/surahs';
import type { QuranText } from '../../quran/text';
import { surahOf, verseOf, versesBetween, type VerseKey } from '../../quran/verse-key';

export interface SharedVerses {
  readonly first: VerseKey;
  /** The end of a range within the same surah. */
  readonly last?: VerseKey;
  /** The translations on show. `label` names one whose pack credits no translator. */
  readonly translations: readonly { readonly pack: TranslationPack; readonly label?: string }[];
  /** The surah's name in the interface's script. The transliterated name by default. */
  readonly surahName?: string;
}

/** "2:255", or "2:255-257". */
export const rangeLabel = (first: VerseKey, last: VerseKey): string =>
  first === last ? first : `${first}-${verseOf(last)}`;

function translationLines(pack: TranslationPack, keys: readonly VerseKey[]): string[] {
  const lines = keys.flatMap((key) => {
    const translation = verseTranslation(pack, key);
    if (!translation.available) return [];
    const { text, group } = translation;
    if (group) return `(${verseOf(group.first)}-${verseOf(group.last)}) ${text}`;
    return keys.length > 1 ? `(${verseOf(key)}) ${text}` : text;
  });
  // Verses translated as one all hold the same text.
  return [...new Set(lines)];
}

/** What Share and Copy give: the Arabic, each translation with its translator, then "(Surah name s:v)". */
export async function shareText(quran: Pick<QuranText, 'verse'>, verses: SharedVerses): Promise<string> {
  const { first, last = first, translations, surahName = surahById(surahOf(first)).nameTranslit } = verses;
  const keys = versesBetween(first, last);
  const arabic = await Promise.all(keys.map((key) => quran.verse(key)));
  const numbered = arabic.map((text, index) => `${text} \ufd3f${arabicDigits(verseOf(keys[index]))}\ufd3e`);
  const meanings = translations.flatMap(({ pack, label }) => {
    const lines = translationLines(pack, keys);
    const translator = pack.credit?.author ?? label;
    if (lines.length === 0) return [];
    return (translator ? [...lines, `— ${translator}`] : lines).join('\n');
  });
  const reference = `(${surahName} ${rangeLabel(first, last)})`;
  return [keys.length > 1 ? numbered.join(' ') : arabic[0], ...meanings, reference].join('\n\n');
}
