import NativeSlider from '@react-native-community/slider';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { packState } from '../../../src/core/downloads/pack-state';
import { AudioDownloadsSection } from '../../../src/features/player/audio-downloads-section';
import { MiniPlayer } from '../../../src/features/player/mini-player';
import { PlayerScreen } from '../../../src/features/player/player-screen';
import { AudioSetupHost } from '../../../src/shell/later-screens';
import { usePlayFrom } from '../../../src/features/player/use-play-from';
import { Button } from '../../../src/ui/button';
import { ENGLISH, key, nameOf, RECITER } from '../../core/player/listener';
import { settle } from '../../fakes/clock';
import { fakeNetwork } from '../../fakes/network';
import { published } from '../../fakes/site';
import { renderScreen } from '../../support/render';

const FEW = { ...RECITER, id: 'few', label: 'A beginner', sizeBytes: 10_000, surahSizes: { 1: 7000, 108: 3000 } };
const spanish = (id: string, language: string, languageName: string) => ({
  ...ENGLISH,
  id,
  language,
  languageName,
  label: 'Noor',
  synthetic: true,
});
const SOURCES = [
  FEW,
  RECITER,
  ENGLISH,
  spanish('spain', 'es', 'Español'),
  spanish('latin', 'es-419', 'Español latino'),
];
const catalogOf = (audioSources: object[]) => JSON.stringify({ packs: [], audioSources });

function Listen() {
  const playFrom = usePlayFrom();
  return <Button label="Listen" onPress={() => playFrom(key('2:5'))} />;
}

async function show(element: ReactElement, { online = true } = {}) {
  const network = fakeNetwork({ 'catalog.json': catalogOf(SOURCES) });
  network.fallback = () => new Uint8Array(1000);
  network.setOnline(online);
  return renderScreen(
    <>
      <Listen />
      {element}
      <AudioSetupHost />
    </>,
    { network },
  );
}

const slider = (name: string) => screen.getByRole('adjustable', { name }).findByType(NativeSlider);

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
  await act(settle);
}

test('the first play asks for a voice, and later ones do not', async () => {
  const { audio } = await show(<MiniPlayer />);
  await press('Listen');
  expect(await screen.findByRole('radio', { name: /A beginner/, checked: false })).toHaveTextContent(
    /No recording of this verse/,
  );
  await press('Play');
  await press('Next verse');
  expect(screen.getByTestId('mini-player')).toHaveTextContent(/Al-Baqarah 2:6.*A reciter/);
  await press('Stop listening');
  expect(screen.queryByTestId('mini-player')).toBeNull();
  await press('Listen');
  expect([audio.playlist.playing, nameOf(audio.playlist.uri)]).toEqual([true, '2:5']);
});

test('a synthetic voice is labelled as one', async () => {
  await show(<MiniPlayer />);
  await press('Listen');
  await press('Audio translation', 'radio');
  expect(screen.getByRole('radio', { name: /Español latino/ })).toHaveTextContent(/Synthetic voice/);
});

test('offline, it says why there is no list and then no sound, and Retry mends each', async () => {
  const { network, audio } = await show(<MiniPlayer />, { online: false });
  await press('Listen');
  await screen.findByText('The list did not load');
  await act(async () => network.setOnline(true));
  await screen.findByText('A reciter');
  network.setOnline(false);
  await press('Play');
  await screen.findByText('Offline – download this reciter to listen');
  network.setOnline(true);
  await press('Retry');
  expect(nameOf(audio.playlist.uri)).toBe('2:5');
});

test('the full player sets a range that cannot run backwards, a timer, a speed and the position', async () => {
  const { player, audio } = await show(<PlayerScreen />);
  await press('Listen');
  await press('Play');
  await press(/^Repeat/);
  await press('Range', 'radio');
  fireEvent(slider('To verse'), 'valueChange', 3);
  await press('Increase: To verse');
  await press('Increase: Each verse');
  await press('Done');
  expect(player.getState().options.repeat).toEqual({ mode: 'range', from: '2:3', to: '2:4', count: 3, eachVerse: 2 });

  await press(/^Sleep timer/);
  await press('30 minutes', 'radio');
  expect(screen.getByText('30 min left')).toBeVisible();
  await press(/^Speed/);
  await press('0.75×', 'radio');
  fireEvent(slider('Place in the verse'), 'slidingComplete', 2000);
  expect(audio.playlist).toMatchObject({ positionMs: 2000, levels: { speed: 0.75 } });
  await act(settle);
});

test('a juz shows its size first, downloads, is updated and is deleted', async () => {
  const { files, network, catalog } = await show(<AudioDownloadsSection />);
  await press('Download audio');
  await press(/A beginner/);
  await press('Juz', 'tab');
  expect(screen.queryByText('Juz 2')).toBeNull();
  await press(/^Download \(3(\.0)? kB\) · Juz 30/);
  await press('Close');
  await press('Close');
  expect(screen.getByText(/^4(\.0)? kB of 10 kB downloaded/)).toBeVisible();

  network.served.set('catalog.json', catalogOf([{ ...FEW, version: 2 }]));
  network.fallback = () => new Uint8Array(2000);
  await act(catalog.refresh);
  await press(/^Update/);
  expect(files.usedBytes()).toBe(8000);

  await press('Delete · A beginner');
  await press('Delete');
  expect([files.usedBytes(), screen.queryByText('A beginner')]).toEqual([0, null]);
});

test('a reciter’s word timings come with the download, before anything is played', async () => {
  const about = { id: 'few-timings', sourceId: FEW.id, version: 1 };
  const { entry, files } = published(
    { ...about, kind: 'timings', language: 'ar' },
    JSON.stringify({ ...about, timings: {} }),
  );
  const network = fakeNetwork({ ...files, 'catalog.json': JSON.stringify({ packs: [entry], audioSources: [FEW] }) });
  network.fallback = () => new Uint8Array(1000);
  const { packs } = await renderScreen(<AudioDownloadsSection />, { network });
  await press('Download audio');
  await press(/A beginner/);
  await press(/^Download .*Everything/);
  expect(packState(packs.getState(), entry)?.status).toBe('ready');
});

test('when everything does not fit, a surah can still be downloaded', async () => {
  const { files } = await show(<AudioDownloadsSection />);
  files.capacity = 5000;
  await press('Download audio');
  await press(/A beginner/);
  await press(/^Download .*Everything/);
  await press(/^Download .*108/);
  expect(files.usedBytes()).toBe(4000);
  expect(screen.getByRole('button', { name: /^Delete.*108/ })).toBeVisible();
});
