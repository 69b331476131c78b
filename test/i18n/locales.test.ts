import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES, matchLanguage } from '../../src/i18n/languages';

const FOLDER = join(__dirname, '../../src/i18n/locales');
const CODES = readdirSync(FOLDER).map((file) => file.replace('.json', ''));
const PLURAL = /_(zero|one|two|few|many|other)$/;

// Phones have no plural rules of their own, so the app's must do. Node's are kept to judge them by.
const { PluralRules } = Intl;
delete Intl.PluralRules;

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

function read(code) {
  const { surahs, ...strings } = JSON.parse(readFileSync(join(FOLDER, `${code}.json`), 'utf8'));
  return { surahs, strings: new Map(flatten(strings)) };
}

const english = read('en');
const inEnglish = (key) => english.strings.get(key.replace(PLURAL, '_other')) ?? '';
const wordsOf = (text) => text.replace(/{{\w+}}/g, '').match(/\p{L}{2,}/gu) ?? [];

describe.each(CODES)('locale %s', (code) => {
  const { strings, surahs } = read(code);
  const rules = new PluralRules(code);

  test('has every key and every plural form, and no other', () => {
    const forms = (key) =>
      PLURAL.test(key) ? rules.resolvedOptions().pluralCategories.map((form) => key.replace(PLURAL, `_${form}`)) : key;
    expect([...strings.keys()].sort()).toEqual([...new Set([...english.strings.keys()].flatMap(forms))].sort());
    expect([...strings].filter(([, text]) => !text.trim())).toEqual([]);
  });

  test('has every placeholder', () => {
    const placeholders = (text) => [...new Set(text.match(/{+[^{}]*}+/g))].sort().join();
    // A form that stands for one number alone may spell it out.
    const namesOneNumber = (key) =>
      Array.from({ length: 200 }, (_, count) => rules.select(count)).filter((form) => key.endsWith(`_${form}`))
        .length === 1;
    expect(
      [...strings].filter(
        ([key, text]) => placeholders(namesOneNumber(key) ? `${text}{{count}}` : text) !== placeholders(inEnglish(key)),
      ),
    ).toEqual([]);
  });

  test('names all 114 surahs, each with a meaning', () => {
    expect(Object.keys(surahs)).toEqual(Array.from({ length: 114 }, (_, index) => `${index + 1}`));
    expect(Object.values(surahs).filter((entry) => entry.length !== 2 || !entry.every(Boolean))).toEqual([]);
    // Some alphabets cannot tell apart two names that differ only in an Arabic sound.
    expect(new Set(Object.values(surahs).map(([name]) => name)).size).toBeGreaterThan(111);
  });

  if (code === 'en') return;

  test('is not English in disguise', () => {
    const kept = [...strings].filter(([key, text]) => text === inEnglish(key) && wordsOf(text).length > 0);
    expect(kept.filter(([, text]) => wordsOf(text).length > 2)).toEqual([]);
    expect(kept.length / strings.size).toBeLessThan(0.12);
    expect(Object.keys(surahs).filter((id) => surahs[id][1] === english.surahs[id][1]).length).toBeLessThan(15);
  });

  test('is in its own script', () => {
    const { script } = new Intl.Locale(code).maximize();
    const own = { Hans: ['Han'], Jpan: ['Han', 'Hira', 'Kana'], Kore: ['Hang'] }[script] ?? [script];
    const among = (scripts) => scripts.map((name) => `\\p{scx=${name}}`).join('');
    const stray = new RegExp(`[^${among([...own, 'Latn', 'Zyyy', 'Zinh'])}]`, 'u');
    expect([...strings.values(), ...Object.values(surahs).flat()].filter((text) => stray.test(text))).toEqual([]);
    expect(
      [...strings].filter(
        ([key, text]) => wordsOf(inEnglish(key)).length > 1 && !new RegExp(`[${among(own)}]`, 'u').test(text),
      ),
    ).toEqual([]);
  });
});

describe('the interface', () => {
  async function speaking(code) {
    const { createI18n, loadLanguage } = await import('../../src/i18n/create-i18n');
    const i18n = createI18n();
    await loadLanguage(i18n, matchLanguage([code]));
    await i18n.changeLanguage(code);
    return i18n;
  }

  test('offers forty languages', () => {
    expect(LANGUAGES.map(({ code }) => code).sort()).toEqual([...CODES].sort());
    expect(CODES).toHaveLength(40);
  });

  test.each(CODES)('counts rightly in %s without Intl.PluralRules, and loads no other language', async (code) => {
    const i18n = await speaking(code);
    const bare = (text) => text.replace(/\{\{count\}\}|[\p{Nd}\u2068\u2069]/gu, '');
    for (const count of [0, 1, 2, 3, 5, 11, 21, 22, 100, 286]) {
      expect(bare(i18n.t('quran.verses', { count }))).toBe(
        bare(read(code).strings.get(`quran.verses_${new PluralRules(code).select(count)}`)),
      );
    }
    expect(Object.keys(i18n.store.data)).toEqual([code]);
  });

  test('writes numbers in the language’s digits, and keeps a value’s own direction and text', async () => {
    expect((await speaking('ar')).t('common.number', { value: '2:255' })).toBe('\u2068٢:٢٥٥\u2069');
    expect((await speaking('ur')).t('reader.actions', { verse: '2:255' })).toContain('\u20682:255\u2069');
    expect((await speaking('en')).t('common.number', { value: '<b>$t(common.back)' })).toBe('<b>$t(common.back)');
  });

  test.each([
    [['es-MX'], 'es'],
    [['cs-CZ', 'pt_BR'], 'pt'],
    [['zh-Hans-CN'], 'zh-Hans'],
    [['in-ID'], 'id'],
    [['tl-PH'], 'fil'],
    [['cs'], 'en'],
  ])('for a device in %j is in %s', (wanted, code) => {
    expect(matchLanguage(wanted).code).toBe(code);
  });
});
