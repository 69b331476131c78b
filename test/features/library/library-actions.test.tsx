import { act, screen, waitFor } from '@testing-library/react-native';
import { LibraryActions } from '../../../src/features/library/library-actions';
import { VerseMarks } from '../../../src/features/library/verse-marks';
import { installedPacks } from '../../../src/core/downloads/pack-state';
import { openDevice } from '../../core/records/open-device';
import { renderScreen } from '../../support/render';
import { press, withTranslations } from './helpers';

const open = (verseKey, options = {}) =>
  renderScreen(
    <>
      <VerseMarks verseKey={verseKey} />
      <LibraryActions verseKey={verseKey} onClose={() => {}} />
    </>,
    options,
  );

test('Favourite marks the verse and says so, and a second time removes it', async () => {
  const { device } = await open('1:1');
  await press('Favourite');
  expect(screen.getByRole('img', { name: 'Favourite' })).toBeVisible();
  await press('Remove from favourites');
  expect(screen.queryByRole('img')).toBeNull();
  expect(device.toasts).toEqual(['Added to favourites', 'Removed from favourites']);
});

test('a favourite that does not fit is not confirmed', async () => {
  const { device, storage } = await open('1:1');
  storage.failWrites('full');
  await press('Favourite');
  expect(device.toasts).toEqual([expect.stringContaining('full')]);
});

test('a range is shared with each translation on show, and never with the note', async () => {
  const { share, records, packs } = await open('112:2', withTranslations('en-one', 'fr-two'));
  await waitFor(() => expect(installedPacks(packs.getState(), 'translation')).toHaveLength(2));
  await act(() => records.notes.save(openDevice().draft('112:2', 'Private')));
  expect(await screen.findByRole('button', { name: /Private/ })).toBeVisible();
  await press('Share several verses');
  await press(/^Increase/);
  expect(screen.getByRole('button', { name: /^Increase/ })).toBeDisabled();
  await press('Share 112:2-4');
  await waitFor(() => expect(share.offered).toHaveLength(1));
  expect(share.offered[0]).toMatch(/\(4\) Sample 112:4 of en-one.*By en-one.*By fr-two\n\n\(Al-Ikhlas 112:2-4\)$/s);
  expect(share.offered[0]).not.toContain('Private');
});

test('without share options, and with the translation yet to arrive, the Arabic is copied', async () => {
  const { share, device, quranText } = await open('112:4', { settings: { translationIds: ['en-one'] } });
  share.hasOptions = false;
  expect(screen.queryByText('Share several verses')).toBeNull();
  await press('Share');
  await waitFor(() => expect(device.toasts).toEqual(['Copied']));
  expect(device.copied).toEqual([`${await quranText.verse('112:4')}\n\n(Al-Ikhlas 112:4)`]);
});
