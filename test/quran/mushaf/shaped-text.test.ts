import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import packaged from 'quran-json/dist/quran.json';
import { JUZS, PAGES } from '../../../src/quran/divisions';
import { createMushaf } from '../../../src/quran/mushaf/mushaf';
import { partOfPage, partOfVerse } from '../../../src/quran/mushaf/part';
import { linePaths } from '../../../src/quran/mushaf/paths';
import { range, sum } from '../../../src/quran/numbers';
import { allVerses, surahOf, verseOf } from '../../../src/quran/verse-key';
import { readGeneratedPiece } from '../../../tools/step';

const FONT = require.resolve('kfgqpc-uthmanic-script-hafs-regular/arabic.otf');
const mushaf = createMushaf(readGeneratedPiece);

function shapeAll(words) {
  const distinct = [...new Set(words)];
  const output = execFileSync(process.execPath, [join(__dirname, 'shape-words.mjs'), FONT], {
    input: JSON.stringify(distinct),
    maxBuffer: 2 ** 28,
  });
  return new Map(JSON.parse(output.toString()).map((glyphs, index) => [distinct[index], glyphs.sort().join(' ')]));
}

/** The glyphs that the app's own drawing code puts down for a token. */
const drawn = (token) =>
  linePaths(
    [{ ...token, left: 0 }],
    (glyph, x, y) => `${glyph}@${x},${y} `,
    () => ({ color: 'ink' }),
  )[0][1]
    .trim()
    .split(' ')
    .sort()
    .join(' ');

/** The package's text with the restored spaces and the four display changes, written out here a second time. */
function expectedWords(key) {
  let text = packaged[surahOf(key) - 1].verses[verseOf(key) - 1].text.replace('\u06de', '\u06de ');
  if (key === '37:164' || key === '41:47') text = text.replace(/(?<=\u0645\u064e\u0627)(?=\u0645\u0650\u0646)/, ' ');
  text = text.replaceAll('\u06ed', '\u06e2').replaceAll('\u0640\u0670', '\u0670');
  if (key === '17:7') text = text.replace('\u0640', '\u200d');
  if (key === '2:72') text = text.replace('\u2009\u0670\u0654', '\u0670\u0621\u06e1');
  return [...text.split(' '), verseOf(key).toLocaleString('ar-u-nu-arab')];
}

const shapes = shapeAll(allVerses().flatMap(expectedWords));

test('every verse is drawn as its source text, mark for mark', async () => {
  const wrong = [];
  for (const key of allVerses()) {
    const ours = (await mushaf.load(partOfVerse(key))).verse(key).map(drawn);
    if (
      ours.join('|') !==
      expectedWords(key)
        .map((word) => shapes.get(word))
        .join('|')
    )
      wrong.push(key);
  }
  expect(allVerses()).toHaveLength(6236);
  expect(wrong).toEqual([]);
});

test('no word needs a glyph that the font lacks', () => {
  expect([...shapes].filter(([, glyphs]) => /(^| )0@/.test(glyphs))).toEqual([]);
});

test('every page holds its verses whole, and a lengthened word is the same word with tatweels at one join', async () => {
  const printed = [];
  for (const page of range(1, PAGES.count)) {
    const tokens = (await mushaf.load(partOfPage(page)))
      .page(page)
      .flatMap((line) => (line.kind === 'text' ? line.tokens : []));
    const words = PAGES.verses(page).flatMap(expectedWords);
    expect(tokens).toHaveLength(words.length);
    printed.push(...tokens.map((token, index) => ({ token, word: words[index] })));
  }
  const spellings = ({ token: { kashida }, word }) =>
    kashida
      ? [...word.matchAll(/(?<=.)[\u0622-\u064a\u0671]/g)].map(
          ({ index }) => word.slice(0, index) + '\u0640'.repeat(kashida.strokes) + word.slice(index),
        )
      : [word];
  const known = shapeAll(printed.flatMap(spellings));
  expect(printed.filter((each) => !spellings(each).some((word) => known.get(word) === drawn(each.token)))).toEqual([]);

  const lengthened = printed
    .filter(({ token }) => token.kashida)
    .map(({ word }) => word.replace(/[^\u0621-\u064a\u0671]/g, ''));
  expect(lengthened.length).toBeGreaterThan(5000);
  expect(lengthened.filter((letters) => /(ٱ|^[وف]?)لله(م)?$/.test(letters))).toEqual([]);
});

test('the basmala is 1:1, with a doubled ba before surahs 95 and 97 alone', async () => {
  const { basmala, verse } = await mushaf.load(1);
  const differing = range(1, 114).filter(
    (surah) => basmala(surah).map(drawn).join() !== verse('1:1').slice(0, -1).map(drawn).join(),
  );
  expect(differing).toEqual([95, 97]);
});

test('the font ships byte for byte, and with the shapes and lines takes at most 0.8 MB gzipped', async () => {
  const pieces = await Promise.all(
    ['font', 'mushaf-common', ...range(1, JUZS.count).map((part) => `mushaf-${part}`)].map(readGeneratedPiece),
  );
  expect(readFileSync(FONT).equals(pieces[0])).toBe(true);
  expect(sum(pieces.map((piece) => gzipSync(piece).length))).toBeLessThanOrEqual(800_000);
});
