import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { TranslationPicker } from '../../../src/features/downloads/translation-picker';
import { fakeDevice } from '../../fakes/device';
import { fakeNetwork } from '../../fakes/network';
import { sampleTranslation, siteOf, specificationOnly } from '../../fakes/site';
import { renderScreen } from '../../support/render';

const named = (id: string, language: string, languageName: string, languageEnglishName: string, author: string) =>
  sampleTranslation({ id, language, languageName, languageEnglishName, credit: { author } });

const site = siteOf(
  named('tr-one', 'tr', 'Türkçe', 'Turkish', 'Englund'),
  named('es-one', 'es', 'Español', 'Spanish', 'Primero'),
  named('es-two', 'es-419', 'Latinoamericano', 'Spanish (Latin America)', 'Segundo'),
  named('zh-one', 'zh-Hans', '简体中文', 'Chinese', 'Third'),
  named('en-one', 'en', 'English', 'English', 'Fourth'),
);

const firstRun = (uiLanguage: string, languages: string[], network = fakeNetwork(site)) =>
  renderScreen(<TranslationPicker />, {
    network,
    device: fakeDevice({ languages }),
    settings: { onboarded: false, translationsChosen: false, uiLanguage },
  });

const row = (name: RegExp) => screen.findByRole('checkbox', { name });

function expectRows(...names: string[]) {
  const rows = screen.queryAllByRole('checkbox');
  expect(rows).toHaveLength(names.length);
  names.forEach((name, index) => expect(rows[index]).toHaveTextContent(name, { exact: false }));
}

test("lists the interface's language first and ticked, then the device's, with translator and size", async () => {
  const { network } = await firstRun('en', ['es-MX']);
  expect(await row(/English/)).toBeChecked();
  expect(await row(/English/)).toHaveTextContent(/Fourth\d+\skB/);
  expectRows('English', 'Latinoamericano', 'Español', '简体中文', 'Türkçe');
  expect(screen.queryByText(/none in your language/)).toBeNull();
  expect(network.requests.map(({ path }) => path)).toEqual(['catalog.json']);
});

test('says so when the interface language has no translation', async () => {
  await firstRun('kn', ['kn-IN']);
  expect(await screen.findByText(/ನಿಮ್ಮ ಭಾಷೆಯಲ್ಲಿ ಲಭ್ಯವಿಲ್ಲ/)).toBeVisible();
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(5);
});

test.each([
  [' TURKCE ', ['Türkçe']],
  ['engl', ['English', 'Türkçe']],
  ['spanish latin', ['Latinoamericano']],
  ['中文', ['简体中文']],
  ['klingon', []],
])('the filter %j leaves %j', async (query, names) => {
  await firstRun('en', ['en-GB']);
  fireEvent.changeText(await screen.findByLabelText('Find a language'), query);
  expectRows(...names);
});

test('downloads what is chosen, and a third choice replaces the first', async () => {
  const { settings } = await firstRun('en', ['en-GB']);
  for (const name of [/Türkçe/, /Español/]) {
    fireEvent.press(await row(name));
    await within(await row(name)).findByText('Downloaded');
  }
  expect(settings.getState().translationIds).toEqual(['tr-one', 'es-one']);
  expect(await row(/English/)).not.toBeChecked();
});

test('offline with no catalog, it lets the reader go on, and fills in when the network returns', async () => {
  const network = fakeNetwork(site);
  network.setOnline(false);
  await firstRun('en', ['en-GB'], network);
  expect(await screen.findByText(/You are offline.*your translation will arrive/)).toBeVisible();
  act(() => network.setOnline(true));
  expect(await row(/English/)).toBeChecked();
});

test("names the languages of a catalog that has only the specification's fields", async () => {
  const plain = ['kn-01', 'yao-01'].map((id) => specificationOnly(sampleTranslation({ id })));
  await firstRun('en', ['kn-IN'], fakeNetwork(siteOf(...plain)));
  await row(/ಕನ್ನಡ/);
  expectRows('Label of kn-01', 'Label of yao-01');
});
