import { invert } from '../../src/core/search/postings';
import {
  ENDS_WORD,
  FAMILY_BITS,
  FAMILY_OF,
  isVowel,
  SHARED,
  SOUND_MASK,
  SOUNDS,
} from '../../src/core/search/sound/alphabet';
import { GRAM, WINDOW, type SoundIndex } from '../../src/core/search/sound/sound-index';
import { SHORT } from '../../src/quran/pronunciation/phonemes';
import { reciteVerse } from '../../src/quran/pronunciation/recite';
import { plain } from '../../src/quran/pronunciation/symbols';

const COUNTS_AS: Record<string, string> = { ...SHORT, y: 'i', w: 'u', ḥ: 'h' };

function soundsOfVerse(text: string): number[] {
  const bytes: number[] = [];
  for (const word of reciteVerse(text)) {
    const sounds = word.sounds
      .map(({ phoneme }) => SOUNDS.indexOf(COUNTS_AS[plain(phoneme)] ?? plain(phoneme)))
      .filter((sound) => sound >= 0)
      .filter((sound, at, all) => sound !== all[at - 1]);
    if (bytes.length > 0 && sounds.length > 1 && sounds[0] === (bytes[bytes.length - 1] & SOUND_MASK)) {
      bytes[bytes.length - 1] |= SHARED;
      sounds.shift();
    }
    bytes.push(...sounds);
    bytes[bytes.length - 1] |= ENDS_WORD;
  }
  return bytes;
}

export function buildSoundIndex(texts: Iterable<string>): SoundIndex {
  const verses = Array.from(texts, soundsOfVerse);
  const verseStarts = new Uint32Array(verses.length + 1);
  verses.forEach((verse, at) => (verseStarts[at + 1] = verseStarts[at] + verse.length));
  const sounds = Uint8Array.from(verses.flat());

  const families = sounds.map((sound) => FAMILY_OF[sound & SOUND_MASK]);
  const grams: number[] = [];
  const windowStarts: number[] = [];
  families.forEach((family, at) => {
    if (at % WINDOW === 0) windowStarts.push(grams.length);
    if (isVowel(family)) return;
    let gram = 0;
    for (let next = at; next < at + GRAM; next++) gram = (gram << FAMILY_BITS) | (families[next] ?? 0);
    grams.push(gram);
  });
  const ends = Uint32Array.from([...windowStarts, grams.length]);
  return { sounds, verseStarts, windows: invert(Uint16Array.from(grams), 1 << (GRAM * FAMILY_BITS), ends) };
}
