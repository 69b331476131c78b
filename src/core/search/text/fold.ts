import { foldCharacter } from './letters';

const KEPT = 1;
const CHANGED = 2;
const GAP = 3;
const FIRST_COMPOSING = 0x900;

// Regular expressions and `normalize` are slow on phones, so each distinct character goes through them once.
const kinds = new Uint8Array(0x10000);
const changes = new Map<number, string>();

function learn(code: number): number {
  const character = String.fromCharCode(code);
  const folded = foldCharacter(character);
  if (folded !== character) changes.set(code, folded);
  return (kinds[code] = folded === ' ' ? GAP : folded === character ? KEPT : CHANGED);
}

/** The text as it is searched: no case, accents or punctuation but apostrophes, and one space between words. */
export function fold(text: string): string {
  let folded = '';
  let keptFrom = 0;
  let gap = false;
  let composing = false;
  for (let at = 0, end = text.length; at <= end; at++) {
    const code = at < end ? text.charCodeAt(at) : 0x20;
    const kind = kinds[code] || learn(code);
    if (code >= FIRST_COMPOSING && kind !== GAP) composing = true;
    if (kind === KEPT) continue;
    const letters = kind === GAP ? text.slice(keptFrom, at) : text.slice(keptFrom, at) + changes.get(code);
    if (letters) {
      folded += gap && folded ? ` ${letters}` : letters;
      gap = false;
    }
    if (kind === GAP) gap = true;
    keptFrom = at + 1;
  }
  // A vowel sign typed in two halves must equal the whole sign, and not start like another vowel.
  return composing ? folded.normalize('NFC') : folded;
}

/** The folded words of a query or a name. Apostrophes are dropped, so that Qur'an is Quran. */
export const foldWords = (text: string): string[] => fold(text).replaceAll("'", '').split(' ').filter(Boolean);
