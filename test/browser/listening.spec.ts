import { expect, test } from '@playwright/test';
import ar from '../../src/i18n/locales/ar.json';
import en from '../../src/i18n/locales/en.json';
import kn from '../../src/i18n/locales/kn.json';
import { expectAccessible, expectNothingCutOff } from './support/access';
import { button, openApp } from './support/app';
import {
  choose,
  fullPlayer,
  holdRecordings,
  lendEar,
  miniPlayer,
  openFullPlayer,
  startListening,
} from './support/listening';

test('each verse is followed by its meaning, and 114:6 ends cleanly', async ({ page }) => {
  const ear = await lendEar(page);
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));
  await openApp(page, '/114/5');
  await startListening(page, /Test tones, short/, 'Recitation, then meaning');
  await ear.expectHeard(['tones-short 114:5', 'tones-en 114:5', 'tones-short 114:6', 'tones-en 114:6']);
  await expect(miniPlayer(page)).toBeHidden();
  expect([await ear.soundingCount(), errors]).toEqual([0, []]);
});

test('112:1-4 × 2 gives one basmala and two passes, with a pause after each verse', async ({ page }) => {
  const ear = await lendEar(page);
  const release = await holdRecordings(page);
  await openApp(page, '/112/1');
  await startListening(page, /Test tones, short/);
  await openFullPlayer(page);
  await button(page, /^Repeat/).click();
  await choose(page, 'Range');
  await button(page, 'Decrease: Times in all').click();
  await choose(page, 'Short');
  await button(page, 'Done').click();
  const waited = await ear.silences();
  release();

  const pass = ['112:1', '112:2', '112:3', '112:4'];
  await ear.expectHeard(['1:1', ...pass, ...pass].map((verse) => `tones-short ${verse}`));
  await expect(button(page, 'Play')).toBeVisible();
  await expect(fullPlayer(page)).toContainText('112:1');
  expect((await ear.silences()) - waited).toBeGreaterThanOrEqual(8);
});

test('the keyboard seeks, the lock screen names the verse, and a reload finds the place, paused', async ({ page }) => {
  const release = await holdRecordings(page);
  await openApp(page, '/2/254');
  await startListening(page, /Test tones, slow/);
  await openFullPlayer(page);
  await expect.poll(() => page.evaluate(() => navigator.mediaSession.metadata?.title)).toBe('Al-Baqarah 2:254');
  await button(page, 'Pause').click();
  await button(page, 'Next verse').click();
  release();
  await expect(fullPlayer(page)).toContainText('0:03');
  for (let presses = 0; presses < 12; presses++) await page.getByRole('slider').press('ArrowRight');
  await expect(page.getByRole('slider')).toHaveValue('1200');

  await page.reload();
  await expect(miniPlayer(page)).toContainText('Al-Baqarah 2:255');
  await openFullPlayer(page);
  await expect(page.getByRole('slider')).toHaveValue('1200');
  await button(page, 'Play').click();
  await expect(fullPlayer(page)).toContainText('2:256');
});

test('a file that cannot be decoded is an error, and Retry plays it once it is mended', async ({ page }) => {
  const ear = await lendEar(page);
  await page.route('**/002256.mp3', (route) => route.fulfill({ contentType: 'audio/mpeg', body: 'not a recording' }));
  await openApp(page, '/2/255');
  await startListening(page, /Test tones, short/);
  await expect(miniPlayer(page)).toContainText(/2:256.*could not be played/);
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await ear.expectHeard(['2:255', '2:256', '2:257'].map((verse) => `tones-short ${verse}`));
});

for (const [uiLanguage, { player }] of [
  ['en', en],
  ['kn', kn],
  ['ar', ar],
] as const) {
  test(`in ${uiLanguage} it asks for 002255.mp3, and every part fits a small phone`, async ({ page }) => {
    const check = () => expectNothingCutOff(page).then(() => expectAccessible(page));
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(page, '/2/255', { uiLanguage });
    await button(page, player.playFromHere).click();
    await choose(page, /Test tones, slow/);
    await choose(page, player.modes.both);
    await check();

    const request = page.waitForRequest('**/audio/tones-slow/002255.mp3');
    await button(page, player.play).click();
    await request;
    await openFullPlayer(page);
    await expect(page.getByRole('slider')).not.toHaveAttribute('max', '0');
    await button(page, player.pause).click();
    await check();
    await button(page, new RegExp(`^${player.repeat}`)).click();
    await choose(page, player.repeats.range);
    await check();
  });
}
