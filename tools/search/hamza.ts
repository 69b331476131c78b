import { marked } from './marks';

type Vowel = 'a' | 'i' | 'u' | undefined;

function vowelOf(marks: string): Vowel {
  if (/[\u0650\u064d\u0656]/.test(marks)) return 'i';
  if (/[\u064f\u064c\u065e]/.test(marks)) return 'u';
  return /[\u064e\u064b\u0657]/.test(marks) ? 'a' : undefined;
}

const SEATS = { i: 'ئ', u: 'ؤ', a: 'أ' };

function seatsOf(before: string, written: string, own: Vowel, after: string): string[] {
  const previous = vowelOf(before.slice(-1));
  const afterYa = marked('ي<sukun>?$').test(before);
  const afterLong = marked('(?:ا|<dagger>|و<sukun>?)$').test(before);
  const joined = !afterLong && !marked('[دذرزو]<marks>$').test(before);
  if (!after) return [previous ? SEATS[previous] : 'ء', ...(afterYa ? ['ئ'] : [])];
  if (own === 'i' && marked('^[وف]?<a>?أ<a>(?:ف<a>)?$').test(before)) return written === 'ئ' ? ['ئ', 'إ'] : ['إ', 'ئ'];
  if (own === 'u' && marked('^أ<a>$').test(before)) return written === 'ؤ' ? ['ؤ', 'أ'] : ['أ', 'ؤ'];
  // On an alif, a hamza starts its word whatever is prefixed, or is already where modern spelling has it.
  if (written === 'أ' || written === 'إ') return [written];
  if (!own && written !== 'ء') return [written];
  if (own === 'i' || previous === 'i' || written === 'ئ') return ['ئ', written];
  if (own === 'u' && after.startsWith('و')) {
    return joined ? ['ئ', 'ؤ', 'ء'] : ['ء', 'ؤ', 'ئ', ...(previous === 'a' ? ['أ'] : [])];
  }
  if (own === 'u' || previous === 'u') return ['ؤ', written];
  if (afterYa) return ['ئ', 'أ', 'ء'];
  if (afterLong) return ['ء', 'ئ', 'أ'];
  if (after !== 'ا') return ['أ', 'ئ'];
  return joined ? ['ئ', 'أ'] : ['ء', 'أ'];
}

/** Puts each hamza on the seats that writers give it, as `{usual/other}`. */
export const seatHamzas = (word: string): string =>
  word.replace(marked('(?!^)([ءأإؤئ])(<marks>)'), (match, written: string, marks: string, at: number) => {
    const seats = seatsOf(word.slice(0, at), written, vowelOf(marks), word.slice(at + match.length));
    return `{${seats.join('/')}}${marks}`;
  });
