import { fireEvent, screen } from '@testing-library/react-native';
import { noteKey } from '../../../src/core/records/note';
import { openDevice } from '../../core/records/open-device';
import { renderApp } from '../../support/render';
import { expectRows, press, type } from './helpers';

async function openLibrary(prepare = async (_device) => {}) {
  const earlier = openDevice();
  await prepare(earlier);
  const services = await renderApp({ link: '/library', storage: earlier.storage.restart() });
  await screen.findByRole('tab', { name: 'Notes' });
  return services;
}

const withFavourites = (...keys) =>
  openLibrary(async ({ favourites, clock }) => {
    for (const key of keys) await favourites.toggle(key).then(() => clock.skip(1000));
  });

test('each empty list says what to do', async () => {
  await openLibrary();
  expect(await screen.findByText(/choose Favourite/)).toBeVisible();
  await press('Notes', 'tab');
  expect(screen.getByText(/choose Note/)).toBeVisible();
  await press('Bookmark', 'tab');
  expect(screen.getByText('No bookmark yet')).toBeVisible();
});

test('deletions are undone last first', async () => {
  const { records } = await withFavourites('1:1', '1:2');
  await press(/^Delete.*1:1/);
  await press(/^Delete.*1:2/);
  expect(screen.getByText('No favourites yet')).toBeVisible();
  await press('Undo');
  expectRows(/1:2/);
  await press('Undo');
  expect(records.favourites.getState().verses).toEqual(new Set(['1:1', '1:2']));
  expect(screen.queryByText('Undo')).toBeNull();
});

test('a swipe deletes a row', async () => {
  await withFavourites('1:1');
  const row = await screen.findByTestId('library-row');
  const at = (pageX) => ({ nativeEvent: { pageX, pageY: 100 } });
  row.props.onStartShouldSetResponderCapture(at(300));
  expect(row.props.onMoveShouldSetResponderCapture(at(280))).toBe(true);
  fireEvent(row, 'responderRelease', at(100));
  expect(await screen.findByText('No favourites yet')).toBeVisible();
});

test('a deletion that fails says so and leaves the row', async () => {
  const { storage, device } = await withFavourites('1:1');
  storage.failWrites();
  await press(/^Delete/);
  expect(device.toasts).toEqual(['Not saved. Try again.']);
  expectRows(/1:1/);
});

test('notes that cannot be listed are not shown as none, and can be tried again', async () => {
  const { storage } = await openLibrary(({ write }) => write('1:1', 'One'));
  storage.failReads();
  await press('Notes', 'tab');
  expect(screen.getByText('This could not be read')).toBeVisible();
  storage.mend();
  await press('Retry');
  expect(await screen.findByText(/One/)).toBeVisible();
});

test('notes are filtered by their text, and a damaged one hides no other', async () => {
  await openLibrary(async ({ write, storage }) => {
    await write('1:1', 'Patience');
    storage.data.set(noteKey(await write('1:2', 'Lost')), '{');
    await write('1:3', 'Prière');
  });
  await press('Notes', 'tab');
  await screen.findByText(/Patience/);
  expectRows(/Prière/, /could not be read/, /Patience/);
  await type('Find in notes', 'priere');
  await screen.findByText(/Prière/);
  expectRows(/1:3/);
  await type('Find in notes', 'nothing');
  expect(screen.getByText('No note has those words')).toBeVisible();
});

test('the place last read and the one set by hand are listed, and each can be deleted', async () => {
  const { bookmark } = await openLibrary(async ({ bookmark }) => {
    await bookmark.mark('18:10', 'verse');
    await bookmark.moveTo('36:1', 'mushaf');
  });
  const before = bookmark.getState();
  await press('Bookmark', 'tab');
  expectRows(/36:1.*Continue reading/, /18:10.*Your bookmark/);
  await press(/^Delete.*18:10/);
  expectRows(/36:1/);
  await press('Undo');
  expect(bookmark.getState()).toEqual(before);
});

describe.each([
  ['a bookmark', 'Bookmark', ({ bookmark }) => bookmark.moveTo('18:10', 'verse')],
  ['a draft', 'Notes', ({ drafts, draft }) => drafts.keep(draft('18:10', 'Begun'))],
])('%s', (_, tab, prepare) => {
  test('whose deletion is not stored stays, and is not called deleted', async () => {
    const { storage, device } = await openLibrary(prepare);
    await press(tab, 'tab');
    storage.failWrites();
    await press(/^Delete/);
    expect(device.toasts).toEqual(['Not saved. Try again.']);
    expect(screen.queryByText('Undo')).toBeNull();
    expectRows(/18:10/);
  });

  test('whose Undo is not stored can be undone again', async () => {
    const { storage, device } = await openLibrary(prepare);
    await press(tab, 'tab');
    const before = new Map(storage.data);
    await press(/^Delete/);
    storage.failWrites('full');
    await press('Undo');
    expect(device.toasts).toEqual([expect.stringContaining('this device is full')]);
    storage.mend();
    await press('Undo');
    expect(storage.data).toEqual(before);
  });
});
