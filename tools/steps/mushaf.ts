import { JUZS, PAGES } from '../../src/quran/divisions';
import { LINE_KINDS, pagesOfPart } from '../../src/quran/mushaf/part';
import { arabicDigits, range } from '../../src/quran/numbers';
import { packNumbers } from '../../src/quran/varints';
import { QUARTER_SIGN } from '../../src/quran/words';
import { readComposites } from '../mushaf/composites';
import { readFont } from '../mushaf/font';
import { shareStrokes } from '../mushaf/justify';
import { findJoin, type Join } from '../mushaf/kashida';
import { readPrintedLines, type PrintedLine } from '../mushaf/layout';
import { createShaper } from '../mushaf/shaper';
import { createStepTable } from '../mushaf/step-table';
import { BASMALA_WITH_SHADDA } from '../source/corrections';
import { readSourceText } from '../source/text';
import type { StepOutput } from '../step';

const SURAH = 'سورة';
const SHADDA = '\u0651';

const list = (items: readonly (number | readonly number[])[]): number[] => [items.length, ...items.flat()];

export async function build(): Promise<StepOutput> {
  const { surahs, verses } = readSourceText();
  const shaper = await createShaper();
  const textOf = (key: string): string => verses.get(key) as string;
  const tokensOf = (key: string): string[] => [...textOf(key).split(' '), arabicDigits(Number(key.split(':')[1]))];
  const lines = readPrintedLines(tokensOf);

  const basmala = textOf('1:1');
  const titles = surahs.map(({ name }) => `${SURAH} ${name}`);
  const phrases = [...titles, basmala, basmala[0] + SHADDA + basmala.slice(1)].map((phrase) => phrase.split(' '));
  const texts = [...new Set([...[...verses.keys()].flatMap(tokensOf), ...phrases.flat()])];
  const table = createStepTable(texts.map(shaper.shapeWord));
  const joins = new Map(texts.map((text) => [text, findJoin(text, shaper)]));
  const encodeShapes = (words: readonly string[]): number[] =>
    list(words.map((word) => table.encode(shaper.shapeWord(word))));

  function encodeLine(line: PrintedLine): number[] {
    if (line.kind !== 'text') return [LINE_KINDS.indexOf(line.kind), line.surah];
    const words = line.tokens.map(({ text }) => ({
      width: shaper.shapeWord(text).width,
      joinable: !line.centred && !!joins.get(text),
    }));
    const kashidas = shareStrokes(words).map((strokes, at) => {
      if (!strokes) return 0;
      const { cut, letter } = joins.get(line.tokens[at].text) as Join;
      return [strokes, cut, letter - cut];
    });
    return [LINE_KINDS.indexOf(line.centred ? 'centred' : 'justified'), ...list(kashidas)];
  }

  function encodePart(part: number): Uint8Array {
    const pages = pagesOfPart(part);
    const shapes = new Map([[QUARTER_SIGN, 1]]);
    const refer = (text: string): number => shapes.get(text) ?? (shapes.set(text, shapes.size + 1), 0);
    const references = pages.flatMap(PAGES.verses).flatMap((key) => list(tokensOf(key).map(refer)));
    const packedPages = pages.map((page) =>
      packNumbers(list(lines.filter((line) => line.page === page).map(encodeLine))),
    );
    const offsets = packedPages.map((_, at) => Buffer.concat(packedPages.slice(0, at)).length);
    return Buffer.concat([
      packNumbers([...encodeShapes([...shapes.keys()]), ...references, ...offsets]),
      ...packedPages,
    ]);
  }

  const basmalas = surahs.map(({ id }) => titles.length + (BASMALA_WITH_SHADDA.includes(id) ? 1 : 0));
  return {
    font: readFont(),
    'mushaf-common': packNumbers(
      [table.numbers, phrases.map(encodeShapes), basmalas, readComposites().map(list)].flatMap(list),
    ),
    ...Object.fromEntries(range(1, JUZS.count).map((part) => [`mushaf-${part}`, encodePart(part)])),
  };
}
