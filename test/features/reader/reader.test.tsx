import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { PAGES } from '../../../src/quran/divisions';
import { readGeneratedPiece } from '../../../tools/step';
import { fakeNetwork } from '../../fakes/network';
import { sampleText, sampleTranslation, siteOf } from '../../fakes/site';
import { layOutReader, press, renderApp } from '../../support/render';

async function read(link, options = {}) {
  const services = await renderApp({ link, ...options });
  await layOutReader();
  return services;
}

test('a screen reader goes through a page verse by verse, with named actions', async () => {
  const { quranText, bookmark, device } = await read('/page/50');
  const verses = await within(await screen.findByTestId('mushaf-page-50')).findAllByRole('button');
  const texts = await Promise.all(PAGES.verses(50).map(quranText.verse));
  const spoken = texts.map((text, index) => `${text} ${index + 1}`);
  await waitFor(() => expect(verses.map(({ props }) => props.accessibilityLabel)).toEqual(spoken));
  expect(verses[0].props.accessibilityActions.map(({ label }) => label)).toEqual([
    'Play from here',
    'Bookmark',
    'Copy',
  ]);

  await act(async () => verses[2].props.onAccessibilityAction({ nativeEvent: { actionName: 'bookmark' } }));
  await waitFor(() => expect(device.toasts).toEqual(['Bookmarked']));
  expect(bookmark.getState().marked).toMatchObject({ verseKey: '3:3', page: 50, view: 'mushaf' });
});

test('Copy gives the Arabic, the translation and the reference', async () => {
  const network = fakeNetwork(siteOf(sampleTranslation({ id: 'en-one' })));
  const { device, quranText } = await read('/112/1', { network, settings: { translationIds: ['en-one'] } });
  await screen.findByText(new RegExp(sampleText('en-one', '112:1')));
  await press('Actions for 112:1');
  await press('Copy');
  await waitFor(() => expect(device.toasts).toEqual(['Copied']));
  expect(device.copied).toEqual([
    `${await quranText.verse('112:1')}\n\n${sampleText('en-one', '112:1')}\n— Label of en-one\n\n(Al-Ikhlas 112:1)`,
  ]);
});

test('Go to takes any script’s digits, and names the range of a wrong number', async () => {
  await read('/page/50');
  await press(/Go to$/);
  fireEvent.changeText(await screen.findByLabelText('Page'), '605');
  expect(screen.getByText('Type a number from 1 to 604.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Go' })).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Page'), '೨೨');
  await press('Go');
  await screen.findByRole('button', { name: 'Al-Baqarah · Juz 2 · Hizb 3 · Go to' });
});

test('a link opened while the Reader is open moves it, and leaving lets the screen sleep', async () => {
  const { device } = await read('/1/1');
  expect(device.wakeLocks).toBe(1);
  await act(async () => device.openLink('qurantranslation://112/1'));
  await layOutReader();
  await screen.findByTestId('verse-112:1');
  await press('Back');
  expect(await screen.findByTestId('continue-reading')).toHaveTextContent(/Al-Ikhlas 112:1/);
  expect(device.wakeLocks).toBe(0);
});

test('a page that fails to load says so and can be tried again', async () => {
  let broken = true;
  await read('/page/50', {
    bundle: { read: (name) => (broken ? Promise.reject(new Error('offline')) : readGeneratedPiece(name)) },
  });
  await screen.findByText('This did not load');
  broken = false;
  await press('Retry');
  await screen.findByTestId('mushaf-verse-3:1');
});

test('a place that cannot be saved is reported once while reading, and whenever it is set by hand', async () => {
  const FULL = 'Not saved: this device is full. Free some space.';
  const { storage, device, clock } = await read('/112/1');
  storage.failWrites('full');
  for (const name of ['Next surah', 'Previous surah']) {
    await press(name);
    await act(() => clock.advance(1000));
  }
  expect(device.toasts).toEqual([FULL]);
  await press('Actions for 112:1');
  await press('Bookmark');
  await waitFor(() => expect(device.toasts).toEqual([FULL, FULL]));
});
