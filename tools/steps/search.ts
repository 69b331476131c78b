import { ARABIC_PIECE } from '../../src/core/search/arabic/arabic-index';
import { packSoundIndex, SOUND_PIECE } from '../../src/core/search/sound/sound-index';
import { packWordIndex } from '../../src/core/search/text/word-index';
import { buildArabicIndex } from '../search/arabic-index';
import { buildSoundIndex } from '../search/sound-index';
import { readSourceText } from '../source/text';
import type { StepOutput } from '../step';

export function build(): StepOutput {
  const { verses } = readSourceText();
  return {
    [ARABIC_PIECE]: packWordIndex(buildArabicIndex(verses.values())),
    [SOUND_PIECE]: packSoundIndex(buildSoundIndex(verses.values())),
  };
}
