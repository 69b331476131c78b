import { expect, test } from '@playwright/test';
import { button, openApp } from '../support/app';
import { choose, fullPlayer, holdRecordings, lendEar, openFullPlayer, startListening } from '../support/listening';

const MINUTE = 60_000;

export function listeningChecks() {
  test('9. with repeat at verse × 3 the verse plays three times, and then the next', async ({ page }) => {
    const ear = await lendEar(page);
    const release = await holdRecordings(page);
    await openApp(page, '/2/255');
    await startListening(page, /Test tones, short/);
    await openFullPlayer(page);
    await button(page, /^Repeat/).click();
    await choose(page, 'Verse');
    await button(page, 'Done').click();
    await expect(button(page, /^Repeat/)).toContainText('× 3');
    release();
    await ear.expectHeard(['2:255', '2:255', '2:255', '2:256'].map((verse) => `tones-short ${verse}`));
  });

  test('10. a 15-minute timer fades and pauses playback after 15 minutes', async ({ page }) => {
    const ear = await lendEar(page);
    const now = () => page.evaluate(() => Date.now());
    await page.clock.install();
    await openApp(page, '/2/2');
    await startListening(page, /Test tones, slow/);
    await openFullPlayer(page);
    await button(page, /^Sleep timer/).click();
    const setAt = await now();
    await choose(page, '15 minutes');

    await page.clock.setSystemTime(setAt + 14.25 * MINUTE);
    await expect(button(page, /^Sleep timer/)).toContainText('1 min left');
    await expect.poll(ear.soundingCount).toBe(1);
    expect(await ear.volumes()).toEqual([]);

    await page.clock.setSystemTime(setAt + 15 * MINUTE);
    await expect(button(page, 'Play')).toBeVisible();
    expect(await now()).toBeGreaterThanOrEqual(setAt + 15 * MINUTE + 5000);
    expect(await ear.soundingCount()).toBe(0);
    const volumes = await ear.volumes();
    expect(volumes).toEqual([...volumes].sort((a, b) => b - a));
    expect(volumes.length).toBeGreaterThan(2);
  });

  test('11. in airplane mode a downloaded reciter plays, and another shows the offline message', async ({
    page,
    context,
  }) => {
    const ear = await lendEar(page);
    await openApp(page, '/67/1');
    // A phone has all its code already; here the player's must be fetched, and no recording with it.
    await page.route('**/audio/**', (route) => route.fulfill({ status: 404 }));
    await startListening(page, /Test tones, short/);
    await openFullPlayer(page);
    await fullPlayer(page).getByRole('button', { name: 'Choose a voice' }).click();
    await page.unrouteAll();
    await button(page, 'Downloads · Test tones, short').click();
    await button(page, /^Download \(\d+ kB\) · 67 · Al-Mulk/)
      .first()
      .click();
    await expect(page.getByText(/kB · Downloaded/).first()).toBeVisible({ timeout: 60_000 });
    await button(page, 'Close').last().click();
    await button(page, 'Done').click();

    await context.setOffline(true);
    await button(page, 'Play').click();
    await ear.expectHeard(['1:1', '67:1', '67:2'].map((verse) => `tones-short ${verse}`));

    await button(page, /^Voice/).click();
    await choose(page, /Test tones, slow/);
    await button(page, 'Done').click();
    await expect(fullPlayer(page).getByRole('alert')).toHaveText('Offline – download this reciter to listen');
    expect(await ear.soundingCount()).toBe(0);
  });
}
