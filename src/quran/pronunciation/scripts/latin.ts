import { alphabet } from './alphabet';

export const simpleLatin = alphabet({
  language: 'ar-Latn',
  // prettier-ignore
  consonants: {
    ʾ: '’', b: 'b', t: 't', ṯ: 'th', j: 'j', ḥ: 'h', ḫ: 'kh', d: 'd', ḏ: 'dh', r: 'r',
    z: 'z', s: 's', š: 'sh', ṣ: 's', ḍ: 'd', ṭ: 't', ẓ: 'z', ʿ: '‘', ġ: 'gh', f: 'f',
    q: 'q', k: 'k', l: 'l', m: 'm', n: 'n', h: 'h', w: 'w', y: 'y',
  },
  vowels: { a: 'a', i: 'i', u: 'u', ā: 'aa', ī: 'ee', ū: 'oo', ē: 'ey', â: 'aaa', î: 'eee', û: 'ooo' },
  habits: [[/(^|[^a])ay(?![aeiouy])/g, '$1ai']],
});

/** The letters of the Library of Congress and the International Journal of Middle East Studies. */
export const scholarlyLatin = alphabet({
  language: 'ar-Latn',
  // prettier-ignore
  consonants: {
    ʾ: 'ʾ', b: 'b', t: 't', ṯ: 'th', j: 'j', ḥ: 'ḥ', ḫ: 'kh', d: 'd', ḏ: 'dh', r: 'r',
    z: 'z', s: 's', š: 'sh', ṣ: 'ṣ', ḍ: 'ḍ', ṭ: 'ṭ', ẓ: 'ẓ', ʿ: 'ʿ', ġ: 'gh', f: 'f',
    q: 'q', k: 'k', l: 'l', m: 'm', n: 'n', h: 'h', w: 'w', y: 'y',
  },
  vowels: { a: 'a', i: 'i', u: 'u', ā: 'ā', ī: 'ī', ū: 'ū', ē: 'ē' },
});
