import { TAJWEED_GROUPS } from '../../../src/quran/pronunciation/tajweed-groups';
import { verseGroups } from '../../../tools/tajweed/glyph-groups';
import { verses, wordAt } from '../../quran/pronunciation/recited';

/** The colours of a word in a font that starts a glyph at each of `clusters`. */
function colours(place: string, clusters: number[]) {
  const { key, index } = wordAt(place);
  const shaper = {
    shapeWord: () => ({ width: 0, glyphs: clusters.map((cluster) => ({ id: 0, x: 0, y: 0, cluster })) }),
  };
  return verseGroups(verses.get(key) as string, shaper)
    [index].map((group) => TAJWEED_GROUPS[group - 1] ?? '-')
    .join(' ');
}

test.each([
  ['a letter and its marks share a colour', '2:255:2', [0, 1, 2, 3], '- - hold4 hold4'],
  ['lam-alif takes the colour of its alif', '2:255:2', [0, 1], 'hold4 -'],
  ['a tanwin is coloured without its letter or its pause mark', '2:255:12', [4, 5, 6], '- silent -'],
  ['a silent lam alone is grey', '1:4:3', [0, 1, 2, 5, 6], 'silent silent - hold2 -'],
  ['but greys no letter that it is joined to', '1:4:3', [0, 1, 5, 6], 'silent - hold2 -'],
  ['and yields to a hum', '2:8:2', [0, 1, 5], 'silent hum -'],
  ['a ligature of four letters ignores the rule of one', '1:1:3', [0, 1, 2, 5], 'silent silent - -'],
])('%s (%s)', (_, place, clusters, expected) => {
  expect(colours(place, clusters)).toBe(expected);
});
