import { expect, test } from '@playwright/test';
import { closeServer, createServer } from '../../backend/serve/server';
import { readSettings } from '../../backend/serve/settings';
import { versesOfSurah } from '../../src/quran/verse-key';
import { createAudioSite } from '../backend/import/audio/audio-site';
import { startLocalUpstream } from '../backend/import/audio/local-upstream';
import { button, openApp } from './support/app';
import { choose, lendEar, miniPlayer, openFullPlayer, startListening } from './support/listening';

const FATIHA = versesOfSurah(1);

for (const id of ['en-walk', 'es-synthetic', 'es-419-synthetic']) {
  test(`Husary's Al-Fatiha plays through, each verse followed by ${id}`, async ({ page, request }) => {
    test.slow();
    const { audioSources } = await (await request.get('/catalog.json')).json();
    const { languageName } = audioSources.find((source: { id: string }) => source.id === id);
    const ear = await lendEar(page);
    await openApp(page, '/1/1');
    await button(page, 'Play from here').click();
    await choose(page, /al-Husary/);
    await choose(page, 'Recitation, then meaning');
    await page.getByRole('dialog').getByText(languageName, { exact: true }).click();
    await button(page, 'Play').click();
    await openFullPlayer(page);
    expect(/Synthetic voice/.test(await button(page, /^Voice/).innerText())).toBe(id !== 'en-walk');
    await button(page, /^Speed/).click();
    await choose(page, '1.5×');
    await ear.expectHeard(
      FATIHA.flatMap((verse) => [`husary ${verse}`, `${id} ${verse}`]),
      200_000,
    );
  });
}

test("French, imported from a local server with the upstream's paths, plays until its recordings end", async ({
  page,
}) => {
  const [upstream, site] = [await startLocalUpstream(0.5), createAudioSite()];
  await site.import({ audio: '1' }, { fetch: upstream.fetch }).finally(upstream.close);
  const server = createServer({ contentDir: site.dir, webDir: readSettings(process.env).webDir });
  try {
    const ear = await lendEar(page);
    await openApp(page, `${await server.listen({ host: '127.0.0.1', port: 0 })}/1/1`);
    await startListening(page, 'Audio translation', /Français/);
    await ear.expectHeard(FATIHA.map((verse) => `fr-rashid-audio ${verse}`));
    await expect(miniPlayer(page)).toContainText(/2:1.*This voice has no recording of this verse/);
  } finally {
    await closeServer(server, 0);
    site.remove();
  }
});
