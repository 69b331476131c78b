import { PAGES } from '../../../src/quran/divisions';
import { createMushaf } from '../../../src/quran/mushaf/mushaf';
import { partOfPage } from '../../../src/quran/mushaf/part';
import { arabicDigits, range } from '../../../src/quran/numbers';
import { createQuranText } from '../../../src/quran/text';
import { verseOf } from '../../../src/quran/verse-key';
import { readGeneratedPiece } from '../../../tools/step';

export async function rows(): Promise<string[]> {
  const mushaf = createMushaf(readGeneratedPiece);
  const text = createQuranText(readGeneratedPiece);
  const printed: string[] = [];
  for (const page of range(1, PAGES.count)) {
    const unread = new Map<string | undefined, string[]>();
    for (const key of PAGES.verses(page))
      unread.set(key, [...(await text.verse(key)).split(' '), arabicDigits(verseOf(key))]);
    (await mushaf.load(partOfPage(page))).page(page).forEach((line, index) => {
      const words = line.kind === 'text' ? line.tokens.map(({ key }) => unread.get(key)?.shift()) : [];
      printed.push([page, index + 1, line.kind, words.join(' ')].join('\t'));
    });
  }
  return printed;
}
