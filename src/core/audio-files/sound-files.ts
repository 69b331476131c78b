import { audioPath } from '../../catalog/audio-source';
import { sum } from '../../quran/numbers';
import { failureOf } from '../downloads/failure';
import type { Backend } from '../downloads/request';
import { createTransfer, PART_SUFFIX } from '../downloads/transfer';
import { createKeyedTurns } from '../downloads/turns';
import { writeWhole } from '../downloads/write-whole';
import type { FilesPort, FileUri } from '../ports/files';
import { CACHE_FOLDER, downloadedPath } from './paths';
import { silentWav } from './silent-wav';
import type { Recording, Sound } from './sound';

export const CACHE_LIMITS = { bytes: 40_000_000, files: 120 };

export interface SoundFiles {
  /** A downloaded recording, or else one fetched into the cache, where it stays at least until it is released. */
  open(sound: Sound, signal: AbortSignal): Promise<FileUri>;
  /** Notes that a sound would not play, so that a retry fetches it anew. */
  discard(sound: Sound): void;
}

const pathOf = (name: string): string => `${CACHE_FOLDER}/${name}`;

export function createSoundFiles(ports: Backend & { files: FilesPort }): SoundFiles {
  const { files } = ports;
  const transfer = createTransfer(ports);
  const inTurn = createKeyedTurns();
  /** Bytes by name, the least recently used first. */
  let sizes = new Map<string, number>();
  const inUse: string[] = [];
  const unplayable = new Set<string>();

  function remove(name: string): Promise<void> {
    sizes.delete(name);
    return inTurn(name, () => files.remove(pathOf(name))).catch(() => {});
  }

  async function shrinkTo(limits: typeof CACHE_LIMITS): Promise<void> {
    for (const name of [...sizes.keys()]) {
      if (sizes.size <= limits.files && sum([...sizes.values()]) <= limits.bytes) return;
      if (!inUse.includes(name)) await remove(name);
    }
  }

  async function countEarlierFiles(): Promise<void> {
    const earlier = new Map<string, number>();
    for (const name of await files.list(CACHE_FOLDER)) earlier.set(name, (await files.size(pathOf(name))) ?? 0);
    sizes = new Map([...earlier, ...sizes]);
  }

  async function fetchRecording({ id, sourceId, verse }: Recording, to: string, signal: AbortSignal): Promise<number> {
    const size = await transfer({ from: audioPath(sourceId, verse), to, anew: unplayable.has(id), signal });
    unplayable.delete(id);
    return size;
  }

  async function openDownloaded(sound: Recording, signal: AbortSignal): Promise<FileUri | undefined> {
    const path = downloadedPath(sound.sourceId, sound.verse);
    if (!(await files.size(path))) return undefined;
    // The fault may have been the device's, so where no new copy can be had, this one gets another try.
    if (unplayable.has(sound.id))
      await fetchRecording(sound, path, signal).catch(() => files.remove(path + PART_SUFFIX));
    return files.openUri(path);
  }

  async function write(sound: Sound, signal: AbortSignal): Promise<number> {
    const to = pathOf(sound.id);
    try {
      if (sound.kind === 'recording') return await fetchRecording(sound, to, signal);
      const present = await files.size(to);
      if (present) return present;
      const bytes = silentWav(sound.lengthMs);
      await writeWhole(files, { to, part: to + PART_SUFFIX }, bytes);
      return bytes.length;
    } catch (error) {
      await files.remove(to + PART_SUFFIX);
      throw error;
    }
  }

  async function store(sound: Sound, signal: AbortSignal): Promise<void> {
    const attempt = (): Promise<number> => inTurn(sound.id, () => write(sound, signal));
    const size = await attempt().catch(async (error: unknown) => {
      if (failureOf(error) !== 'storage-full') throw error;
      await counted;
      await shrinkTo({ bytes: 0, files: 0 });
      return attempt();
    });
    sizes.delete(sound.id);
    sizes.set(sound.id, size);
    void shrinkTo(CACHE_LIMITS);
  }

  const counted = countEarlierFiles().catch(() => {});

  return {
    async open(sound, signal) {
      const downloaded = sound.kind === 'recording' && (await openDownloaded(sound, signal));
      if (downloaded) return downloaded;

      inUse.push(sound.id);
      const letGo = (): void => void inUse.splice(inUse.indexOf(sound.id), 1);
      try {
        await store(sound, signal);
        const file = await files.openUri(pathOf(sound.id));
        return {
          uri: file.uri,
          release() {
            file.release();
            letGo();
          },
        };
      } catch (error) {
        letGo();
        throw error;
      }
    },
    discard({ id }) {
      unplayable.add(id);
      void remove(id);
    },
  };
}
