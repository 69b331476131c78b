import { abugida } from './abugida';

export const telugu = abugida({
  name: 'తెలుగు',
  language: 'te',
  // prettier-ignore
  consonants: {
    ʾ: '’', b: 'బ', t: 'త', ṯ: 'స', j: 'జ', ḥ: 'హ', ḫ: 'ఖ', d: 'ద', ḏ: 'జ', r: 'ర',
    z: 'జ', s: 'స', š: 'ష', ṣ: 'స', ḍ: 'ద', ṭ: 'త', ẓ: 'జ', ʿ: '‘', ġ: 'గ', f: 'ఫ',
    q: 'ఖ', k: 'క', l: 'ల', m: 'మ', n: 'న', h: 'హ', w: 'వ', y: 'య',
  },
  // prettier-ignore
  vowels: { a: ['అ', ''], ā: ['ఆ', 'ా'], i: ['ఇ', 'ి'], ī: ['ఈ', 'ీ'], u: ['ఉ', 'ు'], ū: ['ఊ', 'ూ'], ē: ['ఏ', 'ే'] },
  diphthongs: { ay: ['ఐ', 'ై'], aw: ['ఔ', 'ౌ'] },
  virama: '్',
  joint: ' ',
});
