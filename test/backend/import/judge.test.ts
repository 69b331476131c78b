import { judge } from '../../../backend/import/judge/judge';
import { nameVerses, parseVerseList, type Marks } from '../../../backend/import/judge/marks';
import { SOURCES } from '../../../backend/import/translations/import-translations';
import { FINDINGS } from '../../../backend/import/translations/sources/findings';
import { quranJsonVerses } from '../../../dev/stand-in/packs';
import { range } from '../../../src/quran/numbers';
import { ENGLISH, rowsOf, type Verses } from './editions';

const judged = (changes: Verses, marks?: Marks, edition = ENGLISH) => judge(rowsOf({ ...edition, ...changes }), marks);

const withheld = (...args: Parameters<typeof judged>) =>
  Object.fromEntries([...judged(...args).withheld].map(([reason, rows]) => [reason, nameVerses(rows).join(' ')]));

const shifted = (edition: Verses, surah: number, first: number, last: number, by: number) =>
  Object.fromEntries(range(first, last).map((verse) => [`${surah}:${verse}`, edition[`${surah}:${verse + by}`]]));

const NUMBERED = Object.fromEntries(rowsOf(ENGLISH).map(({ key, text }) => [key, `${key.split(':')[1]}. ${text}`]));

test('a sound edition passes whole, refrains and all', () => {
  expect(withheld({})).toEqual({});
  expect(withheld(NUMBERED)).toEqual({});
});

test('single verses with garbled letters are withheld, and a missing space is let through', () => {
  const changes = {
    '2:13': `${ENGLISH['2:13']} â€“`,
    '2:20': `${ENGLISH['2:20']} ????`,
    '2:30': `${ENGLISH['2:30']} a?b`,
  };
  expect(withheld(changes)).toEqual({ 'Garbled letters': '2:13 2:20' });
  expect(withheld(changes, { sound: '2:20' })).toEqual({ 'Garbled letters': '2:13' });
});

describe('an edition is refused', () => {
  test('for missing, empty and damaged verses, all named at once', () => {
    const { '2:5': _, '2:6': __, ...rest } = ENGLISH;
    const faults = {
      '3:1': ' . ',
      '4:1': `<b>${ENGLISH['4:1']}</b>`,
      '4:2': `${ENGLISH['4:2']}&quot;`,
      '5:1': '#NAME?',
    };
    expect(() => judged(faults, {}, rest)).toThrow(
      'Missing: 2:5-6\nEmpty: 3:1\nMarkup: 4:1-2\nA spreadsheet’s error: 5:1',
    );
  });

  test.each([
    ['1:8', /Row 9 has verse 1:8, which is not in/],
    ['1:7', /Row 9 has verse 1:7 a second time/],
  ])('for an extra row keyed %s', (key, message) => {
    expect(() => judge([...rowsOf(ENGLISH), { line: 9, key, text: 'x' }])).toThrow(message);
  });

  test('for the cut HTML entities in the Bengali', () => {
    expect(() => judge(rowsOf(quranJsonVerses('bn')))).toThrow(/cut HTML entity: 2:230, 3:97/);
  });

  test('for letters garbled by a wrong encoding', () => {
    const rows = rowsOf(quranJsonVerses('ru'));
    const garbled = (garble: (text: string) => string) => () =>
      judge(rows.map((row) => ({ ...row, text: garble(row.text) })));
    expect(garbled((text) => Buffer.from(text).toString('latin1'))).toThrow(/garbled/);
    expect(garbled((text) => text.replace(/\p{L}/gu, '?'))).toThrow(/garbled/);
  });

  test.each([
    ['en', 1],
    ['ur', -1],
    ['zh', 2],
  ])('for a run of %s verses shifted by %i', (language, by) => {
    const edition = quranJsonVerses(language);
    const message = `Shifted, each holding the verse ${Math.abs(by)} ${by > 0 ? 'after' : 'before'}: 6:40-47`;
    expect(() => judged(shifted(edition, 6, 40, 47, by), {}, edition)).toThrow(message);
  });

  test('for first verses that belong to the surah before', () => {
    const openings = Object.fromEntries(range(57, 72).map((surah) => [`${surah}:1`, ENGLISH[`${surah - 1}:1`]]));
    expect(() => judged(openings)).toThrow(/first verse of the surah 1 before: 57:1, 58:1, .*72:1$/);
  });

  test('for a run whose own numbers disagree with its keys', () => {
    const renumbered = Object.fromEntries(
      range(3, 5).map((verse) => [`55:${verse}`, `${verse + 1}. ${ENGLISH[`55:${verse}`]}`]),
    );
    expect(() => judged(renumbered, {}, NUMBERED)).toThrow('Numbered as other verses: 55:3-5');
  });

  test('when too many single verses are suspect', () => {
    const filler = Object.fromEntries(range(1, 100).map((verse) => [`2:${verse * 2}`, 'Not translated yet']));
    expect(() => judged(filler)).toThrow(/Same text as a different verse: 2:2, 2:4/);
  });

  test('when its text column was sorted apart from the keys', () => {
    const texts = Object.values(ENGLISH).reverse();
    expect(() => judge(rowsOf(ENGLISH).map(({ key }, at) => ({ key, text: texts[at] })))).toThrow(
      /do not follow the Arabic/,
    );
  });
});

