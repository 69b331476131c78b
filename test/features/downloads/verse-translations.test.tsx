import { act, fireEvent, screen } from '@testing-library/react-native';
import { TranslationNotice } from '../../../src/features/downloads/translation-notice';
import { VerseTranslations } from '../../../src/features/downloads/verse-translations';
import type { VerseKey } from '../../../src/quran/verse-key';
import { fakeNetwork } from '../../fakes/network';
import { sampleText, sampleTranslation, siteOf } from '../../fakes/site';
import { renderScreen } from '../../support/render';

const english = sampleTranslation(
  { id: 'en-one', credit: { author: 'First Translator' } },
  {
    verses: { '2:1': 'One[1] and two.[2]', '2:2': undefined },
    footnotes: { '2:1': '[1] About one.\n[2] About two.' },
    withheld: ['2:2'],
    groups: [['2:3', '2:5']],
  },
);
const urdu = sampleTranslation({ id: 'ur-one', direction: 'rtl', credit: { author: 'Second Translator' } });
const newNetwork = () => fakeNetwork(siteOf(english, urdu));

const show = (key: string, settings: object = { translationIds: ['en-one'] }, network = newNetwork()) =>
  renderScreen(
    <>
      <TranslationNotice />
      <VerseTranslations verseKey={key as VerseKey} />
    </>,
    { network, settings },
  );

const verse = (id: string, key = '1:1') => screen.findByText(sampleText(id, key), { exact: false });

test("text takes the reader's size and its own direction, and translators are named only when there are two", async () => {
  const { settings } = await show('1:1', { translationIds: ['en-one'], transSize: 24, uiLanguage: 'ar' });
  expect(await verse('en-one')).toHaveStyle({ fontSize: 24, writingDirection: 'ltr' });
  expect(screen.queryByText(/Translator/)).toBeNull();
  await act(() => settings.set({ translationIds: ['en-one', 'ur-one'] }));
  expect(await verse('ur-one')).toHaveStyle({ writingDirection: 'rtl' });
  expect(await verse('ur-one')).toHaveProp('accessibilityLanguage', 'ur');
  expect(screen.getAllByText(/Translator/)).toHaveLength(2);
});

test('a marker opens its footnote, and the text opens them all', async () => {
  await show('2:1');
  const text = await screen.findByText(/One\s¹ and two\.\s²/);
  expect(screen.queryByText(/About/)).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Footnote 2' }));
  expect(screen.getByText(/About/)).toHaveTextContent(/About two\./);
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  fireEvent.press(text);
  expect(screen.getAllByText(/About/)).toHaveLength(2);
});

test('a withheld verse is called unavailable', async () => {
  await show('2:2');
  expect(await screen.findByText('This verse is unavailable in this translation.')).toBeVisible();
});

test('a text for several verses names their range', async () => {
  await show('2:4');
  expect(await screen.findByText('Verses 3 to 5, translated together')).toBeVisible();
});

test('a reader who has not chosen waits for the network, sees progress, and gets their language', async () => {
  const network = newNetwork();
  network.setOnline(false);
  const release = network.hold('translations/', Math.ceil(english.gzipped.length / 2));
  await show('1:1', { onboarded: false, translationsChosen: false }, network);
  expect(await screen.findByText('This will download when you are online.')).toBeVisible();
  act(() => network.setOnline(true));
  await screen.findByRole('progressbar', { value: { now: 50 } });
  release();
  await verse('en-one');
  expect(screen.queryByText(/Translation/)).toBeNull();
});

test('a failed download says why, and can be tried again', async () => {
  const network = newNetwork();
  network.served.set(`${english.path}.gz`, 503);
  const { clock } = await show('1:1', undefined, network);
  await act(() => clock.advance(7000));
  expect(screen.getByText(/The download failed/)).toBeVisible();
  network.served.set(`${english.path}.gz`, english.gzipped);
  fireEvent.press(screen.getByRole('button', { name: /Retry/ }));
  expect(await verse('en-one')).toBeVisible();
});
