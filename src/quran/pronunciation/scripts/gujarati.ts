import { abugida, NON_JOINER } from './abugida';

export const gujarati = abugida({
  name: 'ગુજરાતી',
  language: 'gu',
  // prettier-ignore
  consonants: {
    ʾ: '’', b: 'બ', t: 'ત', ṯ: 'સ', j: 'જ', ḥ: 'હ', ḫ: 'ખ', d: 'દ', ḏ: 'ઝ', r: 'ર',
    z: 'ઝ', s: 'સ', š: 'શ', ṣ: 'સ', ḍ: 'દ', ṭ: 'ત', ẓ: 'ઝ', ʿ: '‘', ġ: 'ગ', f: 'ફ',
    q: 'ક', k: 'ક', l: 'લ', m: 'મ', n: 'ન', h: 'હ', w: 'વ', y: 'ય',
  },
  // prettier-ignore
  vowels: { a: ['અ', ''], ā: ['આ', 'ા'], i: ['ઇ', 'િ'], ī: ['ઈ', 'ી'], u: ['ઉ', 'ુ'], ū: ['ઊ', 'ૂ'], ē: ['એ', 'ે'] },
  diphthongs: { ay: ['ઐ', 'ૈ'], aw: ['ઔ', 'ૌ'] },
  virama: '્',
  closed: { ŵ: 'ંવ્', ỹ: 'ંય્' },
  joint: ' ',
  // D and h have no half forms, and their conjuncts are rare or misread.
  habits: [[/([દહ])્(?!\1)(?=[ક-હ])/g, `$&${NON_JOINER}`]],
});
