import { wcagContrast } from 'culori';
import { band, medallion, pageFrame, titleFrame } from '../../src/ui/ornaments/compositions';
import { pathData } from '../../src/ui/ornaments/geometry';
import { ornamentOf } from '../../src/ui/ornaments/ornament';
import { PALETTE_NAMES, paletteColors } from '../../src/ui/palettes';

/** Each ground, and the colours of the text that is set on it. */
const TEXT_ON = {
  paper: ['ink', 'inkSoft', 'primary', 'accent', 'danger'],
  surface: ['ink', 'inkSoft', 'primary', 'accent', 'danger'],
  highlight: ['ink', 'inkSoft', 'primary', 'accent'],
  mark: ['ink', 'inkSoft', 'primary'],
  primary: ['onPrimary'],
  panel: ['onPanel', 'gilt'],
};

describe.each(PALETTE_NAMES)('%s', (name) => {
  test.each([false, true])('meets WCAG AA (dark: %s)', (dark) => {
    const colors = paletteColors(name, dark);
    const pairs = Object.entries(TEXT_ON).flatMap(([ground, texts]) =>
      texts.map((text) => [text, ground, wcagContrast(colors[text], colors[ground])]),
    );
    expect(pairs.filter(([, , contrast]) => contrast < 4.5)).toEqual([]);
  });
});

test.each([band, medallion, pageFrame, titleFrame])('no two styles draw the same %p', (composition) => {
  const drawings = PALETTE_NAMES.map((name) =>
    Object.values(composition(ornamentOf(name), 360, 48))
      .map(pathData)
      .join(),
  );
  expect(new Set(drawings).size).toBe(7);
  expect(drawings.join()).not.toMatch(/NaN|Infinity/);
});
