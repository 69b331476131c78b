import { expect, type Page } from '@playwright/test';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readSettings } from '../../backend/serve/settings';
import { inChromium, type NewPage } from '../../bench/browser';
import { CATALOG_PATH } from '../../src/catalog/catalog';
import type { PackEntry } from '../../src/catalog/pack-entry';
import { packsIn } from '../../src/core/downloads/languages';
import { openApp } from '../../test/browser/support/app';
import { PROJECT_ROOT } from '../../tools/source/packages';
import { chooseContent, mirrorFolder } from '../content';
import { PICTURES, type Shot } from './pictures';

const FOLDER = join(PROJECT_ROOT, 'docs/images');
const PHONE = { width: 390, height: 800 };
const PICTURE_WIDTH = 1800;
const MAX_BYTES = 300_000;

async function capture(newPage: NewPage, shot: Shot, translations: PackEntry[]): Promise<Buffer> {
  const page = await newPage({ viewport: shot.viewport ?? PHONE, deviceScaleFactor: 2, locale: 'en-GB' });
  const translationIds = shot.reads ? [packsIn(translations, shot.reads)[0].id] : [];
  await openApp(page, shot.path, { translationIds, ...shot.settings });
  await shot.act?.(page);
  await shot.shows(page).first().waitFor();
  await page.waitForLoadState('networkidle');
  await expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: 30_000 });
  // Lists and fonts settle a moment after their content comes.
  await page.waitForTimeout(800);
  const image = await page.screenshot({ style: '* { outline: none !important }' });
  await page.close();
  return image;
}

/** Lays screens side by side, as the best JPEG that fits in `MAX_BYTES`. */
async function compose(page: Page, rows: Buffer[][]): Promise<Buffer> {
  const columns = rows[0].length;
  const images = rows.flat().map((image) => `<img src="data:image/png;base64,${image.toString('base64')}">`);
  await page.setContent(`<!doctype html><style>
    body { display: grid; grid-template-columns: repeat(${columns}, 1fr); gap: 1em; margin: 0; padding: 1.2em;
      font-size: ${Math.min(36, 120 / columns)}px; background: #d9d2c0 }
    img { box-sizing: border-box; width: 100%; border: 0.2em solid #2a2d2a; border-radius: 0.9em }
  </style>${images.join('')}`);
  for (let quality = 88; quality >= 50; quality -= 4) {
    const picture = await page.locator('body').screenshot({ type: 'jpeg', quality });
    if (picture.length < MAX_BYTES) return picture;
  }
  throw new Error('This picture holds too many screens to stay small.');
}

async function main(): Promise<void> {
  const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PICTURES);
  const unknown = names.find((name) => !PICTURES[name]);
  if (unknown) throw new Error(`There is no picture "${unknown}". Choose from ${Object.keys(PICTURES).join(', ')}.`);

  const content = chooseContent(readSettings(process.env).contentDir, mirrorFolder());
  console.log(`Using ${content.description}.`);
  const contentDir = await content.prepare();
  const { packs } = JSON.parse(readFileSync(join(contentDir, CATALOG_PATH), 'utf8')) as { packs: PackEntry[] };
  const translations = packs.filter(({ kind }) => kind === 'translation');

  mkdirSync(FOLDER, { recursive: true });
  await inChromium(
    async (newPage) => {
      const easel = await newPage({ viewport: { width: PICTURE_WIDTH, height: 600 } });
      for (const name of names) {
        const rows = PICTURES[name].map((): Buffer[] => []);
        for (const [index, shots] of PICTURES[name].entries())
          for (const shot of shots) rows[index].push(await capture(newPage, shot, translations));
        const picture = await compose(easel, rows);
        writeFileSync(join(FOLDER, `${name}.jpg`), picture);
        console.log(`docs/images/${name}.jpg\t${Math.round(picture.length / 1000)} kB`);
      }
    },
    { contentDir },
  );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
