import type en from '../../i18n/locales/en.json';
import type { Consonant } from '../../quran/pronunciation/phonemes';

/** The string that says how each consonant is made, and the Arabic letter that the string compares it with. */
export const ARTICULATION: Record<Consonant, readonly [how: keyof typeof en.pronunciation.sounds, like?: string]> = {
  ʾ: ['hamza'],
  b: ['b'],
  t: ['t'],
  ṯ: ['th'],
  j: ['j'],
  ḥ: ['throat'],
  ḫ: ['kh'],
  d: ['voiced', 'ت'],
  ḏ: ['voiced', 'ث'],
  r: ['r'],
  z: ['voiced', 'س'],
  s: ['s'],
  š: ['sh'],
  ṣ: ['heavy', 'س'],
  ḍ: ['dad'],
  ṭ: ['heavy', 'ت'],
  ẓ: ['heavy', 'ذ'],
  ʿ: ['voiced', 'ح'],
  ġ: ['voiced', 'خ'],
  f: ['f'],
  q: ['deeper', 'ك'],
  k: ['k'],
  l: ['l'],
  m: ['m'],
  n: ['n'],
  h: ['h'],
  w: ['w'],
  y: ['y'],
};
