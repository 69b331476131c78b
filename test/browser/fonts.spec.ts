import { test as base, expect } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { closeServer, createServer } from '../../backend/serve/server';
import { readSettings } from '../../backend/serve/settings';
import { quranJsonVerses } from '../../dev/stand-in/packs';
import { runNode } from '../../tools/run-node';
import { expectNothingCutOff, fontsDrawn } from './support/access';
import { expectAtTop, openApp, verseRow } from './support/app';

const URDU = quranJsonVerses('ur');

const test = base.extend({
  async baseURL({ browserName }, provide, info) {
    const [file, contentDir, cache] = ['ur.txt', 'content', 'cache'].map((name) =>
      info.outputPath(`${browserName}-${name}`),
    );
    const rows = Object.entries(URDU).map(([key, text]) => `${key.replace(':', '|')}|${text}`);
    writeFileSync(file, rows.join('\n'));
    const pack = ['--add', file, '--id', 'ur-own', '--language', 'ur', '--translator', 'Maududi'];
    await runNode(['--import', 'tsx', 'backend/import/main.ts', '--out', contentDir, '--cache', cache, ...pack]);
    const server = createServer({ contentDir, webDir: readSettings(process.env).webDir });
    await provide(await server.listen({ host: '127.0.0.1', port: 0 }));
    await closeServer(server, 0);
  },
});

/** Runs in the page. Lists the words whose ink would leave the text's box from its first line, last line or an edge. */
function wordsOutside(text: HTMLElement, words: string[]) {
  const style = getComputedStyle(text);
  const pixels = (property: string) => parseFloat(style[property]);
  const pen = document.createElement('canvas').getContext('2d')!;
  pen.font = `${style.fontSize} ${style.fontFamily}`;
  return words.filter((word) => {
    const ink = pen.measureText(word);
    const spare = (pixels('lineHeight') - ink.fontBoundingBoxAscent - ink.fontBoundingBoxDescent) / 2;
    return (
      ink.actualBoundingBoxAscent > ink.fontBoundingBoxAscent + spare + pixels('paddingTop') ||
      ink.actualBoundingBoxDescent > ink.fontBoundingBoxDescent + spare + pixels('paddingBottom') ||
      ink.actualBoundingBoxLeft > pixels('paddingLeft') ||
      ink.actualBoundingBoxRight > ink.width + pixels('paddingRight')
    );
  });
}

test('Urdu is set in the Nastaliq that came with it, offline too, with room for every word', async ({ page }) => {
  async function expectNastaliq() {
    await expect
      .poll(() => fontsDrawn(page, '[data-testid="verse-2:255"] [lang=ur]'))
      .toEqual([{ familyName: 'Noto Nastaliq Urdu', isCustomFont: true }]);
    await expectAtTop(page, '2:255');
  }
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, '/2/255', { translationIds: ['ur-own'], transSize: 28 });
  await expectNastaliq();
  await page.route(/\/(fonts|translations)\/|catalog\.json/, (route) => route.abort());
  await page.reload();
  await expectNastaliq();

  await expectNothingCutOff(page);
  const words = [...new Set(Object.values(URDU).flatMap((text) => text.split(' ')))];
  const text = verseRow(page, '2:255').locator('[lang=ur]');
  expect(await text.evaluate(wordsOutside, words)).toEqual([]);
  await text.evaluate(({ style }) => (style.padding = '0'));
  expect(await text.evaluate(wordsOutside, words)).not.toEqual([]);
});
