import { screen, waitFor } from '@testing-library/react-native';
import { fakeDevice } from '../fakes/device';
import { fakeNetwork } from '../fakes/network';
import { sampleTranslation, siteOf } from '../fakes/site';
import { layOutReader, press, renderApp } from '../support/render';

test('first run starts in the device’s language and ends on Home with what was chosen', async () => {
  const network = fakeNetwork(siteOf(sampleTranslation({ id: 'en-one' }), sampleTranslation({ id: 'kn-one' })));
  const { settings, packs, mountAgain } = await renderApp({
    settings: null,
    network,
    device: fakeDevice({ languages: ['tcy-IN', 'kn-IN'] }),
  });
  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(/ಕನ್ನಡ/);

  await press(/English/, 'radio');
  await press('Continue');
  await screen.findByRole('checkbox', { checked: true });
  await press('Continue');
  await press('Dark', 'radio');
  await press('Ottoman', 'radio');
  await press('Start reading');

  await screen.findByText('Start with Al-Fatiha');
  await waitFor(() => expect(packs.getState()['translation/en-one']?.status).toBe('ready'));
  expect(settings.getState()).toMatchObject({
    onboarded: true,
    uiLanguage: 'en',
    translationIds: ['en-one'],
    theme: 'dark',
    palette: 'ottoman',
  });

  // As Android does when the system's text size changes.
  mountAgain();
  await screen.findByText('Start with Al-Fatiha');
});

test('the juz index opens the Reader at the juz', async () => {
  const { bookmark } = await renderApp();
  await press('Juz', 'tab');
  await press(/Al-Baqarah 2:142/);
  await waitFor(() => expect(bookmark.getState().reading?.verseKey).toBe('2:142'));
});

test('an unexpected error leads back to where the reader was', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = fakeDevice({ link: 'qurantranslation://112/1' });
  jest.spyOn(device, 'keepAwake').mockImplementationOnce(() => {
    throw new Error('unexpected');
  });
  await renderApp({ device });
  await screen.findByText('Something went wrong');
  await press('Back to reading');
  await layOutReader();
  await screen.findByTestId('verse-112:1');
  logged.mockRestore();
});
