import { KASHIDA, MEASURE, WORD_GAP } from '../../src/quran/mushaf/metrics';
import { sum } from '../../src/quran/numbers';

const MOST_STROKES = 4;

/** A line this near to full is only stretched, which the eye does not notice. */
const NEARLY_FULL = 0.97;

/** How many kashida strokes each token of a line takes to come near the measure, shared out in rounds. */
export function shareStrokes(tokens: readonly { width: number; joinable: boolean }[]): number[] {
  const strokes = tokens.map(() => 0);
  let width = sum(tokens.map((token) => token.width)) + (tokens.length - 1) * WORD_GAP;
  const longestFirst = [...tokens.keys()]
    .filter((at) => tokens[at].joinable)
    .sort((a, b) => tokens[b].width - tokens[a].width);
  for (let round = 0; round < MOST_STROKES; round++) {
    for (const at of longestFirst) {
      if (width >= MEASURE * NEARLY_FULL) return strokes;
      strokes[at]++;
      width += KASHIDA.width;
    }
  }
  return strokes;
}
