import { Refusal } from '../errors';
import { readNumber } from './rows';

export interface Columns {
  surah: number;
  verse: number;
  text: number;
  /** -1 where there is none. */
  footnotes: number;
  /** Columns from here on have no heading. */
  width: number;
}

/** Each column's usual headings, the most telling first. */
const HEADINGS = {
  surah: [/^(surah?|chapter)(no|num|number|id)$/, /^(surah?|chapter)$/],
  verse: [/^(verse|aya[ht]?)(no|num|number)$/, /^(verse|aya[ht]?)(id)?$/],
  text: [/^translat(ion|ed)(text)?$/, /^((verse|ayah?)?text|meaning)$/],
  footnotes: [/^footnotes?$/],
};

export const widthOf = (cells: readonly string[]): number => cells.findLastIndex((cell) => cell.trim() !== '') + 1;

export function columnsByHeading(cells: readonly string[]): Columns | undefined {
  const names = cells.map((cell) => cell.toLowerCase().replace(/\P{L}/gu, ''));
  const [surah, verse, text, footnotes] = Object.values(HEADINGS).map(
    (patterns) => patterns.map((pattern) => names.findIndex((name) => pattern.test(name))).find((at) => at >= 0) ?? -1,
  );
  if (surah < 0 || verse < 0) return undefined;

  const others = names.flatMap((name, at) =>
    name && name !== 'id' && ![surah, verse, footnotes].includes(at) ? [at] : [],
  );
  const candidates = text < 0 ? others : others.filter((at) => names[at] === names[text]);
  if (candidates.length !== 1) {
    throw new Refusal(`Which column is the translation? Head one, and only one, "text". Found: ${cells.join(', ')}`);
  }
  return { surah, verse, text: candidates[0], footnotes, width: widthOf(cells) };
}

/** Without headings that we know, only a row of just surah, verse and text is beyond doubt. */
export function columnsByContent(cells: readonly string[]): Columns | undefined {
  const filled = cells.flatMap((cell, at) => (cell.trim() ? [at] : []));
  const [surah, verse, text] = filled;
  const isNumber = filled.map((at) => readNumber(cells[at]) !== undefined);
  return isNumber.join() === 'true,true,false' ? { surah, verse, text, footnotes: -1, width: text + 1 } : undefined;
}