describe('a single verse is withheld', () => {
  test('with its twin when they share a text, until the wrong one is marked', () => {
    const copy = { '29:5': `${ENGLISH['30:33']} [1].` };
    expect(withheld(copy)).toEqual({ 'Same text as a different verse': '29:5 30:33' });
    expect(withheld(copy, { withhold: '29:5' })).toEqual({ 'Marked as wrong': '29:5' });
    expect(withheld(copy, { sound: '29:5 30:33' })).toEqual({});
  });

  test('when only its own number tells it from its neighbour', () => {
    expect(withheld({ '3:30': `30. ${ENGLISH['3:29']}` }, {}, NUMBERED)).toEqual({
      'Same text as a different verse': '3:29-30',
    });
  });

  test('when it has changed places with a distant verse', () => {
    const swap = { '2:164': ENGLISH['4:43'], '4:43': ENGLISH['2:164'] };
    expect(withheld(swap)).toEqual({ 'Reads like another verse': '2:164 4:43' });
  });

  test('when it is cut short, or carries another number', () => {
    const faults = {
      '98:1': `1. ${ENGLISH['98:1'].split(' ').slice(-2).join(' ')}`,
      '39:45': `46. ${ENGLISH['39:45']}`,
    };
    expect(withheld(faults, {}, NUMBERED)).toEqual({ 'Cut short': '98:1', 'Numbered as another verse': '39:45' });
  });
});

test('marking the faults lets the rest of an edition through', () => {
  const faults = { ...shifted(ENGLISH, 6, 40, 47, 1), '3:1': '' };
  expect(withheld(faults, { withhold: '6:40-47, 3:1' })).toEqual({ 'Marked as wrong': '3:1 6:40-47' });
});

test('a grouped edition keeps neighbours that share a text, and no others', () => {
  const together = ['4:66', '4:67', '4:68'].map((key) => ENGLISH[key]).join(' ');
  const changes = { '4:66': together, '4:67': together, '4:68': together, '29:5': ENGLISH['30:33'] };
  expect(judged(changes, { grouped: true }).groups).toEqual([parseVerseList('4:66-68')]);
  expect(withheld(changes, { grouped: true })).toEqual({ 'Same text as a different verse': '29:5 30:33' });
  expect(withheld(changes)).toEqual({ 'Same text as a different verse': '4:66-68 29:5 30:33' });
});

test.each(['1:8', '2:9-3', 'two'])('%s is not a list of verses', (list) => {
  expect(() => parseVerseList(list)).toThrow(`"${list}" is not a verse`);
});

test('the source list has distinct ids, at most one first choice a language, and no stray finding', () => {
  const ids = SOURCES.map(({ id }) => id);
  expect(new Set(ids).size).toBe(ids.length);
  expect(ids).toEqual(expect.arrayContaining(Object.keys(FINDINGS)));
  const firstChoices = SOURCES.filter(({ alternative }) => !alternative).map(({ language }) => language);
  expect(firstChoices).toEqual([...new Set(firstChoices)]);
});
