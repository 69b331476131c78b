import { abugida, NON_JOINER } from './abugida';

export const kannada = abugida({
  name: 'ಕನ್ನಡ',
  language: 'kn',
  // prettier-ignore
  consonants: {
    ʾ: '’', b: 'ಬ', t: 'ತ', ṯ: 'ಸ', j: 'ಜ', ḥ: 'ಹ', ḫ: 'ಖ', d: 'ದ', ḏ: 'ಝ', r: 'ರ',
    z: 'ಝ', s: 'ಸ', š: 'ಶ', ṣ: 'ಸ', ḍ: 'ದ', ṭ: 'ತ', ẓ: 'ಝ', ʿ: '‘', ġ: 'ಗ', f: 'ಫ',
    q: 'ಖ', k: 'ಕ', l: 'ಲ', m: 'ಮ', n: 'ನ', h: 'ಹ', w: 'ವ', y: 'ಯ',
  },
  // prettier-ignore
  vowels: { a: ['ಅ', ''], ā: ['ಆ', 'ಾ'], i: ['ಇ', 'ಿ'], ī: ['ಈ', 'ೀ'], u: ['ಉ', 'ು'], ū: ['ಊ', 'ೂ'], ē: ['ಏ', 'ೇ'] },
  diphthongs: { ay: ['ಐ', 'ೈ'], aw: ['ಔ', 'ೌ'] },
  virama: '್',
  // The joiner stacks the second r under the first, where a font would turn the first into an arkavattu.
  doubled: { r: 'ರ\u200d್' },
  joint: ' ',
  // ಝ is too wide to be read under another letter.
  habits: [[/್(?=ಝ)/g, `$&${NON_JOINER}`]],
});
