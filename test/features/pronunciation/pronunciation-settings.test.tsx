import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PronunciationSettings } from '../../../src/features/pronunciation/pronunciation-settings';
import { tajweedColors } from '../../../src/features/pronunciation/tajweed-colors';
import { renderScreen } from '../../support/render';
import { watchedBundle } from './watched-bundle';

test('a script is chosen by its sample, and the key follows it', async () => {
  const { settings } = await renderScreen(<PronunciationSettings />);
  fireEvent.press(await screen.findByRole('button', { name: /Bismillaahir/ }));
  expect(screen.getAllByRole('radio')).toHaveLength(10);
  fireEvent.press(await screen.findByRole('radio', { name: /Бисмилляахир/ }));
  await waitFor(() => expect(settings.getState().translitScript).toBe('cyrillic'));

  fireEvent.press(screen.getByRole('button', { name: 'How to say each letter' }));
  expect(screen.getByText(/made by rule.*no substitute for listening/)).toBeVisible();
  expect(screen.getByRole('listitem', { name: /ق/ })).toHaveTextContent(/къ.*Къааф.*Like ك, but further back/);
});

test('tajweed loads only once it is on, and then the legend draws a word in each colour', async () => {
  const bundle = watchedBundle();
  await renderScreen(<PronunciationSettings />, { bundle });
  expect(bundle.names).not.toContain('tajweed-1');
  expect(screen.queryByText('Hold for 6 counts')).toBeNull();

  fireEvent.press(screen.getByRole('switch', { name: /Tajweed colours/, checked: false }));
  expect(await screen.findByText('Hold for 6 counts')).toBeVisible();
  const undrawn = () =>
    Object.values(tajweedColors(false)).filter((fill) => !screen.UNSAFE_queryAllByProps({ fill }).length);
  await waitFor(() => expect(undrawn()).toEqual([]));
});
