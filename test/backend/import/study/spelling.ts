// Matches transliterated words to ours by their consonants alone, knowing nothing of the aligners' rules.
const ARABIC = 'بتثجحخدذرزسشصضطظعغفقكلمنهوية';
const LATIN = 'bttjhkdtrzsssdttcgfqklmnhwyt';

const LONG_VOWEL = /[وي](?![\u064b-\u0651\u0656\u0657\u065e\u06e1])/g;

export const arabicConsonants = (word: string) =>
  [...word.replace(LONG_VOWEL, '')].map((letter) => LATIN[ARABIC.indexOf(letter)] ?? '').join('');

export const latinConsonants = (word: string) =>
  word
    .replace(/AA|ʿ/g, 'c')
    .toLowerCase()
    .replace(/dh|ẓ/g, 't')
    .replace(/([tksg])h/g, '$1')
    .normalize('NFD')
    .replace(/[^a-z]/g, '')
    .replace(/(.)\1/g, '$1')
    .replace(/[aeiou]/g, '');

export function editDistance(a: string, b: string): number {
  let row = Array.from({ length: b.length + 1 }, (_, index) => index);
  for (let i = 0; i < a.length; i++) {
    const next = [i + 1];
    for (let j = 0; j < b.length; j++) next.push(Math.min(next[j] + 1, row[j + 1] + 1, row[j] + Number(a[i] !== b[j])));
    row = next;
  }
  return row[b.length];
}

/** Our word for each transliterated one, found by joining neighbours where that spells ours best. */
export function matchSpelling(words: readonly string[], transliterated: string[]): number[] {
  const ours = words.map(arabicConsonants);
  const theirs = transliterated.map(latinConsonants);
  function best(word: number, from: number): { cost: number; owners: number[] } {
    if (word === ours.length) return { cost: from === theirs.length ? 0 : Infinity, owners: [] };
    const spare = theirs.length - from - (ours.length - word);
    return Array.from({ length: spare + 1 }, (_, extra) => {
      const rest = best(word + 1, from + extra + 1);
      const cost = editDistance(ours[word], theirs.slice(from, from + extra + 1).join('')) + rest.cost;
      return { cost, owners: [...Array(extra + 1).fill(word + 1), ...rest.owners] };
    }).reduce((a, b) => (b.cost < a.cost ? b : a));
  }
  return best(0, 0).owners;
}
