import { ARABIC_PIECE } from '../../src/core/search/arabic/arabic-index';
import { packSoundIndex, SOUND_PIECE } from '../../src/core/search/sound/sound-index';
import { packWordIndex } from '../../src/core/search/text/word-index';
import { surahs as englishNames } from '../../src/i18n/locales/en.json';
import { buildArabicIndex } from '../search/arabic-index';
import { buildSoundIndex } from '../search/sound-index';
import { readSourceText } from '../source/text';
import type { StepOutput } from '../step';

export function build(): StepOutput {
  const { verses } = readSourceText();
  // English meanings find a surah in any interface language, without loading the English interface.
  const meanings = Object.values(englishNames).map(([, meaning]) => meaning);
  return {
    'search-meanings.ts': `export const ENGLISH_MEANINGS: readonly string[] = ${JSON.stringify(meanings)};\n`,
    [ARABIC_PIECE]: packWordIndex(buildArabicIndex(verses.values())),
    [SOUND_PIECE]: packSoundIndex(buildSoundIndex(verses.values())),
  };
}
