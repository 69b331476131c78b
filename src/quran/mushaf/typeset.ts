import { sum } from '../numbers';
import { KASHIDA, WORD_GAP } from './metrics';
import type { Token } from './part';

const TIGHTEST_GAP = 260;
const MOST_STRETCH = 1.15;

export interface PlacedToken extends Token {
  readonly left: number;
  readonly width: number;
}

/** Tokens placed from right to left across `width` font units, which are then stretched to the line's measure. */
export interface SetLine {
  readonly tokens: readonly PlacedToken[];
  readonly width: number;
  readonly gap: number;
  readonly stretch: number;
}

export type Alignment = 'justify' | 'centre' | 'right';

const widthOf = ({ shape, kashida }: Token): number => shape.width + (kashida?.strokes ?? 0) * KASHIDA.width;

export const naturalWidth = (tokens: readonly Token[]): number =>
  sum(tokens.map(widthOf)) + (tokens.length - 1) * WORD_GAP;

/** A line that is too long loses space first and is then squeezed. A justified one is stretched, and then spaced. */
export function setLine(tokens: readonly Token[], measure: number, alignment: Alignment): SetLine {
  const gaps = tokens.length - 1;
  const natural = naturalWidth(tokens);
  const ink = natural - gaps * WORD_GAP;
  const fills = natural > measure || (alignment === 'justify' && gaps > 0);
  const fitted =
    natural > measure ? Math.min(1, measure / (ink + gaps * TIGHTEST_GAP)) : Math.min(MOST_STRETCH, measure / natural);
  const stretch = fills ? fitted : 1;
  const width = measure / stretch;
  const gap = fills && gaps > 0 ? (width - ink) / gaps : WORD_GAP;

  let right = fills || alignment !== 'centre' ? width : (width + natural) / 2;
  const placed = tokens.map((token) => {
    const left = right - widthOf(token);
    right = left - gap;
    return { ...token, left: Math.round(left), width: widthOf(token) };
  });
  return { tokens: placed, width, gap, stretch };
}

/** Breaks tokens into lines. A verse's marker never starts a line, since it would stand apart from its verse. */
export function reflow(tokens: readonly Token[], measure: number, alignment: Alignment): SetLine[] {
  const lines: Token[][] = [[]];
  let used = 0;
  tokens.forEach((printed, index) => {
    const token = { ...printed, kashida: undefined };
    const next: Token | undefined = tokens[index + 1];
    const marker = next?.word === 0 && next.key === token.key ? WORD_GAP + next.shape.width : 0;
    const endsVerse = token.word === 0 && tokens[index - 1]?.key === token.key;
    if (used > 0 && !endsVerse && used + token.shape.width + marker > measure) {
      lines.push([]);
      used = 0;
    }
    lines[lines.length - 1].push(token);
    used += token.shape.width + WORD_GAP;
  });
  return lines.map((line) => setLine(line, measure, alignment));
}

/** The token under a point of the line, or beside it by less than a gap. */
export const tokenAt = ({ tokens, gap }: SetLine, x: number): PlacedToken | undefined =>
  tokens.find(({ left, width }) => x >= left - gap / 2 - 1 && x <= left + width + gap);
