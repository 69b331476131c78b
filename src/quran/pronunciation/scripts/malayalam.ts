import { abugida, NON_JOINER } from './abugida';

export const malayalam = abugida({
  name: 'മലയാളം',
  language: 'ml',
  // prettier-ignore
  consonants: {
    ʾ: '’', b: 'ബ', t: 'ത', ṯ: 'ഥ', j: 'ജ', ḥ: 'ഹ', ḫ: 'ഖ', d: 'ദ', ḏ: 'ദ', r: 'റ',
    z: 'സ', s: 'സ', š: 'ശ', ṣ: 'സ്വ', ḍ: 'ള', ṭ: 'ത്വ', ẓ: 'ള', ʿ: '‘', ġ: 'ഗ', f: 'ഫ',
    q: 'ഖ', k: 'ക', l: 'ല', m: 'മ', n: 'ന', h: 'ഹ', w: 'വ', y: 'യ',
  },
  // prettier-ignore
  vowels: { a: ['അ', ''], ā: ['ആ', 'ാ'], i: ['ഇ', 'ി'], ī: ['ഈ', 'ീ'], u: ['ഉ', 'ു'], ū: ['ഊ', 'ൂ'], ē: ['ഏ', 'േ'] },
  diphthongs: { ay: ['ഐ', 'ൈ'], aw: ['ഔ', 'ൗ'] },
  virama: '്',
  // Several conjuncts are not read as their parts: ഹ്മ is "mh", and റ്റ is "tt".
  closing: `്${NON_JOINER}`,
  closed: { n: 'ൻ', l: 'ൽ', r: 'ർ', m: 'ം', ṣ: `സ്${NON_JOINER}`, ṭ: `ത്${NON_JOINER}` },
  doubled: { r: 'ർ', ṣ: 'സ്', ṭ: 'ത്' },
  joint: ' ',
  habits: [
    // An anusvara needs a vowel before it.
    [/(^|്|[ൻർൽ‘’\u200c])ം/g, '$1മ്'],
    [/\u200c(?![അ-ഹ])/g, ''],
  ],
});
