import { arabicVerses } from '../../../../backend/import/arabic';
import { judgeTafsir } from '../../../../backend/import/study/judge-tafsir';
import { plainText } from '../../../../backend/import/study/plain-text';
import { range } from '../../../../src/quran/numbers';
import { allVerses, verseIndex, versesBetween } from '../../../../src/quran/verse-key';

const original = arabicVerses().map((text, index) => `${index} ${text}`);
const translation = () => original.map(({ length }, index) => String(index).padEnd(length * 2, 'x'));

function leftOut(texts, facts = {}, against = original) {
  const shown = new Set(
    judgeTafsir(texts, facts, against ?? undefined).passages.flatMap(({ first, last }) => range(first, last)),
  );
  return allVerses().filter((_, index) => !shown.has(index));
}

function copied(texts, from, to) {
  texts[verseIndex(to)] = texts[verseIndex(from)];
  return texts;
}

function shifted(texts, first, last) {
  for (const key of versesBetween(first, last)) texts[verseIndex(key)] = `${texts[verseIndex(key) + 1]}.`;
  return texts;
}

it('passes a sound edition', () => expect(leftOut(translation())).toEqual([]));

it('withholds entries that are missing, cut short or listed as wrong', () => {
  const texts = Object.assign(translation(), { [verseIndex('2:5')]: '', [verseIndex('2:255')]: 'x' });
  expect(leftOut(texts, { wrong: ['3:7'] })).toEqual(['2:5', '2:255', '3:7']);
});

it('withholds both places of a copied entry, unless the wrong one is known', () => {
  expect(leftOut(copied(translation(), '11:48', '11:59'))).toEqual(['11:48', '11:59']);
  expect(leftOut(copied(translation(), '11:48', '11:59'), { wrong: ['11:59'] })).toEqual(['11:59']);
});

it('takes neighbours with one text for a group only where the original or the list says so', () => {
  const texts = copied(translation(), '2:3', '2:4');
  expect(leftOut(texts)).toEqual(['2:3', '2:4']);
  expect(leftOut(texts, {}, copied([...original], '2:3', '2:4'))).toEqual([]);
  expect(judgeTafsir(texts, { groups: ['2:3'] }, original).passages[9]).toMatchObject({ first: 9, last: 10 });
});

it.each([
  ['a translation', translation(), original],
  ['an Arabic tafsir', [...original], null],
])('withholds a shifted run in %s', (_, texts, against) => {
  const withheld = leftOut(shifted(texts, '4:10', '4:30'), {}, against);
  expect(withheld).toEqual(expect.arrayContaining(versesBetween('4:10', '4:30')));
  expect(withheld.length).toBeLessThan(25);
});

it('withholds entries that an old font encoding broke, and refuses an edition that is full of them', () => {
  const ending = (text, count) => translation().map((entry, index) => (index < count ? entry + text : entry));
  expect(leftOut(ending('কাÐ', 900))).toEqual(allVerses().slice(0, 900));
  expect(leftOut(ending('«কাণ্ড»', 900))).toEqual([]);
  expect(() => leftOut(ending('কাÐ', 2000))).toThrow(/^Garbled letters: 1:1, 1:2/);
});

it('refuses an edition with a long shift', () => {
  expect(() => leftOut(shifted(translation(), '4:1', '5:100'))).toThrow(/Shifted: 4:1, 4:2/);
});

it.each([
  ['<p>One &amp; two</p><p>Three<br>four&nbsp;</p>', 'One & two\nThree\nfour'],
  ['<script>alert(1)</script><img src=x onerror="alert(1)">A <b>word</b>', 'A word'],
  ['One\r\n\r\n two', 'One\ntwo'],
  ['<<слово>> 1 < 2 & 3', '<<слово>> 1 < 2 & 3'],
])('reads %j as plain paragraphs', (entry, text) => expect(plainText(entry)).toBe(text));
