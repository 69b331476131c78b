import { VERSE_COUNT } from '../../../quran/verse-key';
import { fold } from '../text/fold';
import { UNSPACED } from '../text/letters';
import { startWordIndex, type WordIndex } from '../text/word-index';

const VERSES_A_STEP = 20;
const NINE = 0x39;

/** "Qur'an," is found as quran, qur and an; "all-knowing" as allknowing, all and knowing; "sign814" as sign too. */
function spellWord(word: string): string {
  const folded = fold(word);
  const endsInDigit = folded.charCodeAt(folded.length - 1) <= NINE;
  if (!endsInDigit && !folded.includes(' ') && !folded.includes("'")) return folded && ` ${folded}`;
  const parts = folded.split(' ');
  const unbroken = parts.map((part) => part.replaceAll("'", ''));
  const forms = new Set([unbroken.join(''), ...unbroken, ...parts.flatMap((part) => part.split(/['\d]+/))]);
  return Array.from(forms, (form) => form && ` ${form}`).join('');
}

const spellRun = (run: string): string => ` ${fold(run).replaceAll(' ', '').replaceAll("'", '')}`;

/** Indexes a translation a few verses at a time, so that its caller can let the keyboard through between steps. */
export function* indexTranslation(textAt: (verse: number) => string): Generator<void, WordIndex> {
  // Where words have no spaces between them, a whole verse is one entry and its spaces count for nothing.
  const unspaced = [0, 1, 2].some((verse) => UNSPACED.test(textAt(verse)));
  const builder = startWordIndex(unspaced ? spellRun : spellWord);
  for (let verse = 0; verse < VERSE_COUNT; verse++) {
    builder.addVerse(unspaced ? [textAt(verse)] : textAt(verse).split(' '));
    if (verse % VERSES_A_STEP === 0) yield;
  }
  yield;
  return builder.finish();
}
