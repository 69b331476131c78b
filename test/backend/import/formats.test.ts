import fc from 'fast-check';
import { parseOwnFile } from '../../../backend/import/translations/own-file';
import { quranJsonVerses } from '../../../dev/stand-in/packs';
import { arabicDigits } from '../../../src/quran/numbers';
import { asQuranEnc, asSheet, asTanzil, quoted, quranEncNotice, rowsOf, TANZIL_NOTICE } from './editions';

const VERSES = Object.fromEntries(Object.entries(quranJsonVerses('fr')).slice(0, 30));
const SHEET = asSheet(VERSES);

const read = (file: string | Buffer) => parseOwnFile(Buffer.from(file));
const versesIn = (file: string | Buffer) => Object.fromEntries(read(file).rows.map(({ key, text }) => [key, text]));

const table = (heading: string, row: (surah: string, verse: string, text: string) => string) =>
  [heading, ...rowsOf(VERSES).map(({ key, text }) => row(key.split(':')[0], key.split(':')[1], quoted(text)))].join(
    '\n',
  );

describe.each([
  ['QuranEnc CSV', asQuranEnc(VERSES)],
  ['Tanzil text', asTanzil(VERSES)],
  ['a spreadsheet', SHEET],
])('%s', (_, file) => {
  test.each([
    ['as it is', file],
    ['with a byte-order mark and Windows line ends', `\ufeff${file.replaceAll('\n', '\r\n')}\r\n`],
    ['with old Mac line ends', file.replaceAll('\n', '\r')],
    ['as UTF-16', Buffer.from(`\ufeff${file}`, 'utf16le')],
    ['under a title', `My translation\n\n${file}`],
  ])('is read %s', (_, saved) => expect(versesIn(saved)).toEqual(VERSES));

  test('is refused in an old encoding', () => {
    expect(() => read(Buffer.from(file, 'latin1'))).toThrow(/Line \d+ is not Unicode text. Save .* UTF-8/);
  });
});

test.each([
  ['semicolons', asSheet(VERSES, ';')],
  ['a line that names the delimiter', `sep=;\n${asSheet(VERSES, ';')}`],
  ['tabs', asSheet(VERSES, '\t')],
  ['no headings', SHEET.slice(SHEET.indexOf('\n') + 1)],
  ['headings in another language', table('Sourate,Verset,Texte', (...cells) => cells.join())],
  [
    'other columns, in another order',
    table('Text,Arabic,Ayah No.,Surah,Surah No.', (s, v, t) => `${t},x,${v},Name,${s}`),
  ],
  ['empty rows and columns', table(',surah,verse,text,,', (s, v, t) => `,,,,,\n,${s},${v},${t},,`)],
  ['a space after each comma', table('surah, verse, text', (...cells) => cells.join(', '))],
  ['numbers as 001 and 1.0', table('surah,verse,text', (s, v, t) => `00${s},${v}.0,${t}`)],
  ['Arabic digits', table('surah,verse,text', (s, v, t) => `${arabicDigits(+s)},${arabicDigits(+v)},${t}`)],
  ['the surah in merged cells', table('surah,verse,text', (s, v, t) => `${v === '1' ? s : ''},${v},${t}`)],
  ['headings repeated', SHEET.replace('\n2,1,', '\nsurah,verse,text\n2,1,')],
])('a spreadsheet is read with %s', (_, file) => expect(versesIn(file)).toEqual(VERSES));

test.each([
  ['a comma outside quotes', `${SHEET}\n3,1,one, two`, /Row 32 has more cells/],
  ['a verse that runs on to another row', SHEET.replace('\n2,1,', '\n,,the rest\n2,1,'), /Row 9 needs a number/],
  ['a surah given by name', SHEET.replace('\n2,1,', '\nCow,1,'), /Row 9 needs a number.*"Cow"/],
  [
    'two columns that could be the text',
    table('surah,verse,Arabic,French', (s, v, t) => `${s},${v},x,${t}`),
    /Which column/,
  ],
  ['an end cut off', SHEET.slice(0, -5), /cut short/],
  ['a Tanzil verse on two lines', asTanzil(VERSES).replace('\n2|1|', '\nthe rest\n2|1|'), /Line 8 is not/],
  ['no table', '<html>Sign in to the network</html>', /no table of verses/],
  ['nothing', '', /no table of verses/],
])('a file with %s is refused, and the cause named', (_, file, message) => expect(() => read(file)).toThrow(message));

test('the notice, version and footnotes are kept', () => {
  const source = read(asQuranEnc(VERSES, '2.0.10', { '1:2': '[1] One, "two".\n[2] Three.' }));
  expect(source).toMatchObject({ notice: quranEncNotice('2.0.10'), upstreamVersion: '2.0.10' });
  expect(source.rows[1].footnotes).toBe('[1] One, "two".\n[2] Three.');
  expect(read(asTanzil(VERSES))).toMatchObject({ notice: TANZIL_NOTICE, upstreamVersion: 'May 1, 2020' });
});

test.each([
  ['an empty last column', asTanzil(VERSES).replace(/$/gm, '|')],
  ['tabs', asTanzil(VERSES).replaceAll('|', '\t')],
])('Tanzil text that a spreadsheet saved with %s keeps its verses and notice', (_, file) => {
  expect([versesIn(file), read(file).notice]).toEqual([VERSES, TANZIL_NOTICE]);
});

test('any text comes back from any format as it went in', () => {
  const unit = fc.constantFrom('a', 'ಕ', 'ع', '😀', ' ', '1', ',', ';', '|', '\t', '"', '#', '\\', '\n');
  const text = fc.string({ unit, maxLength: 12 }).map((middle) => `x${middle}x`);
  fc.assert(
    fc.property(fc.array(text, { minLength: 1, maxLength: 7 }), fc.constantFrom(',', ';', '\t'), (texts, delimiter) => {
      const verses = Object.fromEntries(texts.map((text, at) => [`1:${at + 1}`, text]));
      expect(versesIn(asSheet(verses, delimiter))).toEqual(verses);
      expect(versesIn(asQuranEnc(verses))).toEqual(verses);
      if (!texts.join().includes('\n')) expect(versesIn(asTanzil(verses))).toEqual(verses);
    }),
    { seed: 3, numRuns: 300 },
  );
});
