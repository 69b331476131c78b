import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeNetwork } from '../../fakes/network';
import { sampleTranslation, siteOf } from '../../fakes/site';
import { renderApp } from '../../support/render';

const pack = sampleTranslation({ id: 'en-one' }, { verses: { '18:10': 'A green lantern', '3:3': 'A cow' } });

async function openSearch(link = '/search') {
  const { clock } = await renderApp({
    link,
    network: fakeNetwork(siteOf(pack)),
    settings: { translationIds: ['en-one'] },
  });
  const field = await screen.findByLabelText('Search the Quran');
  async function type(query: string) {
    fireEvent.changeText(field, query);
    await act(() => clock.advance(250));
  }
  return { field, type };
}

test('a link lists its results with the match marked, and a result opens the Reader', async () => {
  await openSearch('/search?q=LANTERN');
  expect(await screen.findByTestId('match')).toHaveTextContent('lantern');
  expect(await screen.findByText('1 result')).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: /Al-Kahf 18:10/ }));
  expect(await screen.findByTestId('reader')).toBeVisible();
});

test('results are grouped with counts, and a scope narrows them', async () => {
  const { type } = await openSearch();
  await type('cow');
  expect(await screen.findByRole('heading', { name: /Label of en-one \(1\)/ })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Surahs (1)' })).toBeVisible();
  fireEvent.press(screen.getByRole('radio', { name: 'Surah names' }));
  await waitFor(() => expect(screen.queryByTestId('result-3:3')).toBeNull());
  expect(screen.getByTestId('match')).toHaveTextContent('The Cow');
});

test('a reference that could go on waits for Enter', async () => {
  const { field, type } = await openSearch();
  await type('2:25');
  expect(await screen.findByTestId('result-2:25')).toBeVisible();
  expect(screen.queryByTestId('reader')).toBeNull();
  fireEvent(field, 'submitEditing');
  expect(await screen.findByTestId('reader')).toBeVisible();
});

test('finding nothing says why, and offers another language', async () => {
  const { type } = await openSearch();
  await type('2:300');
  expect(await screen.findByText(/no such place/)).toBeVisible();
  await type('灯笼');
  expect(await screen.findByText(/another spelling/)).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: /Download a language/ }));
  expect(await screen.findByRole('heading', { name: 'Translations' })).toBeVisible();
});
