import { expect, type Page } from '@playwright/test';
import { createHash } from 'node:crypto';
import { audioPath } from '../../../src/catalog/audio-source';
import { parseVerseKey } from '../../../src/quran/verse-key';
import { button } from './app';

/** Runs in the page. Notes what the browser's own media elements do, and knows nothing of the app. */
function watchMedia() {
  const ear = ((window as any).ear = {
    ended: [] as Blob[],
    volumes: [] as number[],
    elements: new Set<HTMLMediaElement>(),
  });
  const blobs = new Map<string, Blob>();
  const { createObjectURL } = URL;
  URL.createObjectURL = (blob) => {
    const url = createObjectURL(blob);
    blobs.set(url, blob as Blob);
    return url;
  };
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    if (!ear.elements.has(this)) {
      const blob = blobs.get(this.src)!;
      ear.elements.add(this);
      this.addEventListener('ended', () => ear.ended.push(blob));
      this.addEventListener('volumechange', () => this.paused || ear.volumes.push(this.volume));
    }
    return play.call(this);
  };
}

/** Call it before the page opens. */
export async function lendEar(page: Page) {
  await page.addInitScript(watchMedia);
  const endedHashes = () =>
    page.evaluate(() =>
      Promise.all(
        (window as any).ear.ended.map(async (blob: Blob) => {
          const digest = await crypto.subtle.digest('SHA-256', await blob.arrayBuffer());
          return blob.type.includes('wav') ? 'silence' : btoa(String.fromCharCode(...new Uint8Array(digest)));
        }),
      ),
    ) as Promise<string[]>;

  async function servedHash(name: string) {
    const [source, verse] = name.split(' ');
    const response = await page.request.get(new URL(`/${audioPath(source, parseVerseKey(verse)!)}`, page.url()).href);
    return createHash('sha256')
      .update(await response.body())
      .digest('base64');
  }

  return {
    soundingCount: () => page.evaluate(() => [...(window as any).ear.elements].filter((media) => !media.paused).length),
    volumes: () => page.evaluate((): number[] => (window as any).ear.volumes),
    silences: async () => (await endedHashes()).filter((hash) => hash === 'silence').length,
    /** Waits until these backend files, such as "husary 1:1", are the first to have been decoded to their end. */
    async expectHeard(names: string[], timeout = 40_000) {
      const hashes = await Promise.all(names.map(servedHash));
      const heard = async () =>
        (await endedHashes())
          .filter((hash) => hash !== 'silence')
          .slice(0, names.length)
          .map((hash, index) => names[hash === hashes[index] ? index : hashes.indexOf(hash)] ?? 'another file');
      await expect.poll(heard, { timeout }).toEqual(names);
    },
  };
}

export const miniPlayer = (page: Page) => page.getByTestId('mini-player').filter({ visible: true });

export const fullPlayer = (page: Page) => page.getByTestId('full-player');

export const choose = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true }).click();

/** Taps the Reader's play icon for the first time, makes these choices in the setup sheet, and plays. */
export async function startListening(page: Page, ...choices: (string | RegExp)[]) {
  await button(page, 'Play from here').click();
  for (const name of choices) await choose(page, name);
  await page.getByRole('dialog').getByRole('button', { name: 'Play', exact: true }).click();
}

export const openFullPlayer = (page: Page) => miniPlayer(page).getByRole('button').first().click();

/** Holds back every recording until the returned function is called, so that no test races the sound. */
export async function holdRecordings(page: Page) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/audio/**', (route) => released.then(() => route.continue()));
  return release;
}
