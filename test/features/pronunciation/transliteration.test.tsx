import { act, fireEvent, screen } from '@testing-library/react-native';
import { Transliteration } from '../../../src/features/pronunciation/transliteration';
import { FIRST_VERSE } from '../../../src/quran/verse-key';
import { renderScreen } from '../../support/render';
import { watchedBundle } from './watched-bundle';

const basmala = <Transliteration verseKey={FIRST_VERSE} />;

test('it is in the script of the interface until another is chosen', async () => {
  const { settings } = await renderScreen(basmala, { settings: { uiLanguage: 'kn' } });
  expect(await screen.findByText(/ಬಿಸ್ಮಿಲ್ಲಾಹಿರ್/)).toBeVisible();
  await act(() => settings.set({ translitScript: 'scholarly' }));
  expect(screen.getByText(/Bismillāhir-raḥmānir-raḥīm/)).toBeVisible();
});

test('in Arabic it is off, and loads nothing, until it is turned on', async () => {
  const bundle = watchedBundle();
  const { settings } = await renderScreen(basmala, { bundle, settings: { uiLanguage: 'ar' } });
  expect(bundle.names).not.toContain('sounds-1');
  await act(() => settings.set({ showTranslit: true }));
  expect(await screen.findByText(/Bismillaahir/)).toBeVisible();
  await act(() => settings.set({ showTranslit: false }));
  expect(screen.queryByTestId('transliteration')).toBeNull();
});

test('the recited word is lit inside the whole verse', async () => {
  await renderScreen(<Transliteration verseKey={FIRST_VERSE} litWord={3} />);
  expect(await screen.findByTestId('transliteration-lit')).toHaveTextContent('r-rahmaani');
  expect(screen.getByTestId('transliteration')).toHaveTextContent(/Bismillaahir-rahmaanir-raheem$/);
});

test('words not yet revealed keep their place unseen', async () => {
  await renderScreen(<Transliteration verseKey={FIRST_VERSE} wordsShown={2} litWord={3} />);
  const hidden = await screen.findByTestId('transliteration-hidden', { includeHiddenElements: true });
  expect(hidden).toHaveTextContent('r-rahmaanir-raheem');
  expect(hidden).toHaveStyle({ color: '#FFFFFF00' });
  expect(screen.queryByTestId('transliteration-lit')).toBeNull();
});

test('a failed load can be tried again', async () => {
  const bundle = Object.assign(watchedBundle(), { failing: 'sounds-1' });
  await renderScreen(basmala, { bundle });
  const retry = await screen.findByRole('button', { name: 'Load the transliteration' });
  bundle.failing = '';
  fireEvent.press(retry);
  expect(await screen.findByText(/Bismillaahir/)).toBeVisible();
});
