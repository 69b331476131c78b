import { abugida, NON_JOINER } from './abugida';

/** As in Hindi Qurans, every vowelless consonant has its virama, so that one without it is read with its a. */
export const devanagari = abugida({
  name: 'देवनागरी',
  language: 'hi',
  // prettier-ignore
  consonants: {
    ʾ: '’', b: 'ब', t: 'त', ṯ: 'स', j: 'ज', ḥ: 'ह', ḫ: 'ख़', d: 'द', ḏ: 'ज़', r: 'र',
    z: 'ज़', s: 'स', š: 'श', ṣ: 'स', ḍ: 'द', ṭ: 'त', ẓ: 'ज़', ʿ: '‘', ġ: 'ग़', f: 'फ़',
    q: 'क़', k: 'क', l: 'ल', m: 'म', n: 'न', h: 'ह', w: 'व', y: 'य',
  },
  // prettier-ignore
  vowels: { a: ['अ', ''], ā: ['आ', 'ा'], i: ['इ', 'ि'], ī: ['ई', 'ी'], u: ['उ', 'ु'], ū: ['ऊ', 'ू'], ē: ['ए', 'े'] },
  diphthongs: { ay: ['ऐ', 'ै'], aw: ['औ', 'ौ'] },
  virama: '्',
  closed: { ŵ: 'ंव्', ỹ: 'ंय्' },
  joint: '-',
  // D and h have no half forms, and their conjuncts are rare or misread.
  habits: [[/([दह])्(?!\1)(?=[क-ह])/g, `$&${NON_JOINER}`]],
});
