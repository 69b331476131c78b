import { alphabet } from './alphabet';

/** Arabic l is soft to a Russian ear, except in the name of Allah. */
export const cyrillic = alphabet({
  name: 'Кириллица',
  language: 'ru',
  // prettier-ignore
  consonants: {
    ʾ: '’', b: 'б', t: 'т', ṯ: 'с', j: 'дж', ḥ: 'х', ḫ: 'хъ', d: 'д', ḏ: 'з', r: 'р',
    z: 'з', s: 'с', š: 'ш', ṣ: 'с', ḍ: 'д', ṭ: 'т', ẓ: 'з', ʿ: '‘', ġ: 'гъ', f: 'ф',
    q: 'къ', k: 'к', l: 'ль', m: 'м', n: 'н', h: 'х', w: 'в', y: 'й',
    ḷ: 'л',
  },
  vowels: { a: 'а', i: 'и', u: 'у', ā: 'аа', ī: 'ии', ū: 'уу', ē: 'ээ' },
  habits: [
    [/ав(?![аиув])/g, 'ау'],
    [/льл/g, 'лл'],
    [/ьа/g, 'я'],
    [/ьу/g, 'ю'],
    [/ьи/g, 'и'],
    // After a consonant, я and ю alone would only soften it, and the y would be lost.
    [/([бвджзкмнрстфхш])й(?=[ау])/g, '$1ъй'],
    [/йа/g, 'я'],
    [/йу/g, 'ю'],
  ],
});
