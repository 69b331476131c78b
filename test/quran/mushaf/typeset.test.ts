import fc from 'fast-check';
import { parse } from 'opentype.js';
import { PAGES } from '../../../src/quran/divisions';
import { EM, INK_ABOVE, INK_BELOW, INK_BESIDE, MEASURE } from '../../../src/quran/mushaf/metrics';
import { createMushaf } from '../../../src/quran/mushaf/mushaf';
import { fitPage, printedRows, reflowedRows } from '../../../src/quran/mushaf/page-layout';
import { partOfPage } from '../../../src/quran/mushaf/part';
import { tokenAt } from '../../../src/quran/mushaf/typeset';
import { range } from '../../../src/quran/numbers';
import { wordsOf } from '../../../src/quran/words';
import { readSourceText } from '../../../tools/source/text';
import { readGeneratedPiece } from '../../../tools/step';

const mushaf = createMushaf(readGeneratedPiece);
const pages = [];
let font;

beforeAll(async () => {
  for (const page of range(1, PAGES.count)) pages.push((await mushaf.load(partOfPage(page))).page(page));
  font = parse((await readGeneratedPiece('font')).buffer);
});

const setLines = (rows) => rows.flatMap((row) => row.line ?? []);

test('every line that is not centred reaches both edges, without a gaping or a closed space', () => {
  const lines = pages.flatMap((page) => setLines(printedRows(page.filter((line) => !line.centred))));
  expect(lines).toHaveLength(8799);
  const faulty = lines.filter(({ tokens, width, gap, stretch }) => {
    const reaches = Math.abs(tokens[0].left + tokens[0].width - width) <= 1 && Math.abs(tokens.at(-1).left) <= 1;
    return (
      !reaches ||
      Math.abs(width * stretch - MEASURE) > 1 ||
      gap < 0.12 * EM ||
      gap > 0.6 * EM ||
      stretch > 1.15 ||
      stretch < 0.78
    );
  });
  expect(faulty.map(({ tokens, gap, stretch }) => [tokens[0].key, gap / EM, stretch])).toEqual([]);
});

test('no letter or mark reaches outside the box that a line is drawn in', () => {
  const { verses } = readSourceText();
  const boxes = range(0, font.numGlyphs - 1).map((id) => font.glyphs.get(id).getBoundingBox());
  const clipped = pages
    .flat()
    .flatMap((line) => line.tokens ?? [])
    .filter(({ shape: { glyphs, width }, key, word }) =>
      range(0, glyphs.length / 3 - 1).some((index) => {
        const [id, x, y] = glyphs.slice(index * 3, index * 3 + 3);
        const { x1, x2, y1, y2 } = boxes[id];
        if (y + y2 > INK_ABOVE || y + y1 < -INK_BELOW) return true;
        // The rule over a word of prostration runs on over its neighbours, and may stop at the margin.
        return (
          (x + x1 < -INK_BESIDE || x + x2 > width + INK_BESIDE) &&
          !wordsOf(verses.get(key))[word - 1].includes('\u06e4')
        );
      }),
    );
  expect(clipped).toEqual([]);
});

// Many letters are built from others, so what has been drawn before must not matter.
test.each([1, -1])('every outline passes through the points of the font’s own, in order %i', async (order) => {
  const { draw } = await createMushaf(readGeneratedPiece).load(1);
  for (const id of range(0, font.numGlyphs - 1).sort((a, b) => order * (a - b))) {
    const ours = [];
    let [pen, start, control] = [[0, 0]];
    for (const [, type, text] of draw(id, 100, 50).matchAll(/([Mmlqtz])([^Mmlqtz]*)/g)) {
      if (type === 'M') pen = [0, 0];
      const numbers = (text.match(/-?[\d.]+/g) ?? []).map((value, index) => Number(value) + pen[index % 2]);
      control = type === 't' ? pen.map((value, axis) => 2 * value - control[axis]) : numbers.slice(0, 2);
      pen = type === 'z' ? start : numbers.slice(-2);
      if (/m/i.test(type)) start = pen;
      if (/[qt]/.test(type)) ours.push(...control, ...pen);
    }
    const curves = font.glyphs.get(id).path.commands.filter(({ type }) => type === 'Q');
    const theirs = curves.flatMap(({ x1, y1, x, y }) => [100 + x1, -50 - y1, 100 + x, -50 - y]);
    expect(ours.map((value, index) => Math.abs(value - theirs[index]) < 0.01)).toEqual(theirs.map(() => true));
  }
});

test('reflowing keeps every token in order and within the measure, each marker beside its verse, and each can be hit', () => {
  fc.assert(
    fc.property(fc.nat(603), fc.integer({ min: 6 * EM, max: 40 * EM }), (page, measure) => {
      const lines = setLines(reflowedRows(pages[page], measure));
      const names = (each) => each.flatMap(({ tokens = [] }) => tokens.map(({ key, word }) => `${key} ${word}`));
      expect(names(lines)).toEqual(names(pages[page]));
      for (const line of lines) {
        const [first, second] = line.tokens;
        expect(line.tokens.at(-1).left).toBeGreaterThanOrEqual(-1);
        expect(first.word > 0 || second?.word === 1).toBe(true);
        expect(line.tokens.every((token) => tokenAt(line, token.left + token.width / 2) === token)).toBe(true);
      }
    }),
    { seed: 1, numRuns: 150 },
  );
});

test('a page fits an upright screen, and scrolls at a readable size on a low one', () => {
  for (const [width, height] of [
    [300, 390],
    [366, 710],
    [720, 890],
  ]) {
    const fit = fitPage(width, height);
    expect(fit.width).toBeLessThanOrEqual(width + 0.01);
    expect(fit.rowHeight * 15).toBeLessThanOrEqual(height + 0.01);
  }
  expect(fitPage(720, 250).size).toBeGreaterThan(20);
});
