import { HIZBS, JUZS, PAGES, QUARTERS } from '../../../src/quran/divisions';
import { createQuranText } from '../../../src/quran/text';
import { allVerses } from '../../../src/quran/verse-key';
import { readGeneratedPiece } from '../../../tools/step';

export function rows(): Promise<string[]> {
  const text = createQuranText(readGeneratedPiece);
  return Promise.all(
    allVerses().map(async (key) =>
      [key, PAGES.of(key), JUZS.of(key), HIZBS.of(key), QUARTERS.of(key), await text.verse(key)].join('\t'),
    ),
  );
}
