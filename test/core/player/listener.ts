import type { AudioSource } from '../../../src/catalog/audio-source';
import { createCatalog } from '../../../src/core/catalog/catalog-service';
import type { Voices } from '../../../src/core/player/options';
import { createPlayer } from '../../../src/core/player/player';
import { parseVerseKey } from '../../../src/quran/verse-key';
import { fakeAudio, type AudioPlatform } from '../../fakes/audio';
import { fakeClock, settle } from '../../fakes/clock';
import { fakeDevice } from '../../fakes/device';
import { fakeFiles } from '../../fakes/files';
import { BACKEND_URL, fakeNetwork } from '../../fakes/network';
import { fakeStorage } from '../../fakes/storage';

const TICK_MS = 250;
export const PLATFORMS: AudioPlatform[] = ['android', 'ios', 'web'];

export const key = (text: string) => parseVerseKey(text)!;

export const RECITER: AudioSource = {
  id: 'ar',
  kind: 'recitation',
  language: null,
  label: 'A reciter',
  version: 1,
  sizeBytes: 6_236_000,
};
export const ENGLISH: AudioSource = { ...RECITER, id: 'en', kind: 'translation', language: 'en', label: 'English' };
export const BOTH: Voices = { mode: 'both', recitation: RECITER, meaning: ENGLISH };

/** "2:255" for the reciter, "en 2:255" for another source, and nothing for silence. */
export function nameOf(uri: string) {
  const [, source, surah, verse] = /(?:audio-cache|audio)\/([a-z]+)\b.*(\d{3})(\d{3})\.mp3$/.exec(uri) ?? [];
  return source && `${source === RECITER.id ? '' : `${source} `}${Number(surah)}:${Number(verse)}`;
}

/** A player on a fake device. Each recording lasts 3 s. With `locked`, no timer ever fires. */
export async function listener({
  platform = 'android' as AudioPlatform,
  voices = { mode: 'recitation', recitation: RECITER } as Voices,
  locked = false,
  storage = fakeStorage(),
  files = fakeFiles(),
  choose = true,
} = {}) {
  const [audio, clock, network, device] = [fakeAudio(platform), fakeClock(), fakeNetwork(), fakeDevice()];
  network.fallback = (path) => (path.startsWith('audio/') ? new Uint8Array(1000) : undefined);
  const ports = { backendUrl: BACKEND_URL, audio, clock, network, device, storage, files };
  const catalog = createCatalog(ports);
  const player = createPlayer({ ...ports, catalog });
  await player.load();
  if (choose) player.setVoices(voices);
  await settle();

  async function listen(ms: number, tickMs = TICK_MS) {
    await settle();
    for (let left = ms; left > 0; left -= tickMs) {
      clock.skip(tickMs);
      audio.run(tickMs);
      await (locked ? settle() : clock.advance(0));
    }
  }

  return {
    ...ports,
    catalog,
    player,
    listen,
    /** The recordings that were played to their end. */
    heard: () => audio.heard.flatMap(({ uri, finished }) => (finished && nameOf(uri)) || []),
    sounding: () => (audio.playlist?.playing ? (nameOf(audio.playlist.uri) ?? 'silence') : undefined),
    shown: () => [player.getState().status, player.getState().step?.verse].join(' ').trim(),
    requested: () => network.requests.flatMap(({ path }) => nameOf(path) ?? []),
  };
}
