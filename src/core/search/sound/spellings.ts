/**
 * What people mean by a spelling: the sounds it stands for, then after a slash those it may stand for. It covers English,
 * South Asian, Indonesian, Turkish, French and scholarly habits. Capitals stand for letters of other scripts.
 */
// prettier-ignore
export const SPELLINGS: Record<string, string> = {
  a: 'a', e: 'a/i', ee: 'i/a', i: 'i', y: 'i', o: 'au', oo: 'u/a', u: 'u', w: 'u', v: 'u',
  b: 'b', p: 'bf', f: 'f', ph: 'f', m: 'm/n', n: 'n/m', ng: 'n', l: 'l', r: 'r',
  t: 'tṭ', th: 'ṯṭ/ḏẓt', ts: 'ṯ', d: 'dḍ/ḏẓ', dh: 'ḏḍẓ/d', dz: 'ḏẓ/zjḍ', z: 'zḏẓ/ḍ', zh: 'ẓ/ḏzj',
  s: 'sṣṯ/š', sh: 'šṣ/s', sy: 'š/sṣ', ch: 'š/ḫ', j: 'j/izḏẓ', dj: 'j', c: 'j/kqsṣ',
  h: 'hḫ', kh: 'ḫ/qkh', x: 'ḫ/šh', k: 'kq/ḫ', q: 'q/k', g: 'ġ/jq', gh: 'ġ/q',
  // Digits stand for letters in chat.
  5: 'ḫ', 6: 'ṭ', 7: 'h', 9: 'qṣ',
  A: 'a/u', J: 'jzḏẓ/ḍ', K: 'kqġḫ', L: 'ḍẓl', N: 'nm', Q: 'ḫq/k', S: 'sṣṯz', T: 'tṭdḏ', W: 'u', Z: 'zḏẓ/jḍ', D: 'dḍḏ/ẓ',
};

/** Often written and not meant: the vowel that an Indic consonant carries, and the w that makes a Malayalam one heavy. */
export const OPTIONAL = 'AW';
