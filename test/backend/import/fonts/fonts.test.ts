import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { countCharacters } from '../../../../backend/import/fonts/characters';
import { uncovered } from '../../../../backend/import/fonts/coverage';
import { readFontFile } from '../../../../backend/import/fonts/font-pack';
import { fontFor, FONTS } from '../../../../backend/import/fonts/fonts';
import { languageFields } from '../../../../backend/import/languages';
import { quranJsonVerses } from '../../../../dev/stand-in/packs';
import { packPath } from '../../../../src/catalog/pack-entry';
import { asSheet, createWorkshop, ENGLISH } from '../editions';

const URDU = quranJsonVerses('ur');
const NASTALIQ = 'noto-nastaliq-urdu';
const font = (id: string) => FONTS.find((other) => other.id === id);
const choice = (...texts: string[]) => fontFor(countCharacters(texts))?.id;

describe('the choice of a font', () => {
  test.each([
    ['ps', 'noto-naskh-arabic'],
    ['sd', 'noto-naskh-arabic'],
    ['ug', 'noto-naskh-arabic'],
    ['ckb', 'noto-naskh-arabic'],
    ['nqo', 'noto-sans-nko'],
    ['dv', 'noto-sans-thaana'],
    ['am', 'noto-sans-ethiopic'],
    ['si', 'noto-sans-sinhala'],
    ['km', 'noto-sans-khmer'],
    ...['ar', 'fa', 'az', 'vi', 'kn', 'ja'].map((language) => [language, undefined]),
  ])('the letters of %s get %s', (language, id) => {
    const counts = countCharacters([languageFields(language).languageName]);
    expect(fontFor(counts)?.id).toBe(id);
    expect(uncovered(counts, font(id))).toEqual([]);
  });

  test('hooked letters and stacked tone marks get a Latin font', () => {
    expect([choice('ƙasa'), choice('ọ\u0300rọ\u0300')]).toEqual(['noto-serif', 'noto-serif']);
  });

  test('a quotation in another script, or no text at all, gets none', () => {
    expect(choice(...Object.values(ENGLISH), URDU['2:282'])).toBeUndefined();
    expect(choice()).toBeUndefined();
  });
});

test('a character is uncovered unless it is never drawn, or the system or the font has it', () => {
  const counts = countCharacters(['a\n\u200c\ufeff\ufdfa', '\ufd41\ue000\u0085\u0984\u{1e900}']);
  expect(uncovered(counts, undefined)).toEqual(['\ufd41', '\ue000', '\u0085', '\u0984', '\u{1e900}']);
  expect(uncovered(counts, font('noto-naskh-arabic'))).toEqual(['\ue000', '\u0085', '\u0984', '\u{1e900}']);
});

describe('publishing', () => {
  const add = (shop, id: string, language: string, verses) =>
    shop.run('--add', shop.write('own.csv', asSheet(verses)), '--id', id, '--language', language, '--translator', 'T');

  test('a font is published once, with its licence, for as long as a pack needs it', async () => {
    const shop = createWorkshop();
    await add(shop, 'ur-own', 'ur', URDU);
    expect(shop.entry('ur-own').fontId).toBe(NASTALIQ);
    expect(shop.entry(NASTALIQ).credit.notice).toMatch(/^Copyright .* Noto .*\n.*SIL Open Font License/);
    expect(readFileSync(join(shop.out, packPath(shop.entry(NASTALIQ)))).equals(readFontFile(font(NASTALIQ)))).toBe(
      true,
    );

    const files = shop.files();
    shop.remove('cache');
    await add(shop, 'ur-own', 'ur', URDU);
    expect(shop.files()).toEqual(files);

    await expect(shop.run('--withdraw', NASTALIQ)).rejects.toThrow('the last pack that needs it');
    expect((await shop.run('--withdraw', 'ur-own')).output).toContain(`withdrawn font ${NASTALIQ}`);
    expect(shop.catalog().packs).toEqual([]);
  });

  test('Latin letters get no font whatever the language, and a character that no font has is named', async () => {
    const shop = createWorkshop();
    const verses = { ...ENGLISH, '2:2': `${ENGLISH['2:2']} \ufd41` };
    const { output } = await add(shop, 'ur-roman', 'ur-Latn', verses);
    expect(shop.catalog().packs.map(({ id, fontId }) => [id, fontId])).toEqual([['ur-roman', undefined]]);
    expect(output).toContain('Readers of ur-roman may see boxes: no font has U+FD41');
    expect(shop.pack('ur-roman').verses).toEqual(verses);
  });
});
