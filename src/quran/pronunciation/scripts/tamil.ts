import { abugida } from './abugida';

export const tamil = abugida({
  name: 'தமிழ்',
  language: 'ta',
  // prettier-ignore
  consonants: {
    ʾ: '’', b: 'ப', t: 'த', ṯ: 'ஸ', j: 'ஜ', ḥ: 'ஹ', ḫ: 'ஃக', d: 'த', ḏ: 'த', r: 'ர',
    z: 'ஜ', s: 'ஸ', š: 'ஷ', ṣ: 'ஸ', ḍ: 'ள', ṭ: 'த', ẓ: 'ள', ʿ: '‘', ġ: 'க', f: 'ஃப',
    q: 'க', k: 'க', l: 'ல', m: 'ம', n: 'ன', h: 'ஹ', w: 'வ', y: 'ய',
  },
  // prettier-ignore
  vowels: { a: ['அ', ''], ā: ['ஆ', 'ா'], i: ['இ', 'ி'], ī: ['ஈ', 'ீ'], u: ['உ', 'ு'], ū: ['ஊ', 'ூ'], ē: ['ஏ', 'ே'] },
  diphthongs: { ay: ['ஐ', 'ை'] },
  virama: '்',
  closed: { ʾ: 'ஃ', ʿ: 'ஃ' },
  joint: ' ',
  habits: [
    // No Tamil word starts with ன.
    [/(^| )ன(?!்)/g, '$1ந'],
    [/ஃஃ/g, 'ஃ'],
  ],
});
