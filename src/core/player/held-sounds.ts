import type { Sound } from '../audio-files/sound';
import { failureOf, type Failure } from '../downloads/failure';
import type { FileUri } from '../ports/files';

export interface HeldSounds {
  /** Fetches those that are new, and cancels or releases all others. */
  keepOnly(sounds: readonly Sound[]): void;
  uriOf(sound: Sound): string;
}

export function createHeldSounds(
  open: (sound: Sound, signal: AbortSignal) => Promise<FileUri>,
  onFetched: (id: string, result: 'ready' | Failure) => void,
  isFailureKnown: (id: string) => boolean,
): HeldSounds {
  const held = new Map<string, { fetching: AbortController; file?: FileUri }>();

  async function hold(sound: Sound): Promise<void> {
    const fetching = new AbortController();
    held.set(sound.id, { fetching });
    const result = await open(sound, fetching.signal).catch(failureOf);
    const file = typeof result === 'string' ? undefined : result;
    if (fetching.signal.aborted) return file?.release();
    if (file) held.set(sound.id, { fetching, file });
    else held.delete(sound.id);
    onFetched(sound.id, typeof result === 'string' ? result : 'ready');
  }

  return {
    keepOnly(sounds) {
      for (const [id, { fetching, file }] of held) {
        if (sounds.some((sound) => sound.id === id)) continue;
        held.delete(id);
        fetching.abort();
        file?.release();
      }
      for (const sound of sounds) if (!held.has(sound.id) && !isFailureKnown(sound.id)) void hold(sound);
    },
    uriOf({ id }) {
      const uri = held.get(id)?.file?.uri;
      if (!uri) throw new Error(`${id} was queued before it was fetched`);
      return uri;
    },
  };
}
