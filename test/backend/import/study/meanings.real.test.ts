import { gunzipSync } from 'node:zlib';
import { MEANING_LANGUAGES, meaningsJobs, meaningsUrl } from '../../../../backend/import/study/meanings';
import { ourWords } from '../../../../backend/import/study/our-words';
import { meaningOfWord, meaningsOf, parseWordsPack } from '../../../../src/catalog/words-pack';
import { allVerses, surahOf, verseOf } from '../../../../src/quran/verse-key';
import { bestStretch, buildPacks, mirror } from './mirror-packs';
import { arabicConsonants, editDistance, latinConsonants, matchSpelling } from './spelling';

let packs;
beforeAll(async () => {
  packs = await buildPacks(meaningsJobs(mirror), parseWordsPack);
}, 180_000);

it.each(MEANING_LANGUAGES)('%s covers each word once, in all but a few verses', (language) => {
  const verses = allVerses().map((key) => ({ key, last: meaningsOf(packs[`${language}-words`], key).at(-1) }));
  expect(verses.filter(({ key, last }) => last && last.lastWord !== ourWords().get(key).length)).toEqual([]);
  expect(verses.filter(({ last }) => !last).length).toBeLessThan(language === 'en' ? 1 : 30);
});

it('puts each English meaning on the word that its transliteration spells', async () => {
  const { verses } = JSON.parse(gunzipSync(await mirror.read(meaningsUrl('en'))).toString());
  const wrong = [...ourWords()].filter(([key, words]) => {
    const entries = verses[surahOf(key) * 1000 + verseOf(key)]
      .slice(0, -1)
      .flatMap(([text, spelt]) => spelt.split(/ |(?<=^baʿda)(?=mā$)/).map((part) => ({ text, spelt: part })));
    const owners = matchSpelling(
      words,
      entries.map(({ spelt }) => spelt),
    );
    const meanings = meaningsOf(packs['en-words'], key);
    return words.some((word, index) => {
      const own = entries.filter((_, at) => owners[at] === index + 1);
      const distance = editDistance(arabicConsonants(word), own.map(({ spelt }) => latinConsonants(spelt)).join(''));
      // The letters that open surahs have no vowels, and are transliterated by their names.
      const misspelt = distance > 2 && /[\u064e-\u0650]/.test(word);
      const shown = meaningOfWord(meanings, index + 1).text;
      return misspelt || own.some(({ text }) => !shown.includes(text.replace(/\s+/g, ' ').trim()));
    });
  });

  // In these the source's transliterations have slipped, and its meanings have not.
  expect(wrong.map(([key]) => key)).toEqual(['2:181', '8:6']);
  const spread = (key) => meaningsOf(packs['en-words'], key).find(({ firstWord, lastWord }) => lastWord > firstWord);
  const withArabic = (key) => [spread(key).text, ourWords().get(key)[spread(key).firstWord - 1]];
  for (const [key] of wrong) expect(withArabic(key)).toEqual(withArabic('13:37'));
});

const stems = (text = '') => [
  ...new Set(
    text
      .toLowerCase()
      .replace(/\(.*?\)/g, '')
      .match(/(?<![\p{L}\p{M}])[\p{L}\p{M}]{1,5}/gu),
  ),
];

/** The verses in which a run of meanings goes better with the English of the words beside them. */
function shiftedAgainstEnglish(pack) {
  const verses = allVerses().map((key) => {
    const english = meaningsOf(packs['en-words'], key);
    const englishAt = (word) => stems(meaningOfWord(english, word)?.text);
    const meanings = meaningsOf(pack, key).map(({ text, firstWord, lastWord }) => ({
      own: stems(text),
      english: [...new Set([...englishAt(firstWord), ...englishAt(lastWord)])],
      beside: [englishAt(firstWord - 1), englishAt(lastWord + 1)],
    }));
    return { key, meanings };
  });
  const counts = new Map<string, number>();
  for (const { own, english } of verses.flatMap(({ meanings }) => meanings)) {
    for (const a of [...own, ''])
      for (const b of [...english, '']) counts.set(`${a} ${b}`, (counts.get(`${a} ${b}`) ?? 0) + 1);
  }
  const count = (a, b) => counts.get(`${a} ${b}`) ?? 0;
  const dice = (own, english, itself) =>
    Math.max(
      0,
      ...own.flatMap((a) => english.map((b) => (2 * (count(a, b) - itself)) / (count(a, '') + count('', b)))),
    );
  const gains = (meanings, side) =>
    meanings.map(({ own, english, beside }) => dice(own, beside[side], 0) - dice(own, english, 1));
  return verses
    .filter(({ meanings }) => [0, 1].some((side) => bestStretch(gains(meanings, side)) > 1.1))
    .map(({ key }) => key);
}

/** German puts "almost" and "can" where English does not. */
const OTHER_WORD_ORDER = { de: ['14:17', '24:40'] };

it.each(MEANING_LANGUAGES.filter((language) => language !== 'en'))(
  '%s runs in step with English, but for a planted shift',
  (language) => {
    const { meanings } = packs[`${language}-words`];
    const planted = { meanings: { ...meanings, '2:7': `${meanings['2:7'].replace(/^.*?\t/, '')}\t` } };
    expect(shiftedAgainstEnglish(planted)).toEqual(['2:7', ...(OTHER_WORD_ORDER[language] ?? [])]);
  },
);
