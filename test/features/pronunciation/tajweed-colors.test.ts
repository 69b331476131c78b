import {
  clampRgb,
  differenceCiede2000,
  filterDeficiencyDeuter,
  filterDeficiencyProt,
  filterDeficiencyTrit,
  lrgb,
  wcagContrast,
  type Lrgb,
} from 'culori';
import { tajweedColors } from '../../../src/features/pronunciation/tajweed-colors';
import { PALETTE_NAMES, paletteColors } from '../../../src/ui/palettes';

/** Machado's matrices describe light, so they are given linear values. */
function seenWith(deficiency: typeof filterDeficiencyProt, color: string) {
  const seen = deficiency(1)({ ...(lrgb(color) as Lrgb), mode: 'rgb' as const });
  return clampRgb({ ...seen, mode: 'lrgb' as const });
}

describe.each([
  ['light', false, { normal: 15, colourBlind: 10 }],
  ['dark', true, { normal: 13, colourBlind: 7.5 }],
])('in %s', (_, dark, least) => {
  const colors = Object.values(tajweedColors(dark));
  const palettes = PALETTE_NAMES.map((name) => paletteColors(name, dark));

  test('every colour has a contrast of 4.5 on all that can be behind a word', () => {
    const grounds = palettes.flatMap(({ paper, highlight, mark }) => [paper, highlight, mark]);
    const pairs = colors.flatMap((color) => grounds.map((ground) => [color, ground]));
    expect(pairs.filter(([color, ground]) => wcagContrast(color, ground) < 4.5)).toEqual([]);
  });

  test.each([
    ['normal sight', undefined, least.normal],
    ['protanopia', filterDeficiencyProt, least.colourBlind],
    ['deuteranopia', filterDeficiencyDeuter, least.colourBlind],
    ['tritanopia', filterDeficiencyTrit, least.colourBlind],
  ])('the colours differ from each other and from the ink with %s', (_, deficiency, limit) => {
    const seen = (color: string) => (deficiency ? seenWith(deficiency, color) : color);
    const inks = palettes.map(({ ink }) => ink);
    const pairs = colors.flatMap((color, index) => [...colors.slice(0, index), ...inks].map((other) => [color, other]));
    expect(pairs.filter(([a, b]) => differenceCiede2000()(seen(a), seen(b)) < limit)).toEqual([]);
  });
});
