import { abugida } from './abugida';

/** The inherent vowel is not an a, so a takes the sign of ā, and ā adds a hyphen, as Bengali Qurans do. */
export const bengali = abugida({
  name: 'বাংলা',
  language: 'bn',
  // prettier-ignore
  consonants: {
    ʾ: '’', b: 'ব', t: 'ত', ṯ: 'ছ', j: 'জ', ḥ: 'হ', ḫ: 'খ', d: 'দ', ḏ: 'য', r: 'র',
    z: 'ঝ', s: 'ছ', š: 'শ', ṣ: 'স', ḍ: 'দ', ṭ: 'ত', ẓ: 'জ', ʿ: '‘', ġ: 'গ', f: 'ফ',
    q: 'ক', k: 'ক', l: 'ল', m: 'ম', n: 'ন', h: 'হ', w: 'ওয়', y: 'ইয়',
  },
  // prettier-ignore
  vowels: { a: ['আ', 'া'], ā: ['আ-', 'া-'], i: ['ই', 'ি'], ī: ['ঈ', 'ী'], u: ['উ', 'ু'], ū: ['ঊ', 'ূ'], ē: ['এ-', 'ে-'] },
  virama: '্',
  closing: '',
  closed: { w: 'ও', y: 'ই', ŵ: 'ওঁ', ỹ: 'ইঁ' },
  doubled: { w: 'ও', y: '', r: 'র', s: 'ছ', ṯ: 'ছ', ṣ: 'স', š: 'শ', z: 'ঝ', ḏ: 'য', f: 'ফ', ḫ: 'খ', h: 'হ', ḥ: 'হ' },
  joint: ' ',
  habits: [
    [/^ইয়ু/, 'ইউ'],
    [/^ইয়ূ/, 'ইঊ'],
    [/ইইয়/g, 'ইয়্য'],
  ],
});
