import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { DownloadsScreen } from '../../../src/features/downloads/downloads-screen';
import { useFormatBytes } from '../../../src/features/downloads/use-format-bytes';
import { settle } from '../../fakes/clock';
import { fakeNetwork } from '../../fakes/network';
import { sampleTranslation, siteOf } from '../../fakes/site';
import { renderScreen } from '../../support/render';

const credit = {
  author: 'A Translator',
  publisher: 'A Publisher',
  upstreamVersion: '1.0.4',
  terms: 'non-commercial',
  url: 'javascript:alert(1)',
} as const;
const pack = sampleTranslation({ id: 'en-one', credit }, { credit: { ...credit, notice: 'Keep this notice.' } });
const half = Math.ceil(pack.gzipped.length / 2);

const open = (network = fakeNetwork(siteOf(pack))) =>
  renderScreen(<DownloadsScreen />, { network, settings: { translationIds: ['en-one'] } });

async function press(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
  await act(settle);
}

const downloaded = () => screen.findByText(/\d+\skB · Downloaded/);

test('a download can be cancelled and resumed', async () => {
  const network = fakeNetwork(siteOf(pack));
  const release = network.hold('translations/', half);
  await open(network);
  await screen.findByRole('progressbar', { value: { now: 50 } });
  await press(/Cancel/);
  release();
  expect(screen.getByText('Stopped')).toBeVisible();
  await press(/Resume/);
  await downloaded();
  expect(network.requests.at(-1)!.headers.Range).toBe(`bytes=${half}-`);
});

test('a pack that the backend lacks is unavailable, and a full device is named', async () => {
  const { network, files } = await open(fakeNetwork({ ...siteOf(pack), [`${pack.path}.gz`]: 404 }));
  expect(await screen.findByText(/unavailable/)).toBeVisible();
  network.served.set(`${pack.path}.gz`, pack.gzipped);
  files.capacity = 1000;
  await press(/Retry/);
  expect(screen.getByText(/This device is full/)).toBeVisible();
});

test('a newer version is offered, not forced', async () => {
  const { network, catalog, packs } = await open();
  await downloaded();
  expect(screen.queryByRole('button', { name: /Update/ })).toBeNull();
  const newer = siteOf(sampleTranslation({ id: 'en-one', version: 2, credit }));
  for (const [path, body] of Object.entries(newer)) network.served.set(path, body);
  await act(catalog.refresh);
  expect((await packs.open('translation', 'en-one')).version).toBe(1);
  await press(/Update \(\d+\skB\)/);
  expect((await packs.open('translation', 'en-one')).version).toBe(2);
  expect(screen.queryByRole('button', { name: /Update/ })).toBeNull();
});

test('credits name everyone, and link only to web pages', async () => {
  await open();
  await press(/Credits/);
  expect(screen.getAllByText(/A Translator/)).toHaveLength(2);
  for (const text of ['A Publisher', '1.0.4', /Keep this notice/, 'Not for commercial use']) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(screen.queryByText(/alert/)).toBeNull();
});

test('deleting asks first, then removes the files and the choice', async () => {
  const { files, settings } = await open();
  await downloaded();
  await press('Delete · English · A Translator');
  expect(files.contents.size).toBe(1);
  await press('Delete');
  expect(screen.queryByText(/A Translator/)).toBeNull();
  expect([files.contents.size, settings.getState().translationIds]).toEqual([0, []]);
});

test.each([
  ['en', [0, 420_400, 999_600, 1_340_000, 45_600_000, 1_250_000_001], '0kB 420kB 1MB 1.3MB 46MB 1.3GB'],
  ['ar', [1_340_000], '١٫٣ميغابايت'],
])('sizes are short in %s', async (uiLanguage, sizes, expected) => {
  const Sizes = () => (
    <Text>
      {sizes
        .map(useFormatBytes())
        .join(' ')
        .replace(/[\u00a0\u2068\u2069]/g, '')}
    </Text>
  );
  await renderScreen(<Sizes />, { settings: { uiLanguage } });
  expect(screen.getByText(expected)).toBeVisible();
});
