import { QUARTER_SIGN } from '../../src/quran/words';
import { CENTRED_LINES, MOVED_WORDS } from '../source/corrections';
import { readPackageFile } from '../source/packages';

/** One thing set on a line: a word, a quarter sign, or the marker that ends a verse. */
export interface PrintedToken {
  key: string;
  text: string;
}

export type PrintedLine = { page: number; line: number } & (
  { kind: 'header' | 'basmala'; surah: number } | { kind: 'text'; centred: boolean; tokens: PrintedToken[] }
);

/** A verse, a surah's header or its basmala: the page, and the text on each line. */
interface LayoutEntry {
  p: number;
  r: { l: number; t: string }[];
}

/** The two sources spell alif, hamza and vowels differently, and split some words differently. Consonants agree. */
const consonants = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/\u0649/g, '\u064a')
    .replace(/[^\u0628-\u063a\u0641-\u064a]/g, '');

/** The line of each of a verse's tokens. */
function linesOfTokens(key: string, tokens: readonly string[], { r: runs }: LayoutEntry): number[] {
  if (consonants(runs.map(({ t }) => t).join('')) !== consonants(tokens.join(''))) {
    throw new Error(`The layout's letters differ from the text's in ${key}`);
  }
  const lineOfLetter = runs.flatMap(({ l, t }) => [...consonants(t)].map(() => l));
  const signs = tokens[0] === QUARTER_SIGN ? 1 : 0;
  let letter = 0;
  return tokens.map((token, index) => {
    const line = lineOfLetter[letter] ?? runs[runs.length - 1].l;
    letter += consonants(token).length;
    return MOVED_WORDS.find((moved) => moved.key === key && moved.word === index + 1 - signs)?.line ?? line;
  });
}

/** Our text's tokens on the lines of the 1405 H print. Only the breaks come from quran-madina-html. */
export function readPrintedLines(tokensOf: (key: string) => string[]): PrintedLine[] {
  const file = readPackageFile('quran-madina-html/assets/db/Madina05-Amiri_Quran-16px.json');
  const { suras } = JSON.parse(file.toString()) as { suras: { ayas: LayoutEntry[] }[] };
  const lines: PrintedLine[] = [];

  function setToken(page: number, line: number, token: PrintedToken): void {
    const last = lines[lines.length - 1];
    if (last.kind === 'text' && last.page === page && last.line === line) last.tokens.push(token);
    else
      lines.push({
        page,
        line,
        kind: 'text',
        centred: page <= 2 || CENTRED_LINES.includes(`${page}:${line}`),
        tokens: [token],
      });
  }

  suras.forEach(({ ayas }, index) => {
    const surah = index + 1;
    const opening = ayas.slice(0, 2).filter(({ r }) => r[0].t);
    opening.forEach(({ p, r }, at) => lines.push({ page: p, line: r[0].l, kind: at ? 'basmala' : 'header', surah }));
    ayas.slice(2).forEach((entry, at) => {
      const key = `${surah}:${at + 1}`;
      const tokens = tokensOf(key);
      linesOfTokens(key, tokens, entry).forEach((line, token) => setToken(entry.p, line, { key, text: tokens[token] }));
    });
  });
  return lines;
}
