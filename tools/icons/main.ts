// Draws the app's icons from the Madinah ornament: an open book on its stand, inside an eight-pointed star.
import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { curve, mirrored, pathData, star } from '../../src/ui/ornaments/geometry';
import { paletteColors } from '../../src/ui/palettes';
import { PROJECT_ROOT } from '../source/packages';

const { panel, gilt, paper } = paletteColors('madinah', false);

const PAGES = mirrored(curve('M 1,-11 C 7,-18 15,-20 22,-19 L 22,1 C 15,0 7,2 1,8 Z'));
const COVER = mirrored(
  curve('M 0,11.5 C 7,4.5 15,2.4 24.2,3.6 L 24.2,-15.5 26.4,-15.2 26.4,6.2 C 16,4.6 8,6.6 0,14.5 Z'),
);
const STAND = mirrored(curve('M -4,14 0,12.6 18,24.5 11.5,24.5 Z'));

interface Icon {
  file: string;
  pixels: number;
  /** The share of the square that the star spans. Launchers may mask all but the middle. */
  span: number;
  ground?: 'square' | 'round';
  oneColor?: string;
}

const ICONS: Icon[] = [
  { file: 'assets/icon.png', pixels: 1024, span: 0.84, ground: 'square' },
  { file: 'assets/adaptive-icon.png', pixels: 1024, span: 0.58 },
  { file: 'assets/adaptive-icon-monochrome.png', pixels: 1024, span: 0.58, oneColor: '#000000' },
  { file: 'assets/splash-icon.png', pixels: 1024, span: 0.84, ground: 'round' },
  { file: 'assets/favicon.png', pixels: 96, span: 0.94, ground: 'round' },
  { file: 'public/icons/icon-192.png', pixels: 192, span: 0.84, ground: 'square' },
  { file: 'public/icons/icon-512.png', pixels: 512, span: 0.84, ground: 'round' },
  { file: 'public/icons/maskable-512.png', pixels: 512, span: 0.72, ground: 'square' },
];

function svgOf({ span, ground, oneColor }: Icon): string {
  const half = 50 / span;
  const box = `x="${-half}" y="${-half}" width="${2 * half}" height="${2 * half}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-half} ${-half} ${2 * half} ${2 * half}">
    ${ground ? `<rect ${box} rx="${ground === 'round' ? half : 0}" fill="${panel}"/>` : ''}
    <g fill="none" stroke="${oneColor ?? gilt}">
      <path d="${pathData(star(8, 2, 48))}" stroke-width="2.6"/>
      <path d="${pathData(star(8, 2, 43))}" stroke-width="0.8"/>
    </g>
    ${[COVER, STAND.slice(0, STAND.length / 2), STAND.slice(STAND.length / 2)].map((part) => `<path d="${pathData(part)}" fill="${oneColor ?? gilt}"/>`).join('')}
    <path d="${pathData(PAGES)}" fill="${oneColor ?? paper}"/>
  </svg>`;
}

for (const icon of ICONS) {
  const options = { fitTo: { mode: 'width', value: icon.pixels }, font: { loadSystemFonts: false } } as const;
  writeFileSync(join(PROJECT_ROOT, icon.file), new Resvg(svgOf(icon), options).render().asPng());
}
