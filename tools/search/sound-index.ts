import { invert } from '../../src/core/search/postings';
import {
  ENDS_WORD,
  FAMILY_BITS,
  FAMILY_OF,
  GLIDE,
  HELD,
  isVowel,
  SHARED,
  SOUND_MASK,
  SOUNDS,
} from '../../src/core/search/sound/alphabet';
import { GRAM, WINDOW, type SoundIndex } from '../../src/core/search/sound/sound-index';
import { isLong, isOneOf, SHORT } from '../../src/quran/pronunciation/phonemes';
import { reciteVerse } from '../../src/quran/pronunciation/recite';
import { plain } from '../../src/quran/pronunciation/symbols';

const COUNTS_AS: Record<string, string> = { ...SHORT, y: 'i', w: 'u', ḥ: 'h' };

function soundsOfWord(phonemes: readonly string[]): number[] {
  const sounds: number[] = [];
  for (const phoneme of phonemes) {
    const sound = SOUNDS.indexOf(COUNTS_AS[phoneme] ?? phoneme);
    if (sound < 0) continue;
    const flags = (isLong(phoneme) ? HELD : 0) | (isOneOf('yw', phoneme) ? GLIDE : 0);
    if (sounds.length > 0 && sound === (sounds[sounds.length - 1] & SOUND_MASK))
      sounds[sounds.length - 1] |= flags | HELD;
    else sounds.push(sound | flags);
  }
  return sounds;
}

function soundsOfVerse(text: string): number[] {
  const all: number[] = [];
  for (const word of reciteVerse(text)) {
    const sounds = soundsOfWord(word.sounds.map(({ phoneme }) => plain(phoneme)));
    const shared = all.length > 0 && sounds.length > 1 && ((sounds[0] ^ all[all.length - 1]) & SOUND_MASK) === 0;
    if (shared) all[all.length - 1] |= sounds[0] | SHARED | HELD;
    all.push(...sounds.slice(shared ? 1 : 0));
    all[all.length - 1] |= ENDS_WORD;
  }
  return all;
}

export function buildSoundIndex(texts: Iterable<string>): SoundIndex {
  const verses = Array.from(texts, soundsOfVerse);
  const verseStarts = new Uint32Array(verses.length + 1);
  verses.forEach((verse, at) => (verseStarts[at + 1] = verseStarts[at] + verse.length));
  const sounds = Uint16Array.from(verses.flat());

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
